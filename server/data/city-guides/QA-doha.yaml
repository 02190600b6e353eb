geonamesId: 290030
overview: >-
  Doha is Qatar's capital, the centre of its gas industry and a major air hub. The country was
  struck during the regional conflict in 2026, and the UK warned in January 2027 that fighting could
  escalate again. Follow official alerts and learn where your hotel's shelter is.
businessDistricts: >-
  Ministries, energy firms and hotels are in West Bay. Newer offices are in Msheireb Downtown and
  Lusail.
areasToAvoid: >-
  Keep away from military sites, including Al Udeid air base, and from energy facilities and places
  linked to the US. Do not photograph them.
crime: >-
  Street crime is rare. Legal trouble over alcohol, swearing, photographs or social media posts is a
  greater risk.
protestSites: >-
  Demonstrations are rare and need a permit. Approved rallies have been held at the Imam Muhammad
  ibn Abd al-Wahhab Mosque after Friday prayers.
airportTransfer: >-
  Hamad airport is about 20 minutes from West Bay by taxi and is on the metro's Red Line. Airspace
  can close suddenly, so confirm your flight before setting out.
transport: >-
  Use the metro, Karwa taxis or Uber. Traffic is fast and aggressive, so cross only at signals.
seasons: >-
  From June to September it is humid and often above 40°C, and dust storms can delay flights.
  November to March is mild, with rare downpours that flood roads.
