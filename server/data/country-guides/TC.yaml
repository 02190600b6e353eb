sources:
  canada: 2026-09-15
  uk: 2026-03-13
  us: 2026-07-07
summary: >-
  Gang shootings and robberies are a concern in the Turks and Caicos Islands, mainly on
  Providenciales. Search your bags before you fly, because one forgotten bullet can lead to a long
  prison sentence.
threats:
  - topic: Ammunition laws
    text: >-
      Travellers found with stray rounds at the airport have been held for weeks and can face 12
      years or more. A foreign licence or an airline declaration is no defence.
  - topic: Hurricanes
    text: Storms regularly reach the islands between June and November.
crime: >-
  Armed robberies, home invasions and sexual assaults occur on Providenciales and, less often, Grand
  Turk, while the other islands are quiet. Crime rises in December and January, and police can be
  slow. Keep your passport in a safe.
transport: >-
  There is no public transport. Use licensed taxis, which often charge per person, and never
  unmarked jitneys, whose drivers have assaulted passengers. Take care on Leeward Highway at night.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Use Mr, Mrs or Ms until invited to do otherwise.
    - Law and finance firms expect business dress, while smart casual suits other meetings.
    - >-
      Government is based on Grand Turk and most companies on Providenciales, so allow for a flight
      between them.
  social:
    - Open every exchange with good morning or good afternoon.
    - Sunday is a churchgoing day, and beachwear is out of place in town.
    - Tip about 15% unless service is on the bill.
