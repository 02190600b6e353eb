sources: {}
summary: >-
  The United States Minor Outlying Islands are eight small Pacific islands and atolls, including
  Wake and Midway, and Navassa Island in the Caribbean. They have no permanent population, and
  visits need permission from the US agency in charge. Canada, the UK and the US publish no separate
  advisory.
etiquette:
  business: []
  social: []
