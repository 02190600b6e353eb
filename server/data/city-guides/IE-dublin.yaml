geonamesId: 2964574
overview: >-
  Dublin is Ireland's capital and the European base of many technology, finance and aircraft
  leasing firms. The centre is compact, and hotels fill up for concerts and rugby matches.
businessDistricts: >-
  Finance is in the IFSC on the north quays, and technology around Grand Canal Dock. Government
  and law firms are near St Stephen's Green, with more offices in Ballsbridge and Sandyford.
areasToAvoid: >-
  Take care late at night around O'Connell Street, Talbot Street and the Liffey boardwalk. Temple
  Bar gets rowdy at closing time.
crime: >-
  Pickpocketing and phone theft occur in shopping streets and pubs. Hire cars are broken into, so
  leave nothing in them.
protestSites: >-
  Marches run from the Garden of Remembrance down O'Connell Street to Leinster House. The
  O'Connell Street area saw rioting in November 2023.
airportTransfer: >-
  Dublin Airport has no rail link. Take a taxi from the rank, or an Aircoach or Dublin Express
  coach, and allow up to an hour at peak times.
transport: >-
  Luas trams, DART trains and buses accept the Leap card. Free Now and Uber book licensed taxis,
  which are scarce on weekend nights.
seasons: >-
  The weather is mild and showery all year. Storms between October and March can cancel flights
  and ferries.
