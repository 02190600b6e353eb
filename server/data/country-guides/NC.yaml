sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-05-20
summary: >-
  New Caledonia is calmer than during the riots of May 2024, but political tension remains and
  curfews can return at short notice. Take extra care outside Nouméa at night.
threats:
  - topic: Cyclones
    text: >-
      Storms between November and April bring floods and landslides, with the peak from mid-December
      to mid-March.
  - topic: Fires and tsunamis
    text: >-
      Bush fires are common from September to February, and a strong earthquake could send a tsunami.
crime: >-
  Petty theft, car theft and break-ins to vehicles are the usual offences, and drinks are sometimes
  spiked. Carjacking is infrequent but dangerous.
civilUnrest: >-
  Protests over constitutional reform turned to arson and looting in 2024. Marches and roadblocks
  can still appear on main roads without notice, and the authorities have restricted gatherings and
  sales of alcohol and fuel.
transport: >-
  Grande Terre's main roads are paved, but drunk or unlicensed drivers are a hazard and objects are
  occasionally thrown at cars. Avoid minor roads after dark, and check for protests on the airport
  routes and the RT1 at Saint-Louis.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Business is conducted in French, and offices open early.
    - An open-necked shirt suits most meetings.
    - Projects on customary land need the agreement of Kanak leaders, which takes time.
  social:
    - >-
      When visiting a Kanak community, make la coutume, a small gift of cloth and a banknote.
    - Ask before entering tribal land or beaches.
    - Do not take sides on independence.
