sources:
  canada: 2026-09-15
  uk: 2026-09-23
  us: 2026-04-14
summary: >-
  Hungary is generally safe, with pickpocketing and bar scams in Budapest the usual problems.
  Carry your passport, because police do not accept a copy. Any alcohol at all is illegal when
  driving.
threats:
  - topic: Bar scams
    text: >-
      Friendly strangers or taxi drivers on commission steer visitors to venues that charge
      enormous sums, then march them to a cash machine. Check prices before ordering and watch
      your drink.
  - topic: Flooding
    text: >-
      The upper Tisza floods most springs, between March and May, and the Danube does so from time
      to time.
crime: >-
  Bags and wallets are stolen on busy public transport and in markets and stations. Passports are
  taken on trains from Budapest to Vienna and Bratislava. Motorway thieves trick drivers into
  pulling over.
civilUnrest: >-
  Political rallies are usual on the national holidays of 15 March and 23 October. A few have
  turned violent.
transport: >-
  Public transport is reliable, but inspectors fine anyone with an unvalidated ticket. Order taxis
  from a dispatcher to avoid overcharging. Toll roads need an electronic vignette.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - In Hungarian the family name comes first, so check which is which on a card.
    - Be punctual and use academic titles.
    - Expect detailed negotiation and a thorough written contract.
  social:
    - Some Hungarians still avoid clinking beer glasses.
    - Call the region Central Europe, and be careful with party politics and the Trianon treaty.
    - Tip about 10 per cent unless a service charge is on the bill.
