sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Martinique is a French overseas region with generally low crime. Strikes and protests are the
  likeliest disruption, and past unrest has brought curfews at short notice.
threats:
  - topic: Hurricanes
    text: The storm season lasts from June to November.
  - topic: Earthquakes and volcano
    text: Tremors are regular, and Mount Pelée in the north is active and closely monitored.
  - topic: Water shortages
    text: Supplies often run low and may be rationed.
crime: Bag snatching, pickpocketing and theft from cars are concentrated in Fort-de-France.
civilUnrest: >-
  Industrial action can halt public transport and leave petrol stations short. During unrest the
  authorities have also banned sales of fuel and fireworks.
transport: >-
  Roads are well kept but narrow and winding, and mountain routes are risky after dark. Watch for
  scooters, and give way to traffic from the right unless signs say otherwise.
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
    - Work in French and use vous, since English is not widely spoken.
    - Offices start early, and mornings are best for appointments.
    - Business stops for Carnival, up to and including Ash Wednesday.
  social:
    - Say bonjour to everyone on entering a room.
    - >-
      Martinique is part of France, so call the mainland l'Hexagone.
    - >-
      Slavery's legacy and the cost of living are sensitive subjects.
