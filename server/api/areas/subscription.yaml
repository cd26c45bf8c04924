paths:
  /subscription:
    get:
      operationId: getSubscription
      summary: The signed-in user's entitlement.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Problem' }
  /subscription/checkouts:
    post:
      operationId: createCheckout
      summary: The operator's checkout URL for this user and plan. It grants nothing.
      description: Answers 409 `purchases_unavailable` when no checkout URL is configured.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCheckoutRequest' }
      responses:
        '200':
          description: The checkout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Entitlement:
      type: string
      enum: [free, pro]
    SubscriptionPlan:
      type: string
      enum: [monthly, yearly]
    Subscription:
      type: object
      required: [entitlement, expiresAt, canPurchase]
      properties:
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: With `pro`, when it ends (null for never). With `free`, when it ended.
        canPurchase: { type: boolean, description: Whether the server has a checkout URL. }
    CreateCheckoutRequest:
      type: object
      additionalProperties: false
      required: [plan]
      properties:
        plan: { $ref: '#/components/schemas/SubscriptionPlan' }
    Checkout:
      type: object
      required: [url]
      properties:
        url: { type: string }
