geonamesId: 6167865
overview: >-
  Toronto is Canada's financial capital and largest city. It is low risk, and traffic and winter
  weather cause most delays.
businessDistricts: >-
  The Financial District centres on Bay and King streets, linked to Union Station by the underground
  PATH. Many firms are also in Mississauga, North York and Markham.
areasToAvoid: >-
  No area is off limits, but take more care at night around Moss Park and the junction of Dundas and
  Sherbourne streets.
crime: >-
  Bag theft in cafés and stations, car break-ins and vehicle theft are the main problems. Keep your
  card in your own hand when paying a taxi.
protestSites: >-
  Rallies gather at Queen's Park, Nathan Phillips Square and the US consulate on University Avenue.
airportTransfer: >-
  The UP Express runs from Pearson to Union Station in under 30 minutes. Billy Bishop airport, for
  short flights, is next to downtown.
transport: >-
  The subway, streetcars and GO trains take contactless cards. Allow ample time for Highway 401 and
  the Gardiner Expressway.
seasons: >-
  Snow and freezing rain disrupt flights between November and April. Summer is humid, with
  thunderstorms and occasional wildfire smoke.
