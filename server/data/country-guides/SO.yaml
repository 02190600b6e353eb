sources:
  canada: 2026-07-29
  uk: 2026-06-04
  us: 2026-05-21
summary: >-
  Somalia is among the most dangerous places a foreigner can work. Al-Shabaab attacks hotels,
  restaurants and the airport in Mogadishu, and kidnapping is a threat everywhere, including
  Somaliland. Consular help is minimal, and any visit needs professional security and an evacuation
  plan.
threats:
  - topic: Terrorism
    text: >-
      Car bombs, suicide attackers, rockets and mortars are used often, and people working for
      Western organisations are declared targets. The risk rises on religious holidays and around 1
      July.
  - topic: Kidnapping
    text: >-
      Terrorists, gangs and pirates seize foreigners for ransom, and some hostages have been killed.
  - topic: Armed conflict
    text: >-
      Troops are fighting al-Shabaab in the centre and south, including close to Mogadishu. Sool and
      Sanaag see separate clashes, and mines lie across the country.
  - topic: Limited medical care
    text: Drugs and doctors are so scarce that a minor illness may require evacuation.
  - topic: Local laws
    text: >-
      Alcohol and promoting any faith but Islam are banned. Same-sex relations bring prison, or
      death under some local readings of sharia.
crime: >-
  Militias commit murder and armed robbery throughout the country and set up illegal roadblocks.
  Police can do little in response.
civilUnrest: >-
  Political violence erupts with little warning, and crowds have been dispersed with live rounds.
  Government and opposition forces fought in Mogadishu on 3 June 2026.
transport: >-
  Move by road only in daylight with vetted armed guards. Attacks have closed Mogadishu's airport
  without notice. The Kenyan border is shut, and pirates operate offshore.
regionalWarnings:
  - area: All of Somalia except Awdal, Maroodijeh and Sahil in western Somaliland
    reason: terrorism and armed conflict
    score: 4
    governments: [uk]
    cities: [Mogadishu]
  - area: >-
      Awdal, Maroodijeh and Sahil in western Somaliland, including Boorama, Hargeisa and Berbera
    reason: terrorism and kidnapping
    score: 3
    governments: [uk]
    cities: [Hargeisa]
emergencyNumbers:
  - service: Police
    number: '888'
  - service: Ambulance
    number: '999'
  - service: Fire
    number: '555'
  - service: Somali Red Crescent
    number: '446'
etiquette:
  business:
    - Friday is the day of rest, and meetings stop for prayers.
    - Work through a trusted introducer, since clan ties and elders shape most agreements.
    - Men and women do not usually shake hands with each other.
  social:
    - Women are expected to cover their hair and wear long, loose clothes.
    - Accept sweet tea when offered, and eat with your right hand.
    - >-
      Do not ask about a person's clan or offer views on Somaliland's status.
