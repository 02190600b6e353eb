geonamesId: 3936456
overview: >-
  Lima is Peru's capital and the base of its mining and finance companies. Rising violent crime has
  led to states of emergency here and in the adjoining port of Callao.
businessDistricts: >-
  San Isidro is the financial district, and most visitors stay there or in Miraflores. Further
  offices are in Surco and Magdalena del Mar.
areasToAvoid: >-
  Avoid Callao beyond the airport, La Victoria, El Agustino and San Juan de Lurigancho. Leave the
  historic centre and Rímac before dark.
crime: >-
  Armed thieves on motorcycles take phones, and others smash car windows in traffic. Put bags in the
  boot and do not resist.
protestSites: >-
  Marches gather at Plaza San Martín and Plaza Dos de Mayo and head for Congress along Avenida
  Abancay. Police may use tear gas.
airportTransfer: >-
  Bogus taxi drivers rob passengers arriving at Jorge Chávez airport. Book a driver or use an
  official counter inside the terminal, and allow an hour or more to San Isidro.
transport: >-
  Use hotel taxis or an app such as Cabify or Uber, and check the number plate. Avoid street taxis
  and combi minibuses.
seasons: >-
  It hardly rains, but May to November is grey and damp. From January to March, mudslides inland can
  cut the Carretera Central.
