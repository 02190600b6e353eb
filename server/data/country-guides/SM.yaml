sources:
  canada: 2026-08-21
  uk: 2025-12-10
summary: >-
  San Marino is a small republic surrounded by Italy, with very little crime. It uses the euro.
threats:
  - topic: Natural hazards
    text: Earthquakes are possible, and wildfires are common in summer.
  - topic: Local laws
    text: >-
      Any drug possession can bring prison or a heavy fine, and rules on public drunkenness are
      strict.
crime: Street crime is very unusual. Keep an eye on your passport, and on your drink in bars.
transport: >-
  Drivers must carry proof of insurance, a reflective jacket and a warning triangle. The alcohol
  limit is 0.05%, and smoking at the wheel is banned.
emergencyNumbers:
  - service: Police
    number: '112'
  - service: Ambulance
    number: '118'
  - service: Fire
    number: '115'
etiquette:
  business:
    - Business is conducted in Italian, with titles such as Dottore or Dottoressa.
    - Dress smartly, and expect a long break at lunchtime.
    - >-
      Offices close on 3 September and for the investiture of the Captains Regent on 1 April and 1
      October.
  social:
    - Citizens are Sammarinese, and do not like being called Italian.
    - Cover your shoulders in churches.
    - A small tip is welcome but not expected.
