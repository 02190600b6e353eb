sources:
  canada: 2026-09-15
  uk: 2026-04-23
  us: 2026-07-07
summary: >-
  Most visits to St Vincent and the Grenadines pass without trouble, although gang shootings have
  increased. Hurricanes and La Soufrière volcano are the main natural risks.
threats:
  - topic: Hurricanes
    text: >-
      The season lasts from June to November. Hurricane Beryl badly damaged Union Island and Mayreau
      in July 2024, so confirm lodging and flights there.
  - topic: Volcanoes and earthquakes
    text: >-
      La Soufrière last erupted explosively in 2021, and ash can close roads and airspace. At sea,
      respect the exclusion zone around Kick 'em Jenny.
  - topic: Local laws
    text: >-
      Camouflage clothing is banned. Same-sex acts can be punished with up to 10 years in prison.
crime: >-
  Petty theft occurs in Kingstown and from yachts, and rises during the Vincy Mas carnival in early
  July. Some shootings have been in busy public places. Avoid lonely beaches after dark.
transport: >-
  Taxis have set fares and no meters, so agree the price and currency first. Drivers need a local
  permit, and mountain roads are steep with few barriers. The Bequia ferry is regular and safe.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Police
    number: '999'
etiquette:
  business:
    - Use titles and surnames until invited to drop them.
    - Wear light but formal clothes for banks and ministries in Kingstown.
    - Avoid carnival week in early July.
  social:
    - Greet people when you enter a shop or board a minibus.
    - Ask before photographing residents or market stalls.
    - Party loyalties run deep, so cricket is a safer subject than politics.
