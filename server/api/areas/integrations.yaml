paths:
  /projects/{id}/integrations:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listIntegrations
      summary: The providers, and the caller's integrations. The owner gets every member's.
      responses:
        '200':
          description: The project's integrations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationOverview' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/integration-authorizations:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: beginAuthorization
      summary: Begins OAuth, to connect a provider or to reconnect the caller's integration.
      description: >-
        Answers 403 without the permission, 403 `pro_required` for a new installation without the
        entitlement, and 409 `provider_not_configured` when the server has no credentials for it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BeginAuthorizationRequest' }
      responses:
        '200':
          description: The URL to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationAuthorization' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/integration-authorizations/complete:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: completeAuthorization
      summary: Completes OAuth, as the user who began it.
      description: >-
        Answers 409 `authorization_invalid` for an unknown, used or expired `state`, 409
        `scope_missing` when consent was partial, and 502 `provider_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompleteAuthorizationRequest' }
      responses:
        '200':
          description: The integration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Integration' }
        default: { $ref: '#/components/responses/Problem' }
  /integrations/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: disconnectIntegration
      summary: Disconnects, as the installer or the owner. Nothing is deleted on either side.
      responses:
        '204': { description: Disconnected. }
        default: { $ref: '#/components/responses/Problem' }
  /integrations/{id}/targets:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listIntegrationTargets
      summary: The installer's calendars, channels, or the folders inside `parentId`.
      description: Answers 409 `grant_revoked` or 502 `provider_unavailable` for provider failures.
      parameters:
        - name: parentId
          in: query
          description: A folder's `id`. Omit it for the top level.
          schema: { type: string, maxLength: 1024 }
      responses:
        '200':
          description: The targets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationTargetList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createIntegrationTarget
      summary: Creates a calendar or a folder at the provider.
      description: Answers 409 `target_rejected` when the provider refuses the name.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateIntegrationTargetRequest' }
      responses:
        '201':
          description: The new target.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationTarget' }
        default: { $ref: '#/components/responses/Problem' }
  /integrations/{id}/target:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: configureIntegration
      summary: Chooses the calendar, channel or folder, and starts syncing.
      description: >-
        Answers 409 `target_in_use` when another integration of the project has the target, and 409
        `target_missing` or `target_forbidden` when the provider does not allow it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfigureIntegrationRequest' }
      responses:
        '200':
          description: The integration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Integration' }
        default: { $ref: '#/components/responses/Problem' }
  /integrations/{id}/sync:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: syncIntegration
      summary: Schedules a sync now, or as soon as the provider's rate limit allows.
      responses:
        '200':
          description: The integration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Integration' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    IntegrationState:
      type: string
      description: >-
        `error` means that the provider's grant is revoked or expired, and only reconnecting resumes
        sync. An integration that is disconnected, or whose permission is revoked, is no longer listed.
      enum: [needs_target, connected, error]
    IntegrationErrorReason:
      type: string
      description: Why the last sync failed. Every reason but `grant_revoked` is retried.
      enum: [grant_revoked, target_missing, target_forbidden, storage_full, provider_unavailable]
    Integration:
      type: object
      required: [id, projectId, kind, installedBy, accountName, state, isSyncing]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/IntegrationProvider' }
        installedBy: { $ref: '#/components/schemas/UserSummary' }
        accountName: { type: string, description: 'The provider account: an email or a workspace.' }
        state: { $ref: '#/components/schemas/IntegrationState' }
        errorReason: { $ref: '#/components/schemas/IntegrationErrorReason' }
        target: { $ref: '#/components/schemas/IntegrationTarget' }
        itemType: { $ref: '#/components/schemas/ItemType' }
        lastSyncAt: { type: string, format: date-time }
        isSyncing: { type: boolean, description: A sync is due or running. }
    IntegrationProviderStatus:
      type: object
      required: [kind, isAvailable, isPermitted]
      properties:
        kind: { $ref: '#/components/schemas/IntegrationProvider' }
        isAvailable: { type: boolean, description: The server has credentials for the provider. }
        isPermitted: { type: boolean, description: The caller may install it in this project. }
    IntegrationOverview:
      type: object
      required: [providers, hasEntitlement, integrations]
      properties:
        providers:
          type: array
          items: { $ref: '#/components/schemas/IntegrationProviderStatus' }
        hasEntitlement: { type: boolean, description: The caller or the project owner has `pro`. }
        integrations:
          type: array
          items: { $ref: '#/components/schemas/Integration' }
    BeginAuthorizationRequest:
      type: object
      additionalProperties: false
      required: [kind, returnUrl]
      properties:
        kind: { $ref: '#/components/schemas/IntegrationProvider' }
        returnUrl:
          type: string
          maxLength: 512
          description: >-
            Must be `tercet://oauth-complete`. The browser ends there, with `state` and either
            `grant` or `error` in the query.
    IntegrationAuthorization:
      type: object
      required: [url]
      properties:
        url: { type: string }
    CompleteAuthorizationRequest:
      type: object
      additionalProperties: false
      required: [state, grant]
      properties:
        state: { type: string, minLength: 1, maxLength: 128 }
        grant: { type: string, minLength: 1, maxLength: 8192 }
    IntegrationTarget:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name:
          type: string
          description: A calendar's name, a channel's name without `#`, or a folder's whole path.
    IntegrationTargetList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/IntegrationTarget' }
    CreateIntegrationTargetRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 200, pattern: '\S' }
        parentId: { type: string, maxLength: 1024 }
    ConfigureIntegrationRequest:
      type: object
      additionalProperties: false
      required: [targetId]
      properties:
        targetId: { type: string, minLength: 1, maxLength: 1024, pattern: '[^./]' }
        itemType: { $ref: '#/components/schemas/ItemType' }
