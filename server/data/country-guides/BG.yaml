sources:
  canada: 2026-08-21
  uk: 2026-08-11
summary: >-
  Visitors to Bulgaria mostly run into pickpocketing, card skimming and overcharging by taxis and
  clubs. Roads are hazardous outside the cities, particularly at night and in winter.
threats:
  - topic: Fraud
    text: >-
      Tampered cash machines are common in Sofia, Varna and Burgas. Some clubs in Sofia, Bansko and
      Sunny Beach present huge bills and threaten those who object.
  - topic: Natural hazards
    text: >-
      Heavy rain causes floods, and wildfires break out in summer and early autumn. Small
      earthquakes are regular but seldom harmful.
  - topic: Local laws
    text: >-
      Carry photo ID. Covering your face in public and photographing military sites are both illegal.
crime: >-
  Pickpockets favour stations, buses and Black Sea resorts. Car thieves may puncture a tyre and then
  offer help. Organised gangs frequent casinos and nightclubs, and their feuds sometimes end in
  shootings.
civilUnrest: >-
  Political protests block roads from time to time. Most are calm, but there has been some violence,
  including by police.
transport: >-
  At Sofia airport, order a taxi from the booth in arrivals; elsewhere, read the tariff in the
  window first. Coaches are better than trains between cities. Drivers need an electronic vignette
  and should never confront another motorist, who may be armed.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Use Gospodin or Gospozha with the surname until invited to do otherwise.
    - A nod traditionally means no and a shake of the head yes, so confirm aloud.
    - English is common among younger managers, but keep addresses in Cyrillic for drivers.
  social:
    - >-
      Look each person in the eye when you toast with "nazdrave".
    - Give flowers in odd numbers.
    - A tip of about 10 per cent is usual in restaurants.
