sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Croatia has little violent crime and good transport between its cities. Watch for pickpockets
  and inflated bills in nightclubs. Earthquakes and summer wildfires are the main natural hazards.
threats:
  - topic: Earthquakes
    text: >-
      Recent quakes in Zagreb and Petrinja were deadly, and damaged buildings are not always
      marked.
  - topic: Wildfires and floods
    text: Fires are common in summer. Flooding is likeliest between Karlovac and Slavonski Brod.
  - topic: Wartime mines
    text: >-
      Keep to marked paths in former front-line countryside, including Eastern Slavonia and the
      counties of Karlovac, Zadar and Brod-Posavina.
  - topic: Local laws
    text: >-
      Split, Dubrovnik and other towns issue instant fines for street drinking or walking about in
      swimwear.
crime: >-
  Pickpockets work tourist areas and stations. Some strip clubs present bills for thousands of
  euros and threaten those who refuse to pay. Sexual assaults in taxis have been reported, so
  share your ride details.
civilUnrest: >-
  Public gatherings are nearly always peaceful, but rival football fans sometimes fight near
  stadiums on derby days.
transport: >-
  Use marked taxis or a known app, and watch for trams in Zagreb. Coastal roads are narrow and
  slippery in rain. Winter tyres are required from 15 November to 15 April.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Use Gospodin or Gospođa with the surname at first.
    - An unhurried coffee is often the real meeting.
    - Avoid mid-July to late August, when people leave for the coast.
  social:
    - Call the language Croatian, and let hosts raise the 1990s war.
    - The person who invites pays, and bills are seldom split.
    - Bring wine or an odd number of flowers to a home.
