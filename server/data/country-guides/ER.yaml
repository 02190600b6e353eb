sources:
  canada: 2026-08-20
  uk: 2026-10-12
  us: 2023-07-30
summary: >-
  Asmara has little street crime, but the state controls movement and communications tightly, and
  tension with Ethiopia is high. You need a permit to leave the capital's province; business
  visitors apply to the Ministry of Trade and Industry. Foreign SIM cards do not work and internet
  access is scarce, so agree a check-in plan before you go.
threats:
  - topic: Armed conflict
    text: >-
      The Ethiopian border is closed and heavily militarised, and fighting could start without
      notice. Armed groups operate along the Sudanese border, and the one with Djibouti is disputed.
  - topic: Arbitrary detention
    text: >-
      Foreigners have been held without charge and refused consular visits. People of Eritrean
      origin are treated as citizens and may be liable for national service.
  - topic: Landmines
    text: >-
      Mines lie along the borders and in many rural areas, including around Nakfa, Keren, Massawa,
      Barentu and Dekemhare.
  - topic: Local laws
    text: >-
      Declare laptops, phones and cameras on arrival or risk losing them when you leave.
      Photographing official buildings is illegal, and same-sex acts carry up to seven years in
      prison.
  - topic: Earthquakes and volcanoes
    text: >-
      Both are possible, although strong quakes are infrequent.
crime: >-
  Pickpocketing and bag theft are occasional and mostly happen after dark. Banditry is a greater
  risk near the borders and on the coast north of Massawa.
civilUnrest: >-
  The authorities may shut down phone and internet services during unrest and restrict movement at
  short notice.
transport: >-
  Checkpoints outside Asmara inspect travel permits, which take days to issue and must identify your
  vehicle. Use the yellow official taxis and avoid buses, which are crowded and often crash.
regionalWarnings:
  - area: Within 25 km of every land border
    reason: military activity, territorial disputes and crime
    score: 4
    governments: [canada, uk]
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '122244'
  - service: Fire
    number: '116'
etiquette:
  business:
    - Tigrinya, Arabic and English are the working languages.
    - Most deals involve a ministry or state company, so allow time for approvals.
    - >-
      Bring euros or US dollars in cash, since cards are not accepted, and change them only at
      Himbol, the state exchange.
  social:
    - A coffee ceremony has three rounds and can last over an hour.
    - Do not ask people for their views on the government or national service.
    - Eat from the shared platter with your right hand.
