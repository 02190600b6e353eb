sources:
  canada: 2026-09-29
  uk: 2026-07-24
  us: 2026-10-22
summary: >-
  The main risk in the UAE is regional conflict: missiles and drones have reached cities, airports
  and oil facilities, and airspace can close at short notice. With strikes in the region renewed,
  the UK had tightened its advice by January 2027 and opened a register for its nationals here.
  Social media posts, debts, medicines and public behaviour can also lead to arrest or an exit ban.
threats:
  - topic: Missile and drone attacks
    text: >-
      Iran resumed strikes around the region in July 2026 and has named US- and Israeli-linked
      businesses as targets. Keep clear of military sites, get indoors when an alert is issued and
      leave any debris alone.
  - topic: Terrorism
    text: >-
      Groups have threatened the UAE and Western interests in the Gulf. Places with Jewish or
      Israeli connections are at particular risk.
  - topic: Debts and disputes
    text: >-
      An unpaid bill, even at a hotel, can bring prison and frozen accounts, and non-residents
      seldom get bail. You can be barred from leaving until a case ends.
  - topic: Local laws
    text: >-
      Criticising the rulers online, filming military activity or infrastructure, swearing, public
      drunkenness and same-sex relations are all offences. Sharjah bans alcohol entirely.
  - topic: Drugs and medicines
    text: >-
      Codeine and some psychiatric medicines need health ministry approval before you fly. CBD
      products, or drug traces in your blood, can lead to prosecution even in transit, and
      trafficking can be punished by death.
crime: >-
  Violence is rare and petty theft occasional. Hang up on callers who claim to be officials or bank
  staff and want money or personal details. Drinks are sometimes spiked, and a person reporting
  sexual assault faces a heavy burden of proof.
civilUnrest: >-
  Protests are rare and need official approval. Joining an unauthorised gathering can bring a
  sentence as long as life.
transport: >-
  Roads are excellent, but speeding, tailgating, winter fog and sandstorms make them hazardous. Use
  marked, metered taxis or a known app; pink taxis in Dubai and purple ones in Abu Dhabi are for
  women. Crossing the road away from a marked crossing is an offence.
regionalWarnings:
  - area: Al Minhad Air Base and its surroundings
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '998'
  - service: Fire
    number: '997'
etiquette:
  business:
    - >-
      The week runs from Monday to Friday. Government offices close at about midday on Friday, and
      all that day in Sharjah.
    - Greet the most senior person first and use titles such as Sheikh or Your Excellency.
    - Let someone of the opposite sex offer a hand first.
    - >-
      Accept Arabic coffee with your right hand, and allow time for conversation before business.
  social:
    - Cover shoulders and knees in malls and public buildings.
    - >-
      In Ramadan, expect shorter office hours and avoid eating or drinking in front of people who
      are fasting.
    - Do not kiss in public or photograph anyone without asking.
