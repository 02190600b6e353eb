geonamesId: 1526384
overview: >-
  Almaty is Kazakhstan's largest city and its banking and commercial centre. It lies in an active
  earthquake zone, so learn your hotel's evacuation route.
businessDistricts: >-
  Modern offices line Al-Farabi Avenue, including the Esentai and Nurly Tau complexes. Many hotels
  are along Dostyk Avenue and in the older centre.
areasToAvoid: >-
  Watch your pockets at the Green Bazaar and the Barakholka market. Take care at night outside
  bars and clubs and around the Sayakhat bus station and Almaty-1 railway station.
crime: >-
  Foreigners have been mugged when leaving nightclubs or arriving home late. If someone claiming
  to be a police officer demands a fine, ask for identification and hand over no cash.
protestSites: >-
  Republic Square was the centre of the deadly unrest of January 2022. Police detain people at
  unauthorised gatherings there and at Astana Square.
airportTransfer: >-
  Almaty International Airport is 30 to 45 minutes from the centre. Book a hotel car or an app
  taxi, as the touts in arrivals overcharge heavily.
transport: >-
  Use Yandex Go, choosing a class above the cheapest, and do not flag down private cars. The
  single metro line is clean but covers little of the city.
seasons: >-
  Smog is severe from November to March, when ice and fog also slow travel. Spring brings
  avalanches and landslides in the mountains above the city.
