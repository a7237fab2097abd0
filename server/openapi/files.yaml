paths:
  /session-periods:
    get:
      operationId: listSessionPeriods
      summary: Get when each of the user's sessions took place
      description: The app's import skips the files that match one of these.
      tags: [Import and export]
      responses:
        '200':
          description: Every session, in no order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionPeriodList' }

  /sessions/{id}/gpx:
    get:
      operationId: exportSession
      summary: Download one of the user's own sessions as GPX
      tags: [Import and export]
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Every point, those inside the privacy zone included.
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }

  /routes/{id}/gpx:
    get:
      operationId: exportRoute
      summary: Download a route as GPX
      tags: [Import and export]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The line that the user may see, without times.
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }

  /me/archive:
    get:
      operationId: exportAccount
      summary: Download all of the user's data as a ZIP archive
      description: >-
        The archive is written while it is sent. A failure after the first byte closes the
        connection before the end of the body. Fails with 429 after 5 archives in an hour.
      tags: [Import and export]
      x-timeout-seconds: 3600
      responses:
        '200':
          description: The archive.
          content:
            application/zip:
              schema: { type: string, format: binary }

components:
  schemas:
    SessionPeriod:
      type: object
      required: [id, startedAt, endedAt, distanceM]
      properties:
        id: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        distanceM: { type: number, format: double }
    SessionPeriodList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SessionPeriod' }
