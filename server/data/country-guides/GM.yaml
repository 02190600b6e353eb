sources:
  canada: 2025-12-15
  uk: 2026-07-07
  us: 2026-01-15
summary: >-
  Petty theft, touts and requests for bribes are the everyday problems in The Gambia. Medical care
  is poor, power cuts occur and the economy runs on cash. There is no national emergency number,
  so get direct numbers for the nearest police station and clinic from your host.
threats:
  - topic: Local laws
    text: >-
      Same-sex relationships carry long prison terms, and drug entrapment by officials is not
      unusual. Detainees are often held beyond the 72-hour legal limit.
  - topic: Southern border
    text: >-
      Separatists in Senegal's Casamance region have fought near the frontier, and travellers have
      been attacked on the road from Ziguinchor. Use main roads by day.
  - topic: Flooding
    text: Rain from June to October can make roads impassable.
crime: >-
  Pickpockets work markets and ferries, and valuables disappear from hotel rooms and cars. Decline
  the self-appointed guides known as bumsters, who demand money afterwards. Do not walk alone on
  beaches or after dark.
transport: >-
  Roads are potholed and unlit, with frequent checkpoints at which you must stop. The Banjul to
  Barra ferry is often overloaded and has run aground, and wooden pirogues are unsafe.
etiquette:
  business:
    - English is official, but open with salaam aleikum and ask after the family.
    - Friday is a short working day because of prayers.
    - Senior people decide, and prefer to do so face to face.
  social:
    - Use your right hand for eating and for passing things.
    - Dress modestly away from the beach hotels.
    - Attaya green tea is served slowly in three rounds.
