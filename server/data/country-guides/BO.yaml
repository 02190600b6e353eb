sources:
  canada: 2026-09-27
  uk: 2026-09-22
  us: 2026-08-17
summary: >-
  Roadblocks and strikes can cut off Bolivia's cities and airports with no notice. Weeks of
  blockades in 2026 interrupted fuel, food and medical supplies and led to a state of emergency in
  June. Leave slack in your schedule and confirm each route on the day.
threats:
  - topic: Express kidnapping
    text: >-
      Rogue taxi drivers collect accomplices and force passengers to withdraw cash. Never hail a cab
      in the street.
  - topic: Fake police
    text: >-
      Gangs use false uniforms, badges and even police stations. Ask for ID and a written order, and
      never get into an unmarked car.
  - topic: Altitude
    text: La Paz and the Uyuni salt flats are high enough to cause altitude sickness.
  - topic: Floods and fires
    text: >-
      Rain from November to March brings floods and landslides, and forests burn from July to
      October.
crime: >-
  Crime has grown with the economic crisis. Teams of thieves in La Paz and Santa Cruz stage fights
  or spill liquid to distract you, and bus terminals are particular trouble spots. Drug trafficking
  brings violence to the Chapare, the Yungas and the borders.
civilUnrest: >-
  Protesters sometimes throw dynamite, and police answer with tear gas. Avoid Plaza Murillo and
  government buildings in La Paz during unrest, and never try to pass a blockade, even a deserted
  one.
transport: >-
  Phone for a radio taxi, which shows its company name and number on the roof, or use a trusted app.
  Overnight buses crash often. Many roads away from the main highways are unpaved and need a
  four-wheel drive.
regionalWarnings:
  - area: The Chapare area of Cochabamba department, including Villa Tunari
    reason: drug-related crime and unrest
    score: 4
    governments: [canada, us]
  - area: The Chapare area, including Villa Tunari and its stretches of routes 4 and 24
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '119'
etiquette:
  business:
    - Work in Spanish and use titles such as Licenciado or Ingeniero.
    - La Paz is more formal in dress and manner than Santa Cruz.
    - Lunch is the main meal, and many offices close for it.
  social:
    - Ask before photographing anyone in traditional dress.
    - Coca tea is an ordinary courtesy, and jokes about cocaine cause offence.
    - The loss of the coast to Chile remains a sore subject.
