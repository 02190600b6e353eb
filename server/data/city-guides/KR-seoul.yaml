geonamesId: 1835848
overview: >-
  Seoul is South Korea's capital and the headquarters of its large conglomerates. It lies close to
  the North Korean border, and subway stations double as shelters during drills and alerts.
businessDistricts: >-
  The three main office districts are Gwanghwamun and Jongno, Yeouido for finance, and Gangnam
  along Teheran-ro. Many technology firms are in Pangyo, to the south.
areasToAvoid: >-
  No district is unsafe, but take care late at night in Itaewon, Hongdae and Gangnam's club
  streets. Leave any narrow lane that is becoming tightly packed.
crime: >-
  Theft is uncommon. Harassment and sexual assault occur around bars and clubs, so watch your
  drink.
protestSites: >-
  Large rallies fill Gwanghwamun Square and Seoul Plaza on many weekends, and others gather at the
  National Assembly on Yeouido. Foreigners may not take part.
airportTransfer: >-
  From Incheon, the AREX express reaches Seoul Station in about 45 minutes, and limousine buses
  serve the main hotels. Gimpo is closer and is on the subway.
transport: >-
  The subway is signed in English and takes the T-money card. Book taxis with Kakao T or Uber, and
  navigate with Naver Map or KakaoMap.
seasons: >-
  Monsoon rain from late June to August can flood riverside roads and parts of Gangnam. Spring
  brings yellow dust, and winters are dry and very cold.
