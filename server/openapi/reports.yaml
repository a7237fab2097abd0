paths:
  /reports:
    post:
      operationId: createReport
      summary: Report a post, comment, event or user to the operator
      description: >-
        Idempotent, and limited to 20 an hour. A post, comment or event that the reporter may not
        see is a 404. A user can be reported despite a block.
      tags: [Privacy]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204':
          description: The report is stored.

components:
  schemas:
    ReportSubjectType:
      type: string
      enum: [post, comment, event, user]

    ReportReason:
      type: string
      enum: [spam, harassment, inappropriate, dangerous, privacy, other]

    ReportInput:
      type: object
      additionalProperties: false
      required: [subjectType, subjectId, reason]
      properties:
        subjectType: { $ref: '#/components/schemas/ReportSubjectType' }
        subjectId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
