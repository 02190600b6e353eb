sources:
  uk: 2026-06-02
  us: 2026-06-04
summary: >-
  Weather is the likeliest cause of trouble in Canada, with winter storms closing highways and
  summer wildfires spreading smoke. Crime against visitors is mostly opportunistic theft.
threats:
  - topic: Severe weather
    text: >-
      Blizzards and freezing rain are frequent from November to April. Tornadoes peak in June and
      July, notably in southern Ontario and the Prairies, and hurricanes can reach the coast from
      July to November.
  - topic: Wildfires
    text: >-
      Summer fires are most likely in the west and in the forests of Ontario, Quebec and Nova
      Scotia. Check air quality as well as fire maps.
  - topic: Terrorism
    text: >-
      Attempts are considered likely. Past attacks include a vehicle ramming in London, Ontario, in
      2021 and a stabbing in Surrey, British Columbia, in 2023.
  - topic: Cannabis law
    text: >-
      Cannabis is legal under rules that vary by province, but carrying it over the border in either
      direction is a crime.
crime: >-
  Bag snatching, pickpocketing and car break-ins are the usual incidents. Leave no luggage visible
  in a parked car.
transport: >-
  Winter driving calls for snow tyres and emergency supplies, and snow or avalanches often shut
  highways in Alberta and British Columbia. Rules such as turning right on red vary from place to
  place. Watch for wildlife on country roads.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Be punctual. First names follow quickly, and disagreement is put politely.
    - >-
      In Quebec, open with "bonjour" and bring French versions of your material.
    - Events often begin with an acknowledgement of Indigenous land.
  social:
    - Tip 15 to 20 per cent in restaurants.
    - Do not treat Canada as an extension of the United States.
    - >-
      Take off your shoes in people's homes.
