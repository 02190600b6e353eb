sources:
  canada: 2026-09-02
  uk: 2026-05-07
  us: 2026-07-09
summary: >-
  Phone snatching and distraction theft are the usual problems in Argentina, above all in Buenos
  Aires and Mendoza, while Rosario suffers drug-gang violence. Strikes and road blockades regularly
  disrupt flights and city traffic.
threats:
  - topic: Express kidnapping and drugging
    text: >-
      Victims are occasionally held for a few hours and made to withdraw or transfer money. Others
      have been drugged and robbed after inviting an online date to their room.
  - topic: Natural hazards
    text: >-
      Mendoza, San Juan, Salta, Jujuy and Tucumán are prone to earthquakes. Downpours cause flash
      floods, and Andean volcanic ash can close airports.
  - topic: Falklands-related legal action
    text: >-
      Argentina has threatened proceedings against firms exploring for oil and gas off the Falkland
      Islands. Take legal advice first if that could include you.
crime: >-
  Thieves on motorbikes, called motochorros, grab phones and bags, sometimes through taxi windows.
  If a stranger offers to wipe a stain off your clothes, walk on, as an accomplice is waiting for
  your bag. Robbers also follow people from exchange bureaux. Stay out of the informal settlements
  known as villas.
civilUnrest: >-
  Marches are frequent near Congress and the Casa Rosada and occasionally turn violent. Pickets
  block main roads into Buenos Aires; never try to pass one, even if it looks unmanned.
transport: >-
  Book taxis by app or at the official airport desk, and pay with exact notes to avoid counterfeit
  change. Red lights and speed limits are often ignored. Winter weather regularly shuts crossings to
  Chile and Bolivia from June to September.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '107'
  - service: Fire
    number: '100'
  - service: Tourist police (Buenos Aires)
    number: '+54 911 5050 9260'
etiquette:
  business:
    - Dress smartly and allow time for personal conversation. Bring documents in Spanish.
    - Be punctual yourself, though meetings often start late and overrun.
    - Many decision makers are away in January and February.
  social:
    - >-
      One kiss on the cheek is the normal greeting once you have met, often between men too.
    - Dinner rarely starts before 9pm, and a cash tip of 10 per cent is usual.
    - The Falklands, known here as the Malvinas, and Peronism are sensitive subjects.
