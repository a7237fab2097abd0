paths:
  /events:
    get:
      operationId: listNearbyEvents
      summary: List the public events within 25 km that have not started, earliest first
      description: A weekly event appears once, as its next occurrence.
      tags: [Events]
      parameters:
        - name: lat
          in: query
          required: true
          schema: &latitude { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          required: true
          schema: &longitude { type: number, format: double, minimum: -180, maximum: 180 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': &eventPageResponse
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
    post:
      operationId: createEvent
      summary: Host a public event, or schedule a group run in one of the user's crews
      description: The crew's members are notified. The host holds no place until they RSVP.
      tags: [Events]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventCreate' }
      responses:
        '201': &eventResponse
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }

  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEvent
      summary: Get an event
      tags: [Events]
      responses:
        '200': *eventResponse
    patch:
      operationId: updateEvent
      summary: Change an event, as its host or its crew's owner
      description: >-
        Attendees are notified of a new time or meeting point. Fails with 403 `not_event_host`, and
        with 409 `event_cancelled`, `event_started`, `event_limit_too_low` or `event_has_guests`.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/IncludesLaterWeeks'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventUpdate' }
      responses:
        '200': *eventResponse

  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancel an event, as its host or its crew's owner
      description: >-
        Idempotent. Attendees are notified. Fails with 403 `not_event_host` or 409 `event_started`.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IncludesLaterWeeks'
      responses:
        '200': *eventResponse

  /events/{id}/rsvp:
    put:
      operationId: setRsvp
      summary: Say whether the user is going
      description: Idempotent. Fails with 409 `event_full`, `event_cancelled` or `event_started`.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rsvp' }
      responses:
        '200': *eventResponse

  /events/{id}/attendees:
    get:
      operationId: listEventAttendees
      summary: List the users who are going, in the order of their RSVPs
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendeePage' }

  /crews/{id}/events:
    get:
      operationId: listCrewEvents
      summary: List a crew's upcoming group runs, earliest first
      description: A non-member of a public crew gets its public events only.
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': *eventPageResponse

  /me/events:
    get:
      operationId: listOwnEvents
      summary: List the upcoming events that the user hosts or attends, earliest first
      tags: [Events]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': *eventPageResponse

components:
  parameters:
    IncludesLaterWeeks:
      name: includesLaterWeeks
      in: query
      description: For a weekly event, also applies the action to every later occurrence.
      schema: { type: boolean }
  schemas:
    EventVisibility:
      type: string
      enum: [crew, public]
    EventStatus:
      type: string
      description: An event is finished two hours after its start.
      enum: [scheduled, cancelled, finished]
    EventCreate:
      type: object
      additionalProperties: false
      required: [title, sport, startAt, meetLat, meetLng, targetDistanceM, visibility]
      properties:
        crewId:
          type: string
          format: uuid
          nullable: true
          description: Required when `visibility` is `crew`.
        title: &title { type: string, minLength: 1, maxLength: 80 }
        description: &description { type: string, maxLength: 1000 }
        sport: { $ref: '#/components/schemas/Sport' }
        startAt: &startAt
          type: string
          format: date-time
          description: In the future, by at most 5 years.
        timeZone:
          type: string
          maxLength: 64
          description: >-
            The IANA zone in which the event repeats and notifications state its time. Required with
            `repeatsWeekly`, and otherwise UTC by default.
        repeatsWeekly: { type: boolean }
        meetLat: *latitude
        meetLng: *longitude
        meetLabel: &meetLabel { type: string, maxLength: 80 }
        targetDistanceM: &distance { type: number, format: double, minimum: 100, maximum: 1000000 }
        targetPaceSPerKm: &pace
          type: number
          format: double
          minimum: 30
          maximum: 3600
          nullable: true
        routeId: &routeId { type: string, format: uuid, nullable: true }
        visibility: { $ref: '#/components/schemas/EventVisibility' }
        maxAttendees: &maxAttendees { type: integer, minimum: 1, maximum: 10000, nullable: true }
    EventUpdate:
      type: object
      additionalProperties: false
      properties:
        title: *title
        description: *description
        sport: { $ref: '#/components/schemas/Sport' }
        startAt: *startAt
        meetLat: *latitude
        meetLng: *longitude
        meetLabel: *meetLabel
        targetDistanceM: *distance
        targetPaceSPerKm: *pace
        routeId: *routeId
        visibility: { $ref: '#/components/schemas/EventVisibility' }
        maxAttendees: *maxAttendees
    Event:
      type: object
      required:
        - id
        - hostId
        - host
        - crewId
        - crewName
        - title
        - description
        - sport
        - startAt
        - timeZone
        - repeatsWeekly
        - meetLat
        - meetLng
        - meetLabel
        - targetDistanceM
        - targetPaceSPerKm
        - routeId
        - visibility
        - maxAttendees
        - status
        - goingCount
        - going
        - canManage
      properties:
        id: { type: string, format: uuid }
        hostId: { type: string, format: uuid }
        host: { $ref: '#/components/schemas/UserSummary' }
        crewId:
          type: string
          format: uuid
          nullable: true
          description: Null, like `crewName`, for a non-member of a private crew.
        crewName: { type: string, nullable: true }
        title: { type: string }
        description: { type: string }
        sport: { $ref: '#/components/schemas/Sport' }
        startAt: { type: string, format: date-time }
        timeZone: { type: string }
        repeatsWeekly: { type: boolean }
        meetLat: { type: number, format: double }
        meetLng: { type: number, format: double }
        meetLabel: { type: string }
        targetDistanceM: { type: number, format: double }
        targetPaceSPerKm: { type: number, format: double, nullable: true }
        routeId: *routeId
        visibility: { $ref: '#/components/schemas/EventVisibility' }
        maxAttendees: { type: integer, nullable: true }
        status: { $ref: '#/components/schemas/EventStatus' }
        goingCount: { type: integer }
        going:
          type: boolean
          nullable: true
          description: The user's RSVP, or null before they answer.
        canManage:
          type: boolean
          description: Whether the user is the host or the crew's owner.
    EventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Event' }
        nextCursor: { type: string, nullable: true }
    Rsvp:
      type: object
      additionalProperties: false
      required: [going]
      properties:
        going: { type: boolean }
    AttendeePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }
        nextCursor: { type: string, nullable: true }
    EventMessage:
      type: object
      description: >-
        The fields of the socket messages `event.changed` and `event.cancelled`, which reach the host,
        the attendees and the crew's members.
      required: [eventId]
      properties:
        eventId: { type: string, format: uuid }
