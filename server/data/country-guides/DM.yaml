sources:
  canada: 2026-09-15
  uk: 2025-12-10
summary: >-
  Dominica has low crime, and its chief hazards are hurricanes and steep roads prone to landslides.
  Power cuts are regular, even in Roseau, and can last for hours.
threats:
  - topic: Natural hazards
    text: >-
      Storms can build suddenly between June and November, and the island lies in an earthquake zone.
  - topic: Local laws
    text: >-
      Camouflage clothes and bags are illegal. Customs can be strict about business equipment, so
      check before bringing any.
crime: >-
  Theft rises during Carnival and October's World Creole Music Festival, and there have been
  robberies near visitor sites. Avoid walking alone off main roads or on beaches after dark.
civilUnrest: Protests are occasional, and police have used tear gas.
transport: >-
  The road from Douglas-Charles Airport has landslides and sheer drops, and there is little lighting
  outside Roseau. Use a licensed taxi. To drive, buy a temporary permit at the airport or rental
  firm.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English is official, and many people also speak Kwéyòl.
    - Use titles and surnames, and dress neatly for offices in Roseau.
    - Carnival and the independence celebrations around 3 November interrupt business.
  social:
    - >-
      Say "Dom-in-EE-ka", and do not confuse it with the Dominican Republic.
    - >-
      The Indigenous people are the Kalinago. Ask before taking photographs in their territory.
    - Greet fellow passengers and shop staff.
