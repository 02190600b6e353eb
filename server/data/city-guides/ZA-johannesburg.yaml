geonamesId: 993800
overview: >-
  Johannesburg is South Africa's financial and mining capital. Armed robbery and carjacking are
  common, so go door to door by car.
businessDistricts: >-
  Most head offices, the stock exchange and business hotels are in Sandton, with more in Rosebank,
  Melrose Arch and Midrand.
areasToAvoid: >-
  Avoid Hillbrow, Berea, Yeoville and the area around Park Station, and the old city centre after
  dark. Enter townships, including Alexandra beside Sandton, only with a trusted local guide.
crime: >-
  Thieves smash car windows at traffic lights and off-ramps, and hijackers wait at driveways. If an
  unmarked car flashes blue lights at you, drive on to a police or petrol station.
protestSites: >-
  Marches start in the city centre and Braamfontein, and sometimes target the stock exchange in
  Sandton. Township protests can block main roads with burning tyres.
airportTransfer: >-
  The Gautrain runs from OR Tambo to Sandton in about 15 minutes. Gangs follow arrivals by road and
  rob them, so hide watches, book your driver ahead and try to land by day.
transport: >-
  Use a hotel driver, Uber or the Gautrain, but do not walk from stations at night or meet app cars
  near taxi ranks. Avoid minibus taxis and Metrorail.
seasons: >-
  Afternoon storms from November to April bring hail and flash floods. Winters are dry with cold
  nights, and power or water cuts can come at any time.
