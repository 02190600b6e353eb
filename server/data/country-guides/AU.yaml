sources:
  canada: 2026-09-23
  uk: 2026-03-19
summary: >-
  Australia has little violent crime, and bushfires, floods and cyclones are the likeliest causes of
  disruption. Terrorism is a real concern after the December 2025 attack at Bondi Beach.
threats:
  - topic: Bushfires and heat
    text: >-
      Fires are common from October to April and can reach the edges of cities or fill them with
      smoke. Install the BOM Weather app and the state's emergency app.
  - topic: Terrorism
    text: >-
      An antisemitic attack at Bondi Beach in Sydney killed 15 people, and further attempts are
      thought likely.
  - topic: Cyclones and floods
    text: >-
      From November to April, cyclones strike the coasts of Western Australia, the Northern
      Territory and Queensland. Inland floods close roads every year.
  - topic: Border rules
    text: >-
      Quarantine controls on food and animal products are very strict, as are the rules on bringing
      in vapes.
crime: >-
  Car break-ins are common, and pickpockets work in the bigger cities. Check a short-term rental
  before transferring money, as fake listings target visitors, and keep an eye on your drink in
  bars.
transport: >-
  Distances are long and mobile coverage fades outside towns, so do not start a drive jet-lagged.
  Animals and road trains make country roads hazardous at night. For the outback, take spare fuel,
  water and a satellite phone or beacon.
emergencyNumbers:
  - service: All emergencies
    number: '000'
etiquette:
  business:
    - First names are used from the start, whatever the rank.
    - Be punctual and plain-spoken, since hard selling and boasting go down badly.
    - >-
      Formal events often open with an Acknowledgement of Country that honours Indigenous custodians.
    - Many people are on leave from Christmas to late January.
  social:
    - >-
      Buy your round, or "shout", at the pub.
    - Tipping is optional.
    - Teasing is usually a sign that you are liked.
