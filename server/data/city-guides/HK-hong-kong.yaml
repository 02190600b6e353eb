geonamesId: 1819729
overview: >-
  Hong Kong is a leading financial centre and a gateway to southern China. Streets are safe, but
  national security laws reach speech, research and the contents of your devices.
businessDistricts: >-
  Banks and law firms are in Central and Admiralty, and the convention centre is in Wan Chai.
  Other office hubs are Quarry Bay, Tsim Sha Tsui, West Kowloon and Kowloon East.
areasToAvoid: >-
  No district needs to be avoided. Watch your drink in the bars of Wan Chai and Lan Kwai Fong, and
  your pockets in the Mong Kok markets.
crime: >-
  Violence is rare. Visitors have been drugged in bars and then had their cards emptied, and
  pickpockets work crowded shopping streets.
protestSites: >-
  Protests are now rare and illegal without approval. Police are out in force around Victoria Park
  and Causeway Bay on 4 June and 1 July, and stop and search passers-by.
airportTransfer: >-
  The Airport Express reaches Kowloon and Hong Kong stations in about 25 minutes. Red taxis from
  the official rank serve the urban areas.
transport: >-
  The MTR, trams and ferries are safe and take the Octopus card. Show taxi drivers your
  destination in Chinese and carry some cash.
seasons: >-
  May to October is hot and wet, and typhoons can come as late as November. Signal 8 or a black
  rainstorm warning stops most business, so follow the Hong Kong Observatory's app.
