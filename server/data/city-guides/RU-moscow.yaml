geonamesId: 524901
overview: >-
  Moscow is Russia's seat of government and the base of most of its large companies. Western
  visitors risk surveillance and arbitrary arrest, drones have struck the city, and foreign cards do
  not work.
businessDistricts: >-
  Offices cluster in the Moscow City towers, around Belorusskaya and Paveletskaya stations, and
  along Tverskaya Street, which has many of the large hotels.
areasToAvoid: >-
  Keep away from military, security and energy sites, and never photograph them or the aftermath of
  a strike. Concert halls, markets and other crowded venues are possible terrorist targets.
crime: >-
  Pickpockets work underpasses, the metro and the main railway stations, and passports have been
  stolen in airport baggage halls. Spiked drinks lead to robbery. Ask anyone claiming to be police
  for identification.
protestSites: >-
  Past protests gathered at Pushkin Square, Manezhnaya Square and Lubyanka. Police detain onlookers
  as well as participants.
airportTransfer: >-
  Aeroexpress trains serve Sheremetyevo and Domodedovo, and the metro reaches Vnukovo. Drone alerts
  often suspend flights, so leave slack before your visa expires.
transport: >-
  The metro is fast and avoids the traffic; carry your passport for checks. Have your hotel order
  taxis, since mobile data and satellite navigation often fail and apps will not take a foreign
  card.
seasons: >-
  Snow and ice last from November to March, with spells below minus 15°C. Summers are warm, and the
  centre closes for parade rehearsals before 9 May.
