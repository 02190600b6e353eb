sources:
  canada: 2026-07-29
  uk: 2026-10-22
  us: 2026-08-27
summary: >-
  Most business trips to Serbia go smoothly, but large protests form at short notice in Belgrade and
  other cities, and some have ended in clashes. Take extra care within 10 km of Kosovo, where
  tension can flare and mines remain.
threats:
  - topic: Landmines
    text: >-
      Ordnance from 1999 lies in the mountains north and east of Kosovo and in Pčinja district,
      including Bujanovac and Preševo. Keep to main roads there.
  - topic: Local laws
    text: >-
      Carry your passport. Photographing police or military sites, vehicles or staff can get you
      arrested, and undeclared cash of 10,000 euros or more can be seized at the border.
  - topic: Weather and earthquakes
    text: >-
      Spring and summer storms cause floods, wildfires are possible from April to October, and snow
      disrupts roads and power. Small tremors are common.
crime: >-
  Pickpockets work airports, public transport and motorway services, and car thieves favour luxury
  and four-wheel-drive models. Violence is tied to organised crime and football, above all the derby
  between Red Star and Partizan.
civilUnrest: >-
  Demonstrations are frequent nationwide and can interrupt public transport and mobile networks.
  Most are peaceful, but some have brought arson and injuries, so leave as soon as a crowd forms.
transport: >-
  Order a radio taxi, or use the booking desk in the baggage hall at Nikola Tesla airport. Trains
  are slow. The Ibarska Magistrala towards Montenegro is a dangerous road, and queues at Schengen
  borders may be long. Many hire firms bar their cars from Kosovo, Albania and Bulgaria.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '192'
  - service: Ambulance
    number: '194'
  - service: Fire
    number: '193'
etiquette:
  business:
    - Shake hands with eye contact, and use Gospodine or Gospođo with the surname.
    - Expect coffee and personal conversation before the agenda.
    - Little gets done between New Year and Orthodox Christmas on 7 January.
  social:
    - Let your hosts raise Kosovo, the wars of the 1990s or the NATO bombing.
    - Look people in the eye when toasting with rakija, and say živeli.
    - The person who invites pays, so return the invitation instead of splitting the bill.
