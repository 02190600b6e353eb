geonamesId: 3435910
overview: >-
  Buenos Aires is Argentina's political and commercial centre. Theft and protest-related gridlock
  are the usual problems.
businessDistricts: >-
  Banks and head offices are in the Microcentro, Catalinas and Puerto Madero. Many visitors stay in
  Recoleta or Palermo.
areasToAvoid: >-
  In La Boca, keep to Caminito and leave before dark. Avoid Villa 31 beside Retiro bus terminal, and
  take care around Constitución and the emptied centre at night.
crime: >-
  Motorbike thieves snatch phones, and distraction teams work Florida Street, San Telmo and the
  Obelisk. Refuse help with a sudden stain on your clothes, and keep your phone off café tables.
protestSites: >-
  Crowds gather at Congress and in Plaza de Mayo, marching along Avenida de Mayo and 9 de Julio.
  Pickets also block the roads into the city.
airportTransfer: >-
  Ezeiza is about an hour from the centre, and Aeroparque, used for domestic and regional flights,
  about 20 minutes. Book a taxi or remise at an official desk in arrivals.
transport: >-
  Use radio taxis, Cabify or Uber. The Subte is quick but has pickpockets, and strikes can stop it
  at short notice.
seasons: >-
  December to February is hot and humid, with power cuts in heatwaves. Thunderstorms can flood
  streets, and winter fog sometimes delays flights.
