geonamesId: 2761369
overview: >-
  Vienna hosts UN agencies, OPEC, the OSCE and many Central European head offices. It is easy and
  safe to get around, with visible security against terrorism.
businessDistricts: >-
  Law firms and leading hotels are in the Innere Stadt. The UN and Austria Center are in Donau City,
  and newer offices surround the Hauptbahnhof.
areasToAvoid: >-
  No district is off limits. Late at night, take more care at Praterstern, Reumannplatz, the
  stations along the Gürtel and in parks.
crime: >-
  Pickpockets work around St Stephen's Cathedral, the Hauptbahnhof and the Westbahnhof. Keep hold of
  your bag in hotel lobbies and on international trains.
protestSites: >-
  Rallies gather at Heldenplatz, Ballhausplatz and Parliament. Marches often close the Ringstrasse
  and divert its trams.
airportTransfer: >-
  Railjet trains reach the Hauptbahnhof in about 15 minutes. The City Airport Train and S7 serve
  Wien Mitte, but check for engineering works.
transport: >-
  The U-Bahn and trams cover the city. There are no barriers, but inspectors fine anyone without a
  valid ticket. Taxis, Uber and Bolt are reliable.
seasons: >-
  Snow and ice can delay flights from December to February. Summer heatwaves are uncomfortable in
  older buildings without air conditioning.
