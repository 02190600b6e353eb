sources:
  canada: 2026-09-22
  uk: 2026-10-12
  us: 2026-07-07
summary: >-
  Most visits to Thailand are trouble-free, and road crashes and strict laws are the everyday risks.
  Insurgents attack in the far south, and the Cambodian border is closed after fighting in 2025.
  Never criticise the monarchy, even online.
threats:
  - topic: Terrorism
    text: >-
      Separatists bomb and shoot regularly in the provinces next to Malaysia, and could strike
      elsewhere. Devices were defused in Phuket, Krabi and Phang Nga in mid-2025.
  - topic: Border conflict
    text: >-
      A ceasefire with Cambodia has been in place since December 2025, but mines and martial law
      remain. Banditry and clashes also occur near Myanmar in Tak and Mae Hong Son.
  - topic: Local laws
    text: >-
      Royal insult brings long prison terms, vapes are illegal, cannabis needs a Thai prescription
      and hard drugs can bring a death sentence. Since August 2026, foreigners can be deported for
      misconduct without a conviction.
  - topic: Business and job risks
    text: >-
      Using Thai nominee shareholders to control a company can lead to arrest. People lured by fake
      job offers have been trafficked into scam operations across the border.
  - topic: Natural hazards and smog
    text: >-
      Monsoon rain from May to October causes floods, which hit Bangkok badly in September 2026.
      Dry-season air can be hazardous in Bangkok and Chiang Mai, the north has earthquakes and the
      coast is exposed to tsunamis.
crime: >-
  Motorbike riders snatch bags, including from tuk-tuks, and thieves slit them in markets. Watch for
  spiked drinks, padded bar bills, gem scams and card skimming. Never leave your passport as a
  deposit.
civilUnrest: >-
  Large political rallies recur in Bangkok, blocking junctions and closing stations. The authorities
  can impose curfews and restrict media at any time.
transport: >-
  Use official taxi ranks, hotel cars or a ride-hailing app, and stay off motorbikes, which account
  for most road deaths. Crashes peak at New Year and at Songkran in mid-April. Cross main roads by
  footbridge.
regionalWarnings:
  - area: >-
      Narathiwat, Pattani and Yala provinces, and southern Songkhla, including Hat Yai, Sakom and
      other areas east of Highways 408 and 4113
    reason: separatist attacks
    score: 4
    governments: [canada]
    cities: [Hat Yai]
  - area: Within 50 km of the border with Cambodia
    reason: border tension and landmines
    score: 4
    governments: [canada]
  - area: >-
      Narathiwat, Pattani and Yala provinces, Songkhla's Chana, Na Thawi, Saba Yoi and Thepa
      districts, and the railway from Hat Yai to Padang Besar
    reason: regular insurgent attacks
    score: 3
    governments: [uk]
  - area: Within 20 km of the Cambodian land border
    reason: recent fighting and landmines
    score: 3
    governments: [uk]
emergencyNumbers:
  - service: All emergencies
    number: '191'
  - service: Ambulance
    number: '1669'
  - service: Fire
    number: '199'
  - service: Tourist police
    number: '1155'
etiquette:
  business:
    - Address people as Khun followed by their first name.
    - Return a wai, with palms together, and greet the most senior person first.
    - Never raise your voice or correct someone in front of others.
    - Offices close for several days at Songkran in mid-April.
  social:
    - >-
      Do not touch anyone's head or point your feet at people or Buddha images.
    - Remove shoes in homes and temples. Women should not touch monks.
    - Stand still when the national anthem plays in public at 8am and 6pm.
