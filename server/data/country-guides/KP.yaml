sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2025-04-28
summary: >-
  Foreigners in North Korea risk arrest and long imprisonment for acts that would be trivial
  elsewhere. The borders have been closed to most travellers since 2020, many embassies remain
  shut, and you will have almost no way to contact the outside world. US passports are not valid
  for travel there without special validation.
threats:
  - topic: Arbitrary detention
    text: >-
      Disrespect towards the leaders or their images, religious activity and unapproved
      conversations can all lead to arrest. Sweden acts for Canada and the US, but is often
      refused access to detainees.
  - topic: Military tension
    text: >-
      Nuclear and missile programmes keep the peninsula tense, particularly around South Korean
      and US exercises in spring and autumn.
  - topic: Surveillance
    text: >-
      Assume that you are watched and that your luggage and devices will be searched. Political,
      religious and South Korean material is seized.
  - topic: Shortages and floods
    text: >-
      Food, electricity and clean water are scarce. Floods and typhoons strike between late June
      and September.
crime: >-
  Crime against foreigners is rare, although there is some petty theft at Pyongyang's airport.
transport: >-
  An official guide controls all your movements, and visitors may not drive or use public
  transport alone. Leaving Pyongyang needs permission. The UK bans most of Air Koryo's fleet on
  safety grounds.
etiquette:
  business:
    - International sanctions prohibit most trade, so take legal advice before any contact.
    - Your host organisation arranges and attends every meeting.
    - Call the country the DPRK or Korea.
  social:
    - Never fold, crop or throw away a picture of the leaders.
    - Ask your guide before taking any photograph.
    - Make no political jokes, which also endanger your guide.
