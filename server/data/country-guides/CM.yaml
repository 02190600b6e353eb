sources:
  canada: 2026-09-24
  uk: 2026-02-09
  us: 2026-05-14
summary: >-
  Douala and Yaoundé have high rates of robbery, and several of Cameroon's regions are conflict
  zones. Jihadists operate in the Far North, and separatists fight the army in the two Anglophone
  regions, North-West and South-West.
threats:
  - topic: Armed conflict
    text: >-
      Separatist areas see regular clashes, bombings and killings at checkpoints. The authorities
      can restrict movement and cut communications there at any time.
  - topic: Terrorism
    text: >-
      Boko Haram and Islamic State West Africa attack mainly in the Far North, including markets.
      The two big cities could also be targeted.
  - topic: Kidnapping
    text: >-
      Ransom abductions are frequent and include foreigners. The danger is greatest in the conflict
      regions and near Nigeria and Chad.
  - topic: Local laws
    text: >-
      Same-sex relations carry up to five years in prison, and camouflage clothing is illegal.
  - topic: Medical care
    text: Ambulances and trauma care are scarce, so arrange evacuation cover.
crime: >-
  Armed robbery and carjacking are common, especially at night. In Yaoundé, be careful around Mokolo
  market, Avenue Kennedy and Briqueterie. Police have few resources to respond.
civilUnrest: >-
  Political protests and curfews come without warning. Security forces have used water cannon, tear
  gas and sometimes live rounds.
transport: >-
  Bandits have ambushed vehicles on the N3 from Douala to Yaoundé, and the risk rises after dark.
  Taxi passengers are sometimes robbed, so use a driver you know. Minor roads deteriorate badly in
  the rains. The UK advises against domestic flights on Xian MA-60 aircraft.
regionalWarnings:
  - area: Far North region (the UK excepts Maroua and its surroundings)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: >-
      North-West and South-West regions, including the Bakassi Peninsula (the UK excepts Limbé and
      its N3 link to Littoral)
    reason: separatist conflict and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The borders with Chad, Nigeria and the Central African Republic (within 40 km for the UK,
      which excepts Garoua, 30 km for Canada and 20 km for the US)
    reason: armed attacks and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: Mayo-Louti department in North region
    reason: terrorism and kidnapping
    score: 4
    governments: [canada]
  - area: The rest of North region, including Garoua
    reason: kidnapping and armed attacks
    score: 3
    governments: [canada, uk]
    cities: [Garoua]
  - area: Adamawa region (for the UK, only within 20 km of North region)
    reason: kidnapping and armed attacks
    score: 3
    governments: [canada, uk]
  - area: Maroua, out to 30 km southwards and 20 km in other directions
    reason: terrorism and kidnapping
    score: 3
    governments: [uk]
  - area: Limbé and the 35 km of the N3 between it and Littoral region
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '119'
etiquette:
  business:
    - French and English are both official, but Douala and Yaoundé work mostly in French.
    - Wear a suit and use titles, since rank is closely observed.
    - Expect to wait for senior people, and follow up in person.
  social:
    - Greet everyone individually and use your right hand.
    - Avoid the Anglophone crisis and the presidential succession.
    - The national football team, the Indomitable Lions, is a favourite subject.
