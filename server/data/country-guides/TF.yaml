sources: {}
summary: >-
  The French Southern Territories comprise Kerguelen, Crozet, Saint-Paul, Amsterdam and the
  Scattered Islands in the Indian Ocean. France administers them from Réunion, and only scientists,
  support staff and soldiers live there, in rotation. Canada, the UK and the US publish no separate
  advisory.
etiquette:
  business: []
  social: []
