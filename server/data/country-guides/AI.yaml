sources:
  canada: 2026-09-15
  uk: 2025-05-15
summary: >-
  Anguilla is a British Overseas Territory with generally low crime, although gang shootings and
  robberies have increased. There is no British embassy, so the island's own police and authorities
  handle emergencies.
threats:
  - topic: Hurricanes and floods
    text: >-
      The hurricane season lasts from June to November. Rain between May and October can flood roads
      and interrupt services.
  - topic: Water shortages
    text: Supplies run short most often from January to April, so keep some bottled water.
crime: >-
  Gun crime is mostly linked to gangs and less likely in resort areas, but some incidents have been
  in busy public places. Stay off empty beaches at night and lock your room or villa.
transport: >-
  Taxis and hire cars are the only way around, and drivers must buy a temporary local licence from
  the rental firm. Traffic keeps left, though some cars are left-hand drive. Ferries run to both
  sides of Saint Martin.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - >-
      Business is done in English, with surnames and titles until you are invited to drop them.
    - Lightweight office clothes are right for The Valley, and a jacket is seldom needed.
    - Many offices close for much of the Summer Festival in early August.
  social:
    - Greet everyone when you enter a shop or waiting room.
    - Sunday is a church day, and swimwear belongs on the beach.
    - Boat racing is the national sport and an easy conversation starter.
