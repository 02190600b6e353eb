sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Monaco has less crime than most of Europe. Thefts are more likely on the journey in, at Nice
  airport or on the train.
threats:
  - topic: Flooding
    text: Heavy downpours can flood parts of the principality.
crime: >-
  Street crime is rare. At Nice airport's car hire parks, thieves take bags while drivers load the
  boot.
transport: >-
  Keep luggage in sight on trains into and out of Monaco, where passengers have had belongings
  stolen.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: All emergencies (landline)
    number: '18'
etiquette:
  business:
    - French is official, and English and Italian are widely spoken.
    - Dress formally and use Monsieur or Madame.
    - Book far ahead for the Grand Prix and the September yacht show, when hotels fill.
  social:
    - Walking barefoot, shirtless or in swimwear away from the beach can earn a fine.
    - Citizens are Monégasque, not French.
    - >-
      Do not ask about people's wealth or tax affairs.
