sources:
  canada: 2026-09-16
  uk: 2026-03-19
summary: >-
  Brunei has very little violent crime, and its strict laws are the main risk for a visitor. The
  sharia penal code applies to foreigners and non-Muslims as well as citizens.
threats:
  - topic: Local laws
    text: >-
      Criticising the Sultan, promoting a religion other than Islam and eating in public during
      Ramadan fasting hours can all be prosecuted. Same-sex relations carry penalties up to death,
      although executions are under a moratorium.
  - topic: Drugs and visas
    text: >-
      Many drug offences carry a mandatory death sentence. Foreign workers who overstay can be
      jailed and caned.
  - topic: Monsoon and haze
    text: >-
      Storms from September to January and May to July cause floods and landslides. Smoke from fires
      in Indonesia sometimes makes the air unhealthy.
crime: >-
  Occasional thefts and break-ins peak in July and December. Leave nothing in a parked car.
transport: >-
  Roads are good, but buses are infrequent and stop at 8pm. Book a car or driver before you arrive,
  or have the hotel call a taxi. After a collision, leave the vehicle in place for the police.
emergencyNumbers:
  - service: Police
    number: '993'
  - service: Ambulance
    number: '991'
  - service: Fire
    number: '995'
etiquette:
  business:
    - >-
      Government offices close on Friday and Sunday, and all businesses shut from noon to 2pm on
      Friday.
    - Use titles such as Pengiran, Dato and Haji in full.
    - Handshakes are light, and may not be offered between men and women.
  social:
    - Alcohol is not sold, and it is never a suitable gift.
    - Point with your right thumb instead of a finger.
    - Avoid wearing yellow, the royal colour, at official events.
