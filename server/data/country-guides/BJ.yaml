sources:
  canada: 2026-09-11
  uk: 2025-12-15
  us: 2026-01-06
summary: >-
  Cotonou and the coast face mainly theft and night-time robbery, while northern Benin suffers
  jihadist attacks and kidnapping. A coup was attempted in December 2025, and any new unrest could
  close borders and disrupt Cotonou airport.
threats:
  - topic: Terrorism
    text: >-
      Sahel-based groups, including JNIM, cross from Burkina Faso and Niger. Two attacks in W
      National Park killed more than 80 soldiers in 2025.
  - topic: Kidnapping
    text: >-
      Foreigners have been seized in Pendjari National Park, and ransom kidnappings occur near
      Nigeria in Alibori and Borgou.
crime: >-
  In Cotonou, thieves frequent Dantokpa market, the port, the beaches and the streets around
  international hotels. Armed robberies and carjackings are most likely at night and near the
  Nigerian border.
civilUnrest: >-
  Political protests and military activity can begin without warning. Stay indoors and follow
  official announcements. Curfews are sometimes imposed in the north.
transport: >-
  Coastal and main north-south roads are paved, but fatal crashes are common and many vehicles run
  without lights. Stop at every roadblock and carry a certified passport copy. Emergency response is
  very limited.
regionalWarnings:
  - area: >-
      W and Pendjari national parks, their hunting zones and the land between W park and Niger
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk]
  - area: The Burkina Faso border (within 50 km for Canada and 5 km for the UK)
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
  - area: >-
      The Niger border and the northern Nigerian border (for Canada, within 50 km, from Nikki
      northwards, and everything north of highway 7; for the US, opposite Kebbi, Niger and Kwara
      states)
    reason: terrorism, banditry and kidnapping
    score: 4
    governments: [canada, us]
  - area: >-
      Atacora's border with Togo, west of a line from Boukoumbé to Tanguiéta
    reason: terrorism, banditry and kidnapping
    score: 4
    governments: [canada]
  - area: The rest of Alibori and Atacora departments
    reason: terrorism and kidnapping
    score: 3
    governments: [canada, uk]
  - area: Borgou department within 50 km of Nigeria, south of Nikki
    score: 3
    governments: [canada]
  - area: Land east of the RNIE 2 highway between Tchaourou and Malanville, as far as Nigeria
    reason: rising crime
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Meetings and paperwork are in French.
    - Use job titles, such as Monsieur le Directeur, and greet each person in turn.
    - Reconfirm appointments by phone or WhatsApp on the day.
  social:
    - >-
      Vodun is a recognised religion. Do not joke about it, and ask before photographing shrines or
      ceremonies.
    - Pass money and food with your right hand.
    - >-
      Ask after a person's family before making a request.
