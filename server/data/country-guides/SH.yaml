sources:
  uk: 2026-09-10
summary: >-
  St Helena, Ascension and Tristan da Cunha are remote British islands with little crime. Isolation
  is the main risk: connections are few and often delayed, and there are no cash machines. The
  island governments handle emergency help.
threats:
  - topic: Access to money
    text: >-
      Few businesses take cards, so bring pounds sterling. The Bank of St Helena advances cash
      against a card on St Helena and Ascension.
  - topic: Sea conditions
    text: >-
      Ascension has strong currents, heavy swells and a risk of shark attack even in shallow water.
      Landing on Tristan da Cunha means a small-boat transfer that is risky in rough seas.
  - topic: Local laws
    text: >-
      Public drinking is banned in Jamestown. Parts of Ascension are off limits, and killing one of
      its protected land crabs carries a heavy fine.
crime: All three islands have little crime.
transport: >-
  Airlink flies from Johannesburg to St Helena about once a week, so buy flexible onward tickets.
  Ascension has a monthly charter and a twice-weekly military flight from the UK. Tristan da Cunha
  is up to a week by ship from Cape Town, with only a handful of sailings a year.
emergencyNumbers:
  - service: All emergencies (St Helena and Ascension)
    number: '999'
  - service: Police (Tristan da Cunha)
    number: '5111'
  - service: Ambulance (Tristan da Cunha)
    number: '5000'
etiquette:
  business:
    - Arrange meetings well ahead to fit the flight or ship schedule.
    - Dress is smart casual, and first names are soon used.
    - Most people know each other, so keep commercial matters discreet.
  social:
    - St Helenians call themselves Saints.
    - Wave to passing drivers and greet people in the street.
    - >-
      On St Helena's single-track roads, give way to traffic coming uphill.
