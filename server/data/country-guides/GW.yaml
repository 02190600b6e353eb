sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2025-12-10
summary: >-
  The army seized power in Guinea-Bissau in November 2025, after a presidential election, and the
  calm since then is fragile. Power and water may run for only a few hours a day, and even minor
  illness can require evacuation. Bring cash, as cards are seldom accepted.
threats:
  - topic: Political instability
    text: >-
      The country has had decades of upheaval, and there was gunfire in central Bissau during the
      takeover. Keep enough food and water to stay indoors for a while.
  - topic: Landmines
    text: >-
      The capital has been cleared, but mines may remain in the Bafatá, Biombo, Oio, Quinara and
      Tombali regions. Keep to surfaced roads.
  - topic: Limited medical care
    text: Hospitals are inadequate, and pharmacies may sell unsafe medicines.
crime: >-
  Pickpockets and phone snatchers work Bissau's airport, markets and crowds. Burglary is regular,
  and there is banditry and carjacking on the roads.
civilUnrest: >-
  Large political demonstrations can form with little notice and interrupt transport and services.
transport: >-
  Roads are unlit and in poor repair, so drive by day and carry identification for police checks.
  Rain from May to November makes travel harder.
regionalWarnings:
  - area: Within 20 km of Senegal, including the São Domingos to Mpack road
    reason: rebel activity and banditry
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '1313'
  - service: Fire
    number: '1313'
etiquette:
  business:
    - >-
      Portuguese is official and Kriol is the everyday language; French is more use than English.
    - Officials change often, so confirm who has authority to sign.
    - Deals depend on introductions and meeting in person.
  social:
    - Greet everyone, beginning with elders.
    - Do not discuss the army or drug trafficking in public.
    - Ask before entering sacred places, particularly in the Bijagós Islands.
