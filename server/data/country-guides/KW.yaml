sources:
  canada: 2026-08-21
  uk: 2026-08-20
  us: 2026-10-22
summary: >-
  Kuwait has been struck by Iranian missiles and drones since July 2026, with both US bases and
  civilian infrastructure hit. The UK eased its advice that August but had tightened it again by
  January 2027, when it warned that the regional conflict could escalate. Confirm the airport's
  status with your airline, as flights were reduced and Terminal 1 was closed in August 2026.
threats:
  - topic: Missiles and drones
    text: >-
      Further strikes by Iran or allied militias are possible. Keep away from military sites,
      shelter when told to and confirm flights before going to the airport.
  - topic: Terrorism
    text: >-
      Mosques and foreign military installations are the likeliest targets, and security tightens at
      Shia sites on religious occasions.
  - topic: Local laws
    text: >-
      Alcohol, same-sex acts, rude gestures and sharing a room with an unmarried partner are all
      illegal, and drug smugglers can be sentenced to death. Do not photograph oil, industrial or
      military sites.
  - topic: Travel bans
    text: >-
      Unpaid fines or bills can stop you leaving, and a bounced cheque means custody without bail.
  - topic: Landmines
    text: >-
      Gulf War munitions lie unmarked in the desert and on some beaches north of Mutla'a Ridge.
crime: >-
  Violence against foreigners is rare, but robberies occur in Jahra and in Jleeb Al-Shuyoukh, near
  the airport. Phone scammers increasingly pose as officials or banks.
civilUnrest: >-
  Approved protests are confined to Al Irada Square in Kuwait City and to citizens. Foreigners who
  join one face arrest and deportation.
transport: >-
  Speeding, racing and phone use cause many fatal crashes, and traffic offences can bring prison or
  deportation. Unofficial taxis are hard to tell from licensed ones, so book through your hotel or
  an app.
regionalWarnings:
  - area: Within 5 km of Iraq
    reason: unexploded ordnance
    score: 4
    governments: [canada]
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - The week runs from Sunday to Thursday, and ministries work mainly in the morning.
    - An invitation to a diwaniya, an evening gathering, is a valuable chance to build contacts.
    - Negotiations are slow, and pressure is resented.
  social:
    - Dress modestly and avoid public affection.
    - Never criticise the Emir or Islam, including online.
    - Eating, drinking or smoking in public during the Ramadan fast is an offence.
