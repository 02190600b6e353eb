geonamesId: 2352778
overview: >-
  Abuja is Nigeria's federal capital, home to ministries, regulators and embassies. The centre is
  heavily policed, but terrorists have attacked the city before.
businessDistricts: >-
  Government and corporate offices are in the Central Business District and the Three Arms Zone.
  Hotels and embassies are in Maitama, Asokoro and Wuse 2.
areasToAvoid: >-
  Violent crime has risen in the outer suburbs and the wider Federal Capital Territory, so stay in
  the central districts. Do not use the highway to Kaduna, and limit time in crowded markets and
  places of worship.
crime: >-
  Kidnapping and carjacking are real risks. Gangs posing as shared taxis, known as one chance, rob
  their passengers.
protestSites: >-
  Protests start at Unity Fountain, Eagle Square and the National Assembly gates, and can turn
  violent.
airportTransfer: >-
  Nnamdi Azikiwe airport is about 40 km from the centre by expressway. Arrange a trusted driver and
  make the journey in daylight.
transport: >-
  Hire a car and driver through your host or a major hotel, and never flag down a taxi. Fly to other
  Nigerian cities.
seasons: >-
  Storms cause flash floods from May to October. Harmattan haze disrupts flights from December to
  February, and March is very hot.
