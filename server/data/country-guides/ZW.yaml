sources:
  canada: 2026-08-19
  uk: 2026-07-15
  us: 2023-06-27
summary: >-
  Robbery, dangerous roads and strict laws on speech and photography are the main risks in Zimbabwe.
  Bring small US dollar notes, since ATMs and cards are unreliable and even clinics may want cash.
threats:
  - topic: Speech and photography
    text: >-
      Insulting the president is a crime, and posts, filming or interviews can count as unaccredited
      journalism. Never photograph police, airports or official buildings.
  - topic: Presidential security
    text: >-
      Pull over at once for the motorcade, since guards have assaulted slow drivers. Do not linger
      near State House in Harare, where roads close from 6pm to 6am.
  - topic: Outages
    text: >-
      Power and water cuts are long and frequent, including in Harare. Fuel can run out and phone
      networks are unreliable.
  - topic: Local laws
    text: >-
      The Marange diamond fields are off limits, and carrying uncut stones needs a permit.
      Camouflage clothing and sex between men are illegal.
crime: >-
  Muggers work city centres after dark and watch banks and ATMs. Smash-and-grab raids occur on
  Harare's airport route, Borrowdale Road and Churchill Road, and between Masvingo and Beitbridge.
civilUnrest: >-
  Gatherings need official approval. Protests in the centres and crowded suburbs of Harare and
  Bulawayo have been broken up by force, and bystanders have been arrested.
transport: >-
  Use hotel taxis, and avoid combis, intercity buses and night driving. Stop at every roadblock and
  ask for a ticket, since on-the-spot fines are illegal. Rains from November to April can make roads
  impassable.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Emergencies from a NetOne mobile
    number: '114'
  - service: Emergencies from a landline
    number: '0800 3222 911'
etiquette:
  business:
    - Business is formal and in English, with suits and surnames.
    - Greet the most senior person first.
    - State the currency in every quotation and contract.
  social:
    - A soft clap of cupped hands shows thanks or respect.
    - Accept things with your right hand or with both.
    - Keep land reform and party politics out of conversation.
