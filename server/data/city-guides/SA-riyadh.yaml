geonamesId: 108410
overview: >-
  Riyadh is the Saudi capital and the home of its ministries, sovereign fund and regional
  headquarters. Houthi missiles and drones have targeted it since July 2026, so find your hotel's
  shelter area on arrival. The UK had extended its warning to the capital by January 2027.
businessDistricts: >-
  Most offices and hotels line King Fahd Road and Olaya Street, up to the King Abdullah Financial
  District. Embassies are in the Diplomatic Quarter to the west.
areasToAvoid: >-
  Stay away from military bases and oil facilities, and do not approach or film debris.
  Photographing palaces, ministries or embassies is illegal.
crime: >-
  Street crime is rare, apart from some pickpocketing in crowded souqs such as those of Al Batha. A
  careless post or an unpaid bill is a greater legal risk.
protestSites: >-
  Protests are illegal and there is no customary site. Leave at once if a crowd forms.
airportTransfer: >-
  King Khalid International Airport is about 35 km north, reached by metro, official taxi, Uber or
  Careem. Saudi airports have been attacked and airspace can close suddenly, so confirm your flight
  and spend as little time in the terminal as you can.
transport: >-
  The metro links Olaya and the financial district and avoids severe congestion. Otherwise use
  ride-hailing apps or a company driver, since driving is aggressive.
seasons: >-
  Heat well above 40°C is normal in summer, and dust storms can delay flights. Winter nights are
  cold, and occasional downpours flood underpasses.
