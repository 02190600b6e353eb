sources:
  canada: 2026-09-15
  uk: 2026-10-01
  us: 2026-09-03
summary: >-
  Floods, landslides, earthquakes and transport accidents are the greatest dangers in Nepal.
  Politics is fragile, and protests or general strikes can bring curfews at short notice. Serious
  illness may need evacuation abroad.
threats:
  - topic: Floods and landslides
    text: >-
      The monsoon, from June to about October, can isolate towns for days. A flash flood on 26
      August 2026 wrecked roads in Rasuwa and also affected Nuwakot, Dhading and Gorkha.
  - topic: Earthquakes
    text: >-
      Tremors are common, including in the Kathmandu Valley, and rescue equipment and hospitals
      would be stretched by a large one.
  - topic: Local laws
    text: >-
      A small amount of cannabis can bring more than five years in prison. CBD products and
      religious proselytising are illegal.
crime: >-
  Serious crime is low. Pickpockets work airports, buses and Kathmandu's Thamel, Sanepa and Kupondol
  areas, most of all in the festival months of September to November. Women have been sexually
  assaulted in tourist districts.
civilUnrest: >-
  Protests are common and can turn violent, particularly in Kathmandu and along the Indian border.
  General strikes, called bandhs, can stop transport to airports.
transport: >-
  Plane and helicopter crashes have killed at least 100 people in five years, so check the UK Air
  Safety List before choosing a local airline. Public buses have frequent fatal accidents, and
  tourist coaches are safer. Landslides block hill roads during the monsoon.
regionalWarnings:
  - area: Rasuwagadhi, Timure and Syafrubesi in Rasuwa district, with the crossing to China
    reason: flood damage and the risk of more landslides
    score: 4
    governments: [us]
emergencyNumbers:
  - service: Police
    number: '100'
  - service: Ambulance
    number: '102'
  - service: Fire
    number: '101'
  - service: Tourist police
    number: '1144'
etiquette:
  business:
    - Greet with Namaste, palms together, and add ji to a name for respect.
    - Official dates follow the Bikram Sambat calendar, so confirm the Western date.
    - Avoid the Dashain and Tihar festivals in autumn, when offices close.
  social:
    - Remove shoes at temples and homes; some Hindu shrines admit only Hindus.
    - Walk clockwise around stupas.
    - Use your right hand, and do not offer food that you have already tasted.
