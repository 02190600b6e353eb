geonamesId: 1298824
overview: >-
  Yangon is Myanmar's largest city and commercial centre. It sees less fighting than other regions,
  but bombings occur and townships can be put under curfew at short notice.
businessDistricts: >-
  Offices are downtown around Sule Pagoda Road and north along Pyay and Kaba Aye Pagoda roads.
  Hotels cluster there and by Kandawgyi and Inya lakes.
areasToAvoid: >-
  Keep away from checkpoints, barracks and anything linked to the military, which are the usual
  targets of attacks. Avoid outer industrial townships such as Hlaing Tharyar, especially at night.
crime: >-
  Pickpocketing and bag snatching have increased, and foreigners have been mugged. Arbitrary arrest
  is a risk, so carry no political material on your devices.
protestSites: >-
  Past protests centred on Sule Pagoda, City Hall and Hledan junction. Security forces have killed
  demonstrators, so leave at once and take no pictures.
airportTransfer: >-
  The airport is in Mingaladon, about 15 km north of downtown. Book a hotel car, arrive by day and
  keep your passport ready for checkpoints.
transport: >-
  Use a company driver, a hotel car or a Grab taxi. Avoid buses, the circular railway and travel
  late at night.
seasons: >-
  The monsoon floods streets from May to October, with cyclones likeliest at its start and end.
  March and April are hottest, and the city closes for Thingyan in mid-April.
