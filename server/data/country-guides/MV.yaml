sources:
  canada: 2026-08-21
  uk: 2026-08-12
  us: 2025-10-06
summary: >-
  Islamic law shapes daily life in Malé and on other inhabited islands, and much that is allowed at
  resorts is illegal there. Terrorist attacks are possible, and help can be slow to reach remote
  islands.
threats:
  - topic: Terrorism
    text: >-
      Hotels, resorts, markets and other places used by foreigners could be attacked with little
      warning. Three foreigners were stabbed in Hulhumalé in 2020, and a bomb wounded a politician
      and bystanders in Malé in 2021.
  - topic: Local laws
    text: >-
      Do not bring in alcohol, vapes or non-Islamic religious material. Drug offences can mean life
      in prison or the death penalty, and same-sex relations and public worship of other faiths are
      crimes.
  - topic: Flooding
    text: Monsoon downpours can swamp low-lying islands, and tsunamis are possible.
crime: >-
  Resorts see only occasional petty theft. Gang violence, including knife attacks, occurs mainly in
  Malé and Hulhumalé.
civilUnrest: Political protests are held from time to time in Malé.
transport: >-
  Most journeys between islands are by boat or seaplane; ask about a boat's registration and safety
  record. Disruption in the Middle East can affect connecting flights.
emergencyNumbers:
  - service: Police
    number: '119'
  - service: Ambulance
    number: '102'
  - service: Fire
    number: '118'
etiquette:
  business:
    - >-
      The working week is Sunday to Thursday, and government offices finish early in the afternoon.
    - English is widely used; plan meetings around prayer times.
    - Wait for someone of the opposite sex to offer a handshake.
  social:
    - Cover shoulders and knees outside resorts.
    - Never take alcohol off a resort island.
    - In Ramadan, do not eat, drink or smoke in public by day.
