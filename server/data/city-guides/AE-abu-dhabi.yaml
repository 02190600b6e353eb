geonamesId: 292968
overview: >-
  Abu Dhabi is the UAE's capital and the seat of its oil industry and sovereign funds. It is more
  formal than Dubai and shares its exposure to missile and drone attacks. The UK warned of further
  regional escalation in January 2027, so keep a departure plan ready.
businessDistricts: >-
  Financial firms are in ADGM on Al Maryah and Al Reem islands. ADNOC and many hotels line the
  Corniche, and exhibitions are held at ADNEC.
areasToAvoid: >-
  Stay clear of Al Dhafra Air Base and of oil, port and military facilities. Do not photograph
  palaces, embassies or government buildings, and go indoors if an alert sounds.
crime: >-
  Theft and violence are rare. Ignore callers who claim to be from the police or a bank and ask for
  codes or transfers.
protestSites: Public protest is effectively banned, and taking part can bring a long prison term.
airportTransfer: >-
  Zayed International is 30 to 40 minutes from the centre by official taxi or hotel car. Check that
  your flight is operating; Dubai's airport is about 90 minutes away by road.
transport: >-
  There is no metro, so use metered taxis or Careem. Speed cameras are strict, and the E11 to Dubai
  is dangerous in fog.
seasons: >-
  June to September is too hot to walk between meetings. Morning fog in winter and dust storms in
  summer slow roads and flights.
