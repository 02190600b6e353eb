sources:
  canada: 2026-08-05
  uk: 2026-08-13
summary: >-
  Foreigners are very rarely attacked in North Macedonia, though pickpockets may target them in
  Skopje. Winter brings heavy smog to the capital and fog that diverts flights.
threats:
  - topic: Air pollution and fog
    text: >-
      Smoke from coal and wood heating can reach hazardous levels in winter. Reconfirm Skopje
      flights between November and February.
  - topic: Terrorism and hoaxes
    text: >-
      Police have raided suspected extremists. Emailed bomb threats since late 2022, mainly in
      Skopje, have all proved false.
  - topic: Wildfires and earthquakes
    text: >-
      Forests are often closed in summer because of fire risk, with heavy fines for entering.
      Tremors occur occasionally.
crime: >-
  Groups of children surround and pickpocket visitors; take care in Skopje's pedestrian centre and
  at the airport. Organised gangs are most active near the Kosovo border, and their occasional
  shootings are not aimed at foreigners.
civilUnrest: >-
  Protests can disrupt travel. If disorder breaks out, stay indoors, particularly at night.
transport: >-
  Taxis and Skopje's public transport are dependable. Minor roads are unlit and poorly kept, and
  many mountain roads lack barriers. Drivers must use lights by day.
emergencyNumbers:
  - service: Police
    number: '192'
  - service: Ambulance
    number: '194'
  - service: Wildfire
    number: '112'
  - service: Roadside assistance
    number: '196'
etiquette:
  business:
    - Expect coffee and conversation before the agenda.
    - >-
      Check whether your counterpart works in Macedonian or Albanian; younger managers usually speak
      English.
    - Both Orthodox and Muslim holidays close offices.
  social:
    - >-
      Avoid the country's change of name and its disputes with Greece and Bulgaria.
    - Hosts normally pay, so return the invitation.
    - Rakija is sipped slowly with salad at the start of a meal.
