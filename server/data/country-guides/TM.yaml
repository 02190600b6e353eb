sources:
  canada: 2026-08-21
  uk: 2026-10-21
  us: 2026-08-21
summary: >-
  Turkmenistan has little crime but very tight state control. Assume that you are watched, carry
  your passport and keep off politics. WhatsApp and many websites are blocked, and cash is hard to
  obtain with a foreign card.
threats:
  - topic: Surveillance
    text: >-
      Rooms may be searched and calls and email monitored, and foreigners have been detained. VPNs
      and satellite phones are illegal.
  - topic: Local laws
    text: >-
      Do not photograph government buildings, airports or food markets, or smoke or drink in the
      open. Sex between men is a crime, and foreigners have been deported over relationships with
      local women.
  - topic: Dual nationality
    text: >-
      A second citizenship is not recognised. Dual nationals may have to renounce Turkmen
      citizenship to leave, which can take six months or more.
  - topic: Earthquakes
    text: Tremors are regular, and strong quakes have occurred.
crime: >-
  Muggings and pickpocketing happen, theft is common on trains, and there is banditry in remote
  areas. Watch your drink in nightclubs.
civilUnrest: >-
  Police can seal off districts or declare curfews at short notice. Breaking one can mean
  deportation and a five-year entry ban.
transport: >-
  Licensed taxis are white and green; agree a fare in manat, since paying in dollars is illegal.
  Expect checkpoints, and avoid trains and night journeys. Land borders close unannounced, and
  access near Iran and Afghanistan is restricted.
regionalWarnings:
  - area: Within 5 km of the border with Afghanistan
    reason: terrorism and smuggling
    score: 4
    governments: [canada]
emergencyNumbers:
  - service: Police (from a mobile)
    number: '002'
  - service: Ambulance (from a mobile)
    number: '003'
  - service: Fire (from a mobile)
    number: '001'
  - service: Police (from a landline)
    number: '02'
  - service: Ambulance (from a landline)
    number: '03'
  - service: Fire (from a landline)
    number: '01'
etiquette:
  business:
    - Most business runs through ministries and state firms, so request meetings by formal letter.
    - Wear a dark suit, and bring papers in Turkmen or Russian.
    - Expect slow decisions and last-minute changes to appointments.
  social:
    - Never joke about the president or his predecessors.
    - Remove your shoes indoors, and do not step on the cloth on which food is laid.
    - Greet elders first, and handle bread with respect.
