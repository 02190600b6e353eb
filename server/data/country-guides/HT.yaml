sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-07-09
summary: >-
  Armed gangs hold most of Port-au-Prince and fight over the highways out of it, and kidnapping is
  a danger everywhere. The capital's airport has no regular international flights, and aircraft
  there have been shot at; Cap-Haïtien is the best way out. Police, ambulances and embassies may
  be unable to reach you.
threats:
  - topic: Gang warfare
    text: >-
      Gangs, police and vigilantes clash frequently, above all in the capital and Artibonite. A
      state of emergency is in force and curfews can be imposed.
  - topic: Kidnapping
    text: >-
      Gunmen stop cars and buses at improvised barriers and seize Haitians and foreigners alike,
      including aid workers. Most victims are freed for ransom, but some have been killed.
  - topic: Shortages
    text: Fuel, water and electricity often run out, and health care is very limited.
  - topic: Natural hazards
    text: >-
      Hurricanes threaten from June to November, and earthquakes, flash floods and landslides also
      occur.
crime: >-
  Armed robbery, carjacking, rape and home invasion are common. Robbers on motorbikes follow
  customers from banks. Crime rises before Christmas, Carnival and the start of the school year.
civilUnrest: >-
  Protests are frequent and can be violent. Barricades close roads across the country and have cut
  off the airport.
transport: >-
  Do not travel by road between Port-au-Prince, Cap-Haïtien and Les Cayes. Gangs run roadblocks on
  Route Nationale 2 between Martissant and Miragoâne. The land and sea borders with the Dominican
  Republic are closed, although the air border reopened in May 2026.
emergencyNumbers:
  - service: Police
    number: '122'
  - service: Ambulance
    number: '116'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Documents are in French, but Haitian Creole is what everyone speaks.
    - >-
      Ask whether a price is in gourdes, US dollars or Haitian dollars, which mean five gourdes
      each.
    - Let local partners choose the time and place, and accept late cancellations.
  social:
    - Greet people with bonjou in the morning and bonswa after midday.
    - Always ask before photographing anyone.
    - Treat Vodou as a religion, not a curiosity.
