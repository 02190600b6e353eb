geonamesId: 2925533
overview: >-
  Frankfurt is Germany's financial centre, with the European Central Bank and the country's busiest
  airport. Trade fairs fill its hotels months ahead.
businessDistricts: >-
  Banks are in the Bankenviertel and Westend, with the Messe just to the west. The ECB is in Ostend.
areasToAvoid: >-
  The Bahnhofsviertel, opposite the main station, has open drug use and street crime, especially on
  Taunusstrasse, Elbestrasse and Niddastrasse. Check a hotel's address before booking there.
crime: >-
  Luggage and laptop thieves work the Hauptbahnhof, the airport, long-distance trains and trade fair
  halls.
protestSites: >-
  Rallies gather at Römerberg, Opernplatz and Hauptwache. Strikes regularly affect the airport.
airportTransfer: >-
  S-Bahn lines S8 and S9 reach the centre in about 15 minutes, and a taxi takes 20 to 30. Intercity
  trains leave from a separate airport station.
transport: >-
  The centre is walkable, and the U-Bahn, S-Bahn and trams share RMV tickets, which you buy before
  boarding.
seasons: >-
  Snow, ice and fog cause winter flight cancellations. Summer brings heatwaves and thunderstorms.
