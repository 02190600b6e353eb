geonamesId: 1566083
overview: >-
  Ho Chi Minh City, still widely called Saigon, is Vietnam's commercial centre. Snatch theft and
  motorbike traffic are the main risks.
businessDistricts: >-
  Offices and hotels are in the area known as District 1, around Dong Khoi, Nguyen Hue and Le Duan
  streets. Newer offices are in Thu Thiem and Phu My Hung.
areasToAvoid: >-
  Take care in Pham Ngu Lao and on Bui Vien Street, known for card-game scams and spiked drinks.
  Pickpockets work Ben Thanh Market.
crime: >-
  Riders snatch phones and bags from people at the kerb. Step inside a doorway to use your phone,
  especially in the weeks before Tet.
protestSites: >-
  Protests are rare and swiftly broken up. Past ones formed near Notre-Dame Cathedral and the
  Chinese consulate; do not photograph any.
airportTransfer: >-
  Tan Son Nhat is about 7 km from the centre, 30 to 60 minutes by hotel car, Grab or a Vinasun or
  Mai Linh taxi. Check which airport and terminal your ticket names.
transport: >-
  Book cars with Grab or Xanh SM, and beware of taxis that imitate well-known firms. Metro Line 1
  runs east from Ben Thanh through Thao Dien. Cross roads at a slow, steady pace.
seasons: >-
  Downpours from May to November flood streets, made worse by high tides late in the season. March
  and April are hottest, and the city shuts for Tet.
