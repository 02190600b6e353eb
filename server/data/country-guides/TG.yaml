sources:
  canada: 2026-08-20
  uk: 2025-12-15
  us: 2026-03-09
summary: >-
  In Lomé the main risks are robbery, carjacking and sudden political protests. Jihadists from
  Burkina Faso attack and kidnap in the far north, and foreigners need written military
  authorisation to enter the Savanes region.
threats:
  - topic: Terrorism and kidnapping
    text: >-
      JNIM operates near the Burkina Faso border, where a state of emergency applies. Attacks on
      hotels, resorts or restaurants elsewhere are possible.
  - topic: Fraud
    text: >-
      Bogus business ventures and job offers are used to extract money. Tell colleagues to confirm
      any request for funds with you directly.
  - topic: Local laws
    text: >-
      Photographing officials, soldiers or government buildings is strictly forbidden, and same-sex
      relations are punishable by prison. Carry a certified copy of your passport.
  - topic: Piracy
    text: Ships have been attacked and robbed in Togolese waters and the wider Gulf of Guinea.
crime: >-
  Muggers work Lomé's beaches and markets by day and night, so stay off the seafront after dark.
  Carjackers stage accidents or pretend to need help.
civilUnrest: >-
  Security forces break up protests with tear gas and sometimes cut internet and phone service.
  Sokodé, Bafilo and Mango have seen deadly clashes.
transport: >-
  Avoid buses, and take only marked taxis that you do not share. Do not travel between towns at
  night, and be aware that bandits set up roadblocks. Rains from April to November can close unpaved
  roads, and harmattan dust cuts visibility from December to March.
regionalWarnings:
  - area: >-
      Within 30 km of Burkina Faso (the UK excepts Dapaong and the N1 road to it from the south)
    reason: terrorism, kidnapping and military operations
    score: 4
    governments: [canada, uk]
  - area: Everywhere north of Kandé, including the Burkina Faso border region
    reason: terrorism and kidnapping
    score: 4
    governments: [us]
  - area: The rest of the Savanes region
    reason: terrorism and kidnapping
    score: 3
    governments: [canada, uk]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '8200'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Meetings and documents are in French.
    - Shake hands with everyone, and use titles such as Monsieur le Directeur.
    - Expect a long midday break and several visits before a decision.
  social:
    - Greet older people first, and ask after the family.
    - Do not pass food or money with your left hand.
    - Ask before photographing a Vodun shrine or ceremony.
