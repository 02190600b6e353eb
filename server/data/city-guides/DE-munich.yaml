geonamesId: 2867714
overview: >-
  Munich is a base for car making, insurance, engineering and technology, and has low crime for its
  size. Oktoberfest and trade fairs make rooms scarce.
businessDistricts: >-
  Head offices are spread across the Altstadt, Maxvorstadt, Schwabing and Arabellapark. The Messe is
  at Riem, in the east.
areasToAvoid: >-
  No district needs avoiding. Take more care at night around the Hauptbahnhof and the Old Botanical
  Garden.
crime: >-
  Pickpocketing, drunken assaults and harassment peak during Oktoberfest. Watch bags at Marienplatz
  and on trains.
protestSites: >-
  Rallies use Marienplatz, Odeonsplatz and Königsplatz. February's Security Conference seals off the
  streets around the Bayerischer Hof hotel.
airportTransfer: >-
  The S1 and S8 take about 40 minutes to the centre. Allow extra time for engineering works, or for
  jams on the A9 if you go by taxi.
transport: >-
  The U-Bahn, S-Bahn and trams share MVV tickets. Taxis are metered and can be booked by app.
seasons: >-
  Heavy snow can close the airport and railways in winter, and summer storms bring hail. Oktoberfest
  runs from mid-September to early October.
