sources:
  canada: 2026-09-10
  uk: 2026-07-22
  us: 2026-10-22
summary: >-
  Israel can come under missile, rocket or drone attack with little warning, and in January 2027 the
  UK reported new strikes in the region and began registering its nationals here. Install the Home
  Front Command app, find the shelter wherever you stay or work, and keep a second way out, since
  flights stop and borders can close. Gaza and the West Bank are covered under Palestine.
threats:
  - topic: Missiles and drones
    text: >-
      Fire from Iran, Lebanon, Yemen or Gaza can reach most of the country, and interceptions
      scatter shrapnel. When a siren sounds, go to a protected room or a windowless stairwell.
      Filming or posting military activity or damage can bring severe penalties.
  - topic: Terrorism
    text: >-
      Shootings, stabbings and car rammings have killed people in Jerusalem, Tel Aviv, Jaffa and
      Haifa. Buses, bus stops and the gates of Jerusalem's Old City are recurring targets.
  - topic: Border areas
    text: >-
      The frontiers with Gaza, Lebanon, Syria and Egypt see military operations, and some minefields
      are unfenced.
  - topic: Earthquakes
    text: >-
      The country is seismically active, so read your hotel's earthquake instructions along with its
      shelter plan.
crime: Ordinary crime is fairly low. Watch your belongings on beaches and in busy tourist areas.
civilUnrest: >-
  Large political demonstrations are most likely on Thursday and Saturday evenings and have blocked
  access to Ben Gurion Airport. Clashes can follow Friday prayers around Jerusalem's Old City.
transport: >-
  Taxis are reliable and a better choice than buses, which have been attacked. Do not drive into
  ultra-Orthodox districts between Friday sunset and Saturday night, as cars are stoned.
regionalWarnings:
  - area: >-
      Land near the Gaza Strip, within 11.3 km for the US, 10 km for Canada and 500 m for the UK
    reason: rocket fire and military activity
    score: 4
    governments: [canada, uk, us]
  - area: Within 5 km of Lebanon
    reason: military operations
    score: 4
    governments: [canada]
  - area: The north, beyond the line of Routes 85, 90 and 87
    reason: armed conflict
    score: 4
    governments: [us]
  - area: >-
      The north, beyond Route 89 from Nahariya to Dalton, a line east from there to Route 91, and
      Route 91 across the occupied Golan Heights, except those two roads
    reason: risk of renewed hostilities
    score: 4
    governments: [uk]
  - area: The Golan Heights east of Highway 98
    reason: military activity
    score: 4
    governments: [canada]
  - area: >-
      Sheba'a Farms, Ghajar, and land within 500 m of the Golan separation zone
    score: 4
    governments: [uk]
  - area: Within 2.4 km of Egypt, except at the Taba crossing
    reason: armed conflict
    score: 4
    governments: [us]
  - area: Jerusalem
    reason: volatile regional security
    score: 3
    governments: [canada]
    cities: [Jerusalem]
emergencyNumbers:
  - service: Police
    number: '100'
  - service: Ambulance
    number: '101'
  - service: Fire
    number: '102'
  - service: Home Front Command
    number: '104'
etiquette:
  business:
    - >-
      The week runs from Sunday to Thursday, and little happens during the autumn holidays or
      Passover.
    - Expect first names, casual dress and very direct argument.
    - Observant Jews and Muslims may not shake hands with the opposite sex.
  social:
    - Ask whether guests keep kosher before choosing a restaurant.
    - Do not phone observant contacts during Shabbat.
    - Many people have been personally affected by the wars, so listen before offering opinions.
