geonamesId: 3530597
overview: >-
  Mexico City is the seat of government and of most large companies. It stands at about 2,240
  metres, so take the first day gently.
businessDistricts: >-
  Head offices and hotels are on Paseo de la Reforma and in Polanco, Lomas de Chapultepec and Santa
  Fe. Stay near your meetings, as reaching Santa Fe can take over an hour.
areasToAvoid: >-
  Avoid Tepito, La Merced and Doctores, especially after dark. Go to Iztapalapa or the suburbs of
  Ecatepec and Nezahualcóyotl only with a local host.
crime: >-
  Pickpockets work the metro, and motorcyclists rob pedestrians and drivers in traffic. Leave
  expensive watches at home and use cash machines inside banks or malls.
protestSites: >-
  Marches run along Reforma from the Ángel de la Independencia to the Zócalo and can close the
  centre for hours. Foreigners may not take part.
airportTransfer: >-
  Benito Juárez (MEX) is close to the centre, while Felipe Ángeles (NLU) is about 45 km north.
  Prepay an authorised taxi inside the terminal or book a driver, and avoid changing large sums
  there.
transport: >-
  Use Uber, DiDi or a sitio (rank) taxi, and never hail one in the street. The metro and Metrobús
  are very crowded at peak times and have sections for women.
seasons: >-
  Afternoon storms flood roads from June to October, and spring smog can bring extra driving bans.
  Earthquakes can strike in any month, so act at once if the street alarm sounds.
