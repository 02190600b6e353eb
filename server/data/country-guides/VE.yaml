sources:
  canada: 2026-09-28
  uk: 2026-10-14
  us: 2026-06-27
summary: >-
  Venezuela combines very high violent crime with a risk of arbitrary detention, and remains tense
  after the air strikes of January 2026. Two major earthquakes on 24 June 2026 damaged La Guaira and
  parts of Caracas, and the capital's airport has only partly reopened. Any visit needs secure
  transport and an exit plan.
threats:
  - topic: Arbitrary detention
    text: >-
      Dozens of foreigners have been held since 2024, some on terrorism charges and without consular
      access. Questioning on arrival can last days.
  - topic: Kidnapping and armed groups
    text: >-
      Express kidnappings are frequent nationwide. Traffickers and armed groups operate along the
      land borders and in the Orinoco Mining Arc.
  - topic: Earthquakes
    text: >-
      Aftershocks are possible, so keep clear of damaged buildings. La Guaira was placed under
      military control, with restricted access.
  - topic: Failing services
    text: >-
      Hospitals lack medicines, blackouts can last days, and water and fuel run short, especially
      outside Caracas. ATMs do not pay out on foreign accounts.
crime: >-
  The murder rate is among the world's highest, and people who resist robbers are often hurt or
  killed. Stay out of the barrios, keep phones hidden and do not walk at night. Police and airport
  officials have extorted travellers.
civilUnrest: >-
  Protests, strikes and roadblocks have brought deaths and many arrests. Avoid government buildings
  and do not discuss politics in public.
transport: >-
  Arrange a trusted pickup at Maiquetía airport and travel in daylight. International flights also
  use Valencia, Barcelona, Barquisimeto and Maracaibo. Avoid public transport and street taxis, and
  expect checkpoints where bribes are sought.
regionalWarnings:
  - area: Within 80 km of Colombia, and within 40 km of Brazil or Guyana
    reason: armed groups and drug trafficking
    score: 4
    governments: [uk]
  - area: Zulia state
    reason: armed groups and violent crime
    score: 4
    governments: [uk]
    cities: [Maracaibo]
  - area: >-
      The Orinoco Mining Arc in Bolívar state, including Caroní and Heres municipalities, and Delta
      Amacuro south of the Orinoco
    reason: armed groups
    score: 4
    governments: [uk]
    cities: [Ciudad Guayana, Ciudad Bolívar]
  - area: >-
      Within 20 miles (32 km) of Colombia; Amazonas, Apure, Guárico and Táchira states; Aragua state
      except Maracay; and rural Bolívar state
    reason: crime, kidnapping and terrorism
    score: 4
    governments: [us]
  - area: The rest of Venezuela
    reason: crime and failing services
    score: 3
    governments: [uk]
    cities: [Caracas, Maracay, Valencia, Barquisimeto, Barcelona, Maturín, Cumaná, Porlamar]
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Check sanctions before dealing with any state body or company.
    - Work in Spanish, and use titles such as Doctor, Ingeniero or Licenciada.
    - Dress smartly, and build the relationship before discussing terms.
  social:
    - Accept the small coffee offered at most visits.
    - People stand close, and acquaintances greet with a kiss on the cheek.
    - Baseball is a welcome subject, while politics is not.
