geonamesId: 344979
overview: >-
  Addis Ababa hosts the African Union and the UN Economic Commission for Africa, and is a major
  airline hub. It is much more stable than the regions around it. At about 2,400 metres, the
  altitude can be tiring at first.
businessDistricts: >-
  Most business hotels are in Bole, near the airport, or in Kazanchis beside the UN compound. Bank
  headquarters cluster near Mexico Square, north of the African Union.
areasToAvoid: >-
  Robberies of foreigners have increased in Bole Medhanealem, Bole Atlas, Meskel Square, Yeka
  Hills and Entoto. Do not drive out into surrounding Oromia without security advice, because of
  kidnapping and armed clashes.
crime: >-
  Groups of youths jostle, spit or spill something to cover pickpocketing, and some muggers use
  knives or choke holds. Do not walk after dark, and keep phones away from open car windows.
protestSites: >-
  Meskel Square is the main site for rallies and for festival crowds. Expect checkpoints and road
  closures during African Union summits, and possible internet cuts during unrest.
airportTransfer: >-
  Bole International Airport is a short drive from the main hotels, most of which run shuttles.
  Watch for bag snatchers outside, and allow time for extra security checks on departure.
transport: >-
  Use a hotel car or the Ride or Feres apps. Avoid minibuses and blue and white taxis, and allow
  for delays caused by fuel shortages.
seasons: >-
  Days are mild all year and nights are cool. Heavy rain from June to September floods streets and
  slows traffic.
