sources:
  canada: 2026-07-29
  uk: 2026-10-22
summary: >-
  Guadeloupe is an overseas part of France where petty theft is the main crime risk. Water cuts
  are a regular nuisance, and strikes can interrupt transport and fuel supplies.
threats:
  - topic: Hurricanes
    text: The season lasts from June to November, and small storms can strengthen quickly.
  - topic: Earthquakes and volcanoes
    text: >-
      The islands have earthquakes, and La Soufrière, in the south of Basse-Terre, is an active
      volcano.
crime: >-
  Bag snatching and car break-ins are commonest in the old centre of Pointe-à-Pitre, at the cruise
  port and at beaches.
civilUnrest: >-
  Strikes and demonstrations can stop traffic and leave petrol stations short, so fill up when one
  is announced.
transport: >-
  Roads are well kept but narrow and winding. Avoid mountain routes at night and watch for
  scooters.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
  - service: Sea rescue
    number: '196'
etiquette:
  business:
    - Business is conducted in French, with Creole among colleagues.
    - >-
      Most companies are in Jarry, near Pointe-à-Pitre, and the administration is in Basse-Terre.
    - Avoid Carnival week and August.
  social:
    - Greet people with bonjour before asking for anything.
    - Slavery and relations with Paris are sensitive subjects.
    - Restaurant prices include service.
