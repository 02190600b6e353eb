sources:
  canada: 2026-09-29
  uk: 2026-07-29
  us: 2026-08-24
summary: >-
  Honduras has one of the world's highest murder rates, driven by street gangs and drug
  trafficking. Risk varies sharply between neighbourhoods of Tegucigalpa and San Pedro Sula, so
  use a driver who knows them. Do not travel between cities after dark.
threats:
  - topic: Gang violence
    text: >-
      Killings and extortion are worst in San Pedro Sula, Choloma, La Lima and La Ceiba, and in
      the northern trafficking departments. States of emergency give security forces wide powers
      to search and detain.
  - topic: Express kidnapping
    text: Gangs and rogue taxi drivers in the cities force victims to withdraw cash.
  - topic: Hurricanes and earthquakes
    text: >-
      Storms between May and November cause floods and landslides, and some roads have not been
      repaired since 2020. Earthquakes also occur.
  - topic: Landmines
    text: Unmarked minefields remain near the Nicaraguan border.
crime: >-
  Armed street robbery happens in daylight, often from motorcycles, and people who resist have
  been killed. Carry a little cash to hand over, and use cash machines inside shopping centres.
  Criminals sometimes pose as police; a real checkpoint has a police vehicle, green cones and five
  or more officers.
civilUnrest: >-
  Protests in Tegucigalpa, San Pedro Sula and La Ceiba can slide into looting, and roads and
  airports may be blocked. Foreigners who take part can be detained or deported.
transport: >-
  Avoid public buses, which are often held up. Use hotel or radio taxis, and keep to main highways
  with the doors locked. Vehicles have been attacked around Tela, La Ceiba, Trujillo and El
  Progreso.
regionalWarnings:
  - area: Gracias a Dios department
    reason: crime
    score: 4
    governments: [us]
  - area: Gracias a Dios, Olancho, Yoro and Colón departments, except the city of Trujillo
    reason: drug trafficking and violence
    score: 3
    governments: [canada]
  - area: >-
      The cities of Choloma and Choluteca, and Comayagüela except Toncontín airport and its main
      access roads
    reason: gang violence and crime
    score: 3
    governments: [canada]
  - area: >-
      The Chamelecón, Cofradía and Rivera Hernández districts of San Pedro Sula, and El Planeta in
      La Lima
    reason: gang violence
    score: 3
    governments: [canada]
  - area: >-
      Within 20 km of Guatemala, except Copán Ruinas, the El Florido crossing and the CA-11
      leading to it
    reason: gang violence and crime
    score: 3
    governments: [canada]
  - area: >-
      Within 20 km of El Salvador, except the CA-1 to El Amatillo, the CA-4 to El Poy and the
      RN-112 from Palmerola airport
    reason: gang violence and crime
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Use Spanish and titles such as Licenciado, Ingeniero or Abogada.
    - San Pedro Sula is the industrial centre and dresses less formally than Tegucigalpa.
    - Start with personal conversation, and confirm a polite yes in writing.
  social:
    - Hondurans proudly call themselves catrachos.
    - Football is a safer subject than politics or gangs.
    - Ten per cent is the usual restaurant tip.
