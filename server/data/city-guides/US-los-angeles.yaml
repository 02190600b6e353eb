geonamesId: 5368361
overview: >-
  Los Angeles is the centre of the US entertainment industry and a major port and aerospace hub.
  Distances are long, so stay near your meetings.
businessDistricts: >-
  Law and finance are Downtown and in Century City. Studios are in Burbank, Hollywood and Culver
  City, and technology and aerospace firms in Santa Monica, Playa Vista and El Segundo.
areasToAvoid: >-
  Avoid Skid Row, just east of Downtown's offices, at any hour. Take care at MacArthur Park, on
  Hollywood Boulevard and on the Venice boardwalk after dark.
crime: >-
  Car break-ins are common. Robbers have followed people wearing costly watches from restaurants and
  shops, so keep valuables out of sight.
protestSites: >-
  Protests gather Downtown at City Hall, Pershing Square and the federal buildings, and at the
  Federal Building in Westwood. They sometimes spill on to freeways.
airportTransfer: >-
  At LAX, taxis and app cars leave from a designated pickup area, so follow the signs. The FlyAway
  bus runs to Union Station. Allow 45 to 90 minutes for Downtown.
transport: >-
  Most visitors drive or use Uber or Lyft, and the 405, 10 and 101 freeways jam for hours each day.
  The Metro is useful on a few routes but best avoided late at night.
seasons: >-
  Dry Santa Ana winds drive wildfires from autumn into January, so heed evacuation alerts. Winter
  rain causes mudslides below burnt hills, and earthquakes can come at any time.
