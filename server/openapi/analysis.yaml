paths:
  /analysis:
    get:
      operationId: getAnalysis
      summary: Get the user's trends, progression and race predictions
      description: A user without premium gets 403 `premium_required`. Only plausible sessions count.
      tags: [Premium]
      parameters:
        - name: sport
          in: query
          description: The default is `run`.
          schema: { $ref: '#/components/schemas/Sport' }
        - name: today
          in: query
          description: The user's local date. The default is the date in UTC.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The analysis of one sport.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Analysis' }

components:
  schemas:
    AnalysisWeek:
      type: object
      description: The totals of one week's segments of the sport.
      required: [weekStart, sessionCount, distanceM, movingTimeS]
      properties:
        weekStart: { type: string, format: date }
        sessionCount: { type: integer }
        distanceM: { type: number, format: double }
        movingTimeS: { type: number, format: double }

    AnalysisEffort:
      type: object
      required: [distanceKey, timeS, sessionId, localDate]
      properties:
        distanceKey: { $ref: '#/components/schemas/DistanceKey' }
        timeS: { type: number, format: double }
        sessionId: { type: string, format: uuid }
        localDate: { type: string, format: date }

    RacePrediction:
      type: object
      required: [distanceKey, timeS, isRough, basis]
      properties:
        distanceKey: { $ref: '#/components/schemas/DistanceKey' }
        timeS: { type: number, format: double }
        isRough: { type: boolean, description: The race is much longer than every recent effort. }
        basis: { $ref: '#/components/schemas/AnalysisEffort' }

    Analysis:
      type: object
      required: [weeks, progression, predictions]
      properties:
        weeks:
          type: array
          description: The 52 weeks up to the current one, oldest first.
          items: { $ref: '#/components/schemas/AnalysisWeek' }
        progression:
          type: array
          description: Every effort that was a personal best on its day, oldest first.
          items: { $ref: '#/components/schemas/AnalysisEffort' }
        predictions:
          type: array
          description: For runs only. Empty without an effort in the last 90 days.
          items: { $ref: '#/components/schemas/RacePrediction' }
