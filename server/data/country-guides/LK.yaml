sources:
  canada: 2026-07-29
  uk: 2026-09-21
  us: 2025-10-13
summary: >-
  Sri Lanka's economy has steadied, but fuel purchases were limited in 2026 and protests are
  frequent in Colombo. Road accidents, monsoon floods and petty theft are the likeliest problems,
  and terrorist attacks remain possible.
threats:
  - topic: Terrorism
    text: >-
      The Easter 2019 attacks in Colombo, Negombo and Batticaloa took over 250 lives. Hotels, places
      of worship and large gatherings are potential targets.
  - topic: Floods and tsunamis
    text: >-
      The monsoon reaches the south-west from May to September and the north-east from December to
      February. Rain between the two also closes roads, and an earthquake can send a tsunami to the
      coast.
  - topic: Local laws
    text: >-
      Buddha tattoos, or posing for a photograph with a Buddha statue, can lead to arrest or
      deportation. Security forces may hold people for long periods without charge, and same-sex
      acts are illegal.
  - topic: Landmines
    text: >-
      Some civil war minefields remain in the north and east, including on the Jaffna Peninsula.
crime: >-
  Pickpockets work buses and trains, and riders on mopeds snatch bags. Card fraud is common, so use
  cash machines inside banks or hotels. Women are often harassed in crowds, and foreigners have had
  drinks spiked.
civilUnrest: >-
  Police break up some Colombo protests with tear gas and water cannon, and the mass demonstrations
  of 2022 brought deaths and curfews. Religious and communal tensions have also led to violence.
transport: >-
  Use a taxi app, and take a tuk-tuk only with a working meter or an agreed fare. Public buses are
  badly maintained and often crash. Carry your passport for checkpoints, particularly in the north
  and east.
emergencyNumbers:
  - service: Police
    number: '119'
  - service: Ambulance
    number: '1990'
  - service: Fire
    number: '111'
  - service: Tourist police
    number: '011 2421052'
etiquette:
  business:
    - English is widely used in Colombo offices; use titles and defer to the senior person.
    - >-
      Every full moon (Poya) day is a public holiday, so check the calendar before fixing meetings.
    - Accept the tea you are offered, and listen for an indirect no.
  social:
    - Remove shoes and hats at temples, and cover shoulders and knees.
    - Give, receive and eat with the right hand.
    - Leave the civil war and ethnic politics for your host to raise.
