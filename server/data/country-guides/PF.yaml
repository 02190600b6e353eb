sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  French Polynesia is a French overseas collectivity with few security concerns. Weather and the sea
  pose the main risks, especially from November to April.
threats:
  - topic: Cyclones and floods
    text: The wet season can bring tropical storms, flooding and landslides.
  - topic: Earthquakes and tsunamis
    text: >-
      The islands are exposed to both, so learn your hotel's route to high ground.
crime: Ordinary care is enough; keep your passport and valuables in the hotel safe.
transport: >-
  Roads are narrow, and many minor ones are unpaved and unlit. Do not count on drivers stopping for
  pedestrians. Bring an international permit if you plan to drive.
emergencyNumbers:
  - service: Police
    number: '17'
  - service: Ambulance
    number: '15'
  - service: Fire
    number: '18'
etiquette:
  business:
    - French is the language of business, and people move to tu sooner than in France.
    - Offices open and close early, so book morning meetings.
    - A floral or open-necked shirt is normal work wear.
  social:
    - Greet people with Ia ora na and thank them with Māuruuru.
    - Leave your shoes at the door of a home, and do not climb on marae (sacred sites).
    - French nuclear testing remains a painful subject.
