sources:
  canada: 2026-07-29
  uk: 2026-07-14
summary: >-
  Gibraltar is a British Overseas Territory with very little crime. A UK and EU agreement has
  applied provisionally since July 2026 and changed the entry rules, so check them before you
  travel.
threats:
  - topic: Terrorism
    text: There has been no recent attack, and the local threat rating is moderate.
  - topic: Fire and drought
    text: Summers are long and dry, which can bring fires and water shortages.
crime: >-
  Street crime is rare. People have been mugged at night while walking to or from La Línea in Spain,
  so make that walk only by day.
transport: >-
  Traffic keeps to the right, unlike in the UK. Streets are very narrow, and the general limit is 50
  km/h.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English is the language of business, although many people switch into Spanish.
    - Finance, insurance and law firms follow British office manners.
    - Many offices keep shorter hours in summer.
  social:
    - >-
      Gibraltarians are proudly British, and Spain's claim is a sore subject.
    - Do not feed or touch the macaques.
    - Bank of England notes are accepted, but Gibraltar notes are hard to spend in the UK.
