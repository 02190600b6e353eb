sources:
  canada: 2026-09-24
  uk: 2026-10-15
  us: 2026-03-30
summary: >-
  Armed robbery, drugging and express kidnapping affect even the wealthy districts of Colombia's
  cities, so never hail a taxi in the street. Armed groups are expanding along the borders, on the
  Pacific coast and in coca-growing areas. Fly between cities where you can.
threats:
  - topic: Terrorism and armed groups
    text: >-
      Car bombs, grenades and drones are aimed mainly at police and soldiers, including in Cali, and
      Cauca and Valle del Cauca saw dozens of attacks in April 2026. An armed group shut down Santa
      Marta and disrupted Route 90 in September 2026.
  - topic: Kidnapping
    text: >-
      Staff of oil and mining companies are particular targets for ransom. In cities, fake taxi
      drivers force passengers to empty their accounts and have killed some who resisted.
  - topic: Drugging
    text: >-
      Criminals use scopolamine in drinks, cigarettes and even leaflets. Foreigners have died after
      meetings arranged on dating apps, with most cases in Medellín, Bogotá and Cartagena.
  - topic: Natural hazards
    text: >-
      A magnitude 7.4 earthquake struck the west in August 2026, and Puracé volcano near Popayán has
      been restless. Landslides threaten mountain roads and cities, and Bogotá's height can cause
      altitude sickness.
crime: >-
  Robbers are often armed and ready to hurt anyone who resists, and motorcyclists snatch phones. Use
  cash machines inside banks or malls by day. If a supposed police officer wants to inspect your
  money, ask to go to the nearest station.
civilUnrest: >-
  Strikes and protests are regular and can close highways with no reopening date. Foreigners who
  take part in political activity can be deported.
transport: >-
  Book cars through a hotel or an app and avoid buses. Rural roads carry a risk of illegal
  roadblocks, and are worst in the rains of April, May, October and November.
regionalWarnings:
  - area: Arauca and Norte de Santander departments outside Cúcuta, and Cauca except Popayán
    reason: armed groups and kidnapping
    score: 4
    governments: [canada, us]
  - area: Cúcuta
    reason: crime and terrorism
    score: 4
    governments: [us]
    cities: [Cúcuta]
  - area: The Catatumbo area of Norte de Santander
    score: 4
    governments: [uk]
  - area: Within 50 km of Venezuela, except Cúcuta
    reason: armed groups and kidnapping
    score: 4
    governments: [canada]
    cities: [Valledupar]
  - area: Within 10 km of Venezuela
    reason: armed groups, kidnapping and the risk of detention
    score: 4
    governments: [us]
    cities: [Cúcuta]
  - area: Valle del Cauca, except Cali
    reason: crime and terrorism
    score: 4
    governments: [us]
  - area: Within 100 km of Panama, and within 50 km of Ecuador except the Ipiales crossing
    reason: armed groups and kidnapping
    score: 4
    governments: [canada]
  - area: >-
      Buenaventura, Tumaco port, Caquetá except Florencia, Chocó except Nuquí, Bahía Solano and
      Capurganá, and González and Río de Oro in Cesar
    reason: armed groups and kidnapping
    score: 4
    governments: [canada]
  - area: Cúcuta
    reason: armed groups
    score: 3
    governments: [canada, uk]
    cities: [Cúcuta]
  - area: Florencia, Popayán, Ipiales and its crossing, Nuquí, Bahía Solano and Capurganá
    reason: drug-related violence
    score: 3
    governments: [canada]
  - area: >-
      Guainía, Guaviare, Putumayo, Vaupés, Vichada, Meta (including Villavicencio) except Caño
      Cristales, Nariño except Pasto, and Valle del Cauca except Cali, Buga and Palmira
    reason: drug-related violence
    score: 3
    governments: [canada]
  - area: >-
      Antioquia north of Buriticá and along the Chocó border (north of highway 60, west of highway
      62), Paramillo park in Córdoba, and Amazonas within 20 km of Peru west of Puerto Nariño
    reason: drug-related violence
    score: 3
    governments: [canada]
  - area: >-
      Arauca, the rest of Norte de Santander, Puerto Carreño, southern Cesar from Agustín Codazzi to
      El Paso and La Jagua de Ibirico, and within 5 km of Venezuela
    reason: armed groups
    score: 3
    governments: [uk]
  - area: >-
      Chocó except Quibdó, Nuquí, Bahía Solano and Capurganá, Antioquia's Urabá and Bajo Cauca,
      southern Córdoba and southern Bolívar
    reason: armed groups
    score: 3
    governments: [uk]
  - area: >-
      Cauca except Popayán, Jamundí, western Valle del Cauca with Buenaventura, Nariño's South
      Pacific, Sanquianga and Telembí areas, and within 5 km of Ecuador except Ipiales and the
      Rumichaca crossing
    reason: armed groups
    score: 3
    governments: [uk]
  - area: >-
      Guaviare except San José del Guaviare, Meta's Ariari area except Caño Cristales, and in
      Caquetá, Cartagena del Chairá, El Doncello, La Montañita, Paujil, Puerto Rico and San Vicente
      del Caguán
    reason: armed groups
    score: 3
    governments: [uk]
  - area: >-
      In Putumayo, Orito, Puerto Asís, Puerto Caicedo, Puerto Guzmán, Puerto Leguízamo, San Miguel
      and Valle del Guamuez
    reason: armed groups
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '123'
  - service: Ambulance
    number: '123'
  - service: Fire
    number: '119'
etiquette:
  business:
    - Begin with unhurried small talk, and use Doctor or Doctora for senior professionals.
    - Bogotá dresses formally, while the Caribbean coast does without ties.
    - Many public holidays fall on Mondays, so check the calendar.
  social:
    - Never joke about cocaine or Pablo Escobar.
    - Accept a tinto, the small black coffee offered everywhere.
    - Waiters ask whether to add a 10 per cent tip, and it is usual to agree.
