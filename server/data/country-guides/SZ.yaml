sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-07-10
summary: >-
  Eswatini is usually quiet, but political protests can turn violent and security forces respond
  hard. Travel by road only in daylight, particularly on the routes from South Africa and
  Mozambique.
threats:
  - topic: Local laws
    text: >-
      Insulting the king or royal family can bring a long prison term. Do not photograph royal
      residences, soldiers or government buildings. Same-sex relations are illegal.
  - topic: Storms
    text: Lightning, hail and floods are common from October to April, above all in the Highveld.
crime: >-
  Pickpocketing and mugging rise before Christmas, and armed carjackings have occurred on roads to
  the borders. Do not walk in central Mbabane or Manzini after dark, and be wary of offers of
  roadside help.
civilUnrest: >-
  Pro-democracy protests in 2021 were put down with force, causing casualties. Further rallies and
  strikes are likeliest in Mbabane and Manzini.
transport: >-
  The Mbabane to Manzini highway is good, but fog, livestock and unlit trailers make night driving
  dangerous. Avoid khumbi minibuses; transfer coaches from Johannesburg are generally safe. Most
  border posts open only from 8am to 5pm.
emergencyNumbers:
  - service: Police
    number: '999'
  - service: Ambulance
    number: '977'
  - service: Fire
    number: '933'
etiquette:
  business:
    - English is used in business, and sawubona is the siSwati greeting.
    - Greet the eldest or most senior person first, using their title.
    - >-
      Projects on communal land need the local chief's approval.
  social:
    - Give and receive with your right hand, supporting the forearm with your left.
    - Call the country Eswatini and its people emaSwati.
    - Ask about dress and camera rules before attending a royal ceremony.
