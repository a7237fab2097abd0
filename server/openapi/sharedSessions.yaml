paths:
  /sessions/{id}/shared:
    get:
      operationId: getSharedSession
      summary: Get what other users see of a session
      description: >-
        The owner receives exactly the same view, also of a private session. For other users,
        `GET /sessions/{id}` and `GET /sessions/{id}/track` return `session` and `track` of this
        response. A session that the user may not see is a 404.
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The session without what the owner's privacy zone hides.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedSessionDetail' }

components:
  schemas:
    IsClipped:
      type: boolean
      description: >-
        True when the owner's privacy zone hides part of the track. The distance is then rounded to
        500 m, the pace to 5 s/km and the start down to 5 minutes, and the duration is derived from
        them.

    SharedSession:
      type: object
      description: What other users see of a session in a list.
      required:
        - id
        - userId
        - title
        - sport
        - startedAt
        - localStartedAt
        - timeZone
        - localDate
        - isClipped
        - distanceM
        - movingTimeS
        - avgPaceSPerKm
        - isPlausible
        - polylines
        - bestEfforts
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/SessionTitle' }
        sport: { $ref: '#/components/schemas/Sport' }
        startedAt: { type: string, format: date-time }
        localStartedAt: { type: string, description: As in `Session`. }
        timeZone: { type: string }
        localDate: { type: string, format: date }
        isClipped: { $ref: '#/components/schemas/IsClipped' }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }
        avgPaceSPerKm: { type: number, format: double, nullable: true }
        isPlausible: { type: boolean }
        polylines:
          type: array
          description: The visible lines. Empty when the whole track is hidden.
          items: { type: string }
        bestEfforts:
          type: array
          description: The efforts that were personal bests on their day. `previousTimeS` is null.
          items: { $ref: '#/components/schemas/SessionEffort' }

    SharedSessionDetail:
      type: object
      description: >-
        `track`, and the session's `segments` and `elevGainM`, count the visible part only, from
        zero.
      required: [session, owner, isClipped, track]
      properties:
        session: { $ref: '#/components/schemas/Session' }
        owner: { $ref: '#/components/schemas/UserSummary' }
        isClipped: { $ref: '#/components/schemas/IsClipped' }
        track: { $ref: '#/components/schemas/TrackPoints' }
