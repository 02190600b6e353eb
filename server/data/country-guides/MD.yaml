sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-07-06
summary: >-
  Chisinau sees frequent political protests, and the war in neighbouring Ukraine could change
  conditions quickly. Breakaway Transnistria is outside government control, and consular help there
  is minimal.
threats:
  - topic: War in Ukraine
    text: >-
      Projectiles have crossed Moldovan airspace and debris has fallen near the frontier. Energy
      shortages can lead to planned blackouts.
  - topic: Extortion and corruption
    text: >-
      Organised crime is widespread, and foreign businesses have faced demands for protection money.
  - topic: Unexploded ordnance
    text: >-
      Old mines and munitions lie in fields and woods in the centre and along the Dniester. Red
      triangles mark the sites.
crime: >-
  Pickpocketing and card fraud are the usual crimes in Chisinau, and drinks have been spiked in
  clubs. If someone claiming to be a police officer demands a fine, ask for credentials. Some Black
  and Asian visitors report abuse or assault.
civilUnrest: >-
  Rallies in central Chisinau are generally peaceful and heavily policed, but organised groups have
  tried to use them to start trouble.
transport: >-
  Have your hotel order a taxi, as official-looking ones may be unlicensed. Roads are badly lit and
  shared with carts and livestock, and drink-driving is common. Carry your passport for police
  checks.
regionalWarnings:
  - area: Transnistria
    reason: military activity nearby in Ukraine and no government control
    score: 4
    governments: [uk]
  - area: Transnistria
    reason: risk of armed conflict
    score: 3
    governments: [canada, us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Romanian is the state language and Russian is widely spoken; let your host choose.
    - Use Domnul or Doamna with the surname, and expect the most senior person to decide.
    - Deals often progress over a meal or a visit to a wine cellar.
  social:
    - Expect repeated toasts, and praise the local wine.
    - Remove your shoes in a home, and give flowers in odd numbers.
    - Russia, Transnistria and union with Romania divide opinion.
