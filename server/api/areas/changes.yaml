paths:
  /projects/{id}/changes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listChanges
      summary: Read what changed in a project since a cursor
      description: >-
        Without a cursor it returns only the current one, which a client takes before its first
        list. 404 means that the user has lost the project, and that its cached data must go.
      parameters:
        - {
            name: cursor,
            in: query,
            description: The `cursor` of the previous response.,
            schema: { type: string, maxLength: 512 },
          }
      responses:
        '200':
          description: The changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Changes' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ProjectResource:
      type: string
      enum: [project, members, invitations, tags, filters, quickNotes, integrations]
    Changes:
      type: object
      required: [cursor, version, hasMore, reset, items, removedItemIds, changedResources]
      properties:
        cursor: { type: string, description: The cursor of the next request. }
        version:
          { type: integer, format: int64, description: The project version of this response. }
        hasMore: { type: boolean, description: Whether another page is waiting. }
        reset:
          type: boolean
          description: >-
            The changes cannot be listed (a visibility switch, an unknown cursor, or more than 1,000).
            Discard the project's cached server data, and refetch it.
        items:
          type: array
          description: Changed items, including those whose comments or attachments changed.
          items: { $ref: '#/components/schemas/Item' }
        removedItemIds:
          type: array
          description: Items that were deleted, or that the user can no longer see.
          items: { type: string, format: uuid }
        changedResources:
          type: array
          description: The other resources to refetch.
          items: { $ref: '#/components/schemas/ProjectResource' }
