sources:
  canada: 2026-09-21
  uk: 2026-09-18
  us: 2025-12-29
summary: >-
  Russia's war against Ukraine brings drone strikes as far as Moscow and St Petersburg, and
  foreigners have been jailed on false charges to gain leverage over their governments. Foreign bank
  cards do not work, flights out are few and embassies can do little to help.
threats:
  - topic: Arbitrary detention
    text: >-
      A post, a donation to Ukraine or a link to an organisation labelled undesirable can lead to
      prosecution, even if it happened abroad. Dual nationals are treated as Russian only and may be
      conscripted or barred from leaving.
  - topic: Armed conflict
    text: >-
      Strikes are heaviest in the Bryansk, Kursk, Belgorod, Rostov and Krasnodar regions and also
      reach Kazan and inland infrastructure. Shelter away from windows. Sharing images of the damage
      is a crime.
  - topic: Terrorism
    text: >-
      Terrorists are very likely to try again after the March 2024 massacre at Crocus City Hall near
      Moscow. The North Caucasus has frequent attacks and kidnappings.
  - topic: Surveillance
    text: >-
      Assume that calls, devices and hotel rooms are monitored or searched. A foreign SIM may have
      no data or SMS for a day or longer, and LinkedIn, Facebook, Instagram and X are blocked.
  - topic: Local laws
    text: >-
      Carry your original passport, visa, migration card and registration. The LGBT movement is
      classed as extremist, and a rainbow symbol can bring jail and deportation.
crime: >-
  Pickpockets work underpasses, stations and airports, and spiked drinks lead to robbery. Thieves
  pose as police, notably in St Petersburg, and gangs extort foreign firms. People of African or
  Asian descent can face harassment or assault.
civilUnrest: >-
  Even a lone protester can be arrested, and bystanders are taken in for questioning. Never film a
  demonstration or the officers policing it.
transport: >-
  Drone alerts shut airports without notice, and Russian airlines raise safety concerns. Exits by
  air run through hubs such as Türkiye, Serbia and the Middle East, and the Finnish border is
  closed. Book taxis by app or through a hotel. Satellite navigation often fails and fuel is short.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Take legal advice on sanctions before any meeting, payment or contract.
    - Address senior people by first name and patronymic, and wear a dark suit.
    - Decisions come from the top. Bring Russian-language papers and an interpreter.
  social:
    - Do not shake hands across a threshold or with gloves on.
    - Take off your shoes in a home, and bring an odd number of flowers.
    - Do not ask contacts for their views on the war, since answering can endanger them.
