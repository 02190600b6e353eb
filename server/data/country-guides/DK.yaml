sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2024-09-16
summary: >-
  Denmark has low crime, though skilled bag thieves work Copenhagen's stations, hotels and
  restaurants. The Danish security service rates the terrorist threat as significant.
threats:
  - topic: Terrorism
    text: >-
      Transport hubs, shopping centres, religious sites and large events are possible targets.
  - topic: Local laws
    text: >-
      Covering your face in public brings a fine unless it is for health or the weather. Cannabis is
      illegal in any quantity.
  - topic: Coastal floods
    text: Low-lying coasts can flood even behind sea dykes.
crime: >-
  Well-dressed thieves pose as guests in hotel lobbies, and pickpockets favour Copenhagen's central
  station, Nørreport, Strøget and the airport. Gang violence has occurred in Christiania, Nørrebro
  and Brønshøj-Husum. People have been assaulted for taking photographs in Christiania.
civilUnrest: The larger cities see occasional demonstrations.
transport: >-
  Roads are excellent. Cyclists often have priority, so check the cycle lane before stepping off a
  kerb or turning right. Headlights must stay on all day.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - First names are used with everyone, and junior staff speak as freely as the boss.
    - Be punctual and brief, and avoid meetings after 4pm.
    - Most offices are nearly empty in July.
  social:
    - Modesty is admired, so play down status and achievements.
    - Tips are not expected.
    - >-
      Thank your host after a meal with "tak for mad".
