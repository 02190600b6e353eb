geonamesId: 2210247
overview: >-
  Tripoli is the seat of Libya's western government, the central bank and the National Oil
  Corporation. Different militias control different districts, and they fought in the city in 2022,
  2023 and May 2025.
businessDistricts: >-
  Offices and the few business hotels are near the seafront, around Tripoli Tower and the Dhat El
  Imad towers, and west in Hay al-Andalus.
areasToAvoid: >-
  Fighting with heavy weapons can start in any district, so take daily advice from your security
  provider. Keep away from militia bases and the coast road to Zawiyah.
crime: >-
  Armed robbery, carjacking and kidnapping are common, and armed groups have detained foreigners.
  Carry your passport and vary your routes and times.
protestSites: >-
  Martyrs' Square, Algeria Square and the prime minister's offices draw crowds, often on Fridays.
  Protests can end in violence.
airportTransfer: >-
  Flights use Mitiga, just east of the centre, and can be cancelled suddenly; Tripoli International
  has been closed since 2014. Be met by your security team.
transport: >-
  Move only by day in pre-arranged secure vehicles. Leaving the city needs official permission, and
  fuel queues can be long.
seasons: >-
  Summers are very hot and bring power cuts. The dusty ghibli wind blows mostly in spring, and
  winter rain can flood streets.
