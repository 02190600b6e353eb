sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2025-05-12
summary: >-
  Terrorism is the most serious risk in Germany, where knives and vehicles have been used against
  crowds. A business trip is far more likely to be upset by a rail or airline strike, or by theft at
  a station.
threats:
  - topic: Terrorism
    text: >-
      A vehicle driven into Berlin's Pride crowds in July 2026 killed one person and injured 29, and
      a 2024 stabbing in Solingen killed three. Stay alert at festivals, Christmas markets, stations
      and places of worship.
  - topic: Local laws
    text: >-
      Nazi symbols, salutes and propaganda are crimes, including online. Police can escort you to
      fetch your passport if you have no ID.
  - topic: Floods
    text: Heavy rain can cause flooding and landslides. The official NINA app carries warnings.
crime: >-
  Pickpocket teams work airports, stations and markets, and passport thefts on trains rise in the
  holiday seasons. Violence is uncommon, though far-right extremists have attacked minorities.
  Change money only at banks or official bureaux, as visitors have been arrested for passing forged
  notes.
civilUnrest: >-
  Demonstrations are regular, and so are strikes in aviation and ground transport. Check with your
  carrier the day before you travel.
transport: >-
  Roads are excellent. Many city centres are low emission zones, closed to cars that miss the
  standard. Keep off cycle paths when walking, because bicycles have priority.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '112'
etiquette:
  business:
    - Be on time, keep to the agenda and support claims with data.
    - Use Herr or Frau, with Doktor where it applies, until first names are offered.
    - Blunt criticism is about the work and is not meant personally.
  social:
    - Wait for the green signal before crossing the road.
    - Shops close on Sundays, and some restaurants take only cash.
    - Tip 5 to 10 per cent, and make eye contact when you toast.
