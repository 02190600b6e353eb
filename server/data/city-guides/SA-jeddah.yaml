geonamesId: 105343
overview: >-
  Jeddah is Saudi Arabia's main Red Sea port, a base for trading families and the gateway to Mecca.
  It has been a target of Houthi missiles and drones since July 2026, and the UK reported new
  strikes in the wider region in January 2027.
businessDistricts: >-
  Offices and hotels are along the Corniche, King Abdulaziz Road, Madinah Road and Tahlia Street, in
  districts such as Al Hamra, Al Andalus and Ash Shati.
areasToAvoid: >-
  Keep clear of oil depots and military sites, and limit time at the port. Non-Muslims must take the
  bypass before the checkpoints on the Mecca highway.
crime: >-
  Crime is low. Guard your pockets in the Al Balad souqs and in pilgrim crowds.
protestSites: >-
  Demonstrations are banned and almost unknown. Political slogans or flags can lead to arrest,
  particularly among pilgrims.
airportTransfer: >-
  King Abdulaziz International Airport is north of the city, about 30 minutes by hotel car, Uber or
  Careem. It is very crowded during Hajj and Ramadan, and attacks can close airspace at short
  notice.
transport: >-
  There is no metro, so use ride-hailing apps or a driver. The Haramain high-speed train runs to
  King Abdullah Economic City and Medina.
seasons: >-
  Summers are very hot and humid. Rare storms between November and February can flood roads and
  underpasses within hours.
