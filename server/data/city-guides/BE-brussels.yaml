geonamesId: 2800866
overview: >-
  Brussels hosts the EU institutions and NATO. Summits, strikes and marches often disrupt it, and
  security against terrorism is high.
businessDistricts: >-
  The European Quarter surrounds Schuman and Place du Luxembourg. Companies cluster on Avenue
  Louise, in the Northern Quarter and near the airport at Diegem.
areasToAvoid: >-
  Take care around Midi and Nord stations, particularly at night. Drug-related shootings have
  affected parts of Anderlecht, Saint-Gilles and Molenbeek.
crime: >-
  Thieves work the three main stations, the metro, the Grand-Place and Schuman. Keep laptops with
  you instead of on train racks, and bags off car seats.
protestSites: >-
  Protests gather at Schuman and Place du Luxembourg. Union marches usually run from Nord to Midi
  station, and farmers' tractors sometimes block Rue de la Loi.
airportTransfer: >-
  Trains from Brussels Airport reach Central station in about 20 minutes. Charleroi airport is an
  hour away by coach. National strikes can cancel flights at both.
transport: >-
  The STIB metro, trams and buses take contactless cards. Use ranks or an app for taxis, and expect
  closures around Schuman during EU summits.
seasons: >-
  Rain is likely in any month, and occasional snow or gales delay trains. The EU district largely
  shuts in August.
