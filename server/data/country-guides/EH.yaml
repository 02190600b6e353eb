sources:
  canada: 2026-08-21
  uk: 2026-06-29
summary: >-
  Western Sahara is disputed between Morocco, which runs most of it and controls access closely,
  and the Polisario Front. Their ceasefire collapsed in 2020. Stay well away from the Berm, the
  fortified line between them, and expect very little consular help anywhere.
threats:
  - topic: Armed conflict
    text: >-
      The two sides skirmish from time to time, and rockets have been fired across the Berm.
      Civilians have been among the casualties.
  - topic: Landmines
    text: >-
      Mines and unexploded munitions kill people every year, above all within 30 km of the Berm.
      They also lie in other remote areas, so never leave the road.
  - topic: Terrorism
    text: An attempted attack is considered likely, and places used by foreigners could be hit.
  - topic: Local laws
    text: >-
      Criticising Islam in public or trying to convert a Muslim can bring a prison term. Alcohol
      may be drunk only on licensed premises. Same-sex acts are illegal.
transport: >-
  Unlit roads and overloaded lorries make night driving dangerous. Travel by day on main routes.
regionalWarnings:
  - area: All territory south and east of the Berm
    reason: military activity and landmines
    score: 4
    governments: [canada, uk]
  - area: Within 40 km of the Berm on its north and west side, including Es Semara
    reason: rocket fire and landmines
    score: 4
    governments: [uk]
  - area: >-
      Within 30 km west of the Berm's militarised zone
    reason: military presence and instability
    score: 4
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '150'
etiquette:
  business:
    - Business is done in Arabic or French, and some Sahrawis also speak Spanish.
    - Keep off the subject of sovereignty, and check maps and place names in your slides.
    - Avoid meetings around Friday midday prayers.
  social:
    - Sahrawi tea comes in three rounds, and it is polite to stay for all of them.
    - Dress modestly and eat with your right hand.
    - Do not eat or smoke in public during the Ramadan fast.
