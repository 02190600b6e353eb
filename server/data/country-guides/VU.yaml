sources:
  canada: 2026-08-21
  uk: 2026-03-19
  us: 2025-05-22
summary: >-
  Natural hazards are the main risk in Vanuatu. An earthquake damaged Port Vila in December 2024 and
  some buildings and areas may still be closed, so confirm your hotel and flights.
threats:
  - topic: Earthquakes and tsunamis
    text: Quakes above magnitude 5 are regular. Learn the tsunami procedure wherever you stay.
  - topic: Cyclones
    text: >-
      From November to May, storms can force coastal hotels to evacuate and isolate outer islands
      for days.
  - topic: Volcanoes
    text: >-
      Tanna, Ambrym, Ambae and Gaua are among the islands with active volcanoes. Alert levels change
      suddenly and ash grounds flights.
crime: >-
  Crime is fairly low, but burglars enter occupied homes and foreigners have been attacked at Port
  Vila's bars and clubs. Women should avoid travelling alone at night.
civilUnrest: Demonstrations are rare, with only occasional public disorder.
transport: >-
  Domestic flights change or stop at short notice, and many inter-island boats lack a seaworthiness
  certificate. Only Efate and Santo have paved roads, and they are poorly lit.
emergencyNumbers:
  - service: Police
    number: '111'
  - service: Ambulance
    number: '115'
  - service: Fire
    number: '113'
etiquette:
  business:
    - English, French and Bislama are all official, so ask which your hosts prefer.
    - An island shirt with long trousers is normal office wear.
    - Land is held by custom, and agreements need the backing of chiefs and owners.
  social:
    - Drink kava in one go and keep your voice low. Some nakamals do not admit women.
    - Ask before using a beach or path, and expect a small fee.
    - Dress modestly in villages, and keep Sunday free.
