geonamesId: 160263
overview: >-
  Dar es Salaam is Tanzania's main port and commercial centre, although ministries have moved to
  Dodoma. Street robbery is common, so travel by booked car.
businessDistricts: >-
  Banks and offices are in the centre around Kivukoni and Ohio Street, and along Ali Hassan Mwinyi
  Road. Many foreigners stay on the Msasani peninsula, in Masaki and Oyster Bay.
areasToAvoid: >-
  Do not walk on Toure Drive or Coco Beach, where foreigners are targeted. Take care in Kariakoo
  market, at the ferry and bus terminals, and in the centre after dark.
crime: >-
  Thieves snatch bags from moving vehicles, so never wear a strap across your chest. Unlicensed
  drivers and friendly strangers have abducted visitors and forced them to withdraw cash.
protestSites: >-
  Crowds tend to form along Morogoro Road, including at Ubungo and Magomeni, and in Kariakoo. Unrest
  can bring roadblocks and internet cuts, and filming it is illegal.
airportTransfer: >-
  Julius Nyerere International Airport is about 12 km from the centre, but the drive can exceed an
  hour. Book a hotel car and check the driver's ID.
transport: >-
  Use hotel taxis, or an app car whose plate matches and that has no other passenger. Avoid dala
  dalas, bajajis and boda-bodas. Buy Zanzibar ferry tickets from the operator, not from touts.
seasons: >-
  It is hot and humid all year. Rains from March to May, and again late in the year, flood main
  roads, especially at Jangwani.
