sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  Nauru has little beyond petty crime, but services for visitors are extremely limited. Bring enough
  Australian dollars for your stay, as cards may be refused and cash machines can be empty.
threats:
  - topic: Storms
    text: >-
      The wet season, from November to April or May, can bring gales, sea swells and cyclones.
      Tsunamis are possible.
  - topic: Drought
    text: Water may be restricted during long dry spells.
crime: Pickpocketing and bag theft are possible, so keep valuables with you.
transport: >-
  With no taxis or buses, you will need a hire car or a lift from your host. The ring road is paved.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '111'
  - service: Fire
    number: '112'
etiquette:
  business:
    - English is used in government and commerce.
    - >-
      Most business involves the state or its companies, so fix appointments before you fly.
    - Light, tidy, informal clothes are normal at work.
  social:
    - Sunday is kept for church and family.
    - >-
      Australia's offshore asylum processing and the lost phosphate wealth are sensitive subjects.
    - Ask before photographing people or homes.
