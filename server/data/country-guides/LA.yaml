sources:
  canada: 2026-07-29
  uk: 2026-08-13
  us: 2026-07-27
summary: >-
  Bag snatching and poor roads are the everyday risks in Vientiane and Luang Prabang. Armed
  incidents affect Xaisomboun province, and trafficking gangs operate in Bokeo. Assume that hotel
  rooms and communications may be monitored.
threats:
  - topic: Methanol poisoning
    text: >-
      Foreigners have died in Vang Vieng after drinks suspected of containing methanol, and licensed
      venues have been implicated too. Tiger vodka and Tiger whisky are banned.
  - topic: Unexploded ordnance
    text: >-
      Wartime munitions still kill people every year. Keep to used paths in Xiengkhouang province,
      on the Plain of Jars and near Vietnam.
  - topic: Local laws
    text: >-
      Drug offences can bring a death sentence. Vapes are illegal, as is sex between a foreigner and
      a Lao citizen outside marriage.
  - topic: Flooding
    text: >-
      Rivers can rise within hours between May and November, above all along the southern Mekong.
crime: >-
  Motorcycle thieves snatch bags in Vientiane, Luang Prabang and Vang Vieng, and armed muggings are
  reported there and in Pakse. Some motorbike hire firms stage a theft, then hold the customer's
  passport for payment. Police may not respond at night.
civilUnrest: >-
  Protests are unlawful, though they sometimes happen and a political dispute can turn one violent.
  Leave if a crowd forms.
transport: >-
  Book taxis through your hotel or a local app. Unlit vehicles and stray buffalo make night driving
  dangerous, and a foreigner is often made to pay after a crash whoever caused it. Stay off the
  Mekong after dark, when soldiers have fired on boats.
regionalWarnings:
  - area: Xaisomboun province
    reason: shootings and armed clashes
    score: 3
    governments: [canada, uk, us]
  - area: >-
      Bokeo province: the Golden Triangle Special Economic Zone and a 10 km strip along the Myanmar
      and Thai borders, except Bokeo airport and Road 3 to it
    reason: trafficking and organised crime
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '1191'
  - service: Ambulance
    number: '1195'
  - service: Fire
    number: '1190'
  - service: Tourist police (Vientiane)
    number: '021 251 128'
etiquette:
  business:
    - >-
      Return the nop, a slight bow with palms together, if it is offered; handshakes are also usual
      with foreigners.
    - Address people by title and first name, and greet the most senior person first.
    - >-
      Decisions move slowly through the hierarchy, and showing impatience costs you respect.
  social:
    - Cover shoulders and knees at temples, and take off your shoes there and in homes.
    - >-
      Do not touch anyone's head or point your feet at a person or a Buddha image.
    - Women should not touch monks or hand things to them directly.
