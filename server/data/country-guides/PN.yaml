sources:
  uk: 2025-03-27
summary: >-
  Pitcairn is a remote British Overseas Territory with no airport, hotel or mobile network. Book a
  homestay or rental before you travel. Its one police officer is the only emergency service, and
  islanders raise the alarm by VHF radio.
threats:
  - topic: Landslides
    text: Heavy rain can bring down rocks and earth.
  - topic: Local laws
    text: >-
      Importing alcohol needs a licence, and drinking is banned on roads, at the Landing and in the
      Public Square.
crime: Visitors are seldom victims of crime.
transport: >-
  A supply ship sails from Mangareva in French Polynesia about 20 times a year. Passengers land by
  longboat, which is difficult in rough weather. Most visitors then get around on foot.
etiquette:
  business:
    - Arrange any work with the Island Council well before sailing.
    - English is spoken alongside Pitkern.
    - >-
      Most adults hold several jobs, and a ship's arrival takes priority over meetings.
  social:
    - >-
      Saturday is the Sabbath in the island's Seventh-day Adventist tradition.
    - You will probably live with a family, so fit in with its mealtimes.
    - Bring your own essentials, as the only shop opens briefly three days a week.
