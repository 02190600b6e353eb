sources:
  canada: 2026-09-15
  uk: 2026-05-28
  us: 2026-07-27
summary: >-
  Violent crime in The Bahamas is concentrated in Nassau and Freeport, mostly in gang
  neighbourhoods, but robberies also reach resort areas. The outer Family Islands are much quieter.
threats:
  - topic: Hurricanes
    text: Storms between June and November bring floods and cut power and water.
  - topic: Firearms law
    text: >-
      A few forgotten rounds in your luggage can lead to arrest and jail, including as you fly out.
  - topic: Sexual assault
    text: >-
      Assaults have been reported on beaches near central Nassau, some by jet ski operators. Watch
      your drink in casinos and hotels.
crime: >-
  Avoid Nassau's Over the Hill area, south of Shirley Street, and do not walk alone beyond the main
  visitor districts. Rentals without guards are more exposed to break-ins, and card fraud is
  frequent. Robbers may be armed, so comply.
transport: >-
  Official taxis carry yellow TN plates and charge by zone. Avoid minibuses off the main routes at
  night. If an object blocks the road, stay in the car, because it may be a trap.
emergencyNumbers:
  - service: All emergencies
    number: '919'
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Banks and law firms in Nassau expect suits despite the heat.
    - Use titles and surnames until invited to switch.
    - Client confidentiality is taken seriously, so do not name-drop.
  social:
    - Greet the room when you walk in, and keep beachwear out of town.
    - A 15 per cent gratuity is often already on the bill.
    - >-
      The Junkanoo parades on Boxing Day and New Year's Day are a point of pride.
