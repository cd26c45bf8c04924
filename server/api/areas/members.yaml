paths:
  /projects/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMembers
      summary: List the active members in the order that they joined
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/MemberUserId'
    patch:
      operationId: updateMember
      summary: Change a member's permissions, or transfer the project (owner only)
      description: >-
        Setting `role` to `owner` transfers the project, and the previous owner becomes a
        contributor with both permissions. Revoking an integration permission disconnects the
        member's affected integrations. The owner's own membership answers 409
        `owner_must_transfer`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMemberRequest' }
      responses:
        '200':
          description: The updated member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeMember
      summary: Remove a contributor (owner only), or leave with one's own ID
      description: >-
        The owner cannot leave: 409 `owner_must_transfer`.
      parameters:
        - {
            name: resetNoteLinks,
            in: query,
            description: 'Also replace the quick-note links that the member knows (owner only).',
            schema: { type: boolean },
          }
      responses:
        '204':
          description: The member is removed.
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/members/{userId}/removal-preview:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/MemberUserId'
    get:
      operationId: getRemovalPreview
      summary: Count what removing a member affects (the owner, or that member)
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RemovalPreview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    MemberUserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    IntegrationProvider: { type: string, enum: [google_calendar, outlook_calendar, slack, dropbox] }
    AllowedProviders:
      type: array
      description: The providers that `canInstallIntegrations` covers; all four until narrowed.
      maxItems: 4
      uniqueItems: true
      items: { $ref: '#/components/schemas/IntegrationProvider' }
    Member:
      type: object
      required:
        [
          userId,
          displayName,
          email,
          role,
          canManageProjectFilters,
          canInstallIntegrations,
          allowedProviders,
          joinedAt,
        ]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/ProjectRole' }
        canManageProjectFilters: { type: boolean }
        canInstallIntegrations: { type: boolean }
        allowedProviders: { $ref: '#/components/schemas/AllowedProviders' }
        joinedAt: { type: string, format: date-time }
    MemberList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    UpdateMemberRequest:
      type: object
      properties:
        role: { $ref: '#/components/schemas/ProjectRole' }
        canManageProjectFilters: { type: boolean }
        canInstallIntegrations: { type: boolean }
        allowedProviders: { $ref: '#/components/schemas/AllowedProviders' }
    RemovalPreview:
      type: object
      required:
        [
          assignedItemCount,
          reminderCount,
          personalFilterCount,
          integrationCount,
          ownedNoteCount,
          noteLinkCount,
        ]
      properties:
        assignedItemCount: { type: integer, description: Items that they are unassigned from. }
        reminderCount: { type: integer, description: Their reminders that are deleted. }
        personalFilterCount: { type: integer, description: Their filters that are deleted. }
        integrationCount: { type: integer, description: Their integrations that are disconnected. }
        ownedNoteCount: { type: integer, description: Their quick notes that pass to someone else. }
        noteLinkCount: { type: integer, description: Links that `resetNoteLinks` replaces. }
