sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Saint Martin is the French half of an island shared with Dutch Sint Maarten, with an open border
  between them. Crime is fairly low, and storms are the main source of disruption.
threats:
  - topic: Hurricanes and floods
    text: >-
      The island is exposed to hurricanes, and seasonal rain can flood roads and interrupt services.
crime: >-
  Hotels, villas and boats are burgled, and visitors are occasionally robbed by armed criminals.
  Keep passports in a safe.
civilUnrest: Strikes and demonstrations sometimes interrupt services.
transport: >-
  International flights use Princess Juliana airport on the Dutch side, while Grand Case handles
  regional ones. Taxis are plentiful, but there is no ride-hailing. Traffic is very heavy from
  December to April.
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
    - Official paperwork is in French, while English is spoken almost everywhere.
    - The two sides of the island have separate laws, so check which applies to your deal.
    - Many offices close for a long lunch.
  social:
    - Say bonjour or good morning on entering a shop or office.
    - The euro is official, and US dollars are widely taken.
    - Cover up when leaving the beach for Marigot.
