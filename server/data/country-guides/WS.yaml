sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  Samoa has little serious crime, and cyclones, earthquakes and tsunamis are the main risks. Power
  cuts happen, and ATMs are scarce outside Apia.
threats:
  - topic: Earthquakes and tsunamis
    text: A quake can strike at any time, and the last major one was in 2009.
  - topic: Cyclones
    text: >-
      The season runs from November to April, with the heaviest rain and flooding from December to
      March.
  - topic: Stray dogs
    text: Dogs roam Apia and the villages and have attacked people. Keep your distance on foot.
  - topic: Local laws
    text: >-
      Same-sex acts can be punished with prison. Alcohol is not sold on Sundays, and public drinking
      outside bars and restaurants is illegal.
crime: >-
  Theft is mostly opportunistic, though break-ins are increasing. Sexual assaults occur, so take
  care around the Beach Road bars in Apia at night.
civilUnrest: Protests are only occasional.
transport: >-
  You need a temporary local permit to drive, which hire firms can arrange. Avoid night driving, and
  take care at stream crossings in the rains. The ferry between Upolu and Savai'i can be overloaded.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Address a matai, or chief, by their title.
    - Meetings often start with a prayer and formal speeches, so do not rush to the agenda.
    - A patterned shirt with trousers or a formal lavalava counts as business dress.
  social:
    - Sit down before speaking in a fale, and do not point your feet at anyone.
    - Do not walk through a village during sa, the evening prayer time.
    - Keep Sundays quiet, and ask before using a village beach or lagoon.
