geonamesId: 4140963
overview: >-
  Washington is the US capital and home to the World Bank, the IMF and many law and lobbying firms.
  Security is heavy, so bring your passport to meetings in official buildings.
businessDistricts: >-
  Offices and hotels are Downtown around K Street, and in Foggy Bottom, Penn Quarter and Capitol
  Hill. Contractors are across the river in Arlington and Tysons.
areasToAvoid: >-
  Violent crime is highest in some neighbourhoods east of the Anacostia River. Take care late at
  night around Union Station, U Street and H Street Northeast.
crime: >-
  Phone robbery, theft from cars and carjacking occur even in prosperous areas. Cannabis is illegal
  on federal land, which includes the National Mall.
protestSites: >-
  Demonstrations are frequent on the National Mall, in Lafayette Square, and at the Capitol and
  Supreme Court. Motorcades and summits close streets without notice.
airportTransfer: >-
  Reagan National is about 15 minutes from Downtown by Metro. Dulles is about an hour away on the
  Silver Line, and trains link Baltimore's airport with Union Station.
transport: >-
  The Metro is clean and reaches most offices. Taxis, Uber and Lyft are plentiful, and parking is
  scarce.
seasons: >-
  Summers are hot and humid, with thunderstorms that delay flights. Even light snow between December
  and March can close federal offices.
