sources:
  canada: 2026-07-29
  uk: 2026-08-19
  us: 2026-09-04
summary: >-
  Dushanbe sees mostly petty crime, but terrorists are likely to attempt attacks in Tajikistan and
  the Afghan border is dangerous. Gorno-Badakhshan needs a permit and has a recent history of
  violent unrest. Bring clean US dollar notes, since few businesses take cards.
threats:
  - topic: Terrorism
    text: >-
      Raids from Afghanistan killed five Chinese nationals in November 2025. Be more careful at
      embassies and transport hubs, and during Nowruz and Independence Day.
  - topic: Landmines
    text: >-
      Minefields, some unmarked, lie along the Afghan, Uzbek and Kyrgyz borders and in Tavildara,
      Romit and the Rasht and Vakhsh valleys. Stay on the road.
  - topic: Natural hazards
    text: >-
      Earthquakes, avalanches and spring mudslides cut mountain routes. Winter power cuts can last
      hours and stop heating and water.
  - topic: Local laws
    text: >-
      Carry your passport or a notarised copy. Criticising the government online or photographing
      security sites can lead to detention, and smoking in the street is fined. Dual nationals may
      be denied consular access.
crime: >-
  Pickpockets work markets and public transport, and foreigners are occasionally mugged or have
  drinks spiked. Officials at Dushanbe airport have demanded money over supposed errors in
  documents.
civilUnrest: >-
  Any gathering draws a heavy security response. Protests in and around Khorog in 2021 and 2022
  ended in casualties, mass arrests and an internet shutdown.
transport: >-
  Have your hotel order taxis, and avoid shared marshrutkas. Travel between cities only by day. The
  Dushanbe to Khujand road is icy and prone to avalanches in winter, and many inland roads open only
  in summer.
regionalWarnings:
  - area: Within 10 km of the border with Afghanistan
    reason: terrorism and armed clashes
    score: 4
    governments: [canada]
  - area: The border area with Afghanistan
    reason: terrorism
    score: 3
    governments: [us]
  - area: Gorno-Badakhshan Autonomous Region
    reason: unrest, terrorism and possible armed conflict
    score: 3
    governments: [canada, us]
emergencyNumbers:
  - service: Police (from a mobile)
    number: '102'
  - service: Ambulance (from a mobile)
    number: '103'
  - service: Fire (from a mobile)
    number: '101'
etiquette:
  business:
    - Tajik and Russian are the working languages, so bring an interpreter.
    - Men shake hands with the left hand on the heart, and wait for a woman to offer hers.
    - Decisions are made at the top, often after a long meal.
  social:
    - Accept green tea, and take off your shoes before sitting on a raised platform.
    - Never put bread upside down or on the ground.
    - Dress modestly outside Dushanbe, and avoid remarks about the president or his family.
