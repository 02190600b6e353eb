sources:
  canada: 2026-09-28
  uk: 2025-12-30
  us: 2026-08-25
summary: >-
  Armed robbery is common in Georgetown, and the police have little capacity to respond.
  Foreigners who look wealthy are watched and followed, including from the international airport.
  Use hotel transport and do not walk at night.
threats:
  - topic: Border disputes
    text: >-
      Venezuela claims the Essequibo region, and that frontier is tense, has gang activity and has
      no official crossing. Suriname disputes the New River Triangle.
  - topic: Flooding
    text: >-
      The coast lies below sea level behind poorly maintained defences. Rain is heaviest from May
      to July and November to January.
  - topic: Local laws
    text: >-
      Drug offences bring at least three years in prison, so carry nothing for anyone else.
      Same-sex acts are illegal, although prosecutions are rare.
crime: >-
  Robbers with guns or knives strike outside banks, in shopping streets and even in hotels. In
  Georgetown, avoid Stabroek Market, Tiger Bay, Albouystown, Sophia and Agricola, and keep away
  from the sea wall after dark. Buxton and the New Amsterdam area also see violence.
civilUnrest: Political protests take place occasionally around the country.
transport: >-
  Book taxis from a hotel or established firm and avoid minibuses, which often crash. Roads are
  dark and livestock wanders on them. Travel in convoy in the interior, where police are few.
emergencyNumbers:
  - service: Police
    number: '911'
  - service: Ambulance
    number: '913'
  - service: Fire
    number: '912'
etiquette:
  business:
    - English is the official language, and titles are used at first meetings.
    - Expect questions about local partners and jobs, especially in the oil sector.
    - Book Georgetown hotels well in advance.
  social:
    - Politics follows ethnic lines and is best left alone.
    - Ask about diet, as many Guyanese are Hindu or Muslim.
    - Cricket is a welcome topic, and people see themselves as Caribbean.
