geonamesId: 1261481
overview: >-
  New Delhi is India's seat of government, and with Gurugram and Noida forms one of its largest
  business regions. Winter air pollution is a serious health risk.
businessDistricts: >-
  Ministries and older firms are around Connaught Place, and embassies in Chanakyapuri. Aerocity
  has hotels beside the airport and is handy for Gurugram's Cyber City.
areasToAvoid: >-
  Touts and pickpockets crowd Paharganj, New Delhi railway station and Chandni Chowk. Avoid parks
  and quiet streets after dark, when women in particular should not travel alone.
crime: >-
  Phone snatching from motorbikes is common, and foreign women have been sexually assaulted.
  Ignore anyone who says that your hotel is closed or offers to take you to a tourist office.
protestSites: >-
  Jantar Mantar and Ramlila Maidan are the usual sites, and farmers have blockaded highways at the
  city limits. Central roads close around 26 January and 15 August.
airportTransfer: >-
  The Airport Express metro runs from Terminal 3 of Indira Gandhi International Airport to the
  centre in about 20 minutes. At night, book a hotel car.
transport: >-
  The metro is fast, screens bags and has a women-only carriage. Otherwise use a hired driver,
  Uber or Ola, and avoid city buses.
seasons: >-
  Smog is hazardous from late October to January, and winter fog delays flights and trains. Heat
  can pass 45°C in May and June, before the monsoon floods underpasses from July to September.
