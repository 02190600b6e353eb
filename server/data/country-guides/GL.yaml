sources:
  canada: 2026-09-09
  uk: 2026-08-11
  us: 2024-10-28
summary: >-
  Greenland, a self-governing part of the Kingdom of Denmark, has no serious security problems.
  The risks come from weather and distance: flights are often delayed, and rescue in remote areas
  can take days. Book rooms ahead and bring all the medicine you need.
threats:
  - topic: Extreme weather
    text: >-
      Severe cold and snowstorms bring a risk of frostbite, and glare off the ice can damage eyes.
  - topic: Limited emergency services
    text: Medical help and rescue teams are scarce away from the larger towns.
  - topic: Mineral exports
    text: >-
      Taking out gemstones, rocks or precious metals is tightly controlled. Ask the Ministry of
      Mineral Resources before packing samples.
crime: Crime is not a significant concern for visitors.
transport: >-
  No roads or railways link the towns, so you will travel by air or sea. Allow spare days, and
  expect hotels to fill when services are cancelled.
emergencyNumbers:
  - service: All emergencies
    number: '112'
etiquette:
  business:
    - Greenlandic is the official language, while Danish and English are common in offices.
    - Schedules give way to the weather, and rearranging causes no offence.
    - Speak calmly and allow silences.
  social:
    - Say Greenlander or Inuit, never Eskimo.
    - Do not joke about who should own Greenland or criticise seal hunting.
    - Remove your shoes indoors, including at a kaffemik open house.
