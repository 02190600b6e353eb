sources:
  canada: 2026-09-15
  uk: 2025-10-29
  us: 2026-05-20
summary: >-
  The Cayman Islands are a British Overseas Territory with very little crime. Hurricanes from June
  to November are the main risk, and the government's NENS app sends emergency alerts. Some
  medical treatment may be hard to obtain locally.
threats:
  - topic: Hurricanes and earthquakes
    text: >-
      Follow storm forecasts in season. A magnitude 7.7 earthquake offshore in 2020 opened
      sinkholes but caused no serious damage.
  - topic: Local laws
    text: >-
      Drug offences carry up to 35 years in prison. Customs treats anything that fires a
      projectile, including a spear gun, as a firearm.
crime: Pickpocketing and bag theft are occasional. Sexual assaults have been reported.
transport: >-
  Taxis are easy to find, and safe minibuses run along the main roads. Check in early for flights,
  as luggage may be searched by hand.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Law firms and fund managers in George Town expect punctuality and business dress.
    - Avoid jokes about tax havens.
    - Say Cayman or the Cayman Islands, never the Caymans.
  social:
    - Many shops and services close on Sunday.
    - Mr or Miss with a first name is a common mark of respect.
    - Check the bill before tipping, as a gratuity is usually added.
