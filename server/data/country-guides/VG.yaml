sources:
  canada: 2026-09-15
  uk: 2025-11-03
  us: 2026-05-22
summary: >-
  The British Virgin Islands have little crime, and hurricanes are the main risk. Power and water
  cuts are regular and can interrupt banking and communications.
threats:
  - topic: Hurricanes
    text: >-
      Most storms come between June and November. The Department of Disaster Management has an alert
      app.
  - topic: Local laws
    text: >-
      Small amounts of drugs can bring prison, and traffickers use the islands, so carry nothing for
      others. Fishing or taking shells or coral needs a permit.
crime: >-
  Armed robberies and drug-related shootings occasionally happen, some in public places. Avoid empty
  beaches after dark, and guard your passport, since it cannot be replaced locally.
transport: >-
  Taxis are reliable but costly, so agree the fare; buses keep no timetable. Ferries between the
  larger islands are frequent. Hill roads are steep, and most cars are left-hand drive although
  traffic keeps left.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Search and rescue at sea
    number: '767'
etiquette:
  business:
    - Law and trust firms in Road Town expect business dress and punctuality.
    - Do not discuss clients in public, since the community is small.
    - Offices close for the Emancipation Festival in early August.
  social:
    - Begin with good morning or good afternoon, since skipping it is considered rude.
    - Cover swimwear in town.
    - Tip about 15% if service is not included.
