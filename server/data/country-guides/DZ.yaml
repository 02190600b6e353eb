sources:
  canada: 2026-09-29
  uk: 2026-09-25
  us: 2026-08-24
summary: >-
  Algeria's northern cities are heavily policed and have moderate street crime. Terrorism and
  kidnapping are the serious risks, concentrated in the Sahara, the mountains and along the borders.
  The border with Morocco is closed.
threats:
  - topic: Terrorism
    text: >-
      Attacks have become less common, but al-Qaeda's regional branch and lone extremists still
      threaten the security forces and Western interests.
  - topic: Kidnapping
    text: >-
      Foreigners have been seized for ransom in the deep south in recent years. The danger is
      greatest near Mali, Niger and Libya.
  - topic: Local laws
    text: >-
      Dual nationals have been stopped from leaving over political activity abroad, and social media
      posts can count. Same-sex relations carry up to three years in prison, the gravest drug
      offences can bring a death sentence, and drinking in public is illegal.
  - topic: Natural hazards
    text: >-
      The north has wildfires in July and August, floods from November to March and a risk of
      earthquakes. Water shortages are regular from April to October.
crime: >-
  Pickpockets and bag snatchers work the larger cities, mainly after dark, and some robbers are
  armed. Keep your phone out of sight and do not walk alone at night.
civilUnrest: >-
  Security forces are highly visible and may clear protests with tear gas. Activists linked to the
  Hirak movement have been arrested.
transport: >-
  Hire a car with a driver or use hotel taxis, since app cars often do not match the booking. The
  Algiers metro is safe by day, but avoid buses. Stop at every checkpoint, even one that looks
  empty.
regionalWarnings:
  - area: >-
      The borders with Mali, Niger and Mauritania (within 200 km for Canada and 30 km for the UK)
      and with Libya (50 km for Canada and 30 km for the UK)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The border with Tunisia (within 50 km for Canada, which excepts the N44 and the Oum Tboul
      crossing)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, us]
  - area: Within 30 km of Tunisia in Illizi and Ouargla provinces and the Chaambi mountains
    reason: terrorism
    score: 4
    governments: [uk]
  - area: Within 50 km of Morocco
    reason: a military build-up and a poorly marked border
    score: 4
    governments: [canada]
  - area: >-
      Bordj Badji Mokhtar, Illizi, In Guezzam, In Salah, Tamanrasset, Tindouf, the mountains of
      Tébessa, and the remote Sahara unless with an organised tour
    reason: terrorism and kidnapping
    score: 4
    governments: [us]
  - area: Within 30 km of the remaining Tunisian border
    reason: terrorism
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Police
    number: '1548'
  - service: Ambulance
    number: '1021'
  - service: Fire
    number: '14'
etiquette:
  business:
    - The working week is Sunday to Thursday, with shorter hours in Ramadan.
    - >-
      French is widely used in business, though Arabic is preferred in official settings and English
      is growing.
    - Expect formality, hierarchy and slow approvals at state companies.
  social:
    - Accept tea or coffee, using your right hand.
    - Dress conservatively, and let a woman offer her hand first.
    - Morocco, Western Sahara, French rule and the 1990s conflict are all sensitive.
