sources:
  canada: 2026-09-21
  uk: 2026-05-11
  us: 2026-05-15
summary: >-
  The army and the paramilitary Rapid Support Forces have been at war since April 2023, and nowhere
  in Sudan is safe. The British and US embassies are closed, hospitals and banks barely function,
  and emergency calls often go unanswered.
threats:
  - topic: Armed conflict
    text: >-
      The army holds the east and paramilitaries the west, with shifting front lines. Darfur,
      Kordofan and the capital area are the most volatile, and drones strike Khartoum and Port Sudan
      without warning.
  - topic: Kidnapping and detention
    text: >-
      Westerners have been abducted or unlawfully held. Aid workers and journalists are regarded as
      fair targets.
  - topic: Terrorism and mines
    text: >-
      Attempted attacks are likely, and hotels, transport hubs and aid offices are possible targets.
      Unexploded munitions remain where fighting has ended, including in Khartoum.
  - topic: Shortages
    text: >-
      Fuel, water, medicine and power are scarce, and phone networks go down for long periods.
      Foreign cards do not work, so you need US dollar notes from 2006 or later.
  - topic: Local laws
    text: >-
      Sharia applies. Photography needs a permit, satellite phones may need a licence, and alcohol
      or same-sex relations can lead to arrest. Hold meetings in a hotel's public rooms, since
      guests in bedrooms are illegal.
crime: >-
  Looting, carjacking, home invasion and rape have spread with the war. Some checkpoints exist only
  to rob travellers. Do not resist.
civilUnrest: >-
  Security forces used lethal force on pre-war protests, and arbitrary arrests continue in Khartoum
  and elsewhere.
transport: >-
  Port Sudan is the main international airport, and Khartoum has reopened with few flights; drone
  strikes can close either. Road travel is very dangerous and often needs permits. The borders with
  Chad and Eritrea are closed.
regionalWarnings:
  - area: >-
      All of Sudan except the Hala'ib Triangle and Bir Tawil
    reason: armed conflict
    score: 4
    governments: [uk]
    cities: [Khartoum, Nyala, Port Sudan, Kassala]
  - area: >-
      The Hala'ib Triangle and Bir Tawil
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - The working week runs from Sunday to Thursday, and Arabic is the main language.
    - Greetings are long, so ask after health and family before turning to work.
    - A man should wait for a woman to offer her hand.
  social:
    - Accept tea or coffee, and eat with your right hand.
    - Cover arms and legs, and do not eat in public by day during Ramadan.
    - Do not ask which side or ethnic group someone belongs to.
