sources:
  canada: 2026-09-14
  uk: 2026-03-19
  us: 2026-09-14
summary: >-
  Bag and phone snatching is the everyday risk in Phnom Penh and Siem Reap. A border conflict with
  Thailand led to a ceasefire in December 2025, but the frontier is still unsafe and its land
  crossings are closed. Verify any job or business offer independently before you travel.
threats:
  - topic: Border conflict
    text: >-
      The fighting involved artillery, rockets and air strikes, some of which landed more than 50
      km from the border.
  - topic: Scam compounds
    text: >-
      Crime syndicates advertise well-paid jobs, then take recruits' passports and confine them,
      mostly around Sihanoukville, Kandal and the borders.
  - topic: Landmines
    text: >-
      Unmarked mines remain in rural Battambang, Banteay Meanchey, Pursat, Pailin, Preah Vihear,
      Kampong Thom and Siem Reap provinces. Siem Reap town and the Angkor temples are considered
      clear.
  - topic: Legal system
    text: >-
      Courts are open to political and commercial influence, and suspects can be held for over six
      months before being charged.
  - topic: Flooding
    text: Monsoon rain from May to November floods many provinces and parts of the capital.
crime: >-
  Thieves on motorbikes grab bags from pedestrians and tuk-tuk passengers, notably on Phnom Penh's
  riverfront and in its BKK district. Decline invitations to a new acquaintance's home or card
  game, and check US dollar change for fakes.
civilUnrest: >-
  Demonstrations are held from time to time and can turn violent, so keep clear of them.
transport: >-
  Use a hotel car or ride app, or a tuk-tuk with side grilles. Avoid motorbikes and overloaded
  boats. Drink-driving is common, especially around holidays.
regionalWarnings:
  - area: Within 50 km of Thailand
    reason: border conflict and landmines
    score: 4
    governments: [canada]
  - area: Areas along the Thai border
    reason: unrest
    score: 4
    governments: [us]
  - area: Within 20 km of the land border with Thailand
    reason: border conflict and landmines
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Ambulance
    number: '119'
  - service: Fire
    number: '118'
etiquette:
  business:
    - Return the sampeah greeting, a slight bow with palms together.
    - Address senior officials as Excellency, and offer cards with both hands.
    - Offices close for Khmer New Year in April and Pchum Ben in autumn.
  social:
    - Cover shoulders and knees at temples, where women must not touch monks.
    - >-
      Do not touch anyone's head or point your feet at them.
    - Never criticise the king, and let others raise the Khmer Rouge years.
