geonamesId: 1040652
overview: >-
  Maputo is Mozambique's capital and main business centre, well over 1,500 km from the insurgency in
  Cabo Delgado.
businessDistricts: >-
  Banks and ministries are in the Baixa, with embassies and hotels in Polana and Sommerschield.
  Newer offices line Avenida Marginal, and industry is in Matola.
areasToAvoid: >-
  Do not walk in the Baixa, on the beach or along the Marginal after dark. Keep off the pavements
  beside the presidential palace and take no photographs there.
crime: >-
  Muggers, sometimes armed, target people carrying phones or bags. Business owners have been
  kidnapped in daylight, so vary your routine, and carry your passport for police checks.
protestSites: >-
  Marches use Avenida Eduardo Mondlane and Praça da Independência. Toll gates and the N4 to South
  Africa are liable to be blocked.
airportTransfer: >-
  The airport is about 6 km north of the centre. Book a hotel shuttle or company driver before you
  fly.
transport: >-
  Use a driver or a taxi called by your hotel, with doors locked. Avoid chapa minibuses.
seasons: >-
  November to April is hot and wet, and floods can close city roads. May to September is dry and
  mild.
