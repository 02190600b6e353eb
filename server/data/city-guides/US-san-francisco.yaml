geonamesId: 5391959
overview: >-
  San Francisco is a centre for technology and venture capital and the gateway to Silicon Valley.
  Theft from cars is the commonest problem, and a major earthquake is possible.
businessDistricts: >-
  Offices are in the Financial District, South of Market and Mission Bay. Hotels surround Union
  Square and the Moscone Center.
areasToAvoid: >-
  The Tenderloin, Sixth Street and the Civic Center end of Market Street have open drug use and lie
  close to the main hotels. Go around them, especially at night.
crime: >-
  Thieves break into parked cars within minutes, particularly hire cars at viewpoints, so leave
  nothing even in the boot. Hold on to laptops in cafés and phones near train doors.
protestSites: >-
  Marches run along Market Street between the Embarcadero and Civic Center Plaza. Protesters have
  blocked both the Bay Bridge and the Golden Gate Bridge.
airportTransfer: >-
  BART reaches downtown from San Francisco International in about 30 minutes. Taxis and app cars
  take 25 to 60 minutes, depending on traffic.
transport: >-
  Use BART and Muni in the city and Caltrain for Silicon Valley. Uber, Lyft and Waymo are easier
  than parking.
seasons: >-
  Summers are cool, and morning fog delays flights. Storms come from November to March, and wildfire
  smoke can drift in from August to October.
