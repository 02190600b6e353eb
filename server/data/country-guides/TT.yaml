sources:
  canada: 2026-09-23
  uk: 2026-09-21
  us: 2026-04-13
summary: >-
  Gang shootings, armed robbery and kidnapping are serious problems in Trinidad, particularly in
  parts of Port of Spain, while Tobago is quieter. Book transport ahead and do not walk at night.
  The government has repeatedly used states of emergency against crime, so check whether one is in
  force.
threats:
  - topic: Terrorism
    text: Groups with terrorist links are present, although there has been no recent attack.
  - topic: Local laws
    text: >-
      Camouflage clothing is banned, and occupiers may lawfully use deadly force against
      trespassers. Sex between men became a crime again in March 2025, though the law has not
      recently been enforced.
  - topic: Storms and earthquakes
    text: >-
      Direct hurricane hits are rare, but storms from June to November cause floods and landslides.
      A quake in 2018 damaged buildings.
crime: >-
  Bystanders can be caught in gunfire even by day. Robbers pose as police, lure victims through
  dating apps and snatch bags through car windows. Take extra care in Morvant, Belmont, Barataria,
  Carenage and the interior of Queen's Park Savannah, and never resist.
civilUnrest: Strikes and protests sometimes interrupt traffic and essential services.
transport: >-
  Carjackings occur on the route between Piarco airport and Port of Spain, so do not stop there even
  for a flat tyre. Use hotel or airport taxi firms instead of shared cars and maxi-taxis.
  Ride-hailing apps are not dependable.
regionalWarnings:
  - area: >-
      Laventille, Sea Lots, Beetham Estate Gardens, Cocorite north of Western Main Road, and the
      part of downtown Port of Spain between Charlotte Street, Piccadilly Street and Independence
      Square
    reason: gang violence
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '811'
  - service: Fire
    number: '990'
etiquette:
  business:
    - Wear a suit to a first meeting in energy, finance or government.
    - Use titles and surnames at first, and begin with some small talk.
    - Avoid the week of Carnival, just before Lent.
  social:
    - Greet the room with good morning when you enter.
    - An invitation to lime means to relax and chat, and is worth accepting.
    - Many people are Hindu or Muslim, so ask before ordering beef or pork.
