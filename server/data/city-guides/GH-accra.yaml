geonamesId: 2306104
overview: >-
  Accra is Ghana's capital and a common regional base for companies in West Africa. The main port
  and heavy industry are at Tema, to the east.
businessDistricts: >-
  Offices and business hotels are concentrated in Airport City, Airport Residential and Ridge.
  Embassies are mostly in Cantonments and Ridge.
areasToAvoid: >-
  Violence has been reported in Nima, Agbogbloshie, Ashaiman, Avenor, Sukura and Sowutuom. Police
  warn of attacks on cars on Graphic Road, the George Walker Bush Highway, the Accra Mall
  roundabout and near Labadi beach.
crime: >-
  Thieves on motorbikes snatch bags and phones, and burglars target the districts where foreigners
  live. Keep car doors locked, and treat any unsolicited gold deal as fraud.
protestSites: >-
  Marches often start at Kwame Nkrumah Circle and head for Independence Square, Parliament or
  Jubilee House. They are usually peaceful but stop traffic.
airportTransfer: >-
  The international airport (Kotoka) adjoins Airport City. Robbers have posed as drivers in
  arrivals, so confirm your driver's identity, and trust only staff whose badge has both a name
  and a photograph.
transport: >-
  A hotel car or hired driver is safest, especially at night. Uber and Bolt operate, but check the
  driver and plate, and avoid tro-tros and motorbike taxis.
seasons: >-
  Rain peaks from April to July, when low-lying roads flood quickly. Harmattan dust between
  December and March can disrupt flights and aggravate asthma.
