paths:
  /routes:
    get:
      operationId: listSavedRoutes
      summary: List the user's saved routes, latest first
      tags: [Routes]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of saved routes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedRoutePage' }
    post:
      operationId: createRoute
      summary: Make a route from one of the user's sessions or from plain geometry, and save it
      description: >-
        Fails with 403 `route_limit_reached`, and with 422 `route_too_short`, `route_too_long` or,
        for a public route, `route_inside_zone`.
      tags: [Routes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteCreate' }
      responses:
        '201': &routeResponse
          description: The route, with `details`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }

  /crew-routes:
    get:
      operationId: listCrewRoutes
      summary: List the routes shared with the user's crews, latest first
      tags: [Routes]
      parameters:
        - name: crewId
          in: query
          description: Restricts the list to one of the user's crews.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of routes, each with `crewName`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePage' }

  /nearby-routes:
    get:
      operationId: listNearbyRoutes
      summary: List up to 50 public routes that start within 25 km, nearest first
      tags: [Routes]
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The only page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePage' }

  /routes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getRoute
      summary: Get a route
      tags: [Routes]
      responses:
        '200': *routeResponse
    patch:
      operationId: updateRoute
      summary: Rename, publish or unpublish one of the user's routes
      description: Fails with 403 `not_route_owner` or 422 `route_inside_zone`.
      tags: [Routes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteUpdate' }
      responses:
        '200': *routeResponse
    delete:
      operationId: deleteRoute
      summary: Delete one of the user's routes for everyone, with its leaderboard
      tags: [Routes]
      responses:
        '204':
          description: The route is deleted.

  /routes/{id}/save:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveRoute
      summary: Add a route to the user's saved routes
      description: Idempotent. Fails with 403 `route_limit_reached`.
      tags: [Routes]
      responses:
        '204':
          description: The route is saved.
    delete:
      operationId: unsaveRoute
      summary: Remove a route from the user's saved routes
      description: Idempotent. Deletes the user's own route if it was never shared.
      tags: [Routes]
      responses:
        '204':
          description: The route is not saved.

  /routes/{id}/crews/{crewId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: crewId
        in: path
        required: true
        schema: { type: string, format: uuid }
    put:
      operationId: shareRoute
      summary: Share the user's own route, or a public one, with one of their crews
      description: >-
        Idempotent. The members are notified once. Fails with 403 `not_route_owner` or 422
        `route_inside_zone`.
      tags: [Routes]
      responses:
        '204':
          description: The route is shared.
    delete:
      operationId: unshareRoute
      summary: Withdraw the user's share of a route from a crew
      tags: [Routes]
      responses:
        '204':
          description: The user does not share the route with the crew.

  /routes/{id}/leaderboard:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getLeaderboard
      summary: Get the top 50 of a public route, and the user's own entry
      tags: [Routes]
      responses:
        '200': &leaderboardResponse
          description: The leaderboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
    post:
      operationId: postLeaderboardEntry
      summary: Post the time of a matching public session
      description: >-
        The server computes the time, and keeps the user's earlier entry unless this one is faster.
        Fails with 422 `route_not_matched` or `session_not_public`.
      tags: [Routes]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaderboardPost' }
      responses:
        '200': *leaderboardResponse

  /sessions/{id}/routes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSessionRoutes
      summary: Get the public routes that one of the user's sessions matches
      tags: [Routes]
      responses:
        '200':
          description: The session's routes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionRoutes' }

components:
  schemas:
    RouteCreate:
      type: object
      description: Has either `sessionId` or `geometry`.
      required: [name]
      additionalProperties: false
      properties:
        name: &routeName { type: string, minLength: 1, maxLength: 100 }
        isPublic: { type: boolean }
        sessionId: { type: string, format: uuid }
        geometry: { $ref: '#/components/schemas/RouteGeometryInput' }

    RouteGeometryInput:
      type: object
      required: [sport, polyline]
      additionalProperties: false
      properties:
        sport: { $ref: '#/components/schemas/Sport' }
        polyline: { type: string, description: An encoded polyline of precision 5. }
        altM:
          type: array
          description: One altitude for each point of `polyline`.
          items: { type: number, format: double, nullable: true, minimum: -500, maximum: 9000 }

    RouteUpdate:
      type: object
      additionalProperties: false
      properties:
        name: *routeName
        isPublic: { type: boolean }

    Route:
      type: object
      description: >-
        The owner gets the whole line. Others get its longest part outside the owner's privacy
        zone, with the distance and gain of that part.
      required:
        - id
        - ownerId
        - owner
        - name
        - sport
        - polyline
        - distanceM
        - elevGainM
        - isPublic
        - saved
        - entryCount
        - ownTimeS
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/UserSummary' }
        name: { type: string }
        sport: { $ref: '#/components/schemas/Sport' }
        polyline: { type: string }
        distanceM: { type: number, format: double }
        elevGainM: { type: number, format: double }
        isPublic: { type: boolean }
        saved: { type: boolean }
        entryCount: { type: integer, description: The number of leaderboard entries. }
        ownTimeS: { type: integer, nullable: true, description: The user's leaderboard time. }
        crewName: { type: string, description: The crew that it was last shared with. }
        details: { $ref: '#/components/schemas/RouteDetails' }

    RouteDetails:
      type: object
      description: Absent in lists. `distanceM` and `altM` have one item for each point of `polyline`.
      required: [distanceM, altM, sharedCrewIds]
      properties:
        distanceM: { type: array, items: { type: number, format: double } }
        altM: { type: array, items: { type: number, format: double, nullable: true } }
        sharedCrewIds:
          type: array
          description: The crews that the user has shared the route with.
          items: { type: string, format: uuid }
        sharedPart: { $ref: '#/components/schemas/RouteSharedPart' }

    RouteSharedPart:
      type: object
      description: For the owner, what others see when that is not the whole line.
      required: [polyline, distanceM]
      properties:
        polyline: { type: string }
        distanceM: { type: number, format: double }

    RoutePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Route' } }
        nextCursor: { type: string, nullable: true }

    SavedRoutePage:
      type: object
      required: [items, nextCursor, savedCount, savedLimit]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Route' } }
        nextCursor: { type: string, nullable: true }
        savedCount: { type: integer }
        savedLimit: { type: integer, nullable: true, description: Null for a subscriber. }

    LeaderboardPost:
      type: object
      required: [sessionId]
      additionalProperties: false
      properties:
        sessionId: { type: string, format: uuid }
        makesSessionPublic:
          type: boolean
          description: The user has agreed to make the session public.

    LeaderboardEntry:
      type: object
      required: [userId, user, sessionId, timeS, rank, postedAt]
      properties:
        userId: { type: string, format: uuid }
        user: { $ref: '#/components/schemas/UserSummary' }
        sessionId: { type: string, format: uuid }
        timeS: { type: integer }
        rank: { type: integer, description: Equal times share a rank. }
        postedAt: { type: string, format: date-time }

    Leaderboard:
      type: object
      required: [items, ownEntry, entryCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        ownEntry:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/LeaderboardEntry' }]
        entryCount: { type: integer }

    RouteMatch:
      type: object
      required: [route, timeS, isPosted]
      properties:
        route: { $ref: '#/components/schemas/Route' }
        timeS: { type: integer, description: The elapsed time of the fastest pass. }
        isPosted: { type: boolean, description: The user's entry comes from this session. }

    SessionRoutes:
      type: object
      required: [matches, savedRouteId]
      properties:
        matches:
          type: array
          description: At most 10. The followed route is first, then saved routes, then the longest.
          items: { $ref: '#/components/schemas/RouteMatch' }
        savedRouteId:
          type: string
          format: uuid
          nullable: true
          description: The latest route that was made from the session.
