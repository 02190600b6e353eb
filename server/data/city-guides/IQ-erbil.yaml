geonamesId: 95446
overview: >-
  Erbil is the capital of the Kurdistan Region and a base for oil companies and aid agencies. Its
  streets are calmer than Baghdad's, but the region has been hit repeatedly by Iranian missiles
  and drones.
businessDistricts: >-
  Offices and hotels cluster along Gulan Street and in Empire World, Dream City and the English
  and Italian Villages. Many foreigners stay in Ankawa.
areasToAvoid: >-
  Keep away from coalition military sites by the airport, US premises and energy facilities. Do
  not take roads towards Mosul or Kirkuk, and note that strikes have continued around Koya and
  Rawanduz.
crime: >-
  Street crime is fairly low, but guns are widespread and terrorism and kidnapping remain threats.
  Sharing footage of drone launches or their targets is an offence.
protestSites: >-
  Protests are uncommon and quickly contained. They have formed near the Citadel, the regional
  parliament and the UN compound.
airportTransfer: >-
  Erbil International Airport is close to the main hotels but can shut at short notice, causing
  long queues at land borders. Arrange a pickup and allow time for several security checks.
transport: >-
  Use a vetted driver, and agree the route before any trip out of the city. Check that your visa
  is valid for federal Iraq before leaving the region.
seasons: >-
  Summers are dry and often exceed 40°C, with dust storms. Winter rain can cause flash floods, and
  snow closes mountain roads.
