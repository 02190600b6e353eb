sources:
  canada: 2026-08-11
  uk: 2026-08-11
  us: 2026-01-07
summary: >-
  Violent crime is low in Czechia, but organised pickpockets are busy in central Prague and on its
  public transport. Carry your passport, as police may ask for it at any time.
threats:
  - topic: Scams
    text: >-
      People posing as plain-clothes police ask to see your cash, which real officers may not do.
      Offer to walk to a station. Some bars inflate bills, so do not run a tab.
  - topic: Floods
    text: >-
      Flooding can close roads and railways, as it did in the Moravian-Silesian region in September
      2024.
  - topic: Terrorism
    text: An indiscriminate attack in a public place is possible.
crime: >-
  Gangs jostle passengers on tram 22, routes from the airport, Prague's main station and the Můstek
  and Muzeum metro stops. The police station at Jungmannovo náměstí 9 helps foreigners around the
  clock. Car break-ins are common in cities.
civilUnrest: Protests are regular and can be called at short notice, but have been peaceful.
transport: >-
  Use a marked taxi or an app. Trams have priority even over pedestrians, so look before crossing
  the rails. Drivers need an electronic motorway vignette and, from November to March, winter tyres.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Use surnames and academic titles, and be punctual.
    - First meetings are reserved, and detail persuades more than enthusiasm.
    - Avoid Friday afternoons, when many people leave for the country.
  social:
    - Describe the country as Central European, not Eastern European.
    - >-
      Say "dobrý den" on entering a shop or lift, and remove your shoes in homes.
    - Tip about 10 per cent by stating the total as you pay.
