sources:
  canada: 2026-07-29
  uk: 2026-06-02
  us: 2024-10-01
summary: >-
  Theft and occasional armed robbery are the main risks in Brazzaville and Pointe-Noire. The
  Republic of the Congo has no central emergency number, so carry contacts for a clinic and your
  host. Militias make the far northern border unsafe.
threats:
  - topic: Armed groups
    text: >-
      A 2017 ceasefire has held in the Pool department, but armed men remain and clashes could
      resume, particularly around elections.
  - topic: Local laws
    text: >-
      Police can detain you for lacking ID, so carry a colour copy of your passport and entry stamp.
      Photographing ports, stations, airports or official buildings is illegal.
  - topic: Power cuts
    text: Outages affect the whole country, and most buildings have no generator.
crime: >-
  Pickpockets and burglars target foreigners in both main cities, and armed robbers work outlying
  districts at night. In Pointe-Noire, use only the beach beside your hotel. Vehicles are most at
  risk in Pool and Mouyondzi.
civilUnrest: >-
  Occasional demonstrations in Brazzaville, Pointe-Noire and Pool have led to deaths in the past.
transport: >-
  Official taxis are green and white in the capital, and Pointe-Noire's are blue and white. Avoid
  buses and trains. The RN1 and RN2 are paved, but other routes need a four-wheel drive and
  daylight. The ferry to Kinshasa requires a visa for the other side.
regionalWarnings:
  - area: Likouala within 50 km of the Central African Republic
    reason: cross-border violence and crime
    score: 4
    governments: [uk]
  - area: Within 50 km of the Central African Republic
    reason: gangs and militias
    score: 3
    governments: [canada]
emergencyNumbers:
  - service: Police
    number: '06 665 4804'
etiquette:
  business:
    - French is essential, and little English is spoken outside the oil industry.
    - Ministries are in Brazzaville, while oil and shipping firms are in Pointe-Noire.
    - Wear a good suit, as elegance is noticed and respected.
  social:
    - Say Congo-Brazzaville to distinguish the country from its larger neighbour.
    - >-
      "Mbote" is a friendly greeting.
    - Avoid discussing the president or the civil wars.
