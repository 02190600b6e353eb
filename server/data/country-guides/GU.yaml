sources:
  canada: 2026-09-15
summary: >-
  Guam is a United States territory where typhoons are a greater concern than crime. US federal
  law and customs rules apply.
threats:
  - topic: Typhoons
    text: >-
      Storms are likeliest from July to December. Some areas have had boil-water notices since
      Typhoon Mawar in 2023.
  - topic: Earthquakes and tsunamis
    text: Both can occur, so learn the route to high ground from a coastal hotel.
  - topic: Wartime ordnance
    text: >-
      Second World War munitions turn up on building sites, farms and beaches, and are not always
      signposted.
  - topic: Cannabis
    text: Local law allows a small amount, but any quantity is still a federal offence.
crime: Pickpocketing and bag snatching are the usual offences against visitors.
transport: >-
  Buses are slow and unreliable, and there are few pavements outside central Hagåtña and Tamuning.
  Roads in the south flood easily.
etiquette:
  business:
    - American business practice applies, but an island-print shirt replaces the suit.
    - Guam is across the date line from the US mainland, so confirm the day of any call.
    - Family connections carry weight in business and government.
  social:
    - The Chamorro greeting is Håfa adai.
    - Accept food when it is offered, especially at a village fiesta.
    - Tip as in the US unless a service charge has been added.
