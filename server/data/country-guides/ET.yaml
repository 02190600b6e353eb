sources:
  canada: 2026-09-24
  uk: 2026-10-26
  us: 2026-08-26
summary: >-
  Addis Ababa is stable, but there is armed conflict in Tigray, Amhara, Afar and parts of Oromia.
  Flights to Tigray were suspended in September 2026. Keep to the capital where you can, and plan
  for fuel shortages and sudden internet shutdowns.
threats:
  - topic: Armed conflict
    text: >-
      The army is fighting armed groups across the north, with drone strikes reported in Tigray and
      Afar and clashes around towns and airports in Amhara. The closed Eritrean border could also
      flare up.
  - topic: Kidnapping and terrorism
    text: >-
      Ransom kidnappers, whose targets can include business people, are widespread in Oromia and
      Amhara, including around Adama, and in the western and Somali borderlands. Al-Shabaab could
      attack hotels, markets or crowds at religious festivals.
  - topic: Detention and exit bans
    text: >-
      A few foreigners have been held arbitrarily, and embassies are not always told. Unpaid
      immigration fines, which can be very large, will stop you leaving.
  - topic: Local laws
    text: >-
      Do not photograph security forces, government buildings, bridges or dams. Same-sex acts and
      owning ivory are illegal, and antiques and religious items need an export permit.
  - topic: Earthquakes
    text: >-
      Tremors are common in Afar, Amhara, Oromia and Tigray, where a small one can still do serious
      harm.
crime: >-
  Muggings are increasing, and some victims in Addis Ababa have been threatened with knives or
  choked. Groups of youths jostle or spit on people to pick their pockets. Do not walk after dark,
  and keep car windows shut at traffic lights.
civilUnrest: >-
  Protests and strikes can start without notice and have turned very violent. The authorities
  respond with roadblocks, curfews and cuts to mobile networks.
transport: >-
  Armed men attack vehicles on some main roads, including the A3 to Bahir Dar. Avoid buses and
  minibuses, and choose yellow taxis over blue or white ones. After a crash the law requires you to
  leave the vehicle where it is until police come.
regionalWarnings:
  - area: Tigray and Amhara regions
    reason: armed conflict and unrest
    score: 4
    governments: [canada, uk, us]
    cities: [Gondar, Mekelle]
  - area: Gambella region
    reason: armed conflict, ethnic violence and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: Benishangul-Gumuz region
    reason: armed conflict and unrest
    score: 4
    governments: [canada, us]
  - area: Metekel zone and Maokomo special zone in Benishangul-Gumuz
    score: 4
    governments: [uk]
  - area: Afar region
    reason: armed conflict and unrest
    score: 4
    governments: [canada]
  - area: Afar within 50 km of Tigray
    score: 4
    governments: [uk]
  - area: Oromia region, except Bishoftu and Bale Mountains National Park
    reason: armed conflict, ethnic violence and unrest
    score: 4
    governments: [us]
    cities: [Adama]
  - area: The West, East, Kellem and Horo Gudru Wollega zones of Oromia
    reason: armed conflict and kidnapping
    score: 4
    governments: [canada, uk]
  - area: >-
      Oromia's North Shewa and West Shewa zones, except the A4 as far as Ambo
    reason: armed conflict and kidnapping
    score: 4
    governments: [canada]
  - area: West Shewa north of the A4, and North Shewa on, south and west of the A3
    score: 4
    governments: [uk]
  - area: >-
      Parts of the Afar, Somali, Central Ethiopia, South Ethiopia and Southwest Ethiopia regions
    reason: armed conflict, terrorism or unrest
    score: 4
    governments: [us]
  - area: >-
      The border with Somalia. Canada and the UK specify 100 km from Somalia and Kenya in the Somali
      region, or 30 km in Fafan zone except Wajale and its main road; Canada specifies 10 km in
      Sitti zone
    reason: terrorism, kidnapping and landmines
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The borders with Sudan, South Sudan and Kenya. Canada specifies 20 km; the UK 20 km for Sudan
      and 10 km for the others, except main roads and towns near Kenya
    reason: armed conflict, banditry and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: The border with Eritrea (within 20 km for the UK)
    reason: risk of armed conflict
    score: 4
    governments: [uk, us]
  - area: The rest of Afar and Benishangul-Gumuz
    score: 3
    governments: [uk]
  - area: >-
      West Arsi and East Shewa zones, including the A7, except the Adama expressway and 10 km either
      side of it as far as Bishoftu
    score: 3
    governments: [uk]
  - area: >-
      The rest of North Shewa, the A4 from outside Finfine special zone to Cheliya, and Guji and
      West Guji apart from the Hawassa to Mega road
    score: 3
    governments: [uk]
  - area: >-
      The Somali region's Siti, Nogob, Jarar, Shabelle, Korahe, Dollo, Liben and Afder zones,
      outside the border strip
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance (Addis Ababa)
    number: '907'
etiquette:
  business:
    - Confirm whether a time is international or Ethiopian, which counts the hours from 6 am.
    - Use Ato for a man or Woizero for a married woman, followed by the first name.
    - >-
      Official papers may use the Ethiopian calendar, which is seven or eight years behind the
      Gregorian.
  social:
    - Eat injera with your right hand, and accept a morsel if your host feeds you one.
    - Many Orthodox Christians eat no animal products on Wednesdays and Fridays.
    - >-
      Do not ask about a person's ethnicity.
