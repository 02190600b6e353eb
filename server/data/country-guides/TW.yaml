sources:
  canada: 2026-08-14
  uk: 2026-08-28
  us: 2025-11-25
summary: >-
  Taiwan has very little crime, and earthquakes and typhoons are the main risks. A legal dispute can
  keep you on the island until it is settled.
threats:
  - topic: Earthquakes
    text: >-
      The island is seismically active, and a tsunami can arrive minutes after a tremor, or hours
      later. Read your hotel's safety instructions on arrival.
  - topic: Typhoons
    text: >-
      The season runs from May to November and peaks from July to September. Storms close offices,
      cancel flights and trains, and cause landslides in the centre and south.
  - topic: Exit bans
    text: >-
      Foreigners in legal proceedings cannot leave, and bonds are not accepted instead. Defamation
      law is strictly applied, including online.
  - topic: Medicines and drugs
    text: >-
      Some ordinary prescription and over-the-counter medicines need advance permission. Drug
      offences can carry the death penalty, and meat imports are tightly controlled.
crime: >-
  Street crime is rare. Scammers phone or email foreigners in the name of officials or banks, asking
  for transfers or personal details.
transport: >-
  Roads are well kept, but scooters weave through traffic and drivers may not stop at crossings. The
  drink-driving limit is very low, and passengers of a drunk driver can be fined too.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '119'
  - service: Fire
    number: '119'
  - service: Helpline for foreigners
    number: '0800 024 111'
etiquette:
  business:
    - Exchange cards with both hands, and print any Chinese in traditional characters.
    - Use the surname and job title, and disagree only in private.
    - Avoid Lunar New Year, when firms close for about a week.
  social:
    - Do not give clocks, umbrellas or sets of four as gifts.
    - Let your hosts raise relations with China.
    - Tipping is not customary, and chopsticks should never stand upright in rice.
