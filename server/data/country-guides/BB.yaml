sources:
  canada: 2026-09-24
  uk: 2026-01-23
summary: >-
  Gang shootings and armed robberies have risen in Barbados, sometimes in busy public places,
  although theft is the more usual problem. Hurricanes and flash floods can disrupt travel from June
  to November.
threats:
  - topic: Natural hazards
    text: >-
      Besides storms, the island can feel earthquakes and receive ash from La Soufrière volcano on
      St Vincent.
  - topic: Local laws
    text: Civilians may not wear, carry or import anything in a camouflage pattern.
crime: >-
  Theft and burglary can increase in the November to April high season. After dark, avoid empty
  beaches and take care at street parties and cash machines.
transport: >-
  Licensed taxis are reliable but unmetered, so agree the fare in Barbados dollars and carry cash.
  Private minibuses with Z plates are crowded and driven fast. Visitors often have collisions at
  roundabouts; after one, leave the car where it is and call the police.
emergencyNumbers:
  - service: Police
    number: '211'
  - service: Ambulance
    number: '511'
  - service: Fire
    number: '311'
etiquette:
  business:
    - >-
      Business is fairly formal, with suits in finance and government and surnames at first.
    - Be on time for appointments, allowing for slow traffic into Bridgetown.
    - The Crop Over festival fills diaries in late July and early August.
  social:
    - Open every exchange with good morning or good afternoon.
    - >-
      People call themselves Barbadians or Bajans, and the country has been a republic since 2021.
    - Restaurants often add a service charge, so check before tipping.
