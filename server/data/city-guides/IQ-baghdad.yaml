geonamesId: 98182
overview: >-
  Baghdad is where Iraq's ministries and state companies award contracts. Foreign visitors face
  kidnapping, militia attack and missile or drone strikes, and need professional security
  throughout.
businessDistricts: >-
  Government offices and several embassies are in the International Zone, also called the Green
  Zone. Companies and guarded hotels are mainly in Karrada, Jadriya and Mansour.
areasToAvoid: >-
  Do not enter Sadr City. Keep away from military and militia sites and US-linked premises, and
  limit time at banks, restaurants and malls.
crime: >-
  Militias and gangs abduct foreigners, and fake checkpoints are one of their methods. Keep your
  schedule private and vary your routes.
protestSites: >-
  Crowds gather in Tahrir Square and at the bridges and gates of the International Zone. Security
  forces have used live fire, and curfews come without warning.
airportTransfer: >-
  Baghdad International Airport and its road can close with little notice. Have your security
  provider meet you, and allow several hours for the checkpoints on departure.
transport: >-
  Travel only with a vetted security driver, by day, and carry your passport for checkpoints. Do
  not use street taxis or buses.
seasons: >-
  Summer heat can reach 50°C and strains the power supply. Dust storms ground flights, and the
  Ashura and Arba'een pilgrimages close main roads.
