sources:
  canada: 2026-07-29
  uk: 2025-12-10
  us: 2026-07-28
summary: >-
  Street robbery in Montevideo, often by pairs on motorbikes, is the main risk in Uruguay. From
  December to March, thieves follow the crowds to Punta del Este, Rocha and Colonia.
threats:
  - topic: Storms and wildfires
    text: >-
      Heavy storms can last two or three days and cause floods. Fires break out in dry areas between
      December and March.
  - topic: Local laws
    text: >-
      Visitors may not buy cannabis, although registered residents can. Customs may apply strict
      rules to business equipment and medicines.
crime: >-
  In Montevideo, take care in Ciudad Vieja, the port, Plaza Independencia and Avenida 18 de Julio,
  above all at night, and in outer districts such as Casavalle, Marconi and Cerro. Thieves smash car
  windows at traffic lights. Crime is also higher in Canelones, Maldonado and Rivera.
civilUnrest: Marches are regular in Montevideo and mostly peaceful.
transport: >-
  Buses are safe and ride-hailing apps are regulated. Belt up in taxis, whose glass partitions
  injure passengers in sudden stops. The alcohol limit for drivers is zero, and crashes rise in
  summer and at Carnival and Easter.
emergencyNumbers:
  - service: All emergencies
    number: '911'
etiquette:
  business:
    - Bring Spanish-language materials, and expect some conversation before business.
    - Dress soberly, since displays of wealth go down badly.
    - Avoid January, Carnival and Easter week, known here as Tourism Week.
  social:
    - One kiss on the cheek is usual once you know someone.
    - If you are offered mate, drink it all and do not move the straw.
    - Dinner rarely starts before 9pm, and a 10% tip is normal.
