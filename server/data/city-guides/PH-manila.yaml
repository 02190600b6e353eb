geonamesId: 1701668
overview: >-
  Manila is the capital, but most business is done in neighbouring cities of Metro Manila. Traffic
  is severe, so stay close to your meetings.
businessDistricts: >-
  Makati, Bonifacio Global City and Ortigas hold most head offices and business hotels. Convention
  venues are in the Bay Area of Pasay.
areasToAvoid: >-
  Avoid Tondo, and guard your belongings in Quiapo and Divisoria. Take care at night in Ermita,
  Malate and the bar streets of Poblacion.
crime: >-
  Pickpocketing and card skimming are frequent, and robbers may be armed. Refuse food, drink or
  outings offered by friendly strangers, who may drug you.
protestSites: >-
  Rallies gather at Mendiola near Malacañang Palace, Rizal Park, the US Embassy and the People Power
  Monument on EDSA. Foreigners who attend risk deportation.
airportTransfer: >-
  Ninoy Aquino airport's terminals are far apart, so check which is yours. Take a hotel car, Grab or
  an official airport taxi, and allow an hour to Makati at busy times.
transport: >-
  Use Grab or a hotel car with the doors locked. Avoid jeepneys and city buses, where hold-ups occur.
seasons: >-
  Typhoons and monsoon rain from June to November flood roads and cancel flights. April and May are
  hottest, and the city shuts for the end of Holy Week.
