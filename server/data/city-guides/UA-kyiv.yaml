geonamesId: 703448
overview: >-
  Kyiv is Ukraine's capital, and its offices keep working under frequent Russian missile and drone
  attack. Choose a hotel with its own shelter and generator, and act on every air alert.
businessDistricts: >-
  Government is in Pechersk, and offices and hotels are around Khreshchatyk, the Golden Gate and
  Podil.
areasToAvoid: >-
  Keep away from power plants, military sites and rail facilities, and never photograph air
  defences. Events attended by officials are likelier targets, and woods north and west of the city
  may be mined.
crime: >-
  Pickpocketing and card cloning are the usual crimes, and muggings in the centre are more common at
  night. Ignore a wallet dropped in front of you.
protestSites: >-
  Martial law bans demonstrations, though gatherings still occur on Independence Square and near
  Parliament. Any crowd is exposed during an air raid.
airportTransfer: >-
  Boryspil and Zhuliany airports are closed. Most visitors come by overnight train from Przemyśl or
  Chełm in Poland, or overland from Moldova, and tickets sell out early.
transport: >-
  The metro is reliable and its deep stations serve as shelters, but alerts can interrupt services
  above ground. Book cars with Uklon, Bolt or Uber, and be indoors before the nightly curfew.
seasons: >-
  From December to February, hard frosts coincide with strikes on the grid that cut heat, water and
  power. Bring warm clothes, a torch and a power bank.
