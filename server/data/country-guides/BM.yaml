sources:
  canada: 2026-09-15
  uk: 2025-11-01
summary: >-
  Bermuda has moderate crime and a high rate of scooter accidents. Visitors cannot hire ordinary
  cars, so plan on taxis. As a British Overseas Territory it has no British embassy, and the local
  government handles emergencies.
threats:
  - topic: Hurricanes
    text: >-
      Storms are possible from June to November. Follow the Bermuda Weather Service and the
      Emergency Measures Organisation.
  - topic: Local laws
    text: >-
      Being caught with cannabis can keep you on the island for months while the case is heard.
      Ammunition, even an empty magazine, is banned, as is drinking in public outside licensed
      premises.
crime: >-
  Thieves on motorbikes snatch bags, and items vanish from rental scooters and unlocked hotel rooms.
  Muggings and gang shootings also occur, so avoid quiet, unlit streets at night.
transport: >-
  The choices are taxis, buses, scooters and two-seat electric minicars. Roads are narrow and
  winding, and fatal motorbike crashes are frequent despite the 35 km/h limit. Pavements are rare
  outside town.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - >-
      Hamilton's insurance and legal firms are punctual and fairly formal.
    - >-
      Bermuda shorts with long socks, a blazer and a tie count as proper business dress for men.
    - >-
      The island closes for the two-day Cup Match cricket holiday in late July or early August.
  social:
    - It is rude to ask for anything before saying good morning or good afternoon.
    - Bermuda is in the North Atlantic, so do not call it Caribbean.
    - Most restaurants add a gratuity to the bill.
