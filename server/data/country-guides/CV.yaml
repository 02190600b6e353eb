sources:
  canada: 2026-07-29
  uk: 2026-07-28
summary: >-
  Street crime is the main concern in Cabo Verde, particularly in Praia and on Sal and Boa Vista.
  Regular power cuts can affect flights, banking and street lighting.
threats:
  - topic: Floods and dust
    text: >-
      Rain from mid-August to mid-October can wash out roads and bridges. Dust storms are most
      likely in January and February.
  - topic: Volcano and earthquakes
    text: Pico do Fogo could erupt again, and tremors are felt on Fogo, Brava and Santo Antão.
crime: >-
  Canada reports frequent violent crime at night and in isolated places, though the UK describes
  crime as generally low. Muggers wait on the hillside stairways that link neighbourhoods in Praia
  and other towns, so avoid them alone or at night. Groups of thieves, some of them children, take
  phones at markets, festivals and beaches.
transport: >-
  Registered taxis are cream, or blue and yellow on Sal and Boa Vista, and are hard to find late at
  night. Cobbled roads are narrow and slippery when wet. Watch for drunk drivers on Sundays and
  holidays.
emergencyNumbers:
  - service: Police
    number: '132'
  - service: Ambulance
    number: '130'
  - service: Fire
    number: '131'
etiquette:
  business:
    - Portuguese is used for business and documents, and Kriolu for everything else.
    - Wear a jacket for government meetings in Praia.
    - Leave a spare day when meetings are on different islands.
  social:
    - Hospitality, called morabeza, is a point of pride, so accept food when it is offered.
    - Morna music and the singer Cesária Évora are good subjects.
    - The government prefers the name Cabo Verde in every language.
