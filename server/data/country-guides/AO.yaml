sources:
  canada: 2026-07-29
  uk: 2026-05-28
  us: 2026-03-04
summary: >-
  Armed street crime in Luanda is the main risk in Angola, so travel door to door with a driver
  arranged by your host or hotel. Cabinda and the diamond-producing Lunda provinces need specialist
  security advice, and landmines remain in the countryside.
threats:
  - topic: Separatist violence
    text: >-
      Militants in the Cabinda exclave have kidnapped and attacked foreigners and say they will do
      so again.
  - topic: Landmines
    text: >-
      Mines lie near bridges, verges and dirt roads. Floods from November to April can move them
      beyond the marked fields.
  - topic: Medical care
    text: Ambulances and trauma care are scarce, and a minor problem can require evacuation.
  - topic: Local laws
    text: >-
      Carry a certified passport copy in Luanda and the original elsewhere. Do not photograph
      government buildings, airports or bridges, or change money on the black market.
crime: >-
  Muggers in Luanda are often armed and have killed. They follow people from banks and cash
  machines, rob cars in slow traffic and stage minor collisions to get drivers out. Do not walk
  around the city, above all at night, and give up valuables at once if threatened.
civilUnrest: >-
  Protests over fuel prices and living costs can flare quickly, and July 2025 saw three days of
  rioting. Security forces have used heavy force, so leave without stopping to watch or film.
transport: >-
  Avoid minibuses and coaches; the UK also recommends against taxi apps. Outside the cities, drive
  by day in a convoy of two or more four-wheel drives. Police checkpoints are frequent and fuel can
  run short.
regionalWarnings:
  - area: Greater Luanda
    reason: crime
    score: 3
    governments: [us]
    cities: [Luanda]
  - area: Cabinda province (the UK excepts Cabinda city)
    reason: separatist attacks and kidnapping
    score: 3
    governments: [canada, uk]
  - area: Lunda Norte province
    reason: crime and tension around diamond mining
    score: 3
    governments: [canada]
  - area: >-
      Lunda Norte within 1 km of the Democratic Republic of the Congo, except official crossings and
      the roads to them
    reason: banditry
    score: 3
    governments: [uk]
  - area: The rest of Lunda Norte, and Lunda Sul
    reason: >-
      armed hold-ups and limits on foreigners' movements
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Portuguese is essential. Bring an interpreter and translated documents.
    - Wear a suit and use titles such as Doutor or Engenheiro.
    - Reconfirm meetings on the day, and expect decisions to come from the top.
  social:
    - Greet elders first and ask after the family before anything else.
    - Leave the civil war and corruption for your host to raise.
    - Semba, kizomba and basketball are sources of national pride.
