sources:
  canada: 2026-09-29
  uk: 2026-08-28
summary: >-
  Japan has very little crime, and its chief risks are earthquakes, tsunamis and typhoons. Check
  your medicines before you fly, as some common cold, pain and ADHD remedies are banned. In
  nightlife districts, never follow a tout into a bar.
threats:
  - topic: Earthquakes and tsunamis
    text: >-
      Strong quakes occur, and a tsunami can reach the shore within minutes, so learn your hotel's
      evacuation route. A marked exclusion zone remains around the Fukushima Daiichi plant.
  - topic: Typhoons, heat and snow
    text: >-
      Typhoons from June to October halt flights and trains, especially in Okinawa and the south.
      Heatwaves strike from July to September, and snowstorms hit Hokkaido and western Honshu from
      December to March.
  - topic: Banned medicines
    text: >-
      Adderall, other amphetamines, codeine and pseudoephedrine are on the banned list, and a
      prescription does not exempt you. There is no tolerance of cannabis.
  - topic: Detention
    text: >-
      Police can hold a suspect for 23 days without charge, even over a minor matter. You must
      carry your passport at all times.
  - topic: North Korean missile tests
    text: >-
      Test missiles are often fired in Japan's direction, and regional tension can rise quickly.
crime: >-
  Drink spiking, inflated bills and card fraud are a growing problem in entertainment districts,
  above all Kabukicho and Roppongi in Tokyo. Groping occurs on crowded commuter trains, and some
  lines run women-only carriages at rush hour.
civilUnrest: >-
  Disorder is rare. Nationalist groups occasionally hold rallies that are hostile to foreign
  countries.
transport: >-
  Trains and subways are fast and convenient, with English signs in the large cities. Roads are
  good, although narrow in residential and rural areas.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '119'
  - service: Fire
    number: '119'
etiquette:
  business:
    - Exchange cards with both hands, read the one you receive and keep it on the table.
    - Arrive a few minutes early and use the family name with -san.
    - >-
      Decisions are reached by consensus, and "that would be difficult" means no.
    - Avoid New Year, Golden Week in early May and Obon in mid-August.
  social:
    - Do not tip.
    - Remove your shoes in homes and wherever there is tatami.
    - Keep quiet on trains and do not take calls.
    - >-
      Fill other people's glasses, and never stand chopsticks upright in rice.
