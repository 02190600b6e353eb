sources:
  uk: 2025-12-10
summary: >-
  Wallis and Futuna is a remote French territory in the South Pacific. Crime is low and there is no
  recent record of terrorism.
crime: >-
  Some petty theft occurs. Stay off isolated beaches at night, and lock away your passport and spare
  cash.
transport: >-
  Ask your hire firm in advance whether it needs an international driving permit or sets a minimum
  age.
emergencyNumbers:
  - service: All emergencies
    number: '112'
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - French is the language of administration, and little English is spoken.
    - >-
      Three customary kingdoms govern alongside France, so involve the chiefs in any matter of land.
    - Bring a small gift when you call on a chief.
  social:
    - Sunday is for Mass and family.
    - Dress modestly in villages and churches.
    - At a kava ceremony, sit where you are shown and stay silent.
