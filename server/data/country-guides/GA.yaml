sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-03-29
summary: >-
  Gabon has been calm since the 2023 coup, but politics is still tense and officials may question
  visitors about their plans. Robbery is the main risk in Libreville and Port-Gentil. Medical care
  is limited and emergency numbers are unreliable.
threats:
  - topic: Questioning and detention
    text: >-
      After the coup some visitors were held and had their passports taken. Carry identification,
      proof of your entry date and your bookings, and do not photograph airports or official
      buildings.
  - topic: Limited medical care
    text: Clinics may lack basic medicines, especially outside the main cities.
  - topic: Heavy rain
    text: >-
      The rains last from October until May, with a break from mid-December to mid-February. Many
      roads then need a four-wheel drive or close altogether.
crime: >-
  Smash-and-grab theft, burglary and occasional carjacking occur in the cities. Stay off quiet
  beaches near Libreville, particularly at night. Card fraud is common outside the large hotels.
civilUnrest: >-
  Protests are infrequent but can start and turn violent without warning, usually in Libreville or
  Port-Gentil. Police checks multiply when they do.
transport: >-
  Street taxis are shared, and passengers have been robbed and assaulted, so hire a licensed one
  for yourself alone. Expect many roadblocks and avoid driving after dark.
emergencyNumbers:
  - service: Police
    number: '177'
  - service: Ambulance
    number: '117'
  - service: Fire
    number: '177'
etiquette:
  business:
    - French is essential for meetings and documents.
    - Wear a suit and use full titles with officials.
    - Decisions come from the top, and a personal introduction speeds things up.
  social:
    - Shake hands with everyone present, starting with the eldest.
    - Leave the coup and the Bongo family for your hosts to raise.
    - Carry CFA francs, as few places outside large hotels take cards.
