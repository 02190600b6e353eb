sources:
  canada: 2026-09-15
summary: >-
  The Northern Mariana Islands are a US territory where storms are a greater risk than crime. Super
  Typhoon Bavi caused major damage and flooding on Rota in July 2026, so check services before going
  there.
threats:
  - topic: Typhoons
    text: >-
      Violent storms can strike the islands, and the wet season lasts from July to November.
  - topic: Volcanoes
    text: >-
      Anatahan, Pagan and Agrihan are active and can produce ash, earthquakes and sea surges.
crime: Pickpocketing occurs, as does theft from cars, hotel rooms and rented homes.
transport: >-
  Taxis are easy to find on Saipan, Tinian and Rota, and private shuttles link Saipan's main towns.
  Roads can be poor outside built-up areas.
etiquette:
  business:
    - English is the working language, and business follows US practice.
    - An island shirt is acceptable at most meetings.
    - Family connections count, so a local introduction helps.
  social:
    - Greet people with the Chamorro Håfa adai.
    - Chamorro and Carolinian cultures are distinct, and both give precedence to elders.
    - >-
      Behave quietly at Saipan's wartime memorials.
