geonamesId: 5128581
overview: >-
  New York is the financial and media capital of the United States. Manhattan's business areas are
  busy and generally safe until late.
businessDistricts: >-
  Most head offices and hotels are in Midtown and Hudson Yards, and the exchanges are in the
  Financial District. Technology firms cluster in Chelsea and Flatiron.
areasToAvoid: >-
  Stay out of parks late at night, and be alert around Penn Station and the Port Authority Bus
  Terminal in the small hours. Avoid empty subway carriages.
crime: >-
  Phone snatching and pickpocketing happen in Times Square and on the subway. Refuse anything that a
  street seller presses into your hand, and stand back from platform edges.
protestSites: >-
  Protests gather at Union Square, Foley Square, Washington Square Park, Times Square and the United
  Nations. Marches sometimes block bridges.
airportTransfer: >-
  From JFK, take the AirTrain to Jamaica and the Long Island Rail Road; from Newark, use NJ Transit
  to Penn Station. LaGuardia has no rail link. Use the official taxi rank and ignore drivers who
  approach you.
transport: >-
  The subway runs all night, takes contactless cards and usually beats a car. Yellow cabs, Uber and
  Lyft are licensed.
seasons: >-
  Snowstorms from December to March and summer thunderstorms cancel flights, and cloudbursts can
  flood the subway. The UN General Assembly closes much of Midtown East in late September.
