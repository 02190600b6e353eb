geonamesId: 3128760
overview: >-
  Barcelona is Catalonia's capital and a centre for technology, pharmaceuticals, shipping and
  conferences. Rooms are scarce during Mobile World Congress in late February or early March.
businessDistricts: >-
  Banks and law firms are on Avinguda Diagonal and Passeig de Gràcia, and technology firms in
  Poblenou. The Fira Gran Via exhibition centre lies between the city and the airport.
areasToAvoid: >-
  Take care at night in El Raval, around Plaça Reial and on the beaches. By day, thieves
  concentrate on Las Ramblas, Plaça de Catalunya, the Sagrada Família and Park Güell.
crime: >-
  Pickpocketing and bag theft are very frequent, including at El Prat airport and on the Aerobús.
  Take off your conference badge and any expensive watch in the street, and keep phones off café
  tables.
protestSites: >-
  Crowds gather at Plaça de Sant Jaume, Plaça de Catalunya and Via Laietana, with a large march on
  11 September. Political protests have blocked roads, railways and the airport.
airportTransfer: >-
  From El Prat, take a black and yellow taxi from the rank or the Aerobús to Plaça de Catalunya.
  Metro line L9 Sud serves the Fira directly.
transport: >-
  The metro is the fastest way around, but guard your pockets at the doors. Free Now and Cabify
  book cars, and high-speed trains leave from Sants.
seasons: >-
  Summers are hot, humid and crowded. Torrential autumn storms can flood roads and disrupt trains
  and flights.
