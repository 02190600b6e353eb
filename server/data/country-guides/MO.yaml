sources:
  canada: 2026-07-29
  uk: 2025-12-11
  us: 2026-09-03
summary: >-
  Street crime is low in Macao, and the main concern is a broad national security law that can be
  enforced arbitrarily. Officials may monitor communications and inspect devices. Consular help can
  be slow: US diplomats need a visa to enter, which can take a week or more.
threats:
  - topic: National security law
    text: >-
      Offences are vaguely defined and cover things done abroad. Material critical of Beijing or the
      local government can draw attention.
  - topic: Dual nationality
    text: >-
      People who also hold Chinese nationality may be treated as Chinese only and refused consular
      access.
  - topic: Typhoons
    text: >-
      The season lasts from April to October, and public offices close when signal 8 is raised.
  - topic: Local laws
    text: Do not bring in e-cigarettes or take photographs on casino floors.
crime: Pickpockets operate in casinos, hotel lobbies, shopping streets and the airport.
civilUnrest: >-
  Demonstrations need government approval, and joining one can lead to charges under security laws.
transport: >-
  Use licensed taxis, because police act against passengers of unlicensed ride services as well as
  drivers. Few drivers speak English, so carry your destination written in Chinese. Buses are safe,
  though the narrow roads are congested.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - >-
      Cantonese is the everyday language, and official documents are in Chinese and Portuguese.
    - Present and receive cards with both hands, starting with the senior person.
    - Raise disagreements privately so that nobody loses face.
  social:
    - Do not give clocks, or anything in a set of four.
    - Let the host start the meal and make the first toast.
    - Hong Kong dollars are accepted, but patacas are hard to spend elsewhere.
