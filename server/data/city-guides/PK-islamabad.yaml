geonamesId: 1176615
overview: >-
  Islamabad is Pakistan's capital and has a heavy security presence. Suicide bombers still killed 12
  people at the district courts in November 2025 and at least 36 at a mosque in February 2026.
  Political marches can seal the city off.
businessDistricts: >-
  Companies line Jinnah Avenue in the Blue Area, and ministries and the Diplomatic Enclave are in
  and beside the Red Zone. Visitors mostly stay there or in sectors F-6 and F-7.
areasToAvoid: >-
  Avoid the Red Mosque (Lal Masjid) and crowded markets. Take care in sectors I-8 to I-11 and
  further west, where security forces have raided suspected militants.
crime: >-
  Phone theft and bag snatching are the usual crimes. Carry photo ID for checkpoints and do not
  photograph official buildings.
protestSites: >-
  Protests focus on D-Chowk, the Press Club, Aabpara Market and the Faizabad interchange. The
  authorities block roads with containers and may cut mobile data.
airportTransfer: >-
  The airport is about 30 km south-west, along the Srinagar Highway. Book a hotel or company car and
  check for road closures first.
transport: >-
  Use a pre-arranged driver. Avoid public transport, including the Metro Bus to Rawalpindi.
seasons: >-
  June can pass 40°C, and the monsoon brings flash floods from July to September. Winter fog delays
  flights and closes the motorway to Lahore.
