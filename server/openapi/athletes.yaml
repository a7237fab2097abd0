paths:
  /athletes/{id}:
    get:
      operationId: getAthlete
      summary: Get a user's profile
      description: A user who is blocked, has blocked the viewer or is deleted is a 404.
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Athlete' }

  /athletes/{id}/sessions:
    get:
      operationId: listAthleteSessions
      summary: List a user's sessions that the viewer may see, newest first
      description: Private sessions are omitted, also for their owner.
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: sport
          in: query
          schema: { $ref: '#/components/schemas/Sport' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedSessionPage' }

components:
  schemas:
    Athlete:
      type: object
      required: [user, createdAt, totals, sharedCrews]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
        totals:
          type: array
          description: One item for each sport that has a listed session, most sessions first.
          items: { $ref: '#/components/schemas/AthleteTotals' }
        sharedCrews:
          type: array
          description: The crews that both the athlete and the viewer are in.
          items: { $ref: '#/components/schemas/SharedCrew' }

    AthleteTotals:
      type: object
      description: The sums of the values that `GET /athletes/{id}/sessions` lists.
      required: [sport, sessionCount, distanceM, movingTimeS]
      properties:
        sport: { $ref: '#/components/schemas/Sport' }
        sessionCount: { type: integer }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }

    SharedCrew:
      type: object
      required: [id, name, icon, color, memberCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        icon: { $ref: '#/components/schemas/CrewIcon' }
        color: { $ref: '#/components/schemas/CrewColor' }
        memberCount: { type: integer }

    SharedSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SharedSession' } }
        nextCursor: { type: string, nullable: true }
