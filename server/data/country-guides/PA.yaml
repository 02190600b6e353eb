sources:
  canada: 2026-09-29
  uk: 2025-12-10
  us: 2026-08-18
summary: >-
  Most business trips to Panama are trouble-free, though Colón and several districts of the capital
  have high crime. Traffickers make the Darién and the Mosquito Gulf very dangerous. A strong
  earthquake struck in October 2026, so check conditions before travelling around the country.
threats:
  - topic: Drug trafficking
    text: >-
      Smuggling gangs are behind kidnappings and murders near Colombia, and use both coasts at night.
  - topic: Earthquakes and floods
    text: >-
      The west is seismically active, and tsunamis are possible. Rain from April to December causes
      flash floods and peaks in October and November.
  - topic: Local laws
    text: >-
      You can be fined or jailed for not carrying ID. Drug suspects may wait two years in custody
      for sentence.
crime: >-
  Pickpockets work buses, bus stations and Avenida Central, and people have been attacked after
  using cash machines. Express kidnappings and gang killings occur, though violence is not frequent.
  Carry small notes, as fake US$50 and US$100 bills circulate.
civilUnrest: >-
  Protests can escalate quickly and block roads to airports and the Costa Rican border, and police
  may use tear gas. They can be large in Colón, and violent ones led to emergency measures in Bocas
  del Toro in 2025.
transport: >-
  Use a ride-hailing app or a hotel car. Yellow taxis have no meters and may pick up other
  passengers. The Pan-American Highway is poorly lit and often has roadworks at night.
regionalWarnings:
  - area: Parts of the Darién; for Canada, everywhere from south of Metetí to Colombia
    reason: violent crime and trafficking
    score: 4
    governments: [canada, us]
  - area: The Mosquito Gulf coast between Boca de Río Chiriquí and Coclé del Norte
    reason: drug and people trafficking
    score: 4
    governments: [canada, us]
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Police
    number: '104'
  - service: Fire
    number: '103'
etiquette:
  business:
    - English is common in banking and shipping, but government works in Spanish.
    - Suits are worn in the capital despite the heat.
    - Avoid Carnival and the run of national holidays in November.
  social:
    - Sovereignty over the canal is a matter of national pride.
    - Do not joke about the Panama Papers.
    - Ask before photographing Indigenous people, who may request a small fee.
