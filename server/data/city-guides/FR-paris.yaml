geonamesId: 2988507
overview: >-
  Paris is the seat of French government and of nearly all the country's largest companies. Armed
  patrols and bag checks are routine because of the terrorist threat.
businessDistricts: >-
  Corporate towers are at La Défense, to the west. Finance, law and luxury firms occupy the 8th,
  9th and 2nd arrondissements, and trade fairs use Porte de Versailles and Villepinte.
areasToAvoid: >-
  Be careful late at night around Gare du Nord, Barbès, Stalingrad and Porte de la Chapelle.
  Serious assaults have occurred on RER lines B and D, so avoid empty carriages.
crime: >-
  Gangs pick pockets and snatch phones on the Métro, at mainline stations and at the main sights.
  Walk on past anyone with a petition, a bracelet or a ring they claim to have found.
protestSites: >-
  Marches usually link Place de la République, Bastille and Nation, and trouble also breaks out on
  the Champs-Élysées. Police close nearby stations and use tear gas.
airportTransfer: >-
  RER B runs from Charles de Gaulle and Métro line 14 from Orly. Official taxis charge fixed fares
  to the city from the marked ranks; anyone offering a ride inside the terminal is unlicensed.
transport: >-
  The Métro and RER are quickest, and the driverless lines 1, 4 and 14 normally run during
  strikes. G7, Uber and Bolt supply cars. Keep your ticket until you exit.
seasons: >-
  Summer heatwaves are uncomfortable, as many buildings and trains lack air conditioning, and
  business pauses in August. Winters are damp, with occasional snow or Seine floods.
