sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-09-04
summary: >-
  São Tomé and Príncipe is generally calm, with little crime. Medical care is the weak point: there
  is no adequate trauma or ambulance service, so arrange evacuation cover.
threats:
  - topic: Cash and power
    text: >-
      Only the large hotels take cards, and ATMs may refuse foreign ones, so bring euros or US
      dollars. Power cuts are frequent and phone service is unreliable.
  - topic: Rainy season
    text: From September to May, downpours and landslides can cut roads.
  - topic: Photography
    text: Pictures of airports, government buildings and military sites are forbidden.
crime: >-
  Pickpockets operate in markets, on beaches and around hotels. Armed robbery is rare, but keep off
  empty beaches after dark.
civilUnrest: Economic hardship and political quarrels occasionally spill into unrest.
transport: >-
  There are no public buses, and shared taxis and motoqueiro motorbikes are often unsafe. Hire a car
  and driver through a large hotel, and avoid unlit rural roads at night. Local airlines are on the
  UK's list of banned carriers.
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '222 22 22'
  - service: Fire
    number: '112'
etiquette:
  business:
    - Business is conducted in Portuguese, so bring an interpreter if you need one.
    - Use Senhor or Senhora, or Doutor or Doutora for graduates.
    - The pace is unhurried, known locally as leve-leve, so leave gaps between meetings.
  social:
    - Greet people with bom dia before asking a question.
    - Ask before photographing residents of the roças, the old plantations.
    - Give donations to a school or charity instead of handing sweets to children.
