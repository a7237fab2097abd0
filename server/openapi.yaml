# Generated from server/openapi/ by "npm run generate". Do not edit.
openapi: 3.0.3
info:
  title: Paceflock API
  version: 1.0.0
  description: >
    Distances are in meters and durations in seconds. A list is `{ items,
    nextCursor }`.

    A JSON request body holds at most 1 MB. An operation times out after 30
    seconds unless it

    sets `x-timeout-seconds`.


    `GET /ws` opens a WebSocket that carries JSON messages of the form `{ type,
    ...fields }`, at

    most 4 KB each from the client. The client first sends `{ type: "auth",
    accessToken }` and gets

    `{ type: "ready" }`. `{ type: "ping" }` gets `{ type: "pong" }`, and a
    rejected message gets

    `{ type: "error", code, message }`. Close code 4401 means that the token was
    refused, expired or

    revoked. Messages are not replayed, so the client refetches its state after
    each `ready`.
security:
  - bearerAuth: []
paths:
  /analysis:
    get:
      operationId: getAnalysis
      summary: Get the user's trends, progression and race predictions
      description: A user without premium gets 403 `premium_required`. Only plausible
        sessions count.
      tags:
        - Premium
      parameters:
        - name: sport
          in: query
          description: The default is `run`.
          schema:
            $ref: "#/components/schemas/Sport"
        - name: today
          in: query
          description: The user's local date. The default is the date in UTC.
          schema:
            type: string
            format: date
      responses:
        "200":
          description: The analysis of one sport.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Analysis"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /athletes/{id}:
    get:
      operationId: getAthlete
      summary: Get a user's profile
      description: A user who is blocked, has blocked the viewer or is deleted is a 404.
      tags:
        - Privacy
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Athlete"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /athletes/{id}/sessions:
    get:
      operationId: listAthleteSessions
      summary: List a user's sessions that the viewer may see, newest first
      description: Private sessions are omitted, also for their owner.
      tags:
        - Privacy
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: sport
          in: query
          schema:
            $ref: "#/components/schemas/Sport"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of sessions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedSessionPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and sign in
      description: Fails with 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignUpInput"
      responses:
        "201":
          description: The new user and their tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthResult"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/login:
    post:
      operationId: logIn
      summary: Sign in with email and password
      description: Fails with 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
      responses:
        "200":
          description: The user and their tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthResult"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/platform:
    post:
      operationId: logInWithPlatform
      summary: Sign in with Apple or Google, and create the account on first use
      description: >
        When the token's email belongs to an account with a password, the first
        sign-in fails with

        409 `password_required`; repeating it with `password` links the identity
        to that account.

        Also fails with 401 `invalid_identity_token`, 401 `invalid_credentials`,

        422 `email_unverified` and 503 `platform_sign_in_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlatformCredentials"
      responses:
        "200":
          description: The user and their tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthResult"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: >
        A refresh token works until its successor is used, so a lost response
        can be retried.

        Using it after that signs the device out. Fails with 401
        `invalid_refresh_token`, or with

        401 `account_deleted` between the account's deletion and its purge.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the access and refresh tokens of one device
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The device is signed out, or already was.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /badges:
    get:
      operationId: listBadges
      summary: List every badge with the user's progress
      tags:
        - Achievements
      responses:
        "200":
          description: All badges.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BadgeList"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the user has blocked, latest first
      tags:
        - Privacy
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of blocked users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockedUserPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /blocks/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: blockUser
      summary: Block the user with this ID
      description: Idempotent. Hides both users from each other, and tells neither.
      tags:
        - Privacy
      responses:
        "204":
          description: The user is blocked.
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: unblockUser
      summary: Unblock the user with this ID
      description: Idempotent. A block that the other user made remains.
      tags:
        - Privacy
      responses:
        "204":
          description: The user is not blocked.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/membership:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: joinPublicCrew
      summary: Join a public crew
      description: Idempotent. 403 `banned_from_crew`, and 409 `crew_full` or
        `crew_limit_reached`.
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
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
              required:
                - sharesPosition
              properties:
                sharesPosition:
                  type: boolean
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: leaveCrew
      summary: Leave a crew (members)
      description: 409 `owner_cannot_leave` until the owner transfers ownership.
      responses:
        "204":
          description: The user has left.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/members:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listCrewMembers
      summary: List the members, in the order of joining (members)
      parameters:
        - $ref: "#/components/parameters/CrewSearch"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CrewMemberPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/members/{userId}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/MemberId"
    delete:
      operationId: removeCrewMember
      summary: Remove a member and ban them from joining again (owner)
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/owner:
    parameters:
      - $ref: "#/components/parameters/Id"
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
              required:
                - userId
              properties:
                userId:
                  type: string
                  format: uuid
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/bans:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listCrewBans
      summary: List the removed members, latest first (owner)
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of bans.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CrewBanPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/bans/{userId}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/MemberId"
    delete:
      operationId: deleteCrewBan
      summary: Let a removed member join again (owner)
      responses:
        "204":
          description: The user is not banned.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews:
    get:
      operationId: listOwnCrews
      summary: List all of the user's crews, in the order of joining
      responses:
        "200":
          $ref: "#/components/responses/CrewPageResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
    post:
      operationId: createCrew
      summary: Create a crew that the user owns
      description: 409 `crew_limit_reached` when the user is in 50 crews.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CrewInput"
      responses:
        "201":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /public-crews:
    get:
      operationId: searchPublicCrews
      summary: List the public crews that the user can join, largest first
      parameters:
        - $ref: "#/components/parameters/CrewSearch"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          $ref: "#/components/responses/CrewPageResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/preview:
    post:
      operationId: previewInvite
      summary: Get the crew of an invite code without joining it
      description: 404 `invite_not_found` for an unknown code. Rate limited.
      requestBody:
        $ref: "#/components/requestBodies/InviteBody"
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/join:
    post:
      operationId: joinCrewByInvite
      summary: Join the crew of an invite code
      description: >
        Idempotent and rate limited. 404 `invite_not_found`, 403
        `banned_from_crew`, and 409

        `crew_full` (1,000 members) or `crew_limit_reached`.
      requestBody:
        $ref: "#/components/requestBodies/InviteBody"
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}:
    description: >
      A private crew and every path beneath it are 404 to a non-member.
      Otherwise an operation

      for members is 403 `not_crew_member`, and one for the owner is 403
      `not_crew_owner`.
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getCrew
      summary: Get a crew
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
    patch:
      operationId: updateCrew
      summary: Change a crew (owner)
      description: Making a crew public turns `sharesPosition` off for every member.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CrewUpdate"
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deleteCrew
      summary: Delete a crew (owner)
      responses:
        "204":
          description: The crew is deleted.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/invite-code:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: rotateInviteCode
      summary: Replace the invite code, so that earlier invites stop working (owner)
      responses:
        "200":
          $ref: "#/components/responses/CrewResponse"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/comparison:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: compareCrewMembers
      summary: Compare the members over one week (members)
      description: >
        Private and implausible sessions are left out. A session with a hidden
        part counts with

        the rounded distance that other users see.
      parameters:
        - name: weekStart
          in: query
          required: true
          description: A Monday. Each session belongs to the week of its own local date.
          schema:
            type: string
            format: date
        - name: sport
          in: query
          schema:
            $ref: "#/components/schemas/Sport"
      responses:
        "200":
          description: Every member, longest distance first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CrewComparison"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /events:
    get:
      operationId: listNearbyEvents
      summary: List the public events within 25 km that have not started, earliest first
      description: A weekly event appears once, as its next occurrence.
      tags:
        - Events
      parameters:
        - name: lat
          in: query
          required: true
          schema:
            type: number
            format: double
            minimum: -90
            maximum: 90
        - name: lng
          in: query
          required: true
          schema:
            type: number
            format: double
            minimum: -180
            maximum: 180
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of events.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
    post:
      operationId: createEvent
      summary: Host a public event, or schedule a group run in one of the user's crews
      description: The crew's members are notified. The host holds no place until they RSVP.
      tags:
        - Events
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EventCreate"
      responses:
        "201":
          description: The event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /events/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getEvent
      summary: Get an event
      tags:
        - Events
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/ErrorResponse"
    patch:
      operationId: updateEvent
      summary: Change an event, as its host or its crew's owner
      description: Attendees are notified of a new time or meeting point. Fails with
        403 `not_event_host`, and with 409 `event_cancelled`, `event_started`,
        `event_limit_too_low` or `event_has_guests`.
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/IncludesLaterWeeks"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EventUpdate"
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /events/{id}/cancel:
    post:
      operationId: cancelEvent
      summary: Cancel an event, as its host or its crew's owner
      description: Idempotent. Attendees are notified. Fails with 403 `not_event_host`
        or 409 `event_started`.
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/IncludesLaterWeeks"
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /events/{id}/rsvp:
    put:
      operationId: setRsvp
      summary: Say whether the user is going
      description: Idempotent. Fails with 409 `event_full`, `event_cancelled` or
        `event_started`.
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Rsvp"
      responses:
        "200":
          description: The event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Event"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /events/{id}/attendees:
    get:
      operationId: listEventAttendees
      summary: List the users who are going, in the order of their RSVPs
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttendeePage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crews/{id}/events:
    get:
      operationId: listCrewEvents
      summary: List a crew's upcoming group runs, earliest first
      description: A non-member of a public crew gets its public events only.
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of events.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /me/events:
    get:
      operationId: listOwnEvents
      summary: List the upcoming events that the user hosts or attends, earliest first
      tags:
        - Events
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of events.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EventPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /feed:
    get:
      operationId: listFeed
      summary: List the posts of the user and of their current crewmates, newest first
      description: >
        These socket messages keep a loaded feed current:


        | Type | Fields | Sent when |

        | --- | --- | --- |

        | `post.added` | `postId`, `userId` | A session is shared |

        | `post.changed` | `postId`, `userId` | A post is removed, its track
        changes, or a comment is deleted |

        | `cheer.added`, `cheer.removed` | `postId`, `user` | A cheer changes |

        | `comment.added` | Those of `Comment` | A comment is added |

        | `feed.changed` | | A privacy zone or a block changes what the user may
        see |
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of posts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /posts:
    post:
      operationId: createPost
      summary: Share one of the user's sessions to the feed
      description: Sharing a session again returns its existing post. A private
        session gets 409 `session_private`.
      tags:
        - Feed
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostInput"
      responses:
        "201":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPost"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /posts/{id}:
    get:
      operationId: getPost
      summary: Get a post whose session the user may see
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPost"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deletePost
      summary: Remove the user's post with its cheers and comments, and keep its session
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The user's session has no post.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /posts/{id}/cheer:
    put:
      operationId: addCheer
      summary: Cheer a post
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The post, with the user's cheer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPost"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: removeCheer
      summary: Withdraw the user's cheer
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The post, without the user's cheer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPost"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /posts/{id}/comments:
    get:
      operationId: listComments
      summary: List the comments of a post, newest first
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of comments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommentPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
    post:
      operationId: createComment
      summary: Comment on a post
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CommentInput"
      responses:
        "201":
          description: The comment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Comment"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /posts/{id}/comments/{commentId}:
    delete:
      operationId: deleteComment
      summary: Delete a comment, as its author or as the post's owner
      description: Any other user gets 403 `not_comment_author`.
      tags:
        - Feed
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: commentId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The post, without the comment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FeedPost"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /session-periods:
    get:
      operationId: listSessionPeriods
      summary: Get when each of the user's sessions took place
      description: The app's import skips the files that match one of these.
      tags:
        - Import and export
      responses:
        "200":
          description: Every session, in no order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionPeriodList"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/gpx:
    get:
      operationId: exportSession
      summary: Download one of the user's own sessions as GPX
      tags:
        - Import and export
      x-timeout-seconds: 300
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Every point, those inside the privacy zone included.
          content:
            application/gpx+xml:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes/{id}/gpx:
    get:
      operationId: exportRoute
      summary: Download a route as GPX
      tags:
        - Import and export
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The line that the user may see, without times.
          content:
            application/gpx+xml:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ErrorResponse"
  /me/archive:
    get:
      operationId: exportAccount
      summary: Download all of the user's data as a ZIP archive
      description: The archive is written while it is sent. A failure after the first
        byte closes the connection before the end of the body. Fails with 429
        after 5 archives in an hour.
      tags:
        - Import and export
      x-timeout-seconds: 3600
      responses:
        "200":
          description: The archive.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ErrorResponse"
  /goals/{weekStart}:
    parameters:
      - $ref: "#/components/parameters/GoalWeekStart"
    get:
      operationId: getGoal
      summary: Get the targets and the progress of a week
      tags:
        - Goals
      responses:
        "200":
          description: The week's goal. Both targets are null when the user has set none.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Goal"
        default:
          $ref: "#/components/responses/ErrorResponse"
    put:
      operationId: setGoalTargets
      summary: Set or clear the targets from a week on
      description: Idempotent. The targets apply until a later week that has its own.
        The week lies between the year 2000 and next week.
      tags:
        - Goals
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GoalTargets"
      responses:
        "200":
          description: The week's goal. Both targets are null when the user has set none.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Goal"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /goals/{weekStart}/celebrations:
    post:
      operationId: claimGoalCelebrations
      summary: Claim the week's pending celebrations
      description: Each kind is granted once a week, to one request.
      tags:
        - Goals
      parameters:
        - $ref: "#/components/parameters/GoalWeekStart"
      responses:
        "200":
          description: The celebrations that this device is to play.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GoalCelebrations"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether this instance can serve requests
      description: Fails with 503 `database_unavailable`. Requests are served without Redis.
      security: []
      responses:
        "200":
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ErrorResponse"
    patch:
      operationId: updateMe
      summary: Change the profile and settings of the signed-in user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserUpdate"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deleteMe
      summary: Delete the account of the signed-in user
      description: >
        Signs out every device and hides the user's content at once. The records
        are purged after

        14 days.
      responses:
        "200":
          description: The user as they were before the deletion.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /media:
    post:
      operationId: uploadMedia
      summary: Upload an image
      description: >
        The image is turned upright, scaled down to at most 1,280 pixels a side
        and re-encoded as

        JPEG without metadata. Fails with 413 `image_too_large` past 10 MB or 50
        megapixels, and

        with 422 `image_unreadable` unless it is a JPEG, PNG or WebP image.
      x-timeout-seconds: 180
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The stored image.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /media/{fileName}:
    get:
      operationId: getMedia
      summary: Download an image by its unguessable name
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/ErrorResponse"
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications of the last 90 days, newest first
      tags:
        - Notifications
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of notifications.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the user's unread notifications
      tags:
        - Notifications
      responses:
        "200":
          description: The count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadCount"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications up to a time as read
      tags:
        - Notifications
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationReadMark"
      responses:
        "204":
          description: The notifications are read.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Send the user's pushes to this device until it signs out
      tags:
        - Notifications
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushToken"
      responses:
        "204":
          description: The token is registered.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/reset-code:
    post:
      operationId: requestResetCode
      summary: Mail a password reset code
      description: >
        The response is the same whether or not the email has an account. A new
        code replaces the

        previous one, unless that is under 60 s old. Fails with 503
        `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ResetCodeInput"
      responses:
        "204":
          description: A code will be mailed if the email has an account.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a password with a mailed code, sign in, and sign out all other
        devices
      description: >
        A code works once, for 30 minutes and 5 attempts. Fails with 401
        `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetInput"
      responses:
        "200":
          description: The user and their tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthResult"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /me/password:
    put:
      operationId: changePassword
      summary: Set or change the password, and sign out all other devices
      description: Fails with 403 `incorrect_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChangeInput"
      responses:
        "200":
          description: The updated user. The caller's tokens stay valid.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /plans:
    get:
      operationId: listPlans
      summary: List the user's planned runs, earliest first
      description: The socket message `plan.changed` tells the user's devices to list
        them again.
      tags:
        - Plans
      parameters:
        - name: from
          in: query
          description: The inclusive lower bound of `startAt`.
          schema:
            type: string
            format: date-time
        - name: before
          in: query
          description: The exclusive upper bound of `startAt`.
          schema:
            type: string
            format: date-time
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of planned runs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlannedRunPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /plans/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getPlan
      summary: Get a planned run
      tags:
        - Plans
      responses:
        "200":
          description: The planned run.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlannedRun"
        default:
          $ref: "#/components/responses/ErrorResponse"
    put:
      operationId: savePlan
      summary: Create or replace a planned run under an ID chosen by the phone
      description: Idempotent. Fails with 403 `plan_limit_reached` past 10,000 plans.
      tags:
        - Plans
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlannedRunInput"
      responses:
        "200":
          description: The planned run.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlannedRun"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deletePlan
      summary: Delete a planned run
      description: Idempotent. Its session is kept.
      tags:
        - Plans
      responses:
        "204":
          description: The plan does not exist.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /presence:
    get:
      operationId: listPresence
      summary: List the crewmates who are recording now
      responses:
        "200":
          description: One item for each active crewmate and crew in common.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PresenceList"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /reports:
    post:
      operationId: createReport
      summary: Report a post, comment, event or user to the operator
      description: Idempotent, and limited to 20 an hour. A post, comment or event
        that the reporter may not see is a 404. A user can be reported despite a
        block.
      tags:
        - Privacy
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportInput"
      responses:
        "204":
          description: The report is stored.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes:
    get:
      operationId: listSavedRoutes
      summary: List the user's saved routes, latest first
      tags:
        - Routes
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of saved routes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedRoutePage"
        default:
          $ref: "#/components/responses/ErrorResponse"
    post:
      operationId: createRoute
      summary: Make a route from one of the user's sessions or from plain geometry,
        and save it
      description: Fails with 403 `route_limit_reached`, and with 422
        `route_too_short`, `route_too_long` or, for a public route,
        `route_inside_zone`.
      tags:
        - Routes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RouteCreate"
      responses:
        "201":
          description: The route, with `details`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Route"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /crew-routes:
    get:
      operationId: listCrewRoutes
      summary: List the routes shared with the user's crews, latest first
      tags:
        - Routes
      parameters:
        - name: crewId
          in: query
          description: Restricts the list to one of the user's crews.
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of routes, each with `crewName`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoutePage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /nearby-routes:
    get:
      operationId: listNearbyRoutes
      summary: List up to 50 public routes that start within 25 km, nearest first
      tags:
        - Routes
      parameters:
        - name: lat
          in: query
          required: true
          schema:
            type: number
            format: double
            minimum: -90
            maximum: 90
        - name: lng
          in: query
          required: true
          schema:
            type: number
            format: double
            minimum: -180
            maximum: 180
      responses:
        "200":
          description: The only page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoutePage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getRoute
      summary: Get a route
      tags:
        - Routes
      responses:
        "200":
          description: The route, with `details`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Route"
        default:
          $ref: "#/components/responses/ErrorResponse"
    patch:
      operationId: updateRoute
      summary: Rename, publish or unpublish one of the user's routes
      description: Fails with 403 `not_route_owner` or 422 `route_inside_zone`.
      tags:
        - Routes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RouteUpdate"
      responses:
        "200":
          description: The route, with `details`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Route"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deleteRoute
      summary: Delete one of the user's routes for everyone, with its leaderboard
      tags:
        - Routes
      responses:
        "204":
          description: The route is deleted.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes/{id}/save:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: saveRoute
      summary: Add a route to the user's saved routes
      description: Idempotent. Fails with 403 `route_limit_reached`.
      tags:
        - Routes
      responses:
        "204":
          description: The route is saved.
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: unsaveRoute
      summary: Remove a route from the user's saved routes
      description: Idempotent. Deletes the user's own route if it was never shared.
      tags:
        - Routes
      responses:
        "204":
          description: The route is not saved.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes/{id}/crews/{crewId}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - name: crewId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    put:
      operationId: shareRoute
      summary: Share the user's own route, or a public one, with one of their crews
      description: Idempotent. The members are notified once. Fails with 403
        `not_route_owner` or 422 `route_inside_zone`.
      tags:
        - Routes
      responses:
        "204":
          description: The route is shared.
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: unshareRoute
      summary: Withdraw the user's share of a route from a crew
      tags:
        - Routes
      responses:
        "204":
          description: The user does not share the route with the crew.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /routes/{id}/leaderboard:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getLeaderboard
      summary: Get the top 50 of a public route, and the user's own entry
      tags:
        - Routes
      responses:
        "200":
          description: The leaderboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
        default:
          $ref: "#/components/responses/ErrorResponse"
    post:
      operationId: postLeaderboardEntry
      summary: Post the time of a matching public session
      description: The server computes the time, and keeps the user's earlier entry
        unless this one is faster. Fails with 422 `route_not_matched` or
        `session_not_public`.
      tags:
        - Routes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaderboardPost"
      responses:
        "200":
          description: The leaderboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/routes:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getSessionRoutes
      summary: Get the public routes that one of the user's sessions matches
      tags:
        - Routes
      responses:
        "200":
          description: The session's routes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionRoutes"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions:
    get:
      operationId: listSessions
      summary: List the user's sessions, newest first
      tags:
        - Sessions
      parameters:
        - name: sport
          in: query
          schema:
            $ref: "#/components/schemas/Sport"
        - name: month
          in: query
          schema:
            $ref: "#/components/schemas/Month"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of sessions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionPage"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: startSessionUpload
      summary: Open an upload under an ID chosen by the phone
      description: Idempotent. Fails with 410 `session_discarded` after a DELETE.
      tags:
        - Sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionStart"
      responses:
        "204":
          description: The upload exists.
        default:
          $ref: "#/components/responses/ErrorResponse"
    get:
      operationId: getSession
      summary: Get a finished session
      tags:
        - Sessions
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/ErrorResponse"
    patch:
      operationId: updateSession
      summary: Change the title, the sport or the visibility
      description: Changing the sport of a session with several segments fails with
        409 `session_mixed`.
      tags:
        - Sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionUpdate"
      responses:
        "200":
          description: The updated session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/ErrorResponse"
    delete:
      operationId: deleteSession
      summary: Discard a session or an upload
      description: Idempotent. The ID can never be uploaded afterward, even if it was
        unknown.
      tags:
        - Sessions
      responses:
        "204":
          description: The session is discarded.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/batches/{index}:
    put:
      operationId: saveSessionBatch
      summary: Store one batch of up to 500 points
      description: Idempotent, in any order, and without effect after the finish. An
        index above 399 fails with 413 `session_too_large`.
      tags:
        - Sessions
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: index
          in: path
          required: true
          schema:
            type: integer
            minimum: 0
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TrackPoints"
      responses:
        "204":
          description: The batch is stored.
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/finish:
    post:
      operationId: finishSession
      summary: Turn an upload into a private session
      description: Idempotent. Fails with 409 `batch_missing` until every batch is
        stored. When a watch or an import recorded the same effort as a stored
        session, the stored session takes the more complete track and is
        returned; its `id` then differs from the one in the path, which keeps
        resolving to it.
      tags:
        - Sessions
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionFinish"
      responses:
        "200":
          description: The session that holds the effort.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/trim:
    post:
      operationId: trimSession
      summary: Permanently remove what was recorded after a time
      description: Idempotent.
      tags:
        - Sessions
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionTrim"
      responses:
        "200":
          description: The trimmed session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/track:
    get:
      operationId: getSessionTrack
      summary: Get the points needed to review a session
      description: A subset of the stored points that gives the same totals, segments,
        and kilometer and mile splits as the full track.
      tags:
        - Sessions
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The compact track.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrackPoints"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /session-totals:
    get:
      operationId: listSessionTotals
      summary: Get the user's totals by month and sport, newest month first
      tags:
        - Sessions
      responses:
        "200":
          description: Every month and sport that has a session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionTotalsList"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /best-efforts:
    get:
      operationId: listBestEfforts
      summary: Get the user's personal bests
      tags:
        - Sessions
      responses:
        "200":
          description: One item for each sport and distance that has an effort.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BestEffortList"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /sessions/{id}/shared:
    get:
      operationId: getSharedSession
      summary: Get what other users see of a session
      description: The owner receives exactly the same view, also of a private
        session. For other users, `GET /sessions/{id}` and `GET
        /sessions/{id}/track` return `session` and `track` of this response. A
        session that the user may not see is a 404.
      tags:
        - Privacy
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The session without what the owner's privacy zone hides.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedSessionDetail"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /subscription:
    get:
      operationId: getSubscription
      summary: Get the user's subscription
      description: The socket message `subscription.changed` reports a change of `premium`.
      tags:
        - Premium
      responses:
        "200":
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subscription"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /subscription/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and apply it to the user
      description: >
        Idempotent. A genuine receipt that has expired is accepted and grants
        nothing. Errors:

        422 `receipt_invalid`, 409 `receipt_in_use` when it serves another
        account, and

        503 `purchases_unavailable` when the server has no verifier.
      tags:
        - Premium
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReceiptSubmission"
      responses:
        "200":
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subscription"
        default:
          $ref: "#/components/responses/ErrorResponse"
  /subscription/refresh:
    post:
      operationId: refreshSubscription
      summary: Verify the user's active receipts again
      description: For when the store tells the phone that an entitlement has ended.
      tags:
        - Premium
      responses:
        "200":
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subscription"
        default:
          $ref: "#/components/responses/ErrorResponse"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: A missing, expired or revoked access token gets 401 `unauthorized`.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 200
    Limit:
      name: limit
      in: query
      description: The maximum number of items in the page.
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 20
    MemberId:
      name: userId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    CrewSearch:
      name: search
      in: query
      description: Words that each item must contain, in any order and case.
      schema:
        type: string
        maxLength: 100
    IncludesLaterWeeks:
      name: includesLaterWeeks
      in: query
      description: For a weekly event, also applies the action to every later occurrence.
      schema:
        type: boolean
    GoalWeekStart:
      name: weekStart
      in: path
      required: true
      description: A Monday. Each session belongs to the week of its own local date.
      schema:
        type: string
        format: date
  responses:
    ErrorResponse:
      description: The request failed. A 429 response has a `Retry-After` header.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
    CrewResponse:
      description: The crew.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Crew"
    CrewPageResponse:
      description: A page of crews.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/CrewPage"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier, such as `validation_failed` or `not_found`.
        message:
          type: string
        fields:
          type: object
          description: For `validation_failed`, the reason for each rejected field, by
            dotted path.
          additionalProperties:
            type: string
    AnalysisWeek:
      type: object
      description: The totals of one week's segments of the sport.
      required:
        - weekStart
        - sessionCount
        - distanceM
        - movingTimeS
      properties:
        weekStart:
          type: string
          format: date
        sessionCount:
          type: integer
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
    AnalysisEffort:
      type: object
      required:
        - distanceKey
        - timeS
        - sessionId
        - localDate
      properties:
        distanceKey:
          $ref: "#/components/schemas/DistanceKey"
        timeS:
          type: number
          format: double
        sessionId:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
    RacePrediction:
      type: object
      required:
        - distanceKey
        - timeS
        - isRough
        - basis
      properties:
        distanceKey:
          $ref: "#/components/schemas/DistanceKey"
        timeS:
          type: number
          format: double
        isRough:
          type: boolean
          description: The race is much longer than every recent effort.
        basis:
          $ref: "#/components/schemas/AnalysisEffort"
    Analysis:
      type: object
      required:
        - weeks
        - progression
        - predictions
      properties:
        weeks:
          type: array
          description: The 52 weeks up to the current one, oldest first.
          items:
            $ref: "#/components/schemas/AnalysisWeek"
        progression:
          type: array
          description: Every effort that was a personal best on its day, oldest first.
          items:
            $ref: "#/components/schemas/AnalysisEffort"
        predictions:
          type: array
          description: For runs only. Empty without an effort in the last 90 days.
          items:
            $ref: "#/components/schemas/RacePrediction"
    Athlete:
      type: object
      required:
        - user
        - createdAt
        - totals
        - sharedCrews
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        createdAt:
          type: string
          format: date-time
        totals:
          type: array
          description: One item for each sport that has a listed session, most sessions
            first.
          items:
            $ref: "#/components/schemas/AthleteTotals"
        sharedCrews:
          type: array
          description: The crews that both the athlete and the viewer are in.
          items:
            $ref: "#/components/schemas/SharedCrew"
    AthleteTotals:
      type: object
      description: The sums of the values that `GET /athletes/{id}/sessions` lists.
      required:
        - sport
        - sessionCount
        - distanceM
        - movingTimeS
      properties:
        sport:
          $ref: "#/components/schemas/Sport"
        sessionCount:
          type: integer
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
    SharedCrew:
      type: object
      required:
        - id
        - name
        - icon
        - color
        - memberCount
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        icon:
          $ref: "#/components/schemas/CrewIcon"
        color:
          $ref: "#/components/schemas/CrewColor"
        memberCount:
          type: integer
    SharedSessionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SharedSession"
        nextCursor:
          type: string
          nullable: true
    Credentials:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 254
          description: Trimmed and case-insensitive.
        password:
          type: string
    IdentityProvider:
      type: string
      enum:
        - apple
        - google
    PlatformCredentials:
      type: object
      additionalProperties: false
      required:
        - provider
        - identityToken
      properties:
        provider:
          $ref: "#/components/schemas/IdentityProvider"
        identityToken:
          type: string
          maxLength: 8192
        authorizationCode:
          type: string
          description: Apple only. It lets the server revoke the authorization when the
            account is deleted.
          maxLength: 1024
          x-go-type-skip-optional-pointer: true
        password:
          type: string
          x-go-type-skip-optional-pointer: true
    SignUpInput:
      type: object
      additionalProperties: false
      required:
        - email
        - password
      properties:
        email:
          type: string
          maxLength: 254
          description: Trimmed and case-insensitive.
        password:
          $ref: "#/components/schemas/NewPassword"
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    AuthResult:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/User"
    BadgeCategory:
      type: string
      enum:
        - distance
        - speed
        - consistency
        - crews
    BadgeUnit:
      type: string
      description: The unit of `target` and `value`. A lower time is better.
      enum:
        - distance
        - elevation
        - time
        - sessions
        - days
        - weeks
        - crewmates
    Badge:
      type: object
      required:
        - key
        - name
        - criteria
        - inscription
        - category
        - unit
        - isTotal
        - isRecord
        - target
        - value
        - progress
        - earnedAt
        - localDate
        - sessionId
      properties:
        key:
          type: string
        name:
          type: string
        criteria:
          type: string
        inscription:
          type: string
          description: The text on the medal. Empty to show `value`.
        category:
          $ref: "#/components/schemas/BadgeCategory"
        unit:
          $ref: "#/components/schemas/BadgeUnit"
        isTotal:
          type: boolean
          description: Whether `value` is a sum rather than a best.
        isRecord:
          type: boolean
          description: Whether it moves to each session that improves `value`.
        target:
          type: number
          format: double
          description: 0 when any value earns the badge.
        value:
          type: number
          format: double
          nullable: true
        progress:
          type: number
          format: double
          minimum: 0
          maximum: 1
        earnedAt:
          type: string
          format: date-time
          nullable: true
          description: The end of the session that earned the badge, or null while it is
            locked.
        localDate:
          type: string
          format: date
          nullable: true
        sessionId:
          type: string
          format: uuid
          nullable: true
    WeekStreak:
      type: object
      nullable: true
      description: The latest run of consecutive weeks with a session. It may have ended.
      required:
        - weekCount
        - lastWeekStart
      properties:
        weekCount:
          type: integer
        lastWeekStart:
          type: string
          format: date
    BadgeList:
      type: object
      required:
        - items
        - nextCursor
        - latestStreak
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Badge"
        nextCursor:
          type: string
          nullable: true
          description: Always null.
        latestStreak:
          $ref: "#/components/schemas/WeekStreak"
    BlockedUser:
      type: object
      required:
        - user
        - blockedAt
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        blockedAt:
          type: string
          format: date-time
    BlockedUserPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BlockedUser"
        nextCursor:
          type: string
          nullable: true
    CrewMember:
      type: object
      required:
        - user
        - isHidden
        - role
        - joinedAt
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        isHidden:
          type: boolean
          description: >
            A block hides this member, so `user` has no name or avatar. Only the
            owner gets the

            row, in order to be able to remove them.
        role:
          $ref: "#/components/schemas/CrewRole"
        joinedAt:
          type: string
          format: date-time
    CrewMemberPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CrewMember"
        nextCursor:
          type: string
          nullable: true
    CrewBan:
      type: object
      required:
        - user
        - isHidden
        - createdAt
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        isHidden:
          type: boolean
          description: As in `CrewMember`.
        createdAt:
          type: string
          format: date-time
    CrewBanPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CrewBan"
        nextCursor:
          type: string
          nullable: true
    CrewName:
      type: string
      minLength: 3
      maxLength: 40
      description: Trimmed; one line.
    CrewDescription:
      type: string
      maxLength: 500
    CrewIcon:
      type: string
      enum:
        - users
        - sunrise
        - run
        - ride
        - walk
        - mountain
        - trees
        - waves
        - timer
        - flame
        - coffee
        - moon
    CrewColor:
      type: string
      enum:
        - cobalt
        - graphite
        - forest
        - ocean
        - ember
        - berry
    CrewRole:
      type: string
      enum:
        - owner
        - member
    CrewInput:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        name:
          $ref: "#/components/schemas/CrewName"
        description:
          $ref: "#/components/schemas/CrewDescription"
        isPublic:
          type: boolean
          description: False when omitted.
        icon:
          $ref: "#/components/schemas/CrewIcon"
        color:
          $ref: "#/components/schemas/CrewColor"
    CrewUpdate:
      type: object
      description: An omitted property keeps its value.
      additionalProperties: false
      properties:
        name:
          $ref: "#/components/schemas/CrewName"
        description:
          $ref: "#/components/schemas/CrewDescription"
        isPublic:
          type: boolean
        icon:
          $ref: "#/components/schemas/CrewIcon"
        color:
          $ref: "#/components/schemas/CrewColor"
    Invite:
      type: object
      additionalProperties: false
      required:
        - inviteCode
      properties:
        inviteCode:
          type: string
          maxLength: 40
          description: Case, spaces and hyphens are ignored.
    Crew:
      type: object
      description: Only a member gets `role`, `inviteCode` and `sharesPosition`.
      required:
        - id
        - name
        - description
        - isPublic
        - icon
        - color
        - ownerId
        - memberCount
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        isPublic:
          type: boolean
        icon:
          $ref: "#/components/schemas/CrewIcon"
        color:
          $ref: "#/components/schemas/CrewColor"
        ownerId:
          type: string
          format: uuid
        owner:
          description: Omitted when a block hides the owner.
          allOf:
            - $ref: "#/components/schemas/UserSummary"
        memberCount:
          type: integer
        createdAt:
          type: string
          format: date-time
        role:
          $ref: "#/components/schemas/CrewRole"
        inviteCode:
          type: string
        sharesPosition:
          type: boolean
    CrewPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Crew"
        nextCursor:
          type: string
          nullable: true
    CrewWeekTotals:
      type: object
      required:
        - distanceM
        - sessionCount
        - bestPaceSPerKm
      properties:
        distanceM:
          type: number
          format: double
        sessionCount:
          type: integer
        bestPaceSPerKm:
          type: number
          format: double
          nullable: true
          description: >
            The fastest session of at least 1 km in `sport` (running by default)
            that mixes in no

            other mode except walking.
    CrewComparisonRow:
      type: object
      required:
        - user
        - rank
        - totals
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        rank:
          type: integer
          nullable: true
          description: Equal distances share a rank. Null without a session.
        totals:
          $ref: "#/components/schemas/CrewWeekTotals"
    CrewComparison:
      type: object
      required:
        - totals
        - items
      properties:
        totals:
          $ref: "#/components/schemas/CrewWeekTotals"
        items:
          type: array
          items:
            $ref: "#/components/schemas/CrewComparisonRow"
    EventVisibility:
      type: string
      enum:
        - crew
        - public
    EventStatus:
      type: string
      description: An event is finished two hours after its start.
      enum:
        - scheduled
        - cancelled
        - finished
    EventCreate:
      type: object
      additionalProperties: false
      required:
        - title
        - sport
        - startAt
        - meetLat
        - meetLng
        - targetDistanceM
        - visibility
      properties:
        crewId:
          type: string
          format: uuid
          nullable: true
          description: Required when `visibility` is `crew`.
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 1000
        sport:
          $ref: "#/components/schemas/Sport"
        startAt:
          type: string
          format: date-time
          description: In the future, by at most 5 years.
        timeZone:
          type: string
          maxLength: 64
          description: The IANA zone in which the event repeats and notifications state
            its time. Required with `repeatsWeekly`, and otherwise UTC by
            default.
        repeatsWeekly:
          type: boolean
        meetLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        meetLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        meetLabel:
          type: string
          maxLength: 80
        targetDistanceM:
          type: number
          format: double
          minimum: 100
          maximum: 1000000
        targetPaceSPerKm:
          type: number
          format: double
          minimum: 30
          maximum: 3600
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        visibility:
          $ref: "#/components/schemas/EventVisibility"
        maxAttendees:
          type: integer
          minimum: 1
          maximum: 10000
          nullable: true
    EventUpdate:
      type: object
      additionalProperties: false
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 1000
        sport:
          $ref: "#/components/schemas/Sport"
        startAt:
          type: string
          format: date-time
          description: In the future, by at most 5 years.
        meetLat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        meetLng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        meetLabel:
          type: string
          maxLength: 80
        targetDistanceM:
          type: number
          format: double
          minimum: 100
          maximum: 1000000
        targetPaceSPerKm:
          type: number
          format: double
          minimum: 30
          maximum: 3600
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        visibility:
          $ref: "#/components/schemas/EventVisibility"
        maxAttendees:
          type: integer
          minimum: 1
          maximum: 10000
          nullable: true
    Event:
      type: object
      required:
        - id
        - hostId
        - host
        - crewId
        - crewName
        - title
        - description
        - sport
        - startAt
        - timeZone
        - repeatsWeekly
        - meetLat
        - meetLng
        - meetLabel
        - targetDistanceM
        - targetPaceSPerKm
        - routeId
        - visibility
        - maxAttendees
        - status
        - goingCount
        - going
        - canManage
      properties:
        id:
          type: string
          format: uuid
        hostId:
          type: string
          format: uuid
        host:
          $ref: "#/components/schemas/UserSummary"
        crewId:
          type: string
          format: uuid
          nullable: true
          description: Null, like `crewName`, for a non-member of a private crew.
        crewName:
          type: string
          nullable: true
        title:
          type: string
        description:
          type: string
        sport:
          $ref: "#/components/schemas/Sport"
        startAt:
          type: string
          format: date-time
        timeZone:
          type: string
        repeatsWeekly:
          type: boolean
        meetLat:
          type: number
          format: double
        meetLng:
          type: number
          format: double
        meetLabel:
          type: string
        targetDistanceM:
          type: number
          format: double
        targetPaceSPerKm:
          type: number
          format: double
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        visibility:
          $ref: "#/components/schemas/EventVisibility"
        maxAttendees:
          type: integer
          nullable: true
        status:
          $ref: "#/components/schemas/EventStatus"
        goingCount:
          type: integer
        going:
          type: boolean
          nullable: true
          description: The user's RSVP, or null before they answer.
        canManage:
          type: boolean
          description: Whether the user is the host or the crew's owner.
    EventPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Event"
        nextCursor:
          type: string
          nullable: true
    Rsvp:
      type: object
      additionalProperties: false
      required:
        - going
      properties:
        going:
          type: boolean
    AttendeePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        nextCursor:
          type: string
          nullable: true
    EventMessage:
      type: object
      description: The fields of the socket messages `event.changed` and
        `event.cancelled`, which reach the host, the attendees and the crew's
        members.
      required:
        - eventId
      properties:
        eventId:
          type: string
          format: uuid
    FeedPost:
      type: object
      description: Cheers and comments of users who are hidden from the viewer are
        neither listed nor counted. The owner receives the same `session` as
        other users.
      required:
        - id
        - sessionId
        - userId
        - user
        - crewName
        - session
        - createdAt
        - cheerCount
        - commentCount
        - isCheered
        - latestCheerers
        - latestComment
      properties:
        id:
          type: string
          format: uuid
          description: Equal to `sessionId`.
        sessionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        user:
          $ref: "#/components/schemas/UserSummary"
        crewName:
          type: string
          nullable: true
          description: The smallest crew in common with the owner. Null on the viewer's
            own post.
        session:
          $ref: "#/components/schemas/SharedSession"
        createdAt:
          type: string
          format: date-time
        cheerCount:
          type: integer
        commentCount:
          type: integer
        isCheered:
          type: boolean
          description: Whether the viewer has cheered.
        latestCheerers:
          type: array
          description: Up to three users, latest first.
          items:
            $ref: "#/components/schemas/UserSummary"
        latestComment:
          allOf:
            - $ref: "#/components/schemas/Comment"
          nullable: true
    FeedPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FeedPost"
        nextCursor:
          type: string
          nullable: true
    PostInput:
      type: object
      additionalProperties: false
      required:
        - sessionId
      properties:
        sessionId:
          type: string
          format: uuid
    Comment:
      type: object
      required:
        - id
        - postId
        - userId
        - user
        - text
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        user:
          $ref: "#/components/schemas/UserSummary"
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    CommentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Comment"
        nextCursor:
          type: string
          nullable: true
    CommentInput:
      type: object
      additionalProperties: false
      required:
        - text
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client, so that a retry returns the same comment.
        text:
          type: string
          minLength: 1
          maxLength: 500
    SessionPeriod:
      type: object
      required:
        - id
        - startedAt
        - endedAt
        - distanceM
      properties:
        id:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        distanceM:
          type: number
          format: double
    SessionPeriodList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SessionPeriod"
    GoalKind:
      type: string
      enum:
        - distance
        - pace
    GoalTargets:
      type: object
      additionalProperties: false
      required:
        - distanceTargetM
        - paceTargetSPerKm
      properties:
        distanceTargetM:
          type: number
          format: double
          minimum: 1000
          maximum: 5000000
          nullable: true
        paceTargetSPerKm:
          type: number
          format: double
          minimum: 120
          maximum: 1200
          nullable: true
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
        weekStart:
          type: string
          format: date
        distanceTargetM:
          type: number
          format: double
          nullable: true
        paceTargetSPerKm:
          type: number
          format: double
          nullable: true
        celebratedDistance:
          type: boolean
        celebratedPace:
          type: boolean
        pendingCelebrations:
          type: array
          description: What a claim would grant now.
          items:
            $ref: "#/components/schemas/GoalKind"
        distanceM:
          type: number
          format: double
        paceSPerKm:
          type: number
          format: double
          nullable: true
          description: The time of the week's run segments over their distance.
        sessions:
          type: array
          description: The terms of the totals, which lets a phone add what it has not
            uploaded.
          items:
            $ref: "#/components/schemas/GoalSession"
        previousWeeks:
          type: array
          description: The 7 weeks before this one, oldest first.
          items:
            $ref: "#/components/schemas/GoalWeekResult"
    GoalSession:
      type: object
      required:
        - id
        - localDate
        - distanceM
        - runDistanceM
        - runTimeS
      properties:
        id:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
        distanceM:
          type: number
          format: double
        runDistanceM:
          type: number
          format: double
        runTimeS:
          type: number
          format: double
    GoalWeekResult:
      type: object
      required:
        - weekStart
        - distanceM
        - distanceTargetM
      properties:
        weekStart:
          type: string
          format: date
        distanceM:
          type: number
          format: double
        distanceTargetM:
          type: number
          format: double
          nullable: true
    GoalCelebrations:
      type: object
      required:
        - kinds
      properties:
        kinds:
          type: array
          items:
            $ref: "#/components/schemas/GoalKind"
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - ok
            - degraded
          description: "`degraded` while Redis is unreachable."
    Units:
      type: string
      enum:
        - km
        - mi
    PrivacyZone:
      type: object
      nullable: true
      additionalProperties: false
      required:
        - lat
        - lng
        - radiusM
      properties:
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
        radiusM:
          type: number
          format: double
          minimum: 100
          maximum: 2000
    User:
      type: object
      description: An account as its owner sees it.
      required:
        - id
        - email
        - hasPassword
        - displayName
        - avatarUrl
        - units
        - privacyZone
        - shareLiveLocation
        - premium
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        hasPassword:
          type: boolean
          description: False when only Apple or Google signs in.
        displayName:
          type: string
          description: Empty until first launch is completed.
        avatarUrl:
          type: string
          nullable: true
          description: Relative to the API address.
        units:
          $ref: "#/components/schemas/Units"
        privacyZone:
          $ref: "#/components/schemas/PrivacyZone"
        shareLiveLocation:
          type: boolean
        premium:
          type: boolean
        createdAt:
          type: string
          format: date-time
    UserUpdate:
      type: object
      description: An omitted property keeps its value, and null clears it.
      additionalProperties: false
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          description: Trimmed; one line.
        avatarUrl:
          type: string
          nullable: true
          description: A `url` that `POST /media` returned to this user.
        units:
          $ref: "#/components/schemas/Units"
        privacyZone:
          $ref: "#/components/schemas/PrivacyZone"
        shareLiveLocation:
          type: boolean
    Media:
      type: object
      required:
        - url
      properties:
        url:
          type: string
          description: Relative to the API address.
    Notification:
      type: object
      required:
        - id
        - kind
        - actor
        - title
        - body
        - url
        - isRead
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: Selects the icon, such as `event_cancelled`. Later releases may add
            kinds.
        actor:
          allOf:
            - $ref: "#/components/schemas/UserSummary"
          nullable: true
        title:
          type: string
          description: With an actor, the words that follow their name.
        body:
          type: string
        url:
          type: string
          description: The deep link of the subject.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type: string
          nullable: true
    UnreadCount:
      type: object
      required:
        - unreadCount
      properties:
        unreadCount:
          type: integer
    NotificationReadMark:
      type: object
      additionalProperties: false
      required:
        - until
      properties:
        until:
          type: string
          format: date-time
          description: The `createdAt` of the newest notification that the user has seen.
    PushToken:
      type: object
      additionalProperties: false
      required:
        - token
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
    ResetCodeInput:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    PasswordResetInput:
      type: object
      additionalProperties: false
      required:
        - email
        - code
        - newPassword
      properties:
        email:
          type: string
          maxLength: 254
        code:
          type: string
          minLength: 8
          maxLength: 8
          pattern: ^[0-9]+$
        newPassword:
          $ref: "#/components/schemas/NewPassword"
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required:
        - newPassword
      properties:
        currentPassword:
          type: string
          description: Required when the user has a password.
          x-go-type-skip-optional-pointer: true
        newPassword:
          $ref: "#/components/schemas/NewPassword"
    PlannedRunStatus:
      type: string
      description: A plan is done by a session that was started from it, or else by a
        session of its sport and local date that covers 80% of its distance.
        Otherwise it is missed once that date is over.
      enum:
        - upcoming
        - done
        - missed
    PlannedRunInput:
      type: object
      additionalProperties: false
      required:
        - sport
        - startAt
        - targetDistanceM
      properties:
        title:
          type: string
          maxLength: 80
        sport:
          $ref: "#/components/schemas/Sport"
        startAt:
          type: string
          format: date-time
          description: Within 5 years of now. It may have passed while the phone was
            offline.
        utcOffsetMinutes:
          type: integer
          minimum: -720
          maximum: 840
          description: The phone's offset at `startAt`, which gives the local date. 0 by
            default.
        targetDistanceM:
          type: number
          format: double
          minimum: 100
          maximum: 1000000
        targetPaceSPerKm:
          type: number
          format: double
          minimum: 30
          maximum: 3600
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
          description: Stored as null when the route is deleted or hidden from the user.
    PlannedRun:
      type: object
      required:
        - id
        - title
        - sport
        - startAt
        - targetDistanceM
        - targetPaceSPerKm
        - routeId
        - status
        - sessionId
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        sport:
          $ref: "#/components/schemas/Sport"
        startAt:
          type: string
          format: date-time
        targetDistanceM:
          type: number
          format: double
        targetPaceSPerKm:
          type: number
          format: double
          nullable: true
        routeId:
          type: string
          format: uuid
          nullable: true
        status:
          $ref: "#/components/schemas/PlannedRunStatus"
        sessionId:
          type: string
          format: uuid
          nullable: true
          description: The session that completed the plan.
    PlannedRunPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PlannedRun"
        nextCursor:
          type: string
          nullable: true
    LivePosition:
      type: object
      required:
        - lat
        - lng
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
    Presence:
      type: object
      description: >
        What one crew sees of a member who is recording. The socket message
        `presence.changed`

        has the same properties, or only `crewId`, `userId` and `active` when
        `active` is false.
      required:
        - crewId
        - userId
        - active
        - user
        - since
        - mode
        - isPaused
        - expiresInS
      properties:
        crewId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        active:
          type: boolean
        user:
          $ref: "#/components/schemas/UserSummary"
        since:
          type: string
          format: date-time
        mode:
          $ref: "#/components/schemas/Sport"
        isPaused:
          type: boolean
        position:
          $ref: "#/components/schemas/LivePosition"
        expiresInS:
          type: number
          format: double
          description: The time left unless another update arrives.
    PresenceList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Presence"
    ReportSubjectType:
      type: string
      enum:
        - post
        - comment
        - event
        - user
    ReportReason:
      type: string
      enum:
        - spam
        - harassment
        - inappropriate
        - dangerous
        - privacy
        - other
    ReportInput:
      type: object
      additionalProperties: false
      required:
        - subjectType
        - subjectId
        - reason
      properties:
        subjectType:
          $ref: "#/components/schemas/ReportSubjectType"
        subjectId:
          type: string
          format: uuid
        reason:
          $ref: "#/components/schemas/ReportReason"
        details:
          type: string
          maxLength: 1000
          x-go-type-skip-optional-pointer: true
    RouteCreate:
      type: object
      description: Has either `sessionId` or `geometry`.
      required:
        - name
      additionalProperties: false
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        isPublic:
          type: boolean
        sessionId:
          type: string
          format: uuid
        geometry:
          $ref: "#/components/schemas/RouteGeometryInput"
    RouteGeometryInput:
      type: object
      required:
        - sport
        - polyline
      additionalProperties: false
      properties:
        sport:
          $ref: "#/components/schemas/Sport"
        polyline:
          type: string
          description: An encoded polyline of precision 5.
        altM:
          type: array
          description: One altitude for each point of `polyline`.
          items:
            type: number
            format: double
            nullable: true
            minimum: -500
            maximum: 9000
    RouteUpdate:
      type: object
      additionalProperties: false
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        isPublic:
          type: boolean
    Route:
      type: object
      description: The owner gets the whole line. Others get its longest part outside
        the owner's privacy zone, with the distance and gain of that part.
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
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        name:
          type: string
        sport:
          $ref: "#/components/schemas/Sport"
        polyline:
          type: string
        distanceM:
          type: number
          format: double
        elevGainM:
          type: number
          format: double
        isPublic:
          type: boolean
        saved:
          type: boolean
        entryCount:
          type: integer
          description: The number of leaderboard entries.
        ownTimeS:
          type: integer
          nullable: true
          description: The user's leaderboard time.
        crewName:
          type: string
          description: The crew that it was last shared with.
        details:
          $ref: "#/components/schemas/RouteDetails"
    RouteDetails:
      type: object
      description: Absent in lists. `distanceM` and `altM` have one item for each
        point of `polyline`.
      required:
        - distanceM
        - altM
        - sharedCrewIds
      properties:
        distanceM:
          type: array
          items:
            type: number
            format: double
        altM:
          type: array
          items:
            type: number
            format: double
            nullable: true
        sharedCrewIds:
          type: array
          description: The crews that the user has shared the route with.
          items:
            type: string
            format: uuid
        sharedPart:
          $ref: "#/components/schemas/RouteSharedPart"
    RouteSharedPart:
      type: object
      description: For the owner, what others see when that is not the whole line.
      required:
        - polyline
        - distanceM
      properties:
        polyline:
          type: string
        distanceM:
          type: number
          format: double
    RoutePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Route"
        nextCursor:
          type: string
          nullable: true
    SavedRoutePage:
      type: object
      required:
        - items
        - nextCursor
        - savedCount
        - savedLimit
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Route"
        nextCursor:
          type: string
          nullable: true
        savedCount:
          type: integer
        savedLimit:
          type: integer
          nullable: true
          description: Null for a subscriber.
    LeaderboardPost:
      type: object
      required:
        - sessionId
      additionalProperties: false
      properties:
        sessionId:
          type: string
          format: uuid
        makesSessionPublic:
          type: boolean
          description: The user has agreed to make the session public.
    LeaderboardEntry:
      type: object
      required:
        - userId
        - user
        - sessionId
        - timeS
        - rank
        - postedAt
      properties:
        userId:
          type: string
          format: uuid
        user:
          $ref: "#/components/schemas/UserSummary"
        sessionId:
          type: string
          format: uuid
        timeS:
          type: integer
        rank:
          type: integer
          description: Equal times share a rank.
        postedAt:
          type: string
          format: date-time
    Leaderboard:
      type: object
      required:
        - items
        - ownEntry
        - entryCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
        ownEntry:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/LeaderboardEntry"
        entryCount:
          type: integer
    RouteMatch:
      type: object
      required:
        - route
        - timeS
        - isPosted
      properties:
        route:
          $ref: "#/components/schemas/Route"
        timeS:
          type: integer
          description: The elapsed time of the fastest pass.
        isPosted:
          type: boolean
          description: The user's entry comes from this session.
    SessionRoutes:
      type: object
      required:
        - matches
        - savedRouteId
      properties:
        matches:
          type: array
          description: At most 10. The followed route is first, then saved routes, then
            the longest.
          items:
            $ref: "#/components/schemas/RouteMatch"
        savedRouteId:
          type: string
          format: uuid
          nullable: true
          description: The latest route that was made from the session.
    Sport:
      type: string
      enum:
        - run
        - walk
        - ride
    DistanceKey:
      type: string
      enum:
        - 5k
        - 10k
        - half
        - marathon
    Month:
      type: string
      description: A month of local dates.
      pattern: ^[1-9]\d{3}-(0[1-9]|1[0-2])$
      example: 2026-06
    SessionVisibility:
      type: string
      enum:
        - private
        - crew
        - public
    SessionSource:
      type: string
      enum:
        - phone
        - watch
        - import
    SessionTitle:
      type: string
      description: The app shows a default in place of an empty title.
      maxLength: 100
    SessionStart:
      type: object
      required:
        - startedAt
        - timeZone
      properties:
        startedAt:
          type: string
          format: date-time
        timeZone:
          type: string
          maxLength: 64
          description: An IANA time zone name.
    TrackPoints:
      type: object
      description: Points as parallel arrays of equal length. `distanceM`,
        `movingTimeS` and `elevGainM` are cumulative from the start of the
        session and never decrease.
      required:
        - t
        - lat
        - lng
        - altM
        - accuracyM
        - distanceM
        - movingTimeS
        - elevGainM
      properties:
        t:
          type: array
          description: Milliseconds since the start, increasing, up to 7 days.
          items:
            type: integer
            format: int64
        lat:
          type: array
          items:
            type: number
            format: double
        lng:
          type: array
          items:
            type: number
            format: double
        altM:
          type: array
          x-go-type: "[]*float64"
          items:
            type: number
            format: double
            nullable: true
        accuracyM:
          type: array
          x-go-type: "[]*float64"
          items:
            type: number
            format: double
            nullable: true
        distanceM:
          type: array
          items:
            type: number
            format: double
        movingTimeS:
          type: array
          items:
            type: number
            format: double
        elevGainM:
          type: array
          items:
            type: number
            format: double
        lineStartIndexes:
          type: array
          description: The points that are not connected to their predecessor.
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
          items:
            type: integer
    SessionFinish:
      type: object
      required:
        - endedAt
        - batchCount
        - segments
      properties:
        endedAt:
          type: string
          format: date-time
        batchCount:
          type: integer
          minimum: 0
        segments:
          type: array
          minItems: 1
          maxItems: 2000
          items:
            $ref: "#/components/schemas/SegmentInput"
        title:
          $ref: "#/components/schemas/SessionTitle"
        source:
          $ref: "#/components/schemas/SessionSource"
        routeId:
          type: string
          format: uuid
        plannedRunId:
          type: string
          format: uuid
    SegmentInput:
      type: object
      description: A period in one mode, in elapsed seconds since the start.
      required:
        - mode
        - startS
        - endS
      properties:
        mode:
          $ref: "#/components/schemas/Sport"
        startS:
          type: number
          format: double
        endS:
          type: number
          format: double
        distanceM:
          type: number
          format: double
          description: Informational. The stored value is read from the points.
    SessionUpdate:
      type: object
      properties:
        title:
          $ref: "#/components/schemas/SessionTitle"
        sport:
          $ref: "#/components/schemas/Sport"
        visibility:
          $ref: "#/components/schemas/SessionVisibility"
    SessionTrim:
      type: object
      required:
        - endedAt
      properties:
        endedAt:
          type: string
          format: date-time
    Segment:
      type: object
      required:
        - mode
        - startS
        - endS
        - distanceM
        - movingTimeS
      properties:
        mode:
          $ref: "#/components/schemas/Sport"
        startS:
          type: number
          format: double
        endS:
          type: number
          format: double
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
    SessionRank:
      type: object
      description: The position by pace among the owner's sessions of the same sport
        within 10% of the distance. Absent for a session that is implausible or
        has no pace.
      required:
        - position
        - sessionCount
      properties:
        position:
          type: integer
          minimum: 1
        sessionCount:
          type: integer
          minimum: 1
    SessionEffort:
      type: object
      description: A session's fastest elapsed time over a standard distance.
      required:
        - sport
        - distanceKey
        - timeS
        - previousTimeS
        - isNewBest
        - isCurrentBest
      properties:
        sport:
          $ref: "#/components/schemas/Sport"
        distanceKey:
          $ref: "#/components/schemas/DistanceKey"
        timeS:
          type: number
          format: double
        previousTimeS:
          type: number
          format: double
          nullable: true
          description: The best time of earlier sessions.
        isNewBest:
          type: boolean
          description: Faster than every earlier session.
        isCurrentBest:
          type: boolean
          description: Still the personal best.
    Session:
      type: object
      required:
        - id
        - userId
        - title
        - state
        - visibility
        - source
        - sport
        - startedAt
        - endedAt
        - timeZone
        - localDate
        - localStartedAt
        - distanceM
        - movingTimeS
        - elevGainM
        - avgPaceSPerKm
        - isPlausible
        - polylines
        - segments
        - bestEfforts
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/SessionTitle"
        state:
          type: string
          description: The other states of a session exist only on the phone.
          enum:
            - finished
        visibility:
          $ref: "#/components/schemas/SessionVisibility"
        source:
          $ref: "#/components/schemas/SessionSource"
        sport:
          $ref: "#/components/schemas/Sport"
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        timeZone:
          type: string
        localStartedAt:
          type: string
          description: The start on the clock of `timeZone`, without an offset.
          example: 2026-06-10T06:42:00
        localDate:
          type: string
          format: date
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
        elevGainM:
          type: number
          format: double
        avgPaceSPerKm:
          type: number
          format: double
          nullable: true
        isPlausible:
          type: boolean
          description: False keeps the session out of ranks and personal bests.
        routeId:
          type: string
          format: uuid
        plannedRunId:
          type: string
          format: uuid
        polylines:
          type: array
          description: The simplified track, one encoded polyline for each line.
          items:
            type: string
        segments:
          type: array
          items:
            $ref: "#/components/schemas/Segment"
        rank:
          $ref: "#/components/schemas/SessionRank"
        bestEfforts:
          type: array
          items:
            $ref: "#/components/schemas/SessionEffort"
    SessionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Session"
        nextCursor:
          type: string
          nullable: true
    SessionTotals:
      type: object
      required:
        - month
        - sport
        - sessionCount
        - distanceM
        - movingTimeS
        - elevGainM
      properties:
        month:
          $ref: "#/components/schemas/Month"
        sport:
          $ref: "#/components/schemas/Sport"
        sessionCount:
          type: integer
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
        elevGainM:
          type: number
          format: double
    SessionTotalsList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SessionTotals"
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    BestEffort:
      type: object
      required:
        - sport
        - distanceKey
        - timeS
        - sessionId
        - achievedAt
        - localDate
        - previousTimeS
      properties:
        sport:
          $ref: "#/components/schemas/Sport"
        distanceKey:
          $ref: "#/components/schemas/DistanceKey"
        timeS:
          type: number
          format: double
        sessionId:
          type: string
          format: uuid
        achievedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        previousTimeS:
          type: number
          format: double
          nullable: true
          description: The best that this one replaced.
    LongestDistances:
      type: object
      description: The longest distance covered in one segment, by sport.
      required:
        - run
        - ride
      properties:
        run:
          type: number
          format: double
        ride:
          type: number
          format: double
    BestEffortList:
      type: object
      required:
        - items
        - nextCursor
        - longestDistanceM
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BestEffort"
        nextCursor:
          type: string
          nullable: true
          description: Always null.
        longestDistanceM:
          $ref: "#/components/schemas/LongestDistances"
    IsClipped:
      type: boolean
      description: True when the owner's privacy zone hides part of the track. The
        distance is then rounded to 500 m, the pace to 5 s/km and the start down
        to 5 minutes, and the duration is derived from them.
    SharedSession:
      type: object
      description: What other users see of a session in a list.
      required:
        - id
        - userId
        - title
        - sport
        - startedAt
        - localStartedAt
        - timeZone
        - localDate
        - isClipped
        - distanceM
        - movingTimeS
        - avgPaceSPerKm
        - isPlausible
        - polylines
        - bestEfforts
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/SessionTitle"
        sport:
          $ref: "#/components/schemas/Sport"
        startedAt:
          type: string
          format: date-time
        localStartedAt:
          type: string
          description: As in `Session`.
        timeZone:
          type: string
        localDate:
          type: string
          format: date
        isClipped:
          $ref: "#/components/schemas/IsClipped"
        distanceM:
          type: number
          format: double
        movingTimeS:
          type: number
          format: double
        avgPaceSPerKm:
          type: number
          format: double
          nullable: true
        isPlausible:
          type: boolean
        polylines:
          type: array
          description: The visible lines. Empty when the whole track is hidden.
          items:
            type: string
        bestEfforts:
          type: array
          description: The efforts that were personal bests on their day. `previousTimeS`
            is null.
          items:
            $ref: "#/components/schemas/SessionEffort"
    SharedSessionDetail:
      type: object
      description: "`track`, and the session's `segments` and `elevGainM`, count the
        visible part only, from zero."
      required:
        - session
        - owner
        - isClipped
        - track
      properties:
        session:
          $ref: "#/components/schemas/Session"
        owner:
          $ref: "#/components/schemas/UserSummary"
        isClipped:
          $ref: "#/components/schemas/IsClipped"
        track:
          $ref: "#/components/schemas/TrackPoints"
    ReceiptSubmission:
      type: object
      additionalProperties: false
      required:
        - receipt
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 200000
    Subscription:
      type: object
      required:
        - premium
        - productId
        - expiresAt
        - canPurchase
      properties:
        premium:
          type: boolean
        productId:
          type: string
          nullable: true
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: The end of the last paid period, or null if there was none.
        canPurchase:
          type: boolean
          description: False when the server cannot verify receipts.
    UserSummary:
      type: object
      description: A user as other users see them.
      required:
        - id
        - displayName
        - avatarUrl
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
          description: Relative to the API address.
  requestBodies:
    InviteBody:
      required: true
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Invite"
