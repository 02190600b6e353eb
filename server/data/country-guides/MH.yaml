sources:
  canada: 2026-07-29
  uk: 2026-03-19
summary: >-
  The Marshall Islands have little crime but few services, with a handful of hotels on Majuro and
  Ebeye. Your phone may not roam, so plan to buy a local SIM card.
threats:
  - topic: Storms and drought
    text: >-
      Rain is heaviest from July to November and can flood roads. Typhoons and severe droughts are
      rare but disrupt essential services.
crime: Break-ins and non-violent theft are the main offences.
transport: >-
  Shared taxis and minivans run along Majuro's single paved road, which has few signs and no traffic
  lights.
emergencyNumbers:
  - service: Police
    number: '625 8666'
  - service: Ambulance
    number: '625 4142'
etiquette:
  business:
    - English is used in government, and an island shirt is normal office wear.
    - >-
      Land is held by custom, so projects need the support of the iroij (chiefs) and landowners.
    - Allow for late starts and indirect answers.
  social:
    - Greet people with Iakwe.
    - Women usually cover shoulders and knees.
    - Treat the US nuclear tests at Bikini and Enewetak as a painful, current subject.
