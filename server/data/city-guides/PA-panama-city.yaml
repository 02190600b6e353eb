geonamesId: 3703443
overview: >-
  Panama City is a regional hub for banking, shipping and air travel at the Pacific end of the canal.
businessDistricts: >-
  Banks are along Calle 50 and in Obarrio and Marbella, and many multinationals are in Costa del
  Este. Hotels line Avenida Balboa and Punta Pacífica.
areasToAvoid: >-
  Avoid El Chorrillo, Santa Ana, Curundú, Calidonia, Río Abajo and San Miguelito. The first two
  border Casco Viejo, so go there and back by car.
crime: >-
  Pickpockets work Avenida Central and the bus stations, and people have been robbed after
  withdrawing cash. Carry your passport, as police check ID.
protestSites: >-
  Protesters gather at the National Assembly by Plaza 5 de Mayo, on the Cinta Costera and outside
  the University of Panama on the Transístmica.
airportTransfer: >-
  Tocumen airport is about 25 km east. Take a hotel car or ride-hailing service along the Corredor
  Sur toll road.
transport: >-
  Uber is a better choice than the unmetered yellow taxis. The metro is modern and avoids the heavy
  rush-hour traffic.
seasons: >-
  Afternoon storms flood streets from about April to December, worst in October and November.
  January to March is dry and breezy.
