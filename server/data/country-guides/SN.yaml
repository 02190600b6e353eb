sources:
  canada: 2026-09-28
  uk: 2026-10-15
  us: 2025-12-01
summary: >-
  Street robbery in Dakar and protests that block the airport road are the main concerns in Senegal.
  Take more care in Casamance and near the borders with Mali and Mauritania. Penalties for same-sex
  relations rose sharply in March 2026.
threats:
  - topic: Terrorism and kidnapping
    text: >-
      The jihadist group JNIM has struck in Mali close to the frontier, and armed groups carry out
      abductions in the border zone.
  - topic: Casamance
    text: >-
      Some rebel factions stayed outside the February 2025 peace deal and clash with troops,
      especially near The Gambia. Mines remain, so travel by day, in convoy and on main roads.
  - topic: Local laws
    text: >-
      Same-sex relations carry 5 to 10 years in prison, and promoting or funding them is also a
      crime. The law is enforced, and online profiles may be examined. Everyone should carry photo
      ID and a certified passport copy.
  - topic: Fraud
    text: >-
      Business and job offers by email are a frequent scam, and some money changers pass forged
      notes.
crime: >-
  Thieves on motorbikes snatch bags and phones, and armed robbers have raided hotels used by
  foreigners. In Dakar, be careful at Independence Square, the Gorée ferry terminal and Yoff beach,
  and on the Corniche in the evening.
civilUnrest: >-
  Strikes and political protests are frequent in the cities and can become violent. Foreigners have
  been prosecuted for joining unauthorised ones.
transport: >-
  Book your airport pickup and check the driver's ID. Official taxis are yellow and black and have
  no meter, so fix the fare first. Avoid motorbike taxis, cars rapides and night drives between
  cities. Rains from July to October damage roads.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
  - service: Gendarmerie
    number: '123'
etiquette:
  business:
    - French is the language of business, and a few words of Wolof are warmly received.
    - Ask after health and family before raising the agenda.
    - Avoid Friday prayer time and the days around Tabaski and the Grand Magal of Touba.
  social:
    - Eat from a shared dish with your right hand, keeping to the part in front of you.
    - Dress modestly. Alcohol and smoking are forbidden in the holy city of Touba.
    - Speak respectfully of marabouts and the Sufi brotherhoods.
