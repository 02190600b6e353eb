geonamesId: 1850147
overview: >-
  Tokyo is Japan's capital and the home of most of its large companies. It is very safe, and a
  major earthquake is the risk to prepare for.
businessDistricts: >-
  Banks and trading houses are in Marunouchi, Otemachi and Nihonbashi, and ministries in
  Kasumigaseki. Foreign firms favour Toranomon, Akasaka and Roppongi, and technology firms
  Shibuya.
areasToAvoid: >-
  Police single out the nightlife quarters of Kabukicho, Roppongi, Shibuya and Ikebukuro. They are
  fine to walk through, but never go into a bar with a street tout.
crime: >-
  Customers in tout-run bars have been drugged and woken to very large card charges, and some have
  been arrested after disputing a bill. Groping occurs on packed trains.
protestSites: >-
  Small, orderly rallies gather outside the National Diet and the Prime Minister's Office, and at
  Shinjuku and Shibuya stations. Nationalists gather near Yasukuni Shrine on 15 August.
airportTransfer: >-
  Haneda is about 30 minutes from the centre by monorail, Keikyu train or taxi. From Narita, take
  the Narita Express or Skyliner, as a taxi is slow and very expensive.
transport: >-
  Use trains and the subway with a Suica or Pasmo card; they stop soon after midnight. Taxis are
  trustworthy and can be booked with GO or Uber.
seasons: >-
  The rains of June and early July give way to dangerous heat until September. Typhoons, mostly
  from August to October, lead to planned rail shutdowns.
