sources: {}
summary: >-
  Christmas Island is an Australian territory in the Indian Ocean, south of Java, reached by air
  from Perth. No government publishes a separate travel advisory for it.
etiquette:
  business:
    - >-
      English is the working language, and many residents also speak Malay or a Chinese language.
    - Dress is informal and first names are usual.
    - Chinese New Year and Hari Raya are public holidays.
  social:
    - Dress modestly in the Kampong and at temples and the mosque.
    - Remove your shoes before entering homes and places of worship.
    - Drive around the crabs, and respect road closures during their migration.
