sources:
  canada: 2026-08-21
  uk: 2025-12-10
  us: 2026-09-03
summary: >-
  Bhutan has little crime, and its main risks are mountain roads, landslides and limited medical
  care. Visits are closely regulated, so have your host or an authorised agent arrange the visa,
  guide and driver.
threats:
  - topic: Natural hazards
    text: >-
      The June to September monsoon brings frequent landslides and floods, and earthquakes can
      strike at any time.
  - topic: Altitude and medical care
    text: >-
      Some areas are high enough to cause altitude sickness, and treatment is limited outside towns.
      Stray dogs may carry rabies.
  - topic: Local laws
    text: >-
      Antiques cannot be exported, smoking in public is restricted and drug sentences start at three
      years.
crime: >-
  Violence is uncommon. Pickpocketing and bag theft happen now and then, chiefly in Thimphu.
transport: >-
  Hire cars come with a driver. The east-west Lateral Road is slow and winding, with closures for
  works on its eastern part, so allow extra hours. Taxis are often unmetered and poorly maintained.
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '110'
etiquette:
  business:
    - English is widely used in government and business.
    - Address senior officials as Dasho and ministers as Lyonpo.
    - Wear long sleeves and full-length formal clothes for offices inside a dzong.
  social:
    - Never criticise the King or the royal family.
    - Walk clockwise around shrines, and remove shoes and hats in temples.
    - Give and receive things with both hands.
