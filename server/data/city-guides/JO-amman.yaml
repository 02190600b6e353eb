geonamesId: 250441
overview: >-
  Amman is Jordan's capital and a regional base for banks, technology firms and aid agencies. The
  regional conflict had flared again by January 2027 and can bring air-raid alerts and cancelled
  flights, so know where to shelter.
businessDistricts: >-
  Offices are in the west, in Abdali, Shmeisani and King Hussein Business Park. Large hotels lie
  along Zahran Street between the Third and Sixth Circles, and many embassies are in Abdoun.
areasToAvoid: >-
  Do not go to Rusayfah or Baqa'a, just outside the city, and take care in Zarqa and the al-Wehdat
  camp. Keep away from military sites and the US and Israeli embassies when tension is high.
crime: >-
  Crime is low, with some pickpocketing and bag snatching in the downtown markets. Women may be
  harassed and should ride in the back of taxis.
protestSites: >-
  Friday protests start at the Al Husseini mosque downtown and the Al Kalouti mosque in Rabieh.
  Others gather at Parliament in Abdali and the Prime Ministry on the Fourth Circle.
airportTransfer: >-
  Queen Alia International Airport is about 45 minutes south by hotel car or official airport taxi.
  Confirm your flight first, as military activity can disrupt schedules.
transport: >-
  Uber and Careem are safer than yellow taxis. The city is steep with poor pavements, and directions
  are given by its numbered circles.
seasons: >-
  Summers are hot and dry. Rain between November and March can flood downtown, and even light snow
  closes roads and offices.
