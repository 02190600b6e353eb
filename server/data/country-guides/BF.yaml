sources:
  canada: 2026-09-08
  uk: 2026-10-26
  us: 2026-05-03
summary: >-
  Jihadist groups attack and kidnap across Burkina Faso, and the threat to Ouagadougou is growing.
  The military government, in power since two coups in 2022, cannot secure the country. Do not count
  on evacuation, or on emergency services outside the capital.
threats:
  - topic: Terrorism
    text: >-
      JNIM and Islamic State strike most often in the east and near Mali, Niger and Côte d'Ivoire.
      Mining sites, convoys, churches, hotels and restaurants are all potential targets.
  - topic: Kidnapping
    text: >-
      Westerners are sought for ransom everywhere, including the capital. People have also been
      abducted by members of the ruling authorities.
  - topic: State of emergency
    text: >-
      Emergency powers cover eight regions. Operations by the army and militias regularly kill or
      injure civilians.
  - topic: Local laws
    text: >-
      Same-sex relations carry two to five years in prison. Photographing official buildings or
      other sensitive sites is banned.
crime: >-
  Armed robbery, carjacking and raids on homes are common. In Ouagadougou, thieves frequent the
  central market and the United Nations roundabout, and people are attacked near Orange Money cash
  points.
civilUnrest: >-
  Crowds occasionally gather in Ouagadougou outside ministries, embassies and UN offices, often
  angry at foreign criticism. The political situation could worsen quickly.
transport: >-
  Roads beyond the capital carry a risk of ambush, roadside bombs and illegal roadblocks by day and
  night. An unavoidable journey needs a convoy and an armed escort. Rain from June to October can
  make routes impassable.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '18'
  - service: Fire
    number: '18'
etiquette:
  business:
    - French is the usual language of business, and little English is spoken.
    - Shake hands with everyone and ask about health and family before starting.
    - Officials often wear the woven Faso Dan Fani cloth in place of a suit.
  social:
    - The people and the adjective are both Burkinabè.
    - Give, receive and eat with your right hand.
    - Keep opinions on the government, the army, France and Russia to yourself.
