geonamesId: 2147714
overview: >-
  Sydney is Australia's financial centre and main international gateway. Crime is low, although a
  terrorist attack at Bondi Beach killed 15 people in December 2025.
businessDistricts: >-
  Most offices and hotels are in the CBD, around Martin Place and Barangaroo. North Sydney,
  Macquarie Park and Parramatta are secondary centres.
areasToAvoid: >-
  No central district needs avoiding. Drunken trouble is likeliest late at weekends around Kings
  Cross, Oxford Street and the southern end of George Street.
crime: >-
  Bag theft and car break-ins are the usual incidents. Watch your drink, and verify short-term
  rentals before paying.
protestSites: >-
  Marches usually start at Town Hall, Hyde Park or Belmore Park and can stop the George Street light
  rail.
airportTransfer: >-
  Trains reach Central in about 15 minutes from both terminals. The airport has a curfew from 11pm
  to 6am, so a late delay can mean an overnight wait.
transport: >-
  Tap a bank card on trains, the metro, light rail, buses and ferries. Uber and taxis are plentiful;
  ask taxi drivers to use the meter.
seasons: >-
  December to February brings heatwaves, thunderstorms and sometimes bushfire smoke. The Hazards
  Near Me app gives fire and flood warnings.
