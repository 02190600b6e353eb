sources:
  canada: 2026-08-20
  uk: 2026-07-02
  us: 2026-07-06
summary: >-
  Robbery and fraud are the main risks for business visitors to Accra, Kumasi and Takoradi, and
  both street crime and attacks on vehicles have grown. The far north suffers from the Bawku
  chieftaincy conflict and lies close to jihadist groups in Burkina Faso. Travel between cities
  only by day.
threats:
  - topic: Fraud
    text: >-
      Bogus business, job and romance offers cost foreigners large sums, and card fraud is
      widespread. Only agents licensed by the state may export gold or diamonds.
  - topic: Terrorism
    text: >-
      JNIM and Islamic State operate just across the northern border and could exploit local
      disputes to move south.
  - topic: Kidnapping
    text: >-
      Criminal abductions, some of foreigners, have been reported in Accra, Kumasi and Takoradi.
  - topic: Local laws
    text: >-
      Same-sex acts can bring prison, and LGBT people face blackmail and violence. Wearing
      camouflage and photographing the airport or military sites are illegal.
  - topic: Limited medical care
    text: Emergency care is scarce outside Accra, and serious cases need evacuation.
crime: >-
  Thieves on motorbikes snatch bags, and foreigners have been robbed at gunpoint in homes and
  cars. Gangs stage collisions or block roads to stop vehicles, including on the Accra to Tema and
  Accra to Kumasi highways. Impostors pose as drivers at Accra's airport.
civilUnrest: >-
  Protests in Accra are usually peaceful. Chieftaincy and ethnic disputes, mainly in the Upper
  East, Upper West, Savannah and Volta regions, can turn deadly and bring curfews.
transport: >-
  Use a hotel car or known driver. Tro-tro minibuses often crash, and taxi passengers are robbed
  at night. Police roadblocks are common, and officers may ask for money.
regionalWarnings:
  - area: Bawku Municipality in the Upper East Region
    reason: violent clashes
    score: 3
    governments: [uk]
  - area: >-
      The northern border in the Upper East, North East and Upper West regions, and the Savannah
      Region west of the N12
    reason: crime
    score: 3
    governments: [us]
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - Greet a group from right to left, and ask after people before starting business.
    - Use professional and traditional titles such as Doctor, Honourable and Nana.
    - Suits are usual, with African prints on Fridays.
  social:
    - Never give, take or wave with your left hand.
    - Greet elders first.
    - Ask before photographing people.
