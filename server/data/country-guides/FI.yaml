sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Finland has little crime, and winter driving is the most practical concern for a business
  visitor. Drones from the war in Ukraine have crossed into its airspace. The 112 Suomi app
  carries official warnings.
threats:
  - topic: Stray drones
    text: >-
      Some Ukrainian drones bound for Russia have entered Finnish territory, and an incident could
      interrupt ferries or other transport. Warnings go out by siren, radio and television.
  - topic: Terrorism
    text: >-
      Finland's security service rates the threat as elevated, the second of its four steps.
  - topic: Natural hazards
    text: >-
      Forest fires are likeliest from April to September. The Arctic north is very remote, and
      avalanches occur on high ground.
crime: >-
  Pickpockets appear in crowds during the tourist season, notably at Helsinki's main railway
  stations and in Esplanadi park.
transport: >-
  Drive with dipped headlights, and with winter tyres from November to March. The alcohol limit is
  low and drink-driving can bring a prison term.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Be exactly on time and present facts without salesmanship.
    - First names are used at every level, and a spoken commitment is taken as binding.
    - Most offices are nearly empty from midsummer to early August.
  social:
    - Silence in conversation is comfortable, and interrupting is rude.
    - A sauna invitation is ordinary hospitality, with men and women usually going separately.
    - Tips are not expected.
