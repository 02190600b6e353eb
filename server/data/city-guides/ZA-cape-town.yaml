geonamesId: 3369157
overview: >-
  Cape Town is the seat of Parliament and a centre for finance, technology and conferences. The
  visitor districts are patrolled, but violent crime is severe in the townships and on roads near
  the airport.
businessDistricts: >-
  Offices and hotels are in the city centre, on the Foreshore by the convention centre, and at the
  V&A Waterfront. Others are in Century City and Claremont.
areasToAvoid: >-
  Stay out of Nyanga, Khayelitsha, Philippi and the rest of the Cape Flats unless professionally
  escorted. Walkers have been mugged on Lion's Head, Signal Hill and Table Mountain, so go in a
  group at busy times.
crime: >-
  Muggings and card scams occur in the centre, particularly around Long Street at night. Ignore
  anyone who tries to lead you to an ATM.
protestSites: >-
  Marches head for Parliament and the Grand Parade. Township protests and minibus taxi strikes can
  block the N2.
airportTransfer: >-
  Book a transfer and travel in daylight. Keep to the N2 and M3 and use Airport Approach Road at
  exit 16, never the R300 or Borcherds Quarry Road, whatever your satnav says.
transport: >-
  Use Uber or a hotel car. MyCiTi buses are reasonable in the centre and along the Atlantic
  Seaboard, but avoid Metrorail and minibus taxis.
seasons: >-
  Storms from May to September flood roads. Summer brings strong south-easterly winds and mountain
  fires, and droughts can lead to water restrictions.
