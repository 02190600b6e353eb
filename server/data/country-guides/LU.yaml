sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Luxembourg has little violent crime. Watch your bags at the main station and in hotel lobbies, and
  allow for heavy cross-border traffic on weekdays.
threats:
  - topic: Police impersonation
    text: >-
      Fake officers have demanded instant fines from visitors. Ask for credentials and offer to
      settle it at a police station.
  - topic: Flooding
    text: Winter rain can bring floods and landslides.
crime: >-
  Pickpockets favour buses, the Gare de Luxembourg and hotel lobbies in Findel, by the airport.
  Violent robbery is uncommon. Report a theft in person within 24 hours to get a number for your
  insurer.
civilUnrest: >-
  The occasional protests tend to coincide with international summits or significant political dates.
transport: >-
  Public transport is free and reliable, but carry photo ID. Motorways from France, Belgium and
  Germany see frequent rush-hour crashes, and winter tyres are compulsory on snow or ice. Taxis may
  charge more in the evening and on Sundays.
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '112'
etiquette:
  business:
    - >-
      Ask which language suits: English dominates finance, French is usual in law and
      administration, and German is widely known.
    - Be punctual and use Monsieur or Madame with the surname.
    - Avoid scheduling important meetings in August.
  social:
    - Moien is the everyday Luxembourgish greeting.
    - Do not treat the country as an extension of France, Belgium or Germany.
    - Private life stays private, so keep personal questions for later.
