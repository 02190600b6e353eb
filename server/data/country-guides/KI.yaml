sources:
  canada: 2026-09-12
  uk: 2026-03-19
  us: 2024-12-01
summary: >-
  Kiribati has few security problems, but it is very isolated and flights are sporadic. Cards are
  seldom accepted, and some outer islands have no phone or internet service. Bring Australian
  dollars and allow spare days.
threats:
  - topic: Storms and tsunamis
    text: >-
      Wind and sea swells from November to April flood the coast and can cut off outer islands for
      days. An offshore earthquake may leave only minutes to escape a tsunami, and droughts bring
      water rationing.
  - topic: Stray dogs
    text: Visitors have been bitten. Do not run from a dog, and get any bite treated at once.
  - topic: Local laws
    text: Same-sex acts carry up to 14 years in prison, and revealing swimwear is banned.
crime: >-
  Petty theft occurs, and drug traffickers have been reported in Kiribati's waters.
transport: >-
  Minibuses take the place of taxis and are often overloaded, as are the ferries. Drink-driving is
  common at weekends. To fly between Tarawa and Christmas Island you must go through Fiji.
emergencyNumbers:
  - service: All emergencies
    number: '999'
  - service: Police
    number: '992'
  - service: Ambulance
    number: '994'
  - service: Fire
    number: '993'
etiquette:
  business:
    - The name is pronounced Kiribas, and the people are I-Kiribati.
    - English is used in government, and light, neat clothing is enough.
    - Consult the island council and elders before any local project.
  social:
    - Greet people with mauri.
    - In a maneaba meeting house, sit cross-legged where you are shown.
    - Keep Sunday free for church and rest.
