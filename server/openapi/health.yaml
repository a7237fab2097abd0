paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether this instance can serve requests
      description: Fails with 503 `database_unavailable`. Requests are served without Redis.
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok, degraded]
          description: '`degraded` while Redis is unreachable.'
