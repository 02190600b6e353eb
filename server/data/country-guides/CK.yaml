sources:
  canada: 2026-09-16
  uk: 2025-12-10
summary: >-
  The Cook Islands have very little violent crime. Cyclones and scooter accidents are the main
  hazards, and only Rarotonga and Aitutaki have cash machines.
threats:
  - topic: Cyclones
    text: Small storms can strengthen quickly between November and April.
  - topic: Earthquakes and tsunamis
    text: >-
      The region is seismically active, so learn your hotel's evacuation route.
crime: Things left on the beach or under a scooter seat are the usual target for thieves.
transport: >-
  Rarotonga's coast road is paved but badly lit, with pedestrians and dogs on it at night. Motorbike
  crashes are common and buses irregular. Boats between islands may be overloaded or lack safety
  equipment.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - >-
      English is used in business, and "kia orana" is the universal greeting.
    - Meetings and meals often open with a prayer.
    - An island-print shirt or dress is normal office wear.
  social:
    - Sunday is for church, and most businesses close.
    - Accept a flower garland, called an ei, and keep it on.
    - Land belongs to families, so ask before crossing it.
