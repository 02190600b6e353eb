geonamesId: 1512569
overview: >-
  Tashkent is Uzbekistan's capital and Central Asia's largest city. It is orderly and heavily
  policed, so carry your passport.
businessDistricts: >-
  Ministries, banks and hotels surround Amir Temur Square and run north along Amir Temur Avenue.
  Newer offices and the congress hall are in Tashkent City.
areasToAvoid: >-
  No district is off limits, but avoid unlit streets at night. Do not photograph government
  buildings, including the Palace of Forums.
crime: >-
  Pickpockets work Chorsu Bazaar and crowded buses. Refuse street money changers, and ask anyone
  claiming to be police for credentials.
protestSites: >-
  Protests are very rare and quickly surrounded by police. Roads around Independence Square close
  for state events and motorcades.
airportTransfer: >-
  Tashkent International Airport is about 20 minutes from the centre. Book a hotel car, an official
  taxi or Yandex Go, and walk past the touts.
transport: >-
  The metro is cheap and safe, with bag checks at entrances. Use Yandex Go or My Taxi instead of
  flagging down private cars, and ask for one with rear seatbelts.
seasons: >-
  July and August often pass 40°C. Winter brings smog, some snow and power cuts, and the city lies
  in an earthquake zone.
