geonamesId: 1248991
overview: >-
  Colombo is Sri Lanka's commercial centre and main port. Parliament sits just to the east in Sri
  Jayawardenepura Kotte.
businessDistricts: >-
  Banks and the World Trade Center are in Fort. Most business hotels line Galle Face and
  Kollupitiya, with further offices in Slave Island and Cinnamon Gardens.
areasToAvoid: >-
  Guard your belongings in Pettah's markets and around Fort station, and avoid empty stretches of
  seafront at night. Do not photograph high-security zones near the President's House.
crime: >-
  Pickpocketing, card fraud and harassment of women are the main problems. Ignore strangers near
  Galle Face who offer a ride to a gem sale or temple festival.
protestSites: >-
  Protests form at Galle Face Green, the Presidential Secretariat, Fort station and Lipton Circus.
  Police may use tear gas and water cannon.
airportTransfer: >-
  Bandaranaike airport is at Katunayake, about 30 km north. Take a hotel car or a taxi from the
  arrivals counter, and ask for the expressway.
transport: >-
  PickMe and Uber offer both cars and tuk-tuks. Avoid public buses, and insist on the meter in a
  street tuk-tuk.
seasons: >-
  It is hot and humid all year. Streets flood in the monsoon from May to September and again in
  October and November; January to March is driest.
