geonamesId: 184745
overview: >-
  Nairobi is East Africa's main business hub and hosts a UN headquarters. Vehicle and bag checks
  at hotels, malls and offices are routine because of past terrorist attacks.
businessDistricts: >-
  Most international firms are in Westlands, Upper Hill and Kilimani. The UN and several embassies
  are in Gigiri, and ministries in the Central Business District.
areasToAvoid: >-
  Stay out of Kibera, Eastleigh, Mathare and Pangani. Take care in the Central Business District
  by day and avoid it on foot after dark.
crime: >-
  Phones are snatched through car windows and from passing motorbikes, and armed robbery and
  carjacking occur. Short kidnappings have involved taxi and app drivers, so check the plate and
  share your trip.
protestSites: >-
  Protests converge on Parliament, Kenyatta Avenue and Moi Avenue, and can close Thika Road and
  other approaches. Police have fired live rounds; take particular care around 25 June and 7 July.
airportTransfer: >-
  From Jomo Kenyatta International Airport, take a pre-booked car along the Nairobi Expressway or
  Mombasa Road. Carjacking is more likely on Airport South Road and Jogoo Road.
transport: >-
  Use a company driver, or Uber, Bolt or Little, with doors locked and windows up. Avoid matatus
  and boda bodas.
seasons: >-
  Rains from March to mid-June and in October and November flood roads and cause gridlock. July
  and August are cool and overcast.
