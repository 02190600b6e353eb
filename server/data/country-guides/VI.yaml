sources:
  canada: 2026-09-15
  uk: 2026-08-18
summary: >-
  The US Virgin Islands are an American territory where hurricanes and frequent power and water cuts
  are the likeliest disruptions. The UK covers them in its advice for the United States.
threats:
  - topic: Hurricanes
    text: Atlantic storms are most likely from June to November and can halt flights.
  - topic: Power and water cuts
    text: >-
      Outages can affect phones, banks, medical care and air travel. Ask whether your hotel has its
      own supply.
  - topic: Earthquakes and wildfires
    text: The islands are exposed to quakes and tsunamis, and hot, dry spells bring fires.
crime: >-
  Both petty and violent crime occur. Keep away from empty beaches and streets, particularly at
  night.
transport: >-
  Private taxis are easy to find, and shared open-air safari taxis serve St Thomas and St John.
  Traffic keeps left. Do not hire a scooter, since crashes are frequent and often fatal.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Business follows US practice at a gentler pace, with surnames at first.
    - Smart casual is usual, with a jacket for courts and government.
    - Check local holidays, including Transfer Day on 31 March and Emancipation Day on 3 July.
  social:
    - Greet people before asking for anything. After dark, good night means hello.
    - Wear a shirt or cover-up in town.
    - Tip 15 to 20%, as on the US mainland.
