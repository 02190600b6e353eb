geonamesId: 2660646
overview: >-
  Geneva is a centre of diplomacy, private banking and commodity trading. Violence is rare, but
  theft from travellers has been increasing.
businessDistricts: >-
  The UN and other agencies surround Place des Nations. Banks are on the left bank around Rue du
  Rhône, and Palexpo is beside the airport.
areasToAvoid: >-
  Take more care late at night in Les Pâquis, around Cornavin station and in the lakeside parks.
crime: >-
  Bags disappear at the airport, at Cornavin and on trains to and from the city. Be wary of a
  stranger who bumps you or asks for directions, and keep expensive watches covered.
protestSites: >-
  Demonstrations are frequent at Place des Nations, and marches cross the Mont Blanc bridge or
  gather at Plainpalais. Summits can close roads and French border crossings.
airportTransfer: >-
  Trains reach Cornavin in about seven minutes. Taxis wait at the official rank outside arrivals.
transport: >-
  Hotels give guests a free pass for trams, buses and lake shuttles. Carry your passport if a
  journey crosses into France.
seasons: >-
  Winter brings low cloud, the cold bise wind and crowds of skiers at the airport at weekends.
  Summer has heatwaves and thunderstorms.
