sources:
  canada: 2026-09-25
  uk: 2026-08-18
summary: >-
  Most business trips to the United States are trouble-free, and severe weather is the likeliest
  disruption. Gun violence is widespread but seldom involves visitors. Carry proof of your legal
  status, which officials can ask for at any time.
threats:
  - topic: Terrorism and shootings
    text: >-
      Attempted terrorist attacks are very likely, with crowds, transport and places of worship
      among the targets. Mass shootings also occur, so learn the official active shooter guidance.
  - topic: Severe weather
    text: >-
      Atlantic hurricanes come from June to November, tornadoes strike the centre and south, and
      snowstorms shut major airports. Summer heat is intense in the south and south-west.
  - topic: Earthquakes and wildfires
    text: >-
      The West Coast, Alaska and Hawaii have the greatest quake risk. Fires spread fast in dry,
      windy weather.
  - topic: Border and local laws
    text: >-
      Misleading a border officer can bring a five-year ban. Cannabis is illegal under federal law
      whatever a state allows, and federal forms may ask for sex assigned at birth.
crime: >-
  Violent crime is concentrated in particular urban neighbourhoods after dark. Leave nothing in a
  hire car, even in the boot, and do not pull over for strangers who signal a fault near airports.
  Drug-related crime is higher along the Mexican border.
civilUnrest: >-
  Protests are frequent and occasionally violent. Local authorities may respond with curfews or
  emergency orders.
transport: >-
  Traffic, insurance and driving permit rules differ by state. Check the forecast before long drives
  through mountains or desert. Cross into Mexico only at official points and by day.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Be on time, keep small talk brief and state what you want directly.
    - First names are used almost at once.
    - Dress ranges from suits in finance, law and government to jeans in technology firms.
    - Avoid Thanksgiving week and the days around 4 July.
  social:
    - Tip 18 to 20% in restaurants, and tip drivers and bar staff too.
    - Keep party politics, religion and guns out of casual conversation.
    - Bring photo ID to bars, whatever your age.
