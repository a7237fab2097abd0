paths:
  /crews/{id}/membership:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: joinPublicCrew
      summary: Join a public crew
      description: Idempotent. 403 `banned_from_crew`, and 409 `crew_full` or `crew_limit_reached`.
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
    patch:
      operationId: updateMembership
      summary: Choose whether the crew receives the user's live position (members)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [sharesPosition]
              properties:
                sharesPosition: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
    delete:
      operationId: leaveCrew
      summary: Leave a crew (members)
      description: 409 `owner_cannot_leave` until the owner transfers ownership.
      responses:
        '204': { description: The user has left. }
  /crews/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listCrewMembers
      summary: List the members, in the order of joining (members)
      parameters:
        - $ref: '#/components/parameters/CrewSearch'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrewMemberPage' }
  /crews/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/MemberId'
    delete:
      operationId: removeCrewMember
      summary: Remove a member and ban them from joining again (owner)
      responses:
        '204': { description: The member is removed. }
  /crews/{id}/owner:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: transferCrew
      summary: Make another member the owner (owner)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [userId]
              properties:
                userId: { type: string, format: uuid }
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
  /crews/{id}/bans:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listCrewBans
      summary: List the removed members, latest first (owner)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of bans.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrewBanPage' }
  /crews/{id}/bans/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/MemberId'
    delete:
      operationId: deleteCrewBan
      summary: Let a removed member join again (owner)
      responses:
        '204': { description: The user is not banned. }
components:
  parameters:
    MemberId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    CrewMember:
      type: object
      required: [user, isHidden, role, joinedAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        isHidden:
          type: boolean
          description: |
            A block hides this member, so `user` has no name or avatar. Only the owner gets the
            row, in order to be able to remove them.
        role: { $ref: '#/components/schemas/CrewRole' }
        joinedAt: { type: string, format: date-time }
    CrewMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CrewMember' } }
        nextCursor: { type: string, nullable: true }
    CrewBan:
      type: object
      required: [user, isHidden, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        isHidden: { type: boolean, description: As in `CrewMember`. }
        createdAt: { type: string, format: date-time }
    CrewBanPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CrewBan' } }
        nextCursor: { type: string, nullable: true }
