sources:
  canada: 2026-07-29
  uk: 2026-07-27
  us: 2025-03-05
summary: >-
  Djibouti's main risks are a threatened attack by al-Shabaab, petty theft and a tense border with
  Eritrea. Facilities and mobile coverage are sparse outside the capital, and cards are not widely
  accepted.
threats:
  - topic: Terrorism
    text: >-
      Al-Shabaab has publicly threatened the country over its support for Somalia's government.
      Hotels, restaurants, transport hubs and military bases are possible targets.
  - topic: Red Sea conflict
    text: >-
      Military action linked to Houthi attacks on shipping has been confined to the sea and Yemen,
      but that could change quickly.
  - topic: Landmines
    text: >-
      Keep to paved roads in Obock, Tadjourah and Ali Sabieh districts and near the poorly marked
      borders.
  - topic: Local laws
    text: >-
      Photographing ports, airports, bridges or military sites can lead to arrest. Public
      drunkenness carries up to two years in prison.
crime: >-
  Petty theft, including from cars, is the usual problem. Do not walk alone at night, and leave the
  isolated Doralé and Khor Ambado beaches before late afternoon.
civilUnrest: Demonstrations are occasional. Keep away from any crowd that forms.
transport: >-
  Do not drive after dark, when livestock and police roadblocks of coiled wire are hard to see. Fuel
  stations are far apart, and May to October is extremely hot. Roads north of Tadjourah and Obock
  may need military approval.
regionalWarnings:
  - area: The border with Eritrea
    reason: a border dispute that could reignite
    score: 4
    governments: [uk]
  - area: Areas next to Eritrea (within 10 km for Canada)
    reason: border tension
    score: 3
    governments: [canada, us]
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '21 35 09 62'
  - service: Fire
    number: '18'
etiquette:
  business:
    - French is the main business language, and the week runs from Sunday to Thursday.
    - Meet in the morning, as heat and khat chewing slow the afternoon.
    - Men should let a woman decide whether to shake hands.
  social:
    - Dress modestly despite the heat.
    - Do not eat or drink in public by day during Ramadan.
    - Avoid questions about clan or Afar and Issa politics.
