sources:
  canada: 2026-07-29
  uk: 2026-08-13
  us: 2026-10-22
summary: >-
  Iran is under renewed missile and drone attack, and Western visitors and dual nationals run a very
  high risk of arrest. A passport or a past connection can be enough to bring espionage charges.
  Foreign governments can give almost no help, the UK had withdrawn its staff by January 2027, and
  airspace and borders may shut without notice.
threats:
  - topic: Arbitrary detention
    text: >-
      Foreigners have been jailed for years on unfounded security charges, and some have been
      executed. Links to journalism, academia, charities, Israel or Western governments add to the
      danger, as does taking photographs.
  - topic: Armed conflict
    text: >-
      US and Israeli strikes are reported to have hit ports, airports, roads and energy sites.
      Internet access is restricted, and power and water cuts are frequent. Never film or post
      pictures of damage or military activity.
  - topic: Terrorism and kidnapping
    text: >-
      Islamic State bombers killed at least 84 people in Kerman in 2024, and a Shiraz shrine was
      attacked in 2022 and 2023. Foreigners have been abducted in Sistan and Baluchistan, in
      Khuzestan and near the Afghan and Pakistani borders.
  - topic: Local laws
    text: >-
      Women must cover their hair, arms and legs in public. Alcohol, drugs and same-sex acts are
      illegal and punished severely, and drug offenders can be executed.
  - topic: Earthquakes
    text: >-
      Much of the country can have quakes strong enough to kill and to wreck infrastructure.
crime: >-
  Thieves pose as plain-clothes police and ask to inspect passports and foreign currency. Motorcycle
  taxi riders have robbed passengers. Foreign cards do not work, so visitors have to carry cash.
civilUnrest: >-
  Nationwide protests that began in December 2025 ended in mass casualties and arrests. Bystanders
  are rounded up too, and some detainees have been sentenced to death.
transport: >-
  The crash rate is high; use pre-booked agency or hotel taxis. Land exits lead to Armenia and
  Turkey, and with special permission to Azerbaijan and Turkmenistan. Contact your government before
  going to a border, as most crossings need its help in advance.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '115'
  - service: Fire
    number: '125'
etiquette:
  business:
    - Take legal advice on sanctions before any commercial discussion.
    - The week starts on Saturday, and Friday is the day of rest.
    - Men and women do not shake hands in official settings.
  social:
    - Under the courtesy called taarof, decline an offer a couple of times before accepting.
    - Prices are often spoken in tomans, so confirm the unit.
    - Do not draw people into political talk, which can endanger them.
