sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-05-14
summary: >-
  Muggers target visitors in Windhoek, even in the centre by day. Elsewhere the chief danger is a
  crash on a gravel road, far from medical help or a phone signal.
threats:
  - topic: Floods and bush fires
    text: >-
      Rain between November and April can make unpaved roads impassable. Fast-moving veld fires are
      common in the dry months.
  - topic: Landmines
    text: >-
      Old munitions may remain near Angola between Katwitwi and Kongola, and that border is not
      always marked.
  - topic: Local laws
    text: >-
      People have been detained for photographing the President's residence. Drones and exports of
      diamonds or other minerals need prior approval.
crime: >-
  Gangs try car doors at busy Windhoek junctions, and vehicles left at petrol stations are often
  broken into. Robbers may carry knives or machetes. Cards have been cloned at some hotels and
  lodges.
civilUnrest: Protests are rare and largely confined to the capital.
transport: >-
  Have your hotel book a taxi with the NABTA logo, since drivers have robbed foreigners. On gravel,
  stay under 80 km/h, carry two spare tyres and travel by day. Keep photo ID ready for police
  roadblocks.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: All emergencies (alternative)
    number: '10111'
etiquette:
  business:
    - English is official, and Afrikaans and German are also heard in business.
    - Be punctual, and exchange proper greetings before any request.
    - Many firms close from mid-December to mid-January.
  social:
    - Treat the Herero and Nama genocide and land reform with care.
    - Tip about 10 per cent in restaurants, and give car guards a few coins.
    - Use water sparingly, as drought is frequent.
