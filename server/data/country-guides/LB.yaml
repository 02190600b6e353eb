sources:
  canada: 2026-07-29
  uk: 2026-08-10
  us: 2026-10-22
summary: >-
  Fighting between Israel and Hizballah escalated in March 2026, and air strikes have continued
  despite a truce announced that June. The south, the Beqaa Valley and Beirut's southern suburbs are
  hit most, but nowhere is out of reach. The UK warned of further regional escalation in January
  2027, and flights and the airport road can be cut suddenly, so have an exit plan that needs no
  government help.
threats:
  - topic: Armed conflict
    text: >-
      Missile and drone strikes often come with no evacuation warning, including in Beirut. Israeli
      troops remain in the south.
  - topic: Terrorism
    text: >-
      Attacks are likely and may be aimed at foreigners or Western interests, particularly in the
      capital.
  - topic: Kidnapping
    text: >-
      Foreigners have been abducted, and business travellers may be seen as targets. The danger is
      greatest in the Beqaa Valley and near Syria.
  - topic: Landmines
    text: >-
      Mines and unexploded munitions, often unmarked, lie south of the Litani River and along the
      north-eastern border.
  - topic: Power and cash
    text: >-
      Electricity is rationed and fuel can run short. Cards are often refused, so bring US dollars.
crime: >-
  Bag snatching, car theft and burglary are regular, and power cuts leave streets dark at night.
  Armed drug gangs fight the security forces in the northern Beqaa. Stray bullets from celebratory
  gunfire kill people, so get under cover if you hear shots.
civilUnrest: >-
  Protests start with little notice, especially in Beirut, and can become clashes with troops or
  between political factions. Roadblocks have closed main routes, including the one to the airport.
transport: >-
  Use a vetted driver or a hotel's taxi firm, as passengers in shared service taxis have been robbed
  by armed men. Traffic lights are often off and driving is aggressive. Carry ID for army
  checkpoints, and take no photographs near military sites or in Hizballah areas.
regionalWarnings:
  - area: >-
      Southern Beirut and its suburbs (Dahiyeh), including Ghobeiry, Haret Hreik and Burj
      al-Barajneh; the UK also names Tariq el Jdideh and parts of Chiyah and Jnah, and excepts Route
      51 to the airport
    reason: air strikes, terrorism and kidnapping
    score: 4
    governments: [uk, us]
  - area: Southern Lebanon (South and Nabatiyeh governorates)
    reason: armed conflict
    score: 4
    governments: [uk, us]
  - area: Palestinian refugee camps and, for the US, other refugee settlements
    reason: armed clashes and terrorism
    score: 4
    governments: [uk, us]
  - area: The Syrian border
    reason: armed conflict, kidnapping and unexploded ordnance
    score: 4
    governments: [us]
  - area: >-
      Beqaa governorate east of the Masnaa to Rachaiya road, and Baalbek-Hermel east of the Baalbek
      to Qaa highway or north of the roads linking Danniyeh, Hermel and Ras Baalbek
    score: 4
    governments: [uk]
  - area: Akkar governorate north and east of the road through Qlayaat, Qoubaiyat and Qatlabah
    score: 4
    governments: [uk]
  - area: >-
      The rest of Baalbek-Hermel, and Beqaa governorate south and east of the roads linking
      Kafraiya, Joub Jannine, Bar Elias and Deir Zenoun
    score: 3
    governments: [uk]
  - area: >-
      Mount Lebanon governorate south of the road through Wadi El Zayni, Moukhtara and Maaser El
      Chouf
    score: 3
    governments: [uk]
  - area: Tripoli east of Bechara El Khoury road, including Tabbaneh, Qoubbeh and Abou Samra
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '140'
  - service: Fire
    number: '175'
etiquette:
  business:
    - Meetings move freely between Arabic, French and English.
    - Expect coffee and personal conversation before business, and long lunches after it.
    - >-
      Some people do not shake hands with the opposite sex; a hand on the chest is the polite
      alternative.
  social:
    - >-
      Do not ask about a person's sect, or offer views on Israel or Hizballah.
    - Dress is smart and fairly liberal in central Beirut, but cover up at religious sites.
    - >-
      Take sweets or flowers to a home, and expect your host to insist on paying in a restaurant.
