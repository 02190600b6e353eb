geonamesId: 1174872
overview: >-
  Karachi is Pakistan's largest city, main port and financial centre. Armed crime is common, and
  terrorists have attacked the Stock Exchange and the Chinese Consulate.
businessDistricts: >-
  Banks are on I. I. Chundrigar Road, with other offices in Clifton, DHA and along Shahrah-e-Faisal.
  The main guarded hotels are around Club Road.
areasToAvoid: >-
  Avoid Lyari, Orangi Town, Malir and Quaidabad. Keep to the southern districts and the airport
  road, and be more careful after Friday prayers.
crime: >-
  Armed motorcyclists take phones and cash at traffic lights and may shoot if resisted. Carjacking
  and kidnapping also occur.
protestSites: >-
  Rallies gather at the Karachi Press Club and Numaish Chowrangi on M. A. Jinnah Road. Strikes and
  sit-ins can block Shahrah-e-Faisal and turn violent.
airportTransfer: >-
  Jinnah airport is about 15 km east of the main hotels. Have a driver you can identify meet you and
  keep to Shahrah-e-Faisal. A suicide attack near the airport killed four people in October 2024.
transport: >-
  Use a low-profile car and vetted driver from your host, and vary your timings. Avoid buses,
  rickshaws and street taxis.
seasons: >-
  Heatwaves are likeliest in May and June. Monsoon rain from July to September can flood main roads
  and cut power.
