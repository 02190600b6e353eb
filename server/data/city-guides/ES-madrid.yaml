geonamesId: 3117735
overview: >-
  Madrid is Spain's capital and the home of most of its large companies. Trade fairs at IFEMA,
  near the airport, fill hotels several times a year.
businessDistricts: >-
  Offices run north along Paseo de la Castellana, through AZCA to the Cuatro Torres. Salamanca and
  Chamberí have convenient hotels, and several corporate campuses lie in Las Tablas and Campo de
  las Naciones.
areasToAvoid: >-
  Thieves are busiest around Puerta del Sol, Plaza Mayor, Gran Vía, Atocha station and Retiro
  park. Keep out of Casa de Campo and other large parks late at night.
crime: >-
  Teams distract you with a question or a stain on your clothes while one takes your bag. Keep
  hold of luggage at the airport and its car hire desks, and never give your wallet to someone
  claiming to be a police officer.
protestSites: >-
  Marches usually follow the route from Atocha through Cibeles to Puerta del Sol. Plaza de Colón
  and the streets around Congress also draw rallies.
airportTransfer: >-
  From Barajas, official white taxis with a red stripe charge a flat fare to the centre. Metro
  line 8 runs to Nuevos Ministerios, and Cercanías trains leave from Terminal 4.
transport: >-
  The metro is quick and extensive, and Cabify, Uber and Free Now all operate. High-speed trains
  use both Atocha and Chamartín, so check your ticket.
seasons: >-
  July and August bring dry heat that can reach 40°C, and many offices empty in August. Winters
  are cold, and the rare snowfall stops transport.
