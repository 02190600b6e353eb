sources:
  canada: 2026-07-29
  uk: 2026-05-27
  us: 2025-12-10
summary: >-
  Crime is high in Monrovia and rises sharply after dark, when much of the city has no light.
  Police, hospitals and emergency lines cannot be relied on. Arrange a driver before you land, as
  Roberts International Airport is 56 km from town.
threats:
  - topic: Corruption
    text: >-
      Customs officers and police may ask for bribes. Requesting a signed receipt often ends the
      demand.
  - topic: Flooding
    text: >-
      Rain from May to November makes many unpaved roads impassable, even for four-wheel drives.
  - topic: Local laws
    text: >-
      Smuggling diamonds or gold carries a long prison term, and same-sex acts are a crime. Do not
      photograph ports, airports, bridges or military sites.
crime: >-
  Foreigners have been mugged in Mamba Point and Sinkor, the Monrovia districts where most visitors
  stay, and robbed in taxis. Thieves often carry knives or machetes and also work markets, beaches
  and nightclubs. Do not walk at night.
civilUnrest: >-
  Politics is broadly stable, but protests are regular and can form quickly. Some have ended in
  violence and tear gas.
transport: >-
  Outside Monrovia, travel by day with a hired driver and a second vehicle. The roads to Buchanan,
  Ganta and Bo Waterside are mostly paved, but few others are. Fuel often runs short, and crowds at
  a crash can turn hostile.
emergencyNumbers:
  - service: Police
    number: '+231 770 800 911'
etiquette:
  business:
    - >-
      English is the language of business, and titles such as Honourable and Doctor are used freely.
    - >-
      Ask after a person's health and family before starting on business.
    - Confirm appointments on the day and allow for a late start.
  social:
    - The Liberian handshake ends with a shared finger snap; let your host lead.
    - Carry small, clean US dollar notes, as few places take cards.
    - Do not ask people what they did during the civil wars.
