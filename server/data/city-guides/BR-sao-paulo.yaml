geonamesId: 3448439
overview: >-
  São Paulo is Brazil's financial and corporate capital. Armed theft reaches its best districts and
  traffic is severe, so stay close to your meetings.
businessDistricts: >-
  Finance is on Avenida Faria Lima and in Itaim Bibi and Vila Olímpia. Other offices and hotels are
  on Avenida Paulista and around Berrini.
areasToAvoid: >-
  Avoid the old centre after dark, especially Sé, República, Luz station and Praça Princesa Isabel.
  Do not enter favelas such as Paraisópolis.
crime: >-
  Armed motorcyclists take phones and watches from pedestrians and cars in traffic, including on
  Paulista and in Pinheiros. Wait for rides indoors and never resist. Spirits containing methanol
  have been sold in the state.
protestSites: >-
  Most rallies fill Avenida Paulista outside the MASP museum. Largo da Batata and Praça da Sé are
  also used.
airportTransfer: >-
  Guarulhos is one to two hours from the business districts; use a booked driver or the official
  taxi desk, with laptops in the boot. Congonhas, for domestic flights, is much closer.
transport: >-
  Use Uber, 99 or registered taxis with the windows shut. The metro is a reasonable daytime option
  if you guard your phone, but avoid buses.
seasons: >-
  Afternoon storms from October to April flood roads, cut power and delay flights at Congonhas.
  Winter is mild and dry.
