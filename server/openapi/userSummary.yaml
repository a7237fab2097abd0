components:
  schemas:
    UserSummary:
      type: object
      description: A user as other users see them.
      required: [id, displayName, avatarUrl]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { type: string, nullable: true, description: Relative to the API address. }
