geonamesId: 292223
overview: >-
  Dubai is the Gulf's main hub for trade, finance and conferences. Missiles and drones have reached
  UAE cities and airports, and the UK reported renewed strikes in the region in January 2027. Ask
  whether your trip can wait, and find your hotel's shelter area if you go.
businessDistricts: >-
  Finance is in DIFC, beside Downtown, Business Bay and the World Trade Centre on Sheikh Zayed Road.
  Technology and media firms cluster near Dubai Marina, and logistics at Jebel Ali.
areasToAvoid: >-
  Keep away from Al Minhad Air Base, south-east of the city, and from other military and energy
  sites. Places linked to the US, Israel or the Jewish community face a higher threat. Never film
  interceptions or damage.
crime: >-
  Phone scams by fake officials and occasional drink spiking are the main crimes. Visitors are more
  often in trouble themselves, for swearing, public drunkenness, online posts or unpaid bills.
protestSites: >-
  There are no customary protest sites, and joining an unauthorised gathering is a serious crime.
airportTransfer: >-
  Confirm your flight before setting out, as airspace can close at short notice. From Dubai
  International, take a taxi from the official rank or the Metro Red Line from Terminal 1 or 3. Al
  Maktoum airport is much farther south.
transport: >-
  Use metered taxis, Careem or Uber. The Metro, paid for with a Nol card, avoids the jams on Sheikh
  Zayed Road and has a section reserved for women and children.
seasons: >-
  Heat and humidity are extreme from June to September. Winter fog and sandstorms delay flights, and
  rare downpours flood main roads.
