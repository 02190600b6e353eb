sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Lithuania is a straightforward place to work, with petty theft the usual concern. Smugglers'
  balloons from Belarus have repeatedly disrupted flights and closed Vilnius Airport, so leave slack
  in your schedule.
threats:
  - topic: Airspace incursions
    text: >-
      Drones from the war in Ukraine have crossed the country and debris has fallen. The balloon
      incidents led to a national emergency declaration in December 2025, and borders can be
      restricted suddenly.
  - topic: Local laws
    text: >-
      Even tiny amounts of cannabis are illegal. Pedestrians must wear a reflector on unlit or rural
      roads after dusk.
crime: >-
  Pickpockets work public transport, bars and hotel lobbies, and cars are broken into. Drinks have
  been spiked in Vilnius. Women, LGBT people and members of ethnic minorities have reported
  harassment.
civilUnrest: Most demonstrations are publicised beforehand, which makes them easy to avoid.
transport: >-
  Order a taxi by app or phone. Main roads are good, though unlit bicycles and farm vehicles are a
  hazard in the countryside. The drink-driving limit is lower than the UK's.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Be on time, shake hands with everyone and use surnames at first.
    - A reserved manner is normal; bring facts and skip the sales talk.
    - Start in English, and do not assume that Russian is welcome.
  social:
    - Do not shake hands across a threshold.
    - Give flowers in odd numbers, and avoid chrysanthemums.
    - Basketball is a national passion and a safe subject.
