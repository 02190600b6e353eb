geonamesId: 53654
overview: >-
  Mogadishu is Somalia's capital and main port, and al-Shabaab attacks it often. Go only with a
  professional security provider and medical evacuation cover.
businessDistricts: >-
  Most foreigners live and meet inside the guarded airport zone, which holds embassies and the UN.
  Ask contacts to come to you instead of travelling to ministries near Villa Somalia.
areasToAvoid: >-
  Everywhere outside the airport zone is extremely dangerous, especially Lido Beach, Bakara market,
  checkpoints, and hotels and cafés used by officials. Rockets and mortars also hit the zone itself.
crime: >-
  Kidnapping, murder and armed robbery are constant threats. Share your movements with as few people
  as possible.
protestSites: >-
  Crowds gather around the K4 junction and government buildings, and security forces have fired live
  rounds. Government and opposition forces fought in the city in June 2026.
airportTransfer: >-
  Have your security provider meet you inside Aden Adde International Airport. Attacks can close it
  without notice.
transport: >-
  Move only by day, in armoured vehicles with a vetted armed escort, and vary routes and times.
  Never walk or use taxis or tuk-tuks.
seasons: >-
  It is hot all year, and rain from April to June and October to December floods the streets. The
  risk of attack rises on religious holidays and around 1 July.
