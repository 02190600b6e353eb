geonamesId: 276781
overview: >-
  Beirut is Lebanon's capital, main port and banking centre. It has been hit by air strikes during
  the conflict between Israel and Hizballah, so check the situation before every journey.
businessDistricts: >-
  Banks and ministries are in Downtown and Hamra, with more offices in Achrafieh and Sin el Fil.
  Business hotels cluster around Zaitunay Bay and Ain el Mreisseh.
areasToAvoid: >-
  Stay out of the southern suburbs (Dahiyeh), including Haret Hreik, Ghobeiry, Chiyah and Burj
  al-Barajneh, which have been struck heavily. Also avoid Jnah, Bir Hasan, Tariq el Jdideh and the
  Palestinian camps.
crime: >-
  Bag snatching and car theft are regular, and streets are often unlit. Go indoors if you hear
  gunfire, even when it is celebratory.
protestSites: >-
  Crowds gather at Martyrs' Square, at Riad al-Solh near parliament and outside the central bank in
  Hamra. The airport road is sometimes blocked.
airportTransfer: >-
  Rafic Hariri airport was operating in August 2026, but strikes in the region had resumed by
  January 2027 and flights can stop suddenly. Have a vetted driver keep to Route 51, which passes
  the southern suburbs, and wait in the terminal if the road is closed.
transport: >-
  Use your hotel's taxi firm or a company driver. Passengers in shared service taxis have been
  robbed, and many traffic lights do not work.
seasons: >-
  Winter storms flood roads from December to March. Summers are hot and humid, so choose a hotel
  with a full-time generator.
