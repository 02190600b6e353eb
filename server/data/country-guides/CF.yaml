sources:
  canada: 2026-08-20
  uk: 2026-05-28
  us: 2026-01-14
summary: >-
  Armed groups hold large parts of the Central African Republic and have attacked aid workers,
  peacekeepers and foreign mining firms. Bangui is steadier but could deteriorate fast, and the
  airport and borders can close without notice. Emergency numbers are unreliable, and help is
  unlikely to come outside the capital.
threats:
  - topic: Armed conflict
    text: >-
      Rebels occupy parts of the north and south-east, and military operations continue. A curfew
      runs from midnight to 5am everywhere but Bangui.
  - topic: Kidnapping
    text: >-
      Gangs and militias often take hostages for ransom, including foreigners and staff of
      international bodies.
  - topic: Landmines
    text: >-
      Unmarked mines may lie anywhere outside Bangui, especially towards Cameroon and Chad and near
      Bambari.
  - topic: Medical care
    text: Even routine treatment may require evacuation.
  - topic: Local laws
    text: >-
      Trading gemstones needs a government licence. Do not photograph the presidential palace,
      airports, power plants or security sites.
crime: >-
  Armed robbery, carjacking and murder are common, above all at night and on main roads. In Bangui,
  the PK5 district calls for particular care.
civilUnrest: >-
  Protests, some outside Western embassies, have ended in deaths, and they are more likely around
  elections. Stay where you are until unrest passes.
transport: >-
  Avoid all road travel beyond Bangui and any movement at night, when officers at checkpoints extort
  drivers. US government staff use armoured cars even in the capital. Rain from May to October can
  close dirt roads for days.
regionalWarnings:
  - area: The whole country outside Bangui, including Bimbo, Bégoua and Coline
    reason: armed conflict and banditry
    score: 4
    governments: [uk]
  - area: >-
      Bangui and its M'Poko airport
    reason: unstable security
    score: 3
    governments: [uk]
    cities: [Bangui]
emergencyNumbers:
  - service: All emergencies
    number: '117'
  - service: Fire
    number: '118'
  - service: Gendarmerie
    number: '2161 2200'
etiquette:
  business:
    - French is used for business, and a greeting in Sango is warmly received.
    - Call on the relevant officials before starting work, and use their titles.
    - Agreements are made face to face and take time.
  social:
    - Shake hands with each person on arriving and leaving.
    - >-
      Always ask before taking anyone's photograph.
    - >-
      Avoid talk of religion, armed groups or Russia's role.
