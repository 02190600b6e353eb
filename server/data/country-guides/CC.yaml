sources: {}
summary: >-
  The Cocos (Keeling) Islands are a remote Australian territory in the Indian Ocean, with two
  inhabited islands reached by air from Perth. No government publishes a separate travel advisory
  for them.
etiquette:
  business:
    - English is used for official business, and Cocos Malay is spoken on Home Island.
    - Offices and shops keep short hours, so arrange meetings before you fly.
    - Avoid meetings during Friday prayers on Home Island.
  social:
    - Home Island is a Muslim community, so cover shoulders and knees there.
    - Remove your shoes before entering a house or mosque.
    - Give and receive with your right hand.
