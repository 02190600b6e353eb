sources:
  canada: 2026-09-21
  uk: 2026-03-19
  us: 2026-03-09
summary: >-
  Singapore has very little crime, and a visitor's main risk is breaking its strict laws. Vapes are
  banned, and a positive drug test on arrival can lead to arrest even if you took the drug
  elsewhere.
threats:
  - topic: Drug laws
    text: >-
      Carrying more than a set amount counts as trafficking and can bring the death penalty,
      including in transit.
  - topic: Public conduct
    text: >-
      Drinking in public between 10.30pm and 7am, littering, jaywalking and eating on the MRT are
      offences. Unwanted touching and vandalism can be punished by caning. Police keep a suspect's
      passport until the investigation ends.
  - topic: Public speaking
    text: Foreigners need a permit to give a public talk on race, religion, politics or a cause.
  - topic: Haze and rain
    text: >-
      Smoke haze can be hazardous from June to October. Monsoon rains come from December to March
      and June to September.
crime: >-
  Theft and violence are rare. Phone and online scams are common, often by callers claiming to be
  officials or bank staff, and some rental listings are fake.
civilUnrest: >-
  Any protest, even by one person, needs a police permit. Visitors may not attend outdoor
  demonstrations, including those at Speakers' Corner, and filming an illegal gathering is
  forbidden.
transport: >-
  Traffic rules are strictly enforced, with regular breath tests and prison for drink-driving.
  Drivers seldom give way to pedestrians. A foreign-registered car needs a vehicle entry permit.
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '995'
  - service: Fire
    number: '995'
etiquette:
  business:
    - Be punctual. Business is conducted in English, and a jacket is rarely needed.
    - Give and receive business cards with both hands.
    - Do not offer gifts to civil servants, who work under strict anti-corruption rules.
    - Chinese, Malay and Indian names follow different orders, so ask what to call someone.
  social:
    - Check for halal or vegetarian needs before choosing a restaurant.
    - A packet of tissues on a hawker centre table means that the seat is taken.
    - Tipping is not expected, since restaurants add a service charge.
