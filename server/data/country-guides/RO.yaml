sources:
  canada: 2026-08-21
  uk: 2026-09-18
  us: 2025-10-14
summary: >-
  Romania is a low-risk destination where theft and overcharging in Bucharest are the likeliest
  problems. Drones from the war in Ukraine have strayed over the border, so heed RO-Alert messages
  on your phone.
threats:
  - topic: Drones near Ukraine
    text: >-
      Debris has fallen close to the Ukrainian border, and armed drones have occasionally come down
      or washed up on the coast. Keep well away from any wreckage.
  - topic: Earthquakes
    text: >-
      Tremors are regular and Bucharest is the city most at risk. The last major quake struck in
      1977.
  - topic: Scams
    text: >-
      Bogus plain-clothes officers ask to inspect passports and foreign cash; offer to go to a
      police station instead. Some bars copy cards or enforce inflated bills with threats.
crime: >-
  Teams of thieves distract travellers at main stations, in airport terminals, on transport to the
  airport and outside exchange offices and hotels. Use the room safe, lock your compartment on
  trains and watch your drink in clubs.
transport: >-
  Use Uber, Bolt or a taxi ordered by your hotel, or book at the booth in arrivals at Henri Coandă
  airport. Rural roads are unlit and shared with carts and livestock, so drive by day. Drivers need
  a rovinieta toll pass and may have no alcohol at all.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Address people as Domnul or Doamna with their surname until invited to use a first name.
    - Decisions usually rest with the most senior manager, so ask for that person early.
    - English is widely used in business in Bucharest, Cluj-Napoca and Timișoara.
  social:
    - Give flowers in odd numbers, since even numbers are for funerals.
    - Tip about 10% in restaurants.
    - Romanian is a Romance language, and people dislike hearing it called Slavic.
