sources:
  canada: 2026-08-21
  uk: 2026-10-16
  us: 2026-10-18
summary: >-
  Violent crime, terrorism and protests that police meet with force are the main risks in Nairobi
  and Mombasa. Al-Shabaab makes the counties near Somalia and the northern coast unsafe. Choose a
  hotel with proper screening and move by pre-booked car, especially after dark.
threats:
  - topic: Terrorism
    text: >-
      Al-Shabaab targets places used by Westerners, as in the 2019 assault on Nairobi's 14
      Riverside hotel and office complex. Attacks are frequent in the north-east.
  - topic: Kidnapping
    text: >-
      Foreigners have been seized near Somalia and on the coast. In Nairobi, taxi and app drivers
      have taken part in short abductions for cash.
  - topic: Health
    text: >-
      The US CDC has issued an Ebola notice for Kenya, following the outbreak in the Democratic
      Republic of the Congo and Uganda. Good care is limited to a few private city hospitals, and
      payment is usually demanded first.
  - topic: Investment fraud
    text: >-
      Fake gold and commodity deals and disputed land titles are common, and losses are seldom
      recovered.
  - topic: Local laws
    text: >-
      Plastic bags, smoking outside designated areas and photographing official buildings are
      illegal. Same-sex acts carry up to 14 years in prison.
crime: >-
  Mugging, carjacking and armed robbery are frequent in the cities, and riders on motorbikes
  snatch phones and bags. Thieves pose as police or hotel staff, spike drinks and use dating apps.
  Take extra care in central Nairobi, Mombasa's Old Town and around the Likoni ferry.
civilUnrest: >-
  Large protests flare quickly in Nairobi and western Kenya, often on the anniversaries of earlier
  ones. Police have used tear gas and live ammunition, and crowds have blocked highways and
  attacked cars.
transport: >-
  Avoid matatu minibuses and boda boda motorbikes, which often crash. Check the number plate
  before entering an app taxi. Reckless overtaking makes the highways from Nairobi to Mombasa and
  Nakuru dangerous.
regionalWarnings:
  - area: Mandera County and mainland Lamu County
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: Lamu and Manda islands, which Canada and the UK except
    reason: terrorism and kidnapping
    score: 4
    governments: [us]
  - area: All of Wajir and Garissa counties
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, us]
  - area: Wajir County within 60 km of Somalia, and Tarbaj and Wajir East except Wajir town
    reason: terrorism
    score: 4
    governments: [uk]
  - area: >-
      Garissa County, except Garissa town, Lagdera, and Balambala north-west of the road from Saka
      to the C81
    reason: terrorism
    score: 4
    governments: [uk]
  - area: Within 50 km of the coast in Tana River County and in Kilifi County north of Malindi
    reason: kidnapping and attacks
    score: 4
    governments: [canada]
  - area: >-
      Tana River County outside Tsavo National Park, Kilifi County north of the C103, and the
      coast north of Malindi
    reason: terrorism and kidnapping
    score: 4
    governments: [us]
  - area: Turkana and Marsabit within 110 km of South Sudan or Ethiopia
    reason: banditry, kidnapping and cross-border violence
    score: 4
    governments: [canada]
  - area: West Pokot, western Turkana, and Marsabit and Turkana within 50 km of Ethiopia
    reason: crime and unrest
    score: 4
    governments: [us]
  - area: The Eastleigh and Kibera districts of Nairobi
    reason: crime and kidnapping
    score: 4
    governments: [us]
  - area: The Kibera district of Nairobi
    reason: crime
    score: 3
    governments: [canada]
  - area: >-
      Garissa town, Tana River County north of the river up to Saka, and a 15 km coastal strip
      between the Tana and Galana rivers
    reason: terrorism
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English is the business language, and a Swahili greeting such as habari is appreciated.
    - Shake hands with everyone and ask how they are before starting.
    - Dress formally in Nairobi, and deliver criticism privately.
  social:
    - Do not ask which ethnic group someone belongs to.
    - Dress modestly on the mainly Muslim coast.
    - M-Pesa mobile money is used for nearly everything, including tips.
