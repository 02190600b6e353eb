geonamesId: 3646738
overview: >-
  Caracas is Venezuela's capital and the base of its oil industry, with very high violent crime. Air
  strikes hit the city in January 2026 and earthquakes damaged parts of it in June, so ask whether
  your hotel has been inspected.
businessDistricts: >-
  Most firms, embassies and business hotels are in the east, in El Rosal, Chacao, La Castellana,
  Altamira and Las Mercedes.
areasToAvoid: >-
  Never enter barrios such as Petare, Catia, 23 de Enero or Cota 905. Keep away from Miraflores
  Palace, Fuerte Tiuna, La Carlota air base and quake-damaged buildings.
crime: >-
  Armed robbery, often from motorbikes, carjacking and express kidnapping occur in every district.
  Keep your phone hidden, even in a car, and do not resist.
protestSites: >-
  Opposition crowds have gathered at Plaza Altamira and on Avenida Francisco de Miranda, and
  government rallies on Avenida Bolívar. Foreigners have been arrested at protests.
airportTransfer: >-
  Simón Bolívar airport at Maiquetía resumed limited flights on 1 September 2026, using temporary
  terminals. Criminals watch both the airport and its road, so travel by day with a driver booked in
  advance, and use no ATM or money changer there.
transport: >-
  Use a vetted driver for every journey. Avoid the metro, buses, motorbike taxis and street cabs,
  and carry ID for checkpoints.
seasons: >-
  It is warm all year. Rain from May to December causes landslides that can block the airport road,
  and power and water cuts come in any season.
