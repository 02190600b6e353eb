sources:
  canada: 2026-09-25
  us: 2026-09-08
summary: >-
  Phone theft in London and occasional transport strikes are the usual problems for a business
  visitor. The authorities consider the terrorist threat severe. Check whether you need an
  Electronic Travel Authorisation, which has been strictly enforced since February 2026.
threats:
  - topic: Terrorism
    text: >-
      Knife, vehicle and bomb attacks have struck public places, mostly in London. In Northern
      Ireland, dissident groups aim mainly at the police and army.
  - topic: Severe weather
    text: >-
      Storms, fog, snow and river floods disrupt travel. Many buildings are not equipped for the
      increasingly frequent heatwaves.
  - topic: Local laws
    text: Pepper spray and certain knives are illegal, and bringing them in can lead to prison.
crime: >-
  Thieves snatch phones in busy streets and lift bags in pubs, cafés and stations. Muggings and
  knife crime occur in the larger cities. Check cash machines for skimming devices.
civilUnrest: >-
  Some protests have led to rioting and looting. In Northern Ireland, tension can rise during the
  marching season from April to August, peaking before 12 July.
transport: >-
  Trains and buses reach most places, but check for strikes. Use only licensed taxis or private
  hire cars, as passengers in unlicensed ones have been robbed and assaulted. Traffic keeps left,
  so look both ways before crossing.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - Be punctual, and expect first names after a few minutes of small talk.
    - Criticism is understated, so a mild reservation may be a firm no.
    - Do not say England when you mean Scotland, Wales or Northern Ireland.
  social:
    - Always join the queue.
    - In a pub, order at the bar and take your turn to buy a round.
    - Tip 10 to 15 per cent in restaurants unless service is already on the bill.
