geonamesId: 1277333
overview: >-
  Bengaluru is India's main centre for software, start-ups and aerospace. Traffic is the chief
  obstacle, and a short trip can take over an hour.
businessDistricts: >-
  Technology parks line the Outer Ring Road and fill Whitefield, Electronic City and Manyata in
  the north. Central offices and hotels are around MG Road and UB City.
areasToAvoid: >-
  Take care at night around the Majestic bus and railway stations and KR Market. Avoid the New
  Year's Eve crowds on MG Road and Brigade Road, and big sporting celebrations.
crime: >-
  Phone snatching, card fraud and overcharging by auto-rickshaws are the usual problems. Women
  should use a tracked cab after dark.
protestSites: >-
  Protests are directed to Freedom Park. Disputes over Cauvery river water or the Kannada language
  can bring a bandh that shuts offices and transport.
airportTransfer: >-
  Kempegowda International Airport is about 35 km north, and the drive takes one to two hours or
  more. Use a hotel car, the official taxi and app ranks, or a Vayu Vajra bus.
transport: >-
  Namma Metro avoids the jams and reaches Whitefield. Elsewhere use a hired driver, Uber or Ola.
seasons: >-
  The climate is moderate, with the hottest weather and water shortages from March to May. Storms
  between May and October flood parts of the Outer Ring Road.
