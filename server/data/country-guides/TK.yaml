sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Tokelau is a group of remote atolls with no airport, bank or ambulance service. The boat from
  Samoa is the only way in or out, so a medical problem or a missed sailing is serious.
threats:
  - topic: Cyclones and tsunamis
    text: >-
      Cyclones are most likely from November to April, and the low atolls are exposed to tsunamis.
      Learn the evacuation plan when you land.
  - topic: Minimal services
    text: >-
      Power and telephone services are basic. Bring enough New Zealand dollars in cash for the whole
      stay.
crime: Petty theft is possible, so do not leave valuables in view.
transport: >-
  The crossing from Samoa takes 24 to 30 hours, and sailings can be weeks apart. Travel between
  atolls is also by boat; check that safety equipment is on board.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - >-
      Seek approval from the Taupulega, each atoll's council of elders, before you visit.
    - Tokelauan and English are both used.
    - Meetings open with a prayer, and decisions are made collectively.
  social:
    - Sunday is reserved for church and rest.
    - Cover shoulders and knees in the villages.
    - Ask before fishing, since the catch is shared by custom.
