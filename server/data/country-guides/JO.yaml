sources:
  canada: 2026-09-17
  uk: 2026-10-25
  us: 2026-10-22
summary: >-
  Jordan has been drawn into the regional conflict, and Iran has struck targets in the country since
  July 2026, including around Aqaba that September. By January 2027 the UK had widened its warning
  and was registering its nationals amid fears of further escalation. Flights and land crossings can
  stop at short notice, and you should keep away from military sites and strategic infrastructure.
threats:
  - topic: Missiles and drones
    text: >-
      Strikes have been aimed at US-linked sites, and debris from interceptions can fall elsewhere.
      Go indoors during an alert and touch nothing that has come down. Recording or posting pictures
      of strikes or damage can be punished severely.
  - topic: Terrorism
    text: >-
      Iran-aligned militias have claimed attacks, and other groups may target hotels and shopping
      centres. There were fatal attacks at crossings to the West Bank and Israel in 2024 and 2025,
      and Zarqa and Ma'an carry a higher risk.
  - topic: Floods and earthquakes
    text: >-
      Rain from November to March can send deadly torrents down wadis and across roads. Earthquakes
      are also possible.
  - topic: Local laws
    text: >-
      Insulting the king, public drunkenness and seeking converts to Christianity are crimes. Drones
      are tightly controlled.
crime: >-
  Bag snatching and pickpocketing occur in crowds and at tourist sites. Women are sometimes harassed
  and should sit in the back of taxis. Avoid little-known brands of spirits, as methanol killed
  several people in 2025.
civilUnrest: >-
  Protests usually follow Friday prayers in Amman, the refugee camps and cities such as Irbid, Zarqa
  and Karak. Most are peaceful, but police may close roads.
transport: >-
  Uber and Careem are safer than yellow taxis, and the small coaster buses are best avoided. The
  Desert Highway has had fatal crashes, and animals and unmarked roadworks make unlit roads
  dangerous.
regionalWarnings:
  - area: >-
      The border with Syria, within 3 km for the UK and 5 km for Canada, which excepts Umm Qais
    reason: terrorism and cross-border violence
    score: 4
    governments: [canada, uk, us]
  - area: The border with Iraq (within 5 km for Canada)
    reason: terrorism and cross-border violence
    score: 4
    governments: [canada, us]
  - area: Everywhere east of Ruwaished, including Highway 10
    reason: military activity and lack of emergency facilities
    score: 4
    governments: [canada]
  - area: Ruwaished and Mansheyat al Ghayyath
    reason: terrorism and unrest
    score: 4
    governments: [us]
  - area: >-
      Rusayfah, and the Baqa'a district of Ayn Basha
    reason: terrorism and crime
    score: 4
    governments: [us]
  - area: Designated Syrian refugee camps
    reason: government entry restrictions
    score: 4
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Offices open from Sunday to Thursday, and English is common in the private sector.
    - A personal introduction opens more doors than an email.
    - Documents for government bodies must be translated into Arabic.
  social:
    - Accept Arabic coffee, and tilt the cup from side to side when you have had enough.
    - Eat mansaf, the national dish, with your right hand.
    - Many Jordanians have Palestinian roots, so approach the conflict with care.
