sources:
  canada: 2026-08-28
  uk: 2026-10-08
  us: 2026-07-14
summary: >-
  The Democratic Republic of the Congo faces both an Ebola outbreak and a war in the east, where M23
  rebels and Rwandan troops hold Goma and Bukavu. Kinshasa has violent protests and kidnappings by
  fake police. Consular help is severely limited outside the capital.
threats:
  - topic: Ebola
    text: >-
      The WHO declared an international emergency in May 2026. A visit can mean 21 days of
      quarantine or a boarding ban on your way home, so check your own country's rules first.
  - topic: Armed conflict
    text: >-
      More than 120 armed groups fight in the east. Goma and Bukavu airports have no commercial
      flights, and drones have attacked Kisangani's.
  - topic: Kidnapping
    text: >-
      Foreigners are regularly abducted in the eastern provinces. In Kinshasa's Gombe and Limete
      districts, men in police uniform seize them for money, even in daylight.
  - topic: Terrorism
    text: >-
      The ADF, linked to Islamic State, attacks villages, markets, places of worship and convoys in
      North Kivu and Ituri.
  - topic: Local laws
    text: >-
      Photographing airports, borders or official buildings can lead to arrest, and embassies are
      rarely told of a detention.
crime: >-
  Foreigners are robbed near hotels and supermarkets in Kinshasa and Lubumbashi, sometimes by gangs
  of street children or bogus taxi drivers. Offers of cheap gold or diamonds are bait. Never get
  into a stranger's car, whatever badge is shown.
civilUnrest: >-
  Violent crowds gathered at several Kinshasa embassies in January 2025, and protests can turn on
  foreigners and the UN. Unrest may block the airport road, shut borders and cut the internet.
transport: >-
  Use a car and driver from your hotel or host, and stay off the roads at night. At checkpoints,
  show documents through a closed window. Pull over for official motorcades. Trains and ferries are
  unsafe, and Congolese airlines appear on the UK's list of banned carriers.
regionalWarnings:
  - area: >-
      North Kivu, South Kivu, Ituri, Haut-Uélé, Maniema, Tanganyika and Haut-Lomami provinces
    reason: armed conflict and kidnapping
    score: 4
    governments: [uk]
    cities: [Goma]
  - area: Within 50 km of the Central African Republic
    score: 4
    governments: [uk]
  - area: Kwamouth territory in Mai-Ndombe, including Kwamouth and Bandundu towns
    reason: violence between communities
    score: 4
    governments: [uk]
  - area: >-
      Kinshasa's N'djili and Kimbanseke districts, south of the airport road
    reason: violent crime
    score: 3
    governments: [uk]
  - area: The N1 from Menkao to Kenge, with the land north to Mai-Ndombe and 10 km to the south
    reason: militia fighting
    score: 3
    governments: [uk]
  - area: Bangoka International Airport at Kisangani
    reason: drone attacks
    score: 3
    governments: [uk]
  - area: Upemba National Park
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police (Kinshasa)
    number: '112'
  - service: Fire (Kinshasa)
    number: '118'
etiquette:
  business:
    - >-
      Business is in French, with Lingala spoken in Kinshasa and Swahili in the mining south and the
      east.
    - Dress sharply and use full titles.
    - Protocol matters, and a meeting with an official often needs a formal letter first.
  social:
    - Shake hands with everyone present, starting with the most senior.
    - Avoid discussing Rwanda, ethnicity or the president.
    - Congolese rumba and football are safe, popular subjects.
