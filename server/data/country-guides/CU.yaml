sources:
  canada: 2026-09-28
  uk: 2026-09-25
  us: 2025-05-06
summary: >-
  Cuba is critically short of fuel, electricity, water, food and medicine, and many airlines have
  stopped flying there. By the end of December 2026 the UK had strengthened its warning and updated
  its guidance on leaving the island. Visa and Mastercard have not worked since June 2026, so bring
  enough euros or US dollars for the whole stay and a delayed departure.
threats:
  - topic: Blackouts and shortages
    text: >-
      The national grid has collapsed repeatedly, and hotel generators can run out of fuel.
      Hospitals, phones and water supplies are all affected, so pack your own medicines.
  - topic: Fewer ways out
    text: >-
      The authorities have said that the international airports have no aviation fuel. Air France,
      Iberia, LATAM and all Canadian carriers have suspended flights, and more may follow.
  - topic: US sanctions
    text: Anyone under US jurisdiction needs a general or specific OFAC licence to travel.
  - topic: Local laws
    text: >-
      Suspects are usually held throughout an investigation. Changing money in the street, bringing
      a drone and photographing police, ports or airports are all prohibited.
  - topic: Hurricanes
    text: Storms from June to November bring flash floods and landslides.
crime: >-
  Opportunistic theft and mugging are rising with the crisis, notably in Old Havana and at private
  guest houses. Keep valuables out of checked luggage and cash out of sight. Bogus taxi drivers and
  guides wait at Havana airport.
civilUnrest: >-
  Shortages have set off frequent, mostly peaceful protests. They are illegal, bystanders can be
  detained and the internet may be blocked.
transport: >-
  Fuel rationing disrupts taxis and has stranded hire cars. Use registered taxis, since vintage
  private cars carry no passenger insurance. Avoid driving yourself, because a crash causing serious
  injury can bring ten years in prison.
emergencyNumbers:
  - service: Police
    number: '106'
  - service: Ambulance
    number: '104'
  - service: Fire
    number: '105'
etiquette:
  business:
    - Most counterparts are state bodies, so arrange meetings formally and well ahead.
    - Work in Spanish and expect approval to pass through several levels.
    - A guayabera counts as formal wear.
  social:
    - Do not press people for their views on the government.
    - Pay when you invite someone out, as a restaurant meal is beyond most local salaries.
    - Tips in small foreign notes are valued.
