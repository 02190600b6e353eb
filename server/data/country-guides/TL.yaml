sources:
  canada: 2026-08-21
  uk: 2025-12-10
  us: 2026-05-21
summary: >-
  Gang fights, robbery and harassment of women are the main risks in Timor-Leste, mostly in Dili
  after dark. Services are sparse outside the capital and emergency numbers are unreliable. Carry
  small, recent US dollar notes.
threats:
  - topic: Floods
    text: >-
      Rain from November to April brings flash floods and landslides. In Dili, floodwater hides open
      manholes.
  - topic: Earthquakes
    text: >-
      Tremors are frequent and a tsunami is possible. Check your hotel's evacuation route.
crime: >-
  Thieves single out foreigners, and rival martial arts groups fight with stones and knives, usually
  at night. Cars have been hit by rocks and darts in Dili. Women have been assaulted in public,
  including on Beach Road.
civilUnrest: >-
  Tension rises around elections, and police use tear gas. Avoid crowds near government buildings,
  Dili's airport, Comoro and Tasi Tolu. Foreigners who join political activity can be deported.
transport: >-
  Book taxis through your hotel; yellow ones have no meter, and passengers have been assaulted in
  taxis. Outside Dili, use a driver and travel in convoy on the narrow mountain roads. Ferries have
  a poor safety record.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '110'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Tetum and Portuguese are official, and Indonesian and English are working languages.
    - Address people as Senhor or Senhora, and greet the most senior first.
    - Meet the village chief, the xefe suku, before any rural project.
  social:
    - Dress modestly, especially in and near churches.
    - Ask before entering or photographing a sacred house, or uma lulik.
    - Let others raise the subject of the Indonesian occupation.
