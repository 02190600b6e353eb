sources:
  canada: 2026-08-25
  uk: 2026-05-21
  us: 2025-04-28
summary: >-
  Burundi combines violent crime, political violence and spillover from the war in neighbouring DR
  Congo. Ways out are few, with one international airport, a closed land border with Rwanda and fuel
  shortages that can limit transport to Tanzania.
threats:
  - topic: Armed groups
    text: >-
      Rebels operate in Kibira National Park and along the Congolese border. In December 2023
      RED-Tabara attacked Vugizo, 20 km from Bujumbura.
  - topic: Grenade attacks
    text: >-
      Criminals and political actors both use grenades, and two attacks hit crowded parts of central
      Bujumbura in May 2024.
  - topic: Kidnapping
    text: >-
      Abductions for ransom are frequent and affect foreigners too, especially in Bujumbura, Bubanza
      and Cibitoke.
  - topic: Medical care
    text: There is no adequate trauma care, so evacuation insurance is essential.
  - topic: Local laws
    text: >-
      Security forces can search homes and cars without a warrant. Same-sex relations carry up to
      two years in prison.
crime: >-
  Armed muggings, carjackings and burglaries are frequent, and foreigners are assumed to carry cash.
  Do not walk or change money after dark, even in central Bujumbura.
civilUnrest: >-
  Demonstrations need official approval and are most frequent in Bujumbura. People seen as
  government critics have been arrested or have disappeared.
transport: >-
  Hire a car and driver, because taxi passengers are often robbed and buses are unsafe. Travel
  between towns only by day, and expect both real and fake checkpoints. Floods and landslides can
  close roads from February to mid-May.
regionalWarnings:
  - area: The former Cibitoke and Bubanza provinces
    reason: clashes with armed groups
    score: 4
    governments: [canada, us]
  - area: >-
      Bubanza, Bukinyayana, Cibitoke, Mpanda and Mugina communes, and the RN6 and RN10 west of
      Kayanza through Kibira National Park
    reason: rebel activity and cross-border raids
    score: 4
    governments: [uk]
  - area: >-
      The RN5 north of Bujumbura airport and land to its west (for the UK, west of the Rusizi river,
      including Rusizi National Park)
    reason: armed incursions
    score: 4
    governments: [canada, uk]
  - area: Kibira National Park
    reason: armed violence
    score: 4
    governments: [us]
  - area: >-
      Bujumbura's old Central Market site, on Chaussée Prince Louis Rwagasore
    reason: violent crime
    score: 4
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Red Cross
    number: '109'
etiquette:
  business:
    - French is the language of business, and everyone speaks Kirundi.
    - Dress formally and address officials by their title.
    - Disagreement is expressed indirectly, so listen for hesitation.
  social:
    - Support your right forearm with your left hand when shaking hands with an elder.
    - Never ask whether someone is Hutu or Tutsi.
    - >-
      "Amahoro", meaning peace, is a common greeting.
