sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  New Zealand has low crime, and earthquakes and severe weather are the main risks. Rules on
  bringing in food, animal products and medicines are very strict, so declare them.
threats:
  - topic: Earthquakes and volcanoes
    text: >-
      The country lies in a major seismic zone, with tsunami risk on the coasts and active volcanoes
      on the North Island. The local drill is Drop, Cover, Hold.
  - topic: Storms
    text: >-
      Cyclones are likeliest from November to April, and heavy rain causes floods and landslips that
      close roads.
  - topic: Terrorism
    text: >-
      A far-right gunman attacked two Christchurch mosques in 2019. The government publishes its
      current threat level online.
crime: >-
  Thieves target hire cars and hotel rooms, and there is some street crime in the larger cities.
  Leave nothing in a parked vehicle.
transport: >-
  Roads are good but often narrow and winding, and the weather changes quickly in winter. In the
  countryside, watch for cattle and for level crossings without barriers.
emergencyNumbers:
  - service: All emergencies
    number: '111'
etiquette:
  business:
    - First names are used at once, but punctuality is expected.
    - Meetings may open with a Māori greeting or karakia (prayer); follow your host.
    - Little business is done from Christmas to late January.
  social:
    - Do not sit on tables, and remove your shoes before entering a Māori meeting house.
    - Make an effort to pronounce Māori names correctly.
    - Tipping is not expected.
