geonamesId: 2673730
overview: >-
  Stockholm is Sweden's capital and its centre for finance and technology. It is safe, English is
  spoken everywhere, and many businesses take no cash.
businessDistricts: >-
  Banks and hotels are in Norrmalm, near Central Station, and around Stureplan in Östermalm.
  Technology firms are also in Kista, Solna and Södermalm.
areasToAvoid: >-
  Gang shootings and explosions happen mostly in outer suburbs that visitors have little reason to
  enter. Take care around Sergels torg and Central Station late at night.
crime: >-
  Thieves lift bags in hotel lobbies and breakfast rooms, and pickpockets work Gamla Stan and
  T-Centralen. Report an unattended package and do not touch it.
protestSites: >-
  Rallies gather at Sergels torg, at Mynttorget beside Parliament, and at Medborgarplatsen and
  Odenplan. They are usually peaceful.
airportTransfer: >-
  The Arlanda Express reaches Central Station in about 20 minutes. For a taxi, choose an established
  firm such as Taxi Stockholm and agree a fixed fare.
transport: >-
  The metro, trams and buses accept contactless cards. Taxi fares are unregulated, so read the
  yellow price label in the window, or use Uber or Bolt.
seasons: >-
  Winter days are very short, and snow and ice can delay trains and flights from December to March.
  Many offices are empty in July.
