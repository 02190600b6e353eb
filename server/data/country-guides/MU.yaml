sources:
  canada: 2026-08-06
  uk: 2026-09-04
  us: 2025-12-07
summary: >-
  Mauritius is generally easy to visit, with opportunistic theft the main concern. Cyclones between
  November and May can interrupt essential services.
threats:
  - topic: Cyclones
    text: >-
      Storms damage property and set off landslides. Follow the phased warnings from Mauritius
      Meteorological Services.
  - topic: Local laws
    text: >-
      Drug offences carry long sentences, and suspects can spend a year or more in custody before
      trial. Importing or possessing cigarette papers is illegal.
crime: >-
  Bag snatching and pickpocketing are commonest in Port Louis, Grand Baie and Flic en Flac, and near
  cash machines. Avoid the back streets of the capital's business district at night. Violent crime
  is rare, though sexual assaults have been reported.
civilUnrest: >-
  During protests the authorities may restrict movement without warning, and phone and internet
  service can be disrupted.
transport: >-
  The light railway between Port Louis and Curepipe is safe and convenient. Most taxis lack meters,
  so agree the fare. Some roads are narrow, unlit and edged by ditches, and pedestrians use even the
  motorways.
emergencyNumbers:
  - service: All emergencies
    number: '999'
  - service: Police
    number: '112'
  - service: Ambulance
    number: '114'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Documents are usually in English, while conversation is often in French or Creole.
    - >-
      Hindu, Muslim, Christian and Chinese festivals are all public holidays, so check dates.
    - Ask about dietary rules before hosting a meal.
  social:
    - Remove shoes at temples and mosques, and dress modestly away from the beach.
    - Keep displays of affection private.
    - Avoid asking which ethnic community someone belongs to.
