sources:
  uk: 2024-04-08
summary: >-
  Access to the British Indian Ocean Territory, which includes Diego Garcia, is restricted. There
  are no commercial flights and you need a permit before you set out. If life is at risk, declare
  a maritime emergency and radio the authorities on Diego Garcia.
threats:
  - topic: Restricted access
    text: >-
      Yachts may moor only at the outer islands, with a permit requested at least six weeks ahead
      and proof of insurance.
emergencyNumbers:
  - service: Police
    number: '+246 370 29 38'
etiquette:
  business:
    - >-
      Work visits are arranged through the military or its contractors on Diego Garcia, whose site
      rules apply.
  social:
    - Sovereignty and the removal of the Chagossian people are sensitive subjects.
