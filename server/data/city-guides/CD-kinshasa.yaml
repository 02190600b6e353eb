geonamesId: 2314302
overview: >-
  Kinshasa is the seat of government, far from the eastern war but prone to sudden unrest and crime
  against foreigners. The country's Ebola outbreak can restrict your onward travel for 21 days.
businessDistricts: >-
  Stay in Gombe, where the ministries, embassies, banks and main hotels lie along and north of
  Boulevard du 30 Juin.
areasToAvoid: >-
  Avoid N'djili and Kimbanseke, south of the airport road, and rural Maluku. Kidnappings have been
  reported in Limete, and anywhere outside Gombe calls for great care.
crime: >-
  Men dressed as police abduct and rob foreigners by day, especially in Gombe. Street gangs wait
  near hotels and supermarkets, so do not walk even short distances.
protestSites: >-
  Protests target embassies, UN premises, parliament at the Palais du Peuple, party offices and
  universities. They can cut the road to the airport.
airportTransfer: >-
  N'djili airport is about 25 km from Gombe along Boulevard Lumumba, a drive that can take several
  hours. Arrange a greeter and driver in advance, and take no photographs.
transport: >-
  Use a known driver, keep doors locked and avoid moving after dark, when roadblocks multiply. Never
  hail a taxi, as robbers pose as drivers and passengers.
seasons: >-
  Heavy rain from about October to May floods roads, including the airport route. June to September
  is dry and cooler.
