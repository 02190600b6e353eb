sources:
  canada: 2026-09-29
  uk: 2026-09-28
  us: 2026-05-28
summary: >-
  Risk in Mexico varies sharply by state, with cartel violence worst along the US border and in
  parts of the west and Pacific coast. In the business cities the main dangers are armed robbery and
  express kidnapping, so use booked cars and travel between cities only by day. The US also flags
  higher-risk areas that are not listed here; check its advisory for each state you visit.
threats:
  - topic: Cartel violence
    text: >-
      Gun battles and illegal roadblocks come without warning. Gangs have fought in hotels,
      restaurants and nightclubs, putting bystanders at risk.
  - topic: Kidnapping
    text: >-
      Criminals posing as taxi drivers force passengers to withdraw cash. In virtual kidnappings,
      callers threaten hotel guests and extort relatives while the guest is out of contact.
  - topic: Earthquakes and volcanoes
    text: >-
      Mexico City, Oaxaca, Guerrero and Chiapas are particularly prone to quakes. Popocatépetl is
      active and has a 12 km exclusion zone.
  - topic: Hurricanes
    text: >-
      The season runs to the end of November, from mid-May on the Pacific and June on the Atlantic
      side. Hurricane Polo damaged Baja California Sur in September 2026.
  - topic: Local laws
    text: >-
      Bringing in vapes is illegal. Officials can ask for your passport and entry stamp and do not
      accept copies.
crime: >-
  Robbers follow people from cash machines and exchange counters, and pickpockets work airports, bus
  stations and the Mexico City metro. Travellers have been drugged in bars and on dates arranged
  online. If police demand cash, ask for the officer's badge number and a written fine.
civilUnrest: >-
  Marches and road blockades are frequent, especially in the capital, and have cut access to
  airports. Foreigners are barred by law from political activity, including demonstrations.
transport: >-
  Never hail a taxi in the street: use an app such as Uber, a regulated rank or a prepaid airport
  counter. Between cities keep to toll roads, marked with a D, and stop at every checkpoint.
  Carjackers favour SUVs and pick-ups on northern and Pacific routes.
regionalWarnings:
  - area: >-
      Chihuahua state, except Chihuahua city; the UK also excepts toll road 45D, the Juárez border
      crossing, the Copper Canyon railway and the road to Creel
    reason: organised crime
    score: 3
    governments: [canada, uk]
    cities: [Ciudad Juárez]
  - area: >-
      Sinaloa, except Los Mochis and Mazatlán; the UK also excepts toll road 15D and the road and
      railway to El Fuerte
    reason: fighting between armed groups
    score: 3
    governments: [canada, uk]
    cities: [Culiacán]
  - area: >-
      Mazatlán, except the historic centre, Zona Dorada, Cerritos, Estrella del Mar and the airport
      road, reached by air or sea
    reason: fighting between armed groups
    score: 3
    governments: [canada]
    cities: [Mazatlán]
  - area: >-
      Tamaulipas, except Tampico (by air or sea only, for Canada); the UK also excepts the state's
      far south and the Nuevo Laredo crossing by toll road 85D
    reason: organised crime
    score: 3
    governments: [canada, uk]
    cities: [Reynosa, Matamoros]
  - area: Guerrero, except Ixtapa and Zihuatanejo reached by air
    reason: organised crime
    score: 3
    governments: [canada, uk]
    cities: [Acapulco]
  - area: >-
      Michoacán, except Morelia and Pátzcuaro; the UK also excepts their toll roads and highway 15D
    reason: organised crime
    score: 3
    governments: [canada, uk]
  - area: Colima, except Manzanillo reached by air (or by sea, for the UK)
    reason: organised crime
    score: 3
    governments: [canada, uk]
  - area: Zacatecas state; Canada excepts Zacatecas city
    reason: organised crime
    score: 3
    governments: [canada, uk]
  - area: >-
      Southern Guanajuato beyond highway 45D (and 43D, for Canada); the UK's area includes Celaya,
      Irapuato, Salamanca and Silao
    reason: organised crime
    score: 3
    governments: [canada, uk]
  - area: >-
      Tijuana, Tecate and the roads between them, except airside transit, the Cross Border Xpress,
      and toll road 1D and Vía Rápida to the border
    reason: organised crime
    score: 3
    governments: [uk]
    cities: [Tijuana]
  - area: Sonora, except Hermosillo, Guaymas, San Carlos and Puerto Peñasco
    reason: organised crime
    score: 3
    governments: [canada]
    cities: [Ciudad Obregón]
  - area: Nuevo León, except the Monterrey metropolitan area
    reason: organised crime
    score: 3
    governments: [canada]
  - area: >-
      Chiapas, except Tuxtla Gutiérrez and its airport, San Cristóbal de las Casas by toll road
      190D, and Palenque by highway 186
    reason: organised crime
    score: 3
    governments: [canada]
  - area: >-
      Chiapas within 40 km of Guatemala from the Pacific to the Gracias a Dios crossing, and highway
      199 between San Cristóbal and Palenque
    score: 3
    governments: [uk]
  - area: >-
      Jalisco within 50 km of Michoacán, except Mazamitla by highway 405 and the Lake Chapala area
      between highways 15 and 15D
    reason: organised crime
    score: 3
    governments: [canada]
  - area: >-
      Jalisco from Lake Chapala south and south-west to Colima, and 11 northern municipalities
      including Colotlán, Bolaños and Mezquitic
    score: 3
    governments: [uk]
  - area: >-
      Nayarit within 20 km of Sinaloa or Durango, and Morelos's Lagunas de Zempoala National Park
    reason: organised crime
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Tourist police (Mexico City)
    number: '55 5207 4155'
etiquette:
  business:
    - >-
      Use titles such as Licenciado or Ingeniero with the first of a person's two surnames.
    - Trust is built over breakfasts and long lunches that start at 2 pm or later.
    - A polite yes may not be a commitment, so confirm it in writing.
    - Avoid Holy Week and the period from mid-December to 6 January.
  social:
    - Tip 10 to 15 per cent in restaurants.
    - Arrive about half an hour after the stated time at a private party.
    - Do not joke about cartels or migration.
