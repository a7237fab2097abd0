openapi: 3.0.3
info:
  title: Paceflock API
  version: 1.0.0
  description: |
    Distances are in meters and durations in seconds. A list is `{ items, nextCursor }`.
    A JSON request body holds at most 1 MB. An operation times out after 30 seconds unless it
    sets `x-timeout-seconds`.

    `GET /ws` opens a WebSocket that carries JSON messages of the form `{ type, ...fields }`, at
    most 4 KB each from the client. The client first sends `{ type: "auth", accessToken }` and gets
    `{ type: "ready" }`. `{ type: "ping" }` gets `{ type: "pong" }`, and a rejected message gets
    `{ type: "error", code, message }`. Close code 4401 means that the token was refused, expired or
    revoked. Messages are not replayed, so the client refetches its state after each `ready`.
security:
  - bearerAuth: []
paths: {}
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
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: The maximum number of items in the page.
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
  responses:
    ErrorResponse:
      description: The request failed. A 429 response has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: A stable identifier, such as `validation_failed` or `not_found`.
        message: { type: string }
        fields:
          type: object
          description: For `validation_failed`, the reason for each rejected field, by dotted path.
          additionalProperties: { type: string }
