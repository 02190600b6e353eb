sources:
  canada: 2026-09-15
  uk: 2025-12-10
  us: 2026-09-08
summary: >-
  Suriname is fairly safe for a business visit, but thieves target foreigners in Paramaribo and
  police are scarce elsewhere. Few places beyond the main hotels accept cards.
threats:
  - topic: Remote roads and borders
    text: >-
      Robberies occur in Albina, Moengo and Brokopondo, on the East-West highway towards Albina and
      on the Afobakka highway. Gangs operate along the Guyanese border.
  - topic: Floods
    text: >-
      The rains fall from May to August and November to February. The first season often floods the
      north and centre.
  - topic: Local laws
    text: >-
      Changing money in the street is illegal, so use a bank, hotel or official cambio. Drug
      sentences are long; never carry a parcel for someone else.
crime: >-
  Pickpocketing and robbery are common in Paramaribo's business and shopping streets and near
  hotels, and carjackings occur. Stay out of the Palmentuin and do not walk alone after dark.
civilUnrest: >-
  Protests are regular in Paramaribo, often on Saturdays, and can turn violent or block roads. Do
  not pass a barricade even if nobody is there.
transport: >-
  Take licensed taxis from hotel ranks and agree the fare. Avoid minibuses and scooters. Surinamese
  airlines appear on the UK's list of carriers banned on safety grounds.
emergencyNumbers:
  - service: All emergencies
    number: '115'
  - service: Ambulance
    number: '113'
  - service: Fire
    number: '110'
etiquette:
  business:
    - Dutch is the language of government and contracts, though many people speak English.
    - Offices open early and many close by mid-afternoon, so book mornings.
    - Light business clothes without a jacket suit most meetings.
  social:
    - >-
      Hindu, Muslim and Christian communities live side by side, so ask about diet before hosting a
      meal.
    - Remove your shoes when entering a home.
    - >-
      In Maroon and Indigenous villages, greet the village captain and ask before taking
      photographs.
