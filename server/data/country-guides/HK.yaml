sources:
  canada: 2026-09-22
  uk: 2026-04-01
  us: 2026-09-03
summary: >-
  Hong Kong has little violent crime and excellent transport. The main risk is legal: its national
  security laws are broad, apply to foreigners and cover things said or done abroad. Consider what
  is on your phone and laptop before you go, even in transit.
threats:
  - topic: National security laws
    text: >-
      A post or statement that criticises the local government or Beijing can be prosecuted, as
      can disclosing loosely defined state secrets. Penalties reach life imprisonment, and some
      suspects can be sent to the mainland.
  - topic: Device searches
    text: >-
      Communications may be monitored. Refusing to give a password during a national security
      investigation is itself a crime.
  - topic: Dual nationality
    text: >-
      Anyone regarded as a Chinese citizen may be denied foreign consular help, whichever passport
      they arrived on.
  - topic: Typhoons
    text: >-
      Storms occur from about April to November. Signal 8 closes public offices and transport.
  - topic: Banned goods
    text: >-
      CBD products are illegal drugs. Vapes and heated tobacco may not be brought in or carried in
      public.
crime: >-
  Pickpockets work markets, shopping streets and attractions. Foreigners have had drinks spiked
  before being robbed or defrauded, particularly in Wan Chai.
civilUnrest: >-
  Protests have been rare since the clashes of 2019 and 2020. Any that lacks official approval is
  illegal, so move away from one.
transport: >-
  Public transport is safe and dependable. Many taxi drivers speak little English, so carry your
  destination in Chinese characters.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - Offer and receive business cards with both hands.
    - >-
      Be punctual, greet the most senior person first and never embarrass anyone in front of
      colleagues.
    - Avoid the days around Lunar New Year.
  social:
    - Do not give clocks or sets of four, which are linked with death.
    - Pour tea for others before yourself.
    - Do not press anyone for political opinions.
