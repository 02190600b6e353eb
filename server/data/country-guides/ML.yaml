sources:
  canada: 2026-08-20
  uk: 2026-07-10
  us: 2026-06-07
summary: >-
  Terrorist groups operate across Mali and are blockading the roads into Bamako, causing severe fuel
  shortages. Attacks in April 2026 reached Kati and the area of the capital's airport. Leaving
  overland is too dangerous, and flights can stop at short notice.
threats:
  - topic: Terrorism
    text: >-
      JNIM and Islamic State's Sahel branch are strongest in the north and centre, and JNIM
      increasingly strikes in the south. Bamako venues used by foreigners have been attacked.
  - topic: Kidnapping
    text: >-
      Westerners are sought as hostages everywhere, including the capital. Some have been held for
      months and some killed.
  - topic: Armed conflict
    text: >-
      The army is fighting jihadist and separatist groups, often with civilian casualties. A state
      of emergency applies nationwide, and curfews may be imposed.
  - topic: Shortages
    text: >-
      Fuel queues are long, power cuts can exceed eight hours and emergency services may not come.
  - topic: Local laws
    text: >-
      Same-sex relationships have been punishable by up to seven years in prison since December
      2024. Carry your original passport.
crime: >-
  Armed robbery is increasing in Bamako, and carjackings happen countrywide. Men dressed as police
  have demanded money from drivers late at night, and bogus taxi drivers and guides wait at the
  airport.
civilUnrest: >-
  The military has ruled since 2020 and has set no election date. In Bamako, crowds often gather at
  the Independence Monument, and protests can turn violent.
transport: >-
  Highways are subject to ambushes, roadside bombs and militant checkpoints, so do not leave Bamako
  by road. Within the city, use pre-arranged transport by day and approach police checks slowly.
  Rain damages roads from June to October.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Business is done in French, and few officials speak English.
    - Take time over greetings, asking after health and family.
    - Plan around Friday prayers and shorter days in Ramadan.
  social:
    - Dress modestly, and eat and give with the right hand.
    - Tea is served in three rounds, and it is polite to stay for them all.
    - Keep views on the army and its foreign partners to yourself.
