sources: {}
summary: >-
  Bouvet Island is an uninhabited, ice-covered nature reserve in the South Atlantic, administered by
  Norway. It has no port or airstrip, and no government publishes a separate travel advisory for it.
etiquette:
  business: []
  social: []
