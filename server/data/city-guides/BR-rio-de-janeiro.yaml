geonamesId: 3451190
overview: >-
  Rio is the centre of Brazil's oil and gas industry. Gang-held favelas adjoin wealthy districts and
  main roads, so the route matters as much as the destination.
businessDistricts: >-
  Head offices are in Centro, Porto Maravilha and Botafogo, and conventions in Barra da Tijuca. Most
  visitors stay in Ipanema, Leblon or Copacabana.
areasToAvoid: >-
  Enter no favela, even with a guide, above all Maré, Penha, Alemão, Jacarezinho and Cidade de Deus.
  Avoid beaches at night, Centro outside office hours and the Corcovado walking trail.
crime: >-
  Robbery is common in Copacabana, Ipanema, Lapa and Santa Teresa. Foreigners are drugged by dates
  and bar acquaintances, and express kidnappers force bank transfers.
protestSites: >-
  Marches run from Candelária to Cinelândia in Centro, and weekend rallies use the Copacabana
  seafront.
airportTransfer: >-
  The Linha Vermelha from Galeão passes the Maré favelas and can close during shoot-outs, so use a
  booked driver or authorised taxi, by day if possible. Santos Dumont, for São Paulo flights, is
  beside Centro.
transport: >-
  Use an app or the yellow taxis with a blue stripe, and the metro between Centro, the South Zone
  and Barra. Avoid buses and vans, and do not drive yourself by satnav.
seasons: >-
  December to March is very hot, with storms that cause floods and landslides. Carnival and New Year
  close roads and bring more theft.
