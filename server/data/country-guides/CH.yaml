sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-08-13
summary: >-
  Serious crime is rare in Switzerland, but theft is increasing at stations, at Geneva airport and
  on trains serving Geneva. Alpine weather can close roads in any season.
threats:
  - topic: Alpine hazards
    text: >-
      Avalanches, rockfalls and floods affect mountain areas. The Alertswiss app carries official
      warnings.
  - topic: Terrorism
    text: An attack cannot be excluded, so stay alert in crowded places.
  - topic: Local laws
    text: Covering your face in public can bring a fine, with limited exemptions.
crime: >-
  Thieves use distraction to take bags in Geneva, Zürich, Basel, Bern and Lausanne. Cars are broken
  into at motorway services and in car parks.
civilUnrest: Demonstrations are occasional and mostly held in Bern, Geneva and Zürich.
transport: >-
  Roads are very good and traffic rules strictly enforced, with prison possible for serious
  breaches. Motorways need a vignette, and priority to the right catches out foreign drivers. Fit
  winter tyres and carry chains in the mountains.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '117'
  - service: Ambulance
    number: '144'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Arrive a few minutes early and come thoroughly prepared.
    - >-
      Check whether your hosts work in German, French or Italian. English is common in large firms.
    - Use surnames until invited not to, and expect decisions by consensus.
  social:
    - Do not ask about income or private life.
    - Make eye contact with each person when toasting.
    - Service is included, and rounding up is enough.
    - Keep noise down after 10pm and on Sundays.
