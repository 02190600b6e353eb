sources:
  canada: 2026-09-17
  uk: 2026-10-09
  us: 2026-08-18
summary: >-
  Theft is very common in Chile and armed robbery has increased, particularly in Santiago and
  Valparaíso. Bogus taxi drivers at Santiago airport have taken thousands from visitors' cards, so
  prepay at an official booth. Know what to do in an earthquake.
threats:
  - topic: Natural hazards
    text: >-
      Earthquakes can strike anywhere and set off tsunamis. Volcanic ash sometimes disrupts flights,
      and torrential rain causes mudslides.
  - topic: Violence in the south
    text: >-
      Parts of Araucanía and Biobío are under a state of emergency after arson attacks and
      shootings, which often target businesses.
  - topic: Terrorism
    text: >-
      Anarchists occasionally set off small bombs at banks, offices and transport sites in Santiago,
      mainly to damage property.
  - topic: Landmines
    text: >-
      Marked minefields remain in remote stretches of the borders with Peru, Bolivia and Argentina.
crime: >-
  Thieves spill something on you or puncture a hire car's tyre, then steal while pretending to help.
  Some follow arrivals from the airport and rob them at gunpoint, and carjackers favour Santiago's
  wealthy districts. Express kidnappings happen occasionally.
civilUnrest: >-
  Protests centre on Plaza Italia in Santiago, often on Friday evenings, and police use water cannon
  and tear gas. Expect trouble on 29 March, 1 May, 11 September and 18 October.
transport: >-
  Book taxis ahead and count the zeros on the card reader before paying. Urban roads are very good,
  but mountain routes may lack lights and barriers. Passes to Argentina often close from June to
  September.
emergencyNumbers:
  - service: Police
    number: '133'
  - service: Ambulance
    number: '131'
  - service: Fire
    number: '132'
etiquette:
  business:
    - Dress conservatively and arrive on time.
    - People have two surnames and are addressed by the first.
    - Avoid February and the week of the 18 September national holiday.
  social:
    - Women are greeted socially with one kiss on the right cheek.
    - The Pinochet years still divide opinion, so do not raise them.
    - Restaurants suggest a 10 per cent tip, which most people pay.
