geonamesId: 3718426
overview: >-
  Gangs control most of Haiti's capital, and ordinary business travel is not possible. Anyone who
  must go needs professional security and an evacuation plan that does not rely on an embassy.
businessDistricts: >-
  Most remaining offices and hotels are uphill in Pétion-Ville or in parts of Delmas. Security
  forces are more visible there, but neither area is safe.
areasToAvoid: >-
  Cité Soleil, Bel Air, Martissant, Carrefour and downtown are among the worst gang areas. The
  highways out of the city are contested, and front lines shift quickly.
crime: >-
  Kidnappers block roads and take people from cars at gunpoint at any hour. Robbers on motorbikes
  wait outside banks, and homes in wealthy districts are invaded.
protestSites: >-
  Protests have centred on the Champ de Mars, the Route de Delmas and Pétion-Ville. Barricades can
  appear anywhere, including on the airport road.
airportTransfer: >-
  Toussaint Louverture airport has no regular international flights, and aircraft using it have
  come under fire. The usual exit is by air through Cap-Haïtien; do not try to drive there.
transport: >-
  Move only in daylight with a vetted security driver, on a route checked that day. Never use
  tap-taps, buses or motorbike taxis, or go on foot.
seasons: >-
  Rain from April to June and in October and November causes flash floods and landslides.
  Hurricanes are possible from June to November.
