sources:
  uk: 2025-09-24
summary: >-
  This remote British Overseas Territory is run from the Falkland Islands and has no residents
  apart from government, research and heritage staff. It can be reached only by sea. In an
  emergency, the Government Officer at King Edward Point can give basic help only.
threats:
  - topic: Extreme weather
    text: >-
      Storms arrive without warning all year and can prevent landings. Pack ice may surround the
      South Sandwich Islands in winter.
  - topic: Derelict whaling stations
    text: >-
      You must stay 200 metres from Leith Harbour, Stromness, Husvik and Prince Olav Harbour
      because of asbestos and unsafe buildings.
  - topic: Unexploded weapons
    text: If you find any, mark the spot and tell the Government Officer.
crime: The territory has no record of crime.
transport: >-
  There are no roads, and maps and sea charts are incomplete. Visitors come by cruise ship, yacht
  or expedition vessel.
etiquette:
  business:
    - >-
      Arrange any visit or project in advance with the territory's government in Stanley.
  social:
    - Clean boots, clothing and bags before every landing to keep out invasive species.
    - Enter research station buildings only by invitation.
