paths:
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    patch:
      operationId: updateMe
      summary: Change the profile and settings of the signed-in user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
    delete:
      operationId: deleteMe
      summary: Delete the account of the signed-in user
      description: |
        Signs out every device and hides the user's content at once. The records are purged after
        14 days.
      responses:
        '200':
          description: The user as they were before the deletion.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
components:
  schemas:
    Units:
      type: string
      enum: [km, mi]
    PrivacyZone:
      type: object
      nullable: true
      additionalProperties: false
      required: [lat, lng, radiusM]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: number, format: double, minimum: 100, maximum: 2000 }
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
        id: { type: string, format: uuid }
        email: { type: string }
        hasPassword: { type: boolean, description: False when only Apple or Google signs in. }
        displayName: { type: string, description: Empty until first launch is completed. }
        avatarUrl: { type: string, nullable: true, description: Relative to the API address. }
        units: { $ref: '#/components/schemas/Units' }
        privacyZone: { $ref: '#/components/schemas/PrivacyZone' }
        shareLiveLocation: { type: boolean }
        premium: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      description: An omitted property keeps its value, and null clears it.
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40, description: Trimmed; one line. }
        avatarUrl:
          type: string
          nullable: true
          description: A `url` that `POST /media` returned to this user.
        units: { $ref: '#/components/schemas/Units' }
        privacyZone: { $ref: '#/components/schemas/PrivacyZone' }
        shareLiveLocation: { type: boolean }
