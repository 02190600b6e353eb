sources:
  canada: 2026-09-09
  uk: 2026-09-04
  us: 2026-06-04
summary: >-
  Kigali is orderly and has fairly little crime. The danger lies on the western border, where
  fighting in the Democratic Republic of the Congo (DRC) has spilled over. Because of an Ebola
  outbreak there, entry is restricted for foreigners who were in the DRC in the previous 21 days.
threats:
  - topic: Border conflict
    text: >-
      Shells have landed in Rubavu district, and gunmen have attacked a bus in Nyungwe Forest. The
      crossings to Goma and Bukavu are shut to most travellers, and Burundi closed its border in
      January 2024.
  - topic: Local laws
    text: >-
      Plastic bags and vapes are confiscated on arrival. Drones need a permit, and straying into one
      of Kigali's poorly signed military zones can lead to arrest.
  - topic: Natural hazards
    text: >-
      Floods and landslides come with the rains of February to May and September to December.
      Nyiragongo volcano, across the border near Goma, threatens the north-west.
crime: >-
  Bag snatching, mugging and burglary happen in Kigali, though violence is rare. Book a car for
  evening journeys and keep its doors locked.
civilUnrest: A demonstration is lawful only with a permit. Stay away from any that you see.
transport: >-
  Main roads are good and lined with speed cameras, but many are unlit at night. Choose licensed car
  taxis over motorbikes and minibuses. Most services stop from 7am to 11am on the last Saturday of
  the month for Umuganda community work.
regionalWarnings:
  - area: Within 10 km of the border with the Democratic Republic of the Congo
    reason: armed clashes that may cross the border
    score: 4
    governments: [us]
  - area: >-
      Rusizi district within 10 km of the border with the Democratic Republic of the Congo,
      including Kamembe Airport and Rwanda's Lake Kivu islands
    reason: fighting close to the border
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '112'
  - service: Fire
    number: '111'
etiquette:
  business:
    - Arrive on time and dress formally, especially for government meetings.
    - English is the main business language, and many older people also speak French.
    - Avoid scheduling events in the week of genocide commemoration that begins on 7 April.
  social:
    - Never ask whether someone is Hutu or Tutsi.
    - Greet each person in turn; muraho is hello in Kinyarwanda.
    - Eating in the street and dropping litter are frowned upon.
