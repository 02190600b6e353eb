geonamesId: 1275339
overview: >-
  Mumbai is India's financial capital, home to the central bank and both main stock exchanges. It
  is long and congested, so stay in the district where you will work.
businessDistricts: >-
  Banks and multinationals are in Bandra Kurla Complex, Lower Parel and Worli, and older
  institutions in Fort and Nariman Point. Andheri and Powai are convenient for the main airport.
areasToAvoid: >-
  Avoid Kamathipura and empty beaches at night, and enter informal settlements only with a local
  host. Stations and festival crowds can become dangerous crushes.
crime: >-
  Pickpocketing on trains and overcharging around Colaba and the Gateway of India are the usual
  problems. Large hotels screen all visitors because of the terrorist threat.
protestSites: >-
  Rallies are held at Azad Maidan and Shivaji Park. A bandh, or the Ganesh Chaturthi processions
  in August or September, can close roads across the city.
airportTransfer: >-
  Check whether you land at Chhatrapati Shivaji Maharaj airport, near Bandra Kurla Complex, or at
  Navi Mumbai, across the harbour. Use a hotel car, prepaid taxi or app pickup point.
transport: >-
  Use a hired driver, Uber or Ola. Metro line 3 links the main airport, Bandra Kurla Complex and
  the south; avoid suburban trains at rush hour.
seasons: >-
  The monsoon from June to September floods roads and railways and delays flights, especially at
  high tide. April, May and October are hot and very humid.
