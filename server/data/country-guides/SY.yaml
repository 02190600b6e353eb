sources:
  canada: 2026-07-29
  uk: 2026-09-02
  us: 2026-10-23
summary: >-
  Syria remains violent and unpredictable under the transitional government that took power in
  December 2024. Bombs hit central Damascus in July 2026, kidnapping is rising and consular help is
  almost nil. Business travellers are regarded as targets, and fresh strikes in the region, reported
  in January 2027, may disrupt routes out.
threats:
  - topic: Terrorism and kidnapping
    text: >-
      Daesh attacks throughout the country, and blasts in July 2026 struck a crowded café and the
      street outside the Four Seasons hotel. Terrorists and gangs seize Westerners and have killed
      hostages, with ransom abductions most frequent in the south and in tribal areas.
  - topic: Armed conflict
    text: >-
      Sectarian clashes, Israeli air strikes and missile and drone attacks continue, and local armed
      groups control parts of Suwayda. Mines litter farmland, verges and ruined buildings.
  - topic: Arbitrary detention
    text: >-
      Detainees risk torture and disappearance, and communications are probably monitored. Never use
      a phone at a checkpoint or photograph an official building.
  - topic: Infrastructure and sanctions
    text: >-
      Power may run for only a few hours a day, fuel and clean water are scarce, and the 2023
      earthquakes badly damaged the north. Bring dollars or euros in cash, and check which sanctions
      still apply to your business.
  - topic: Local laws
    text: >-
      Same-sex relations are a crime. Possessing drugs can mean life in prison, and trafficking them
      execution.
crime: >-
  Armed robbery and carjacking have grown with the humanitarian crisis, and bribery is widespread.
  Police struggle to respond in the countryside.
civilUnrest: >-
  Protests can turn into armed fighting, and curfews may be declared anywhere. Taking part in
  politics risks detention.
transport: >-
  Only Damascus and Aleppo airports operate, with few international flights, and airspace and land
  borders can shut without notice. Highways have many checkpoints and are especially dangerous at
  night.
etiquette:
  business:
    - The working week runs from Sunday to Thursday, and most meetings are in Arabic.
    - Introductions through a trusted contact matter, and coffee comes before business.
    - With the opposite sex, place a hand on your chest unless a handshake is offered.
  social:
    - >-
      Do not ask about a person's sect, politics or experience of the war.
    - Dress conservatively, and women should carry a scarf for religious sites.
    - Hosts will press more food on you, and accepting a little is polite.
