sources:
  canada: 2026-08-06
  uk: 2026-08-19
  us: 2026-10-22
summary: >-
  Regional conflict is the main risk in Qatar, which was among the places struck by Iran from July
  2026. By January 2027 strikes in the region had resumed and the UK was registering its nationals
  here, so know where to shelter and keep a departure plan in case airspace closes. Crime is rare,
  but laws on speech, behaviour and debt are strict.
threats:
  - topic: Regional conflict
    text: >-
      Iran has attacked US military and civilian infrastructure in the region and has threatened
      businesses linked to the US or Israel. Houthi attacks on Saudi Arabia could also spread.
  - topic: Local laws
    text: >-
      Swearing, public drunkenness, vaping, insulting posts and photographing people without consent
      can lead to prison or deportation. Same-sex and extramarital relations are crimes.
  - topic: Debts and travel bans
    text: >-
      A bounced cheque, even one signed for a company, or an unpaid bill can bring jail or stop you
      leaving.
  - topic: Terrorism
    text: >-
      Extremists have threatened Western interests in the Gulf, including hotels, residential
      compounds and oil and aviation sites.
  - topic: Heat and dust
    text: >-
      June to September is severely hot and humid, and sandstorms disrupt flights and roads.
crime: >-
  Violence is rare, though card fraud occurs. Women who reported sexual assault have been accused of
  extramarital sex, so contact your embassy at once if attacked.
civilUnrest: >-
  Demonstrations need advance permission from the Interior Ministry. Regional events can raise
  tension, especially on Fridays.
transport: >-
  Metered taxis and ride-hailing apps are the usual way to travel. Driving is fast and aggressive,
  and fatal crashes are common. Any alcohol at the wheel is an offence, as is leaving an accident
  without reporting it.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - The working week is Sunday to Thursday, and ministries finish in the early afternoon.
    - Use Sheikh, Sheikha or Your Excellency where due, and greet the senior person first.
    - Take Arabic coffee with your right hand, and let your host turn to business.
  social:
    - Cover shoulders and knees; banks and government buildings enforce this.
    - Drink alcohol only in licensed venues, which ask for original photo ID.
    - Do not criticise the Emir or religion, or eat in public by day in Ramadan.
