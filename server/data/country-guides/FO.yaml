sources:
  uk: 2026-08-11
summary: >-
  The Faroe Islands are a self-governing part of the Kingdom of Denmark, outside the European
  Union, and are covered by the advice for Denmark. Fast-changing weather is the main hazard.
threats:
  - topic: Weather
    text: Conditions can turn quickly, so dress for the worst and leave slack in your schedule.
  - topic: Whale products
    text: >-
      Taking whale meat or other whale products into the UK or EU is illegal and can bring a fine
      or prison.
transport: Minor roads can be twisting and unsurfaced.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Faroese is the first language, and Danish and English are widely spoken.
    - Offices are informal, with first names and little hierarchy.
    - Avoid the Ólavsøka national holiday on 28 and 29 July.
  social:
    - Do not call the Faroese Danes.
    - The pilot whale hunt is a sensitive subject.
    - Remove your shoes in homes, and ask before walking across farmland.
