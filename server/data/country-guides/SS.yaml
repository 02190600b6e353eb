sources:
  canada: 2026-08-20
  uk: 2026-08-25
  us: 2026-05-17
summary: >-
  Armed conflict and violent crime affect all of South Sudan, and calm in Juba can end quickly. In a
  crisis the airport and roads may close, and embassies may be unable to get you out. Even a minor
  illness can require medical evacuation.
threats:
  - topic: Armed conflict
    text: >-
      Government troops, opposition forces and militias are fighting in several states, and cattle
      raids add to the violence. Border areas are especially dangerous.
  - topic: Kidnapping and detention
    text: >-
      Gangs and militias abduct locals and foreigners for ransom. Aid workers and journalists have
      been killed, and arbitrary detention occurs.
  - topic: Landmines
    text: >-
      Mines and cluster munitions remain in states including Jonglei, Upper Nile, Lakes, Warrap and
      the three Equatorias, and not all are marked.
  - topic: Local laws
    text: >-
      Any photograph, even on a phone, needs a Ministry of Information permit, and plain-clothes
      officers are watching. Sex between men carries up to 14 years in prison, and drug offences can
      bring life or a death sentence.
crime: >-
  Shootings, carjackings, rape and armed raids on compounds are common, particularly in Juba, and
  foreigners are among the victims. Crime climbs before Christmas and Easter.
civilUnrest: >-
  Political rivalry turned into open fighting in March 2025, and the elections set for December 2026
  were expected to add to the tension. Keep enough supplies to shelter where you are.
transport: >-
  Do not move after dark, when armed men at checkpoints demand money. Ambushes are regular on the
  Juba to Nimule road, and rain makes most routes outside Juba impassable from April to November.
  Avoid buses and boda-bodas. There is no central emergency number to call.
etiquette:
  business:
    - English is official, and Juba Arabic is widely spoken.
    - Shake hands with everyone, and address officials by their full titles.
    - Bring clean, recent US dollar notes, since most payments are in cash.
  social:
    - Do not ask about ethnicity or political loyalties.
    - Dress conservatively, with shoulders and knees covered.
    - Cattle are wealth and status, so do not ask how many someone owns.
