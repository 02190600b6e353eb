sources:
  canada: 2026-07-29
  uk: 2026-07-21
  us: 2026-08-30
summary: >-
  Libya is split between rival governments, and militias can start fighting without warning despite
  the 2020 ceasefire. Foreigners risk kidnapping and arbitrary detention, and consular help on the
  ground is minimal. Any visit needs professional security and its own evacuation plan.
threats:
  - topic: Armed conflict
    text: >-
      Clashes between armed groups break out in every region, Tripoli included. Mines and unexploded
      munitions are widespread.
  - topic: Kidnapping
    text: >-
      Abduction for ransom is common, and gangs may sell captives to terrorists. Western oil and gas
      staff are likely to be seen as valuable hostages, and armed groups are especially active near
      Niger, Chad and Sudan.
  - topic: Arbitrary detention
    text: >-
      Militias and intelligence services have held foreigners, sometimes without access to lawyers;
      security contractors, journalists and NGO staff are most exposed. A commercial dispute can
      cost you your passport.
  - topic: Terrorism
    text: >-
      Extremists have attacked state institutions, international hotels and oil installations, and
      regard Westerners as targets.
  - topic: Local laws
    text: >-
      Alcohol, extramarital sex, same-sex acts, proselytising and criticism of Islam are all crimes.
      Communications are closely watched.
crime: >-
  Weapons are everywhere, and carjacking and armed robbery are common in Tripoli and Benghazi. Some
  of the groups that police the streets fund themselves through extortion. Vary your routines and
  show nothing of value.
civilUnrest: >-
  Protests can erupt at any time and turn into violence with security forces. Crowds have set
  government buildings alight.
transport: >-
  Mitiga is Tripoli's only working civilian airport, and flights are cancelled at short notice. You
  need official permission to travel beyond the capital, except to the Tunisian and Egyptian
  crossings. The coast road between Tripoli and Zawiyah is particularly dangerous, and land borders
  can shut suddenly.
regionalWarnings:
  - area: >-
      All of Libya except Tripoli, Misrata, Benghazi, Al-Bayda, Derna and the Jebel Akhdar area
    reason: fighting between armed groups and kidnapping
    score: 4
    governments: [uk]
    cities: [Ajdabiya]
  - area: >-
      Tripoli, Misrata, Benghazi, Al-Bayda, Derna and the Jebel Akhdar area from Al-Maqrun to
      Al-Tamimi
    reason: unpredictable militia violence
    score: 3
    governments: [uk]
    cities: [Tripoli, Benghazi]
emergencyNumbers:
  - service: All emergencies
    number: '1415'
etiquette:
  business:
    - The working week runs from Sunday to Thursday.
    - >-
      Have cards and documents translated into Arabic, and work through a trusted local partner.
    - >-
      Expect tea and long greetings, and wait for someone of the opposite sex to offer a hand.
  social:
    - Cover arms and legs, and do not eat or drink in public by day during Ramadan.
    - Keep off the subjects of militias, tribes and the Gaddafi years.
    - Eat and pass things with the right hand.
