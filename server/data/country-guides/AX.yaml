sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Åland is an autonomous, Swedish-speaking group of islands belonging to Finland. No government
  publishes a separate advisory for it, so the advice for Finland applies.
transport: >-
  As elsewhere in Finland, winter brings icy roads and only a few hours of daylight for driving.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - >-
      Swedish is the only official language. Use English rather than Finnish if you do not speak it.
    - First names and strict punctuality are the norm.
    - Offices are quiet from Midsummer to the end of July.
  social:
    - Islanders are proud of their self-government, flag and demilitarised status.
    - Take off your shoes when entering a home.
    - Tips are not expected.
