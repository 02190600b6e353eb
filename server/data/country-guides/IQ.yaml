sources:
  canada: 2026-07-29
  uk: 2026-07-22
  us: 2026-10-22
summary: >-
  Iraq, including the Kurdistan Region, has been hit by renewed missile and drone strikes since July
  2026, and in January 2027 the UK warned that the conflict could widen. Militias and Daesh regard
  Western business travellers and oil workers as targets for attack or kidnap. Airports and borders
  can close without notice; anyone who must go needs secure transport and lodging, and supplies to
  shelter for several days.
threats:
  - topic: Armed conflict
    text: >-
      Iran has struck US-linked military and civilian sites, and Iranian Kurdish opposition groups
      around Koya and Rawanduz. Companies seen as American or British may also be attacked by
      militias.
  - topic: Kidnapping
    text: >-
      Terrorists, militias and criminals abduct people for money or political leverage in every part
      of the country.
  - topic: Terrorism
    text: >-
      Daesh is most active in Anbar, Diyala, Kirkuk, Ninawa and Salah al-Din, but Baghdad is also at
      risk. The threat grows during religious holidays and the Arba'een pilgrimage.
  - topic: Landmines
    text: >-
      Mines and improvised bombs remain along the Iranian and Kuwaiti borders and in areas once held
      by Daesh.
  - topic: Local laws
    text: >-
      Same-sex relations carry up to 15 years in prison, and drug or antiquities smuggling can be
      punished by death. Do not film or share images of strikes, damage or military sites.
crime: >-
  Guns are widespread and are used in tribal and personal disputes. Organised gangs are strongest in
  the south, and carjacking is a risk on the roads.
civilUnrest: >-
  Protests are regular in Baghdad, including around the International Zone, and in Basra. Security
  forces have fired live rounds, and curfews and vehicle bans come at short notice.
transport: >-
  Road travel is very dangerous because of roadside bombs, ambushes and reckless driving. Militias
  run unofficial checkpoints where people are extorted or detained. Always carry photo
  identification.
regionalWarnings:
  - area: >-
      Ninawa, Kirkuk and Salah al-Din provinces, Diyala except Baqubah, and Anbar west of Ramadi
    reason: terrorism and unexploded weapons
    score: 4
    governments: [uk]
    cities: [Mosul, Kirkuk]
  - area: Sadr City in Baghdad, and Jurf al-Sakr in Babil
    score: 4
    governments: [uk]
  - area: Within 5 km of Saudi Arabia and Kuwait, and of Iran in Wasit, Maysan and Basra
    score: 4
    governments: [uk]
  - area: The Kurdistan Region
    reason: missile and drone strikes
    score: 3
    governments: [uk]
    cities: [Erbil, Sulaymaniyah]
  - area: >-
      The rest of federal Iraq, including Baqubah, Ramadi, and Highways 34 and 2 from Baghdad
      through Baqubah to Erbil
    reason: regional conflict, terrorism and kidnapping
    score: 3
    governments: [uk]
    cities: [Baghdad, Basra, Karbala, Nasiriyah, Najaf, Hillah]
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '122'
  - service: Fire
    number: '115'
etiquette:
  business:
    - The working week is Sunday to Thursday.
    - >-
      Use Arabic in federal Iraq and Kurdish greetings in the Kurdistan Region, which has its own
      ministries.
    - Trust is built over tea and repeated visits, and the most senior person decides.
  social:
    - Do not ask whether someone is Sunni or Shia.
    - Women need an abaya and headscarf at the shrines of Najaf and Karbala.
    - Wait for a person of the opposite sex to offer a handshake.
