sources: {}
summary: >-
  Norfolk Island is a small Australian external territory in the Pacific, between New Zealand and
  New Caledonia. Canada, the UK and the US publish no separate advisory for it.
etiquette:
  business:
    - Business is informal, conducted in English and paid for in Australian dollars.
    - Most shops and offices are in Burnt Pine and keep short hours.
    - A personal introduction goes a long way in so small a community.
  social:
    - Drivers wave to each other, and cattle have right of way.
    - >-
      Many islanders descend from the Bounty mutineers and Tahitians, and take pride in the Norf'k
      language.
    - The loss of self-government to Australia is a sensitive subject.
