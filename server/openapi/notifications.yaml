paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications of the last 90 days, newest first
      tags: [Notifications]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }

  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the user's unread notifications
      tags: [Notifications]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications up to a time as read
      tags: [Notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadMark' }
      responses:
        '204':
          description: The notifications are read.

  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Send the user's pushes to this device until it signs out
      tags: [Notifications]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204':
          description: The token is registered.

components:
  schemas:
    Notification:
      type: object
      required: [id, kind, actor, title, body, url, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind:
          type: string
          description: Selects the icon, such as `event_cancelled`. Later releases may add kinds.
        actor:
          allOf: [{ $ref: '#/components/schemas/UserSummary' }]
          nullable: true
        title:
          type: string
          description: With an actor, the words that follow their name.
        body: { type: string }
        url:
          type: string
          description: The deep link of the subject.
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string, nullable: true }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    NotificationReadMark:
      type: object
      additionalProperties: false
      required: [until]
      properties:
        until:
          type: string
          format: date-time
          description: The `createdAt` of the newest notification that the user has seen.
    PushToken:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 512 }
