sources:
  canada: 2026-07-29
summary: >-
  American Samoa has little crime, and its real hazards are cyclones, earthquakes and tsunamis. Most
  businesses take only cash, and cash machines are scarce beyond Tutuila.
threats:
  - topic: Cyclones
    text: >-
      Storms between November and April can cut power, water and flights and isolate the outer
      islands for days. Seafront hotels may move guests inland.
  - topic: Earthquakes and tsunamis
    text: Tremors are frequent, and a wave can follow a nearby one in minutes.
  - topic: Stray dogs
    text: Strays can be aggressive, so give them room.
crime: Petty theft happens from time to time. Keep away from deserted places after dark.
transport: >-
  Taxis on Tutuila charge government-set fares. The local aiga buses have no timetable, finish at
  about 5pm and do not run on Sundays. Rural roads are narrow and poorly lit.
etiquette:
  business:
    - >-
      English is used in business, and the Samoan greeting "talofa" is appreciated.
    - >-
      Address chiefs, called matai, by their title. Most land is communal, so their consent matters.
    - Sit down before speaking to a senior person who is seated.
  social:
    - Stop and wait quietly if you are in a village during sa, the evening prayer time.
    - Sunday is kept for church and rest.
    - >-
      Dress modestly, take off your shoes in a home and do not eat while walking through a village.
