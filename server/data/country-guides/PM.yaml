sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Saint Pierre and Miquelon is a French territory off Newfoundland with very few security concerns.
  Bad weather and the occasional strike are the likeliest disruptions.
threats:
  - topic: Flooding
    text: Autumn and winter rain can flood parts of the islands.
crime: Crime is low, with only occasional petty theft.
civilUnrest: Strikes and demonstrations sometimes hold up traffic and public services.
transport: >-
  Taxis are available, but there are no buses. Junctions have no traffic lights, and vehicles from
  the right have priority unless signs say otherwise.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Business follows French law and is conducted in French.
    - Shops and offices close for lunch.
    - Clocks are 30 minutes ahead of Newfoundland, so check meeting times.
  social:
    - Islanders are French, not French Canadian.
    - Say bonjour on entering a shop.
    - Canadian dollars are widely taken, but expect change in euros.
