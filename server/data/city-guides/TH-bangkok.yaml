geonamesId: 1609350
overview: >-
  Bangkok is Thailand's capital and commercial centre. Traffic, scams and floods disrupt more trips
  than violence does.
businessDistricts: >-
  Finance is in Silom and Sathorn. Other offices, embassies and hotels run along Wireless Road,
  Ploenchit and Sukhumvit as far as Asok and Phrom Phong.
areasToAvoid: >-
  Padded bills and spiked drinks are a risk in Patpong, Nana and Soi Cowboy. Ignore touts near the
  Grand Palace who say that it is closed and offer a tour of gem shops.
crime: >-
  Motorbike riders grab bags from pavements and tuk-tuks, and pickpockets work Chatuchak market and
  crowded trains. Use ATMs inside banks.
protestSites: >-
  Rallies gather at Democracy Monument, Victory Monument, Ratchaprasong junction, Thammasat
  University and the Bangkok Art and Culture Centre. Nearby stations may close.
airportTransfer: >-
  From Suvarnabhumi, the Airport Rail Link reaches Phaya Thai in about 30 minutes, and Don Mueang is
  on the Red Line. Otherwise use the official taxi queue or Grab, and allow well over an hour at
  peak times.
transport: >-
  The BTS Skytrain and MRT are the quickest way around. Insist on the meter in taxis, and avoid
  motorbike taxis.
seasons: >-
  Rain from May to October floods streets, and all 50 districts were declared disaster areas in
  September 2026. Smog is worst from December to March, and April is the hottest month.
