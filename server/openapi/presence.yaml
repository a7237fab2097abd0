paths:
  /presence:
    get:
      operationId: listPresence
      summary: List the crewmates who are recording now
      responses:
        '200':
          description: One item for each active crewmate and crew in common.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PresenceList' }
components:
  schemas:
    LivePosition:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    Presence:
      type: object
      description: |
        What one crew sees of a member who is recording. The socket message `presence.changed`
        has the same properties, or only `crewId`, `userId` and `active` when `active` is false.
      required: [crewId, userId, active, user, since, mode, isPaused, expiresInS]
      properties:
        crewId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        active: { type: boolean }
        user: { $ref: '#/components/schemas/UserSummary' }
        since: { type: string, format: date-time }
        mode: { $ref: '#/components/schemas/Sport' }
        isPaused: { type: boolean }
        position: { $ref: '#/components/schemas/LivePosition' }
        expiresInS:
          type: number
          format: double
          description: The time left unless another update arrives.
    PresenceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Presence' } }
