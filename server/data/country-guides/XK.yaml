sources:
  canada: 2026-09-14
  uk: 2026-09-23
  us: 2026-08-25
summary: >-
  Kosovo is generally stable, and petty theft and protests are the main concerns in Pristina.
  Tension between Serbs and Albanians can turn violent quickly in the four northern municipalities.
threats:
  - topic: Violence in the north
    text: >-
      Past incidents include shootings, arson and grenade attacks. Conditions have improved since
      2024, and NATO troops and police keep a reinforced presence.
  - topic: Terrorism
    text: Attacks are possible, with religious sites and large events among the potential targets.
  - topic: Landmines
    text: >-
      Ordnance from 1999 remains at the Dulje Pass and in the mountains along the borders. Roads
      have been cleared, so keep to them.
  - topic: Smog and power cuts
    text: >-
      Coal and wood smoke makes winter air hazardous. Outages are frequent, including in Pristina.
  - topic: Earthquakes
    text: >-
      Tremors are common. The last notable one, in 2010, measured 4.5 and was centred north of
      Pristina.
crime: >-
  Pickpockets target foreigners in Pristina, at the airport and on public transport, and thieves
  favour luxury and four-wheel-drive cars. Gang shootings and car bombs are not aimed at visitors.
civilUnrest: >-
  Large evening gatherings took place in Pristina in September 2026. Protests usually form outside
  government and international offices and are mostly peaceful. Celebratory gunfire after weddings,
  matches and elections has killed people.
transport: >-
  Order registered taxis by phone or local app, since international apps do not operate. Green card
  insurance is not valid, so buy cover at the border. Serbian-registered cars have been targeted in
  isolated areas, and landslides affect the Skopje road.
regionalWarnings:
  - area: Northern Kosovo, particularly North Mitrovica, Leposavić, Zubin Potok and Zvečan
    reason: ethnic tension and unrest
    score: 3
    governments: [canada, us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police (from a mobile)
    number: '192'
  - service: Ambulance (from a mobile)
    number: '194'
  - service: Fire (from a mobile)
    number: '193'
etiquette:
  business:
    - Albanian and Serbian are official, and many people speak English or German.
    - Much business is done over a macchiato, so accept the invitation.
    - Keeping your word, or besa, carries great weight.
  social:
    - >-
      Towns have Albanian and Serbian names, so follow your host's usage.
    - >-
      Let others raise the war or Kosovo's status.
    - Take off your shoes in a home, and expect your host to insist on paying.
