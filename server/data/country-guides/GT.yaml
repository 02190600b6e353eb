sources:
  canada: 2026-08-21
  uk: 2026-08-13
  us: 2026-03-11
summary: >-
  Guatemala has one of Latin America's worst rates of violent crime, and few offenders are caught.
  Gangs account for most of it, but armed robbers also target foreigners, even in the capital's
  hotel districts. Move by pre-arranged car and do not drive outside Guatemala City at night.
threats:
  - topic: Cartel and gang violence
    text: >-
      Armed groups are most active near the borders, above all in San Marcos and Huehuetenango.
      Use only official crossings, in daylight.
  - topic: Express kidnapping
    text: >-
      Victims, often picked up in street taxis, are held while their cards are emptied. Business
      visitors may be singled out.
  - topic: Natural hazards
    text: >-
      Guatemala has earthquakes and four active volcanoes, whose ash can disrupt flights at La
      Aurora airport. Flash floods and landslides are common from mid-May to mid-November.
  - topic: Mob violence
    text: >-
      Rumours of child theft have led to attacks on foreigners in rural areas. Never photograph
      children without a parent's consent.
crime: >-
  Pairs on motorcycles rob pedestrians and drivers stuck in traffic, and shoot or stab those who
  resist. Carjackings occur on main roads, and some robbers dress as police. Cash machines are
  tampered with, so change money in a bank or hotel.
civilUnrest: >-
  Protesters block highways with little notice, and have cut access to the capital's airport.
transport: >-
  Use hotel cars, yellow radio taxis or Uber. Avoid white taxis and the old school buses known as
  chicken buses, which crash often and are attacked by gangs.
regionalWarnings:
  - area: San Marcos and Huehuetenango departments
    reason: cartel and gang violence
    score: 4
    governments: [us]
  - area: Villa Nueva, and Zone 18 of Guatemala City
    reason: gang violence
    score: 4
    governments: [us]
  - area: Zones 1, 3, 5, 6, 7, 18 and 21 of Guatemala City
    reason: violent crime
    score: 3
    governments: [canada]
  - area: >-
      San Pedro Ayampuc and Villa Canales near the capital, and San José, Siquinalá and Tiquisate
      in Escuintla
    reason: violent crime
    score: 3
    governments: [canada]
  - area: >-
      The border crossings of La Mesilla, Tecún Umán, El Carmen and El Ceibo (Mexico); San
      Cristóbal, La Hachadura and Anguiatú (El Salvador); Agua Caliente, El Florido and El Corinto
      (Honduras); and Melchor de Mencos (Belize)
    reason: violent crime
    score: 3
    governments: [canada]
  - area: >-
      Within 5 km of Mexico between the Pacific and the Gracias a Dios crossing, plus La
      Democracia, Santa Ana Huista and San Antonio Huista
    reason: gang violence
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance and fire
    number: '122'
  - service: Ambulance and fire
    number: '123'
  - service: Tourist assistance
    number: '1500'
etiquette:
  business:
    - Work in Spanish and use titles such as Licenciado or Ingeniera.
    - Speak softly, and listen for an indirect no.
    - Breakfast and lunch meetings are more usual than dinners, and offices close for Holy Week.
  social:
    - Say buen provecho when you leave a table.
    - Refer to Maya people as indígena or Maya, never indio.
    - Tip about 10 per cent if the bill does not include it.
