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
security:
  - bearerAuth: []
paths:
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
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: >
        A refresh token works until its successor is used, so a lost response
        can be retried.

        Using it after that signs the device out. Fails with 401
        `invalid_refresh_token`.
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
  responses:
    ErrorResponse:
      description: The request failed. A 429 response has a `Retry-After` header.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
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
