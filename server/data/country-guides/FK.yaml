sources:
  canada: 2026-07-29
  uk: 2026-08-10
summary: >-
  This British Overseas Territory has almost no crime. Its main difficulties are isolation and
  wind: there are only a few flights a week from the UK and Chile, and weather often delays them.
  Carry some cash in pounds or US dollars.
threats:
  - topic: Weather
    text: >-
      Conditions change within hours and the sun can be very strong. Flight delays are most likely
      in the southern winter.
  - topic: Unexploded ordnance
    text: >-
      Mine clearance finished in 2020, but munitions from 1982 still turn up on battlefields and
      beaches. Keep away from any such object and call the police.
  - topic: Local laws
    text: >-
      Mount Pleasant Airport is a military base, and taking photographs there without a permit can
      be prosecuted.
crime: Theft and disorder are both rare.
transport: >-
  Crashes are common on the windswept road from Mount Pleasant to Stanley; a shuttle bus covers
  the route. Most other roads are unsurfaced and call for a four-wheel drive. The government air
  service, FIGAS, links the islands.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - Dress is informal and first names are usual.
    - The community is tiny, so assume that your contacts know one another.
    - Book rooms and meetings well ahead, around the flight days.
  social:
    - Say Falklands, never Malvinas, and let islanders raise the 1982 war.
    - Everywhere outside Stanley is called Camp.
    - Ask the owner before crossing farmland, and leave gates as you find them.
