sources:
  canada: 2026-07-29
  uk: 2026-06-01
  us: 2026-06-16
summary: >-
  Violent crime is rising in Gaborone, Francistown and Maun, although visitors to Botswana are
  rarely attacked. Drunk drivers and animals on the road cause frequent fatal crashes.
threats:
  - topic: Floods
    text: >-
      Rain from November to March can flood highways quickly, particularly in Chobe district.
  - topic: Local laws
    text: >-
      Carry ID or a passport copy, and do not photograph military or government sites. Drug offences
      carry up to 25 years.
crime: >-
  Thieves smash car windows at traffic lights, and armed gangs burgle homes and have held up busy
  restaurants. Sexual assault is common, so avoid walking alone at night. Riverside lodges in Chobe
  have had break-ins.
transport: >-
  Use licensed taxi firms and avoid the crowded kombi minibuses. Rural roads are unlit and potholed,
  with livestock and wildlife on them. Fill the tank before leaving town.
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '997'
  - service: Fire
    number: '998'
etiquette:
  business:
    - >-
      Business is in English, but begin with "Dumela Rra" to a man or "Dumela Mma" to a woman.
    - Decisions are reached by consultation, and pressure is counterproductive.
    - Dress formally for government meetings.
  social:
    - One citizen is a Motswana, and the people are Batswana.
    - >-
      Touch your right forearm with your left hand when shaking hands or receiving something.
    - Do not ask how many cattle someone owns.
