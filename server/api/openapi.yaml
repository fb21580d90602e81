openapi: 3.0.3
info:
  title: Readback API
  version: 0.1.0
  description: |
    The API of the Readback phone app, the command console and agency integrations.

    - An error is an RFC 9457 problem with a stable `code`.
    - A list is `{items, nextCursor}` and pages with `?cursor=`.
    - Lengths count Unicode code points. MB means 2^20 bytes.
    - Every response has an `X-Server-Time` header: the server's clock in Unix milliseconds.
    - Every operation needs a valid license unless it has `x-license-exempt`.
    - `x-roles` lists the only roles that may call an operation.
security:
  - userToken: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is alive
      security: []
      x-license-exempt: true
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that PostgreSQL answers
      security: []
      x-license-exempt: true
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /auth/code:
    post:
      operationId: requestCode
      summary: Send a sign-in code by e-mail
      description: An unknown agency or address gets the same response as a known one.
      security: []
      x-license-exempt: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '202': { description: A code is sent if the account exists. }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a token
      description: Succeeds whatever the license state. A wrong or expired code gets 401 `invalid_code`.
      security: []
      x-license-exempt: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifyRequest' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Extend the session by 30 days
      description: The earlier token stays valid until its own expiry. Sign-out ends both.
      x-license-exempt: true
      responses:
        '200':
          description: The session with a new token.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End the session and close its WebSockets
      x-license-exempt: true
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /license:
    get:
      operationId: getLicense
      summary: Get the agency's license
      description: An agency without a license gets 404 `license_missing`.
      x-license-exempt: true
      responses:
        '200':
          description: The license.
          content: { application/json: { schema: { $ref: '#/components/schemas/License' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /snapshot:
    get:
      operationId: getSnapshot
      summary: Get the caller's state and the event cursor that it corresponds to
      responses:
        '200':
          description: The snapshot.
          content: { application/json: { schema: { $ref: '#/components/schemas/Snapshot' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /events:
    get:
      operationId: listEvents
      summary: List the caller's events after a cursor
      description: A cursor of another epoch, or beyond the log, gets 410 `cursor_expired`.
      parameters:
        - { name: cursor, in: query, required: true, schema: { $ref: '#/components/schemas/EventCursor' } }
      responses:
        '200':
          description: One page of events, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /ws:
    get:
      operationId: openWebSocket
      summary: Receive events and positions live
      description: |
        Authenticate with the bearer header, or with the subprotocols `bearer, <token>`.
        The server sends `Frame` objects as JSON text: a heartbeat first and at least every 15 s.
        The client sends nothing. Close code 4401 means that the session has ended, and 4403 that
        the license is inactive.
      responses:
        '101':
          description: The connection is upgraded.
          content: { application/json: { schema: { $ref: '#/components/schemas/Frame' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /users:
    get:
      operationId: listUsers
      summary: List the agency's users
      responses:
        '200':
          description: Every user, deactivated ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /teams:
    get:
      operationId: listTeams
      summary: List the agency's teams
      responses:
        '200':
          description: Every team.
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's conversations
      description: An incident channel is listed while its incident is active and for 7 days after its last message.
      responses:
        '200':
          description: Conversations, most recent message first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConversationList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /conversations/direct:
    post:
      operationId: openDirectConversation
      summary: Get or create the direct conversation with another user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DirectConversationRequest' } } }
      responses:
        '200':
          description: The conversation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: List a conversation's messages
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/PageCursor'
        - name: beforeSequence
          in: query
          description: Start below this sequence. Ignored when `cursor` is given.
          schema: { type: integer, format: int64, minimum: 1 }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
      responses:
        '200':
          description: Messages, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /messages:
    post:
      operationId: createMessage
      summary: Send a message
      description: Repeating an `id` returns the stored message to its author, and 409 `id_conflict` to anyone else.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageRequest' } } }
      responses:
        '200':
          description: The committed message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /acks:
    post:
      operationId: createAck
      summary: Acknowledge a message
      description: A repeat returns the first acknowledgement. Only a recipient of an ack-required message may call it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AckRequest' } } }
      responses:
        '200':
          description: The stored acknowledgement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Acknowledgement' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /receipts:
    post:
      operationId: reportReceipts
      summary: Report how far the caller's phone has stored and read its conversations
      description: Sequences only increase. An entry for a conversation that the caller is not in is ignored.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReceiptsRequest' } } }
      responses:
        '204': { description: The receipts are stored. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /fixes/batch:
    post:
      operationId: createFixBatch
      summary: Store up to 500 location fixes
      description: Fixes are rejected one by one. A repeated `recordedAt` counts as accepted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FixBatchRequest' } } }
      responses:
        '200':
          description: The result, with the caller's current tracking configuration.
          content: { application/json: { schema: { $ref: '#/components/schemas/FixBatchResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /positions:
    get:
      operationId: listPositions
      summary: List the latest fix of each user that the caller may see
      responses:
        '200':
          description: The latest fixes, the caller's included.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationFixList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /tracking-states:
    get:
      operationId: listTrackingStates
      summary: List the tracking state and latest fix of each user that the caller may see
      responses:
        '200':
          description: One item per visible active user, the caller included.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackingStateList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /tracking-config:
    get:
      operationId: getTrackingConfig
      summary: Get the caller's tracking configuration
      responses:
        '200': { $ref: '#/components/responses/TrackingConfigResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateTrackingConfig
      summary: Change the caller's tracking configuration
      description: |
        Gets 409 `tracking_locked` while the console lock is on, and 409 `tracking_changed` when the
        console made a change after `baseVersion`. Both problems carry the current `trackingConfig`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackingConfigRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/TrackingConfigResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /tracking-config/applied:
    post:
      operationId: confirmTrackingConfig
      summary: Report that the phone has applied a version of its tracking configuration
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppliedVersionRequest' } } }
      responses:
        '204': { description: The version is recorded. }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a photo (15 MB) or a video (100 MB)
      description: |
        The parts come in the order `metadata`, optional `thumbnail`, `file`. Repeating
        an `id` returns the stored item to its author.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [metadata, file]
              properties:
                metadata: { $ref: '#/components/schemas/MediaMetadata' }
                thumbnail: { type: string, format: binary }
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/MediaItemResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    get:
      operationId: listMedia
      summary: List the media items that the caller may see
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: Items, most recent upload first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MediaItemList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Get a media item
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/MediaItemResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/{id}/file:
    get:
      operationId: downloadMediaFile
      summary: Download a media file; supports Range
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/MediaContentResponse' }
        '206': { $ref: '#/components/responses/MediaContentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /media/{id}/thumbnail:
    get:
      operationId: downloadMediaThumbnail
      summary: Download a media item's thumbnail
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/MediaContentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /watch-device:
    put:
      operationId: updateWatchDevice
      summary: Report the caller's watch
      description: A watch that cannot measure heart rate turns monitoring off.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WatchDeviceRequest' } } }
      responses:
        '200':
          description: The stored watch.
          content: { application/json: { schema: { $ref: '#/components/schemas/WatchDevice' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /hr/settings:
    get:
      operationId: getHrSettings
      summary: Get the caller's heart rate settings
      responses:
        '200': { $ref: '#/components/responses/HrSettingsResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateHrSettings
      summary: Change the caller's heart rate settings
      description: Enabling without a paired `watchB` that has a sensor gets 409 `hr_unsupported`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HrSettingsRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/HrSettingsResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /hr/samples:
    post:
      operationId: createHrSamples
      summary: Store up to 500 heart rate samples
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HrSamplesRequest' } } }
      responses:
        '200':
          description: The result. Samples are rejected one by one.
          content: { application/json: { schema: { $ref: '#/components/schemas/HrSamplesResult' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /hr/alerts:
    post:
      operationId: createHrAlert
      summary: Raise a heart rate alert
      description: A `noSignal` alert for a gap that already has one returns the stored alert, with its own `id`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HrAlertRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/HrAlertResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /incidents:
    get:
      operationId: listIncidents
      summary: List the agency's incidents
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/IncidentFilter' }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: Incidents, most recently reported first.
          content: { application/json: { schema: { $ref: '#/components/schemas/IncidentList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /incidents/{id}:
    get:
      operationId: getIncident
      summary: Get an incident
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/IncidentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /incidents/{id}/unit-status:
    put:
      operationId: updateUnitStatus
      summary: Set the status of the caller's own unit
      description: A change older than the unit's stored `changedAt` is not applied.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitStatusRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/IncidentResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /vehicles:
    get:
      operationId: listVehicles
      summary: List the latest position of each vehicle
      responses:
        '200':
          description: Every vehicle.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /console/tracking-states:
    get:
      operationId: listConsoleTrackingStates
      summary: List every active user's tracking configuration and latest fix
      x-roles: [commander, admin]
      responses:
        '200':
          description: One item per active user.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsoleTrackingStateList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/users/{id}/tracking-config:
    get:
      operationId: getConsoleTrackingConfig
      summary: Get a user's tracking configuration and whether the phone has applied it
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/TrackingConfigResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
    put:
      operationId: updateConsoleTrackingConfig
      summary: Set and lock a user's tracking
      description: An iPhone with tracking off receives the change when the app is next opened.
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ConsoleTrackingConfigRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/TrackingConfigResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/users/{id}/fixes:
    get:
      operationId: listUserFixes
      summary: List a user's fixes in a time range
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: Up to 1,000 fixes, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationFixList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/users/{id}/track.gpx:
    get:
      operationId: downloadUserTrack
      summary: Download a user's fixes in a time range as GPX 1.1
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The track.
          content: { application/gpx+xml: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/users/{id}/hr-samples:
    get:
      operationId: listUserHrSamples
      summary: List a user's heart rate samples in a time range
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: Up to 1,000 samples, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HeartRateSampleList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/hr-alerts:
    get:
      operationId: listHrAlerts
      summary: List the agency's heart rate alerts
      x-roles: [commander, admin]
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/HrAlertState' } }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: Alerts, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HrAlertList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /console/hr-alerts/{id}/acknowledge:
    post:
      operationId: acknowledgeHrAlert
      summary: Acknowledge a heart rate alert
      x-roles: [commander, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/HrAlertResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

  /integrations/incidents:
    post:
      operationId: receiveIncidents
      summary: Receive an incident as JSON, labelled text or CAP
      description: The content type selects the format. docs/integrations.md describes each.
      security: [{ dispatchKey: [] }]
      requestBody: { $ref: '#/components/requestBodies/IntegrationPayload' }
      responses:
        '200':
          description: The incidents that the message refers to; none when it is ignored.
          content: { application/json: { schema: { $ref: '#/components/schemas/IncidentReceiptList' } } }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /integrations/positions:
    post:
      operationId: receiveVehiclePositions
      summary: Receive up to 500 vehicle positions as `{positions}`
      security: [{ fleetKey: [] }]
      requestBody: { $ref: '#/components/requestBodies/IntegrationPayload' }
      responses:
        '200': { $ref: '#/components/responses/VehicleBatchResultResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /integrations/osmand:
    get:
      operationId: receiveOsmAndQuery
      summary: Receive a vehicle position in the OsmAnd query format
      security: [{ fleetKey: [] }]
      responses:
        '200': { description: The body is empty. }
        default: { $ref: '#/components/responses/ProblemResponse' }
    post:
      operationId: receiveOsmAndBody
      summary: Receive a vehicle position in the OsmAnd query, form or JSON format
      security: [{ fleetKey: [] }]
      requestBody: { $ref: '#/components/requestBodies/IntegrationPayload' }
      responses:
        '200': { description: The body is empty. }
        default: { $ref: '#/components/responses/ProblemResponse' }
  /integrations/traccar:
    post:
      operationId: receiveTraccarPosition
      summary: Receive a vehicle position forwarded by Traccar
      security: [{ fleetKey: [] }]
      requestBody: { $ref: '#/components/requestBodies/IntegrationPayload' }
      responses:
        '200': { $ref: '#/components/responses/VehicleBatchResultResponse' }
        default: { $ref: '#/components/responses/ProblemResponse' }

components:
  securitySchemes:
    userToken: { type: http, scheme: bearer, bearerFormat: JWT }
    dispatchKey:
      type: http
      scheme: bearer
      description: A dispatch integration key, as a bearer token or an HTTP Basic password.
    fleetKey:
      type: http
      scheme: bearer
      description: A fleet integration key, as a bearer token, an HTTP Basic password or `?key=`.

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    PageCursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    From: { name: from, in: query, required: true, description: Inclusive., schema: { type: string, format: date-time } }
    To: { name: to, in: query, required: true, description: Exclusive., schema: { type: string, format: date-time } }

  requestBodies:
    IntegrationPayload:
      description: Up to 1 MiB in the sender's format.
      content: { '*/*': { schema: { type: string, format: binary } } }

  responses:
    ProblemResponse:
      description: The request is refused or has failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
    HealthResponse:
      description: The check has passed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
    TrackingConfigResponse:
      description: The tracking configuration.
      content: { application/json: { schema: { $ref: '#/components/schemas/TrackingConfig' } } }
    MediaItemResponse:
      description: The media item.
      content: { application/json: { schema: { $ref: '#/components/schemas/MediaItem' } } }
    MediaContentResponse:
      description: The decrypted bytes.
      content: { '*/*': { schema: { type: string, format: binary } } }
    HrSettingsResponse:
      description: The heart rate settings.
      content: { application/json: { schema: { $ref: '#/components/schemas/HrSettings' } } }
    HrAlertResponse:
      description: The stored alert.
      content: { application/json: { schema: { $ref: '#/components/schemas/HrAlert' } } }
    IncidentResponse:
      description: The incident.
      content: { application/json: { schema: { $ref: '#/components/schemas/Incident' } } }
    VehicleBatchResultResponse:
      description: The result. Positions are rejected one by one.
      content: { application/json: { schema: { $ref: '#/components/schemas/VehicleBatchResult' } } }

  schemas:
    Problem:
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        field: { type: string, description: The request field that is invalid. }
        trackingConfig: { $ref: '#/components/schemas/TrackingConfig' }
    ProblemCode:
      type: string
      description: |
        `token_revoked` means that an administrator revoked the phone, which then erases its data.
        Every other ended or invalid session is `unauthorized`.
      enum:
        - invalid_request
        - invalid_code
        - unauthorized
        - token_revoked
        - forbidden
        - license_inactive
        - license_missing
        - not_found
        - method_not_allowed
        - not_recipient
        - unit_not_assigned
        - id_conflict
        - tracking_locked
        - tracking_changed
        - hr_unsupported
        - cursor_expired
        - payload_too_large
        - unsupported_media_type
        - rate_limited
        - internal
        - unavailable
        - storage_full
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    CodeRequest:
      type: object
      required: [agencyCode, email]
      properties:
        agencyCode: { type: string, minLength: 1, maxLength: 64 }
        email: { type: string, minLength: 3, maxLength: 320 }
    VerifyRequest:
      type: object
      required: [agencyCode, email, code]
      properties:
        agencyCode: { type: string, minLength: 1, maxLength: 64 }
        email: { type: string, minLength: 3, maxLength: 320 }
        code: { type: string, minLength: 1, maxLength: 32, description: Six digits. Spaces are ignored. }
    Session:
      type: object
      required: [token, user, agency, license]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        agency: { $ref: '#/components/schemas/Agency' }
        license: { nullable: true, allOf: [{ $ref: '#/components/schemas/License' }] }
    Agency:
      type: object
      required: [id, code, name]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
    License:
      type: object
      required: [agencyId, type, status, expiresAt]
      properties:
        agencyId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/LicenseType' }
        status: { $ref: '#/components/schemas/LicenseStatus' }
        expiresAt: { type: string, format: date-time }
    LicenseType: { type: string, enum: [annual, pilot] }
    LicenseStatus: { type: string, enum: [active, expired, suspended] }
    Role: { type: string, enum: [responder, commander, admin] }
    User:
      type: object
      required: [id, agencyId, displayName, role, unit, teamIds, isActive]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        unit: { type: string, description: Empty when the user has no unit. }
        teamIds: { $ref: '#/components/schemas/IdList' }
        isActive: { type: boolean }
    Team:
      type: object
      required: [id, name, memberIds, conversationId]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        memberIds: { $ref: '#/components/schemas/IdList' }
        conversationId: { type: string, format: uuid }
    IdList: { type: array, items: { type: string, format: uuid } }

    ConversationKind: { type: string, enum: [team, direct, incident] }
    ConversationState:
      type: object
      description: The part of a conversation that is the same for every member.
      required: [id, kind, teamId, incidentId, title, memberIds, lastSequence, lastMessageAt, receipts]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        teamId: { type: string, format: uuid, nullable: true }
        incidentId: { type: string, format: uuid, nullable: true }
        title: { type: string, nullable: true, description: The team name or incident title; null for a direct conversation. }
        memberIds: { $ref: '#/components/schemas/IdList' }
        lastSequence: { type: integer, format: int64, description: The newest message's sequence; 0 without messages. }
        lastMessageAt: { type: string, format: date-time, nullable: true }
        receipts: { type: array, items: { $ref: '#/components/schemas/Receipt' } }
    Conversation:
      allOf:
        - $ref: '#/components/schemas/ConversationState'
        - type: object
          required: [unreadCount, pendingAckCount, lastMessage]
          properties:
            unreadCount: { type: integer, description: Messages of other senders after the caller's `readSequence`. }
            pendingAckCount: { type: integer }
            lastMessage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Message' }] }
    DirectConversationRequest:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    Receipt:
      type: object
      description: Both sequences start at the conversation's `lastSequence` when the member joins.
      required: [conversationId, userId, deliveredSequence, readSequence]
      properties:
        conversationId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        deliveredSequence: { type: integer, format: int64 }
        readSequence: { type: integer, format: int64 }
    ReceiptReport:
      type: object
      required: [conversationId, deliveredSequence, readSequence]
      properties:
        conversationId: { type: string, format: uuid }
        deliveredSequence: { type: integer, format: int64, minimum: 0 }
        readSequence: { type: integer, format: int64, minimum: 0 }
    ReceiptsRequest:
      type: object
      required: [receipts]
      properties:
        receipts: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ReceiptReport' } }
    MessageRequest:
      type: object
      required: [id, conversationId, body, ackRequired, createdAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        body: { type: string, description: 'Up to 2,000 characters. Blank only with `mediaId`.' }
        ackRequired: { type: boolean }
        mediaId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
    DeliveryState: { type: string, enum: [sent, delivered] }
    SenderKind: { type: string, enum: [user, integration] }
    Message:
      type: object
      required:
        [id, conversationId, sequence, senderId, senderKind, senderName, body, ackRequired, mediaId, createdAt, receivedAt, deliveryState, acks]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence: { type: integer, format: int64, description: 'Counts 1, 2, 3 within the conversation, without gaps.' }
        senderId: { type: string, format: uuid }
        senderKind: { $ref: '#/components/schemas/SenderKind' }
        senderName: { type: string }
        body: { type: string }
        ackRequired: { type: boolean }
        mediaId: { type: string, format: uuid, nullable: true }
        media: { $ref: '#/components/schemas/MediaItem' }
        createdAt: { type: string, format: date-time, description: When the sender wrote it. }
        receivedAt: { type: string, format: date-time, description: When the server stored it. }
        deliveryState: { $ref: '#/components/schemas/DeliveryState' }
        recipientIds:
          type: array
          description: Who must acknowledge. Present only when `ackRequired` is true.
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        acks: { type: array, items: { $ref: '#/components/schemas/Acknowledgement' } }
        ackClosedAt:
          type: string
          format: date-time
          description: Present once the message no longer awaits acknowledgement because its incident has ended.
        isSilent:
          type: boolean
          description: True for the messages of an exercise, which raise no alert.
          x-go-type-skip-optional-pointer: true
    AckSource: { type: string, enum: [phone, watch] }
    AckRequest:
      type: object
      required: [messageId, source, ackedAt]
      properties:
        messageId: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/AckSource' }
        ackedAt: { type: string, format: date-time }
    Acknowledgement:
      type: object
      required: [messageId, userId, ackedAt, source]
      properties:
        messageId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        ackedAt: { type: string, format: date-time }
        source: { $ref: '#/components/schemas/AckSource' }

    Fix:
      type: object
      required: [lat, lon, accuracyM, recordedAt]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        accuracyM: { type: number, format: double }
        heading: { type: number, format: double, nullable: true }
        recordedAt: { type: string, format: date-time }
        batteryPct: { type: integer, nullable: true }
    LocationFix:
      type: object
      required: [userId, lat, lon, accuracyM, heading, recordedAt, batteryPct]
      properties:
        userId: { type: string, format: uuid }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        accuracyM: { type: number, format: double }
        heading: { type: number, format: double, nullable: true }
        recordedAt: { type: string, format: date-time }
        batteryPct: { type: integer, nullable: true, description: Null when the phone does not report it. }
    FixBatchRequest:
      type: object
      required: [fixes]
      properties:
        fixes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Fix' } }
    RejectionCode: { type: string, enum: [out_of_range, zero_coordinates, future_timestamp] }
    Rejection:
      type: object
      required: [index, code]
      properties:
        index: { type: integer }
        code: { $ref: '#/components/schemas/RejectionCode' }
    FixBatchResult:
      type: object
      required: [acceptedCount, rejectedFixes, trackingConfig]
      properties:
        acceptedCount: { type: integer }
        rejectedFixes: { type: array, items: { $ref: '#/components/schemas/Rejection' } }
        trackingConfig: { $ref: '#/components/schemas/TrackingConfig' }
    IntervalSec: { type: integer, enum: [15, 30, 60, 300, 900] }
    TrackingConfig:
      type: object
      required: [userId, enabled, intervalSec, lockedByConsole, updatedBy, updatedAt, version, appliedVersion]
      properties:
        userId: { type: string, format: uuid }
        enabled: { type: boolean }
        intervalSec: { $ref: '#/components/schemas/IntervalSec' }
        lockedByConsole: { type: boolean }
        updatedBy: { type: string, format: uuid, description: The user who made the last change; the owner for the default. }
        updatedAt: { type: string, format: date-time }
        version: { type: integer, format: int64, description: Starts at 0 and increases with each change. }
        appliedVersion: { type: integer, format: int64, description: Equals `version` once the phone has applied the change. }
    TrackingConfigRequest:
      type: object
      required: [enabled, intervalSec]
      properties:
        enabled: { type: boolean }
        intervalSec: { $ref: '#/components/schemas/IntervalSec' }
        baseVersion: { type: integer, format: int64, minimum: 0 }
    AppliedVersionRequest:
      type: object
      required: [version]
      properties:
        version: { type: integer, format: int64, minimum: 0 }
    ConsoleTrackingConfigRequest:
      type: object
      required: [enabled, intervalSec, lockedByConsole]
      properties:
        enabled: { type: boolean }
        intervalSec: { $ref: '#/components/schemas/IntervalSec' }
        lockedByConsole: { type: boolean }
    TrackingState:
      type: object
      required: [userId, enabled, intervalSec, position]
      properties:
        userId: { type: string, format: uuid }
        enabled: { type: boolean }
        intervalSec: { $ref: '#/components/schemas/IntervalSec' }
        position: { nullable: true, allOf: [{ $ref: '#/components/schemas/LocationFix' }] }
    ConsoleTrackingState:
      type: object
      required: [user, trackingConfig, position]
      properties:
        user: { $ref: '#/components/schemas/User' }
        trackingConfig: { $ref: '#/components/schemas/TrackingConfig' }
        position: { nullable: true, allOf: [{ $ref: '#/components/schemas/LocationFix' }] }

    MediaType: { type: string, enum: [photo, video] }
    AnnotationKind: { type: string, enum: [freehand, arrow, label] }
    AnnotationPoint:
      type: object
      description: Fractions of the upright image's width and height, from its top left corner.
      required: [x, 'y']
      properties:
        x: { type: number, format: double, minimum: 0, maximum: 1 }
        'y': { type: number, format: double, minimum: 0, maximum: 1 }
    AnnotationShape:
      type: object
      description: An arrow has two points, tail then head. A label has one point, its centre, and `text`.
      required: [kind, color, points]
      properties:
        kind: { $ref: '#/components/schemas/AnnotationKind' }
        color: { type: string, pattern: '^#[0-9a-fA-F]{6}$' }
        points: { type: array, minItems: 1, maxItems: 2000, items: { $ref: '#/components/schemas/AnnotationPoint' } }
        text: { type: string, description: Up to 60 characters. }
    AnnotationLayer:
      type: object
      properties:
        shapes:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/AnnotationShape' }
          x-go-type-skip-optional-pointer: true
    MediaMetadata:
      type: object
      required: [id, conversationId, type, capturedAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/MediaType' }
        caption: { type: string, description: Up to 280 characters. }
        annotationLayer: { nullable: true, allOf: [{ $ref: '#/components/schemas/AnnotationLayer' }] }
        lat: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        capturedAt: { type: string, format: date-time }
        widthPx: { type: integer, minimum: 1, maximum: 65535 }
        heightPx: { type: integer, minimum: 1, maximum: 65535 }
        durationMs: { type: integer, minimum: 0, maximum: 86400000 }
    MediaItem:
      type: object
      required:
        [id, authorId, authorName, conversationId, type, contentType, sizeBytes, fileUrl, thumbnailUrl, caption, annotationLayer, lat, lon, capturedAt]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        conversationId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/MediaType' }
        contentType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        fileUrl: { type: string, description: A path that needs the token. }
        thumbnailUrl: { type: string, nullable: true }
        caption: { type: string }
        annotationLayer: { $ref: '#/components/schemas/AnnotationLayer' }
        lat: { type: number, format: double, nullable: true }
        lon: { type: number, format: double, nullable: true }
        capturedAt: { type: string, format: date-time }
        widthPx: { type: integer }
        heightPx: { type: integer }
        durationMs: { type: integer }

    WatchPlatform:
      type: string
      description: '`watchA` is Apple Watch, `watchB` Wear OS, `watchC` a watch that mirrors notifications.'
      enum: [watchA, watchB, watchC]
    WatchDeviceRequest:
      type: object
      required: [platform, hasHrSensor, paired]
      properties:
        platform: { $ref: '#/components/schemas/WatchPlatform' }
        hasHrSensor: { type: boolean }
        paired: { type: boolean }
        lastSeenAt: { type: string, format: date-time }
    WatchDevice:
      type: object
      required: [userId, platform, hasHrSensor, paired, lastSeenAt]
      properties:
        userId: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/WatchPlatform' }
        hasHrSensor: { type: boolean }
        paired: { type: boolean }
        lastSeenAt: { type: string, format: date-time }
    HrSettingsRequest:
      type: object
      required: [enabled, highBpm, lowBpm]
      properties:
        enabled: { type: boolean }
        highBpm: { type: integer, minimum: 100, maximum: 220 }
        lowBpm: { type: integer, minimum: 30, maximum: 80 }
    HrSettings:
      type: object
      required: [userId, enabled, highBpm, lowBpm]
      properties:
        userId: { type: string, format: uuid }
        enabled: { type: boolean }
        highBpm: { type: integer }
        lowBpm: { type: integer }
    HrSample:
      type: object
      required: [bpm, recordedAt]
      properties:
        bpm: { type: integer }
        recordedAt: { type: string, format: date-time }
    HeartRateSample:
      type: object
      required: [userId, bpm, recordedAt]
      properties:
        userId: { type: string, format: uuid }
        bpm: { type: integer }
        recordedAt: { type: string, format: date-time }
    HrSamplesRequest:
      type: object
      required: [samples]
      properties:
        samples: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/HrSample' } }
    HrSamplesResult:
      type: object
      required: [acceptedCount, rejectedSamples]
      properties:
        acceptedCount: { type: integer }
        rejectedSamples: { type: array, items: { $ref: '#/components/schemas/Rejection' } }
    HrAlertKind: { type: string, enum: [high, low, noSignal] }
    HrAlertState: { type: string, enum: [open, acknowledged] }
    HrAlertRequest:
      type: object
      required: [id, bpm, kind, raisedAt]
      properties:
        id: { type: string, format: uuid }
        bpm: { type: integer, minimum: 0, maximum: 300, description: 'For `noSignal`, the last sample, or 0.' }
        kind: { $ref: '#/components/schemas/HrAlertKind' }
        raisedAt: { type: string, format: date-time }
        gapStartedAt:
          type: string
          format: date-time
          description: For `noSignal`, the time of the last sample. Defaults to the last one that the server has.
    HrAlert:
      type: object
      required: [id, userId, bpm, kind, raisedAt, state, acknowledgedBy, acknowledgedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        bpm: { type: integer }
        kind: { $ref: '#/components/schemas/HrAlertKind' }
        raisedAt: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/HrAlertState' }
        acknowledgedBy: { type: string, format: uuid, nullable: true }
        acknowledgedAt: { type: string, format: date-time, nullable: true }

    IncidentFilter: { type: string, enum: [active, all], default: active }
    IncidentPriority: { type: string, enum: [critical, high, medium, low, unknown] }
    IncidentStatus: { type: string, enum: [active, closed, cancelled] }
    UnitStatus: { type: string, enum: [dispatched, enRoute, onScene, cleared] }
    Coordinate:
      type: object
      required: [lat, lon]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
    AreaCircle:
      type: object
      required: [lat, lon, radiusM]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        radiusM: { type: number, format: double }
    IncidentArea:
      type: object
      required: [polygons, circles]
      properties:
        polygons: { type: array, items: { type: array, items: { $ref: '#/components/schemas/Coordinate' } } }
        circles: { type: array, items: { $ref: '#/components/schemas/AreaCircle' } }
    IncidentNote:
      type: object
      required: [text, createdAt]
      properties:
        text: { type: string }
        createdAt: { type: string, format: date-time }
    IncidentUnit:
      type: object
      required: [name, status, changedAt]
      properties:
        name: { type: string }
        status: { $ref: '#/components/schemas/UnitStatus' }
        changedAt: { type: string, format: date-time }
    Incident:
      type: object
      required:
        [id, externalId, type, title, priority, status, address, lat, lon, area, notes, units, isExercise, expiresAt, reportedAt, updatedAt, closedAt, conversationId, version]
      properties:
        id: { type: string, format: uuid }
        externalId: { type: string }
        type: { type: string }
        title: { type: string }
        priority: { $ref: '#/components/schemas/IncidentPriority' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        address: { type: string }
        lat: { type: number, format: double, nullable: true }
        lon: { type: number, format: double, nullable: true }
        area: { nullable: true, allOf: [{ $ref: '#/components/schemas/IncidentArea' }] }
        notes: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/IncidentNote' } }
        units: { type: array, items: { $ref: '#/components/schemas/IncidentUnit' } }
        isExercise: { type: boolean }
        expiresAt: { type: string, format: date-time, nullable: true }
        reportedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The time of dispatch's latest message. }
        closedAt: { type: string, format: date-time, nullable: true }
        conversationId: { type: string, format: uuid, nullable: true }
        version: { type: integer, format: int64, description: Increases with every change. }
    UnitStatusRequest:
      type: object
      required: [status, changedAt]
      properties:
        status: { $ref: '#/components/schemas/UnitStatus' }
        changedAt: { type: string, format: date-time, description: When the responder tapped. }
        unit: { type: string, maxLength: 100, description: Refused with 403 `unit_not_assigned` unless it is the caller's unit. }
    IncidentReceipt:
      type: object
      required: [id, externalId, unmatchedUnits]
      properties:
        id: { type: string, format: uuid }
        externalId: { type: string }
        unmatchedUnits: { type: array, description: Units that match no user., items: { type: string } }
    IncidentReceiptList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IncidentReceipt' } }
    Vehicle:
      type: object
      required: [id, externalId, unit, lat, lon, speedMps, heading, accuracyM, recordedAt]
      properties:
        id: { type: string, format: uuid }
        externalId: { type: string }
        unit: { type: string, description: Empty until one is assigned. }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        speedMps: { type: number, format: double, nullable: true }
        heading: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
        recordedAt: { type: string, format: date-time }
    VehicleBatchResult:
      type: object
      required: [acceptedCount, rejectedPositions]
      properties:
        acceptedCount: { type: integer }
        rejectedPositions: { type: array, items: { $ref: '#/components/schemas/Rejection' } }

    EventCursor:
      type: string
      maxLength: 200
      description: A position in the event log. Opaque, except that a later cursor compares greater as a string.
    Snapshot:
      type: object
      required:
        [cursor, user, agency, license, users, teams, conversations, pendingAckMessages, trackingConfig, incidents, mediaPins, hrSettings, hrAlerts]
      properties:
        cursor: { $ref: '#/components/schemas/EventCursor' }
        user: { $ref: '#/components/schemas/User' }
        agency: { $ref: '#/components/schemas/Agency' }
        license: { $ref: '#/components/schemas/License' }
        users: { type: array, items: { $ref: '#/components/schemas/User' } }
        teams: { type: array, items: { $ref: '#/components/schemas/Team' } }
        conversations: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        pendingAckMessages:
          type: array
          description: Every message that awaits the caller's acknowledgement.
          items: { $ref: '#/components/schemas/Message' }
        trackingConfig: { $ref: '#/components/schemas/TrackingConfig' }
        incidents:
          type: array
          description: Active incidents, and those that ended in the last 24 hours.
          items: { $ref: '#/components/schemas/Incident' }
        mediaPins:
          type: array
          description: Visible media items with a position, uploaded in the last 24 hours.
          items: { $ref: '#/components/schemas/MediaItem' }
        hrSettings: { $ref: '#/components/schemas/HrSettings' }
        hrAlerts:
          type: array
          description: Open alerts that the caller may see.
          items: { $ref: '#/components/schemas/HrAlert' }
    EventPage:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        nextCursor: { $ref: '#/components/schemas/EventCursor' }
        hasMore: { type: boolean }
    ConversationReference:
      type: object
      required: [conversationId]
      properties:
        conversationId: { type: string, format: uuid }
    Event:
      description: '`data` is the state of the entity when the event is read, which can be later than the event.'
      oneOf:
        - $ref: '#/components/schemas/MessageEvent'
        - $ref: '#/components/schemas/AckEvent'
        - $ref: '#/components/schemas/ReceiptEvent'
        - $ref: '#/components/schemas/ConversationEvent'
        - $ref: '#/components/schemas/ConversationLeftEvent'
        - $ref: '#/components/schemas/UserEvent'
        - $ref: '#/components/schemas/TeamEvent'
        - $ref: '#/components/schemas/LicenseEvent'
        - $ref: '#/components/schemas/TrackingConfigEvent'
        - $ref: '#/components/schemas/IncidentEvent'
        - $ref: '#/components/schemas/MediaEvent'
        - $ref: '#/components/schemas/HrSettingsEvent'
        - $ref: '#/components/schemas/HrAlertEvent'
    MessageEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [message.created, message.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/Message' }
    AckEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [ack.created] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/Acknowledgement' }
    ReceiptEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [receipt.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/Receipt' }
    ConversationEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [conversation.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/ConversationState' }
    ConversationLeftEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [conversation.left] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/ConversationReference' }
    UserEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [user.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/User' }
    TeamEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [team.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/Team' }
    LicenseEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [license.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/License' }
    TrackingConfigEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [tracking_config.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/TrackingConfig' }
    IncidentEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [incident.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/Incident' }
    MediaEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [media.created] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/MediaItem' }
    HrSettingsEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [hr_settings.updated] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/HrSettings' }
    HrAlertEvent:
      type: object
      required: [type, cursor, data]
      properties:
        type: { type: string, enum: [hr_alert.raised, hr_alert.acknowledged] }
        cursor: { $ref: '#/components/schemas/EventCursor' }
        data: { $ref: '#/components/schemas/HrAlert' }
    Frame:
      description: |
        An events or heartbeat frame holds every event for the caller after `fromCursor`, up to and
        including `toCursor`. A `fromCursor` greater than the client's cursor is a gap: the client
        catches up with `GET /events`.
      oneOf:
        - $ref: '#/components/schemas/EventsFrame'
        - $ref: '#/components/schemas/HeartbeatFrame'
        - $ref: '#/components/schemas/PositionsFrame'
    EventsFrame:
      type: object
      required: [type, fromCursor, toCursor, items]
      properties:
        type: { type: string, enum: [events] }
        fromCursor: { $ref: '#/components/schemas/EventCursor' }
        toCursor: { $ref: '#/components/schemas/EventCursor' }
        items: { type: array, items: { $ref: '#/components/schemas/Event' } }
    HeartbeatFrame:
      type: object
      required: [type, fromCursor, toCursor, serverTime]
      properties:
        type: { type: string, enum: [heartbeat] }
        fromCursor: { $ref: '#/components/schemas/EventCursor' }
        toCursor: { $ref: '#/components/schemas/EventCursor' }
        serverTime: { type: string, format: date-time }
    PositionsFrame:
      type: object
      description: What changed in the last second. It is not in the event log, so a client refetches after it reconnects.
      required: [type, trackingStates, vehicles]
      properties:
        type: { type: string, enum: [positions] }
        trackingStates: { type: array, items: { $ref: '#/components/schemas/TrackingState' } }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }

    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { type: string, nullable: true }
    TeamList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Team' } }
        nextCursor: { type: string, nullable: true }
    ConversationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    LocationFixList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LocationFix' } }
        nextCursor: { type: string, nullable: true }
    TrackingStateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrackingState' } }
        nextCursor: { type: string, nullable: true }
    ConsoleTrackingStateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ConsoleTrackingState' } }
        nextCursor: { type: string, nullable: true }
    MediaItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MediaItem' } }
        nextCursor: { type: string, nullable: true }
    HeartRateSampleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HeartRateSample' } }
        nextCursor: { type: string, nullable: true }
    HrAlertList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HrAlert' } }
        nextCursor: { type: string, nullable: true }
    IncidentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Incident' } }
        nextCursor: { type: string, nullable: true }
    VehicleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { type: string, nullable: true }
