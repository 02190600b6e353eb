geonamesId: 1795565
overview: >-
  Shenzhen is China's electronics and technology hub, next to Hong Kong. Mainland entry rules,
  internet controls and exit bans apply as soon as you cross.
businessDistricts: >-
  Finance is in Futian, and technology firms are in Nanshan and Qianhai. Factories are mostly in
  Bao'an, Longhua and Longgang.
areasToAvoid: >-
  No area is off limits. Take more care in the crowds at the Luohu crossing and Dongmen, and refuse
  massage or bar touts.
crime: >-
  Pickpocketing and unlicensed taxis are the usual problems near the border. Counterfeit electronics
  are common in the Huaqiangbei markets.
protestSites: >-
  Protests are rare and illegal, though wage disputes sometimes flare at factory gates. Leave
  without taking pictures.
airportTransfer: >-
  Metro Line 11 links Bao'an airport with Futian in about 30 minutes. From Hong Kong, take the
  airport ferry to Shekou or the high-speed train from West Kowloon.
transport: >-
  Use the metro, metered taxis or DiDi, paying by Alipay or WeChat. Ask suppliers to send a car for
  factory visits.
seasons: >-
  April to September is hot and very wet. Typhoons between May and November can close offices,
  ferries and the airport.
