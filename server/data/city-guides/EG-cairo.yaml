geonamesId: 360630
overview: >-
  Cairo is Egypt's centre of business and government, although many ministries have moved east to
  the New Administrative Capital. Distances are long and traffic is heavy, so stay near your
  meetings.
businessDistricts: >-
  Banks, embassies and large hotels line the Nile in Garden City, Downtown and Zamalek. Many
  multinationals are in New Cairo to the east or Smart Village to the west, and oil companies favour
  Maadi.
areasToAvoid: >-
  Avoid informal districts such as Manshiyat Naser without a local host. Touts are most persistent
  at the Giza pyramids and Khan el-Khalili, and photographing any police or military post can get
  you detained.
crime: >-
  Overcharging and bag snatching at tourist sites and on the metro are the usual problems. Women are
  often harassed in the street, more so on public holidays.
protestSites: >-
  Tahrir Square and the surrounding Downtown streets are heavily policed, especially on Fridays and
  around 25 January. Leave at once if a crowd forms.
airportTransfer: >-
  Cairo International Airport is in the north-east, beyond Heliopolis, and the drive to the Nile can
  exceed an hour. Book a hotel car and ignore drivers who approach you in arrivals. Check your
  flight first, as the regional conflict can upset schedules.
transport: >-
  Use a hired driver, Uber or Careem, and avoid microbuses. The metro bypasses the jams and has
  women-only carriages. Drivers do not stop for pedestrians.
seasons: >-
  June to September is very hot. Sandstorms in spring can cut visibility and delay flights, and rare
  winter downpours flood the roads.
