sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-08-17
summary: >-
  Liechtenstein has little crime and excellent roads. It has no international airport, and the
  nearest is Zurich. Winter weather in the mountains is the main hazard.
threats:
  - topic: Avalanches and landslides
    text: >-
      Heavy snow brings avalanches that can be fatal. Spring and summer downpours cause floods and
      landslides.
crime: Crime is low and amounts to occasional petty theft in the street.
transport: >-
  Buses, trains and taxis are safe and dependable, and inspectors fine passengers without a valid
  ticket. Drivers need winter tyres in the cold months, and a vignette for Swiss or Austrian
  motorways on the way in.
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '144'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Arrive a few minutes early and keep to the agenda.
    - >-
      Use Herr or Frau with the surname and any academic title. German is official, and English is
      common in finance.
    - Discretion matters in a business community where most people know each other.
  social:
    - Do not call Liechtensteiners Swiss or Austrian.
    - Speak respectfully of the princely family.
    - Pay in Swiss francs; service is included and rounding up is enough.
