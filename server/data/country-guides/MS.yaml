sources:
  canada: 2026-09-15
  uk: 2026-07-03
  us: 2026-07-06
summary: >-
  Montserrat is a quiet British Overseas Territory dominated by the Soufrière Hills volcano. The
  south, including the abandoned capital Plymouth, is an exclusion zone that you may enter only with
  a permit.
threats:
  - topic: Volcano
    text: >-
      There has been no major activity since February 2010, but ash and gas can still drift north
      and cancel flights. If you hear an alert, tune to Radio Montserrat on 88.3 or 95.5 FM.
  - topic: Hurricanes
    text: >-
      Storms are likeliest from June to November. Floods in the Belham Valley regularly cut off
      Isles Bay for about a day.
crime: There is little crime, and ordinary care of your belongings is enough.
transport: >-
  Flights are often changed or cancelled at short notice. Taxis have no meters, so fix the price
  first. Drivers need a temporary local licence, and ash can make roads slippery.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - >-
      Government offices and most businesses are in the north, around Brades and Little Bay.
    - Use titles and surnames at first, and dress neatly.
    - Word travels fast in so small a community, so be discreet.
  social:
    - Greet people you pass, and keep swimwear to the beach or pool.
    - Many families lost homes to the volcano; let them raise the subject.
    - >-
      Rooms fill for the St Patrick's festival in March.
