sources:
  canada: 2026-07-29
  uk: 2026-07-31
  us: 2026-10-23
summary: >-
  Civil war, terrorism and kidnapping make all of Yemen, including Socotra, extremely dangerous.
  Houthi missile and drone attacks have escalated since July 2026, and the UK reported more strikes
  in the region in January 2027. The British and US embassies are closed, there is no evacuation
  service, and emergency numbers may not be answered.
threats:
  - topic: Kidnapping and detention
    text: >-
      Foreigners are seized from streets, cars and lodgings, and may be sold to al-Qaeda, which has
      murdered hostages. The Houthis have jailed aid workers and dual nationals without cause.
  - topic: Armed conflict
    text: >-
      The Houthis are fighting government forces and striking Saudi Arabia and Red Sea shipping. Air
      raids have hit ports, power stations and Sanaa's airport, and mines lie across the country.
  - topic: Terrorism
    text: >-
      Al-Qaeda and Islamic State use car bombs and suicide attackers, and are strongest in Abyan,
      Marib, Shabwah and Hadramawt. Oil and gas sites and hotels are potential targets.
  - topic: Collapsed services
    text: Food, water, fuel and medicine are scarce, and cholera, polio and measles have returned.
  - topic: Local laws
    text: >-
      Same-sex relations and sex outside marriage can be punished by death. Photographs near
      military sites are likely to get you arrested.
crime: >-
  Carjacking, robbery and extortion are widespread, and military weapons are easy to obtain. Police
  may be unable or unwilling to help.
civilUnrest: >-
  Demonstrations are frequent, and tribal land disputes can turn into gunfights. A state of
  emergency was declared on 30 December 2025.
transport: >-
  Sanaa's airport is closed to commercial flights, and Aden has only a few. Kidnappers target the
  highway linking Sanaa, Taiz and Aden, and checkpoints appear without warning. Ferries are attacked
  or hijacked.
emergencyNumbers:
  - service: Police
    number: '199'
  - service: Ambulance
    number: '191'
  - service: Fire
    number: '191'
etiquette:
  business:
    - Take legal advice first, since the US lists the Houthis as a terrorist organisation.
    - Work in Arabic through a trusted intermediary, and keep Friday free.
    - Hold meetings in the morning, since afternoons are often given to chewing qat.
  social:
    - Women should cover their hair, and men should not offer them a handshake.
    - Eat from the shared dish with your right hand.
    - >-
      Never photograph women or touch a man's jambiya dagger uninvited.
