geonamesId: 2324774
overview: >-
  Port Harcourt is the base of Nigeria's oil and gas industry. Foreign workers are kidnap targets,
  and the rest of Rivers state is more dangerous than the city.
businessDistricts: >-
  Oil service firms are in Trans-Amadi, and hotels are in the GRA districts and along Aba Road. Many
  visitors stay in company compounds, and the Onne free zone lies to the south-east.
areasToAvoid: >-
  Avoid the waterfront settlements and Diobu. Never enter the creeks, where militants and pirates
  operate, or take the East-West Road without security.
crime: >-
  Kidnapping and armed robbery are the main threats, and some attackers wear police or army
  uniforms. Share your itinerary with as few people as possible.
protestSites: >-
  Crowds gather at Government House, Isaac Boro Park and the gates of oil companies. Election
  periods are particularly tense.
airportTransfer: >-
  The international airport is at Omagwa, about 30 km north, and the road runs outside the city.
  Land by day and have your host provide a security escort.
transport: >-
  Travel only in your host's secure vehicles and be back before dark. Do not use taxis, keke
  tricycles or passenger boats.
seasons: >-
  Heavy rain from about April to October floods roads. December to February is drier, with some
  harmattan haze.
