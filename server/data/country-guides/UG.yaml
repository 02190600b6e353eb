sources:
  canada: 2026-09-09
  uk: 2026-10-08
  us: 2026-06-04
summary: >-
  Terrorism, violent crime and dangerous roads are the standing risks in Uganda. The World Health
  Organization declared its Ebola outbreak over on 27 August 2026, but check whether other countries
  still restrict arrivals from Uganda. Laws against homosexuality are extremely severe and apply to
  visitors.
threats:
  - topic: Terrorism
    text: >-
      The Daesh-linked Allied Democratic Forces threaten the west, where two tourists were killed in
      Queen Elizabeth National Park in 2023. Kampala has also been attacked, so choose venues with
      proper screening and avoid big crowds.
  - topic: Anti-homosexuality law
    text: >-
      Same-sex acts carry life in prison, or death in some cases. Supporting or funding LGBT causes
      can bring 20 years.
  - topic: Border areas
    text: >-
      Rebels and bandits operate near the Democratic Republic of the Congo and South Sudan, and
      Congolese crossings have been restricted because of Ebola. Armed cattle raids affect Karamoja.
  - topic: Local laws
    text: >-
      Camouflage clothing, red berets, vapes and shisha are illegal. Do not photograph official
      sites or Owen Falls Dam.
  - topic: Floods and earthquakes
    text: >-
      Rain from March to May and September to November brings floods and landslides that cut rural
      roads. Earthquakes are also possible.
crime: >-
  Armed robbery, home invasion and theft from cars in traffic are common in the cities, especially
  at night. Travellers have been drugged in bars and on buses. Use indoor ATMs and do not walk after
  dark.
civilUnrest: >-
  Political protests can erupt anywhere, and police have used live ammunition. The internet may be
  disrupted. Red and yellow are party colours, so avoid them around political events.
transport: >-
  Avoid boda-bodas, matatus and overnight buses. Stay off roads outside towns after dark, except
  between Kampala and Entebbe airport. The roads from Kampala to Jinja and Masaka have frequent
  crashes. Movement is restricted from 7am to 10am on each month's last Saturday, though
  international travellers are exempt.
regionalWarnings:
  - area: >-
      Within 50 km of South Sudan, except national parks visited with a reputable guide on well-used
      roads
    reason: banditry and rebel raids
    score: 4
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English is the business language, and smart dress is expected.
    - Ask how someone is before you make any request.
    - >-
      Use titles, and allow for late starts caused by Kampala's traffic.
  social:
    - Pass and accept things with your right hand or both hands.
    - Dress modestly outside the capital, and avoid public affection.
    - Speak respectfully of the Kabaka of Buganda and other traditional rulers.
