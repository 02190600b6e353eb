sources:
  canada: 2026-08-27
  uk: 2026-10-20
  us: 2026-10-16
summary: >-
  Robbery and short abductions by bogus taxi drivers are the everyday risks in Tanzania. People died
  in the protests and crackdown around the October 2025 election, and more unrest is possible.
  Militants from Mozambique threaten the southern border.
threats:
  - topic: Arbitrary detention
    text: >-
      Foreigners have been held or kept from leaving for weeks without charge. Police may search
      phones, and sharing protest images or criticism of the government is an offence.
  - topic: Terrorism
    text: >-
      Islamist fighters from Cabo Delgado have attacked in Mtwara region, and extremists linked to
      al-Shabaab are thought to be in the country.
  - topic: Local laws
    text: >-
      Same-sex relations can bring life in prison. Plastic bags are banned, and Zanzibar fines
      visitors for revealing clothing.
  - topic: Floods and earthquakes
    text: >-
      Rains from March to May and October to December damage roads and cause landslides. A quake of
      magnitude 6.0 struck off Mafia Island in 2020.
crime: >-
  Thieves in cars and on motorbikes grab bags, so never wear the strap across your body. In Dar es
  Salaam and Zanzibar, victims have been seized near hotels and terminals and forced to empty their
  accounts. Bandits operate in Kigoma region and near Burundi.
civilUnrest: >-
  Protests can start anywhere, with calls for them around public holidays, and rhetoric against
  foreigners has grown. The 2025 unrest brought cash and fuel shortages, and the authorities may cut
  the internet.
transport: >-
  Book taxis through your hotel and check the driver's ID. Avoid dala dalas, boda-bodas, bajajis and
  night drives between towns. Tanzanian airlines are banned from the UK on safety grounds, and
  overloaded ferries have sunk.
regionalWarnings:
  - area: Mtwara region within 10 km of Mozambique
    reason: armed groups, terrorism and kidnapping
    score: 4
    governments: [canada]
  - area: The rest of Mtwara region south of the A19 highway, except Mtwara city
    reason: armed groups, terrorism and kidnapping
    score: 3
    governments: [canada]
  - area: >-
      Within 20 km of the border with Mozambique's Cabo Delgado province
    reason: attacks by Islamist groups
    score: 3
    governments: [uk]
  - area: The Mozambique border in Mtwara region
    reason: terrorism
    score: 3
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Take time over greetings, and say shikamoo to someone much older.
    - English is used in business, but officials often prefer Swahili.
    - Swahili time counts the hours from 6am, so confirm which clock is meant.
  social:
    - Eat, give and receive with your right hand.
    - Cover shoulders and knees, especially in Zanzibar and on the coast.
    - Avoid showing anger or affection in public.
