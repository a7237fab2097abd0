paths:
  /goals/{weekStart}:
    parameters:
      - $ref: '#/components/parameters/GoalWeekStart'
    get:
      operationId: getGoal
      summary: Get the targets and the progress of a week
      tags: [Goals]
      responses:
        '200': &goalResponse
          description: The week's goal. Both targets are null when the user has set none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Goal' }
    put:
      operationId: setGoalTargets
      summary: Set or clear the targets from a week on
      description: >-
        Idempotent. The targets apply until a later week that has its own. The week lies between the
        year 2000 and next week.
      tags: [Goals]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoalTargets' }
      responses:
        '200': *goalResponse

  /goals/{weekStart}/celebrations:
    post:
      operationId: claimGoalCelebrations
      summary: Claim the week's pending celebrations
      description: Each kind is granted once a week, to one request.
      tags: [Goals]
      parameters:
        - $ref: '#/components/parameters/GoalWeekStart'
      responses:
        '200':
          description: The celebrations that this device is to play.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GoalCelebrations' }

components:
  parameters:
    GoalWeekStart:
      name: weekStart
      in: path
      required: true
      description: A Monday. Each session belongs to the week of its own local date.
      schema: { type: string, format: date }
  schemas:
    GoalKind:
      type: string
      enum: [distance, pace]
    GoalTargets:
      type: object
      additionalProperties: false
      required: [distanceTargetM, paceTargetSPerKm]
      properties:
        distanceTargetM:
          { type: number, format: double, minimum: 1000, maximum: 5000000, nullable: true }
        paceTargetSPerKm:
          { type: number, format: double, minimum: 120, maximum: 1200, nullable: true }
    Goal:
      type: object
      required:
        - weekStart
        - distanceTargetM
        - paceTargetSPerKm
        - celebratedDistance
        - celebratedPace
        - pendingCelebrations
        - distanceM
        - paceSPerKm
        - sessions
        - previousWeeks
      properties:
        weekStart: { type: string, format: date }
        distanceTargetM: { type: number, format: double, nullable: true }
        paceTargetSPerKm: { type: number, format: double, nullable: true }
        celebratedDistance: { type: boolean }
        celebratedPace: { type: boolean }
        pendingCelebrations:
          type: array
          description: What a claim would grant now.
          items: { $ref: '#/components/schemas/GoalKind' }
        distanceM: { type: number, format: double }
        paceSPerKm:
          type: number
          format: double
          nullable: true
          description: The time of the week's run segments over their distance.
        sessions:
          type: array
          description: The terms of the totals, which lets a phone add what it has not uploaded.
          items: { $ref: '#/components/schemas/GoalSession' }
        previousWeeks:
          type: array
          description: The 7 weeks before this one, oldest first.
          items: { $ref: '#/components/schemas/GoalWeekResult' }
    GoalSession:
      type: object
      required: [id, localDate, distanceM, runDistanceM, runTimeS]
      properties:
        id: { type: string, format: uuid }
        localDate: { type: string, format: date }
        distanceM: { type: number, format: double }
        runDistanceM: { type: number, format: double }
        runTimeS: { type: number, format: double }
    GoalWeekResult:
      type: object
      required: [weekStart, distanceM, distanceTargetM]
      properties:
        weekStart: { type: string, format: date }
        distanceM: { type: number, format: double }
        distanceTargetM: { type: number, format: double, nullable: true }
    GoalCelebrations:
      type: object
      required: [kinds]
      properties:
        kinds:
          type: array
          items: { $ref: '#/components/schemas/GoalKind' }
