sources:
  uk: 2026-10-21
summary: >-
  Vatican City is an enclave in Rome, and the UK's advice for Italy covers it. Theft in crowds is
  the most likely problem.
threats:
  - topic: Terrorism
    text: An attack in Italy is possible, so stay aware of what is around you.
  - topic: Identity checks
    text: Italian police can stop you at any time, so keep photo ID with you.
crime: >-
  Pickpockets and bag snatchers concentrate on major sights and on public transport, often using a
  distraction. Split your valuables and leave spares in the hotel safe.
civilUnrest: >-
  Protests can form in Italian cities with little notice, so allow extra time to cross Rome.
transport: >-
  Validate paper tickets before riding Rome's public transport, or inspectors will fine you on the
  spot.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Address a cardinal as Your Eminence and a bishop or archbishop as Your Excellency.
    - Request appointments in writing well ahead, and bring ID for the gate.
    - Italian is the working language, and dark formal clothes are expected.
  social:
    - >-
      Cover shoulders and knees in St Peter's Basilica and the museums.
    - Keep silent and take no photographs in the Sistine Chapel.
    - Expect long security queues around the Wednesday audience and the Sunday Angelus.
