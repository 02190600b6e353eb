sources:
  canada: 2026-09-29
  uk: 2026-08-14
  us: 2026-05-31
summary: >-
  Cyprus has little crime, but it is close to the Middle East conflict, which has disrupted flights.
  In January 2027 the UK warned that new strikes in the region could upset travel again. The island
  is divided by a UN buffer zone, and consular help is limited in the Turkish Cypriot north.
threats:
  - topic: Regional conflict
    text: >-
      A drone hit a building on a British base on 2 March 2026. Check flights whenever regional
      tension rises.
  - topic: Division of the island
    text: >-
      Cross the Green Line only at official points, as parts of it are mined. The Republic regards
      arrival through the north as illegal, and staying in property there that belongs to displaced
      owners can bring legal trouble.
  - topic: Wildfires and earthquakes
    text: Fire risk is high from April to October, and tremors are regular.
  - topic: Local laws
    text: >-
      Do not photograph soldiers, military sites or the buffer zone. Drug laws allow no tolerance,
      and cover cannabis and laughing gas.
crime: >-
  Crime against visitors is uncommon beyond some pickpocketing in towns. Drinks are sometimes
  spiked, so buy your own.
civilUnrest: >-
  Strikes and demonstrations are regular and can disrupt local transport. Events in the Middle East
  make protests more likely.
transport: >-
  Modern motorways connect the cities, though Nicosia is badly congested. Speeding and jumping red
  lights cause many crashes, and pavements are often missing.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - English is widely used in law, shipping and finance.
    - Trust is built in person, often over a long meze lunch.
    - Many firms close in mid-August and at Orthodox Easter.
  social:
    - Accept coffee when it is offered.
    - >-
      Let your host raise the events of 1974, and do not refer to the north as a separate country in
      the south.
    - Cover shoulders and knees in churches and monasteries.
