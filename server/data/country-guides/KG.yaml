sources:
  canada: 2026-08-17
  uk: 2026-09-14
summary: >-
  Muggings of foreigners, poor roads and earthquakes are the main risks in Kyrgyzstan. The Tajik
  border has been quiet since an agreement in 2025, but crossings can still close suddenly. Carry
  your passport or a notarised copy, as police can arrest you without it.
threats:
  - topic: Border areas
    text: >-
      Fighting in the Batken region caused many casualties in 2022. Mines may remain near
      Tajikistan and Uzbekistan, and smugglers are active in the south.
  - topic: Earthquakes and avalanches
    text: >-
      Tremors are frequent and a major quake is possible. Avalanches and landslides block mountain
      roads, especially in spring.
  - topic: Local laws
    text: >-
      Vapes may not be brought in. Photographing military or police sites is illegal, and
      disrespectful social media posts can bring a fine or detention.
crime: >-
  Robbers watch large hotels, exchange booths and bars, and follow people who leave on foot at
  night. Bogus police demand fines and bogus greeters lure arrivals into cars at the airport, so
  agree your pickup beforehand.
civilUnrest: >-
  Demonstrations are regular in Bishkek and can turn violent quickly. In May 2024, unrest aimed at
  South Asian students and workers injured 41 people.
transport: >-
  Pre-order licensed taxis and avoid public minibuses. Roads are dark, badly kept and often
  snowbound in winter, with few petrol stations outside Bishkek and Osh. Check the UK Air Safety
  List before booking a Kyrgyz airline.
emergencyNumbers:
  - service: Police
    number: '102'
  - service: Ambulance
    number: '103'
  - service: Fire
    number: '101'
  - service: Rescue
    number: '112'
etiquette:
  business:
    - Russian is the usual business language in Bishkek, and a Kyrgyz greeting is welcomed.
    - Men shake hands with every man present and wait for a woman to offer hers.
    - Defer to age and rank, as decisions are made at the top.
  social:
    - Taste the bread and tea you are offered, and never lay bread upside down.
    - Remove your shoes in a home or yurt.
    - Dress more conservatively in Osh and the south.
