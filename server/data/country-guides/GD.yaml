sources:
  canada: 2026-09-15
  uk: 2025-12-10
  us: 2026-01-04
summary: >-
  Most crime in Grenada is opportunistic theft, but visitors have also suffered armed robbery and
  assault, and police can be slow to arrive. Hurricanes threaten from June to November.
threats:
  - topic: Hurricanes
    text: >-
      Hurricane Beryl struck Carriacou and Petite Martinique in July 2024, and facilities there
      are still being rebuilt.
  - topic: Earthquakes and volcanoes
    text: >-
      Tremors are sometimes felt. Boats must respect any exclusion zone around the undersea
      volcano Kick 'em Jenny.
  - topic: Local laws
    text: >-
      Camouflage clothing is illegal for civilians. Same-sex acts are criminalised and carry long
      prison terms.
crime: >-
  Thefts rise around Carnival in August, and yachts on the south coast are increasingly targeted.
  Be careful at cash machines after dusk. Foreigners have been raped, and some have been killed.
transport: >-
  Licensed taxis have plates beginning with H; agree the fare and currency first. Roads are
  narrow, with blind bends and potholes, and you need a temporary local licence to drive.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Fire
    number: '911'
  - service: Ambulance (St George's)
    number: '434'
  - service: Ambulance (Grenville)
    number: '724'
  - service: Ambulance (Carriacou)
    number: '774'
etiquette:
  business:
    - Use Mr, Mrs or Ms until first names are offered.
    - Dress smartly, although a jacket is seldom needed.
    - Little work is done during the Spicemas carnival in August.
  social:
    - Say good morning when you board a bus or enter a shop.
    - Keep swimwear for the beach.
    - Let Grenadians bring up the revolution and the 1983 invasion.
