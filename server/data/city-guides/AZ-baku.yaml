geonamesId: 587084
overview: >-
  Baku is Azerbaijan's capital and the centre of the Caspian oil and gas industry. It is orderly and
  heavily policed, but is the likeliest place in the country for a terrorist attack.
businessDistricts: >-
  Offices and hotels run along Neftchilar Avenue to Port Baku and White City. The convention centre
  and SOCAR Tower are on or near Heydar Aliyev Avenue.
areasToAvoid: >-
  Do not walk alone in the centre late at night. Keep cameras away from military and energy sites,
  and behave quietly at Martyrs' Alley, where disrespect can bring a fine.
crime: >-
  Bag snatching, card skimming and fake police demanding fines are the main risks. Use cash machines
  inside banks.
protestSites: >-
  Protests are rare and quickly broken up. Attempts tend to be near Fountains Square or parliament.
airportTransfer: >-
  Heydar Aliyev airport is about 30 minutes from the centre by hotel car or app, and an express bus
  runs to 28 May station. Ignore taxi touts, and check for regional airspace closures.
transport: >-
  Bolt and Uber avoid the overcharging common in street taxis. Use the underpasses on main avenues.
  The Formula 1 race closes much of the centre for days.
seasons: >-
  Summers are hot, and strong winds blow all year. Heavy rain overwhelms the drains, and occasional
  snow stalls traffic.
