sources:
  canada: 2026-09-29
  uk: 2026-09-22
  us: 2026-06-15
summary: >-
  Terrorism is a serious threat across Pakistan, worst in Balochistan and Khyber Pakhtunkhwa but
  also present in the big cities: suicide bombers struck Islamabad in November 2025 and February
  2026. Protests can close roads and mobile networks at short notice. Use secure transport arranged
  by your host, and check whether your destination needs a travel permit.
threats:
  - topic: Terrorism
    text: >-
      The Pakistani Taliban, Baloch separatists and Islamic State mainly attack security forces, but
      hotels, markets, trains and places of worship are also targets. Foreigners on China-Pakistan
      Economic Corridor projects may be targeted, as may other people of East Asian appearance.
  - topic: Armed conflict
    text: >-
      Cross-border attacks with Afghanistan escalated in February 2026. Relations with India can
      change suddenly, with sporadic firing along the Line of Control, and the Wagah crossing is
      closed.
  - topic: Kidnapping
    text: >-
      The risk is highest in Balochistan and Khyber Pakhtunkhwa. Criminals also target visitors of
      Pakistani origin, who are assumed to be rich.
  - topic: Local laws
    text: >-
      Blasphemy, even in private or online, can bring a death sentence or mob violence. Posts
      critical of the government or army can lead to detention, same-sex acts are illegal and drug
      offences are punished severely.
  - topic: Natural hazards
    text: >-
      Monsoon floods can hit any province from late June to early October. Earthquakes are common,
      and winter smog in cities reaches hazardous levels.
crime: >-
  Phone theft, pickpocketing and bag snatching are the most reported crimes, and Karachi also has
  armed robbery and carjacking. Business deals can involve extortion and corruption.
civilUnrest: >-
  Rallies can turn deadly quickly and sometimes take an anti-Western tone. Expect blocked airport
  routes and internet shutdowns, and stay well away, since bystanders can attract the attention of
  security forces.
transport: >-
  Crime makes buses unsafe, even the capital's Metro Bus, and railways suffer accidents and attacks.
  Arrange to be met at the airport. Drive mountain roads only by day, and do not go to
  Gilgit-Baltistan by road.
regionalWarnings:
  - area: Balochistan
    reason: insurgency, terrorism and kidnapping
    score: 4
    governments: [canada, uk, us]
    cities: [Quetta]
  - area: Khyber Pakhtunkhwa; Canada excepts Haripur, Abbottabad and Chitral districts
    reason: terrorism and kidnapping
    score: 4
    governments: [canada, us]
    cities: [Peshawar]
  - area: >-
      Peshawar, Swat, Buner, Dir, Charsadda, Kohat, Hangu, Karak, Bannu, Lakki Marwat, Tank, Dera
      Ismail Khan, Bajaur, Mohmand, Khyber, Orakzai, Kurram and Waziristan, and the N45 from Mardan
      to Chitral with the Kalash valley
    reason: terrorism and kidnapping
    score: 4
    governments: [uk]
    cities: [Peshawar]
  - area: The Afghan border, to a depth of 50 km for Canada and 10 miles for the UK
    reason: cross-border strikes and terrorism
    score: 4
    governments: [canada, uk]
    cities: [Peshawar]
  - area: The Karakoram Highway between Mansehra and Chilas
    score: 4
    governments: [canada, uk]
  - area: Near the Line of Control, to a depth of 10 km for Canada and 10 miles for the UK
    reason: risk of armed conflict
    score: 4
    governments: [canada, uk, us]
  - area: Pakistan-administered Kashmir
    reason: volatile security
    score: 4
    governments: [canada]
  - area: >-
      A 10 km strip along the Indian, Iranian and Chinese borders, except the Wagah and Khunjerab
      crossings, their main roads and the Kartarpur Corridor
    score: 4
    governments: [canada]
  - area: >-
      Karachi, except the southern district with Clifton and most of DHA, Lalazar and nearby port
      estates, the airport and Shahrah-e-Faisal
    reason: crime and terrorism
    score: 3
    governments: [canada]
    cities: [Karachi]
  - area: Chitral district
    reason: cross-border security incidents
    score: 3
    governments: [canada]
  - area: Sindh from Nawabshah northwards
    reason: banditry and kidnapping
    score: 3
    governments: [uk]
    cities: [Sukkur]
  - area: >-
      Mardan, Nowshera, Swabi, Malakand and Shangla in Khyber Pakhtunkhwa, and Dera Ghazi Khan in
      Punjab
    score: 3
    governments: [uk]
  - area: >-
      The rest of Azad Jammu and Kashmir, and a 5-mile strip along the Indian border except the
      Grand Trunk Road at Wagah and the Kartarpur Corridor
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: Police
    number: '15'
  - service: Ambulance
    number: '1122'
  - service: Fire
    number: '1122'
etiquette:
  business:
    - >-
      English is standard in business; open with Assalam alaikum and greet the senior person first.
    - Do not offer a handshake to someone of the opposite sex unless they do.
    - Avoid Friday lunchtime, and expect short working days in Ramadan.
  social:
    - Cover shoulders and legs; women need a headscarf at mosques and in rural areas.
    - Accept tea, and take sweets to a host, never alcohol.
    - Do not debate religion, the army or Kashmir; cricket is always safe.
