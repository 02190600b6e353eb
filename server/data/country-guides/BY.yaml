sources:
  canada: 2026-07-29
  uk: 2026-09-10
  us: 2025-12-28
summary: >-
  Arbitrary arrest is the main danger in Belarus, and old social media posts or donations made
  abroad can be enough. Russian forces use the country in their war on Ukraine. Flights are few,
  borders close at short notice and Western consular help is minimal.
threats:
  - topic: Arbitrary detention
    text: >-
      Laws are applied retroactively, and detainees may be denied a lawyer or a consul. Even storing
      or reposting BBC material is an offence.
  - topic: Surveillance
    text: >-
      Officers can make you unlock your phone at the border or in the street, and rooms may be
      searched in secret. Leave your usual devices at home.
  - topic: War in Ukraine
    text: Projectiles have come down in the Brest region, and conditions could worsen suddenly.
  - topic: Dual nationality
    text: >-
      A second citizenship is not recognised. Belarusian men aged 18 to 27 can be conscripted or
      stopped from leaving.
crime: >-
  Pickpockets work in stations, hotel lobbies and on public transport. On trains, lock your
  compartment and do not leave bags in it unattended.
civilUnrest: >-
  Security forces, some in plain clothes, put down protests by force and arrest bystanders too,
  foreigners among them.
transport: >-
  Have your hotel arrange a marked taxi, and carry your original passport, visa and migration card.
  Border zones need a permit. Drivers may have no alcohol, and many roads are impassable in winter.
emergencyNumbers:
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
etiquette:
  business:
    - >-
      Russian is the language of business, with first name and patronymic as the polite form of
      address.
    - Organisations are hierarchical and rely on stamped paperwork.
    - Check sanctions on a counterpart before agreeing to meet.
  social:
    - Do not ask for political opinions, since answering could endanger your host.
    - Never call Belarusians Russians.
    - Take off your shoes in a home, and do not shake hands across the threshold.
