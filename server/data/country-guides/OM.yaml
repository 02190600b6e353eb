sources:
  canada: 2026-08-06
  uk: 2026-07-22
  us: 2026-10-22
summary: >-
  Oman is exposed to the conflict in the Middle East and was among the places struck by Iran from
  July 2026. In January 2027, after more strikes in the region, the UK invited Britons in Oman to
  register for updates, and flights can be disrupted at short notice. There is little crime, but
  laws on behaviour and debt are strict.
threats:
  - topic: Regional conflict
    text: >-
      Iranian attacks in the region have been aimed at US military and civilian infrastructure.
      Houthi hostilities against Saudi Arabia could also spread, and ships risk attack in the Gulf
      of Oman.
  - topic: Terrorism
    text: >-
      A shooting at a mosque in Muscat's Wadi Al Kabir caused several casualties in July 2024.
      Hotels, malls and places of worship are possible targets.
  - topic: Local laws
    text: >-
      Swearing, rude gestures, public drunkenness, vaping, same-sex acts and sex outside marriage
      are offences. Medicines containing codeine may be restricted, and some drug crimes are
      punishable by death.
  - topic: Debts and travel bans
    text: >-
      A bounced cheque counts as a crime, and you must clear debts and traffic fines before leaving.
  - topic: Floods and cyclones
    text: >-
      Wadis fill suddenly after heavy rain, and summer cyclones sometimes disrupt utilities.
crime: >-
  Violence is rare, though robbery and car theft occur. Women who reported sexual assault have been
  detained under the law on extramarital sex.
civilUnrest: >-
  Events elsewhere in the Middle East can prompt unannounced demonstrations, such as a small,
  peaceful one at the British Embassy in 2023.
transport: >-
  Roads are good, but the accident rate is high and camels and goats stray onto them outside Muscat.
  After a serious crash, stay with the car and call the police. Enter the desert only in a guided
  four-wheel-drive convoy.
regionalWarnings:
  - area: The Yemeni border area
    reason: terrorism and armed conflict
    score: 4
    governments: [canada, us]
  - area: Duqm city and Musandam governorate
    score: 4
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '9999'
etiquette:
  business:
    - The working week is Sunday to Thursday, with shorter hours in Ramadan.
    - >-
      Accept coffee and dates with your right hand, and shake the cup gently when you have had
      enough.
    - Omanis value a quiet, courteous manner, and pressure is counterproductive.
  social:
    - Cover upper arms and knees in public.
    - Never criticise the Sultan.
    - Wait for someone of the opposite sex to offer a hand.
