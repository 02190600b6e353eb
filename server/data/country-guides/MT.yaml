sources:
  canada: 2026-09-08
  uk: 2026-08-11
summary: >-
  Crime against visitors to Malta is mostly limited to pickpocketing. Take more care at night in
  Paceville, and allow time for congested roads.
threats:
  - topic: Flash floods
    text: Heavy rain regularly floods roads, and bad weather can stop the Gozo ferries.
  - topic: Legal process
    text: >-
      Investigations are slow, and suspects may wait a long time in custody. Smoking cannabis in
      public is illegal, and the allowance for possession covers residents only.
  - topic: Rental scams
    text: Visitors report fraudulent flat rentals and trouble recovering deposits.
crime: >-
  Thieves work crowded buses between Valletta, Sliema and St Julian's, and the markets at Valletta
  and Marsaxlokk. Customers of some Paceville bars and clubs have been drugged, then assaulted or
  made to spend heavily.
civilUnrest: Demonstrations are regular and centre on Valletta.
transport: >-
  Taxis are safe, with regulated fares that you can prepay at official booths, and ride-hailing is
  available. The Tallinja app gives bus times. Roads are narrow and driving standards poor.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - English is an official language and the norm for contracts.
    - Lawyers and notaries are addressed as Doctor.
    - Many offices work half days in summer and close around 15 August.
  social:
    - Cover shoulders and knees in churches.
    - Party loyalties run deep, so stay out of local politics.
    - Leave 5 to 10 per cent in restaurants if service is not included.
