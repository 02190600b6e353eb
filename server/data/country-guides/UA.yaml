sources:
  canada: 2026-07-29
  uk: 2026-10-02
  us: 2026-08-28
summary: >-
  Russia's invasion continues, and missiles and drones hit cities across Ukraine, including Kyiv and
  the west. Attacks intensified in 2026. Airspace is closed, martial law applies and embassies
  cannot evacuate you, so any trip needs professional security support.
threats:
  - topic: Armed conflict
    text: >-
      Install an air alert app, find the shelter at every stop and go to it at each alarm.
      Conferences attended by officials or the military are more likely to be targeted. Foreigners
      risk detention in occupied areas.
  - topic: Unexploded ordnance
    text: >-
      Mines are densest in the south and east, but strikes can scatter cluster munitions anywhere.
      Report suspicious objects on 101.
  - topic: Blackouts
    text: >-
      Attacks on the grid cut power, heating and water, in winters that can fall below minus 20°C.
      Outages and cyber attacks can stop cards and phones, so carry cash.
  - topic: Conscription
    text: >-
      Men of military age whom Ukraine regards as citizens can be mobilised and barred from leaving.
      Birth in Ukraine or a Ukrainian parent may be enough.
  - topic: Photography
    text: >-
      Taking or posting pictures of air defences, drones or military equipment can lead to prison,
      even if they are only in the background.
crime: >-
  Pickpocketing, card cloning and theft from cars are the usual crimes, and weapons have become
  easier to obtain. Walk away from a dropped wallet, which is a common scam.
civilUnrest: >-
  Martial law bans demonstrations. Curfew hours vary by region, and you must carry your passport for
  checks.
transport: >-
  Entry and exit are overland, and queues at EU and Moldovan crossings can be long. Railways are
  among Russia's targets, so obey any order to evacuate a train. Book taxis by app and avoid driving
  at night.
regionalWarnings:
  - area: >-
      All of Ukraine, including Crimea, except the western regions of Chernivtsi, Ivano-Frankivsk,
      Lviv, Rivne, Ternopil, Volyn, Zakarpattia and Zhytomyr
    reason: the Russian invasion
    score: 4
    governments: [uk]
    cities:
      [
        Kyiv,
        Kharkiv,
        Odesa,
        Dnipro,
        Donetsk,
        Zaporizhzhia,
        Kryvyi Rih,
        Sevastopol,
        Mykolaiv,
        Mariupol,
      ]
  - area: Rivne, Volyn and Zhytomyr regions within 50 km of Belarus
    reason: military forces across the border
    score: 4
    governments: [uk]
  - area: >-
      Chernivtsi, Ivano-Frankivsk, Lviv, Ternopil and Zakarpattia regions, and the rest of Rivne,
      Volyn and Zhytomyr
    reason: missile and drone attacks
    score: 3
    governments: [uk]
    cities: [Lviv]
emergencyNumbers:
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
etiquette:
  business:
    - Use Ukrainian or English, and do not open in Russian.
    - Address people as Pan or Pani with their first name.
    - Agree beforehand where a meeting will continue during an air alert.
  social:
    - Use Ukrainian spellings such as Kyiv and Odesa, and never say the Ukraine.
    - Stop for the national minute of silence at 9am.
    - Many people are bereaved, so let them decide how much to say about the war.
