geonamesId: 2332459
overview: >-
  Lagos is Nigeria's largest city and its centre of finance, shipping and technology. Violent crime
  and severe traffic mean that every journey needs planning.
businessDistricts: >-
  Most head offices and business hotels are on Victoria Island and in Ikoyi and Lekki Phase 1, with
  banks along the Marina. Ikeja GRA is convenient for the airport.
areasToAvoid: >-
  Crime is higher on the mainland; avoid Mushin, Oshodi and Ajegunle. Stay off the bridges late at
  night, and visit beaches only by day and in company.
crime: >-
  Robbers approach cars stuck in traffic, so lock doors and hide phones and laptops. Kidnappings of
  foreigners have increased in wealthy districts. Do not walk at night.
protestSites: >-
  Protests gather at the Lekki toll gate, Gani Fawehinmi Park in Ojota and the state secretariat at
  Alausa.
airportTransfer: >-
  Armed robberies, some fatal, have happened at Murtala Muhammed airport, and carjackers work its
  approach roads. Land by day, confirm your driver's identity and allow one to three hours to the
  islands.
transport: >-
  Use a vetted driver from your host or hotel. Avoid danfo minibuses and okada motorcycles; even
  taxis booked by app carry a robbery and kidnap risk.
seasons: >-
  Rain from May to October floods Lekki and Victoria Island. Harmattan dust can delay flights from
  December to February.
