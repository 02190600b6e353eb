sources:
  canada: 2026-07-29
  uk: 2026-10-23
  us: 2025-12-09
summary: >-
  Seychelles is generally safe, and opportunistic theft is the main concern. Mahé's steep, narrow
  roads need care, and drug penalties are severe.
threats:
  - topic: Drug laws
    text: >-
      Even possession can bring a life sentence, and transit baggage is scanned. Bail is unlikely
      and a case may take over a year to be heard.
  - topic: Storms
    text: Torrential rain and high winds from December to March disrupt roads and boats.
  - topic: Piracy
    text: >-
      Attacks have declined but remain possible at sea towards Somalia. Voyages to outer islands
      such as Aldabra need the maritime authority's approval.
crime: >-
  Thieves target parked cars, guest houses, beaches and trails, usually without violence. Be more
  alert in Beau Vallon, at Côte d'Or and in Victoria's back streets, and watch for card fraud.
civilUnrest: Demonstrations are uncommon.
transport: >-
  Roads on Mahé have hairpins, unguarded drops and open drains, and drink-driving is widespread.
  Taxis are good, but agree a fare if there is no meter. Most buses stop at 8pm.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English is the language of government and contracts; Creole and French are also official.
    - An open-necked shirt or light dress suits most meetings.
    - The business community is small, so speak discreetly about other firms.
  social:
    - Greet people with bonzour before asking for anything.
    - Keep beachwear out of Victoria and churches.
    - Bills often include service, so a further tip is optional.
