geonamesId: 2553604
overview: >-
  Casablanca is Morocco's largest city and its centre of finance and industry.
businessDistricts: >-
  Offices are in Casablanca Finance City at Casa Anfa, in Sidi Maârouf and around the Twin Center in
  Maârif. Hotels cluster near Casa-Port station and along Boulevard d'Anfa.
areasToAvoid: >-
  Avoid the old medina, the port surroundings and quiet parts of the Aïn Diab beach after dark. Stay
  away from Stade Mohammed V when Raja or Wydad play.
crime: >-
  Thieves on motorcycles grab phones, bags and jewellery, and some carry knives. Keep your phone
  away from the kerb and use cash machines inside banks.
protestSites: >-
  Rallies usually gather at Place des Nations Unies and by the government buildings on Place
  Mohammed V.
airportTransfer: >-
  Mohammed V airport is about 30 km south. Trains run to Casa-Voyageurs and Casa-Port; otherwise
  book a hotel car or agree a fare for a grand taxi.
transport: >-
  Red petits taxis should use the meter and may pick up other passengers. The tram avoids the heavy
  traffic, while cars booked by app may be unlicensed.
seasons: >-
  The Atlantic keeps temperatures mild. Downpours between November and March can flood roads, and
  morning fog sometimes delays flights.
