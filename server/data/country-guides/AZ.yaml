sources:
  canada: 2026-09-08
  uk: 2026-10-23
  us: 2026-04-27
summary: >-
  Baku has little street crime, but Azerbaijan is exposed to terrorism and to the conflict involving
  neighbouring Iran, which has disrupted flights. The former war zone in the south-west is mined.
  Plan to arrive by air, as the land borders with Armenia, Russia, Georgia and Iran have been
  closed.
threats:
  - topic: Regional conflict
    text: >-
      A drone hit Nakhchivan airport on 5 March 2026. Further strikes and sudden airspace closures
      are possible.
  - topic: Terrorism
    text: >-
      Baku is the main concern, with hotels, embassies, religious sites and energy facilities among
      the possible targets.
  - topic: Landmines
    text: >-
      Ordnance from the 2020 and 2023 fighting remains in and around Karabakh. Entry needs official
      permission, and a past visit without it can get you refused at the border.
  - topic: Local laws
    text: >-
      Carry your passport, and register with the migration service for stays over 15 days. Visitors
      have been held for photographing military sites, and drones are confiscated on arrival.
crime: >-
  Bag snatching and mugging are likeliest in central Baku after dark, and cards are sometimes
  skimmed. Thieves may pose as police and demand an instant fine; offer to pay at the station
  instead.
civilUnrest: >-
  Opposition rallies are occasional, and police may break them up quickly and by force. Do not stay
  to watch.
transport: >-
  Use a company driver, Bolt or Uber, because street taxis can overcharge heavily. Driving is
  erratic and roads outside Baku are badly lit. The alcohol limit for drivers is zero.
regionalWarnings:
  - area: >-
      The border with Armenia (within 5 km for the UK and 1 km for Canada, both excepting
      Nakhchivan's border)
    reason: military tension and landmines
    score: 4
    governments: [canada, uk, us]
  - area: >-
      Aghdam, Aghdara, Fuzuli, Gubadli, Jabrayil, Kalbajar, Khankendi, Khojaly, Khojavend, Lachin,
      Shusha and Zangilan districts (Canada adds Tartar)
    reason: landmines and unexploded ordnance
    score: 4
    governments: [canada, us]
  - area: The southern region along the border with Iran
    reason: armed conflict
    score: 4
    governments: [us]
  - area: >-
      Aghdam, Fuzuli, Gubadli, Jabrayil, Kalbajar, Khankendi, Khojaly, Khojavend, Lachin, Shusha,
      Tartar and Zangilan districts
    reason: landmines and unexploded ordnance
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
etiquette:
  business:
    - >-
      Address a man by his first name followed by "bey", and a woman by hers followed by "khanum".
    - Dress formally, accept the tea and expect several meetings before a decision.
    - English is common in the energy industry, and Russian is widely understood in Baku.
  social:
    - >-
      Avoid discussing Armenia or Karabakh, or criticising the president's family.
    - >-
      Society is largely secular and alcohol is served, but dress more modestly outside Baku.
    - >-
      Behave solemnly at Martyrs' Alley and other memorials.
