sources:
  canada: 2026-09-23
  uk: 2025-12-10
  us: 2026-08-24
summary: >-
  Sint Maarten, the Dutch half of an island shared with France, is generally safe. Plan for
  hurricanes, regular power cuts and heavy traffic in the high season.
threats:
  - topic: Hurricanes
    text: The season lasts from June to November, and heavy rain can cause serious flooding.
  - topic: Local laws
    text: >-
      Carry original photo ID. Even a spent cartridge case in your luggage is illegal, and the
      island is a drug transit point, so never take a package for anyone.
crime: >-
  Thieves break into hire cars, boats and villas, and visitors have been followed by motorcyclists.
  Armed robbers mainly target businesses that hold cash. Avoid unlit beaches at night.
transport: >-
  There are no ride-hailing apps. Use cars with a taxi plate and confirm the set fare, since they
  have no meters. The ring road is badly congested from December to April, and you can cross freely
  to the French side.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '911'
  - service: Fire
    number: '919'
  - service: Coastguard
    number: '913'
etiquette:
  business:
    - English is the everyday language of business, while laws are written in Dutch.
    - Smart casual suits most meetings, with a jacket for government offices.
    - Many offices close during Carnival in late April and early May.
  social:
    - Say good morning or good afternoon before any request.
    - Keep swimwear for the beach.
    - >-
      US dollars are widely accepted. Check the bill for a service charge before tipping.
