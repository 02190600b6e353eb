sources:
  canada: 2026-08-21
  uk: 2026-08-04
  us: 2025-07-14
summary: >-
  Cairo, Alexandria and the Nile Valley are heavily policed, and road accidents and strict security
  laws are the likeliest sources of trouble. North Sinai, much of the Western Desert and the border
  zones are unsafe. The wider Middle East conflict can spill over: an apparent drone strike damaged
  two ships off Damietta in July 2026, and in January 2027 the UK warned of escalation and possible
  disruption to travel.
threats:
  - topic: Terrorism
    text: >-
      Security forces, religious sites and tourists have all been attacked, including in shootings
      in Alexandria in 2023 and 2024. The risk rises around 25 January, Orthodox Easter and other
      religious or political dates.
  - topic: Detention
    text: >-
      Criticising the government, even in a social media post, can get a foreigner detained. Carry
      your passport and visa for frequent police checks.
  - topic: Restricted equipment
    text: >-
      Drones, satellite phones and professional filming gear need prior permission. Do not
      photograph the Suez Canal, bridges, official buildings or anything military.
  - topic: Local laws
    text: >-
      Drug offences can bring life imprisonment or death. LGBT people have been prosecuted under
      debauchery laws.
  - topic: Landmines
    text: >-
      Old mines remain in Sinai, the Western Desert and parts of the Mediterranean and Gulf of Suez
      coasts.
crime: >-
  Violent crime is uncommon, but expect overcharging and some bag theft at tourist sites and on the
  metro. Foreign women are often harassed or touched, and assaults have been reported at Red Sea
  resorts. Women should share their location when alone in a taxi.
civilUnrest: >-
  Protests without a permit are illegal and are broken up by force. They are now infrequent and most
  likely after Friday midday prayers. Simply standing nearby can draw police attention.
transport: >-
  Egypt's crash rate is among the worst anywhere. Use a trusted driver, stay off microbuses and do
  not travel between cities after dark. Trains have had fatal collisions and derailments.
regionalWarnings:
  - area: North Sinai Governorate
    reason: terrorism and military operations
    score: 4
    governments: [canada, uk, us]
  - area: The middle of the Sinai Peninsula
    reason: terrorism
    score: 4
    governments: [us]
  - area: >-
      Port Said, Ismailia and Suez governorates east of the canal, except the Al Qantra Shark to Ras
      Sedr road between Al-Ganayen and South Sinai
    reason: terrorism and military operations
    score: 4
    governments: [canada]
  - area: Within 50 km of Libya
    reason: smuggling, terrorism and armed groups
    score: 4
    governments: [canada]
  - area: Within 20 km of Libya, except El Salloum
    reason: military operations
    score: 4
    governments: [uk]
  - area: >-
      Egypt's border areas
    reason: military zones
    score: 4
    governments: [us]
  - area: >-
      The Western Desert beyond the road from Giza to Abu Simbel, including Dakhla, except Marsa
      Matruh, Siwa, Bahariya, Farafra, Bawati and the White and Black deserts when reached by their
      designated roads
    reason: smuggling, terrorism and armed groups
    score: 4
    governments: [canada]
  - area: The Western Desert, unless you go with a licensed tour company
    score: 4
    governments: [us]
  - area: South Sinai north of the St Catherine to Nuweiba road, except the east and west coasts
    reason: terrorism
    score: 3
    governments: [canada, uk]
  - area: >-
      The desert west of the Nile Valley and Delta, including the Bahariya to Siwa road. Exceptions
      include Luxor, Qina, Aswan, Abu Simbel, Faiyum, the coast as far as Marsa Matruh, the White
      and Black deserts, and the five main oasis towns with their approved roads
    reason: crime and military operations
    score: 3
    governments: [uk]
  - area: >-
      Ismailia Governorate east of the canal, El Salloum, the Hala'ib Triangle and Bir Tawil
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '122'
  - service: Ambulance
    number: '123'
  - service: Fire
    number: '180'
  - service: Tourist police
    number: '126'
etiquette:
  business:
    - Offices work from Sunday to Thursday, with shorter hours in Ramadan.
    - >-
      Use titles such as Doctor or Engineer with the person's first name.
    - Accept the tea and conversation that open a meeting, and expect interruptions.
  social:
    - Carry small notes, as a tip (baksheesh) is expected for most services.
    - Cover shoulders and knees away from the resorts.
    - Drink alcohol only in licensed venues or private homes.
