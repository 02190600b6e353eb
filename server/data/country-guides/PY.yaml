sources:
  canada: 2026-08-21
  uk: 2026-01-21
  us: 2026-08-18
summary: >-
  Street robbery, often by armed motorcyclists, is the main risk in Asunción. Drug and arms
  traffickers operate along the Brazilian border from Pedro Juan Caballero to Ciudad del Este.
threats:
  - topic: Organised crime
    text: >-
      Gangs are strongest in Amambay, Alto Paraná and Canindeyú. Their attacks are aimed at rivals
      and security forces but can catch bystanders.
  - topic: Kidnapping
    text: >-
      The small EPP guerrilla group has taken hostages for ransom and is active in northern San
      Pedro, southern Concepción, Canindeyú and Amambay. Phone scammers also fake abductions.
  - topic: Floods and drought
    text: >-
      Rain from December to March floods roads, including in the capital. Dry spells bring wildfires
      and water cuts.
crime: >-
  Thieves follow people from cash machines, so use those indoors. Crime is higher in Chacarita and
  in suburbs such as San Lorenzo, Luque and Fernando de la Mora.
civilUnrest: >-
  Protesters block main highways and the streets around government buildings in central Asunción,
  often with little warning.
transport: >-
  Use a taxi called by your hotel or a ride-hailing app, and avoid city buses, where robbery is a
  risk. Country roads are dangerous at night. Keep your passport and licence ready for police
  checks.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '141'
  - service: Fire
    number: '132'
etiquette:
  business:
    - Business is done in Spanish, and a word of Guaraní is warmly received.
    - Offices open early, and some close for a long midday break.
    - Many firms are family-run, so an introduction to the owner helps.
  social:
    - If offered tereré, drink the whole cup without moving the straw and hand it back.
    - Say gracias only when you want no more tereré.
    - The War of the Triple Alliance is still deeply felt.
