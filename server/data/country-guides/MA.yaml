sources:
  canada: 2026-08-21
  uk: 2026-08-19
  us: 2026-09-03
summary: >-
  Street theft and dangerous driving are the likeliest problems in Morocco's business cities, and
  there is a standing threat of terrorism. The Algerian border is closed, and parts of Western
  Sahara are mined.
threats:
  - topic: Terrorism
    text: >-
      The authorities regularly break up extremist cells. Hotels, crowded places and government
      buildings are possible targets, and two tourists were murdered near Imlil in 2018.
  - topic: Kidnapping
    text: Westerners are at risk in remote southern areas and near Algeria and Mauritania.
  - topic: Local laws
    text: >-
      Sex outside marriage, same-sex relations, proselytising and drinking in the street are
      illegal. Drones brought in without permission are confiscated.
  - topic: Earthquakes and floods
    text: >-
      The 2023 earthquake killed nearly 3,000 people. Flash floods are frequent from November to
      March, especially in High Atlas valleys.
crime: >-
  Pickpockets and motorcycle thieves work medinas, markets and beaches, and some robbers carry
  knives. Card fraud and bogus guides are common. Women on their own may be harassed.
civilUnrest: >-
  Protests gather mostly outside government buildings in Rabat and Casablanca. Authorised ones are
  generally calm, while others have ended in clashes with police.
transport: >-
  Use licensed taxis, since cars booked by app may be unlicensed and uninsured. Crashes are
  frequent, and the busy Rabat to Casablanca motorway needs particular care. A driver blamed for a
  fatal accident can be held until trial.
regionalWarnings:
  - area: A 20 km strip along the Algerian border, which takes in Oujda
    reason: military activity and an unclear frontier
    score: 4
    governments: [canada]
    cities: [Oujda]
  - area: Western Sahara from 30 km west of the Berm to the Algerian and Mauritanian borders
    reason: landmines and military activity
    score: 4
    governments: [canada]
  - area: The rest of Western Sahara
    reason: terrorism and landmines
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '190'
  - service: Ambulance
    number: '150'
  - service: Fire
    number: '150'
  - service: Gendarmerie
    number: '177'
etiquette:
  business:
    - French is the usual language of business, so check whether you need an interpreter.
    - Accept mint tea and let the relationship develop before negotiating.
    - Offices work Monday to Friday; avoid Friday midday, and expect short days in Ramadan.
  social:
    - Do not criticise the King or Islam, or debate Western Sahara.
    - Eat from a shared dish with your right hand, keeping to the part in front of you.
    - Most mosques are closed to non-Muslims.
