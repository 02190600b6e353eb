geonamesId: 2240449
overview: >-
  Luanda is Angola's capital, main port and oil industry base. Violent robbery is common, and most
  international firms set strict movement rules for staff.
businessDistricts: >-
  Banks, oil companies and ministries are in Ingombota and along the Marginal, with embassies in
  Miramar. Many newer offices and hotels are in Talatona, to the south.
areasToAvoid: >-
  Stay out of the informal districts called musseques, including much of Cazenga and Sambizanga, and
  avoid crowded markets. Do not walk between the bars and restaurants of the Ilha do Cabo.
crime: >-
  Armed muggers want phones and cash, and follow people from banks. Keep windows shut in slow
  traffic, and do not pull over when a stranger signals.
protestSites: >-
  Marches often head for Largo da Independência, also called Primeiro de Maio. Fuel price protests
  became three days of riots in July 2025.
airportTransfer: >-
  Check which airport your ticket shows, as airlines have moved from the central 4 de Fevereiro to
  Agostinho Neto International, about 40 km south-east. Meet a pre-booked driver inside, since
  thieves wait outside the terminal.
transport: >-
  Use a company or hotel driver and allow for long jams. Avoid the blue and white candongueiro
  minibuses; the UK also recommends against taxi apps.
seasons: >-
  Storms in the hot season, November to April, flood streets quickly. The cacimbo season, from about
  June to September, is dry, grey and cooler.
