sources:
  canada: 2026-09-17
  uk: 2026-10-02
  us: 2026-08-17
summary: >-
  Drug gangs have made the coast, including Guayaquil, far more dangerous than the highlands or
  the Galápagos. The government has declared an internal armed conflict and keeps imposing states
  of emergency, which have covered Quito's province and brought night curfews on the coast.
  Arrange every transfer in advance and check for a curfew before booking a late flight.
threats:
  - topic: Gang violence
    text: >-
      Gangs carry out contract killings and plant explosives, chiefly in the coastal provinces. A
      car bomb went off close to the Sheraton and Mall del Sol in Guayaquil in October 2025.
  - topic: Kidnapping
    text: >-
      Short abductions to empty a victim's bank accounts are common, and taxi or app drivers are
      sometimes accomplices. Business visitors who look wealthy can also be held for ransom.
  - topic: Natural hazards
    text: >-
      Ecuador has earthquakes, tsunamis and active volcanoes such as Cotopaxi and Sangay. Rains
      from December to May bring floods and landslides, which El Niño may worsen in 2026 and 2027.
crime: >-
  Armed robbery happens in daylight as well as at night, often outside banks. Use cash machines
  indoors and watch for teams who spill something on you as a distraction. Robbers also drug
  people with scopolamine, so take no drinks or leaflets from strangers.
civilUnrest: >-
  Protesters often cut main highways without notice. Foreigners are barred from political activity
  and can be detained for joining a march.
transport: >-
  Order an official taxi with orange plates instead of stopping one in the street, and avoid
  intercity buses, where theft is common. Only two land crossings are open: Rumichaca for Colombia
  and the Pan-American Highway near Huaquillas for Peru.
regionalWarnings:
  - area: >-
      Within 20 km of Colombia in Carchi, Esmeraldas and Sucumbíos, except the Pan-American
      Highway to the Tulcán crossing
    reason: drug trafficking and crime
    score: 4
    governments: [canada]
  - area: >-
      Within 2 km of Peru in the Chinchipe, El Pangui, Nangaritza and Yantzaza cantons of
      Zamora-Chinchipe
    reason: landmines
    score: 4
    governments: [canada]
  - area: >-
      Guayaquil south of Portete de Tarqui Avenue, and its Nueva Prosperina and Pascuales
      districts
    reason: crime and terrorism
    score: 4
    governments: [us]
  - area: >-
      Durán, Huaquillas, Arenillas, Quevedo, Quinsaloma, Pueblo Viejo, and Esmeraldas city with
      the part of its province to the north
    reason: crime and terrorism
    score: 4
    governments: [us]
  - area: Guayas province, except airside transit at Guayaquil airport
    reason: gang violence
    score: 3
    governments: [uk]
    cities: [Guayaquil]
  - area: The rest of Guayaquil, north of Portete de Tarqui Avenue
    reason: crime and terrorism
    score: 3
    governments: [us]
    cities: [Guayaquil]
  - area: Esmeraldas province, where no stronger warning applies
    reason: gang violence
    score: 3
    governments: [canada, uk, us]
  - area: >-
      Manabí, Santa Elena, El Oro, Los Ríos and Santo Domingo de los Tsáchilas provinces, where no
      stronger warning applies
    reason: gang violence
    score: 3
    governments: [uk, us]
    cities: [Santo Domingo de los Colorados]
  - area: Sucumbíos province
    reason: crime and terrorism
    score: 3
    governments: [us]
  - area: >-
      Within 20 km of Colombia, except Tulcán, the Rumichaca crossing, El Ángel reserve and the
      Pan-American Highway in Carchi
    reason: organised crime
    score: 3
    governments: [uk]
  - area: Machala, Huaquillas, Durán, Milagro, Babahoyo and Quevedo
    reason: violent crime
    score: 3
    governments: [canada]
  - area: >-
      Guayaquil's Esteros, Portete, Sur, Pascuales, Nueva Prosperina, Bastión Popular, Flor de
      Bastión, El Fortín, La Florida, Monte Sinaí, Monte Bello, Las Orquídeas, Mucho Lote and
      Paraíso de la Flor districts
    reason: violent crime
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Meetings run in Spanish, and titles such as Ingeniero, Doctora and Licenciado matter.
    - Quito expects suits and formality, while Guayaquil is lighter in dress and more direct.
    - Expect a long lunch and more than one visit before a deal is agreed.
  social:
    - Greet each person when you enter a room and use usted until invited to do otherwise.
    - Bring small US dollar notes, as many shops refuse fifties and hundreds.
    - Better restaurants add 10 per cent for service.
