geonamesId: 1581130
overview: >-
  Hanoi is Vietnam's capital, home to its ministries and state firms, and the base for visiting
  northern factories. Traffic and air pollution are greater hazards than crime.
businessDistricts: >-
  Banks and older hotels are in Hoan Kiem, and ministries and embassies in Ba Dinh. Newer offices
  are to the west in Cau Giay and My Dinh.
areasToAvoid: >-
  No district is dangerous, but watch your bag in the Old Quarter and its night market. Do not
  photograph military sites in Ba Dinh.
crime: >-
  Pickpocketing, rigged taxi meters and overcharging by cyclo drivers and shoe shiners are the usual
  problems. Turn down invitations to a private card game.
protestSites: >-
  Demonstrations are rare, and police quickly clear those that form around Hoan Kiem Lake or the
  Chinese embassy. State events close the streets near Ba Dinh Square.
airportTransfer: >-
  Noi Bai airport is about 45 minutes north. Bogus drivers, some with name boards, have robbed
  arrivals, so get the plate number from your hotel or app first.
transport: >-
  Use Grab, Xanh SM or a hotel taxi, and hire a driver for factory visits. Streets around Hoan Kiem
  Lake close to traffic at weekends.
seasons: >-
  Storms and typhoons flood the city from June to September. Winter is cool and damp, with hazardous
  smog and fog that delays flights.
