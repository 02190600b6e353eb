sources:
  canada: 2026-08-21
  uk: 2026-10-08
  us: 2026-10-22
summary: >-
  Iranian missiles and drones have hit Bahrain, including civilian infrastructure, and in July 2026
  the US embassy warned of possible strikes on central Manama. In January 2027 the UK reported fresh
  strikes in the region and began registering Britons on the island. Leaving can become difficult:
  in April 2026 the airspace and the causeway to Saudi Arabia closed at the same time.
threats:
  - topic: Missile and drone attacks
    text: >-
      Keep away from military sites, and note that Iran has threatened businesses tied to the US or
      Israel. Shelter indoors when told to and do not touch fragments.
  - topic: Terrorism
    text: >-
      There has been no successful attack for several years, but groups are still plotting. Western
      interests around Manama are possible targets.
  - topic: Local laws
    text: >-
      Filming or sharing images of security sites or incidents is prohibited, as is spreading
      unverified reports of attacks. Carry photo ID, and note that drug offences can bring a death
      sentence.
  - topic: Exit bans
    text: >-
      A court case over a debt, employment or another dispute can keep you in the country until it
      is settled.
crime: >-
  Crime is low and violence rare. Take more care after dark in the souks, villages and poorer
  districts.
civilUnrest: >-
  Protests can flare around anniversaries in Sitra, Diraz, Sanabis, Adliya and the villages along
  Budaiya Highway. The authorities have announced a temporary ban on gatherings in streets and
  squares.
transport: >-
  Roads are very good but driving is aggressive. Use an established taxi firm and expect police
  checkpoints. If anyone is hurt in a crash, leave the vehicles in place until a report is made.
emergencyNumbers:
  - service: All emergencies
    number: '999'
  - service: Road accidents without injury
    number: '199'
etiquette:
  business:
    - The working week runs from Sunday to Thursday, and English is widely used.
    - Address members of the ruling family as Shaikh or Shaikha.
    - >-
      Accept the coffee, and let a person of the opposite sex decide whether to shake hands.
  social:
    - Do not eat, drink or smoke in public during Ramadan daylight hours.
    - Stay off Sunni and Shia politics and the ruling family.
    - >-
      Say "Arabian Gulf", not "Persian Gulf".
