sources:
  canada: 2026-09-29
  uk: 2026-08-11
  us: 2026-08-17
summary: >-
  The Netherlands is easy to work in, though bag thieves are busy in central Amsterdam and on
  Schiphol trains. The Dutch authorities rate the terrorist threat as substantial. Look out for fast
  cyclists whenever you cross a street.
threats:
  - topic: Terrorism
    text: >-
      An attack is considered likely, with transport hubs, shopping areas and places of worship
      among the possible targets.
  - topic: Local laws
    text: >-
      Everyone aged 14 or over must be able to show ID. Cannabis is tolerated only in designated
      premises, and possession elsewhere can mean prison.
  - topic: Storms and floods
    text: Winter brings strong winds, and land behind the coastal dykes is exposed to flooding.
crime: >-
  Teams distract travellers on trains and trams while an accomplice takes a bag. Fake plain-clothes
  police ask to inspect cash and cards. Drug gangs use guns and explosives against each other in
  Amsterdam, Rotterdam and The Hague.
civilUnrest: Demonstrations are frequent in the large cities.
transport: >-
  Roads are excellent. Trams and cyclists generally have priority, and cycle paths can be hard to
  tell from the pavement. Stay awake and keep luggage in view on trains.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Expect blunt feedback, which is meant to be helpful.
    - Book meetings well ahead and arrive on time.
    - Decisions are made by consensus, and junior staff speak freely.
    - Lunch is usually a quick sandwich, and gifts are not expected.
  social:
    - Splitting the bill is normal unless someone has clearly invited you.
    - Say the Netherlands; Holland is only two of its provinces.
    - >-
      Do not call at someone's home without arranging it first.
