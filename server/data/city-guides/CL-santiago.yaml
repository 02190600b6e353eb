geonamesId: 3871336
overview: >-
  Santiago holds Chile's government and the head offices of its mining and financial firms. Theft is
  very common, and earthquakes are a standing risk.
businessDistricts: >-
  Most offices and business hotels are in El Golf and Nueva Las Condes, Vitacura and Providencia.
  Ministries surround La Moneda in the centre.
areasToAvoid: >-
  After dark, do not walk around Plaza de Armas, Mercado Central, Bellavista, Lastarria or the Santa
  Lucía and San Cristóbal hills.
crime: >-
  Thieves take bags from restaurant chairs and hotel lobbies, and motorcyclists snatch phones.
  Carjackers target expensive cars, and drinks are spiked in Bellavista and Suecia.
protestSites: >-
  Plaza Italia, also called Baquedano, and the Alameda are the focus, particularly on Friday
  evenings, 11 September and 18 October. Nearby metro stations may close.
airportTransfer: >-
  Prepay at one of the official taxi booths just after customs, or book a hotel car. Impostors with
  lanyards and price lists add zeros to card payments, and some arrivals are followed and robbed.
transport: >-
  The metro is efficient if you guard your pockets. Book cars by app or through the hotel instead of
  hailing them.
seasons: >-
  Winter, from June to August, brings smog and storms that can cause floods and landslides. Summer
  is hot and dry, with wildfire smoke at times.
