paths:
  /sessions:
    get:
      operationId: listSessions
      summary: List the user's sessions, newest first
      tags: [Sessions]
      parameters:
        - name: sport
          in: query
          schema: { $ref: '#/components/schemas/Sport' }
        - name: month
          in: query
          schema: { $ref: '#/components/schemas/Month' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionPage' }

  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: startSessionUpload
      summary: Open an upload under an ID chosen by the phone
      description: Idempotent. Fails with 410 `session_discarded` after a DELETE.
      tags: [Sessions]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionStart' }
      responses:
        '204':
          description: The upload exists.
    get:
      operationId: getSession
      summary: Get a finished session
      tags: [Sessions]
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
    patch:
      operationId: updateSession
      summary: Change the title, the sport or the visibility
      description: Changing the sport of a session with several segments fails with 409 `session_mixed`.
      tags: [Sessions]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionUpdate' }
      responses:
        '200':
          description: The updated session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
    delete:
      operationId: deleteSession
      summary: Discard a session or an upload
      description: Idempotent. The ID can never be uploaded afterward, even if it was unknown.
      tags: [Sessions]
      responses:
        '204':
          description: The session is discarded.

  /sessions/{id}/batches/{index}:
    put:
      operationId: saveSessionBatch
      summary: Store one batch of up to 500 points
      description: >-
        Idempotent, in any order, and without effect after the finish. An index above 399 fails with
        413 `session_too_large`.
      tags: [Sessions]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: index
          in: path
          required: true
          schema: { type: integer, minimum: 0 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrackPoints' }
      responses:
        '204':
          description: The batch is stored.

  /sessions/{id}/finish:
    post:
      operationId: finishSession
      summary: Turn an upload into a private session
      description: >-
        Idempotent. Fails with 409 `batch_missing` until every batch is stored. When a watch or an
        import recorded the same effort as a stored session, the stored session takes the more
        complete track and is returned; its `id` then differs from the one in the path, which keeps
        resolving to it.
      tags: [Sessions]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionFinish' }
      responses:
        '200':
          description: The session that holds the effort.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }

  /sessions/{id}/trim:
    post:
      operationId: trimSession
      summary: Permanently remove what was recorded after a time
      description: Idempotent.
      tags: [Sessions]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionTrim' }
      responses:
        '200':
          description: The trimmed session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }

  /sessions/{id}/track:
    get:
      operationId: getSessionTrack
      summary: Get the points needed to review a session
      description: >-
        A subset of the stored points that gives the same totals, segments, and kilometer and mile
        splits as the full track.
      tags: [Sessions]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The compact track.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrackPoints' }

  /session-totals:
    get:
      operationId: listSessionTotals
      summary: Get the user's totals by month and sport, newest month first
      tags: [Sessions]
      responses:
        '200':
          description: Every month and sport that has a session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionTotalsList' }

  /best-efforts:
    get:
      operationId: listBestEfforts
      summary: Get the user's personal bests
      tags: [Sessions]
      responses:
        '200':
          description: One item for each sport and distance that has an effort.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BestEffortList' }

