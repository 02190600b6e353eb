sources:
  canada: 2026-09-28
  uk: 2026-07-08
  us: 2025-05-27
summary: >-
  Violent crime is the main risk in South Africa, and visitors have been followed from airports and
  robbed at gunpoint. Book transfers ahead, keep to main roads whatever your satnav suggests, and do
  not walk after dark.
threats:
  - topic: Kidnapping
    text: >-
      Abductions for money are increasing. Victims are forced to withdraw cash or reveal banking
      passwords, and some are lured by business proposals or dating apps.
  - topic: Terrorism
    text: >-
      Lone attackers inspired by Daesh could strike shopping centres, tourist sites or major events.
  - topic: Power and water cuts
    text: >-
      Load shedding is much reduced but can return, disabling traffic lights, alarms and mobile
      networks. Ask whether your hotel has backup supplies.
  - topic: Floods and fires
    text: >-
      Storms flood Gauteng and KwaZulu-Natal from about October to April, and the Western Cape from
      May to September. Wildfires spread fast in dry, windy weather.
crime: >-
  Carjacking and smash-and-grab raids are common at junctions, off-ramps and driveways, and
  criminals pose as police. City centres and townships are the most dangerous, especially at night,
  and rape is a serious risk. Refuse help at ATMs and never resist a robber.
civilUnrest: >-
  Protests and strikes are frequent and can turn violent quickly. Marches and attacks against
  African migrants have increased. Never try to pass a protesters' roadblock.
transport: >-
  Use hotel shuttles, the Gautrain or a well-known ride-hailing app, and avoid minibus taxis and
  Metrorail. Wait indoors and check the plate, and do not arrange pickups near taxi ranks, where
  rivalry with app drivers has been deadly.
emergencyNumbers:
  - service: All emergencies (from a mobile)
    number: '112'
  - service: Police
    number: '10111'
  - service: Ambulance
    number: '10177'
  - service: Fire
    number: '10177'
etiquette:
  business:
    - English is the business language, and first names follow quickly after a handshake.
    - >-
      Know your firm's position on Black Economic Empowerment, which comes up in most tenders.
    - Little happens from mid-December to mid-January.
  social:
    - Bring a drink to a braai, and ask whether to bring meat.
    - Tip 10 to 15% in restaurants, and give coins to car guards and petrol attendants.
    - Listen more than you speak on race, land and apartheid.
