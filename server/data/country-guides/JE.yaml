sources: {}
summary: >-
  Jersey, the largest of the Channel Islands, is a self-governing British Crown Dependency. It is
  not part of the United Kingdom, which handles its defence. Canada, the UK and the US publish no
  separate advisory for it.
etiquette:
  business:
    - Banks, trust companies and law firms in St Helier are formal and value discretion.
    - Say international finance centre, not tax haven.
    - Jersey law differs from English law, and its court lawyers are called advocates.
  social:
    - Liberation Day on 9 May marks the end of the German occupation and is taken seriously.
    - Give way courteously in the narrow lanes.
    - Ask for Bank of England notes before leaving, as UK shops do not take Jersey ones.
