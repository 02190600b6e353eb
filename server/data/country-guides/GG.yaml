sources: {}
summary: >-
  Guernsey is a self-governing British Crown Dependency in the Channel Islands, whose bailiwick
  includes Alderney, Sark and Herm. It is not part of the United Kingdom, which handles its
  defence. Canada, the UK and the US publish no separate advisory for it.
etiquette:
  business:
    - Finance and law firms in St Peter Port expect punctuality and smart dress.
    - The island has its own laws, taxes and regulator, so do not assume that UK rules apply.
    - Be discreet about clients, as the professional community is small.
  social:
    - Do not confuse Guernsey with its rival, Jersey.
    - Drivers take turns at junctions marked Filter.
    - Spend Guernsey banknotes before leaving, as UK shops do not take them.
