sources:
  canada: 2026-08-20
  uk: 2026-03-24
  us: 2026-08-17
summary: >-
  Terrorists and kidnappers threaten Westerners in Mauritania, above all in the north, the east and
  near Mali. Violent crime is growing in Nouakchott, health care is limited and emergency calls may
  go unanswered.
threats:
  - topic: Terrorism and kidnapping
    text: >-
      Extremists cross the Sahel borders easily and prefer Western hostages, some of whom have been
      held for months.
  - topic: Military zone and landmines
    text: >-
      Anyone entering the closed north-eastern zone is regarded as a military target. Mines along
      the Western Sahara border shift with the dunes.
  - topic: Local laws
    text: >-
      Blasphemy and sex between men can be punished by death. Alcohol and pork are banned and
      luggage is scanned for them. Women reporting sexual assault have themselves been detained.
crime: >-
  Muggings and armed robberies are frequent in Nouakchott outside Tevragh Zeina. People have been
  robbed at knifepoint, even by day, on the beaches and in Cinquième, Dar Naim and Cité Plage.
civilUnrest: >-
  Protests are most likely near mosques early on Friday afternoons, and some are prompted by events
  in the Middle East.
transport: >-
  Hire a car with a driver and avoid public transport. Beyond towns, travel by day in a
  four-wheel-drive convoy with a guide, as sand drifts over roads and there is no breakdown service.
  Carry copies of your ID for checkpoints.
regionalWarnings:
  - area: >-
      Tiris Zemmour, both Hodh regions, everywhere east of a line through Zouérat, Ouadane,
      Tidjikja, Kiffa and Sélibaby, and a 25 km strip along the northern borders
    reason: kidnapping, banditry and closed military zones
    score: 4
    governments: [canada]
  - area: >-
      East of a line through Kankossa, Akhreijit, Ghallaouia, Zouérat and Fdérik (except those
      towns), and a 25 km strip along the southern border with Mali
    score: 4
    governments: [uk]
  - area: >-
      Closed military areas, everywhere north of the Tropic of Cancer, and a 60-mile strip along the
      Malian and Algerian borders
    reason: terrorism
    score: 4
    governments: [us]
  - area: >-
      A 25 km strip along the Western Sahara border, except Nouadhibou and its road to Nouakchott
    score: 3
    governments: [uk]
  - area: >-
      The rest of Tiris Zemmour, Assaba, Hodh el Gharbi, Gorgol, Guidimaka, Adrar and Tagant, except
      Ouadane, areas west of a line through Choum and Ouadane, Tagant west of the Aleg to Tidjikja
      road, and the Aleg to Tidjikja, Tidjikja to Tichit and Bogué to Kaédi roads
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '101'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Arabic is official and French is common in business; English is rare.
    - >-
      Meetings come with three small glasses of tea, and leaving before the third seems abrupt.
    - Men and women generally do not shake hands with each other.
  social:
    - Men should avoid shorts, and women should cover arms and legs and carry a headscarf.
    - Eat from the shared dish with your right hand.
    - Do not raise slavery, ethnicity or religion.
