sources:
  canada: 2026-09-29
  uk: 2026-10-19
  us: 2026-06-09
summary: >-
  Terrorism, large protests and earthquakes are the main risks in Türkiye, and the borders with
  Syria and Iraq are dangerous. Criticism of the state, even in an old post, can bring arrest or an
  exit ban. The UK reported renewed strikes in the Middle East in January 2027, so keep away from
  military sites and reconfirm flights.
threats:
  - topic: Terrorism
    text: >-
      Attacks cluster in Istanbul, Ankara and the south-east. Gunmen struck near the Israeli
      consulate in Istanbul in April 2026 and at an aerospace plant outside Ankara in October 2024.
  - topic: Arbitrary detention
    text: >-
      Foreigners have been held on scant evidence of terrorist links. Insulting the president,
      Atatürk or the flag carries up to three years in prison. Carry your original passport for spot
      checks.
  - topic: Earthquakes and wildfires
    text: >-
      Much of the country has powerful quakes, and one of magnitude 6.2 shook Istanbul in April
      2025. Summer fires affect the Aegean and Mediterranean coasts.
  - topic: Poisoning
    text: >-
      Counterfeit spirits containing methanol have killed people in Istanbul and Ankara. Pesticides
      have poisoned guests in Istanbul lodgings, so leave any room with an odd smell.
crime: >-
  Pickpocketing and street robbery are common in Istanbul's tourist districts. Refuse a stranger's
  invitation to a bar, which often ends in an enormous bill or a spiked drink. Forged 50 and 100 US
  dollar notes circulate.
civilUnrest: >-
  Protests are regular in Istanbul and other cities, including outside Israeli missions. Police use
  tear gas and water cannon, and may detain people who are merely nearby.
transport: >-
  Use registered taxis, ideally booked by app, and insist on the meter. Intercity roads are good but
  have checkpoints and reckless drivers. Some eSIM services are blocked, so check yours before
  relying on it for maps or rides.
regionalWarnings:
  - area: Within 10 km of the border with Syria
    reason: terrorism and fighting
    score: 4
    governments: [canada, uk]
  - area: Within 10 km of the border with Iraq
    reason: terrorism and kidnapping
    score: 4
    governments: [canada]
  - area: The region bordering Syria and Iraq
    reason: terrorism and armed conflict
    score: 4
    governments: [us]
  - area: Şırnak and Hakkâri provinces
    reason: cross-border terrorism
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Use the first name followed by Bey for a man or Hanım for a woman.
    - Accept tea and invest in conversation, since deals rest on personal trust.
    - Expect to bargain, and avoid the weeks of the two Bayram holidays.
  social:
    - The host pays for the meal, so offer a return invitation.
    - Remove shoes in homes and mosques. Women cover their hair in mosques.
    - Steer clear of Kurdish, Armenian and Cypriot questions.
