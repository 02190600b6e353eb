sources:
  canada: 2026-08-11
  uk: 2025-12-10
summary: >-
  Mayotte is a French overseas department with frequent theft, gang violence and bouts of unrest.
  Most services are back after Cyclone Chido in 2024, but water and power still fail and the
  hospital is not fully restored.
threats:
  - topic: Cyclones
    text: >-
      The season lasts from December to April. Follow Météo-France's warnings.
  - topic: Water shortages
    text: Supplies are cut regularly after years of poor rain, so keep a stock of drinking water.
crime: >-
  Thieves target foreigners, particularly in the Kawéni district of Mamoudzou. Gangs carry knives or
  guns, and hire cars attract break-ins and carjackers. Ask which beaches are safe, and avoid empty
  streets at night.
civilUnrest: >-
  Economic and social grievances spark sudden protests and clashes with police, which can block
  roads and emergency services.
transport: >-
  Expect to rely on a hire car or on taxis booked through your hotel. A ferry links Grande-Terre and
  Petite-Terre. Some roads are potholed and unlit.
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
    - French is used in offices and Shimaore in daily life.
    - Most people are Muslim, so avoid Friday midday and expect shorter days in Ramadan.
    - Use Monsieur or Madame, and greet everyone present.
  social:
    - Cover shoulders and knees in villages.
    - Ask before photographing people, including women wearing the sandalwood face mask.
    - Migration and relations with Comoros are sensitive subjects.
