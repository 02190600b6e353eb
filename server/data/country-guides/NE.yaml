sources:
  canada: 2026-08-20
  uk: 2026-08-29
  us: 2026-07-08
summary: >-
  Terrorists and criminal gangs kidnap foreigners across Niger, including in Niamey. The army has
  ruled since July 2023, and gunfire was reported near Niamey airport in January, June and August
  2026. Consular help is very limited, so you need your own way out.
threats:
  - topic: Kidnapping
    text: >-
      Abductions of Westerners have increased, and gangs may sell hostages to terrorists. Agadez,
      Arlit, Tahoua, Tillabéri, Zinder and the Malian and Burkinabè borders are particularly
      dangerous.
  - topic: Terrorism
    text: >-
      JNIM, Islamic State and Boko Haram all operate here, and the risk of an attack in the capital
      is heightened. Many regions are under a state of emergency.
  - topic: Local laws
    text: >-
      Same-sex relationships carry five to ten years in prison. Do not photograph airports, official
      buildings or the Kennedy Bridge.
  - topic: Heat and floods
    text: >-
      Dry-season temperatures pass 40°C for days at a time, and flash floods occur from June to
      October.
crime: >-
  Thieves single out foreigners. In Niamey, muggings cluster around the Petit Marché, the National
  Museum and the Gaweye Hotel. Never walk across the river bridges.
civilUnrest: >-
  Violent demonstrations can start with little warning, and troops are concentrated around
  government buildings.
transport: >-
  Foreigners need permission and a military escort to leave Niamey, and attacks on main roads, some
  using mines, are increasing. Make the airport run in a convoy of two or more vehicles, and avoid
  moving after dark. Flights can change at short notice.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - >-
      French remains the working language of offices, while Hausa and Zarma are most widely spoken.
    - Do not hurry the opening questions about health and family.
    - Leave gaps for prayers, especially on Friday.
  social:
    - Wear loose clothes that cover arms and legs.
    - Let a person of the opposite sex decide whether to shake hands.
    - Avoid discussing the coup or relations with France.
