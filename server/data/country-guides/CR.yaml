sources:
  canada: 2026-07-29
  uk: 2026-05-19
  us: 2026-04-01
summary: >-
  Theft of bags, passports and items in cars is very common in Costa Rica, and gang shootings are
  becoming more frequent in towns. The road accident rate is among the world's highest.
threats:
  - topic: Natural hazards
    text: >-
      Rain from mid-May to November causes flash floods and landslides. Earthquakes are regular, and
      the Poás, Turrialba and Rincón de la Vieja volcanoes can prompt evacuations.
  - topic: Unsafe drinks
    text: >-
      Cheap spirits, including the local guaro, have been laced with methanol. Drinks are also
      spiked for robbery or assault.
crime: >-
  In San José, take care around the Coca-Cola bus terminal, the central market and the parks.
  Thieves slash tyres or bump cars to make drivers stop, and jam key fobs, so check that doors have
  locked. Drug violence is worst in Limón, Puntarenas, Alajuela and San José provinces.
civilUnrest: >-
  San José sees occasional demonstrations. Foreigners are barred from political activity and can be
  deported for joining one.
transport: >-
  Book official taxis, which are orange at the airport and otherwise red, bearing a yellow triangle.
  Expect potholes, missing signs and unlit vehicles at night. Drivers must carry their original
  passport.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Use Don or Doña with the first name, and the formal usted.
    - Open confrontation is avoided, so a polite yes may not be a commitment.
    - Business meetings start on time even though social events do not.
  social:
    - >-
      "Pura vida" serves as hello, thanks and goodbye.
    - People call themselves Ticos and are proud of having no army.
    - A 10 per cent service charge is added to restaurant bills.
