geonamesId: 1796236
overview: >-
  Shanghai is mainland China's financial centre and the base of many multinationals. It has little
  violent crime, but consultancies and due diligence firms face official scrutiny.
businessDistricts: >-
  Finance is in Lujiazui in Pudong. Other offices are around West Nanjing Road and Xintiandi, and
  the national exhibition centre is at Hongqiao.
areasToAvoid: >-
  No district needs avoiding. Ignore touts on East Nanjing Road, the Bund and People's Square.
crime: >-
  Invitations to tea, a bar or a massage can end in a vast card bill backed by threats. Note the
  address and get a police report for your card issuer.
protestSites: >-
  There are no tolerated protest sites. Leave any gathering without filming, as onlookers can be
  detained.
airportTransfer: >-
  From Pudong airport, take the Maglev to Longyang Road or allow about an hour by taxi from the
  official rank. Hongqiao airport is closer and adjoins the high-speed railway station.
transport: >-
  The metro is signed in English, and DiDi works inside Alipay. You need your passport for intercity
  trains. Watch for silent electric scooters on pavements.
seasons: >-
  The rains of June and early July give way to severe humid heat. Typhoons, likeliest from July to
  September, can stop flights and trains.
