sources:
  canada: 2026-07-29
  uk: 2026-08-12
  us: 2026-02-24
summary: >-
  Guinea has been politically tense since the 2021 coup, and protests can turn deadly with little
  warning. Armed robbers often wear police or army uniforms. There are no public emergency
  services, so arrange a driver, a daytime airport pickup and medical evacuation cover.
threats:
  - topic: Gold and diamond fraud
    text: >-
      Fake export and certification deals are reported, and the trade draws gangs that use
      kidnapping and extortion. Gems need an export licence.
  - topic: Detention
    text: >-
      Foreigners have been held by the military for changing money in the street, and pre-trial
      detention lasts months. Same-sex acts and photographing strategic sites are illegal.
  - topic: Shortages and medical care
    text: >-
      Fuel, water and power often run short. Health care is limited, and locally sold medicines
      may be unsafe.
  - topic: Regional tension
    text: Border areas are militarised, and ethnic violence is a risk around Nzérékoré.
crime: >-
  Carjacking, mugging and armed burglary are serious problems in Conakry, especially at night and
  in the outer suburbs. Pickpockets work the Madina, Niger and Taouyah markets, and foreigners are
  targeted at the airport. Police sometimes extort cash.
civilUnrest: >-
  Demonstrations have been banned since 2022 but still break out over politics and power cuts.
  Security forces use tear gas and gunfire, and bystanders have died. Curfews and internet cuts
  can follow.
transport: >-
  Avoid shared taxis, motorbike taxis and buses. Outside Conakry, travel by day in a convoy of
  four-wheel drives, and expect demands for money at checkpoints. Roads flood from May to October.
emergencyNumbers:
  - service: Clinique Pasteur (Conakry)
    number: '+224 621 35 01 01'
  - service: Clinique Ambroise Paré (Conakry)
    number: '+224 631 40 10 40'
etiquette:
  business:
    - Meetings and contracts are in French, and few people speak English.
    - Address officials by their title and dress formally.
    - Reconfirm appointments on the day and keep Friday afternoon free.
  social:
    - Take time over greetings, asking about health and family.
    - Most Guineans are Muslim, so dress modestly and do not assume that hosts drink.
    - Avoid discussing ethnicity or the army.
