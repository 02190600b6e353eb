sources:
  canada: 2026-07-29
  uk: 2026-10-27
  us: 2026-06-25
summary: >-
  Gang violence in El Salvador has fallen steeply since 2022, under a state of exception that is
  still in force. It lets police hold anyone, foreigners included, for long periods without trial,
  so carry ID and cooperate at checkpoints.
threats:
  - topic: Arbitrary detention
    text: >-
      Arrests are made on thin evidence, and a detainee may see neither a lawyer nor a consul.
      Tattoos can be read as a sign of gang membership, and social media posts have led to arrests.
  - topic: Earthquakes and volcanoes
    text: >-
      Tremors are frequent and the coast is exposed to tsunamis. Several volcanoes are active,
      notably Chaparrastique near San Miguel.
  - topic: Storms
    text: >-
      Rain and tropical storms from June to November bring floods and landslides, above all on
      mountain roads.
crime: >-
  Theft and armed robbery persist, especially on buses and at road junctions. In San Salvador, San
  Benito, Santa Elena and Maquilishuat are better protected. Vehicles have been attacked near the
  Guatemalan border, mostly on the far side.
civilUnrest: >-
  Foreigners are barred from political activity, and joining a demonstration can end in detention
  and deportation.
transport: >-
  Use hotel cars, booked taxis or a ride-hailing app, never public buses. Make intercity trips and
  border crossings by day. Driving with any trace of alcohol means immediate arrest.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Tourist police
    number: '+503 2224 2705'
etiquette:
  business:
    - Use usted and professional titles such as Licenciado or Ingeniera.
    - Bring Spanish-language materials, and expect to build trust over lunch.
    - Offices close in Holy Week and, in San Salvador, in the first week of August.
  social:
    - Greet people with buenos días, and say buen provecho to those who are eating.
    - Leave the president, the gangs and the civil war for your hosts to raise.
    - Carry small US dollar notes, and check whether the bill already includes a 10% tip.
