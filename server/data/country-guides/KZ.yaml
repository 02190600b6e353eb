sources:
  canada: 2026-08-21
  uk: 2026-10-13
  us: 2026-08-17
summary: >-
  Kazakhstan is generally calm, and the likeliest problems are pickpockets, unlicensed taxis and
  severe winters. Foreigners have been mugged around nightlife in Almaty, Astana, Atyrau and
  Aktau. Carry your original passport, because police do not accept copies.
threats:
  - topic: Earthquakes and floods
    text: >-
      The Almaty region has regular earthquakes, which can set off landslides and avalanches.
      Flooding is also a recurring problem.
  - topic: Extreme cold and smog
    text: >-
      Winter temperatures can drop below -30°C. Coal smoke makes the air in Almaty and Astana
      unhealthy from November to March.
  - topic: Local laws
    text: >-
      Importing vapes, unapproved religious activity and promoting same-sex relationships are
      offences. So are social media posts that insult religion or national symbols.
  - topic: Closed areas
    text: >-
      Baikonur, Gvardeyskiy and some land along the Chinese border require advance permission.
crime: >-
  Pickpocketing is common in markets and on buses, and luggage is stolen on trains. Thieves posing
  as police demand fines, and drinks are spiked in clubs. Online extortion and identity theft are
  frequent.
civilUnrest: >-
  Demonstrations need official approval, and those at unauthorised ones risk arrest. Nationwide
  unrest in 2022 caused hundreds of casualties, but has not recurred.
transport: >-
  Order taxis by app or through your hotel, since passengers in unmarked cars have been
  overcharged and robbed. Ignore airport touts and avoid marshrutka minibuses.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
etiquette:
  business:
    - Russian is widely used in business, and a few words of Kazakh are well received.
    - Send someone of equal rank to your counterpart.
    - Expect signed and stamped paperwork, and a break for Nauryz in late March.
  social:
    - Guests are honoured with beshbarmak, often made with horsemeat, and should try a little.
    - Be ready to give a toast at dinner.
    - Take off your shoes in homes, and avoid Borat jokes.
