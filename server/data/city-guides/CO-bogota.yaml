geonamesId: 3688689
overview: >-
  Bogotá is Colombia's capital and corporate centre. It stands at about 2,600 metres, so keep the
  first day light, and expect a risk of robbery even in smart districts.
businessDistricts: >-
  Offices and hotels are in the north, around Calle 72, Parque de la 93, Calle 100 and Usaquén.
  Others line Avenida El Dorado towards the airport.
areasToAvoid: >-
  Visitors have been robbed at gunpoint in La Candelaria, so go only by day. Avoid Santa Fe, Los
  Mártires, Ciudad Bolívar and Kennedy.
crime: >-
  Motorcyclists snatch phones, and fake police ask to check your cash. Scopolamine is used to rob
  people met in bars or on dating apps, so never leave a drink or go off with a stranger.
protestSites: >-
  Marches follow Carrera Séptima to Plaza de Bolívar. Clashes at the National University can block
  Calle 26, the airport road.
airportTransfer: >-
  El Dorado is 30 to 60 minutes from the northern hotels. Arrange a pickup or use the authorised
  taxi rank.
transport: >-
  Book every car through a hotel or an app, because street taxis are used for express kidnappings.
  Avoid TransMilenio buses, where theft is frequent.
seasons: >-
  It is cool all year. Rain in April, May, October and November floods roads and causes landslides,
  and morning fog delays flights.
