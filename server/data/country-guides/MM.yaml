sources:
  canada: 2026-07-29
  uk: 2026-08-04
  us: 2026-05-07
summary: >-
  Myanmar has been in armed conflict since the 2021 coup, with air strikes and ground fighting
  across much of the country. Bombs have gone off in Yangon, Mandalay and Nay Pyi Taw. The regime
  detains people arbitrarily, and consular help is extremely limited.
threats:
  - topic: Armed conflict
    text: >-
      The military, ethnic armies and resistance forces are fighting for territory, and civilians
      are killed in air and drone strikes. Unmarked mines are spreading in rural areas.
  - topic: Arbitrary detention
    text: >-
      People are held without due process, journalists and activists above all, and embassies may
      not be told promptly. Communications may be monitored, and VPNs are often blocked.
  - topic: Trafficking
    text: >-
      Foreigners lured by fake jobs or business offers have been forced to work in scam centres,
      notably around Myawaddy and Tachileik.
  - topic: Earthquakes and cyclones
    text: >-
      A magnitude 7.7 quake in March 2025 damaged roads and hospitals around Mandalay, Sagaing and
      Nay Pyi Taw. Cyclones peak in April and May, then October and November.
  - topic: Local laws
    text: >-
      Disrespectful images of the Buddha, flying a drone without a permit and same-sex acts can all
      be prosecuted. Drug trafficking brings at least 15 years and can be a capital offence.
crime: >-
  Pickpocketing and bag snatching have increased, and foreigners have been mugged. Dealers pass off
  poor gems as investments.
civilUnrest: >-
  Security forces have used lethal force on protesters. Violence is more likely around national
  anniversaries, and extra forces deploy around 8 August and 26 September.
transport: >-
  Travel outside the main cities is restricted, and checkpoint staff rarely speak English. Trains,
  ferries and domestic flights often fall short of international safety standards. Use a driver,
  since anyone who hits a pedestrian is held responsible and may be detained.
regionalWarnings:
  - area: >-
      Chin, Kachin, Kayah, Kayin, Mon and Rakhine states, northern Shan State, and Sagaing and
      Magway regions
    reason: armed conflict
    score: 4
    governments: [uk]
    cities: [Mawlamyine]
  - area: >-
      Mandalay Region north of Mandalay city and Pyin Oo Lwin, and Bago Region east of the Yangon to
      Mandalay expressway
    reason: armed conflict
    score: 4
    governments: [uk]
  - area: >-
      Tanintharyi Region, except Myeik township, the archipelago and areas south of Tanintharyi
      township
    reason: armed conflict
    score: 4
    governments: [uk]
  - area: >-
      The rest of Mandalay and Bago regions, southern and eastern Shan State, and areas south of
      Tanintharyi township
    reason: armed conflict
    score: 3
    governments: [uk]
    cities: [Mandalay]
  - area: >-
      Ayeyarwady Region's Ingapu, Kyangin, Lemyethna, Myanaung, Pathein, Thabaung and Yegyi townships
    reason: armed conflict
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '199'
  - service: Ambulance
    number: '192'
  - service: Fire
    number: '191'
etiquette:
  business:
    - >-
      Most people have no surname; put U before a man's full name and Daw before a woman's.
    - Offer cards with both hands, and be ready to remove your shoes in offices.
    - Reluctance to cause discomfort means that a yes may not be agreement.
  social:
    - Do not draw anyone into political talk, which can put them in danger.
    - Go barefoot at pagodas, with shoulders and knees covered.
    - >-
      Never touch a person's head or point with your feet.
