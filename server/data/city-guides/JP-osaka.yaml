geonamesId: 1853909
overview: >-
  Osaka is the commercial centre of western Japan, strong in pharmaceuticals, electronics and
  trading. Kyoto and Kobe are each about half an hour away by train.
businessDistricts: >-
  Offices and hotels are concentrated in Umeda, on Nakanoshima and along Midosuji through
  Yodoyabashi and Honmachi. Trade fairs are held at Intex on the bay.
areasToAvoid: >-
  Avoid touts in the Minami nightlife area around Dotonbori and Soemoncho. The Airin and Tobita
  quarters of Nishinari are best avoided at night, and photography is unwelcome there.
crime: >-
  Crime is low, with occasional pickpocketing in crowds around Namba. Check prices before entering
  a bar and keep your card in sight.
protestSites: >-
  Demonstrations are small and peaceful. They usually gather near City Hall on Nakanoshima or in
  Utsubo Park and march along Midosuji.
airportTransfer: >-
  From Kansai International, take the Haruka train to Osaka or Shin-Osaka station, or the Nankai
  Rapi:t to Namba. Most domestic flights use Itami, about 30 minutes away by bus.
transport: >-
  The Midosuji subway line links the Shinkansen at Shin-Osaka with Umeda and Namba. ICOCA and
  Suica cards both work, and people stand on the right of escalators.
seasons: >-
  July to September is extremely hot and humid. Typhoons can close the bridge to Kansai airport,
  and low-lying bay districts are exposed to storm surges and tsunamis.
