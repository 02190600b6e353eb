sources:
  canada: 2026-07-29
  uk: 2026-08-17
  us: 2025-04-28
summary: >-
  Visitors face a high risk of armed robbery, carjacking and sexual assault, above all in Port
  Moresby, Lae and Mount Hagen. Tribal fighting is deadly in the Highlands. Police and medical help
  are scarce outside the capital, so arrange secure transport before you arrive.
threats:
  - topic: Tribal fighting
    text: >-
      Armed clashes have intensified in Enga's Porgera Valley since August 2024 and spread to nearby
      provinces. Foreigners are not usually targets, but curfews and roadblocks can follow.
  - topic: Kidnapping
    text: >-
      Gangs have held staff hostage while forcing colleagues to open office safes. A foreigner was
      abducted in Southern Highlands in 2023.
  - topic: Natural hazards
    text: >-
      Earthquakes, tsunamis and eruptions occur, notably around Rabaul, Kimbe and Manam Island.
      Cyclones and floods are likeliest from November to May.
  - topic: Local laws
    text: Sex between men carries up to 14 years in prison, and adultery is also a crime.
crime: >-
  Criminals with machetes or guns target hotels, restaurants and people leaving banks. Rape is
  common, and foreigners have been attacked. Never walk after dark.
civilUnrest: >-
  Demonstrations occur in Port Moresby, Lae and Mount Hagen, and communal disputes can become
  violent without warning.
transport: >-
  Avoid taxis and PMV minibuses, and keep car doors locked. Vehicles are attacked between Lae and
  Nadzab airport and on the Highlands Highway from Goroka to Kainantu. After a crash, drive
  somewhere safe before calling police, as crowds can turn hostile.
regionalWarnings:
  - area: The Highlands region, except Mount Hagen and Goroka towns
    reason: civil unrest
    score: 4
    governments: [us]
  - area: Central Bougainville, especially around the Panguna mine
    reason: civil unrest
    score: 4
    governments: [us]
  - area: Hela, Southern Highlands and Enga provinces, except Wabag district
    reason: tribal fighting
    score: 3
    governments: [uk]
  - area: The Bismarck and Solomon seas, for travel by boat
    reason: piracy
    score: 3
    governments: [us]
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '111'
  - service: Fire
    number: '110'
etiquette:
  business:
    - English is used in offices, and a few words of Tok Pisin are welcomed.
    - Obligations to wantoks (kin and language group) shape many decisions.
    - Nearly all land is held by custom, so allow time to consult landowners.
  social:
    - Ask permission before entering village land or taking photographs.
    - Dress modestly, with thighs covered.
    - >-
      Never step over food or over a seated person's legs.
