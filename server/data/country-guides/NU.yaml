sources:
  canada: 2026-07-29
  uk: 2025-12-10
summary: >-
  Niue is a quiet island with little crime and no public transport, so arrange your airport transfer
  before you arrive. Cyclones are the main hazard.
threats:
  - topic: Cyclones
    text: Storms between November and April can knock out essential services.
  - topic: Earthquakes and tsunamis
    text: Both occur in the region; move away from the shore after a strong tremor.
crime: Theft is mostly of belongings left unattended.
transport: >-
  To drive, get a local licence from the police. The main road is paved, but poor lighting makes
  night driving difficult.
emergencyNumbers:
  - service: All emergencies
    number: '999'
etiquette:
  business:
    - English and Niuean are both used, and payment is in New Zealand dollars.
    - Niue is almost a full day behind New Zealand, so double-check dates.
    - Dress is informal but modest.
  social:
    - Sunday is for church and rest, and fishing and boating are not accepted that day.
    - Cover swimwear in villages.
    - Wave to passing drivers.
