sources:
  canada: 2026-09-21
  uk: 2026-09-28
  us: 2026-06-11
summary: >-
  Kidnapping and armed robbery occur throughout Nigeria, and terrorists and bandits make much of the
  north extremely dangerous. The Niger Delta and south-east also suffer militant violence. Even in
  Lagos and Abuja, arrange a trusted driver before arrival and move by day; there is no national
  ambulance service.
threats:
  - topic: Kidnapping
    text: >-
      Gangs stop cars on interstate roads and have killed hostages. Oil and gas workers are targeted
      in the Delta, and abductions of foreigners have risen in wealthy parts of Lagos and in Ogun,
      Osun and Ondo.
  - topic: Terrorism
    text: >-
      Boko Haram and Islamic State West Africa are based in Borno, Yobe and Adamawa, and attacks
      have reached Abuja. Markets, hotels and places of worship are possible targets.
  - topic: Fraud
    text: >-
      Advance-fee (419) schemes pose as contracts, jobs or romance. Verify a new partner
      independently before you travel or pay.
  - topic: Local laws
    text: >-
      Same-sex activity carries up to 14 years in prison, or death under Sharia in some northern
      states. Photographing airports or official buildings can lead to arrest.
  - topic: Shortages and floods
    text: >-
      Fuel shortages and power cuts are regular, and flash floods damage roads from May to October.
crime: >-
  Large, well-armed gangs rob people in places that expatriates use, sometimes dressed as police or
  soldiers. Carjackers work airport roads and scatter nails or feign injury to stop vehicles. Take
  particular care near banks and cash machines.
civilUnrest: >-
  Protests and communal clashes flare with little notice. The authorities respond with sudden
  curfews and have ordered mobile networks shut down.
transport: >-
  Use a car and driver from your host or a major hotel. Taxis, including those booked by app, carry
  a risk of robbery and kidnapping, and buses are unsafe. Check the identity of anyone meeting you
  at an airport, where criminals pose as greeters. Avoid highways such as Abuja to Kaduna, and slow
  down and stay calm at checkpoints, official or not.
regionalWarnings:
  - area: Borno, Yobe, Gombe and Adamawa states (northern Adamawa only, for the US)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
    cities: [Maiduguri]
  - area: Katsina and Zamfara states
    reason: banditry and kidnapping
    score: 4
    governments: [canada, uk, us]
    cities: [Katsina]
  - area: Bauchi, Jigawa, Kaduna, Kano and Sokoto states
    reason: terrorism, banditry and kidnapping
    score: 4
    governments: [canada, us]
    cities: [Bauchi, Kaduna, Zaria, Kano, Sokoto]
  - area: Kogi, Kwara, Niger, Plateau and Taraba states
    reason: terrorism, kidnapping and communal violence
    score: 4
    governments: [canada, us]
    cities: [Okene, Ilorin, Jos]
  - area: Abia, Anambra, Bayelsa, Delta, Enugu, Imo and Rivers states, except Port Harcourt
    reason: kidnapping, armed crime and unrest
    score: 4
    governments: [canada, us]
    cities: [Aba, Onitsha, Warri, Enugu]
  - area: Akwa Ibom state
    reason: kidnapping and militant violence
    score: 4
    governments: [canada]
    cities: [Uyo]
  - area: >-
      A 10 km strip along the borders with Cameroon and Niger, and along Kebbi state's border with
      Benin
    reason: armed attacks and kidnapping
    score: 4
    governments: [canada]
  - area: >-
      Creeks and swamps reachable only by boat in Akwa Ibom, Bayelsa, Cross River, Delta and Rivers
      states
    reason: militant attacks and kidnapping
    score: 4
    governments: [uk]
  - area: Port Harcourt
    reason: kidnapping and armed robbery
    score: 3
    governments: [canada, uk]
    cities: [Port Harcourt]
  - area: >-
      Bauchi, Benue, Jigawa, Kaduna, Kano, Kebbi, Kogi, Kwara, Niger, Plateau, Sokoto and Taraba
      states
    reason: criminal, militant and communal violence
    score: 3
    governments: [uk]
    cities: [Bauchi, Kaduna, Zaria, Kano, Okene, Ilorin, Jos, Sokoto]
  - area: Abia, Anambra and Imo states, and the rest of Bayelsa, Delta and Rivers
    score: 3
    governments: [uk]
    cities: [Aba, Onitsha, Warri]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Titles such as Chief, Alhaji, Doctor and Engineer matter, so use them.
    - Greet the most senior person first, and ask after family before business.
    - Be punctual yourself, but plan few meetings a day because of traffic.
    - Wear a suit; many Nigerians wear traditional dress on Fridays.
  social:
    - Give and receive with the right hand or both hands.
    - In the Muslim north, dress modestly and do not offer a handshake to the opposite sex.
    - Avoid comparing religions or ethnic groups, and never joke about scams.
