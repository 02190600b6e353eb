sources:
  canada: 2026-07-29
  uk: 2026-10-15
  us: 2026-08-25
summary: >-
  Foreigners are seldom the target of crime in Albania, and dangerous driving is the bigger everyday
  risk. Political rallies in central Tirana can be large and sometimes turn violent.
threats:
  - topic: Natural hazards
    text: >-
      Earthquakes are frequent and can knock out mobile networks. Winter rain brings floods and
      landslides, including in Tirana, and summer brings forest fires.
  - topic: Power cuts
    text: Regular outages, even in the capital, can stop heating, water and traffic lights.
  - topic: Unexploded ordnance
    text: >-
      Some ground near the north-eastern border with Kosovo is still marked or taped off as
      dangerous.
crime: >-
  Pickpockets work in markets, hotel lobbies, cafés and transport hubs, and cars and rented flats
  are broken into. Criminal, business and political feuds occasionally end in shootings or small
  bombs. Police cover is thin in remote districts.
civilUnrest: >-
  Demonstrations centre on Tirana, can be called with little notice and close roads. Leave the area
  if a crowd builds.
transport: >-
  Official taxis are generally safe. Driving is aggressive and minor roads are neglected, so use a
  four-wheel drive outside towns. Mountain routes in the north and south-east are hazardous in
  winter.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '127'
  - service: Fire
    number: '128'
etiquette:
  business:
    - Relationships are built over long coffees, often before any formal meeting.
    - >-
      Use Zoti or Zonja with the surname. English and Italian are widely understood in Tirana.
    - The owner or most senior manager usually makes the decision.
  social:
    - A shake of the head can mean yes, so confirm in words.
    - Hosts insist on paying. Return the invitation instead of splitting the bill.
    - Raki is offered as a welcome and is strong, so sip it.
