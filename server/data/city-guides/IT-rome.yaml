geonamesId: 3169070
overview: >-
  Rome is Italy's seat of government and hosts its state-linked energy and defence groups and
  three UN food agencies. State visits and papal events often close central streets.
businessDistricts: >-
  Ministries are in the historic centre and near Via Veneto, which has many business hotels. Large
  corporate offices and the congress centre are in EUR, to the south.
areasToAvoid: >-
  Be careful at night around Termini station and Piazza Vittorio. Pickpockets crowd the Colosseum,
  the Trevi Fountain and the approaches to the Vatican.
crime: >-
  Thieves work metro line A, the 64 bus and the airport trains, and riders on scooters snatch
  bags. Never leave luggage in a parked car.
protestSites: >-
  Marches often start at Piazza della Repubblica and finish at Piazza San Giovanni. Piazza del
  Popolo and the Circus Maximus host large rallies.
airportTransfer: >-
  The Leonardo Express runs from Fiumicino to Termini in just over half an hour. Official white
  taxis charge fixed fares to the centre from both Fiumicino and Ciampino.
transport: >-
  The metro is limited and buses are unreliable, so book taxis with itTaxi or Free Now. Check for
  strikes, and do not drive into the ZTL without a pass.
seasons: >-
  July and August are very hot, and offices close around 15 August. Autumn cloudbursts flood
  streets and some metro stations.
