sources:
  canada: 2026-08-11
  uk: 2026-08-28
  us: 2026-02-12
summary: >-
  Slovakia is generally safe, with pickpocketing and bar scams concentrated in Bratislava's Old
  Town. Crossings into Ukraine can be restricted or delayed at short notice.
threats:
  - topic: Local laws
    text: >-
      Carry your passport, since failing to show ID can cost up to 1,600 euros. Street drinking is
      banned in Bratislava's Old Town, and military sites must not be photographed.
  - topic: Harassment
    text: >-
      Women, LGBT people and ethnic minorities have been verbally abused. A terrorist killed two
      people at an LGBT bar in Bratislava in 2022.
  - topic: Floods
    text: Spring and summer downpours can set off flash floods and landslides.
crime: >-
  Pickpockets target foreigners at Christmas markets, stations and bars, and some Old Town clubs
  spike drinks or inflate bills. Thieves puncture the tyres of foreign cars at petrol stations, then
  rob the driver while offering help.
civilUnrest: >-
  Political rallies in Bratislava and other cities can be called quickly. They have been largely
  peaceful but hold up transport.
transport: >-
  Order taxis by app or through your hotel. Motorways need a vignette and the alcohol limit is zero.
  Many main roads have one lane each way, with risky overtaking.
emergencyNumbers:
  - service: Police
    number: '158'
  - service: Ambulance
    number: '155'
  - service: Fire
    number: '150'
etiquette:
  business:
    - Use pán or pani with the surname, and note academic titles such as Ing. on cards.
    - First meetings are formal and punctual, and senior managers make the decisions.
    - English is common in Bratislava, and German is useful in manufacturing.
  social:
    - Do not call the country Czechoslovakia or confuse it with Slovenia.
    - Remove your shoes in a home.
    - Toast with na zdravie and eye contact, and tip about 10% in restaurants.
