sources:
  canada: 2026-07-29
  uk: 2026-07-07
  us: 2026-08-19
summary: >-
  Aruba has low crime, mostly theft of things left unattended. It lies on a drug route out of South
  America, so keep control of your luggage and carry nothing for anyone else.
threats:
  - topic: Local laws
    text: >-
      You must carry ID. A single bullet or spent casing in a bag can lead to long detention, and
      taking sand, shells or coral off the island is prohibited.
  - topic: Tropical storms
    text: Hurricanes usually track north of Aruba, but weaker storms occasionally reach it.
crime: >-
  Thieves target cars, hotel rooms and rentals, more so during Carnival from January to March. Avoid
  empty beaches at night. Armed robberies tend to hit businesses that hold a lot of cash.
transport: >-
  Licensed taxis have TX plates and charge fixed government fares, which you should confirm first.
  Main roads are good, but watch for animals, and do not turn right on a red light.
emergencyNumbers:
  - service: Police
    number: '100'
  - service: Ambulance
    number: '911'
  - service: Fire
    number: '911'
  - service: Coastguard
    number: '913'
etiquette:
  business:
    - >-
      Papiamento and Dutch are official, and most professionals also speak English and Spanish.
    - Arrive on time in light office clothes, with a jacket for government meetings.
    - Avoid the days just before Lent, when Carnival peaks.
  social:
    - >-
      "Bon dia" and "danki" (thank you) are well received.
    - >-
      Aruba is its own country within the Dutch kingdom and dislikes being confused with Curaçao.
    - Check the bill for a service charge before tipping.
