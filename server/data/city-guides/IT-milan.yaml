geonamesId: 3173435
overview: >-
  Milan is Italy's centre of finance, fashion and design. Hotels sell out during the fashion weeks
  and April's furniture fair.
businessDistricts: >-
  Banks are around Piazza Affari and in the towers of Porta Nuova and CityLife. Fashion houses are
  near Via Montenapoleone, and the main exhibition centre is at Rho.
areasToAvoid: >-
  Take care after dark around Centrale station and the Corso Como nightlife area. Avoid the
  surroundings of Rogoredo station and the city's parks at night.
crime: >-
  Pickpockets work the metro, Centrale and Piazza del Duomo, and gangs snatch expensive watches in
  the fashion district. Keep luggage in sight on airport trains and coaches.
protestSites: >-
  Marches typically run from Porta Venezia or Largo Cairoli towards the Duomo, and some end at
  Centrale. Transport strikes often fall on Fridays.
airportTransfer: >-
  Linate is a short ride from the centre on metro line M4. The Malpensa Express takes 40 to 55
  minutes to Cadorna or Centrale, and coaches from Bergamo about an hour.
transport: >-
  The metro and trams accept contactless cards. Take white taxis from a rank or by app, and
  remember the congestion charge if you drive in the centre.
seasons: >-
  Summers are hot and humid, with violent storms that can flood northern districts. Winter brings
  fog and smog, and many firms close in August.
