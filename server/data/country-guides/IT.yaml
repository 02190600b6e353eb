sources:
  canada: 2026-09-29
  uk: 2026-10-21
  us: 2026-09-09
summary: >-
  Bag theft in the big cities and short-notice transport strikes are the usual problems in Italy.
  Police and soldiers guard landmarks and stations against terrorism. Etna has been more active
  lately, so check flights to Catania before you travel.
threats:
  - topic: Terrorism
    text: >-
      An attack is possible, and security is tighter at transport hubs, tourist sites and some
      Jewish community buildings.
  - topic: Earthquakes and volcanoes
    text: >-
      Much of Italy has regular earthquakes, and even small ones can do damage. Ash from Etna can
      divert Catania flights to Palermo or Comiso. Vesuvius and the Phlegraean Fields, beside
      Naples, are also active.
  - topic: Floods and wildfires
    text: >-
      Autumn and winter rain causes floods and landslides. Summer fires are worst in Sicily,
      Calabria and Sardinia.
  - topic: Local laws
    text: >-
      Rome, Florence and Venice fine people for sitting or eating on monuments. Buying from
      unlicensed street sellers is illegal.
crime: >-
  Pickpockets work trains, airports and city centres, and thieves on scooters grab bags from
  pedestrians and stationary cars. Hire cars are often broken into. Card skimming is a high risk
  in tourist areas.
civilUnrest: >-
  Strikes and marches are regular in the larger cities. The Ministry of Transport lists planned
  stoppages on its website.
transport: >-
  Validate tickets before you ride or face an instant fine. Take licensed taxis from a rank or
  app; the meter of a called taxi starts when it sets off. Cars need a pass for historic centres
  marked ZTL.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Dress well, as appearance is read as a sign of competence.
    - Use Dottore or Dottoressa for graduates, and the formal Lei.
    - Avoid August, when many firms close.
  social:
    - Say buongiorno on entering a shop or lift.
    - Cover shoulders and knees in churches.
    - Bills often carry a cover charge (coperto), and tips are small.
