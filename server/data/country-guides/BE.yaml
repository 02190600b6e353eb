sources:
  canada: 2026-09-21
  uk: 2026-10-17
  us: 2026-07-22
summary: >-
  Strikes and luggage theft are the most likely problems on a trip to Belgium, especially at the
  main Brussels stations. The terrorist threat is rated serious, and drug gangs have carried out
  shootings in Brussels and Antwerp.
threats:
  - topic: Terrorism
    text: >-
      Extremists linked to Islamic State are the chief concern, and a gunman killed two people in
      Brussels in October 2023. The BE-Alert service sends official warnings by text.
  - topic: Local laws
    text: >-
      Carry your passport, as police can ask for it at any time. Hiding your face in public is an
      offence.
crime: >-
  Thieves work Brussels Midi, Nord and Central stations and the trains to Paris, Amsterdam and
  London, lifting bags from racks just before departure. Others smash car windows at traffic lights.
  Gang shootings and explosions are not aimed at visitors but can endanger passers-by.
civilUnrest: >-
  General strikes were repeated through 2025 and 2026 and can halt domestic and international
  transport. Marches are frequent in central Brussels and around Schuman, and farmers sometimes
  block main roads.
transport: >-
  Check for strikes before you travel, and refuse taxis that tout for fares. Drivers must yield to
  traffic from the right. Foreign cars need registering for the low emission zones in Antwerp,
  Brussels and Ghent.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - >-
      Dutch is spoken in Flanders and French in Wallonia. English is the neutral choice when unsure.
    - Be punctual and expect decisions to come through compromise.
    - Many offices run slowly from mid-July to mid-August.
  social:
    - Do not take sides on the language divide.
    - Service is included in restaurant bills.
    - Take good chocolates or flowers to a home, but not chrysanthemums.
