geonamesId: 2267057
overview: >-
  Lisbon is Portugal's capital, main business centre and a busy conference city.
businessDistricts: >-
  Offices and hotels run from Avenida da Liberdade through Marquês de Pombal to Saldanha. Parque das
  Nações has the exhibition centre, and Oeiras has business parks.
areasToAvoid: >-
  Take more care late at night in Cais do Sodré, Bairro Alto, Martim Moniz and Intendente.
crime: >-
  Pickpockets work trams 15, 25 and 28, the Baixa and hotel lobbies. Leave nothing in a hire car.
protestSites: >-
  Marches go down Avenida da Liberdade or end outside parliament at São Bento. Strikes can close the
  metro and disrupt flights.
airportTransfer: >-
  Humberto Delgado airport is about 7 km from the centre, on the metro's red line. In a taxi, check
  the meter and any luggage charge.
transport: >-
  The metro takes contactless cards, and Uber and Bolt are widely used. The steep stone pavements
  are slippery in rain.
seasons: >-
  Heatwaves occur in July and August. Autumn and winter storms can flood low areas such as Alcântara
  and the Baixa.
