sources:
  canada: 2026-09-16
  uk: 2026-10-12
  us: 2025-04-29
summary: >-
  Most business in Solomon Islands is done in Honiara, where foreigners have been robbed and
  political protests can quickly turn violent. Police are slow to respond, and clinics outside the
  capital are poorly supplied.
threats:
  - topic: Natural hazards
    text: >-
      Cyclones and floods from November to May wash out bridges. Earthquakes can strike at any time,
      and tsunami warnings go out by radio.
  - topic: Unexploded ordnance
    text: >-
      Second World War munitions remain at Hell's Point, on the ridges above Honiara, and on Tulagi,
      New Georgia and the Russell Islands. Ask locally before any site visit.
  - topic: Local laws
    text: >-
      Same-sex relations can be punished with prison. Swearing at someone is an offence and can
      bring a large compensation claim.
  - topic: Crocodiles and sharks
    text: >-
      Saltwater crocodiles have been seen off beaches near Honiara, and there are no warning signs.
crime: >-
  Theft is common around Honiara's central market and beaches, and crime rises before Christmas.
  Robberies, carjackings and sexual assaults have occurred around White River, Burns Creek, Sun
  Valley, the Lungga and Mataniko bridges and the airport district of Henderson. Do not walk after
  dark.
civilUnrest: >-
  Trouble is likeliest in Honiara and on Malaita, especially around elections and sittings of
  Parliament. Lockdowns can follow with almost no notice.
transport: >-
  Book a marked taxi through your hotel and skip the minibuses. Roads are potholed and unlit, with
  few paved beyond Honiara. Ferries are often overloaded, so bring a lifejacket.
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '111'
  - service: Fire
    number: '988'
etiquette:
  business:
    - English is used in offices and Pijin in daily life.
    - Most land is held by custom, so a project needs the consent of landowners and chiefs.
    - Meetings often start late, and obligations to wantok, or kin, influence decisions.
  social:
    - Cover shoulders and knees away from the beach.
    - Ask before entering a village, beach or tabu site, and expect a kastom fee.
    - Keep Sunday free, and Saturday in Seventh-day Adventist communities.
