sources:
  canada: 2026-08-20
  uk: 2026-06-22
  us: 2026-09-03
summary: >-
  Violent crime has risen in Peru, and states of emergency let soldiers assist the police in Lima,
  Callao and other provinces. Strikes and roadblocks can strand travellers with little warning. Book
  every taxi in advance, above all at Lima airport.
threats:
  - topic: Express kidnapping
    text: >-
      Criminals posing as taxi drivers hold passengers for hours and force cash withdrawals, usually
      at night.
  - topic: Drug trafficking and terrorism
    text: >-
      Traffickers and Shining Path remnants operate in the coca valleys of central Peru. Cusco city
      and Machu Picchu lie outside the affected area.
  - topic: Earthquakes
    text: >-
      Tremors are frequent, tsunamis are possible and several southern volcanoes are active.
  - topic: Floods and landslides
    text: >-
      Rain from November to May disrupts Andean roads, railways and flights. National emergencies
      had been declared over El Niño by the end of December 2026.
crime: >-
  Mugging is a serious problem in Lima, Cusco and Arequipa, and robbers may have guns, so do not
  resist. Motorcyclists snatch phones, and other thieves stain your clothes and offer to clean them.
  Counterfeit soles and dollars are widespread.
civilUnrest: >-
  Protests spread quickly between regions and can close roads, railways and land borders. Police
  have used tear gas, and foreigners who take part may be detained or deported.
transport: >-
  Have your hotel book taxis, and keep doors locked and windows shut. Intercity buses suffer crashes
  and armed hold-ups, particularly at night. If something is thrown in front of your car, drive on
  to a safe place.
regionalWarnings:
  - area: >-
      The VRAEM (Apurímac, Ene and Mantaro river valleys) and its surroundings, including Vilcabamba
    reason: terrorism and drug trafficking
    score: 4
    governments: [canada, us]
  - area: Huancayo, Huancavelica, Ayacucho and Abancay, on the edge of the VRAEM
    reason: crime and terrorism
    score: 4
    governments: [us]
    cities: [Huancayo]
  - area: >-
      Loreto's border area with Colombia
    reason: crime
    score: 4
    governments: [us]
  - area: The VRAEM (Apurímac, Ene and Mantaro river valleys)
    reason: drug-related organised crime
    score: 3
    governments: [uk]
  - area: >-
      A 20 km strip along the Colombian border; the UK excepts the Amazon River and the area from
      Caballococha to Santa Rosa de Yavarí
    reason: armed gangs and drug trafficking
    score: 3
    governments: [canada, uk]
  - area: The Upper Huallaga valley and nearby parts of Huánuco, San Martín and Ucayali
    reason: terrorism and drug trafficking
    score: 3
    governments: [canada]
  - area: >-
      A 20 km strip along the Ecuadorian border, except the Tumbes crossing and the Pan-American
      Highway
    reason: landmines
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '105'
  - service: Ambulance
    number: '106'
  - service: Fire
    number: '116'
etiquette:
  business:
    - Dress formally in Lima, and use Señor, Señora, Doctor or Ingeniero with the surname.
    - Bring material in Spanish, and expect the top manager to decide.
    - Avoid the Fiestas Patrias holidays around 28 July.
  social:
    - Food is a source of great pride and the best opening subject.
    - Never suggest that pisco is Chilean.
    - Ask before photographing people in Andean communities.
