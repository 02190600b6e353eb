geonamesId: 1668341
overview: >-
  Taipei is Taiwan's seat of government and business centre. It is very safe by day and night, and
  earthquakes and typhoons are the main hazards.
businessDistricts: >-
  Finance and large hotels are in Xinyi, around Taipei 101, and along Dunhua and Nanjing roads.
  Technology firms are in Neihu and in Nangang, which has the main exhibition halls.
areasToAvoid: >-
  No district is unsafe, though hostess bars around Linsen North Road and in Wanhua may overcharge.
  Keep off riverside parks and hill roads in a typhoon.
crime: >-
  Theft is uncommon, even in night markets. Hang up on callers who claim to be officials or banks
  and ask for money.
protestSites: >-
  Rallies are held on Ketagalan Boulevard, at Liberty Square and outside the Legislative Yuan. They
  are normally orderly.
airportTransfer: >-
  The Airport MRT express runs from Taoyuan to Taipei Main Station in about 40 minutes. Songshan
  Airport is in the city and on the metro.
transport: >-
  Use the MRT with an EasyCard, or metered yellow taxis and Uber, with your destination written in
  Chinese. High-speed trains reach Hsinchu in about 35 minutes. Watch for scooters at crossings.
seasons: >-
  Typhoons, mostly from July to September, can shut offices and transport for a day or two. May and
  June are very wet, and winter is cool and drizzly.
