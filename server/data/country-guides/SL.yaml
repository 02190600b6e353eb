sources:
  canada: 2026-07-29
  uk: 2026-06-19
  us: 2025-09-15
summary: >-
  Robbery in Freetown, dangerous roads and weak medical care are the main risks in Sierra Leone. The
  airport is at Lungi, across a wide estuary from the capital, so book a water taxi and try to land
  in daylight.
threats:
  - topic: Gold and diamond deals
    text: >-
      Exports need a mining ministry licence, and forged certificates circulate. Smuggling carries
      prison, so take legal advice before any transaction.
  - topic: Weak infrastructure
    text: >-
      Long power cuts are common and mobile coverage is patchy. Bring all the medicine that you
      need, and expect to pay in cash, with few ATMs.
  - topic: Border areas
    text: >-
      Militias and criminals operate along the thinly patrolled frontiers with Guinea and Liberia,
      and crossings may shut suddenly.
  - topic: Local laws
    text: >-
      Sex between men can be punished with life in prison. People have been arrested for
      photographing government buildings.
crime: >-
  Pickpocketing is frequent in eastern Freetown and at Lumley roundabout. Foreigners have been
  robbed, sometimes at knifepoint, in Aberdeen and Congo Cross, on Wilkinson Road and at Lumley
  Beach. Do not walk alone at night.
civilUnrest: >-
  Political protests start with little warning and can become violent, and curfews may follow. Armed
  groups fought security forces in Freetown in November 2023.
transport: >-
  Sea Coach Express and SeaBird cross from Lungi in 30 to 45 minutes, against about three hours by
  road; rough seas delay them from May to October. Hire a car with a driver instead of taxis,
  poda-podas, kekes or motorbikes. Stay off roads beyond the Freetown peninsula after dark.
emergencyNumbers:
  - service: All emergencies
    number: '117'
etiquette:
  business:
    - English is the official language, and a Krio greeting such as kushe is appreciated.
    - Greet everyone in the room, starting with the most senior, and use their titles.
    - Call on the paramount chief before starting work in the provinces.
  social:
    - Give, receive and eat with your right hand.
    - Muslims and Christians mix freely, and events often open with prayers from both faiths.
    - Do not press people about the civil war or Ebola.
