geonamesId: 1185241
overview: >-
  Dhaka is Bangladesh's capital and the base of its garment trade. Congestion and sudden political
  unrest mean that two or three meetings a day is realistic.
businessDistricts: >-
  Most visitors stay in Gulshan, Banani or Baridhara, the diplomatic area. Banks are in Motijheel
  and Kawran Bazar, and factories lie out in Gazipur, Savar and Narayanganj.
areasToAvoid: >-
  During unrest, avoid Paltan, Motijheel, Shahbag, Mirpur, Mohammadpur, Dhanmondi and Uttara. Do not
  walk or take a rickshaw after dark anywhere.
crime: >-
  Pairs on motorbikes or auto-rickshaws snatch bags and phones, and armed muggings have increased.
  Card fraud is also a risk.
protestSites: >-
  Flashpoints include Baitul Mukarram mosque after Friday prayers, Naya Paltan, Shahbag, Dhaka
  University, the Secretariat and parliament.
airportTransfer: >-
  Book a hotel car from Hazrat Shahjalal airport and refuse help from strangers. Gulshan can take 20
  minutes or well over an hour, and a general strike may leave you with no transport.
transport: >-
  Use a car and driver, and avoid buses. Uber operates, but drivers mostly want cash and number
  plates are in Bangla.
seasons: >-
  The June to October monsoon floods streets and brings dengue. April and May are very hot, and
  winter smog is hazardous.
