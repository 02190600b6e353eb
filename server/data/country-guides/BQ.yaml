sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-08-19
summary: >-
  Bonaire, Sint Eustatius and Saba are Dutch Caribbean islands with low crime. Severe hurricanes
  have struck Saba and Sint Eustatius, while Bonaire lies south of most storm tracks.
threats:
  - topic: Hurricanes
    text: >-
      Check the forecast before a trip to the two northern islands. Curaçao's weather service issues
      the warnings.
  - topic: Drug smuggling
    text: >-
      Traffickers use the islands, and Dutch officials screen most passengers and bags leaving them.
      Never carry a parcel for someone else.
  - topic: Local laws
    text: >-
      Keep ID on you. Ammunition or spent casings in luggage can lead to detention, and Bonaire bans
      the removal of coral, shells and sand.
crime: >-
  Most incidents are thefts from parked cars, hotel rooms and rentals. Stay away from empty beaches
  after dark.
transport: >-
  Taxis are mostly unmetered, so confirm the fare first; on Bonaire, licensed ones have TX plates.
  Bonaire has no traffic lights, and animals wander onto its roads.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Coastguard
    number: '913'
etiquette:
  business:
    - >-
      Government works in Dutch. Daily life is in Papiamentu on Bonaire and English on Saba and Sint
      Eustatius.
    - Each island has its own administration, so deal with each separately.
    - Light smart-casual clothes suit most meetings.
  social:
    - Sint Eustatius is known locally as Statia.
    - Greet people you pass, as the communities are small.
    - Islanders are protective of their reefs, so never touch coral.
