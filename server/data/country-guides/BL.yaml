sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-08-19
summary: >-
  Saint-Barthélemy is a French overseas collectivity with little crime. Hurricanes and steep, narrow
  roads are the main hazards.
threats:
  - topic: Hurricanes
    text: The island is hit regularly, and the season lasts from June to November.
  - topic: Identity checks
    text: >-
      French law applies. If police ask who you are, you have four hours to produce a passport or
      similar document.
crime: Little crime is reported. Use the hotel safe and stay off isolated beaches at night.
transport: >-
  Roads often follow cliff edges, with no alternative when they jam, and accidents are increasing.
  Ferries link the island with Marigot and Philipsburg on Saint Martin.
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
    - French is the language of officials and contracts, though English is widely spoken.
    - Smart resort clothes are normal for meetings.
    - Many businesses shut for a long lunch, and some close in September and October.
  social:
    - >-
      Say "bonjour" on entering any shop or office.
    - Privacy is prized, so do not photograph well-known guests.
    - Service is included in bills, and anything extra is optional.
