geonamesId: 6173331
overview: >-
  Vancouver is Canada's Pacific port and a centre for mining, technology and film. It is generally
  safe, but lies in an earthquake zone.
businessDistricts: >-
  Offices and hotels cluster around Burrard and West Georgia streets and the convention centre in
  Coal Harbour. Technology firms favour Yaletown and Mount Pleasant.
areasToAvoid: >-
  The Downtown Eastside, around East Hastings and Main streets, has open drug use and street
  disorder. It borders Gastown and Chinatown, so check your walking route.
crime: >-
  Car break-ins are very common downtown, so leave nothing in view. Watch bags in cafés and hotel
  lobbies.
protestSites: >-
  Most rallies are outside the Vancouver Art Gallery at Robson Square. Some block bridges or port
  entrances.
airportTransfer: >-
  The Canada Line reaches Waterfront station in about 25 minutes. Taxis from the airport charge
  fixed fares by zone.
transport: >-
  SkyTrain, buses and the SeaBus take contactless cards, and Uber and Lyft operate. The bridges to
  the North Shore jam at peak times.
seasons: >-
  November to March is very wet, and even light snow disrupts the city. Wildfire smoke can arrive in
  late summer.
