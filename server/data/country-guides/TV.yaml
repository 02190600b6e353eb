sources:
  canada: 2026-08-21
  uk: 2026-03-19
  us: 2024-12-02
summary: >-
  Tuvalu has very little crime, but it is remote and flights are sporadic. Do not count on cards or
  ATMs: bring enough Australian dollars for your stay and for delays. Foreign mobiles do not roam,
  so buy a SIM in Funafuti.
threats:
  - topic: Cyclones and tsunamis
    text: >-
      Storms and flooding are likeliest from November to May, and an earthquake can send a tsunami.
      Weather updates are broadcast on 621 AM.
  - topic: Water shortages
    text: Fresh water runs short at times, and bottled supplies can too.
  - topic: Local laws
    text: Sex between men can be punished with 14 years in prison.
crime: Occasional petty theft is about the only crime that a visitor meets.
transport: >-
  Many roads are unpaved and dark at night. Before boarding a boat, check that it is not overloaded
  and has working safety gear.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '999'
  - service: Fire
    number: '000'
  - service: Hospital
    number: '20749'
etiquette:
  business:
    - English is used in government and Tuvaluan in daily life.
    - Meetings often begin with a prayer, and elders speak first.
    - Consult the island council, the Kaupule, before work on an outer island.
  social:
    - Keep Sunday free of work and noise.
    - Stop and wait quietly during evening prayers.
    - Cover shoulders and knees, and remove shoes in homes and meeting halls.
