sources:
  canada: 2026-08-21
  uk: 2026-08-07
summary: >-
  Pickpocketing and chronic traffic jams are the everyday problems in Ulaanbaatar, and winter adds
  extreme cold and smog. Fuel was rationed nationwide in August 2026, so confirm flights and long
  road journeys.
threats:
  - topic: Extreme weather
    text: >-
      Temperatures range from -40°C to 35°C and change fast. Dust storms blow in May and June, and
      floods follow rain between mid-July and mid-September.
  - topic: Fuel shortages
    text: >-
      Supplies, including aviation fuel, are unpredictable. Rationing has limited both the days on
      which a car can fill up and the amount.
  - topic: Air pollution
    text: >-
      Ulaanbaatar's air is worst in winter, when it is wise to limit time outdoors.
crime: >-
  Thieves work markets, buses, the State Department Store and Gandan monastery, especially around
  Naadam in July and the lunar new year. Violence is uncommon, but foreigners have been assaulted
  and robbed in the capital, and foreign companies have received threats.
civilUnrest: Political disputes occasionally bring protesters onto the streets.
transport: >-
  Book taxis through a hotel or the UBCab app, as some drivers have robbed passengers. Rural roads
  are mostly gravel or dirt with little phone signal, so take a well-stocked four-wheel drive.
  Police do not accept copies of ID.
emergencyNumbers:
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
etiquette:
  business:
    - Address people by their given name, which usually comes after the patronymic.
    - Avoid the weeks of Naadam and Tsagaan Sar, when offices empty.
    - Reconfirm meetings on the day and allow generously for traffic.
  social:
    - Accept food and drink with the right hand or both hands, and at least taste it.
    - >-
      If you tread on someone's foot, shake their hand.
    - Step over the threshold of a ger, never on it.
