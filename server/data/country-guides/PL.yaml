sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Serious crime against foreigners is rare in Poland, where the usual problems are pickpockets,
  rogue taxis and bar scams. The war in Ukraine occasionally affects airspace, and access to the
  Ukrainian and Belarusian borders is restricted.
threats:
  - topic: War in Ukraine
    text: >-
      Russian strikes have landed within 20 km of the frontier, and debris has fallen on the Polish
      side. Drone incursions briefly shut airports in September 2025.
  - topic: Local laws
    text: >-
      Police can fine you for jaywalking and for drinking in public. Obey signs that ban photography
      or drones.
  - topic: Flooding
    text: >-
      Spring and summer rain can cause floods. The government sends emergency alerts to phones in
      Polish and English.
crime: >-
  Thieves work main stations and trains, including sleepers. In some bars and clubs, customers are
  drugged and their cards charged large sums. Some attacks and harassment have been racially
  motivated.
civilUnrest: >-
  Marches are common and mostly orderly, with regular ones on 11 November, 1 May and 10 April. Rival
  football fans sometimes fight.
transport: >-
  Official taxis show a company name and a rate card in the window. Passengers have been assaulted
  in unofficial cabs and in cars booked by app. Validate public transport tickets as you start the
  journey.
emergencyNumbers:
  - service: Police
    number: '997'
  - service: Ambulance
    number: '999'
  - service: Fire
    number: '998'
etiquette:
  business:
    - Use Pan or Pani until invited to move to first names.
    - Be punctual and come with detailed figures.
    - Avoid the first days of May, when many people take a long break.
  social:
    - Describe Poland as Central European.
    - Give an odd number of flowers, and never chrysanthemums.
    - Saying thank you as you hand over cash tells a waiter to keep the change.
