geonamesId: 2643743
overview: >-
  London is the UK's capital and one of the world's main financial centres. Crossing it can take
  an hour, so choose your airport and hotel by where your meetings are.
businessDistricts: >-
  Banks, insurers and law firms are in the City and Canary Wharf, investment firms in Mayfair and
  government in Westminster. Technology companies cluster around King's Cross and Shoreditch.
areasToAvoid: >-
  No central district is off limits, but thieves are very active around Piccadilly Circus,
  Leicester Square, Trafalgar Square and Oxford Street. Avoid parks, towpaths and underpasses late
  at night.
crime: >-
  Riders on electric bikes and mopeds snatch phones, so stand back from the kerb to use yours.
  Laptop bags vanish from pubs and cafés, and expensive watches attract muggers.
protestSites: >-
  Marches head for Parliament Square, Whitehall and Trafalgar Square, often from Hyde Park and
  usually on Saturdays.
airportTransfer: >-
  From Heathrow, take the Elizabeth line or the Heathrow Express to Paddington. Gatwick, Stansted
  and Luton have fast trains, and London City is on the Docklands Light Railway.
transport: >-
  Tap a contactless card on the Underground, buses and local trains, and check for strikes. Black
  cabs can be hailed, but minicabs must be booked by app or phone.
seasons: >-
  Rain is possible in any month, and winter storms, fog or light snow delay flights and trains.
  The deep Underground lines become very hot in summer.
