sources:
  canada: 2026-07-29
  uk: 2026-03-19
  us: 2026-01-26
summary: >-
  Uzbekistan is generally safe, apart from the Afghan border. Police checks are frequent, so carry
  your passport, and check the strict rules on medicines before you pack.
threats:
  - topic: Medicines
    text: >-
      Declare narcotic or psychotropic drugs at customs, with the original prescription and a
      doctor's letter. Failing to do so can mean detention.
  - topic: Local laws
    text: >-
      Same-sex relations, proselytising and black-market currency exchange are illegal. Photographs
      of official buildings and posts that disparage the government or national customs can bring
      trouble with the police.
  - topic: Terrorism and landmines
    text: >-
      Islamic State's Afghan branch claimed a rocket attack on the south in 2022. Mines may remain
      near Tajikistan and Kyrgyzstan.
  - topic: Earthquakes and climate
    text: >-
      Tremors are regular. Summers often exceed 40°C, and winter power cuts affect heating and
      water.
crime: >-
  Pickpockets work bazaars and public transport, notably in Tashkent, Samarkand, Bukhara and
  Fergana. Robbers have posed as police, so ask for credentials and offer to go to a station.
civilUnrest: >-
  Protests are rare and tightly policed. Large ones in Karakalpakstan in 2022 ended in violent
  clashes.
transport: >-
  Book through Yandex, My Taxi or your hotel, since unlicensed cabs are hard to tell apart. Trains
  are mostly modern and safe, though some routes cross a neighbouring country. Avoid rural roads at
  night.
regionalWarnings:
  - area: Within 5 km of the border with Afghanistan
    reason: terrorism and insecurity
    score: 4
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
  - service: Tourist hotline
    number: '1173'
etiquette:
  business:
    - Uzbek and Russian are the working languages, so check whether you need an interpreter.
    - Greet the eldest first, with a hand on your heart. Let a woman offer her hand first.
    - Expect lavish hospitality, and avoid the Navruz holiday around 21 March.
  social:
    - Accept tea with your right hand. A partly filled bowl is a mark of respect.
    - Tear bread by hand and never lay it face down.
    - Take off your shoes in homes, and cover up at mosques and shrines.
