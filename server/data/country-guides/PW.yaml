sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Palau has low crime, and storms are the main hazard. Vapes and some sunscreens are banned, so
  check your luggage before flying.
threats:
  - topic: Typhoons
    text: >-
      Storms are likeliest from June to December, and downpours damage roads. Earthquakes and
      tsunamis also occur.
  - topic: Unexploded ordnance
    text: Second World War munitions remain, particularly on Peleliu and Angaur.
  - topic: Local laws
    text: >-
      E-cigarettes and sunscreens that harm coral attract heavy fines. Drinking in public and taking
      anything from wartime wrecks are illegal.
crime: >-
  Theft is mostly of unattended items. Card fraud has increased, so check cash machines for skimmers.
transport: >-
  Koror's main roads are good, but many elsewhere are unpaved. Agree taxi fares first. Watch for
  drunk drivers at night and at weekends.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - English is an official language, and dress is smart casual.
    - >-
      Most firms are in Koror, while the national government sits at Ngerulmud on Babeldaob.
    - Traditional chiefs and senior women carry real influence alongside elected officials.
  social:
    - Greet people with Alii.
    - >-
      Visitors sign the Palau Pledge to protect the environment and are expected to honour it.
    - Ask before entering a bai (meeting house).
