sources:
  canada: 2026-09-10
  uk: 2026-09-18
  us: 2026-07-06
summary: >-
  Natural disasters, dangerous roads and protests that turn violent are the main risks in
  Indonesia, and terrorist cells remain active. Separatists in the Papua provinces have
  threatened, kidnapped and killed foreigners. Drug laws are extremely harsh and extend to some
  ordinary medicines.
threats:
  - topic: Earthquakes and volcanoes
    text: >-
      Eruptions are frequent and ash grounds flights, including in Bali; obey local exclusion
      zones. A magnitude 7.7 earthquake struck off Flores in August 2026, and tsunamis and
      rainy-season floods are further risks.
  - topic: Terrorism
    text: >-
      Extremists mostly attack police and places of worship, as in Makassar in 2021 and Bandung in
      2022. Hotels, malls and nightclubs are also possible targets.
  - topic: Conflict in Papua
    text: >-
      Armed groups fight the security forces, mainly in Central and Highland Papua, and have
      attacked small aircraft and roads near the mine at Timika.
  - topic: Local laws
    text: >-
      Drug offences can carry the death penalty, CBD is illegal and codeine needs prior
      permission. Aceh enforces sharia, including a ban on alcohol, on non-Muslims too, and
      punishes same-sex acts.
  - topic: Methanol poisoning
    text: >-
      Counterfeit spirits have killed people in Bali, Lombok, the Gili Islands and Sumatra, even
      when bought in licensed venues.
crime: >-
  Card fraud is very common, and bag snatching and armed robbery occur. Ignore helpline stickers
  on cash machines, and use only money changers that show the central bank's logo. Drinks are
  sometimes spiked.
civilUnrest: >-
  Demonstrations are frequent and can escalate, with police using tear gas and water cannon.
  Sectarian tension persists in Central Sulawesi and Maluku.
transport: >-
  Book a metered taxi from a known firm such as Bluebird. Motorbike crashes are the leading cause
  of death and serious injury among visitors in many areas, and ferry accidents are common. After
  a serious collision, stay in the car until police arrive.
regionalWarnings:
  - area: Central Papua and Highland Papua provinces
    reason: civil unrest
    score: 4
    governments: [us]
  - area: All six Papua provinces, except Sorong city and the Raja Ampat islands
    reason: violence, threats to foreigners and kidnapping
    score: 3
    governments: [canada]
    cities: [Jayapura]
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '112'
etiquette:
  business:
    - Address men as Pak and women as Ibu, followed by the first name.
    - A long-sleeved batik shirt counts as formal wear.
    - People avoid a direct no, and showing anger ends a negotiation.
    - Leave Friday midday free and avoid the Idul Fitri holiday.
  social:
    - Use your right hand, and point with your thumb.
    - Do not give alcohol or pork to Muslim hosts.
    - Bali shuts down completely, airport included, for the Nyepi day of silence.
