geonamesId: 745044
overview: >-
  Istanbul is Türkiye's commercial capital, spread over both sides of the Bosphorus. Group meetings
  by shore, and be prepared for protests, a terrorist incident or an earthquake.
businessDistricts: >-
  Head offices are in Levent, Maslak and Şişli on the European side, and around the finance centre
  in Ataşehir on the Asian side. Many business hotels are in Beşiktaş and near Taksim.
areasToAvoid: >-
  Avoid Tarlabaşı, Dolapdere and the back streets of Aksaray at night. Do not linger outside
  consulates, courts or police stations, which have been attacked.
crime: >-
  Pickpockets work Sultanahmet, the Grand Bazaar, İstiklal Avenue and the T1 tram. A friendly
  stranger who suggests a bar is setting up an extortionate bill. Drink spirits only at reputable
  venues.
protestSites: >-
  Protests centre on Taksim Square, İstiklal Avenue, Saraçhane, Kadıköy and the Israeli consulate in
  Levent. Police close stations and use tear gas, notably on 1 May.
airportTransfer: >-
  Istanbul Airport is on the M11 metro to Gayrettepe, and Sabiha Gökçen is on the M4 to Kadıköy. By
  road, allow 60 to 90 minutes or more from either. Hostilities in the Middle East may disrupt
  flights, so reconfirm yours.
transport: >-
  The metro, Marmaray and ferries avoid the bridge traffic and all take the Istanbulkart. Book taxis
  with BiTaksi or Uber, and check that the meter is running.
seasons: >-
  Winter wind, fog and occasional snow stop ferries and delay flights. Summers are hot and humid,
  and downpours can cause flash floods.
