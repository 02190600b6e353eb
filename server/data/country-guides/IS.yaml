sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-05-04
summary: >-
  Iceland has very little crime, and its hazards are natural. The Reykjanes peninsula has erupted
  repeatedly since 2023, although Reykjavík and Keflavík airport have so far kept running. Check
  weather and road warnings before any drive outside the capital.
threats:
  - topic: Volcanoes and earthquakes
    text: >-
      Tremors are common, and more eruptions are expected near Grindavík and the Blue Lagoon. Gas
      can drift as far as Reykjavík, and ash could ground flights.
  - topic: Storms and floods
    text: >-
      Gales and snow are commonest from October to March. Glacial floods can cut roads without
      warning.
crime: >-
  Petty theft and the occasional fight or stabbing are concentrated around bars in central
  Reykjavík.
transport: >-
  There are no trains; coaches link the airport with the capital. Rural roads can be gravel with
  single-lane bridges, and highland routes open only in summer. Keep headlights on and never drive
  off-road.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Everyone goes by their first name, since most surnames are patronymics.
    - Meetings are short and frank, and are often arranged at the last minute.
    - English is spoken almost universally.
  social:
    - Shower without a swimsuit before entering a public pool.
    - Take off your shoes in homes.
    - Tipping is not customary.
