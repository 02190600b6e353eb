geonamesId: 1816670
overview: >-
  Beijing is the home of China's ministries, regulators and state enterprises. Street crime is low,
  while surveillance and identity checks are intense.
businessDistricts: >-
  The CBD is at Guomao in Chaoyang, near the embassies. Regulators and banks are on Financial
  Street, and technology firms in Zhongguancun and Wangjing.
areasToAvoid: >-
  No district is unsafe, but Tiananmen Square and Zhongnanhai are highly sensitive, so carry your
  passport and do not photograph security staff. Police may test bar customers for drugs.
crime: >-
  Friendly strangers near Tiananmen and Wangfujing invite foreigners to a teahouse or gallery and
  then demand a huge sum. Unlicensed taxis and pedicabs overcharge.
protestSites: >-
  Protests are rare and stopped at once; never film one. Security tightens for the March
  parliamentary sessions, 4 June and 1 October.
airportTransfer: >-
  Capital airport's express train runs to Dongzhimen, and Daxing's to Caoqiao. By road allow about
  an hour from Capital and longer from Daxing, using only the official rank.
transport: >-
  The subway beats the traffic, though bags are scanned at each station. Set up Alipay or WeChat Pay
  before you arrive, and book cars with DiDi.
seasons: >-
  Winter is very cold, with spells of smog, and spring brings dust storms. Downpours in July and
  August cause floods and flight delays.
