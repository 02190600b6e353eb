openapi: 3.1.0
info:
  title: Farwatch API
  version: 1.0.0
  description: |
    Times are ISO 8601 in UTC. A request body is at most 1 MB. Responses may gain fields.

    An open app also connects to Socket.IO at the same address, with the `websocket` transport and
    `auth: { token }`. The server emits `alert` with an `AlertEvent`, and disconnects a revoked session.
servers:
  - url: /
security:
  - session: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: The database answers
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Sign in with a password
      description: >-
        Fails with `invalid_credentials`, `subscription_inactive` or `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: A new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logout
      tags: [auth]
      summary: Revoke the session and remove its devices and location
      security: [{ anySession: [] }]
      responses:
        '204':
          description: The token no longer works
        default: { $ref: '#/components/responses/Problem' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Send a password reset e-mail
      description: >-
        Fails with `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: The same answer for any address
        default: { $ref: '#/components/responses/Problem' }
  /auth/reset:
    get:
      operationId: getResetPage
      # Mail services append their own parameters to links.
      x-eov-allow-unknown-query-parameters: true
      tags: [auth]
      summary: Show the reset page without using up the token
      security: []
      parameters:
        - name: token
          in: query
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The reset form
          content:
            text/html:
              schema: { type: string }
        '400':
          description: The link is invalid, used or expired
          content:
            text/html:
              schema: { type: string }
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: resetPassword
      tags: [auth]
      summary: Set a password and revoke every session
      description: >-
        The page's form gets HTML. A JSON request gets 204, `invalid_reset_token` or `weak_password`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The confirmation page
          content:
            text/html:
              schema: { type: string }
        '204':
          description: The password is set
        '400':
          description: The token or password was refused
          content:
            text/html:
              schema: { type: string }
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sso:
    get:
      operationId: startSso
      tags: [auth]
      summary: Get the identity provider's address for a work domain
      description: >-
        Fails with `sso_domain_unknown`, `sso_redirect_refused`, `sso_provider_unavailable` or
        `rate_limited`.
      security: []
      parameters:
        - name: domain
          in: query
          required: true
          allowReserved: true
          description: A domain or a whole e-mail address.
          schema: { type: string, minLength: 1, maxLength: 254 }
        - name: redirectUri
          in: query
          required: true
          allowReserved: true
          schema: { type: string, maxLength: 500 }
        - name: codeChallenge
          in: query
          required: true
          description: The PKCE S256 challenge.
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
      responses:
        '200':
          description: The page to open
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SsoAuthorization' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sso/exchange:
    post:
      operationId: exchangeSsoCode
      tags: [auth]
      summary: Exchange the provider's code for a session
      description: >-
        Fails with `sso_failed`, `sso_user_unknown`, `sso_provider_unavailable` or
        `subscription_inactive`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SsoExchange' }
      responses:
        '200':
          description: A new session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getAccount
      tags: [accounts]
      summary: Get the user, organisation and entitlements
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAccount
      tags: [accounts]
      summary: Turn push on or off
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountPatch' }
      responses:
        '200':
          description: The account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Problem' }
  /countries:
    get:
      operationId: listCountries
      tags: [destinations]
      summary: List every country by name
      responses:
        '200':
          description: The countries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CountryList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /countries/{code}:
    get:
      operationId: getCountry
      tags: [destinations]
      summary: Get a country's page
      parameters:
        - name: code
          in: path
          required: true
          schema: { $ref: '#/components/schemas/CountryCode' }
      responses:
        '200':
          description: The country
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Country' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /cities:
    get:
      operationId: listCities
      tags: [destinations]
      summary: List every city, largest first
      responses:
        '200':
          description: The cities
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CityList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /cities/{id}:
    get:
      operationId: getCity
      tags: [destinations]
      summary: Get a city's page
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The city
          content:
            application/json:
              schema: { $ref: '#/components/schemas/City' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /content:
    patch:
      operationId: updateContent
      tags: [destinations]
      summary: Set a destination's level, edit its sections or confirm them
      description: >-
        Fails with `stale_revision`.
      security: [{ session: [analyst] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContentPatch' }
      responses:
        '200':
          description: The new revision
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentRevision' }
        default: { $ref: '#/components/responses/Problem' }
  /content/reviews:
    get:
      operationId: listContentReviews
      tags: [destinations]
      summary: List the 100 destinations most in need of review
      security: [{ session: [analyst] }]
      responses:
        '200':
          description: Raised advisories first, then unreviewed destinations by level
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContentReviewList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents:
    get:
      operationId: listIncidents
      tags: [incidents]
      summary: List published incidents, latest revision first
      description: >-
        Both filters apply to the latest revision's time. With neither, the window is 7 days.
      parameters:
        - name: window
          in: query
          schema: { $ref: '#/components/schemas/IncidentWindow' }
        - name: since
          in: query
          allowReserved: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: At most 10,000 summaries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createIncident
      tags: [incidents]
      summary: Publish an incident or save a draft
      description: >-
        A repeated `Idempotency-Key` returns the first request's incident, or fails with
        `idempotency_key_reused` if the body differs.
      security: [{ session: [analyst] }]
      parameters:
        - name: Idempotency-Key
          in: header
          schema: { type: string, minLength: 1, maxLength: 200 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewIncident' }
      responses:
        '201':
          description: The incident
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Incident' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/nearby:
    get:
      operationId: listNearbyIncidents
      tags: [incidents]
      summary: List active incidents within 100 km of the stored location
      responses:
        '200':
          description: At most 50, highest level first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NearbyIncidentList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/preview:
    post:
      operationId: previewIncident
      tags: [incidents]
      summary: Show what publishing would do
      security: [{ session: [analyst] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentPreviewRequest' }
      responses:
        '200':
          description: The preview
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}:
    get:
      operationId: getIncident
      tags: [incidents]
      summary: Get an incident
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The incident. A draft is 404 to a traveller
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Incident' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateIncident
      tags: [incidents]
      summary: Edit or publish a draft, or update or close an incident
      description: >-
        A request that changes nothing notifies nobody, and a retry of the request that made the
        current revision succeeds without effect. Fails with `stale_revision` or `incident_closed`.
      security: [{ session: [analyst] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentPatch' }
      responses:
        '200':
          description: The incident
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Incident' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDraft
      tags: [incidents]
      summary: Delete a draft
      description: >-
        Fails with `incident_published`.
      security: [{ session: [analyst] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The draft is deleted
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/delivery:
    get:
      operationId: getDeliveryReport
      tags: [incidents]
      summary: Count the latest revision's alerts and pushes
      security: [{ session: [analyst] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryReport' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /analyst/incidents:
    get:
      operationId: listAnalystIncidents
      tags: [incidents]
      summary: List incidents by state
      security: [{ session: [analyst] }]
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/IncidentState' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Drafts oldest first; otherwise latest revision first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnalystIncidentPage' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /analyst/point-lookup:
    post:
      operationId: lookUpPoint
      tags: [incidents]
      summary: Find a point's country and nearest city
      security: [{ session: [analyst] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Coordinates' }
      responses:
        '200':
          description: The country and city
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointDescription' }
        default: { $ref: '#/components/responses/Problem' }
  /profiles:
    get:
      operationId: listProfiles
      tags: [profiles]
      summary: List the user's alert profiles, oldest first
      responses:
        '200':
          description: The profiles
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createProfile
      tags: [profiles]
      summary: Create an alert profile
      description: >-
        Fails with `profile_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProfile' }
      responses:
        '201':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /profiles/preview:
    post:
      operationId: previewProfile
      tags: [profiles]
      summary: Count the incidents of the last 30 days that a profile would match
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileCriteria' }
      responses:
        '200':
          description: The count
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfilePreview' }
        default: { $ref: '#/components/responses/Problem' }
  /profiles/{id}:
    patch:
      operationId: updateProfile
      tags: [profiles]
      summary: Change an alert profile
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProfile
      tags: [profiles]
      summary: Delete an alert profile and keep its alerts
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The profile is deleted
        default: { $ref: '#/components/responses/Problem' }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: List the user's alerts, most recently updated first
      parameters:
        - { name: unread, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of 30
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      tags: [alerts]
      summary: Mark an alert read
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertRead' }
      responses:
        '204':
          description: The alert is read, unless it has a revision newer than `revision`
        default: { $ref: '#/components/responses/Problem' }
  /location:
    put:
      operationId: updateLocation
      tags: [locations]
      summary: Store the user's last location
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationUpload' }
      responses:
        '200':
          description: The stored location, which is the earlier upload if that is newer
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredLocation' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteLocation
      tags: [locations]
      summary: Remove the location unless another live session uploaded it
      responses:
        '204':
          description: This session has no stored location
        default: { $ref: '#/components/responses/Problem' }
  /push-token:
    put:
      operationId: registerDevice
      tags: [push]
      summary: Register the phone's native push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204':
          description: The token belongs to this user
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterDevice
      tags: [push]
      summary: Remove the named device, or with no body this session's
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRemoval' }
      responses:
        '204':
          description: The device is removed
        default: { $ref: '#/components/responses/Problem' }
  /push-test:
    post:
      operationId: sendTestPush
      tags: [push]
      summary: Send a test push to the user's devices
      description: >-
        Fails with `no_device`, `push_failed` or `rate_limited`.
      responses:
        '200':
          description: A provider accepted at least one push
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestPushResult' }
        default: { $ref: '#/components/responses/Problem' }
  /trips:
    get:
      operationId: listTrips
      tags: [trips]
      summary: List the user's trips by start date
      security: [{ session: [tracking] }]
      responses:
        '200':
          description: The trips
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      description: >-
        A live session of an active user whose organisation subscribes. The scope `analyst` needs
        that role, and `tracking` needs that entitlement. Fails with `unauthenticated`,
        `subscription_inactive`, `forbidden` or `not_entitled`.
    anySession:
      type: http
      scheme: bearer
      description: A session token, even if it has expired or the subscription has lapsed.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 200 }
  responses:
    NotModified:
      description: The `If-None-Match` header names the current ETag.
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Level:
      type: integer
      minimum: 1
      maximum: 5
      description: '1 Low, 2 Moderate, 3 Medium, 4 High, 5 Extreme.'
    CountryCode: { type: string, pattern: '^[A-Z]{2}$' }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    Revision: { type: integer, minimum: 0, maximum: 1000000000 }
    Coordinates:
      type: object
      additionalProperties: false
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    Problem:
      description: >-
        An RFC 9457 problem.
      type: object
      required: [type, title, status, code]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: 'A stable identifier, such as stale_revision.'
        detail: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        password: { type: string, minLength: 1, maxLength: 1024 }
    Session:
      type: object
      required: [token]
      properties:
        token: { type: string }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, pattern: '^[^\x00]+$', maxLength: 320 }
    PasswordReset:
      type: object
      additionalProperties: false
      required: [token, password]
      properties:
        token: { type: string, maxLength: 200 }
        password: { type: string, maxLength: 1024 }
    SsoAuthorization:
      type: object
      required: [authorizationUrl, state]
      properties:
        authorizationUrl: { type: string }
        state: { type: string }
    SsoExchange:
      type: object
      additionalProperties: false
      required: [code, state, codeVerifier]
      properties:
        code: { type: string, minLength: 1, maxLength: 4096 }
        state: { type: string, minLength: 1, maxLength: 200 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        iss:
          type: string
          maxLength: 500
          description: "The redirect's RFC 9207 issuer parameter, if it has one."
    Role: { type: string, enum: [traveller, analyst] }
    Entitlements:
      type: object
      required: [assistance, tracking, deviceLocate]
      properties:
        assistance: { type: boolean }
        tracking: { type: boolean }
        deviceLocate: { type: boolean }
    User:
      type: object
      required: [id, email, name, role, pushEnabled]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        name: { type: [string, 'null'] }
        role: { $ref: '#/components/schemas/Role' }
        pushEnabled: { type: boolean }
    Organisation:
      description: >-
        `assistancePhone` and `locateUrl` are null without their entitlements.
      type: object
      required: [id, name, assistancePhone, locateUrl]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        assistancePhone: { type: [string, 'null'] }
        locateUrl: { type: [string, 'null'] }
    Account:
      type: object
      required: [user, organisation, entitlements]
      properties:
        user: { $ref: '#/components/schemas/User' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        entitlements: { $ref: '#/components/schemas/Entitlements' }
    AccountPatch:
      type: object
      additionalProperties: false
      required: [pushEnabled]
      properties:
        pushEnabled: { type: boolean }
    Government: { type: string, enum: [canada, uk, us] }
    Provenance:
      description: >-
        Where a section or level comes from.
      type: object
      required: [origin, source, date, isReviewed]
      properties:
        origin: { type: string, enum: [baseline, import, analyst] }
        source:
          type: string
          description: 'A phrase for travellers, without the date or a final full stop.'
        date: { type: [string, 'null'], format: date }
        isReviewed: { type: boolean, description: 'An analyst wrote or confirmed it.' }
    Advisory:
      type: object
      required: [government, score, label, hasRegionalWarning, publishedAt, url]
      properties:
        government: { $ref: '#/components/schemas/Government' }
        score: { type: integer, minimum: 1, maximum: 4 }
        label: { type: string, description: 'The score in words.' }
        hasRegionalWarning: { type: boolean }
        publishedAt: { type: string, format: date-time }
        url: { type: string }
    EmergencyNumber:
      type: object
      required: [service, number]
      properties:
        service: { type: string }
        number: { type: string }
    SectionKey:
      type: string
      enum:
        [
          security,
          govAdvice,
          wardenMessages,
          embassyContacts,
          etiquette,
          vaccination,
          overview,
          orientation,
          crime,
          civilUnrest,
          seekingHelp,
          portOfEntry,
          transport,
          weather,
        ]
    CountrySections:
      description: >-
        Markdown.
      type: object
      required: [security, govAdvice, wardenMessages, embassyContacts, etiquette, vaccination]
      properties:
        security: { type: string }
        govAdvice: { type: string }
        wardenMessages: { type: string }
        embassyContacts: { type: string }
        etiquette: { type: string }
        vaccination: { type: string }
    CitySections:
      description: >-
        Markdown.
      type: object
      required:
        [
          overview,
          security,
          orientation,
          crime,
          civilUnrest,
          seekingHelp,
          portOfEntry,
          transport,
          weather,
        ]
      properties:
        overview: { type: string }
        security: { type: string }
        orientation: { type: string }
        crime: { type: string }
        civilUnrest: { type: string }
        seekingHelp: { type: string }
        portOfEntry: { type: string }
        transport: { type: string }
        weather: { type: string }
    CountrySectionProvenance:
      type: object
      required: [security, govAdvice, wardenMessages, embassyContacts, etiquette, vaccination]
      properties:
        security: { $ref: '#/components/schemas/Provenance' }
        govAdvice: { $ref: '#/components/schemas/Provenance' }
        wardenMessages: { $ref: '#/components/schemas/Provenance' }
        embassyContacts: { $ref: '#/components/schemas/Provenance' }
        etiquette: { $ref: '#/components/schemas/Provenance' }
        vaccination: { $ref: '#/components/schemas/Provenance' }
    CitySectionProvenance:
      type: object
      required:
        [
          overview,
          security,
          orientation,
          crime,
          civilUnrest,
          seekingHelp,
          portOfEntry,
          transport,
          weather,
        ]
      properties:
        overview: { $ref: '#/components/schemas/Provenance' }
        security: { $ref: '#/components/schemas/Provenance' }
        orientation: { $ref: '#/components/schemas/Provenance' }
        crime: { $ref: '#/components/schemas/Provenance' }
        civilUnrest: { $ref: '#/components/schemas/Provenance' }
        seekingHelp: { $ref: '#/components/schemas/Provenance' }
        portOfEntry: { $ref: '#/components/schemas/Provenance' }
        transport: { $ref: '#/components/schemas/Provenance' }
        weather: { $ref: '#/components/schemas/Provenance' }
    CountrySummary:
      type: object
      required: [code, name, aliases, region, subregion, riskLevel, updatedAt]
      properties:
        code: { $ref: '#/components/schemas/CountryCode' }
        name: { type: string }
        aliases: { type: array, items: { type: string } }
        region: { type: string }
        subregion: { type: string }
        riskLevel: { $ref: '#/components/schemas/Level' }
        updatedAt: { type: string, format: date-time }
    CountryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CountrySummary' } }
    CitySummary:
      type: object
      required: [id, countryCode, name, aliases, lat, lon, riskLevel]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        name: { type: string }
        aliases: { type: array, items: { type: string } }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        riskLevel: { $ref: '#/components/schemas/Level' }
    CityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CitySummary' } }
    Country:
      allOf:
        - $ref: '#/components/schemas/CountrySummary'
        - type: object
          required:
            [
              revision,
              levelProvenance,
              hasAnalystLevel,
              raisedAdvisoryLevel,
              advisories,
              emergencyNumbers,
              sections,
              sectionProvenance,
              cities,
              activeIncidentCount,
              activeIncidents,
            ]
          properties:
            revision: { $ref: '#/components/schemas/Revision' }
            levelProvenance: { $ref: '#/components/schemas/Provenance' }
            hasAnalystLevel:
              type: boolean
              description: False when the level follows the advisories.
            raisedAdvisoryLevel:
              anyOf: [{ $ref: '#/components/schemas/Level' }, { type: 'null' }]
              description: 'The level that a newer advisory implies, when it exceeds the level an analyst set.'
            advisories: { type: array, items: { $ref: '#/components/schemas/Advisory' } }
            emergencyNumbers:
              { type: array, items: { $ref: '#/components/schemas/EmergencyNumber' } }
            sections: { $ref: '#/components/schemas/CountrySections' }
            sectionProvenance: { $ref: '#/components/schemas/CountrySectionProvenance' }
            cities:
              type: array
              items: { $ref: '#/components/schemas/CitySummary' }
              description: 'The capital first, then by population.'
            activeIncidentCount: { type: integer }
            activeIncidents:
              type: array
              items: { $ref: '#/components/schemas/IncidentSummary' }
              description: 'The latest 20.'
    City:
      allOf:
        - $ref: '#/components/schemas/CitySummary'
        - type: object
          required:
            [
              countryName,
              isCapital,
              timeZone,
              currencyCode,
              mainAirportCode,
              emergencyNumbers,
              revision,
              updatedAt,
              levelProvenance,
              hasAnalystLevel,
              raisedAdvisoryLevel,
              sections,
              sectionProvenance,
            ]
          properties:
            countryName: { type: string }
            isCapital: { type: boolean }
            timeZone: { type: string }
            currencyCode: { type: [string, 'null'] }
            mainAirportCode:
              { type: [string, 'null'], description: 'Null when no airport is open.' }
            emergencyNumbers:
              { type: array, items: { $ref: '#/components/schemas/EmergencyNumber' } }
            revision: { $ref: '#/components/schemas/Revision' }
            updatedAt: { type: string, format: date-time }
            levelProvenance: { $ref: '#/components/schemas/Provenance' }
            hasAnalystLevel:
              type: boolean
              description: 'False when the level follows the country and its regional warnings.'
            raisedAdvisoryLevel:
              anyOf: [{ $ref: '#/components/schemas/Level' }, { type: 'null' }]
              description: 'The level that a newer advisory implies, when it exceeds the level an analyst set.'
            sections: { $ref: '#/components/schemas/CitySections' }
            sectionProvenance: { $ref: '#/components/schemas/CitySectionProvenance' }
    SectionText: { type: string, pattern: '\S', maxLength: 100000 }
    SectionEdits:
      type: object
      additionalProperties: false
      properties:
        security: { $ref: '#/components/schemas/SectionText' }
        govAdvice: { $ref: '#/components/schemas/SectionText' }
        wardenMessages: { $ref: '#/components/schemas/SectionText' }
        embassyContacts: { $ref: '#/components/schemas/SectionText' }
        etiquette: { $ref: '#/components/schemas/SectionText' }
        vaccination: { $ref: '#/components/schemas/SectionText' }
        overview: { $ref: '#/components/schemas/SectionText' }
        orientation: { $ref: '#/components/schemas/SectionText' }
        crime: { $ref: '#/components/schemas/SectionText' }
        civilUnrest: { $ref: '#/components/schemas/SectionText' }
        seekingHelp: { $ref: '#/components/schemas/SectionText' }
        portOfEntry: { $ref: '#/components/schemas/SectionText' }
        transport: { $ref: '#/components/schemas/SectionText' }
        weather: { $ref: '#/components/schemas/SectionText' }
    ContentPatch:
      description: >-
        Names exactly one of `countryCode` and `cityId`.
      type: object
      additionalProperties: false
      required: [revision]
      properties:
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        cityId: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        riskLevel:
          anyOf: [{ $ref: '#/components/schemas/Level' }, { type: 'null' }]
          description: 'Null lets a country follow its advisories, or a city its country.'
        sections: { $ref: '#/components/schemas/SectionEdits' }
        confirmedSections:
          type: array
          maxItems: 14
          items: { $ref: '#/components/schemas/SectionKey' }
        restoredSections:
          description: Sections that return to their baseline and imported text.
          type: array
          maxItems: 14
          items: { $ref: '#/components/schemas/SectionKey' }
    ContentRevision:
      type: object
      required: [revision, riskLevel, updatedAt]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        riskLevel: { $ref: '#/components/schemas/Level' }
        updatedAt: { type: string, format: date-time }
    ContentReview:
      type: object
      required: [countryCode, cityId, name, riskLevel, raisedAdvisoryLevel, unreviewedSectionCount]
      properties:
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        cityId: { anyOf: [{ $ref: '#/components/schemas/Uuid' }, { type: 'null' }] }
        name: { type: string }
        riskLevel: { $ref: '#/components/schemas/Level' }
        raisedAdvisoryLevel:
          anyOf: [{ $ref: '#/components/schemas/Level' }, { type: 'null' }]
          description: 'The level that a newer advisory implies, when it exceeds the level an analyst set.'
        unreviewedSectionCount: { type: integer }
    ContentReviewList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ContentReview' } }
    IncidentStatus: { type: string, enum: [draft, published, updated, closed] }
    IncidentState: { type: string, enum: [live, draft, closed] }
    IncidentWindow: { type: string, enum: [24h, 7d, 30d] }
    ClosureReason: { type: string, enum: [resolved, retracted] }
    IncidentTitle: { type: string, pattern: '\S', maxLength: 120 }
    IncidentFacts: { type: string, maxLength: 4000, description: 'Empty only in a draft.' }
    IncidentAdvice: { type: string, maxLength: 2000, description: 'Empty only in a draft.' }
    IncidentSummary:
      type: object
      required:
        [
          id,
          title,
          lat,
          lon,
          threatLevel,
          countryCode,
          locationLabel,
          status,
          closureReason,
          revision,
          occurredAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        locationLabel: { type: string }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        closureReason:
          anyOf: [{ $ref: '#/components/schemas/ClosureReason' }, { type: 'null' }]
        revision: { $ref: '#/components/schemas/Revision' }
        occurredAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    IncidentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IncidentSummary' } }
    IncidentContent:
      allOf:
        - $ref: '#/components/schemas/IncidentSummary'
        - type: object
          required: [facts, advice]
          properties:
            facts: { type: string }
            advice: { type: string }
    NearbyIncident:
      allOf:
        - $ref: '#/components/schemas/IncidentSummary'
        - type: object
          required: [distanceKm, alert]
          properties:
            distanceKm:
              type: [number, 'null']
              description: 'From the stored location. Null when there is none or it is over an hour old.'
            alert:
              anyOf: [{ $ref: '#/components/schemas/IncidentAlert' }, { type: 'null' }]
    NearbyIncidentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NearbyIncident' } }
    IncidentRevision:
      type: object
      required: [revision, status, threatLevel, updateNote, closureReason, publishedAt]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        updateNote: { type: [string, 'null'] }
        closureReason:
          anyOf: [{ $ref: '#/components/schemas/ClosureReason' }, { type: 'null' }]
        publishedAt: { type: string, format: date-time }
    IncidentAlert:
      description: >-
        The caller's alert for an incident.
      type: object
      required: [id, revision, readAt, profileName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        readAt: { type: [string, 'null'], format: date-time }
        profileName:
          type: [string, 'null']
          description: 'Null once the profile is deleted.'
    Incident:
      allOf:
        - $ref: '#/components/schemas/IncidentContent'
        - type: object
          required: [createdAt, publishedAt, revisions, alert, distanceKm]
          properties:
            createdAt: { type: string, format: date-time }
            publishedAt: { type: [string, 'null'], format: date-time }
            revisions:
              type: array
              items: { $ref: '#/components/schemas/IncidentRevision' }
              description: 'Published revisions, newest first.'
            alert:
              anyOf: [{ $ref: '#/components/schemas/IncidentAlert' }, { type: 'null' }]
            distanceKm:
              type: [number, 'null']
              description: 'From the stored location. Null when there is none or it is over an hour old.'
    NewIncident:
      type: object
      additionalProperties: false
      required: [title, facts, advice, lat, lon, threatLevel, countryCode, occurredAt]
      properties:
        title: { $ref: '#/components/schemas/IncidentTitle' }
        facts: { $ref: '#/components/schemas/IncidentFacts' }
        advice: { $ref: '#/components/schemas/IncidentAdvice' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        occurredAt: { type: string, format: date-time }
        status:
          type: string
          enum: [draft, published]
          description: 'Defaults to published.'
    IncidentPatch:
      description: >-
        `status: published` publishes a draft. `status: closed` needs `closureReason`. Any other
        change to a published incident makes it `updated`.
      type: object
      additionalProperties: false
      required: [revision]
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
        title: { $ref: '#/components/schemas/IncidentTitle' }
        facts: { $ref: '#/components/schemas/IncidentFacts' }
        advice: { $ref: '#/components/schemas/IncidentAdvice' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        occurredAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        updateNote: { type: string, maxLength: 500 }
        closureReason: { $ref: '#/components/schemas/ClosureReason' }
    IncidentPreviewRequest:
      description: >-
        `incidentId` names the draft or incident being edited.
      type: object
      additionalProperties: false
      required: [title, advice, lat, lon, threatLevel, countryCode]
      properties:
        title: { $ref: '#/components/schemas/IncidentTitle' }
        advice: { $ref: '#/components/schemas/IncidentAdvice' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        incidentId: { $ref: '#/components/schemas/Uuid' }
    NearestCity:
      type: object
      required: [id, name, distanceKm]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        distanceKm: { type: number }
    PointDescription:
      type: object
      required: [countryCode, nearestCity]
      properties:
        countryCode:
          anyOf: [{ $ref: '#/components/schemas/CountryCode' }, { type: 'null' }]
          description: 'Null at sea.'
        nearestCity:
          anyOf: [{ $ref: '#/components/schemas/NearestCity' }, { type: 'null' }]
          description: "Within 100 km, in the point's country if it has one."
    PushText:
      type: object
      required: [title, body]
      properties:
        title: { type: string }
        body: { type: string }
    IncidentPreview:
      type: object
      required: [recipientCount, push, point, nearbyIncidents]
      properties:
        recipientCount: { type: integer }
        push: { $ref: '#/components/schemas/PushText' }
        point: { $ref: '#/components/schemas/PointDescription' }
        nearbyIncidents:
          type: array
          items: { $ref: '#/components/schemas/IncidentSummary' }
          description: 'The 3 nearest other active incidents within 25 km.'
    DeliveryReport:
      type: object
      required: [alertedCount, pushedCount, failedCount, readCount, lastPushDelayMs]
      properties:
        alertedCount: { type: integer }
        pushedCount: { type: integer }
        failedCount: { type: integer }
        readCount: { type: integer }
        lastPushDelayMs:
          type: [number, 'null']
          description: 'From publishing to the last accepted push.'
    AnalystIncident:
      allOf:
        - $ref: '#/components/schemas/IncidentSummary'
        - type: object
          required: [createdAt, alertedCount, updateCount]
          properties:
            createdAt: { type: string, format: date-time }
            alertedCount: { type: integer }
            updateCount: { type: integer }
    AnalystIncidentPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AnalystIncident' } }
        nextCursor: { type: [string, 'null'] }
        totalCount: { type: integer }
    AreaType: { type: string, enum: [current_location, country, point_radius] }
    ProfileName: { type: string, pattern: '\S', maxLength: 40 }
    RadiusKm: { type: integer, minimum: 5, maximum: 500 }
    ProfileCriteria:
      description: >-
        `country` needs `countryCode`. `point_radius` needs `lat`, `lon` and `radiusKm`.
        `current_location` takes `radiusKm`, by default 50. Fields of other area types are ignored.
      type: object
      additionalProperties: false
      required: [areaType, minThreat]
      properties:
        areaType: { $ref: '#/components/schemas/AreaType' }
        minThreat: { $ref: '#/components/schemas/Level' }
        countryCode:
          anyOf: [{ $ref: '#/components/schemas/CountryCode' }, { type: 'null' }]
        lat: { anyOf: [{ $ref: '#/components/schemas/Latitude' }, { type: 'null' }] }
        lon:
          anyOf: [{ $ref: '#/components/schemas/Longitude' }, { type: 'null' }]
        radiusKm: { anyOf: [{ $ref: '#/components/schemas/RadiusKm' }, { type: 'null' }] }
    NewProfile:
      description: >-
        The area fields follow `ProfileCriteria`.
      type: object
      additionalProperties: false
      required: [name, areaType, minThreat]
      properties:
        name: { $ref: '#/components/schemas/ProfileName' }
        areaType: { $ref: '#/components/schemas/AreaType' }
        minThreat: { $ref: '#/components/schemas/Level' }
        countryCode:
          anyOf: [{ $ref: '#/components/schemas/CountryCode' }, { type: 'null' }]
        lat: { anyOf: [{ $ref: '#/components/schemas/Latitude' }, { type: 'null' }] }
        lon:
          anyOf: [{ $ref: '#/components/schemas/Longitude' }, { type: 'null' }]
        radiusKm: { anyOf: [{ $ref: '#/components/schemas/RadiusKm' }, { type: 'null' }] }
        enabled: { type: boolean, description: 'Defaults to true.' }
    ProfilePatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/ProfileName' }
        areaType: { $ref: '#/components/schemas/AreaType' }
        minThreat: { $ref: '#/components/schemas/Level' }
        countryCode:
          anyOf: [{ $ref: '#/components/schemas/CountryCode' }, { type: 'null' }]
        lat: { anyOf: [{ $ref: '#/components/schemas/Latitude' }, { type: 'null' }] }
        lon:
          anyOf: [{ $ref: '#/components/schemas/Longitude' }, { type: 'null' }]
        radiusKm: { anyOf: [{ $ref: '#/components/schemas/RadiusKm' }, { type: 'null' }] }
        enabled: { type: boolean }
    Profile:
      type: object
      required: [id, name, areaType, minThreat, countryCode, lat, lon, radiusKm, enabled, areaName]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        areaType: { $ref: '#/components/schemas/AreaType' }
        minThreat: { $ref: '#/components/schemas/Level' }
        countryCode:
          anyOf: [{ $ref: '#/components/schemas/CountryCode' }, { type: 'null' }]
        lat: { anyOf: [{ $ref: '#/components/schemas/Latitude' }, { type: 'null' }] }
        lon:
          anyOf: [{ $ref: '#/components/schemas/Longitude' }, { type: 'null' }]
        radiusKm: { anyOf: [{ $ref: '#/components/schemas/RadiusKm' }, { type: 'null' }] }
        enabled: { type: boolean }
        areaName:
          type: [string, 'null']
          description: "The country's name, or the nearest city to the point."
    ProfileList:
      type: object
      required: [items, maxCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        maxCount: { type: integer }
    ProfilePreview:
      type: object
      required: [matchCount]
      properties:
        matchCount:
          type: [integer, 'null']
          description: 'Null for a current-location profile with no stored location.'
    Alert:
      type: object
      required: [id, incidentId, revision, createdAt, updatedAt, readAt, incident]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        incidentId: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        readAt: { type: [string, 'null'], format: date-time }
        incident: { $ref: '#/components/schemas/IncidentContent' }
    AlertPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { type: [string, 'null'] }
        unreadCount: { type: integer }
    AlertRead:
      type: object
      additionalProperties: false
      properties:
        revision: { $ref: '#/components/schemas/Revision' }
    AlertEvent:
      description: >-
        The payload of the Socket.IO event `alert`. `title` and `body` are the push text.
      type: object
      required: [incidentId, revision, status, threatLevel, title, body]
      properties:
        incidentId: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        threatLevel: { $ref: '#/components/schemas/Level' }
        title: { type: string }
        body: { type: string }
    LocationUpload:
      type: object
      additionalProperties: false
      required: [lat, lon, capturedAt]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        capturedAt: { type: string, format: date-time }
    StoredLocation:
      allOf:
        - $ref: '#/components/schemas/PointDescription'
        - type: object
          required: [capturedAt]
          properties:
            capturedAt: { type: string, format: date-time }
    DevicePlatform: { type: string, enum: [ios, android] }
    DeviceToken:
      type: string
      pattern: '^[A-Za-z0-9_:-][A-Za-z0-9_:.-]*$'
      maxLength: 1024
    DeviceRegistration:
      type: object
      additionalProperties: false
      required: [token, platform]
      properties:
        token: { $ref: '#/components/schemas/DeviceToken' }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    DeviceRemoval:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { $ref: '#/components/schemas/DeviceToken' }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    TestPushResult:
      type: object
      required: [deviceCount, sentCount]
      properties:
        deviceCount: { type: integer }
        sentCount: { type: integer }
    TripCity:
      type: object
      required: [id, name, countryCode, timeZone, riskLevel]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        countryCode: { $ref: '#/components/schemas/CountryCode' }
        timeZone: { type: string }
        riskLevel: { $ref: '#/components/schemas/Level' }
    SegmentType: { type: string, enum: [flight, hotel, rail, car] }
    TripSegment:
      type: object
      required: [type, fromText, toText, startAt, endAt, cityId, city, originCity]
      properties:
        type: { $ref: '#/components/schemas/SegmentType' }
        fromText: { type: string, description: 'May be empty. For a hotel, its name.' }
        toText: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        cityId: { anyOf: [{ $ref: '#/components/schemas/Uuid' }, { type: 'null' }] }
        city:
          anyOf: [{ $ref: '#/components/schemas/TripCity' }, { type: 'null' }]
          description: 'The destination.'
        originCity: { anyOf: [{ $ref: '#/components/schemas/TripCity' }, { type: 'null' }] }
    Trip:
      type: object
      required: [id, title, startDate, endDate, activeUntil, segments]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        activeUntil:
          type: string
          format: date-time
          description: 'The end of endDate at the last destination, or of the last segment if later.'
        segments: { type: array, items: { $ref: '#/components/schemas/TripSegment' } }
    TripList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Trip' } }
