sources:
  canada: 2026-07-29
  uk: 2026-08-10
  us: 2024-12-01
summary: >-
  Most visits to Fiji are trouble-free, although theft is frequent in central Suva and Nadi.
  Cyclones between November and April can flood roads and cut off the airport. Phone coverage is
  poor on outer islands.
threats:
  - topic: Cyclones and floods
    text: >-
      Storms bring landslides and loss of essential services, and leptospirosis often spreads
      after flooding.
  - topic: Earthquakes and tsunamis
    text: Tremors can trigger tsunami alerts. Find the safe zone nearest your hotel.
  - topic: Tainted alcohol
    text: Several foreigners have fallen ill with suspected methanol poisoning in the south.
  - topic: Local laws
    text: Any amount of cannabis brings a prison sentence.
crime: >-
  Bag snatching and pickpocketing are common in town centres. Violent incidents, including sexual
  assaults on foreign women, also occur; take most care in central Suva, on Denarau Island and in
  Colo-i-Suva Forest Park.
transport: >-
  Use only taxis and minibuses with yellow number plates, which show that they are licensed. Avoid
  night driving, when pedestrians and animals are hard to see on unlit roads.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Fire
    number: '910'
etiquette:
  business:
    - English is the language of business, and a bula shirt is normal office wear.
    - Projects on customary land need patient consultation with its owners and chiefs.
    - Arrive on time but expect meetings to start late.
  social:
    - Take kava root as a gift (sevusevu) when you visit a village.
    - In villages, remove your hat and cover your shoulders and knees.
    - >-
      Never touch another person's head.
