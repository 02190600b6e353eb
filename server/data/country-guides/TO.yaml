sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  Tonga has little serious crime, and its main risks are cyclones, earthquakes, volcanoes and
  tsunamis. Sunday is strictly kept as a day of rest.
threats:
  - topic: Volcanoes and tsunamis
    text: >-
      The January 2022 eruption sent waves ashore and badly damaged communications. Learn the
      evacuation route from any coastal hotel, and keep 5 km from Home Reef volcano.
  - topic: Cyclones
    text: Storms are likeliest from November to May and can cut off outer islands for days.
  - topic: Local laws
    text: >-
      Sex between men carries up to 10 years in prison, and the law is sometimes enforced. Drinking
      in public outside bars and restaurants is illegal.
crime: >-
  Petty theft and break-ins are fairly common, with electronics a favourite target. Foreign women
  have been sexually assaulted, including on beaches.
civilUnrest: Protests seldom happen.
transport: >-
  Avoid driving at night, when animals and pedestrians are hard to see. Speed limits are low and
  breath tests are random. Ferries are often overloaded, so consider bringing a lifejacket.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Police
    number: '922'
  - service: Ambulance
    number: '933'
  - service: Fire
    number: '999'
etiquette:
  business:
    - Schedule nothing for Sunday, when almost all trading stops by law.
    - Show deference to nobles, ministers and clergy, and use their titles.
    - Meetings often open with a prayer, and English is widely spoken.
  social:
    - Cover shoulders and knees in town, and never go shirtless.
    - Sit cross-legged at a kava circle and drink the cup in one go.
    - People in black with large woven mats are in mourning, so keep noise down near them.
