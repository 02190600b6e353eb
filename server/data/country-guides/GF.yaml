sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-07-07
summary: >-
  French Guiana is an overseas part of France with good main roads along the coast. Robbery after
  dark in parts of Cayenne is the chief concern. Much of the rainforest interior has no phone
  signal.
threats:
  - topic: Heavy rain
    text: >-
      The wet season runs from December to about July, bringing tropical storms and landslides
      that can close roads.
  - topic: Remote travel
    text: >-
      Mobile coverage is patchy outside the towns, and river journeys depend on motorised canoes.
      Leave your route with someone before going inland.
crime: >-
  Pickpocketing and bag snatching happen regularly in towns, including at the airport and on
  restaurant terraces. Burglars are sometimes violent. Keep your phone out of sight in the street,
  and do not resist a robber.
transport: >-
  Taxis and shared vans serve the coast and are fairly safe; the public ones carry a TIG sticker.
  Watch for speeding motorcycles, and give way to traffic from the right unless signs say
  otherwise.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Work in French and use Monsieur or Madame.
    - Offices open early, and many public ones close for some afternoons.
    - Hotels in Kourou fill up around rocket launches.
  social:
    - >-
      Call European France l'Hexagone, because Guyane is France too.
    - Ask permission before entering or photographing Amerindian and Maroon villages.
    - Carnival takes over weekends from Epiphany to Ash Wednesday.
