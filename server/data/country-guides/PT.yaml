sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Portugal has little violent crime, but pickpockets are busy in Lisbon and Porto. Strikes can
  disrupt airports at short notice, and wildfires close roads in summer.
threats:
  - topic: Wildfires and heat
    text: Fires can start anywhere between April and October and may force evacuations.
  - topic: Storms and earthquakes
    text: >-
      Autumn and winter bring gales, floods and landslides. Tremors are frequent around Lisbon and
      the south-west coast.
  - topic: Terrorism
    text: >-
      There has been no recent attack, though the Portuguese authorities rate the threat as
      significant.
crime: >-
  Teams of thieves work stations, airports, hotel lobbies and Lisbon's trams 15, 25 and 28. Hire
  cars are often broken into. Assaults and drink spiking occur around nightlife in Lisbon, Porto and
  the Algarve.
civilUnrest: >-
  Marches are frequent and mostly peaceful. Check for transport strikes before you travel.
transport: >-
  Most motorways charge tolls, some only electronically, and foreign cards are not always accepted.
  Airport taxis may add luggage and toll charges, so compare the bill with the meter. Carry photo
  ID.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Use Doutor, Doutora or Engenheiro for graduates until told otherwise.
    - Arrive on time, though meetings may start a little late and continue over lunch.
    - August is a poor month for appointments.
  social:
    - Speak English in preference to Spanish if you have no Portuguese.
    - Bread and olives brought to the table are charged for if you eat them.
    - Dinner rarely starts before 8 pm.
