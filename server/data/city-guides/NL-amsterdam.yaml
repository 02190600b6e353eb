geonamesId: 2759794
overview: >-
  Amsterdam is the Dutch capital and its centre of finance and technology; the government sits in
  The Hague.
businessDistricts: >-
  Banks and law firms are in Zuidas, beside Amsterdam Zuid station and near the RAI convention
  centre. More offices are in Zuidoost and Sloterdijk.
areasToAvoid: >-
  Take more care late at night in De Wallen and around Centraal station, Leidseplein and
  Rembrandtplein. People drown in the canals every year, mostly after drinking or using cannabis.
crime: >-
  Pickpockets work Centraal, cafés and the trams to the museum district, often by distracting you.
  Do not hand cash or cards to anyone claiming to be a plain-clothes officer.
protestSites: Demonstrations are held on Dam Square and Museumplein.
airportTransfer: >-
  Trains from Schiphol reach Zuid in under 10 minutes and Centraal in under 20; keep a hand on your
  bags. Use the official taxi rank and ignore touts.
transport: >-
  Tap a contactless card in and out on trams, metro and trains. Look both ways before crossing a
  cycle lane.
seasons: >-
  Gales and fog delay flights and trains in autumn and winter. The centre is closed to traffic and
  packed for King's Day in late April.
