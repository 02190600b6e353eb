sources:
  canada: 2026-08-17
  uk: 2026-07-24
  us: 2026-05-21
summary: >-
  Tunisia has been under a state of emergency since 2015, and further terrorist attacks are likely.
  The danger is greatest in the western mountains and near Libya and Algeria. In Tunis, theft,
  strikes and protests are more likely to affect a trip.
threats:
  - topic: Terrorism
    text: >-
      Recent attacks, often by lone assailants, have mostly targeted security forces, several of
      them in Tunis. A gunman killed five people at a Jewish pilgrimage site on Djerba in 2023.
  - topic: Currency rules
    text: >-
      Dinars may not be taken in or out. Declare foreign cash worth over 5,000 dinars on arrival, or
      the excess can be seized when you leave.
  - topic: Local laws
    text: >-
      Same-sex relations carry up to three years in prison. Carry ID, and do not photograph
      embassies or official or military sites.
  - topic: Heat
    text: >-
      Temperatures can pass 40°C from June to September, with sandstorms and power cuts that affect
      phones and card payments.
crime: >-
  Pickpocketing and distraction theft are the usual crimes, and muggings are rising in Tunis. Women
  report harassment, and people taken for sub-Saharan migrants have been attacked in towns such as
  Sfax.
civilUnrest: >-
  Protests centre on downtown Tunis, often at weekends and around 14 January and 17 December.
  Strikes can halt airports, ports and public transport, and curfews can come quickly.
transport: >-
  Yellow taxis take cash and often lack working seatbelts; apps show the fare in advance. Avoid
  unlit rural roads at night, and approach checkpoints slowly with ID ready.
regionalWarnings:
  - area: Mounts Chaambi, Mghila, Salloum and Sammama, including Chaambi National Park
    reason: terrorism and military operations
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The southern desert military zone (south of Remada for Canada and the US; south of El Borma
      and Dhehiba for the UK)
    reason: military operations and terrorism
    score: 4
    governments: [canada, uk, us]
  - area: The Libyan border strip (30 km for Canada, 20 km for the UK, 16 km for the US)
    reason: cross-border terrorism
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The Algerian border strip (20 km for Canada, 16 km for the US), except Tabarka and Aïn Draham.
      Canada also excepts Chebika, Mides, Tamerza and the P7 road to the Malloula crossing
    reason: terrorism
    score: 4
    governments: [canada, us]
  - area: Kasserine governorate
    reason: counter-terrorism operations
    score: 4
    governments: [canada]
  - area: Ben Guerdane and its surroundings
    reason: cross-border terrorism
    score: 4
    governments: [uk]
  - area: Mount Orbata in Gafsa governorate
    reason: terrorism
    score: 4
    governments: [us]
  - area: Mount Orbata
    reason: terrorism
    score: 3
    governments: [canada, uk]
  - area: The rest of Remada delegation
    reason: terrorism and a military zone
    score: 3
    governments: [canada]
  - area: >-
      The rest of Kasserine governorate, including Sbeitla, and a 10 km radius around Mount Mghila
    reason: terrorism
    score: 3
    governments: [uk]
  - area: >-
      Areas near Algeria, namely north and west of Ghardimaou (including El Feidja National Park), a
      20 km strip through El Kef and Jendouba governorates south of Jendouba town, and a 10 km strip
      south of Kasserine governorate
    reason: cross-border terrorism
    score: 3
    governments: [uk]
  - area: >-
      Within 75 km of Libya, including Remada and El Borma, except Zarzis and the part of Medenine
      governorate on or north of the C118 road
    reason: cross-border terrorism
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '197'
  - service: Ambulance
    number: '190'
  - service: Fire
    number: '198'
  - service: National Guard (rural areas)
    number: '193'
etiquette:
  business:
    - French is the usual business language alongside Arabic.
    - Dress formally, and use Monsieur or Madame with professional titles.
    - Many offices work mornings only in July, August and Ramadan.
  social:
    - Accept mint tea or coffee, and let a woman offer her hand first.
    - Cover shoulders and knees away from the resorts.
    - Avoid eating or smoking in the street during the Ramadan fast.
