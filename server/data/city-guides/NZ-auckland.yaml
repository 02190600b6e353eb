geonamesId: 2193733
overview: >-
  Auckland is New Zealand's largest city, commercial centre and main international gateway.
businessDistricts: >-
  Offices and hotels are around lower Queen Street, Britomart, Commercial Bay and Wynyard Quarter.
  Newmarket and Takapuna are secondary centres.
areasToAvoid: >-
  Drunken disorder is likeliest late at night on Queen Street, Fort Street and Karangahape Road.
crime: Theft from parked cars is the usual problem, so leave no luggage in a hire car.
protestSites: >-
  Marches follow Queen Street between Aotea Square and Te Komititanga, by the waterfront.
airportTransfer: >-
  The airport is about 20 km south. Take a taxi, a ride-hailing car or the SkyDrive coach, and allow
  an hour at peak times.
transport: >-
  Buses, trains and ferries accept contactless cards and AT HOP. Uber is widely used, and motorways
  jam at rush hour.
seasons: >-
  Winters are mild and wet. Tropical storms between November and April can cause floods, and high
  winds sometimes close the Harbour Bridge.
