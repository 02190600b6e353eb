sources:
  canada: 2026-08-14
  uk: 2026-08-07
  us: 2025-06-11
summary: >-
  The Dominican Republic has high crime, including armed robbery in the cities, and dangerous roads.
  Choose flights that arrive and leave in daylight and have a driver meet you. The land and sea
  borders with Haiti are closed.
threats:
  - topic: Haitian border
    text: >-
      Disturbances are common near the frontier, particularly at Dajabón, and robbers there have
      posed as police.
  - topic: Natural hazards
    text: Hurricanes threaten from June to November. Floods and earth tremors are frequent.
  - topic: Legal system
    text: >-
      Any quantity of drugs brings severe penalties, and defendants can wait years in custody.
      Refuse lawyers who tout outside police stations in Punta Cana.
  - topic: Sexual assault
    text: >-
      Attacks have occurred at major hotels and resorts, some by staff. A case proceeds only if you
      file a complaint before leaving the country.
crime: >-
  Motorcyclists grab phones and bags, even through car windows at red lights, and foreigners have
  been mugged at gunpoint by day in residential streets. Card skimming is frequent. Valuables also
  go missing from room safes and checked luggage.
civilUnrest: >-
  Demonstrations happen from time to time, mostly in Santo Domingo, and seldom reach the resorts.
transport: >-
  Use a professional driver, hotel taxi or app, and avoid guaguas and shared carros públicos. Cars
  are held up on the roads after dark. A serious crash is handled as a criminal case, and 911 does
  not cover the whole country.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: Tourist police
    number: '+1 809 200 3500'
etiquette:
  business:
    - Appearance counts, so wear a suit in Santo Domingo.
    - Work in Spanish and use Licenciado or Ingeniero where they apply.
    - Introductions and long lunches matter more than cold approaches.
  social:
    - Baseball is the national passion.
    - Haiti, migration and race are sensitive subjects.
    - Bills include 10 per cent for service, and it is usual to leave a little more.
