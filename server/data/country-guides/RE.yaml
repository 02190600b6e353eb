sources:
  canada: 2026-07-29
  uk: 2026-10-22
summary: >-
  Réunion is a French overseas department with little crime and good roads. The main risks are
  natural: cyclones, an active volcano and sharks.
threats:
  - topic: Cyclones
    text: >-
      Storms are most likely from December to April. Follow the French weather service's warnings
      and keep onward flights flexible.
  - topic: Sharks
    text: >-
      Attacks have killed people, and water sports are banned along dangerous stretches of coast.
      Enter the sea only in supervised zones and obey the flags.
  - topic: Volcano and earthquakes
    text: >-
      Piton de la Fournaise is active and under constant watch. The island can also have
      earthquakes.
crime: Violence is rare. Take ordinary care against pickpockets and bag snatchers.
civilUnrest: >-
  Protests and spells of unrest are occasional. Check local news before a drive across the island.
transport: >-
  One main road circles the coast, and heavy rain can jam or close it. Mountain roads are narrow and
  best driven by day. Buses and taxis are safe, but taxis cost a lot, so settle the fare first.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - Meetings and contracts are in French, and English is not widely spoken.
    - Use Monsieur or Madame and vous until your host suggests otherwise.
    - >-
      Offices close on French public holidays and on 20 December, which marks the abolition of
      slavery.
  social:
    - Say bonjour when you enter a shop or office.
    - >-
      Réunion is part of France, so call the mainland l'Hexagone or la métropole.
    - Remove your shoes at Tamil temples and mosques.
