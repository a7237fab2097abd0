paths:
  /crews:
    get:
      operationId: listOwnCrews
      summary: List all of the user's crews, in the order of joining
      responses:
        '200': { $ref: '#/components/responses/CrewPageResponse' }
    post:
      operationId: createCrew
      summary: Create a crew that the user owns
      description: 409 `crew_limit_reached` when the user is in 50 crews.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrewInput' }
      responses:
        '201': { $ref: '#/components/responses/CrewResponse' }
  /public-crews:
    get:
      operationId: searchPublicCrews
      summary: List the public crews that the user can join, largest first
      parameters:
        - $ref: '#/components/parameters/CrewSearch'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/CrewPageResponse' }
  /crews/preview:
    post:
      operationId: previewInvite
      summary: Get the crew of an invite code without joining it
      description: 404 `invite_not_found` for an unknown code. Rate limited.
      requestBody: { $ref: '#/components/requestBodies/InviteBody' }
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
  /crews/join:
    post:
      operationId: joinCrewByInvite
      summary: Join the crew of an invite code
      description: |
        Idempotent and rate limited. 404 `invite_not_found`, 403 `banned_from_crew`, and 409
        `crew_full` (1,000 members) or `crew_limit_reached`.
      requestBody: { $ref: '#/components/requestBodies/InviteBody' }
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
  /crews/{id}:
    description: |
      A private crew and every path beneath it are 404 to a non-member. Otherwise an operation
      for members is 403 `not_crew_member`, and one for the owner is 403 `not_crew_owner`.
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCrew
      summary: Get a crew
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
    patch:
      operationId: updateCrew
      summary: Change a crew (owner)
      description: Making a crew public turns `sharesPosition` off for every member.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrewUpdate' }
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
    delete:
      operationId: deleteCrew
      summary: Delete a crew (owner)
      responses:
        '204': { description: The crew is deleted. }
  /crews/{id}/invite-code:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateInviteCode
      summary: Replace the invite code, so that earlier invites stop working (owner)
      responses:
        '200': { $ref: '#/components/responses/CrewResponse' }
  /crews/{id}/comparison:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: compareCrewMembers
      summary: Compare the members over one week (members)
      description: |
        Private and implausible sessions are left out. A session with a hidden part counts with
        the rounded distance that other users see.
      parameters:
        - name: weekStart
          in: query
          required: true
          description: A Monday. Each session belongs to the week of its own local date.
          schema: { type: string, format: date }
        - name: sport
          in: query
          schema: { $ref: '#/components/schemas/Sport' }
      responses:
        '200':
          description: Every member, longest distance first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrewComparison' }
components:
  parameters:
    CrewSearch:
      name: search
      in: query
      description: Words that each item must contain, in any order and case.
      schema: { type: string, maxLength: 100 }
  requestBodies:
    InviteBody:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Invite' }
  responses:
    CrewResponse:
      description: The crew.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Crew' }
    CrewPageResponse:
      description: A page of crews.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CrewPage' }
  schemas:
    CrewName: { type: string, minLength: 3, maxLength: 40, description: Trimmed; one line. }
    CrewDescription: { type: string, maxLength: 500 }
    CrewIcon:
      type: string
      enum: [users, sunrise, run, ride, walk, mountain, trees, waves, timer, flame, coffee, moon]
    CrewColor:
      type: string
      enum: [cobalt, graphite, forest, ocean, ember, berry]
    CrewRole:
      type: string
      enum: [owner, member]
    CrewInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/CrewName' }
        description: { $ref: '#/components/schemas/CrewDescription' }
        isPublic: { type: boolean, description: False when omitted. }
        icon: { $ref: '#/components/schemas/CrewIcon' }
        color: { $ref: '#/components/schemas/CrewColor' }
    CrewUpdate:
      type: object
      description: An omitted property keeps its value.
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/CrewName' }
        description: { $ref: '#/components/schemas/CrewDescription' }
        isPublic: { type: boolean }
        icon: { $ref: '#/components/schemas/CrewIcon' }
        color: { $ref: '#/components/schemas/CrewColor' }
    Invite:
      type: object
      additionalProperties: false
      required: [inviteCode]
      properties:
        inviteCode:
          type: string
          maxLength: 40
          description: Case, spaces and hyphens are ignored.
    Crew:
      type: object
      description: Only a member gets `role`, `inviteCode` and `sharesPosition`.
      required: [id, name, description, isPublic, icon, color, ownerId, memberCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        isPublic: { type: boolean }
        icon: { $ref: '#/components/schemas/CrewIcon' }
        color: { $ref: '#/components/schemas/CrewColor' }
        ownerId: { type: string, format: uuid }
        owner:
          description: Omitted when a block hides the owner.
          allOf: [$ref: '#/components/schemas/UserSummary']
        memberCount: { type: integer }
        createdAt: { type: string, format: date-time }
        role: { $ref: '#/components/schemas/CrewRole' }
        inviteCode: { type: string }
        sharesPosition: { type: boolean }
    CrewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Crew' } }
        nextCursor: { type: string, nullable: true }
    CrewWeekTotals:
      type: object
      required: [distanceM, sessionCount, bestPaceSPerKm]
      properties:
        distanceM: { type: number, format: double }
        sessionCount: { type: integer }
        bestPaceSPerKm:
          type: number
          format: double
          nullable: true
          description: |
            The fastest session of at least 1 km in `sport` (running by default) that mixes in no
            other mode except walking.
    CrewComparisonRow:
      type: object
      required: [user, rank, totals]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        rank:
          type: integer
          nullable: true
          description: Equal distances share a rank. Null without a session.
        totals: { $ref: '#/components/schemas/CrewWeekTotals' }
    CrewComparison:
      type: object
      required: [totals, items]
      properties:
        totals: { $ref: '#/components/schemas/CrewWeekTotals' }
        items: { type: array, items: { $ref: '#/components/schemas/CrewComparisonRow' } }
