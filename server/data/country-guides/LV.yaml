sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Most trips to Latvia are uneventful, with pickpocketing and bar scams in Riga the usual problems.
  Stray drones from the war in Ukraine can close airspace, and access near the Belarus border is
  restricted.
threats:
  - topic: Airspace incursions
    text: >-
      Drones and smugglers' balloons have entered the country, and military debris has come down.
      The 112 Latvia system warns by siren and phone message.
  - topic: Winter weather
    text: >-
      Between October and March temperatures can fall below -25°C, and snow delays public transport.
  - topic: Local laws
    text: Drinking in streets and parks can lead to a fine or arrest.
crime: >-
  Thieves concentrate on Riga's Old Town, Central Market and main rail and bus stations. Decline a
  stranger's invitation to a bar: visitors have been handed inflated bills and threatened until they
  paid. Be wary if asked to enter your PIN twice.
transport: >-
  Licensed taxis have yellow plates. Some meters are rigged, so book a large firm and ask the price
  first. Validate bus and tram tickets on boarding, and expect aggressive driving and poorly lit
  rural roads.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '113'
  - service: Fire
    number: '112'
  - service: Tourist police (Riga)
    number: '+371 6718 1818'
etiquette:
  business:
    - Meetings start on time and involve little small talk.
    - Silence usually means that your proposal is being considered.
    - Use English or Latvian; opening in Russian can offend.
  social:
    - Take off your shoes in a home, and bring an odd number of flowers.
    - Treat the Soviet occupation as a serious subject.
    - Work stops for the Midsummer holiday on 23 and 24 June.
