geonamesId: 756135
overview: >-
  Warsaw is Poland's capital and its centre of finance and business services.
businessDistricts: >-
  Offices and hotels are in Śródmieście and around Rondo Daszyńskiego in Wola. Służewiec, in
  Mokotów, has business parks near the airport.
areasToAvoid: >-
  Take more care late at night around Warszawa Centralna station and in the side streets of
  Praga-Północ. Ignore touts for clubs around Nowy Świat.
crime: >-
  Pickpockets work stations, the Old Town and crowded buses. Some clubs spike drinks and run up
  large card charges.
protestSites: >-
  Protests gather at the Sejm, the Presidential Palace and the prime minister's office on Aleje
  Ujazdowskie. The Independence March closes the centre on 11 November.
airportTransfer: >-
  Chopin airport is about 10 km from the centre, with trains and an official taxi rank. Modlin, used
  by budget airlines, is about 40 km north.
transport: >-
  The metro and trams are quick; validate your ticket as you start. Choose taxis that show a company
  name and rate card, and check the driver and plate of any app car.
seasons: >-
  Snow, ice and smog occur from December to February. Summer thunderstorms can briefly flood streets.
