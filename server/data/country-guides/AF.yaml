sources:
  canada: 2026-07-29
  uk: 2026-07-30
  us: 2026-02-19
summary: >-
  Foreigners in Taliban-run Afghanistan risk detention, kidnapping and terrorist attack everywhere,
  Kabul included, and official business registration is no protection. Canada, the UK and the US
  have no working embassy there and may never be told of an arrest.
threats:
  - topic: Arbitrary detention
    text: >-
      The Taliban watch foreigners closely and often suspect them of spying. Tracking devices, large
      sums of cash or a military past raise the risk, and detainees can be held for years with no
      clear charge.
  - topic: Terrorism
    text: >-
      Islamic State Khorasan Province and other groups attack places of worship, markets, government
      sites and Shia districts. Airports, aid organisations and hotels used by foreigners are also
      targets.
  - topic: Kidnapping
    text: >-
      Terrorists and gangs seize foreigners on busy roads, at banks or through false interview
      offers. Gangs may sell their hostages on.
  - topic: Armed conflict
    text: >-
      Afghan and Pakistani forces have clashed along the border. Several crossings are shut and the
      rest can close without warning.
  - topic: Taliban decrees
    text: >-
      Women must cover their face and body and may not travel alone. Alcohol is banned, and
      extramarital or same-sex relations can be punished by death.
crime: >-
  Guns are easy to obtain, and armed robbery, carjacking and raids on homes affect the cities.
  Violence against women is widespread and seldom punished.
civilUnrest: >-
  The Taliban break up protests with beatings, arrests and live fire, and crowds attract bombers.
  Nationwide internet and phone blackouts can also disrupt flights.
transport: >-
  Expect checkpoints on every road, broken surfaces and frequent fatal crashes. Mines and unexploded
  shells remain across the country. Earthquakes, and floods from March to May, set off landslides.
emergencyNumbers:
  - service: Police
    number: '119'
etiquette:
  business:
    - Dari and Pashto are the working languages, so bring an interpreter you trust.
    - Friday is the day of rest, and meetings pause for prayers.
    - Greet the eldest person first and accept tea before raising business.
  social:
    - >-
      Men and women who are not related do not shake hands. A hand on the heart is a respectful
      greeting.
    - Remove your shoes indoors and eat with your right hand.
    - Do not ask a man about his female relatives, and never photograph women.
