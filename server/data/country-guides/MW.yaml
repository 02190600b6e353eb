sources:
  canada: 2026-08-06
  uk: 2026-07-03
  us: 2026-05-13
summary: >-
  Robbery and burglary are concerns in Lilongwe and Blantyre, and Malawi's roads have a high death
  rate. Fuel often runs out. Emergency lines are unreliable, so ask your hotel for local numbers.
threats:
  - topic: Floods and cyclones
    text: Rain from November to April causes landslides and can cut off whole districts.
  - topic: Kidnapping
    text: >-
      Abductions for ransom are occasional, with business people and the wealthy most exposed.
      British nationals have been among the victims.
  - topic: Local laws
    text: >-
      Buying uncut gemstones is an offence, and foreign currency must be declared on entry and exit.
      Same-sex activity is illegal.
crime: >-
  Most thefts from visitors happen around the main bus stations. Violent break-ins have increased in
  Lilongwe, Blantyre and Limbe, and travellers have been attacked in Mulanje. Avoid walking after
  dark or accepting food from strangers.
civilUnrest: >-
  Political and economic grievances prompt demonstrations, particularly around elections. Police
  often use tear gas, and roads may be blocked.
transport: >-
  Large intercity coaches are safer than the overloaded minibuses. Avoid driving at night, when
  unlit vehicles, cyclists and animals share the road. Carry ID for the frequent police roadblocks.
emergencyNumbers:
  - service: Police
    number: '997'
  - service: Ambulance
    number: '998'
  - service: Fire
    number: '999'
etiquette:
  business:
    - English is the working language; use titles and surnames.
    - Greet each person and ask how they are before coming to the point.
    - Criticism is best given gently and in private.
  social:
    - Zikomo, Chichewa for thank you, also serves as excuse me.
    - Supporting your right forearm with the left hand during a handshake shows respect.
    - Dress conservatively, with knees covered in villages.
