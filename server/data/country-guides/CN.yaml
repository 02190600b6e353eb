sources:
  canada: 2026-09-17
  uk: 2026-08-27
  us: 2026-10-18
summary: >-
  Violent crime against foreigners is rare in mainland China, and the serious risks are legal. A
  commercial dispute can bring an exit ban, and ordinary research or due diligence can be treated as
  espionage. Assume that your devices and messages are read.
threats:
  - topic: Exit bans
    text: >-
      Anyone connected with a business dispute or investigation can be stopped from leaving,
      sometimes for years. You may find out only at the airport, so take legal advice first if your
      firm is in a dispute.
  - topic: Arbitrary detention
    text: >-
      State secrets are defined so broadly that public data can qualify, and suspects can be held
      for six months before formal arrest. People of Chinese descent or with government, media or
      NGO ties face more scrutiny, and dual nationality is not recognised.
  - topic: Surveillance and censorship
    text: >-
      Many foreign sites are blocked and VPNs must be licensed. Private messages criticising the
      government have led to detention. Tibet requires a permit and an organised tour, and Xinjiang
      has constant security checks.
  - topic: Local laws
    text: >-
      Carry your original passport and register your address within 24 hours, which hotels do for
      you. Drug crimes can carry the death penalty, and police test customers in bars, where a
      positive result counts even if the use was legal abroad.
  - topic: Natural hazards
    text: >-
      Typhoons disrupt the southern and eastern coasts from May to November. Floods, earthquakes and
      severe air pollution also occur.
crime: >-
  Strangers in Beijing and Shanghai invite foreigners to tea, a massage or English practice, then
  extort a huge bill. Pickpockets work crowds and overnight trains. Beware of false QR codes and
  callers claiming to be police.
civilUnrest: >-
  Unapproved protests are illegal, and just watching or filming one can lead to detention or
  deportation.
transport: >-
  Use licensed taxis or a ride-hailing app, and have your destination written in Chinese. Insist on
  the meter and a fapiao receipt, especially at airports. Drivers often fail to yield to
  pedestrians.
emergencyNumbers:
  - service: Police
    number: '110'
  - service: Ambulance
    number: '120'
  - service: Fire
    number: '119'
  - service: Traffic police
    number: '122'
etiquette:
  business:
    - >-
      Offer and accept business cards with both hands, starting with the most senior person.
    - The family name comes first. Use it with the job title.
    - Never contradict or embarrass someone in front of colleagues.
    - Avoid Chinese New Year and the first week of October.
  social:
    - At banquets, wait to be seated and let the host make the first toast.
    - Do not give clocks, or stand chopsticks upright in rice.
    - Avoid Taiwan, Tibet, Xinjiang and Tiananmen in conversation and in messages.
    - Tipping is not customary.
