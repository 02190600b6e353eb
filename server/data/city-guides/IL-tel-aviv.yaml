geonamesId: 293397
overview: >-
  Tel Aviv is the centre of Israeli finance and technology. It has been a target for missiles and
  drones, so install the Home Front Command app and ask where the shelter is in every building. In
  January 2027 the UK warned that the regional conflict could escalate further.
businessDistricts: >-
  Offices line Rothschild Boulevard and the Ayalon corridor around Sarona and the Azrieli towers.
  Others are in Ramat Gan's exchange district and Herzliya Pituach, and most hotels are on the
  seafront.
areasToAvoid: >-
  Keep away from military sites, including the Kirya headquarters beside Sarona, when tension is
  high. Avoid the central bus station area in Neve Sha'anan at night.
crime: >-
  Theft on the beaches is the commonest crime. Terrorist shootings and rammings are the graver
  danger, including an attack in Jaffa that killed seven people in 2024.
protestSites: >-
  Large rallies gather on Kaplan Street, Begin Road and Habima Square, most often on Saturday
  evenings. They sometimes block the Ayalon Highway.
airportTransfer: >-
  Ben Gurion Airport is about 20 minutes away by train, or take a taxi from the official rank.
  Airlines suspend flights at short notice, so reconfirm before you set out.
transport: >-
  Book taxis with Gett in preference to buses, three of which were bombed in the area in February
  2025. Trains and most buses stop from Friday afternoon until Saturday night.
seasons: >-
  Summers are hot and humid. Winter downpours can flood streets, and dust storms come in spring.
