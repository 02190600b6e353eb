geonamesId: 2088122
overview: >-
  Port Moresby is Papua New Guinea's capital and the base for its gas and mining industries. Violent
  crime is common, and visitors move between guarded hotels and offices.
businessDistricts: >-
  Companies are in Town (Downtown) and Harbour City at Konedobu. Ministries and several diplomatic
  missions are in Waigani.
areasToAvoid: >-
  Stay out of settlements such as Two-Mile and Nine-Mile and of public markets. The area around
  Parliament House is dangerous outside working hours.
crime: >-
  Gangs with machetes or guns carry out carjackings and robberies, and sexual assault is common. Use
  cash machines inside your hotel and do not go out on foot.
protestSites: >-
  Crowds gather around the government offices and university in Waigani. Unrest can turn quickly to
  looting, as it did in January 2024.
airportTransfer: >-
  Jacksons airport is about 10 km from Town. Have your hotel or security provider meet you,
  particularly in the evening.
transport: >-
  Use secure transport with locked doors and closed windows. Never take PMV minibuses or street
  taxis.
seasons: >-
  December to April is wet and can flood roads; the rest of the year is dry and windy. Water and
  power cuts occur in any season.
