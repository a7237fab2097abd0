paths:
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the user has blocked, latest first
      tags: [Privacy]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of blocked users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserPage' }

  /blocks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: blockUser
      summary: Block the user with this ID
      description: Idempotent. Hides both users from each other, and tells neither.
      tags: [Privacy]
      responses:
        '204':
          description: The user is blocked.
    delete:
      operationId: unblockUser
      summary: Unblock the user with this ID
      description: Idempotent. A block that the other user made remains.
      tags: [Privacy]
      responses:
        '204':
          description: The user is not blocked.

components:
  schemas:
    BlockedUser:
      type: object
      required: [user, blockedAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        blockedAt: { type: string, format: date-time }

    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextCursor: { type: string, nullable: true }
