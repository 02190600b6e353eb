sources:
  canada: 2026-08-20
  uk: 2026-08-20
  us: 2026-08-20
summary: >-
  An Islamist insurgency continues in Cabo Delgado and has spread into parts of Nampula and Niassa
  provinces. In Maputo, far to the south, the risks are street robbery, kidnapping of business
  people and sudden protests. Medical care is weak.
threats:
  - topic: Terrorism
    text: >-
      Militants linked to Islamic State raid villages and ambush convoys, especially in Mocímboa da
      Praia, Macomia, Muidumbe and Palma districts. Foreign workers and remote lodges have been
      targeted.
  - topic: Kidnapping
    text: >-
      Gangs seize people for ransom in Maputo, Matola and Beira, often in daylight. Most victims are
      wealthy locals, but foreigners have been taken, so vary your routes.
  - topic: Cyclones and floods
    text: >-
      From November to April storms hit the coast and floods close roads, including in the capital.
  - topic: Police extortion
    text: >-
      Officers sometimes threaten detention to obtain money. Carry your original passport and ask
      for a written fine payable at a station.
crime: >-
  Mugging is common in Maputo, sometimes with knives or guns, and people walking alone at night are
  most exposed. Armed robberies also occur in Matola, Beira, Nampula and Nacala. Carjackers trick
  drivers into stopping.
civilUnrest: >-
  Protests can turn violent quickly, particularly around elections, and may be met with tear gas and
  rubber bullets. Toll gates and border crossings are liable to be blocked.
transport: >-
  Avoid chapa minibuses, which often have fatal crashes. The highway to South Africa suffers long
  queues and robberies. Away from main roads you may need a four-wheel drive, and fuel stations are
  scarce.
regionalWarnings:
  - area: >-
      Cabo Delgado province; Canada excepts Pemba, and the UK excepts Palma town and the Pemba and
      Afungi areas
    reason: insurgency and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: Northern Nampula province (Memba and Eráti districts)
    reason: insurgency
    score: 4
    governments: [canada, uk, us]
  - area: Mecula and Marrupa districts of Niassa province
    reason: militant attacks
    score: 4
    governments: [uk]
  - area: Niassa Special Reserve
    reason: terrorism
    score: 4
    governments: [us]
  - area: Pemba and, for the UK, its surroundings, Palma town and Afungi
    reason: insurgency
    score: 3
    governments: [canada, uk]
  - area: Mecula and Marrupa districts of Niassa province
    reason: militant attacks
    score: 3
    governments: [canada]
  - area: Nipepe district of Niassa province
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Fire
    number: '198'
etiquette:
  business:
    - Portuguese is the working language, so bring translated documents.
    - Address graduates as Doutor, Doutora or Engenheiro, and observe rank with officials.
    - Ministries usually expect a formal letter before granting a meeting.
  social:
    - Greet everyone individually, starting with elders.
    - Dress more conservatively on the largely Muslim northern coast.
    - Ask before taking pictures, and never photograph police or government buildings.
