geonamesId: 4699066
overview: >-
  Houston is the centre of the US energy industry, with a major port and medical complex. You will
  need a car, and flooding is the main hazard.
businessDistricts: >-
  Offices are Downtown, in Uptown around the Galleria, and in the Energy Corridor and Westchase to
  the west. The Texas Medical Center is south of Downtown.
areasToAvoid: >-
  Take more care after dark in Greenspoint, near the main airport, and in Sunnyside and Sharpstown.
  Never drive into a flooded underpass.
crime: >-
  Laptops are often stolen from cars outside restaurants and shopping centres. Robbers sometimes
  follow customers from banks and ATMs, and road disputes can involve guns.
protestSites: >-
  Rallies gather at City Hall and Discovery Green, and at Westheimer Road and Post Oak Boulevard by
  the Galleria.
airportTransfer: >-
  George Bush Intercontinental is 30 to 60 minutes north of Downtown, and Hobby about 20 to 30
  minutes south-east. Neither has a rail link, so use a taxi, an app or a hire car.
transport: >-
  Drive or use Uber or Lyft, and ask the hire firm about cashless toll roads. Light rail connects
  Downtown with the Medical Center and NRG Park.
seasons: >-
  Hurricanes from June to November can cut power for days, and flash floods occur in any month.
  Summer heat is severe, and a rare winter freeze closes the freeways.
