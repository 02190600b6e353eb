sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-05-15
summary: >-
  Slovenia is a safe destination with reliable public transport. Petty theft, sudden storms and
  steep on-the-spot traffic fines are the most likely problems.
threats:
  - topic: Storms and floods
    text: >-
      Hail, high winds and flash floods arrive with little warning and can close roads. The
      mountains have avalanches, and the west has occasional tremors.
  - topic: Local laws
    text: >-
      Carry a copy of your passport. Police fine jaywalkers and drivers on the spot and may hold
      your documents until you pay.
crime: >-
  Pickpockets work city centres, stations and tourist sites. Cars are broken into at motorway
  services and in car parks, so take your laptop with you.
civilUnrest: Protests in Ljubljana usually gather at Kongresni trg or Republic Square.
transport: >-
  Motorways and the Ljubljana ring road need an e-vignette; online, buy it only from DARS. Keep
  headlights on, and carry winter equipment from 15 November to 15 March. Ask taxi drivers to run
  the meter.
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '112'
etiquette:
  business:
    - Arrive on time with detailed figures, since Slovenes distrust exaggeration.
    - Use gospod or gospa with the surname, and mention academic titles in writing.
    - English is widely spoken. Avoid late July and August for meetings.
  social:
    - Describe the country as Central European, and do not confuse it with Slovakia.
    - Bring wine or flowers to a home, and expect to be offered slippers.
    - Round up the bill, or leave about 10% for good service.
