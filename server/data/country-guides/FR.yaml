sources:
  canada: 2026-09-18
  uk: 2026-10-22
  us: 2026-10-20
summary: >-
  Pickpocketing and transport strikes are the likeliest problems on a business trip to France.
  Terrorism remains a real threat, and soldiers patrol public places. Some recent protests have
  turned into riots, so leave any area where crowds and police are gathering.
threats:
  - topic: Terrorism
    text: >-
      Attackers have used knives, guns, bombs and vehicles, with fatal stabbings in Paris and
      Arras in 2023. Transport hubs, concert halls and tourist sites are possible targets, and the
      Vigipirate plan sets the security measures.
  - topic: Wildfires and floods
    text: >-
      Fire risk is high from April to October, above all on the Mediterranean coast, in Corsica
      and in the south-west. The Vigicrues service publishes river flood warnings.
  - topic: Local laws
    text: >-
      You must be able to prove your identity to police within four hours. Covering your face in
      public is illegal, with no exception for visitors or religious dress.
crime: >-
  Skilled gangs, often using children, take phones and bags on metros, airport links and
  international trains. Hire cars are broken into in the south and at motorway rest areas.
  Assaults are rare but have occurred around stations and on Paris suburban trains.
civilUnrest: >-
  Strikes are frequent and often hit transport. Most marches are authorised and peaceful, but
  violent fringes throw missiles and damage property, and police answer with tear gas.
transport: >-
  Check for strike notices before you travel. Validate your ticket and keep it until you exit, and
  take taxis only from official ranks at airports and stations. Cars need an emissions sticker in
  Paris, Lyon and some other cities.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Use Monsieur or Madame and vous until invited to be less formal.
    - Expect your reasoning to be challenged, which signals interest.
    - Avoid late July and August, and do not hurry a business lunch.
  social:
    - Say bonjour before any request in a shop, taxi or office.
    - Service is included in bills, so a tip is optional.
    - Questions about income or religion are considered intrusive.
