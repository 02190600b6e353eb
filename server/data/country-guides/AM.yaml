sources:
  canada: 2026-08-11
  uk: 2026-03-01
  us: 2025-09-04
summary: >-
  Yerevan has little serious crime, and Armenia's danger is concentrated along the militarised
  border with Azerbaijan. The land borders with both Azerbaijan and Turkey are closed.
threats:
  - topic: Border tension
    text: >-
      A peace deal with Azerbaijan has been agreed in principle, and there has been no major
      fighting since September 2023. Mines and reported ceasefire breaches still make the frontier
      dangerous.
  - topic: Local laws
    text: >-
      Do not photograph military or border sites or fly drones near them. CBD and cannabis products
      are illegal even on prescription, and drivers may have no alcohol at all.
  - topic: Natural hazards
    text: >-
      Earthquakes are possible. Rain from March to June and in October and November can flood the
      Ararat and Shirak valleys.
crime: >-
  Foreigners occasionally lose bags, wallets or items left in cars. Be wary of strangers who offer
  help at a cash machine or suggest a bar, where you may be left with the bill.
civilUnrest: >-
  Protests are regular around government buildings in central Yerevan and mostly peaceful, though
  large ones in 2022 led to clashes.
transport: >-
  Order taxis by app for a fixed fare and a better car, as street cabs often lack seat belts. Avoid
  marshrutka minibuses between towns, which crash often. Rural roads are potholed, unlit and poorly
  cleared of snow.
regionalWarnings:
  - area: >-
      The border with Azerbaijan (within 5 km of the eastern border for the UK, 1 km for Canada, and
      the whole border region for the US)
    reason: military tension and landmines
    score: 4
    governments: [canada, uk, us]
  - area: The M16/H26 road from Ijevan to Noyemberyan
    reason: border tension
    score: 4
    governments: [canada, uk]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - >-
      Armenian is the official language. Russian is widely spoken, and English is common in
      technology firms.
    - A personal introduction opens more doors than an email.
    - Avoid the first week of January and 24 April, the genocide remembrance day.
  social:
    - >-
      Dinners involve many toasts, led by a toastmaster, and guests are expected to offer one.
    - Take flowers or sweets to a home, and expect second helpings.
    - Let your hosts decide whether to discuss Karabakh, Azerbaijan or Turkey.
