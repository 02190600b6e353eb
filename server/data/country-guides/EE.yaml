sources:
  canada: 2026-08-11
  uk: 2026-08-11
summary: >-
  Estonia is an orderly country where the usual trouble is pickpocketing in Tallinn's Old Town.
  Drones from the war in Ukraine have strayed into its airspace, so take any official alert
  seriously.
threats:
  - topic: Stray drones
    text: >-
      Military debris has come down in several places. The EE-Alarm system warns by siren and text
      message, and the government's Ole Valmis! app explains what to do.
  - topic: Local laws
    text: >-
      Pedestrians can be fined for not wearing a reflector after dark. Carry photo identification,
      and note that even a tiny amount of cannabis is illegal.
crime: >-
  Small groups of pickpockets work central Tallinn and Tartu in summer, including bars and clubs.
  Assaults are rare and mostly happen late at night. Some visitors of non-European descent have
  been harassed or attacked.
transport: >-
  Bolt, Forus and Uber all operate. At a rank, look for a TAKSO sign, a meter and a fare list in
  the rear window. Taxis are scarce in the countryside.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Arrive on the minute and get to the point, as small talk is brief.
    - A pause means that people are thinking, so do not rush to fill it.
    - Contracts are normally signed digitally, and English is widely used.
  social:
    - Take off your shoes in a home.
    - Estonians see themselves as northern European and dislike the label post-Soviet.
    - An invitation to a sauna is a sign of trust.
