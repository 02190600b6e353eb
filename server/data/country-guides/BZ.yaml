sources:
  canada: 2026-07-29
  uk: 2026-06-12
  us: 2026-03-11
summary: >-
  Belize has one of the world's highest murder rates, driven by gangs in the south of Belize City.
  Visitors are not the usual target, but police capacity is weak and a serious injury normally means
  evacuation abroad.
threats:
  - topic: Hurricanes and floods
    text: >-
      The hurricane season lasts from June to November, and storms often put bridges under water.
  - topic: Border areas
    text: >-
      Armed criminals have operated in the forest along the disputed Guatemalan border, including
      near Caracol. Use official crossings only.
  - topic: Firearms law
    text: Unlicensed guns or ammunition can bring heavy fines and prison.
crime: >-
  Armed robbery, burglary and sexual assault occur country-wide, including in Belmopan, San Pedro,
  Caye Caulker and Placencia. Card and cash machine fraud is frequent. Most crimes go unsolved.
civilUnrest: Political demonstrations in Belmopan and Belize City are usually peaceful.
transport: >-
  Arrange a driver, as Canada advises against both buses and taxis; if you must take a taxi, look
  for green plates. Do not drive between towns after dark. Many roads beyond the main highways are
  unpaved, and there is no breakdown service.
regionalWarnings:
  - area: Southside Belize City, south of Haulover Creek
    reason: gang violence
    score: 3
    governments: [canada, us]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - English is official, and Kriol and Spanish are widely spoken.
    - Ministries are in Belmopan, but most companies are in Belize City.
    - An open-necked shirt or guayabera is acceptable at most meetings.
  social:
    - Greet people before you ask a question.
    - Ask before taking photographs in Maya or Mennonite communities.
    - >-
      Guatemala's territorial claim is a sensitive subject.
