sources:
  canada: 2026-09-15
  uk: 2026-05-06
  us: 2026-06-22
summary: >-
  Violent crime has fallen in Jamaica, but the murder rate is still among the highest in the
  Americas. Shootings are concentrated in particular districts of Kingston, Spanish Town and
  Montego Bay, so use a driver who knows which to avoid. Hurricane Melissa badly damaged the
  western parishes in October 2025.
threats:
  - topic: Hurricanes and earthquakes
    text: >-
      Storms threaten from June to November, and some western communities were left without power,
      water or full health care long after Melissa. Earthquakes and tsunamis are also possible.
  - topic: Sexual assault
    text: Visitors have been assaulted at resorts, by staff as well as other guests.
  - topic: Limited medical care
    text: Ambulances can be slow, and private hospitals want payment before admission.
  - topic: Local laws
    text: >-
      A single round of ammunition in your luggage is a serious offence, and camouflage clothing
      is banned. Sex between men is illegal, and robbers lure LGBT people through dating apps.
crime: >-
  Most attacks on visitors are robberies, and guns are common, so do not resist. Some travellers
  have been followed from Kingston's airport to private lodgings. Use cash machines by day and
  choose guarded accommodation.
civilUnrest: >-
  Protests can block roads and give cover to thieves. After outbreaks of gang violence the
  government declares local emergencies or special operations zones, with curfews and searches.
transport: >-
  Book JUTA or Tourist Board taxis through your hotel and agree the fare. Avoid public buses and
  night driving between towns. From Norman Manley airport, take South Camp Road instead of
  Mountain View Avenue.
regionalWarnings:
  - area: >-
      The Denham Town, Parade Gardens, Greenwich Town, August Town, Mountain View, Nannyville
      Gardens, Swallowfield, Brooke Valley, New Haven and Sherlock Crescent areas of Kingston and
      St Andrew
    reason: crime
    score: 3
    governments: [us]
  - area: >-
      Flankers, Norwood, Salt Spring, Mount Salem, Rose Heights and the Hart Street area in St
      James (Montego Bay)
    reason: crime
    score: 3
    governments: [us]
  - area: >-
      Central Village, Grange Lane, March Pen and Waterford in St Catherine; York Town and Western
      Park in Clarendon; Old England, Grey Ground and New Hall in Manchester
    reason: crime
    score: 3
    governments: [us]
  - area: >-
      Savanna-la-Mar and Grange Hill in Westmoreland; Green Island in Hanover; Crawford District
      and New Town in St Elizabeth
    reason: crime
    score: 3
    governments: [us]
  - area: Steer Town in St Ann, and Blacksmith Lane and Navarre Lane in Seaforth, St Thomas
    reason: crime
    score: 3
    governments: [us]
emergencyNumbers:
  - service: Police
    number: '119'
  - service: Ambulance
    number: '110'
  - service: Fire
    number: '110'
etiquette:
  business:
    - Kingston offices are formal, so wear business dress and use surnames at first.
    - Be on time even if the meeting starts late.
    - Speak standard English and do not imitate Patois.
  social:
    - Greet people before asking for anything.
    - Avoid clichés about cannabis and Rastafari, as many Jamaicans are devout churchgoers.
    - Tip 10 to 15 per cent where service is not included.
