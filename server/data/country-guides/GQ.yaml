sources:
  canada: 2026-07-29
  uk: 2026-01-08
  us: 2025-10-06
summary: >-
  Equatorial Guinea is tightly controlled, and the main risk to a business visitor comes from
  officials. Foreign staff have been detained or barred from leaving over commercial disputes.
  Medical care and emergency response are poor, so evacuation cover is essential.
threats:
  - topic: Detention and exit bans
    text: >-
      Laws are enforced arbitrarily, and a dispute involving your company can keep you in the
      country for a long time. Take legal advice before travelling if one is open.
  - topic: Photography and permits
    text: >-
      Photographing the presidential palace, ports, airports or official buildings can lead to
      arrest. Moka, Pico Basilé and Ureca on Bioko require a permit.
  - topic: Limited medical care
    text: >-
      There is no adequate trauma or ambulance service, and even a minor illness may mean flying
      out.
crime: >-
  Petty theft is common. Armed robbery, burglary and carjacking occur in Malabo and Bata, mostly
  after dark.
civilUnrest: >-
  Protests need government approval and are rare. Security forces disperse them quickly and have
  used tear gas.
transport: >-
  Avoid buses and shared taxis, in which passengers have been robbed. Roadblocks are frequent and
  officers often ask for bribes. Outside Malabo and Bata, carry your passport and an employer's
  letter explaining the trip.
emergencyNumbers:
  - service: Police
    number: '666 404040'
  - service: Police
    number: '666 303030'
  - service: Ambulance
    number: '3101'
etiquette:
  business:
    - Spanish is the working language, with French in second place.
    - Protocol is strict, so wear a suit and use full titles with officials.
    - Reconfirm appointments and expect to wait.
  social:
    - Do not discuss the president or his family.
    - Ask before taking any photograph.
    - Carry CFA francs, as only large hotels take cards.
