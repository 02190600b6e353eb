sources:
  canada: 2026-08-11
  uk: 2026-08-25
  us: 2026-07-05
summary: >-
  Norway has little violent crime and dependable transport. Severe weather is the likeliest
  disruption, and rescue can be slow in the remote north.
threats:
  - topic: Severe weather
    text: >-
      Winter can last into April, with temperatures of -25°C or lower. Heavy snow brings avalanches,
      and rain causes floods and landslides.
  - topic: Terrorism
    text: >-
      Norway's security service rated the threat as moderate in August 2026.
  - topic: Local laws
    text: >-
      Drone operators must register, and cash of NOK 25,000 or more has to be declared at customs.
crime: >-
  Pickpockets work airports, hotel lobbies and Oslo Central Station, mostly from May to September.
  Occasional gang violence is not directed at visitors.
civilUnrest: Demonstrations are occasional and normally peaceful.
transport: >-
  Trains and buses are efficient; in Oslo take only marked taxis. Drivers must keep headlights on,
  fit winter tyres for snow and stay under a 0.02% alcohol limit. Northern roads can close in
  winter.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '113'
  - service: Fire
    number: '110'
etiquette:
  business:
    - Be exactly on time, and use first names from the start.
    - Understatement persuades better than a hard sell.
    - Offices empty by 4 pm, and little happens in July or Easter week.
  social:
    - Take off your shoes in a home.
    - Give people space, and do not feel obliged to fill a silence.
    - Tipping is optional, and rounding up is plenty.
