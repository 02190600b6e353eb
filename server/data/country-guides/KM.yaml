sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-01-11
summary: >-
  Crime is low in Comoros, but medical and emergency services are minimal, especially on Anjouan and
  Mohéli. A serious illness or injury usually means evacuation. Power, water and fuel all run short,
  and you will need cash.
threats:
  - topic: Cyclones
    text: Tropical storms and floods are likeliest between December and May.
  - topic: Volcano and earthquakes
    text: >-
      Karthala, close to Moroni, last erupted in 2007 and could do so again at any time. The islands
      are also seismically active.
  - topic: Local laws
    text: >-
      Drinking or being drunk in public is an offence, and same-sex acts carry up to five years in
      prison. Drug convictions bring at least five years.
crime: >-
  Pickpocketing and theft from cars are the usual offences. Avoid walking alone at night on beaches
  or in town centres.
civilUnrest: >-
  Protests tend to follow elections and have blocked the road between Moroni and its airport; one
  person died in January 2024. The dispute over Mayotte sometimes prompts anti-French
  demonstrations.
transport: >-
  Use a taxi or driver that a trusted contact recommends. Boats between the islands are often
  overloaded and poorly maintained, and many roads away from Grande Comore's ring road are bad.
emergencyNumbers:
  - service: Police
    number: '117'
  - service: Fire
    number: '113'
  - service: Fire
    number: '114'
etiquette:
  business:
    - French is the language of business and government.
    - Friday is a short day, and work slows during Ramadan.
    - Greet elders and local notables first, as their backing matters.
  social:
    - Wear loose clothes that cover shoulders and knees.
    - Do not eat, drink or smoke in public view during the Ramadan fast.
    - Comorians regard Mayotte as theirs, so avoid calling it French.
