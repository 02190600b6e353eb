sources: {}
summary: >-
  The Isle of Man is a self-governing British Crown Dependency in the Irish Sea. It is not part of
  the United Kingdom, which handles its defence. Canada, the UK and the US publish no separate
  advisory for it.
etiquette:
  business:
    - Finance and online gaming firms in Douglas follow British office manners.
    - >-
      The island's parliament, Tynwald, makes its own company and tax law.
    - Hotels and ferries sell out for the TT races in late May and early June.
  social:
    - >-
      The people are Manx, not English, and call Britain "across".
    - >-
      By superstition, islanders say "longtail" instead of rat.
    - It is customary to greet the fairies when crossing the Fairy Bridge.
