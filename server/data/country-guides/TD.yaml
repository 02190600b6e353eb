sources:
  canada: 2026-08-20
  uk: 2026-08-06
  us: 2026-04-28
summary: >-
  Terrorism, kidnapping and armed robbery make Chad dangerous, and its borders, the Lake Chad region
  and the north are the worst affected. In N'Djamena, move only by secure car. Medical care and
  consular help are very limited, so have your own evacuation plan.
threats:
  - topic: Terrorism
    text: >-
      Boko Haram and Islamic State West Africa fight around Lake Chad, where a state of emergency
      covers Lac and Kanem. The capital has been attacked before, and hotels, markets and churches
      are possible targets.
  - topic: Kidnapping
    text: >-
      Foreigners are taken for ransom, above all in the Lake Chad basin and near Cameroon, Sudan and
      the Central African Republic.
  - topic: Border conflict and mines
    text: >-
      Chad closed its border with Sudan in February 2026 after fighting spilled across. Rebels and
      minefields endanger the north and east.
  - topic: Local laws
    text: >-
      Photography needs a permit, and Thuraya phones must be registered. Carry a certified passport
      copy. Same-sex relations can bring up to two years in prison.
crime: >-
  Armed robbers target foreigners in N'Djamena, often near restaurants, so do not walk even by day.
  Carjacking is a high risk outside the capital at any hour.
civilUnrest: >-
  Protests gather fast and have been met with live fire, and hostility to foreigners is growing.
  Celebratory gunfire has killed bystanders. Avoid the Presidential Palace area, the scene of fatal
  shootings.
transport: >-
  Leaving N'Djamena requires an Interior Ministry permit, which takes several days. Go by daylight
  in an escorted convoy with a local driver and spare fuel. Floods cut many roads from July to
  October.
regionalWarnings:
  - area: >-
      Within 30 km of any international border, except N'Djamena
    reason: armed groups, kidnapping and landmines
    score: 4
    governments: [canada, uk]
  - area: >-
      The Lake Chad region and western Kanem, including Nokou (Canada draws the line west of Mao)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk]
  - area: Tibesti province
    reason: rebel groups and landmines
    score: 4
    governments: [canada, uk]
  - area: Within 80 km of the Libyan border
    reason: rebel groups and landmines
    score: 4
    governments: [uk]
  - area: >-
      Borkou, Ennedi Est and Ennedi Ouest provinces, except the town of Faya-Largeau
    reason: rebel groups and landmines
    score: 4
    governments: [canada]
  - area: Ouaddaï, Sila and Wadi Fira provinces, except the town of Abéché
    reason: cross-border clashes and kidnapping
    score: 4
    governments: [canada]
  - area: >-
      N'Djamena and all remaining parts of Chad
    reason: terrorism and unrest
    score: 3
    governments: [uk]
    cities: [N'Djamena]
emergencyNumbers:
  - service: Police
    number: '2020'
  - service: Ambulance
    number: '1212'
  - service: Fire
    number: '1212'
etiquette:
  business:
    - French and Arabic are the working languages, and English is rare.
    - Address officials by title, and bring a stamped letter of introduction.
    - Plan nothing for Friday afternoon, when many people attend prayers.
  social:
    - Use your right hand for greeting, eating and passing things.
    - Take off your shoes before stepping on to a mat, and accept the tea.
    - Cover arms and legs, and let a woman decide whether to shake hands.
