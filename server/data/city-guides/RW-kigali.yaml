geonamesId: 202061
overview: >-
  Kigali is Rwanda's capital and a regional conference centre. It is clean, hilly and closely
  policed, with little violent crime.
businessDistricts: >-
  Banks are in the Nyarugenge centre, beside the hotels of Kiyovu. Ministries and embassies are in
  Kacyiru and Kimihurura, near the Kigali Convention Centre.
areasToAvoid: >-
  Military zones can be unlit and unsigned, so do not wander through quiet areas at night. Watch
  your belongings at Nyabugogo bus station and Kimironko market.
crime: >-
  Pickpocketing, bag snatching and theft from cars are the usual crimes, and homes are sometimes
  burgled. Take a car after dark.
protestSites: >-
  Protests need a permit and are very rare. Summits close roads around the Convention Centre far
  more often.
airportTransfer: >-
  Kigali International Airport at Kanombe is about 20 to 30 minutes from the centre by hotel car or
  airport taxi. Allow time for the vehicle search at the gate when you leave, and pack no plastic
  bags or vapes.
transport: >-
  Use licensed car taxis, such as Yego, instead of motorbikes. Main roads close on the mornings of
  the first and third Sundays, and most services stop on the last Saturday morning of the month.
seasons: >-
  It is mild all year. Rain from February to May and September to December causes floods and
  landslides, peaking in April, and water can run short from June to September.
