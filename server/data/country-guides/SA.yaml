sources:
  canada: 2026-09-15
  uk: 2026-10-21
  us: 2026-10-23
summary: >-
  Yemen's Houthis have fired missiles and drones at Saudi cities, airports and energy sites since
  July 2026, including Riyadh and Jeddah. The US ordered its non-emergency staff out that October,
  and in January 2027 the UK began registering its nationals in the kingdom after new strikes in the
  region. Airspace can close suddenly, and a business dispute or old social media post can stop you
  leaving.
threats:
  - topic: Missiles and drones
    text: >-
      Abha, Jizan, Najran, Taif and Yanbu have also been targeted, and Iran has launched strikes
      too. On a Civil Defence alert, move to an inner room or stairwell. Keep away from oil and
      military sites, and never film an interception, since people have been detained for it.
  - topic: Exit bans
    text: >-
      Debts, bounced cheques and commercial or labour disputes can keep you in the country for
      years. You may be personally liable for a cheque signed for your company.
  - topic: Speech and social media
    text: >-
      Criticising the royal family, the state or Islam is a crime, and online activity has brought
      sentences as long as 45 years. Likes and posts made abroad long ago count.
  - topic: Terrorism
    text: >-
      Attempted attacks are likely, with hotels, malls, mosques and places used by foreigners among
      the possible targets.
  - topic: Local laws
    text: >-
      Alcohol, pork, same-sex relations and sex outside marriage are illegal, and drug smuggling can
      be punished by death. Out-of-bounds zones run 20 km deep along the Iraqi border and near Hafr
      al Batin and Khafji.
crime: >-
  Crime is low and mostly limited to pickpocketing in crowds and at holy sites. More serious
  offences, some against women, do occur.
civilUnrest: >-
  Protests are banned and quickly broken up. Qatif in Eastern Province has a history of sectarian
  clashes and remains heavily policed.
transport: >-
  Confirm your flight before setting out, and consider rail or road for domestic trips. Use booked
  taxis or ride-hailing apps. Fatal crashes are frequent; after a collision, leave the car in place
  and call the police and Najm. Traffic fines must be paid before you leave the country.
regionalWarnings:
  - area: Within 30 km of the border with Yemen
    reason: armed conflict spilling over from Yemen
    score: 4
    governments: [canada]
  - area: Within 10 km of the border with Yemen
    reason: missile and drone attacks
    score: 4
    governments: [uk]
  - area: The Yemen border area
    reason: terrorism
    score: 4
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Emergencies without a Saudi SIM
    number: '112'
  - service: Civil defence
    number: '998'
etiquette:
  business:
    - The working week runs from Sunday to Thursday, and meetings pause for prayers.
    - >-
      Accept Arabic coffee and dates with your right hand, and allow time for personal conversation.
    - With someone of the opposite sex, wait for them to offer a handshake.
    - Office hours shorten during Ramadan, and many meetings move to the evening.
  social:
    - >-
      Wear loose clothes that cover elbows and knees. Foreign women need not wear an abaya or
      headscarf.
    - Do not eat, drink or smoke in public in daylight during Ramadan.
    - Non-Muslims may not enter Mecca.
    - Avoid public affection and swearing, and ask before photographing anyone.
