geonamesId: 2158177
overview: >-
  Melbourne is home to major banks, miners and pension funds. It is a low-risk city where big
  sporting events fill the hotels.
businessDistricts: >-
  Offices line Collins Street and extend into Docklands, Southbank and St Kilda Road. The convention
  centre is at South Wharf.
areasToAvoid: >-
  Take more care late at night around the King Street clubs, the Flinders Street end of Elizabeth
  Street and Fitzroy Street in St Kilda.
crime: >-
  Theft from cars and unattended bags are the main problems, with some alcohol-fuelled assaults at
  weekends.
protestSites: >-
  Rallies gather at the State Library and Parliament House, often at weekends, and halt trams on
  Swanston and Bourke streets.
airportTransfer: >-
  Tullamarine has no railway. SkyBus runs to Southern Cross station in 30 to 40 minutes, or use the
  taxi rank and ignore touts.
transport: >-
  Trams are free in the central zone; beyond it you must tap on. Watch for trams when crossing, and
  learn the hook turn before driving in the centre.
seasons: >-
  Weather can change sharply within a day. Summer brings spells above 40°C and bushfire smoke, and
  spring storms can trigger severe asthma.
