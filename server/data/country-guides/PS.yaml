sources:
  canada: 2026-09-10
  uk: 2026-07-22
  us: 2026-08-25
summary: >-
  Gaza remains extremely dangerous despite the October 2025 ceasefire, and foreigners cannot leave
  it independently. In the West Bank, Israeli military raids, settler violence and terrorist attacks
  are frequent. Checkpoints, borders and airspace can close without notice, and the UK began
  registering its nationals here in January 2027 as the wider conflict flared again.
threats:
  - topic: Armed conflict
    text: >-
      Hostilities continue in Gaza, where hospitals and roads are badly damaged. Israeli forces
      often operate in Jenin, Tulkarm, Nablus, Hebron, Ramallah and other West Bank towns.
  - topic: Missiles and drones
    text: >-
      Regional fighting could resume with little warning, and debris from interceptions can fall
      anywhere. Know where your nearest shelter is.
  - topic: Terrorism and political violence
    text: >-
      Shootings, stabbings, car rammings and stone throwing occur in the West Bank. Settlements,
      refugee camps and the separation barrier are flashpoints.
  - topic: Kidnapping
    text: Terrorist groups may take hostages in Gaza and near the Egyptian border.
  - topic: Local laws
    text: >-
      Public drinking is illegal in Gaza, where same-sex activity carries ten years in prison. In
      the West Bank, drink only on licensed premises.
crime: >-
  Ordinary crime is fairly low, though pickpocketing occurs and car theft has increased.
civilUnrest: >-
  West Bank demonstrations follow regional events and religious holidays, and often end in clashes
  with Palestinian or Israeli forces. Curfews and closures can follow.
transport: >-
  Israeli checkpoints control access to the West Bank, so carry your passport and allow for long
  waits. Taxis are the easiest way to get around. Some Israeli hire firms do not insure their cars
  there, and cover may be easier to get in East Jerusalem.
regionalWarnings:
  - area: The Gaza Strip
    reason: armed conflict and terrorism
    score: 4
    governments: [canada, uk, us]
    cities: [Gaza]
  - area: The West Bank, except Highway 1 and Route 90 from there to the Allenby Bridge
    reason: military operations and violence
    score: 4
    governments: [canada]
    cities: [Ramallah]
  - area: Jenin, Tulkarm and Tubas governorates, except Route 90
    reason: military operations
    score: 4
    governments: [uk]
  - area: The West Bank (for the UK, outside Jenin, Tulkarm and Tubas)
    reason: terrorism and unrest
    score: 3
    governments: [uk, us]
    cities: [Ramallah]
  - area: Highway 1, and Route 90 from there to the Allenby Bridge
    reason: volatile security
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '100'
  - service: Ambulance
    number: '101'
  - service: Fire
    number: '102'
etiquette:
  business:
    - Most offices work Sunday to Thursday, and English is common among professionals.
    - >-
      Be understanding when checkpoints make people late, and check that they can reach your venue.
    - Accept coffee, and let a person of the opposite sex offer a hand first.
  social:
    - Cover shoulders, upper arms and knees.
    - Many people have lost relatives in the conflict, so listen and do not debate.
    - >-
      Do not assume that everyone is Muslim; Bethlehem and Ramallah have old Christian communities.
