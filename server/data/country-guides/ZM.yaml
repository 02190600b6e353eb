sources:
  canada: 2026-08-21
  uk: 2026-06-01
summary: >-
  Zambia's cities are generally safe by day, and road crashes and night-time crime are the main
  risks. Drought has cut hydropower, so expect long blackouts and water rationing.
threats:
  - topic: Border areas
    text: >-
      Mines may remain within 20 km of Angola, Mozambique and the Democratic Republic of the Congo.
      The Congolese border is unmarked and has more crime, so use official crossings.
  - topic: Polluted water
    text: >-
      A mine spill in February 2025 put heavy metals into the Mwambashi Stream and Kafue River.
      Avoid their water and fish, since boiling does not help.
  - topic: Local laws
    text: >-
      Exporting gemstones or metals needs a mining ministry permit. Same-sex relations can bring
      life in prison, and photographing official buildings can get you arrested.
crime: >-
  Theft is common, and violent crime is concentrated in Lusaka and the Copperbelt after dark.
  Carjackers strike at gates and in slow traffic. Drinks have been spiked in Lusaka's bars.
civilUnrest: >-
  Protests are occasional, mostly around elections, and can turn violent. Do not try to drive
  through a protesters' barricade.
transport: >-
  Use cars arranged by your hotel, and avoid minibuses and night drives between towns. Fatal crashes
  are frequent on the Great East, Great North and Kafue roads, and an ambulance is unlikely to come.
  Floods damage roads from November to April.
emergencyNumbers:
  - service: Police
    number: '991'
  - service: Ambulance
    number: '992'
  - service: Fire
    number: '993'
etiquette:
  business:
    - English is the business language, and titles and surnames are expected.
    - Exchange greetings at length before raising the subject of the meeting.
    - People avoid a direct no, so listen for hesitation.
  social:
    - Wash your hands before a meal, and eat nshima with the right one.
    - >-
      Bring a gift when visiting a chief, and follow your host's lead.
    - Dress modestly, especially in rural areas.
