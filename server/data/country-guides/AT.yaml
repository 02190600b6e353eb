sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Austria has low crime, with pickpocketing in central Vienna and on international trains the most
  common problem. The authorities treat the terrorist threat as high, so expect visible policing at
  events and stations.
threats:
  - topic: Terrorism
    text: >-
      A gunman killed four people in central Vienna in November 2020, and a knife attack in Villach
      killed one in February 2025. Several other plots have been stopped.
  - topic: Avalanches
    text: >-
      Heavy snow can bring avalanches and road closures in Tyrol, Vorarlberg, Salzburg and Styria.
  - topic: Local laws
    text: >-
      Keep your passport within easy reach, because a driving licence does not count as ID. Covering
      your face in public can bring a fine.
crime: >-
  Thieves rely on distraction around St Stephen's Cathedral, Vienna's Hauptbahnhof and Westbahnhof,
  and hotel lobbies. Watch luggage as you get off trains, and take more care in city parks at night.
civilUnrest: >-
  City demonstrations can be called with little notice, so check local news before crossing the
  centre.
transport: >-
  Motorways require a toll vignette, and driving without one brings a fine. Alpine roads are narrow
  and icy in winter, so carry snow chains.
emergencyNumbers:
  - service: Police
    number: '133'
  - service: Ambulance
    number: '144'
  - service: Fire
    number: '122'
  - service: European emergency number
    number: '112'
etiquette:
  business:
    - >-
      Academic titles matter. Use Herr or Frau with Doktor or Magister until told otherwise.
    - Arrive on time and expect a little more small talk than in Germany.
    - In German, keep to the formal Sie until the senior person offers du.
  social:
    - >-
      "Grüß Gott" is the everyday greeting.
    - Never refer to Austrians as Germans.
    - Tip 5 to 10 per cent by telling the waiter the total as you pay.
