geonamesId: 2950159
overview: >-
  Berlin is Germany's seat of government and its main start-up centre. It is generally safe, but
  crowds have been attacked, including by a vehicle at the Pride celebration in July 2026.
businessDistricts: >-
  Ministries and corporate offices are in Mitte and at Potsdamer Platz. City West, around
  Kurfürstendamm, is closer to the Messe.
areasToAvoid: >-
  Take more care at night at Görlitzer Park, Kottbusser Tor, Alexanderplatz and Warschauer Strasse.
crime: >-
  Pickpocket teams work the Hauptbahnhof, the U-Bahn and Christmas markets, often using petitions or
  jostling as a distraction.
protestSites: >-
  Demonstrations are frequent at the Brandenburg Gate, the Reichstag and Alexanderplatz. Those in
  Kreuzberg and Neukölln, notably on 1 May, can end in clashes.
airportTransfer: >-
  Airport Express and regional trains run from Berlin Brandenburg to the centre in about half an
  hour. A taxi from the official rank takes 45 minutes or more.
transport: >-
  Buy tickets in the BVG app or stamp paper ones before boarding; the airport needs zones ABC. Stay
  out of cycle lanes when walking.
seasons: >-
  Winters are dark, with icy pavements and occasional flight disruption. Many buildings lack air
  conditioning for summer heatwaves.
