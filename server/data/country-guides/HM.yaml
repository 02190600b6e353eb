sources: {}
summary: >-
  Heard Island and the McDonald Islands are an uninhabited, volcanic Australian territory in the
  southern Indian Ocean. Landing requires a permit from the Australian Antarctic Division. Canada,
  the UK and the US publish no separate advisory for them.
etiquette:
  business: []
  social: []
