sources:
  canada: 2026-08-11
  uk: 2026-08-25
summary: >-
  Svalbard and Jan Mayen are Norwegian Arctic territories, and Norway's advisories cover Svalbard.
  The dangers are polar bears, avalanches and the distance from rescue. Svalbard lies outside the
  Schengen area, so bring your passport and check that you can re-enter mainland Norway.
threats:
  - topic: Polar bears
    text: Leave Longyearbyen or any other settlement only with a properly equipped guide.
  - topic: Avalanches and glaciers
    text: >-
      Terrain beyond the town is hazardous and the weather turns fast. Read the Governor of
      Svalbard's safety guidance before any field visit.
  - topic: Limited rescue
    text: >-
      Medical and rescue services are thin. Check that your insurance pays for a helicopter and
      evacuation.
transport: Bad weather can delay, reroute or cancel voyages without notice.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '113'
  - service: Fire
    number: '110'
etiquette:
  business:
    - English is widely spoken in Longyearbyen, and first names are normal.
    - Outdoor clothing is accepted at meetings, but lateness is not.
    - >-
      Ask the Governor's office early whether your fieldwork needs notification or a permit.
  social:
    - Take off your boots at the door of hotels, museums and many offices.
    - Do not touch or remove relics of mining, whaling or trapping.
    - Ask before photographing homes, children or sled dogs.
