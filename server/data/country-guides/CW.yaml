sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-09-08
summary: >-
  Curaçao's main visitor areas are generally safe, with theft from cars and rooms the usual problem.
  Smugglers move drugs through the island, so never leave luggage unattended or carry a parcel for
  anyone.
threats:
  - topic: Local laws
    text: >-
      ID must be carried. Ammunition or even spent casings can lead to long detention, and coral and
      conch shells may not be exported.
  - topic: Tropical storms
    text: >-
      The season runs from June to November, although most hurricanes stay far to the north.
crime: >-
  Theft increases during Carnival, from January to March. Armed robbery and drug-related violence
  occur in small numbers, so avoid deserted areas and beaches at night.
transport: >-
  Look for TX on a taxi's plate and confirm the fixed fare before leaving. Main roads are good, but
  animals stray onto them and right turns on red are forbidden.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '912'
  - service: Fire
    number: '911'
  - service: Coastguard
    number: '913'
etiquette:
  business:
    - >-
      Legal documents are usually in Dutch, while meetings move easily between Papiamentu, English
      and Spanish.
    - Financial firms in Willemstad expect punctuality and office dress.
    - Avoid scheduling around the Carnival parades just before Lent.
  social:
    - >-
      Say "bon dia" or "bon tardi" when you enter a room.
    - >-
      Curaçao has been a country within the Dutch kingdom since 2010, so do not call it the
      Netherlands Antilles.
    - Treat slavery and colonial history with care.
