sources:
  canada: 2026-09-15
summary: >-
  Puerto Rico is a US territory where frequent power cuts and water shortages are the likeliest
  disruption. Check that your hotel has a generator.
threats:
  - topic: Power and water cuts
    text: >-
      Outages and rationing can affect hospitals, phones and card payments, and drinking water can
      be hard to find.
  - topic: Storms and floods
    text: Hurricanes and heavy rain cause floods and landslides that close roads.
  - topic: Earthquakes
    text: Tremors are frequent, and tsunamis are possible.
crime: Both petty theft and violent crime occur, so keep valuables out of sight.
transport: >-
  Public transport is sparse beyond greater San Juan, where traffic is heavy. Taxis charge fixed
  fares in the capital's tourist zones and use meters elsewhere. Mountain roads are narrow and badly
  surfaced.
etiquette:
  business:
    - Most executives speak English, but Spanish is the everyday language.
    - US commercial practice applies, with more time given to personal rapport.
    - The Christmas season slows business until mid-January.
  social:
    - Puerto Ricans are US citizens; do not speak of them as foreigners.
    - Statehood and independence divide opinion, so listen first.
    - Tip 15 to 20 per cent, as on the US mainland.
