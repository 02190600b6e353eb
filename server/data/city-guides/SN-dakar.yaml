geonamesId: 2253354
overview: >-
  Dakar is Senegal's capital and port, and a base for banks and international bodies in
  French-speaking West Africa. Street robbery and heavy traffic are the daily concerns.
businessDistricts: >-
  Ministries and banks are on the Plateau. Many embassies, agencies and hotels are in Almadies,
  Ngor, Fann and Point E, and conferences are often held at Diamniadio, outside the city.
areasToAvoid: >-
  Do not walk on either Corniche in the evening. Be alert at Independence Square, the Gorée ferry
  terminal, Sandaga market and Yoff beach.
crime: >-
  Riders snatch phones and bags, and armed robbers have raided hotels. Carry a bag loosely on the
  side away from the road, and go to ATMs by car.
protestSites: >-
  Trouble often starts around Cheikh Anta Diop University and Place de la Nation. Protesters
  sometimes block the airport road.
airportTransfer: >-
  Blaise Diagne International Airport is about 50 km away by toll motorway, an hour or more in
  traffic. Book a pickup and check the driver's ID, since impostors claim to know you.
transport: >-
  Use a hired driver, or a yellow and black taxi with the fare agreed first. The TER train links the
  centre with Diamniadio. Avoid cars rapides and motorbike taxis.
seasons: >-
  Rain from July to October floods streets and causes power cuts. The rest of the year is dry and
  milder, with spells of Saharan dust from December to March.
