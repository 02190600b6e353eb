sources:
  canada: 2026-08-21
  uk: 2025-12-10
  us: 2026-05-13
summary: >-
  Nicaragua's government applies the law arbitrarily to anyone it sees as an opponent, foreigners
  included. Officials may search phones and laptops for critical content and can bar people from
  entering or leaving. Good medical care is found only in Managua.
threats:
  - topic: Arbitrary detention
    text: >-
      Foreign nationals can be jailed for long periods without due process or regular consular
      visits, and some have faced exit bans. The UK has no mission in the country.
  - topic: Natural hazards
    text: >-
      Hurricanes and floods threaten from mid-May to November. Earthquakes occur, and Masaya, San
      Cristóbal and Telica are among the active volcanoes.
  - topic: Local laws
    text: Drones and e-cigarettes are banned, as is photographing official buildings.
crime: >-
  Robbery is very common around Managua's Mercado Oriental and in districts such as Jorge Dimitrov
  and Reparto Schick. Thieves reach into cars at red lights. Avoid changing money in the street.
civilUnrest: >-
  Unrest since 2018 has left hundreds dead, and protests are now infrequent. Foreigners can be
  detained or deported for any political activity, including social media posts.
transport: >-
  Book a radio taxi or use a trusted app and agree a private ride, because unlicensed drivers carry
  out express kidnappings. Avoid buses, and do not drive between cities at night, as highways are
  unlit.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Work in Spanish, and use Licenciado, Ingeniero, Don or Doña as appropriate.
    - Expect several face-to-face meetings before a decision.
    - A long-sleeved shirt without a jacket suits most offices.
  social:
    - Do not ask for political opinions, which could endanger the person answering.
    - Addresses are given from landmarks, so get directions as well.
    - Baseball and the poet Rubén Darío are welcome subjects.
