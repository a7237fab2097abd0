paths:
  /plans:
    get:
      operationId: listPlans
      summary: List the user's planned runs, earliest first
      description: The socket message `plan.changed` tells the user's devices to list them again.
      tags: [Plans]
      parameters:
        - name: from
          in: query
          description: The inclusive lower bound of `startAt`.
          schema: { type: string, format: date-time }
        - name: before
          in: query
          description: The exclusive upper bound of `startAt`.
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of planned runs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlannedRunPage' }

  /plans/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPlan
      summary: Get a planned run
      tags: [Plans]
      responses:
        '200': &planResponse
          description: The planned run.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlannedRun' }
    put:
      operationId: savePlan
      summary: Create or replace a planned run under an ID chosen by the phone
      description: Idempotent. Fails with 403 `plan_limit_reached` past 10,000 plans.
      tags: [Plans]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlannedRunInput' }
      responses:
        '200': *planResponse
    delete:
      operationId: deletePlan
      summary: Delete a planned run
      description: Idempotent. Its session is kept.
      tags: [Plans]
      responses:
        '204':
          description: The plan does not exist.

components:
  schemas:
    PlannedRunStatus:
      type: string
      description: >-
        A plan is done by a session that was started from it, or else by a session of its sport and
        local date that covers 80% of its distance. Otherwise it is missed once that date is over.
      enum: [upcoming, done, missed]
    PlannedRunInput:
      type: object
      additionalProperties: false
      required: [sport, startAt, targetDistanceM]
      properties:
        title: { type: string, maxLength: 80 }
        sport: { $ref: '#/components/schemas/Sport' }
        startAt:
          type: string
          format: date-time
          description: Within 5 years of now. It may have passed while the phone was offline.
        utcOffsetMinutes:
          type: integer
          minimum: -720
          maximum: 840
          description: The phone's offset at `startAt`, which gives the local date. 0 by default.
        targetDistanceM: { type: number, format: double, minimum: 100, maximum: 1000000 }
        targetPaceSPerKm:
          { type: number, format: double, minimum: 30, maximum: 3600, nullable: true }
        routeId:
          type: string
          format: uuid
          nullable: true
          description: Stored as null when the route is deleted or hidden from the user.
    PlannedRun:
      type: object
      required:
        [id, title, sport, startAt, targetDistanceM, targetPaceSPerKm, routeId, status, sessionId]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        sport: { $ref: '#/components/schemas/Sport' }
        startAt: { type: string, format: date-time }
        targetDistanceM: { type: number, format: double }
        targetPaceSPerKm: { type: number, format: double, nullable: true }
        routeId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/PlannedRunStatus' }
        sessionId:
          type: string
          format: uuid
          nullable: true
          description: The session that completed the plan.
    PlannedRunPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PlannedRun' }
        nextCursor: { type: string, nullable: true }
