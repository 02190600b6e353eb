sources:
  canada: 2026-09-15
  uk: 2025-12-10
  us: 2026-07-09
summary: >-
  Most visits to Saint Lucia pass without trouble, but gang shootings have increased and foreigners
  have been robbed and assaulted, sometimes at resorts. Storms can cut power, water and flights.
threats:
  - topic: Hurricanes
    text: >-
      Storms bring flash floods and landslides, and even resorts can lose their utilities afterwards.
  - topic: Earthquakes and volcanic ash
    text: >-
      Tremors are felt from time to time and tsunamis are possible. Ash from St Vincent's La
      Soufrière reached the island in 2021.
  - topic: Local laws
    text: Civilians may not wear camouflage clothing.
crime: >-
  Gun violence has risen most in Vieux Fort and sometimes spills into public places. Theft peaks
  around the Jazz and Arts Festival in May, Carnival in July and the winter holidays. Police can be
  slow to arrive.
transport: >-
  Taxis have no meters, so settle the fare and the currency first. Minibuses are driven fast, and
  crashes are frequent on the east coast road to Hewanorra airport. Visitors need a temporary
  driving permit, which most hire firms sell.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Business is done in English, though many people speak Kwéyòl among themselves.
    - Use Mr, Mrs or a professional title until invited to use first names.
    - Smart lightweight clothes suit most meetings; add a jacket for government offices.
  social:
    - Say good morning or good afternoon before asking for anything.
    - Keep swimwear for the beach.
    - Check for a service charge before adding a tip.
