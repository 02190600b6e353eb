geonamesId: 1735161
overview: >-
  Kuala Lumpur is Malaysia's capital and financial centre. Most ministries are in Putrajaya, about
  25 km south.
businessDistricts: >-
  Offices and hotels cluster in KLCC around the Petronas Towers, at Tun Razak Exchange and at KL
  Sentral. Bangsar South and Petaling Jaya host many technology firms.
areasToAvoid: >-
  Take extra care late at night in Chow Kit and around the bars of Changkat Bukit Bintang.
  Pickpockets work Petaling Street.
crime: >-
  Motorcyclists snatch bags and phones, so walk facing traffic with your bag on the inside. Refuse
  invitations to card games and watch your drink.
protestSites: >-
  Rallies form at Dataran Merdeka, Masjid Negara and the Sogo store, and outside the US Embassy on
  Jalan Tun Razak. It is illegal for foreigners to join.
airportTransfer: >-
  The KLIA Ekspres train reaches KL Sentral in about half an hour; a car takes an hour or more. Use
  Grab or a coupon taxi and ignore touts.
transport: >-
  The MRT, LRT and monorail avoid the jams. Grab is more dependable than street taxis, which often
  refuse the meter.
seasons: >-
  Afternoon storms cause flash floods, most often around April and from October to December. Haze is
  possible between June and October.
