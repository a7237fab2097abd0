paths:
  /subscription:
    get:
      operationId: getSubscription
      summary: Get the user's subscription
      description: The socket message `subscription.changed` reports a change of `premium`.
      tags: [Premium]
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }

  /subscription/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and apply it to the user
      description: |
        Idempotent. A genuine receipt that has expired is accepted and grants nothing. Errors:
        422 `receipt_invalid`, 409 `receipt_in_use` when it serves another account, and
        503 `purchases_unavailable` when the server has no verifier.
      tags: [Premium]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptSubmission' }
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }

  /subscription/refresh:
    post:
      operationId: refreshSubscription
      summary: Verify the user's active receipts again
      description: For when the store tells the phone that an entitlement has ended.
      tags: [Premium]
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }

components:
  schemas:
    ReceiptSubmission:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 200000 }

    Subscription:
      type: object
      required: [premium, productId, expiresAt, canPurchase]
      properties:
        premium: { type: boolean }
        productId: { type: string, nullable: true }
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: The end of the last paid period, or null if there was none.
        canPurchase: { type: boolean, description: False when the server cannot verify receipts. }
