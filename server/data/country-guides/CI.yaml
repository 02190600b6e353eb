sources:
  canada: 2026-08-20
  uk: 2026-05-29
  us: 2026-02-17
summary: >-
  In Abidjan the main risks are robbery and road accidents, while Côte d'Ivoire's northern
  borderlands face jihadist attacks from Mali and Burkina Faso. Keep intercity journeys to daylight
  hours.
threats:
  - topic: Terrorism and kidnapping
    text: >-
      JNIM, an al-Qaeda affiliate, is active in the north, including Comoé National Park. An attack
      on hotels or restaurants in Abidjan is also possible.
  - topic: Highway robbery
    text: >-
      Armed bandits called coupeurs de route block quiet roads in cocoa, cashew and gold areas, and
      have attacked on main roads in the west.
  - topic: Floods
    text: >-
      Downpours cause deadly flash floods. The coast is wettest from May to July and in October and
      November.
  - topic: Local laws
    text: >-
      Carry your original passport. Do not photograph the airport, government or military sites, or
      Abidjan's De Gaulle and Houphouët-Boigny bridges.
crime: >-
  Bag snatching is routine, and hold-ups, armed break-ins and thefts of expensive cars happen mostly
  at night. Go to banks and cash machines by car, and do not resist a robber.
civilUnrest: >-
  Crowds and roadblocks form quickly around elections, and police use tear gas on unauthorised
  marches. Serious unrest could bring internet restrictions.
transport: >-
  Hotel cars and app-booked rides are better kept than street taxis. Avoid gbaka minibuses and
  shared woro-woro cabs. Stop at every checkpoint with your papers ready.
regionalWarnings:
  - area: The borders with Mali and Burkina Faso (within 50 km for Canada and 40 km for the UK)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk]
  - area: >-
      Northern Zanzan and Savanes provinces, and Comoé National Park (check the UK's map before
      visiting Korhogo, in central Savanes)
    reason: terrorism and kidnapping
    score: 4
    governments: [uk]
  - area: The border with Liberia (within 25 km for Canada and 20 km for the UK)
    reason: militia violence and clashes between communities
    score: 3
    governments: [canada, uk]
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Police
    number: '170'
  - service: Ambulance
    number: '185'
  - service: Fire
    number: '180'
etiquette:
  business:
    - Conduct meetings and send documents in French.
    - Abidjan offices are formal, with suits and job titles expected.
    - >-
      Hosts may ask for "les nouvelles". Reply that all is well before giving the reason for your
      visit.
  social:
    - >-
      Call the country Côte d'Ivoire, even in English.
    - Greet elders first and use your right hand.
    - Football is a better subject than ethnicity or past election crises.
