geonamesId: 1642911
overview: >-
  Jakarta is Indonesia's commercial centre and still the working seat of government. Congestion is
  severe, so plan no more than two or three meetings a day.
businessDistricts: >-
  Most offices and business hotels lie in the Golden Triangle formed by Jalan Sudirman and
  Thamrin, Rasuna Said and Gatot Subroto. It includes SCBD and Mega Kuningan.
areasToAvoid: >-
  Take care after dark around Tanah Abang, Senen, Tanjung Priok port and the Mangga Besar
  nightlife strip. Hotels and malls screen visitors because they have been terrorist targets.
crime: >-
  Riders on motorbikes snatch phones at the kerb, and pickpockets work buses and footbridges. Card
  fraud is very common, so use cash machines inside banks.
protestSites: >-
  Crowds gather at the parliament complex in Senayan, around the National Monument and
  presidential palace, and at the Hotel Indonesia roundabout. Police may use tear gas and water
  cannon.
airportTransfer: >-
  Soekarno-Hatta airport is one to two hours from the centre by toll road; use a hotel car or the
  Bluebird or Silverbird rank. The airport train to BNI City avoids the traffic.
transport: >-
  Use Bluebird taxis or Grab and Gojek cars, not their motorbikes. The MRT is the quickest way
  along Sudirman, and odd-even number plate rules restrict private cars at peak hours.
seasons: >-
  It is hot and humid all year. Floods from November to March can paralyse roads, and air
  pollution is worst in the dry months.
