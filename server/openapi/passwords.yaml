paths:
  /auth/reset-code:
    post:
      operationId: requestResetCode
      summary: Mail a password reset code
      description: |
        The response is the same whether or not the email has an account. A new code replaces the
        previous one, unless that is under 60 s old. Fails with 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetCodeInput' }
      responses:
        '204':
          description: A code will be mailed if the email has an account.
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a password with a mailed code, sign in, and sign out all other devices
      description: |
        A code works once, for 30 minutes and 5 attempts. Fails with 401 `invalid_reset_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '200':
          description: The user and their tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthResult' }
  /me/password:
    put:
      operationId: changePassword
      summary: Set or change the password, and sign out all other devices
      description: Fails with 403 `incorrect_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '200':
          description: The updated user. The caller's tokens stay valid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
components:
  schemas:
    ResetCodeInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, minLength: 8, maxLength: 8, pattern: '^[0-9]+$' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [newPassword]
      properties:
        currentPassword:
          type: string
          description: Required when the user has a password.
          x-go-type-skip-optional-pointer: true
        newPassword: { $ref: '#/components/schemas/NewPassword' }
