paths:
  /badges:
    get:
      operationId: listBadges
      summary: List every badge with the user's progress
      tags: [Achievements]
      responses:
        '200':
          description: All badges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BadgeList' }

components:
  schemas:
    BadgeCategory:
      type: string
      enum: [distance, speed, consistency, crews]

    BadgeUnit:
      type: string
      description: The unit of `target` and `value`. A lower time is better.
      enum: [distance, elevation, time, sessions, days, weeks, crewmates]

    Badge:
      type: object
      required:
        [
          key,
          name,
          criteria,
          inscription,
          category,
          unit,
          isTotal,
          isRecord,
          target,
          value,
          progress,
          earnedAt,
          localDate,
          sessionId,
        ]
      properties:
        key: { type: string }
        name: { type: string }
        criteria: { type: string }
        inscription: { type: string, description: The text on the medal. Empty to show `value`. }
        category: { $ref: '#/components/schemas/BadgeCategory' }
        unit: { $ref: '#/components/schemas/BadgeUnit' }
        isTotal: { type: boolean, description: Whether `value` is a sum rather than a best. }
        isRecord:
          { type: boolean, description: Whether it moves to each session that improves `value`. }
        target: { type: number, format: double, description: 0 when any value earns the badge. }
        value: { type: number, format: double, nullable: true }
        progress: { type: number, format: double, minimum: 0, maximum: 1 }
        earnedAt:
          type: string
          format: date-time
          nullable: true
          description: The end of the session that earned the badge, or null while it is locked.
        localDate: { type: string, format: date, nullable: true }
        sessionId: { type: string, format: uuid, nullable: true }

    WeekStreak:
      type: object
      nullable: true
      description: The latest run of consecutive weeks with a session. It may have ended.
      required: [weekCount, lastWeekStart]
      properties:
        weekCount: { type: integer }
        lastWeekStart: { type: string, format: date }

    BadgeList:
      type: object
      required: [items, nextCursor, latestStreak]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        nextCursor: { type: string, nullable: true, description: Always null. }
        latestStreak: { $ref: '#/components/schemas/WeekStreak' }
