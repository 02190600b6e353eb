geonamesId: 2293538
overview: >-
  Abidjan is Côte d'Ivoire's commercial capital and home to the African Development Bank. Night-time
  robbery, traffic and floods are the main concerns.
businessDistricts: >-
  Banks and ministries are in Le Plateau. Embassies and hotels are also in Cocody, and many firms
  are in Marcory's Zone 4 and near the port.
areasToAvoid: >-
  Avoid Abobo, Adjamé and Yopougon after dark, and Le Plateau once offices empty. Do not cross the
  lagoon bridges on foot or photograph them.
crime: >-
  Bags and phones are snatched in markets and traffic queues, and armed hold-ups occasionally occur.
  Go to cash machines by car and keep doors locked.
protestSites: >-
  Election periods bring crowds and roadblocks, often in Yopougon, Abobo and around the university
  in Cocody. Stay away from barracks during any tension.
airportTransfer: >-
  Félix Houphouët-Boigny airport in Port-Bouët is 30 to 60 minutes from Le Plateau. Book a hotel
  shuttle or driver, especially for a night arrival.
transport: >-
  Use a driver or an app such as Yango in preference to the orange street taxis. Avoid gbaka
  minibuses and shared woro-woro, and allow for jams at the bridges.
seasons: >-
  Rain from May to July, and again in October and November, causes dangerous flash floods. Harmattan
  dust arrives between December and February.
