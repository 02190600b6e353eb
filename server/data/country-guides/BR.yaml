sources:
  canada: 2026-09-03
  uk: 2026-09-29
  us: 2026-08-30
summary: >-
  Armed robbery is a daily reality in Brazil's big cities, including their business and beach
  districts. Keep phones and laptops out of sight, move by booked car and never resist. Check that
  navigation apps do not route you through a favela, where visitors have been shot after a wrong
  turn.
threats:
  - topic: Express kidnapping
    text: >-
      Gunmen hold victims for hours to force cash withdrawals or Pix transfers. Carry few cards and
      use cash machines inside malls or hotels.
  - topic: Gang and police shoot-outs
    text: >-
      Operations against gangs and militias start without warning, especially in Rio de Janeiro, and
      gunfire can spill into wealthy neighbourhoods.
  - topic: Spiked and adulterated drinks
    text: >-
      Foreigners are drugged and robbed by people met in bars or on dating apps. Methanol in gin,
      vodka and whisky has killed drinkers, with poisonings in São Paulo, Pernambuco and Brasília.
  - topic: Terrorism
    text: >-
      The UK considers an attempted attack likely. There were two explosions in Brasília's Praça dos
      Três Poderes in November 2024.
  - topic: Floods and fires
    text: >-
      The south and south-east have their rainy season, with floods and landslides, from October to
      April. Wildfires affect the Amazon, the Pantanal and Brasília from May to September.
crime: >-
  Crime is particularly high in Rio de Janeiro, São Paulo, Salvador, Recife, Fortaleza, Belém and
  Manaus. Armed motorcyclists snatch phones, carjackers strike at junctions and in tunnels, and
  groups sweep beaches and traffic jams in mass robberies called arrastões. Card cloning is common,
  so read the amount on the terminal before paying.
civilUnrest: >-
  Protests and strikes are frequent in the cities and gather around political events. Police have
  dispersed them with tear gas and rubber bullets.
transport: >-
  Use a hotel pickup, an authorised airport taxi or an app, and check the plate. Avoid city buses,
  public vans and unlicensed cabs. Accident rates are high, and at night many drivers do not wait at
  red lights for fear of robbery.
regionalWarnings:
  - area: >-
      The international land borders (US government staff need authorisation within 160 km of them,
      except at Foz do Iguaçu and the Pantanal)
    reason: crime and kidnapping
    score: 4
    governments: [us]
  - area: Favelas and other informal settlements in any city
    reason: crime
    score: 4
    governments: [us]
  - area: The Maré and Penha favela complexes in Rio de Janeiro
    reason: violent crime and large police operations
    score: 4
    governments: [canada]
  - area: >-
      Brasília's satellite cities of Ceilândia, Paranoá, Santa Maria and São Sebastião
    reason: crime
    score: 4
    governments: [us]
  - area: >-
      Within 50 km of Venezuela and 20 km of every other land border but Uruguay's, except Iguaçu
      and Pantanal national parks
    reason: drug and arms smuggling
    score: 3
    governments: [canada]
  - area: >-
      Rivers in western Amazonas state: the Itaquaí and, with their tributaries, the Japurá, the Rio
      Negro north or west of Barcelos, and the Amazon between Codajás and Belém do Solimões
    reason: pirates and drug traffickers
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '190'
  - service: Ambulance
    number: '192'
  - service: Fire
    number: '193'
etiquette:
  business:
    - The language is Portuguese, and opening in Spanish can irritate.
    - People buy from those they know, so invest in lunches and repeat visits.
    - São Paulo expects punctuality and smart dress, while Rio is more relaxed.
    - Avoid Carnival week and the period from Christmas to mid-January.
  social:
    - People stand close and touch arms in conversation.
    - Use a thumbs-up, as the finger-and-thumb OK sign is rude.
    - Restaurant bills normally include a service charge of 10 per cent or a little more.
