sources:
  canada: 2026-09-12
  uk: 2025-04-10
  us: 2025-09-22
summary: >-
  Antarctica has no public telephones, no consulates and very little rescue capacity. Go only with a
  scientific programme or an established operator, because research stations cannot look after
  outside visitors.
threats:
  - topic: Extreme weather
    text: >-
      Frostbite, sun damage to the eyes and coastal winds above 100 km/h are the main dangers. From
      March to September the temperature can reach -60°C and tours stop.
  - topic: Isolation
    text: >-
      Help may be very slow to arrive, and independent parties must support themselves for the whole
      journey. The nearest US missions are in Argentina, Chile, South Africa, Australia and New
      Zealand.
  - topic: Permits
    text: >-
      The Madrid Protocol makes the continent a nature reserve. Your own country's law may require a
      permit for what you plan to do there.
transport: >-
  Access is by organised expedition in the southern summer. The British Antarctic Territory cannot
  be reached in winter.
etiquette:
  business:
    - Arrange any station visit well ahead and reconfirm before you arrive.
    - The station or expedition leader has the last word on safety and movement.
    - Stations keep different time zones, so agree which one a schedule uses.
  social:
    - Keep your distance from wildlife and never feed it.
    - Clean boots and clothing between landings, and take all waste away.
    - Leave outdoor boots at the door of a station and share the chores if you stay.
