sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Andorra has little crime, and mountain weather is the likeliest thing to upset a trip. It lies
  outside both the EU and the Schengen area, so bring your passport and expect customs limits on
  duty-free goods.
threats:
  - topic: Winter weather
    text: >-
      Blizzards and avalanches can cut mountain roads. Check the forecast before a winter transfer.
  - topic: Local laws
    text: >-
      Drinking in the street is banned, and even a trace amount of drugs can mean expulsion or
      prison.
crime: >-
  The occasional pickpocket or bag snatcher is the main concern. Hotels must record your passport
  details, so stay at the desk until it is handed back.
transport: >-
  Roads are well kept but narrow and twisting, with no motorways. Cars need winter tyres, or chains
  on board, between 1 November and 15 May. Drink-driving limits are stricter than the UK's.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '116'
  - service: Fire
    number: '118'
  - service: Mountain rescue
    number: '112'
etiquette:
  business:
    - >-
      Catalan is the official language. Spanish and French are more useful than English in meetings.
    - Shake hands and use Senyor or Senyora with the surname at first.
    - >-
      The business community is small and values discretion, so do not discuss one contact with
      another.
  social:
    - >-
      Greet people with "bon dia" in shops and offices.
    - Andorra is a sovereign state. Do not treat it as part of Spain or France.
    - Meals follow Spanish hours, with lunch at about 2pm and dinner from 9pm.
