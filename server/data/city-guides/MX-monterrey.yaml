geonamesId: 3995465
overview: >-
  Monterrey is the industrial capital of northern Mexico. The metropolitan area is safer than the
  rest of Nuevo León, so fly in and avoid driving from the US border.
businessDistricts: >-
  Head offices and hotels are concentrated in San Pedro Garza García and Valle Oriente. Factories
  are in Apodaca, Santa Catarina and Pesquería, and trade fairs are held at Cintermex.
areasToAvoid: >-
  Avoid Colonia Independencia and the streets around the central bus station at night. The highways
  to Nuevo Laredo and Reynosa carry a risk of carjacking and kidnapping.
crime: >-
  Organised crime is active in the state, and armed clashes can occur without warning. Hang up on
  threatening calls to your hotel room and contact your company.
protestSites: Demonstrators gather on the Macroplaza in front of the Palacio de Gobierno.
airportTransfer: >-
  The airport is in Apodaca, about 25 km north-east of the centre. Use a company driver or prepay an
  authorised taxi in the terminal.
transport: >-
  Most trips need a car, so use Uber, DiDi or a driver. Visit outlying plants and Saltillo by day on
  toll roads.
seasons: >-
  Summer temperatures can pass 40°C. Tropical storms cause flash floods, most often in September,
  and air pollution is worst in winter.
