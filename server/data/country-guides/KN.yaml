sources:
  canada: 2026-09-15
  uk: 2026-01-05
summary: >-
  Most visits to Saint Kitts and Nevis are uneventful, although serious crime does occur.
  Hurricanes threaten from June to November. Visitors must obtain an Electronic Travel
  Authorisation before they leave home.
threats:
  - topic: Natural hazards
    text: >-
      Besides hurricanes, the islands have earthquakes, and Mount Liamuiga is a potentially active
      volcano.
  - topic: Local laws
    text: >-
      Wearing camouflage can bring a fine and prison. Cannabis use requires a licence, and other
      drug offences carry long sentences.
crime: >-
  There have been murders, armed robberies and sexual assaults. Keep valuables in the hotel safe
  and avoid isolated places after dark.
transport: >-
  Licensed taxis have yellow plates marked T or TA and no meters, so settle the fare and currency
  first. Roads are poorly lit, and you must buy a local permit to drive.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '911'
  - service: Fire
    number: '333'
etiquette:
  business:
    - >-
      Nevis has its own administration and financial regulator, so check which island's rules
      apply.
    - Wear smart, lightweight clothes and use surnames at first.
    - Business slows for the Sugar Mas carnival around New Year.
  social:
    - The people are Kittitians and Nevisians, and value the distinction.
    - Begin every exchange with good morning or good afternoon.
    - Beachwear is out of place in Basseterre and Charlestown.
