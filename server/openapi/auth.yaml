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
  /auth/platform:
    post:
      operationId: logInWithPlatform
      summary: Sign in with Apple or Google, and create the account on first use
      description: |
        When the token's email belongs to an account with a password, the first sign-in fails with
        409 `password_required`; repeating it with `password` links the identity to that account.
        Also fails with 401 `invalid_identity_token`, 401 `invalid_credentials`,
        422 `email_unverified` and 503 `platform_sign_in_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlatformCredentials' }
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
        Using it after that signs the device out. Fails with 401 `invalid_refresh_token`, or with
        401 `account_deleted` between the account's deletion and its purge.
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
    IdentityProvider:
      type: string
      enum: [apple, google]
    PlatformCredentials:
      type: object
      additionalProperties: false
      required: [provider, identityToken]
      properties:
        provider: { $ref: '#/components/schemas/IdentityProvider' }
        identityToken: { type: string, maxLength: 8192 }
        authorizationCode:
          type: string
          description: Apple only. It lets the server revoke the authorization when the account is deleted.
          maxLength: 1024
          x-go-type-skip-optional-pointer: true
        password: { type: string, x-go-type-skip-optional-pointer: true }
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
