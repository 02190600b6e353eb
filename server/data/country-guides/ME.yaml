sources:
  canada: 2026-07-29
  uk: 2026-08-13
summary: >-
  Montenegro is generally calm, and its narrow mountain roads are the main danger. Summer brings
  long delays at airports, at border crossings and along the coast.
threats:
  - topic: Wildfires and floods
    text: >-
      Fires are common from April to October. Rain and snowmelt cause floods and landslides in
      winter and spring.
  - topic: Earthquakes
    text: Small tremors occur all year; the last severe quake was in 1979.
  - topic: Local laws
    text: Carry photo ID, and do not photograph police or military staff, vehicles or sites.
crime: >-
  Pickpocketing peaks between May and September. Feuds between criminal gangs are not aimed at
  visitors but can endanger bystanders, as can celebratory gunfire at weddings and after matches.
civilUnrest: >-
  Protests outside government or religious buildings are mostly peaceful, though they block traffic
  and occasionally lead to clashes with police.
transport: >-
  Book a licensed taxi ahead and confirm the fare. The Morača Canyon road is especially hazardous in
  bad weather or heavy traffic. Trains are slow and often late.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Relationships are built over unhurried coffee, often outside the office.
    - Decisions rest with the head of the firm, so seek a senior meeting.
    - Little gets decided in July and August.
  social:
    - The person who invites pays, and splitting the bill is unusual.
    - Make eye contact when toasting with rakija.
    - Serbian and Montenegrin identity, language and church are sensitive subjects.
