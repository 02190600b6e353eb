sources:
  canada: 2026-07-29
  uk: 2026-09-15
  us: 2025-03-12
summary: >-
  Crime is low in Georgia, but political protests have been a daily event in central Tbilisi and
  have sometimes been put down by force. Russia occupies Abkhazia and South Ossetia; stay away
  from both and from their poorly marked boundaries.
threats:
  - topic: Occupied regions
    text: >-
      Russian guards detain people who cross the boundary lines, even by accident. Entering
      Georgia from Russia through either region is illegal, as is trading with them without a
      licence.
  - topic: Landmines
    text: >-
      Unexploded munitions lie along the boundary lines and near the Red Bridge crossing to
      Azerbaijan.
  - topic: Local laws
    text: >-
      Some everyday medicines are controlled, so declare what you carry and bring the
      prescriptions. Promoting same-sex relationships is an offence, and LGBT people have been
      attacked.
  - topic: Natural hazards
    text: Small earthquakes are frequent. Rain from April to July causes floods and landslides.
crime: >-
  Pickpockets work crowds and the Tbilisi metro. In a common scam, someone met online takes you to
  a bar where you are made to pay a huge bill. Drink spiking has been reported.
civilUnrest: >-
  Rallies centre on Parliament on Rustaveli Avenue in Tbilisi and tend to spread on Saturday
  nights and political anniversaries. Other cities see them too. Police make arrests, so do not
  stop to watch.
transport: >-
  Driving is fast and erratic, and fatal crashes are frequent. Book taxis by app, avoid marshrutka
  minibuses and keep off badly lit rural roads at night.
regionalWarnings:
  - area: Abkhazia and South Ossetia
    reason: military occupation, crime and landmines
    score: 4
    governments: [canada, uk, us]
  - area: >-
      Within 5 km of the boundary lines of Abkhazia and South Ossetia, except the E60 highway
    reason: risk of detention and landmines
    score: 4
    governments: [canada]
  - area: Land directly beside the boundary lines of Abkhazia and South Ossetia
    reason: unmarked boundaries and unexploded weapons
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Address people as Batono (men) or Kalbatono (women) with the first name.
    - Try English before Russian, which some people would rather not speak.
    - Meetings rarely start before 10 am, and personal trust counts for a lot.
  social:
    - At a supra feast the tamada leads the toasts, so wait for each before drinking.
    - Hosts will insist on paying for a guest.
    - Women cover their heads in Orthodox churches, and men wear long trousers.
