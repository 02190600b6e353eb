sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  The Federated States of Micronesia is generally safe, but the police have few resources and the
  islands are exposed to typhoons. Your phone may not roam and cash machines are few.
threats:
  - topic: Natural hazards
    text: >-
      Typhoons are likeliest from June to December. Earthquakes, tsunamis, floods and drought also
      occur.
  - topic: Wartime ordnance
    text: >-
      Second World War munitions remain in places. Taking anything from a sunken ship or aircraft
      is an offence.
crime: >-
  Crime is low overall but higher in Chuuk, where homes are broken into, and at night when people
  have been drinking. Sexual assaults have been reported, so avoid lonely places after dark and at
  dawn.
transport: >-
  Roads have few signs or lights and become hazardous in heavy rain. Book taxis through your
  hotel.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - English is the common language, and a short-sleeved shirt is formal enough.
    - Yap, Chuuk, Pohnpei and Kosrae each have their own government and business rules.
    - Traditional leaders influence decisions, especially about land.
  social:
    - Women should cover their thighs, particularly on Yap.
    - Ask before using a beach or path, as most land is privately owned.
    - Drinking in public places is an offence, and Sunday is strictly observed on Kosrae.
