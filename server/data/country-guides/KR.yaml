sources:
  canada: 2026-09-22
  uk: 2026-05-14
  us: 2025-05-27
summary: >-
  South Korea has low crime and efficient transport. Tension with North Korea can rise suddenly
  around missile tests and military exercises. The government's Emergency Ready app gives alerts
  in English and shows the nearest shelter.
threats:
  - topic: Tension with North Korea
    text: >-
      The two states have an armistice but no peace treaty. Civil defence drills, with sirens and
      halted traffic, are held several times a year, including a national one in August.
  - topic: Monsoon and typhoons
    text: >-
      Torrential rain from late June to August causes flash floods and landslides, and typhoons
      peak in August and September. Yellow dust fouls the air from March to May.
  - topic: Local laws
    text: >-
      Narcotic and psychotropic medicines need an import permit even with a prescription. A
      positive drug test alone can lead to detention, and police may keep your passport during an
      investigation.
crime: >-
  Theft from foreigners is uncommon. Sexual harassment and assault occur around nightlife areas
  such as Itaewon, Gangnam and Hongdae in Seoul.
civilUnrest: >-
  Political and union rallies are frequent, large and mostly peaceful, and transport strikes are
  regular. Foreigners are forbidden by law to take part in political activity.
transport: >-
  KTX and SRT high-speed trains link the main cities but are crowded at Lunar New Year and
  Chuseok. Book taxis by app and have the address in Korean. Drivers may run red lights, and
  motorbikes use pavements.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '119'
  - service: Fire
    number: '119'
  - service: Travel hotline
    number: '1330'
etiquette:
  business:
    - Use the family name with the job title, and greet the most senior person first.
    - Give and take cards with both hands.
    - Answer messages quickly, and treat dinner invitations as part of the negotiation.
  social:
    - Pour drinks for others with two hands, and let them fill your glass.
    - Wait for the eldest to start eating.
    - >-
      Do not tip, and do not write anyone's name in red.
