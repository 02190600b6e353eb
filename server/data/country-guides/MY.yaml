sources:
  canada: 2026-07-29
  uk: 2026-03-19
  us: 2026-02-21
summary: >-
  Violence against foreigners is uncommon in Malaysia, and bag snatching from motorcycles is the
  main city risk. Kidnappers operate off eastern Sabah. Drug laws are very severe, including for
  passengers in transit.
threats:
  - topic: Kidnapping
    text: >-
      Terrorist and criminal groups have targeted boats and island resorts in eastern Sabah, most of
      all between Sandakan and Tawau. Curfews apply on the water there.
  - topic: Local laws
    text: >-
      As little as 15 grams of some drugs counts as trafficking, which can carry the death penalty.
      Same-sex acts are illegal, and Muslim visitors may be subject to Sharia law.
  - topic: Floods and haze
    text: >-
      The monsoon brings floods and landslides from November to March. Smoke can make the air
      unhealthy between June and October.
  - topic: Fraud
    text: >-
      Strangers lure lone men into rigged card games, and fake lenders ask companies for advance
      fees.
crime: >-
  Motorcycle thieves have dragged people to the ground, sometimes fatally. Carry your bag away from
  the kerb, with the strap loose, and let it go if grabbed. Drinks have been spiked even in
  reputable bars.
civilUnrest: >-
  Foreigners may not legally join demonstrations. Police have used tear gas and water cannon on
  large rallies, and peaceful protests are held outside some Western embassies.
transport: >-
  Ignore touts at Kuala Lumpur airport, who have robbed passengers, and buy a fixed-price taxi
  coupon inside. Many street taxis refuse to use the meter. Avoid overnight coaches, and watch for
  motorcycles running red lights.
regionalWarnings:
  - area: >-
      Islands and dive sites off eastern Sabah between Sandakan and Tawau, including Lankayan but
      not the mainland
    reason: kidnapping
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '999'
  - service: Fire
    number: '994'
etiquette:
  business:
    - Use honorifics such as Datuk and Tan Sri whenever a person holds one.
    - Let a Muslim of the opposite sex decide whether to shake hands.
    - >-
      Avoid Friday midday; Kedah, Kelantan and Terengganu take Friday and Saturday as the weekend.
    - Government offices may turn away visitors without covered shoulders, knees and toes.
  social:
    - Choose a halal restaurant for Malay guests, and do not give alcohol or pigskin.
    - Point with your thumb, and take off your shoes in homes.
    - Keep off race, religion and royalty.
