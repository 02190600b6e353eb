sources:
  canada: 2026-09-08
  uk: 2026-10-22
  us: 2026-07-29
summary: >-
  Bangladesh has been politically volatile since the 2024 uprising, and rallies, blockades and
  general strikes can turn violent with little warning. The UK reported rising unrest in December
  2026, and terrorism, street robbery and dangerous roads add to the risk. Use a pre-arranged car
  and keep your schedule flexible.
threats:
  - topic: Terrorism
    text: >-
      Islamist extremists have targeted Westerners, minorities and the police, above all in Dhaka.
      Restaurants, hotels, rallies and religious festivals are possible targets.
  - topic: Natural hazards
    text: >-
      The June to October monsoon seriously affects about a third of the country, and cyclones hit
      the coast. Sylhet and Cox's Bazar are prone to flash floods, and earthquake risk is high
      around Sylhet and moderate in Dhaka.
  - topic: Shortages
    text: Power cuts are a daily event, and fuel sales have been limited.
  - topic: Local laws
    text: >-
      Drug offences can carry the death penalty and same-sex acts life imprisonment. Alcohol is
      confined to licensed venues, and black-market drink may contain methanol.
crime: >-
  Violent crime has reportedly grown since 2024. Robbers work in pairs from motorbikes and CNG
  auto-rickshaws, and rickshaw passengers are most exposed at night. Women are often harassed. At
  Dhaka and Sylhet airports, guard your passport and refuse offers of help.
civilUnrest: >-
  General strikes, called hartals, close businesses and can strand passengers at Dhaka airport.
  Clashes have involved crude bombs, guns and arson. Crowds are biggest after Friday prayers, and
  photographing a demonstration is illegal.
transport: >-
  Avoid road travel at night and during blockades. Buses, trains and ferries all have poor safety
  records. Hostile crowds can form after a crash, so lock the doors and head for a police station.
regionalWarnings:
  - area: >-
      The Chittagong Hill Tracts (Bandarban, Khagrachari and Rangamati districts, not Chattogram
      city)
    reason: political and ethnic violence and kidnapping
    score: 4
    governments: [canada, us]
  - area: >-
      The Myanmar border area and the refugee camps around Cox's Bazar
    reason: kidnapping, crime and unrest
    score: 4
    governments: [us]
  - area: The Chittagong Hill Tracts (not Chattogram city)
    reason: violence and crime
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - >-
      The working week is Sunday to Thursday, and business slows in Ramadan and around both Eids.
    - Defer to the most senior person and hand over cards with your right hand.
    - A direct no is rare, so confirm commitments in writing.
  social:
    - Men should wait for a woman to offer her hand.
    - Cover shoulders and legs, and avoid public displays of affection.
    - Cricket is a safer subject than party politics or religion.
