sources:
  canada: 2026-09-15
  uk: 2026-03-13
summary: >-
  Antigua and Barbuda's main concerns are theft, occasional armed crime and the hurricane season.
  Two local laws catch visitors out: camouflage clothing and smoking in public are both illegal.
threats:
  - topic: Natural hazards
    text: >-
      Hurricanes are possible from June to November, and the islands feel occasional earthquakes.
  - topic: Local laws
    text: >-
      Lighting a cigarette in a public place can lead to arrest. Camouflage clothes and bags are
      confiscated, with a fine or jail possible.
crime: >-
  Pickpocketing and bag snatching rise ahead of the annual festivals. Armed robberies, sexual
  assaults and murders also happen, so take care on foot away from busy roads and do not stop the
  car for anyone who waves you down.
transport: >-
  Taxis charge by zone, without meters; settle the fare and the currency first. Drivers must buy a
  temporary local licence, as international permits are not accepted. Watch for unmarked speed bumps
  and livestock, and expect mostly unpaved roads on Barbuda.
emergencyNumbers:
  - service: All emergencies
    number: '911'
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - >-
      English is the working language, and Mr, Mrs or Dr with the surname is usual at first.
    - >-
      A shirt and tie or a smart dress suits government offices and banks in St John's.
    - Little gets done during Carnival in late July and early August.
  social:
    - Say good morning or good afternoon before asking for anything.
    - Cover up when you leave the beach.
    - Cricket is a welcome subject, and Sir Vivian Richards is a national hero.
