geonamesId: 1138958
overview: >-
  Kabul is the seat of the Taliban authorities, and foreigners there risk detention, kidnapping and
  bombings. Any visit needs professional security support, as the British, Canadian and US embassies
  are closed.
businessDistricts: >-
  Ministries, aid agencies and guarded guest houses are mostly in Wazir Akbar Khan, Sherpur and
  Shahr-e Naw.
areasToAvoid: >-
  No district is safe. Hotels used by foreigners, such as the Serena, are targets, as are the
  airport, ministries, mosques, markets and Shia neighbourhoods such as Dasht-e Barchi.
crime: >-
  Kidnappers stop cars on busy roads and watch banks for people withdrawing cash. Armed robbery is
  also a risk, so vary routes and times.
protestSites: >-
  The Taliban crush protests wherever they form, sometimes with live fire. Watching or filming one
  can get you arrested.
airportTransfer: >-
  The airport is close to the centre, and further attacks on it are thought very likely. Have your
  security provider meet you, and expect flight disruption during internet blackouts.
transport: >-
  Move only by day with a vetted driver, never on foot or by taxi. Checkpoints are everywhere, and
  women may not travel unaccompanied.
seasons: >-
  Winters are freezing, with snow and heavy smog. Rain from March to May brings floods, and
  earthquakes can occur at any time.
