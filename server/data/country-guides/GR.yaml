sources:
  canada: 2026-09-15
  uk: 2026-08-11
  us: 2025-10-22
summary: >-
  Greece is generally safe, with pickpocketing in Athens and short-notice strikes the most likely
  disruptions. Protests are regular in Athens and Thessaloniki and sometimes end in tear gas.
  Enable emergency alerts on your phone for wildfires and earthquakes.
threats:
  - topic: Wildfires and heat
    text: >-
      Fire risk is high from April to October on both the mainland and the islands, and summer
      heat can be extreme.
  - topic: Domestic extremism
    text: >-
      Militant groups have bombed or set fire to state offices, banks, media and foreign business
      premises. Firebomb attacks on politicians' homes killed one person in July 2026.
  - topic: Earthquakes
    text: Damaging earthquakes are possible, and Santorini and Nisyros have active volcanoes.
  - topic: Local laws
    text: >-
      People have been prosecuted for photographing military sites. Pepper spray counts as a
      weapon, and antiquities need export papers.
crime: >-
  Organised pickpockets work the Athens metro, especially airport trains, as well as stations and
  tourist sites. Violence is uncommon, although there have been racist attacks in inner cities.
civilUnrest: >-
  Strikes can halt flights, ferries and public transport. Expect large marches on 28 February, 1
  May, 17 November and 6 December, around Syntagma, Omonia and Exarchia in Athens and Aristotelous
  Square in Thessaloniki.
transport: >-
  Public transport is safe, and Uber and Free Now supply licensed taxis. Drivers speed and often
  ignore pedestrian crossings. The meltemi wind can cancel Aegean ferries from May to September.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '100'
  - service: Tourist police
    number: '1571'
etiquette:
  business:
    - Many firms are family-run, so aim to meet the owner in person.
    - Expect animated discussion and a flexible agenda.
    - Avoid August and the week of Orthodox Easter.
  social:
    - Showing an open palm with spread fingers is an insult.
    - Dinner starts after 9 pm, and whoever invites pays.
    - Be tactful about Turkey, Cyprus and the name Macedonia.
