sources:
  canada: 2026-08-06
  uk: 2026-09-09
  us: 2025-12-04
summary: >-
  The military took power in October 2025 after mass protests and announced a two-year transition.
  Conditions have since been calm, but robbery is common and main roads are dangerous at night.
  Medical care is very limited.
threats:
  - topic: Cyclones
    text: >-
      Storms between November and April hit the coasts hardest and can cut off remote districts.
  - topic: Banditry and kidnapping
    text: >-
      Dahalo cattle raiders clash with security forces south and west of the capital. People thought
      to be wealthy, usually Malagasy, are occasionally held for ransom.
  - topic: Local laws
    text: >-
      Carry your original passport for police checks. Camouflage clothing is banned, and gems, gold
      and vanilla need an export permit.
crime: >-
  In Antananarivo, pickpockets work Analakely market, the Avenue de l'Indépendance and the steps to
  the Rova, and thieves break into cars stuck in traffic. Armed gangs have targeted foreigners, and
  violent assaults are reported on Nosy Be and at Toliara's Batterie Beach.
civilUnrest: >-
  Demonstrations are frequent, especially around elections. Those of September and October 2025
  brought violence and looting to the capital and other towns.
transport: >-
  Hire a car with a driver, avoid taxi-brousse minibuses and fly long distances where you can. Armed
  ambushes occur on the RN7 between Fianarantsoa and Toliara and on the RN13, mostly after dark.
emergencyNumbers:
  - service: Police or ambulance (mobile)
    number: '117'
  - service: Police or ambulance (landline)
    number: '17'
  - service: Fire (mobile)
    number: '118'
  - service: Fire (landline)
    number: '18'
etiquette:
  business:
    - Business is conducted in French and Malagasy, and English is limited.
    - People avoid open disagreement, so allow time for consensus.
    - Greet the eldest or most senior person first.
  social:
    - Ask about fady, the local taboos on food, dress and places, which differ by region.
    - Never point at a tomb.
    - Call the people and the language Malagasy.
