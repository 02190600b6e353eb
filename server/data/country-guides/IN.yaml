sources:
  canada: 2026-09-15
  uk: 2026-10-07
  us: 2025-06-15
summary: >-
  Road accidents, scams, air pollution and monsoon floods are the likeliest problems in India's
  business cities, and women face a real risk of harassment and assault. Terrorist attacks are
  possible anywhere. Stay away from Jammu and Kashmir, Manipur and the Pakistan border, where the
  Attari-Wagah crossing is closed.
threats:
  - topic: Terrorism
    text: >-
      Hotels, markets, stations and places of worship are possible targets, especially around 26
      January, 15 August, Diwali and Eid. Maoist insurgents operate in rural parts of central and
      eastern states such as Chhattisgarh, Jharkhand and Odisha.
  - topic: Sexual assault
    text: >-
      Foreign women have been groped and raped, including at tourist sites and on public transport.
      Avoid travelling alone after dark.
  - topic: Banned devices
    text: >-
      Travellers have been arrested for carrying unlicensed satellite phones or GPS devices, even in
      transit. Vapes are also banned.
  - topic: Natural hazards and smog
    text: >-
      Rain from June to September causes deadly floods, cyclones hit the coasts between April and
      December, and the Himalayan north and north-east are prone to earthquakes. Winter air in Delhi
      and other cities can be hazardous.
  - topic: Local laws
    text: >-
      Alcohol is prohibited in Bihar, Gujarat, Mizoram, Nagaland and Lakshadweep, and several states
      ban beef. Drug suspects can wait years for trial.
crime: >-
  Theft is frequent on public transport and overnight trains, and riders on motorbikes snatch
  valuables. Card skimming and confidence tricks are common, so refuse drivers' offers of cheap
  hotels, tours or gem export deals. Do not accept food or drink from strangers.
civilUnrest: >-
  General strikes, called bandh or hartal, and political rallies are frequent and can turn violent,
  particularly at elections. Curfews and internet shutdowns often follow. Crowds at religious and
  sporting events have had fatal stampedes.
transport: >-
  Hire a car with a driver, and use prepaid or officially marked taxis at airports. Roads are
  congested and fatal crashes are frequent. Angry crowds can gather after a collision, so call the
  police at once.
regionalWarnings:
  - area: Jammu and Kashmir, not including Ladakh. The UK excepts Jammu city and flights to it
    reason: terrorism, unrest and kidnapping
    score: 4
    governments: [canada, uk]
    cities: [Srinagar]
  - area: Within 10 km of Pakistan, including in Gujarat, Punjab and Rajasthan
    reason: unpredictable security and landmines
    score: 4
    governments: [canada, uk]
  - area: Manipur, including Imphal
    reason: ethnic violence and insurgency
    score: 3
    governments: [canada, uk]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '100'
  - service: Women's helpline
    number: '1091'
  - service: Tourist helpline
    number: '1800 11 1363'
etiquette:
  business:
    - Greet the most senior person first and use titles until told otherwise.
    - A namaste is a safe greeting when you are unsure about shaking hands.
    - A promise to try may mean no, so confirm dates in writing.
    - Check regional holidays as well as Diwali and Holi.
  social:
    - Many people are vegetarian or avoid beef, pork or alcohol, so ask before ordering.
    - Eat and pass things with your right hand.
    - Remove your shoes in homes and temples.
