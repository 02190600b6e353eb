sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-06-16
summary: >-
  Armed robbery and carjacking are the main risks in Lesotho, and foreigners are often picked out.
  Health care is basic, so bring your medicines and plan on South Africa for treatment.
threats:
  - topic: Severe weather
    text: >-
      Snow closes mountain passes from June to August. Thunderstorms between November and February
      kill several people a year, and sudden rain causes flash floods.
crime: >-
  Maseru, Leribe and Maputsoe see the most crime, including around hotels, popular restaurants and
  the business district. Police are not visible at night. Burglary rises before Christmas and
  Easter.
civilUnrest: >-
  Political marches in Maseru are occasional and usually calm, though the country has a history of
  political violence. Move away if security forces appear.
transport: >-
  Use a private car or hotel transport, since the local 4+1 taxis may be unroadworthy and uninsured.
  Livestock makes night driving risky. The Sani Pass needs a four-wheel drive, and a car hired in
  South Africa needs the firm's letter of authority.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - English is used in government and business, and a greeting in Sesotho is appreciated.
    - >-
      Address a man as Ntate and a woman as 'M'e.
    - In rural areas, call on the local chief before starting any work.
  social:
    - >-
      One person is a Mosotho and the people are Basotho; never treat the kingdom as part of South
      Africa.
    - Greet with Lumela before making a request.
    - Receive things with both hands, or with the right hand supported by the left.
