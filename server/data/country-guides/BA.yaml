sources:
  canada: 2026-08-21
  uk: 2026-08-13
  us: 2026-08-26
summary: >-
  Theft in Sarajevo and hazardous roads are the everyday risks in Bosnia and Herzegovina. Towns and
  main routes are largely clear of wartime mines, but the countryside is not, so stay on paved
  surfaces.
threats:
  - topic: Landmines
    text: >-
      Mines from the 1992 to 1995 war were still killing people in 2025. Keep off verges, former
      front lines and abandoned buildings.
  - topic: Terrorism
    text: >-
      An attack is possible. Past shootings have been aimed at the police, government and the public.
  - topic: Floods and landslides
    text: >-
      Heavy rain can close roads and railways in any season, as it did around Jablanica in October
      2024.
crime: >-
  Pickpockets target foreigners in Sarajevo, Mostar, Banja Luka and Tuzla, and cars are often broken
  into on Mount Trebević. Gang shootings occasionally put bystanders at risk in late-night cafés and
  clubs.
civilUnrest: >-
  Protests are usually peaceful, though disputes rooted in the war can turn violent. Some Republika
  Srpska politicians have stepped up anti-British rhetoric.
transport: >-
  Road deaths are high, and fog, snow and black ice make winter driving worse, so travel by day.
  Registered taxis have plates starting with TA; ask for the meter. Trams and intercity buses are
  dependable.
emergencyNumbers:
  - service: Police
    number: '122'
  - service: Ambulance
    number: '124'
  - service: Fire
    number: '123'
etiquette:
  business:
    - >-
      Rules and public holidays differ between the Federation and Republika Srpska, so check which
      apply.
    - >-
      Call the language whatever your host calls it: Bosnian, Croatian or Serbian.
    - Coffee is part of the meeting and should not be hurried.
  social:
    - >-
      Do not guess or ask about someone's ethnicity or religion.
    - Leave the war for others to bring up.
    - Remove your shoes in homes and mosques.
