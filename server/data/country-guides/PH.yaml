sources:
  canada: 2026-09-25
  uk: 2026-07-15
  us: 2026-08-31
summary: >-
  Street crime, heavy traffic and typhoons are the main concerns in Manila and Cebu. Terrorists and
  kidnappers make western Mindanao and the Sulu archipelago extremely dangerous. Foreigners must
  stay out of political rallies.
threats:
  - topic: Terrorism
    text: >-
      Attacks are most frequent in western Mindanao, and bombs have exploded in Zamboanga, General
      Santos, Cotabato and Marawi. Insurgents are also active in remote parts of Samar, Leyte,
      Negros and Mindoro.
  - topic: Kidnapping
    text: >-
      People who appear wealthy are seized for ransom, including in Metro Manila and from boats and
      coastal resorts. Some have been killed.
  - topic: Typhoons
    text: >-
      About 20 strike each year, mostly from June to November, and flash floods can bring cities to
      a halt.
  - topic: Earthquakes and volcanoes
    text: >-
      A magnitude 6.9 quake hit northern Cebu in September 2025. Check PHIVOLCS alerts for Mayon and
      other volcanoes.
  - topic: Local laws
    text: Any drug possession means prison, and foreigners have spent years on remand.
crime: >-
  Guns are widespread, and foreigners have been attacked even in wealthy districts. Friendly
  strangers offering an outing have drugged and robbed lone travellers. Card skimming at cash
  machines is frequent.
civilUnrest: >-
  Demonstrations are frequent in Manila and can be large enough to close roads. Merely attending one
  can get a foreigner detained and deported.
transport: >-
  Use hotel cars, a ride-hailing app or official airport taxis. Jeepneys and buses suffer armed
  hold-ups. Ferries have a poor safety record and may be suspended when a storm signal is raised.
regionalWarnings:
  - area: >-
      The Sulu archipelago (Basilan, Sulu and Tawi-Tawi) and Marawi City; the US adds the southern
      Sulu Sea
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: >-
      Western and central Mindanao; Canada names the Zamboanga and Lanao provinces, Misamis
      Occidental, Maguindanao, Cotabato, South Cotabato, Sultan Kudarat and Sarangani
    reason: terrorism, kidnapping and armed clashes
    score: 4
    governments: [canada, uk]
    cities: [Zamboanga, General Santos]
  - area: >-
      Bukidnon, Misamis Oriental and the Agusan, Davao and Surigao provinces, except Davao City and
      Siargao
    reason: kidnapping and crime
    score: 3
    governments: [canada]
    cities: [Cagayan de Oro]
  - area: The rest of Mindanao, except Camiguin, Dinagat and Siargao islands
    reason: terrorism and armed clashes
    score: 3
    governments: [uk]
    cities: [Davao, Cagayan de Oro]
  - area: Some other parts of Mindanao, named in the full US advisory
    reason: crime, terrorism and kidnapping
    score: 3
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - >-
      English is the language of business, with Sir, Ma'am and titles such as Attorney used freely.
    - A yes can mean only that you were heard, so confirm agreements in writing.
    - Never correct or criticise someone in front of colleagues.
  social:
    - Accept food when offered, including the afternoon merienda.
    - Adding po to a sentence shows respect to elders.
    - Small gifts from your travels, called pasalubong, are appreciated.
