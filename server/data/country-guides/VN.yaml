sources:
  canada: 2026-07-29
  uk: 2026-09-21
  us: 2026-06-24
summary: >-
  Bag snatching and chaotic traffic are the everyday risks in Vietnam, and violence against
  foreigners is rare. A business dispute or road accident can get you barred from leaving, so take
  legal advice before signing anything.
threats:
  - topic: Exit bans and detention
    text: >-
      You may have to stay until a commercial case is resolved or compensation is paid. Suspects can
      be held for long periods without charge.
  - topic: Surveillance and speech
    text: >-
      The authorities may monitor communications and search devices and hotel rooms. Criticising the
      government, including online, can bring detention or deportation.
  - topic: Typhoons and floods
    text: >-
      Storms hit the coast from May to December. The centre floods in October and November, and
      flooding is also common around Hanoi and in the Mekong Delta.
  - topic: Drugs, vapes and alcohol
    text: >-
      Drug offences can carry the death penalty, and vapes are banned. Methanol has turned up in
      drinks even at licensed bars and hotels.
  - topic: Unexploded ordnance
    text: >-
      Wartime munitions remain in Quảng Trị, elsewhere in the centre and north, and along the Lao
      border. Take particular care on construction sites.
crime: >-
  Motorbike thieves snatch bags and valuables in the big cities, especially around Tet. Bogus
  drivers, some holding a name board, have robbed airport arrivals. Decline a stranger's invitation
  to a card game.
civilUnrest: >-
  Protests are rare and not tolerated. Joining one can mean prison, and you should not photograph
  one.
transport: >-
  Book through Grab, Xanh SM or your hotel, and match the plate to the booking. Avoid motorbike
  taxis and night coaches, and hire a driver instead of driving. For domestic flights, show the
  passport on which you entered.
emergencyNumbers:
  - service: Police
    number: '113'
  - service: Ambulance
    number: '115'
  - service: Fire
    number: '114'
etiquette:
  business:
    - Address people by title and given name, which comes last.
    - Offer cards with both hands, starting with the most senior person.
    - A yes may only mean that you were heard, so confirm agreements in writing.
    - Business stops for a week or more at Tet, in late January or February.
  social:
    - Let the eldest start eating first, and join in the group toasts.
    - Remove shoes in homes, and cover shoulders and knees at pagodas.
    - Stay calm in a dispute, since anger causes loss of face.
