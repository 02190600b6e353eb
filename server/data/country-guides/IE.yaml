sources:
  canada: 2026-09-15
  uk: 2026-09-04
  us: 2026-03-19
summary: >-
  Ireland is a low-risk destination where petty theft in Dublin is the most likely problem.
  Protests and strikes sometimes hold up transport, and Atlantic storms can cut power and phone
  service.
threats:
  - topic: Storms and floods
    text: High winds bring down power lines and interrupt communications and travel.
  - topic: Drug laws
    text: Even a small amount of cannabis can bring a severe penalty.
crime: >-
  Pickpockets use distraction at tourist sites, pubs, airports and stations, and hire cars are a
  favourite for break-ins around Dublin. Violence is rare and mostly confined to the larger
  cities. Tourist SOS helps visitors who have been victims of crime.
civilUnrest: >-
  Most marches are peaceful but can be called at short notice. A riot in Dublin in November 2023
  brought arson and fighting with police.
transport: >-
  Intercity trains and coaches are dependable. Traffic keeps left, and rural roads are narrow and
  hazardous in bad weather. Make sure that taxis run the meter.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - First names and some friendly chat come before business.
    - Modesty and humour work better than a hard sell.
    - Never refer to Ireland as British or part of the UK.
  social:
    - Buy your round in the pub.
    - Let your hosts raise Northern Ireland or religion.
    - Tip about 10 per cent for table service, but not at the bar.
