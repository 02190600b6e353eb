sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-05-18
summary: >-
  Sweden is easy and mostly safe to work in, though terrorists are likely to attempt attacks. Gang
  shootings and bombings in Stockholm, Gothenburg and Malmö seldom reach areas that visitors use.
  Bring a card, since many businesses refuse cash.
threats:
  - topic: Terrorism
    text: >-
      Several plots have been foiled, and the security service rates the threat at 3 on its scale of
      5. Stay alert at transport hubs, sports fixtures and public celebrations.
  - topic: Winter weather
    text: Snow and ice cause crashes and close northern roads. Flooding is likeliest in the south.
  - topic: Local laws
    text: Paying for sex, including online, is a crime, and even a little cannabis is punished.
crime: >-
  Distraction thieves work hotel lobbies, stations, airports and outdoor cafés. Gang feuds have
  involved guns and grenades, sometimes in bars and restaurants, so never touch an unattended
  package.
civilUnrest: Demonstrations are occasional and usually calm.
transport: >-
  Trains and city transport are dependable. Taxi fares have no legal ceiling, so check the rate
  before getting in. Winter tyres are required from 1 December to 31 March, and Stockholm and
  Gothenburg charge a congestion tax.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Be exactly on time, and use first names with everyone.
    - Decisions are reached by consensus, so expect several meetings and avoid a hard sell.
    - Offices empty from Midsummer until early August.
  social:
    - Join in with fika, the coffee break at which colleagues get to know each other.
    - Take off your shoes in a home, and take a numbered ticket where there is a queue machine.
    - Tipping is optional, and rounding up is enough.
