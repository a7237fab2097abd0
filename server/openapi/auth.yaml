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
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: The new user and their tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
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
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The user and their tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: |
        A refresh token works until its successor is used, so a lost response can be retried.
        Using it after that signs the device out. Fails with 401 `invalid_refresh_token`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the access and refresh tokens of one device
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: The device is signed out, or already was.
components:
  schemas:
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254, description: Trimmed and case-insensitive. }
        password: { type: string }
    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254, description: Trimmed and case-insensitive. }
        password: { $ref: '#/components/schemas/NewPassword' }
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    AuthResult:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
