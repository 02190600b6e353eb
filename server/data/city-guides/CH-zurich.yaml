geonamesId: 2657896
overview: >-
  Zürich is Switzerland's banking and insurance centre. Serious crime is rare and public transport
  is very dependable.
businessDistricts: >-
  Banks surround Paradeplatz and Bahnhofstrasse, with insurers along the lake in Enge. Other offices
  are at Europaallee, Zürich West, Oerlikon and the airport's Circle complex.
areasToAvoid: >-
  No district needs avoiding. Langstrasse has drug dealing and drunken fights late at weekends.
crime: >-
  Thieves distract travellers at the Hauptbahnhof, at the airport and on trains. Keep your laptop
  bag in sight.
protestSites: >-
  Marches gather at Helvetiaplatz and can halt central trams. May Day often ends in clashes nearby.
airportTransfer: >-
  Frequent trains reach the Hauptbahnhof in 10 to 15 minutes, usually faster than a taxi.
transport: >-
  Buy tram and S-Bahn tickets before boarding, from a machine or the SBB app. Trams have priority
  even at pedestrian crossings.
seasons: >-
  Winter fog and snow can delay flights. Hotels fill around January's Davos meeting, and August's
  Street Parade closes the lakefront.
