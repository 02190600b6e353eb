geonamesId: 1880252
overview: >-
  Singapore is South-East Asia's main hub for finance, shipping and regional headquarters. It is
  very safe, and its rules are strictly enforced.
businessDistricts: >-
  Banks are at Raffles Place, Marina Bay and Tanjong Pagar. Conference hotels surround Suntec and
  Marina Bay Sands, and technology firms are at one-north.
areasToAvoid: >-
  No district is unsafe. Geylang has a red-light trade, and public drinking is banned there and in
  Little India at weekends and on holidays.
crime: >-
  Theft is rare, and phone and online scams are the main threat. Check prices before buying in shops
  that do not display them.
protestSites: >-
  Speakers' Corner in Hong Lim Park is the only customary site. Visitors may not attend, even to
  watch.
airportTransfer: >-
  Changi Airport is 20 to 30 minutes from the centre by metered taxi or Grab, and is also on the
  MRT. Leave vapes at home, since bags are screened on arrival.
transport: >-
  The MRT and buses take contactless cards; eating and drinking on board are fined. Grab, Gojek and
  ComfortDelGro cars are dependable but scarce in heavy rain.
seasons: >-
  It is hot and humid all year, with sudden thunderstorms and the wettest weather from November to
  January. Haze is possible from June to October, and the Grand Prix closes Marina Bay roads in
  early autumn.
