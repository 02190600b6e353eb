sources:
  canada: 2026-09-16
  uk: 2026-08-12
  us: 2026-07-31
summary: >-
  Theft of bags, phones and passports is the main problem for visitors, above all in Barcelona and
  Madrid. The authorities keep a high terrorism alert, and strikes regularly affect flights and
  trains. Autumn storms on the Mediterranean coast can be severe.
threats:
  - topic: Terrorism
    text: >-
      Spain has suffered deadly attacks, and groups continue to plot more. Stations, airports,
      hotels and big events are possible targets.
  - topic: Floods and wildfires
    text: >-
      Torrential autumn rain hits the Valencia region and the Balearics hardest. Summer fires can
      close motorways and railway lines.
  - topic: Local laws
    text: >-
      Police can hold you until you prove who you are, so carry photo identification. Madrid,
      Barcelona and some other places fine street drinking.
crime: >-
  Thieves work in teams at airports, stations and car hire desks, often pointing out a stain or
  asking the way. Some pose as plain-clothes police; real officers never ask for your wallet. On
  motorways, gangs wave down hire cars with a story about a flat tyre.
civilUnrest: >-
  Marches and strikes are regular and mostly peaceful, but can block access to airports and
  stations. Political protests in Catalonia have at times ended in clashes with police.
transport: >-
  Check for strikes before a rail or air connection. Leave nothing in a parked hire car, and
  accept roadside help only from uniformed police.
regionalWarnings:
  - area: Ceuta
    reason: unrest
    score: 3
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Lunch starts at about 2 pm and is where much relationship building happens.
    - Avoid August, Easter week and the long weekends around public holidays.
    - Shake hands at a first meeting and do not take interruptions as rudeness.
  social:
    - Dinner seldom begins before 9 pm.
    - Treat Catalan and Basque identity with tact.
    - Tipping is modest, and rounding up the bill is enough.