components:
  schemas:
    Sport:
      type: string
      enum: [run, walk, ride]

    DistanceKey:
      type: string
      enum: [5k, 10k, half, marathon]

    Month:
      type: string
      description: A month of local dates.
      pattern: '^[1-9]\d{3}-(0[1-9]|1[0-2])$'
      example: '2026-06'

    SessionVisibility:
      type: string
      enum: [private, crew, public]

    SessionSource:
      type: string
      enum: [phone, watch, import]

    SessionTitle:
      type: string
      description: The app shows a default in place of an empty title.
      maxLength: 100

    SessionStart:
      type: object
      required: [startedAt, timeZone]
      properties:
        startedAt: { type: string, format: date-time }
        timeZone: { type: string, maxLength: 64, description: An IANA time zone name. }

    TrackPoints:
      type: object
      description: >-
        Points as parallel arrays of equal length. `distanceM`, `movingTimeS` and `elevGainM` are
        cumulative from the start of the session and never decrease.
      required: [t, lat, lng, altM, accuracyM, distanceM, movingTimeS, elevGainM]
      properties:
        t:
          type: array
          description: Milliseconds since the start, increasing, up to 7 days.
          items: { type: integer, format: int64 }
        lat: { type: array, items: { type: number, format: double } }
        lng: { type: array, items: { type: number, format: double } }
        altM:
          type: array
          x-go-type: '[]*float64'
          items: { type: number, format: double, nullable: true }
        accuracyM:
          type: array
          x-go-type: '[]*float64'
          items: { type: number, format: double, nullable: true }
        distanceM: { type: array, items: { type: number, format: double } }
        movingTimeS: { type: array, items: { type: number, format: double } }
        elevGainM: { type: array, items: { type: number, format: double } }
        lineStartIndexes:
          type: array
          description: The points that are not connected to their predecessor.
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
          items: { type: integer }

    SessionFinish:
      type: object
      required: [endedAt, batchCount, segments]
      properties:
        endedAt: { type: string, format: date-time }
        batchCount: { type: integer, minimum: 0 }
        segments:
          type: array
          minItems: 1
          maxItems: 2000
          items: { $ref: '#/components/schemas/SegmentInput' }
        title: { $ref: '#/components/schemas/SessionTitle' }
        source: { $ref: '#/components/schemas/SessionSource' }
        routeId: { type: string, format: uuid }
        plannedRunId: { type: string, format: uuid }

    SegmentInput:
      type: object
      description: A period in one mode, in elapsed seconds since the start.
      required: [mode, startS, endS]
      properties:
        mode: { $ref: '#/components/schemas/Sport' }
        startS: { type: number, format: double }
        endS: { type: number, format: double }
        distanceM:
          type: number
          format: double
          description: Informational. The stored value is read from the points.

    SessionUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/SessionTitle' }
        sport: { $ref: '#/components/schemas/Sport' }
        visibility: { $ref: '#/components/schemas/SessionVisibility' }

    SessionTrim:
      type: object
      required: [endedAt]
      properties:
        endedAt: { type: string, format: date-time }

    Segment:
      type: object
      required: [mode, startS, endS, distanceM, movingTimeS]
      properties:
        mode: { $ref: '#/components/schemas/Sport' }
        startS: { type: number, format: double }
        endS: { type: number, format: double }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }

    SessionRank:
      type: object
      description: >-
        The position by pace among the owner's sessions of the same sport within 10% of the
        distance. Absent for a session that is implausible or has no pace.
      required: [position, sessionCount]
      properties:
        position: { type: integer, minimum: 1 }
        sessionCount: { type: integer, minimum: 1 }

    SessionEffort:
      type: object
      description: A session's fastest elapsed time over a standard distance.
      required: [sport, distanceKey, timeS, previousTimeS, isNewBest, isCurrentBest]
      properties:
        sport: { $ref: '#/components/schemas/Sport' }
        distanceKey: { $ref: '#/components/schemas/DistanceKey' }
        timeS: { type: number, format: double }
        previousTimeS:
          type: number
          format: double
          nullable: true
          description: The best time of earlier sessions.
        isNewBest: { type: boolean, description: Faster than every earlier session. }
        isCurrentBest: { type: boolean, description: Still the personal best. }

    Session:
      type: object
      required:
        - id
        - userId
        - title
        - state
        - visibility
        - source
        - sport
        - startedAt
        - endedAt
        - timeZone
        - localDate
        - localStartedAt
        - distanceM
        - movingTimeS
        - elevGainM
        - avgPaceSPerKm
        - isPlausible
        - polylines
        - segments
        - bestEfforts
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/SessionTitle' }
        state:
          type: string
          description: The other states of a session exist only on the phone.
          enum: [finished]
        visibility: { $ref: '#/components/schemas/SessionVisibility' }
        source: { $ref: '#/components/schemas/SessionSource' }
        sport: { $ref: '#/components/schemas/Sport' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        timeZone: { type: string }
        localStartedAt:
          type: string
          description: The start on the clock of `timeZone`, without an offset.
          example: '2026-06-10T06:42:00'
        localDate: { type: string, format: date }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }
        elevGainM: { type: number, format: double }
        avgPaceSPerKm: { type: number, format: double, nullable: true }
        isPlausible:
          type: boolean
          description: False keeps the session out of ranks and personal bests.
        routeId: { type: string, format: uuid }
        plannedRunId: { type: string, format: uuid }
        polylines:
          type: array
          description: The simplified track, one encoded polyline for each line.
          items: { type: string }
        segments: { type: array, items: { $ref: '#/components/schemas/Segment' } }
        rank: { $ref: '#/components/schemas/SessionRank' }
        bestEfforts: { type: array, items: { $ref: '#/components/schemas/SessionEffort' } }

    SessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
        nextCursor: { type: string, nullable: true }

    SessionTotals:
      type: object
      required: [month, sport, sessionCount, distanceM, movingTimeS, elevGainM]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        sport: { $ref: '#/components/schemas/Sport' }
        sessionCount: { type: integer }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }
        elevGainM: { type: number, format: double }

    SessionTotalsList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SessionTotals' } }
        nextCursor: { type: string, nullable: true, description: Always null. }

    BestEffort:
      type: object
      required: [sport, distanceKey, timeS, sessionId, achievedAt, localDate, previousTimeS]
      properties:
        sport: { $ref: '#/components/schemas/Sport' }
        distanceKey: { $ref: '#/components/schemas/DistanceKey' }
        timeS: { type: number, format: double }
        sessionId: { type: string, format: uuid }
        achievedAt: { type: string, format: date-time }
        localDate: { type: string, format: date }
        previousTimeS:
          type: number
          format: double
          nullable: true
          description: The best that this one replaced.

    LongestDistances:
      type: object
      description: The longest distance covered in one segment, by sport.
      required: [run, ride]
      properties:
        run: { type: number, format: double }
        ride: { type: number, format: double }

    BestEffortList:
      type: object
      required: [items, nextCursor, longestDistanceM]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BestEffort' } }
        nextCursor: { type: string, nullable: true, description: Always null. }
        longestDistanceM: { $ref: '#/components/schemas/LongestDistances' }
