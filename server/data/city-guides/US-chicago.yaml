geonamesId: 4887398
overview: >-
  Chicago is the business capital of the Midwest, with futures exchanges, head offices and large
  trade shows. Its gun violence is concentrated well away from the main business areas.
businessDistricts: >-
  Offices are in the Loop, the West Loop and Fulton Market, and hotels in River North and along
  North Michigan Avenue. Conventions are at McCormick Place.
areasToAvoid: >-
  Shootings are most frequent in parts of the West and South sides, including Garfield Park, North
  Lawndale and Englewood. Go door to door by car if you have business there.
crime: >-
  Phone theft and robbery occur downtown and on the Red and Blue lines, mostly late at night. Never
  hand your phone to someone asking for a donation.
protestSites: >-
  Rallies gather at Federal Plaza, Daley Plaza and Grant Park, and marches follow Michigan Avenue.
airportTransfer: >-
  The Blue Line runs from O'Hare to the Loop in about 45 minutes, and the Orange Line from Midway in
  about 30. A taxi from O'Hare can take 90 minutes at peak times.
transport: >-
  The L takes contactless cards and works well by day. Use a taxi, Uber or Lyft late in the evening.
seasons: >-
  Snow and severe cold from December to February cancel many flights. Summer thunderstorms also
  cause delays, and occasionally tornado warnings.
