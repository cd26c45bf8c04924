paths:
  /projects/{id}/items:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listItems
      description: >-
        Values of one parameter combine by OR, and parameters by AND. Items that are not done for
        the viewer come first, by date (`startAt` for events, else `dueAt`; undated pinned items
        first, other undated items last), then `sortKey`, then `id`. Done items follow, by
        `actionedAt` and `id`, both descending.
      parameters:
        - { $ref: '#/components/parameters/ItemStateQuery' }
        - { $ref: '#/components/parameters/ItemTypeQuery' }
        - { $ref: '#/components/parameters/ItemStatusQuery' }
        - { $ref: '#/components/parameters/TagIdQuery' }
        - { $ref: '#/components/parameters/AssigneeIdQuery' }
        - name: from
          in: query
          description: With `to`, selects items that touch these days in the viewer's time zone.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: The last day of the range, inclusive.
          schema: { type: string, format: date }
        - name: limit
          in: query
          description: The page size; 50 when absent.
          schema: { type: integer, minimum: 1, maximum: 500 }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of visible items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createItem
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateItemRequest' }
      responses:
        '201':
          description: The created item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/deleted-items:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listDeletedItems
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: 'Items that the user can restore, most recently deleted first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemPage' }
        default: { $ref: '#/components/responses/Problem' }
  /items/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getItem
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateItem
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateItemRequest' }
      responses:
        '200':
          description: The updated item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteItem
      responses:
        '204': { description: The item is deleted and can be restored for 30 days. }
        default: { $ref: '#/components/responses/Problem' }
  /items/{id}/restore:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: restoreItem
      responses:
        '200':
          description: The restored item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ItemStateQuery:
      name: state
      in: query
      schema: { $ref: '#/components/schemas/ItemState' }
    ItemTypeQuery:
      name: type
      in: query
      schema: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/ItemType' } }
    ItemStatusQuery:
      name: status
      in: query
      schema: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/ItemStatus' } }
    TagIdQuery:
      name: tagId
      in: query
      schema: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
    AssigneeIdQuery:
      name: assigneeId
      in: query
      schema: { type: string, format: uuid }
  schemas:
    ItemType: { type: string, enum: [task, event, note] }
    ItemStatus:
      type: string
      description: Tasks and events are `open` or `completed`. Notes are `unread` or `read`, per viewer.
      enum: [open, completed, read, unread]
    ItemState:
      type: string
      description: >-
        `done` is completed or read. `open` is an open task, an unread note, or an open event that
        has not ended.
      enum: [open, done]
    Item:
      type: object
      required:
        [
          id,
          projectId,
          version,
          type,
          title,
          body,
          status,
          dueAt,
          startAt,
          endAt,
          allDay,
          sortKey,
          pinned,
          assigneeIds,
          tagIds,
          readByIds,
          checklist,
          recurrence,
          nextOccurrenceId,
          commentCount,
          attachmentCount,
          externalRefs,
          createdBy,
          createdAt,
          updatedAt,
          actionedAt,
          deletedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        version:
          type: integer
          format: int64
          description: Increases with every change to the item, its comments, attachments or reminders.
        type: { $ref: '#/components/schemas/ItemType' }
        title: { type: string }
        body: { type: string }
        status: { $ref: '#/components/schemas/ItemStatus' }
        dueAt: { type: string, format: date-time, nullable: true }
        startAt: { type: string, format: date-time, nullable: true }
        endAt: { type: string, format: date-time, nullable: true }
        allDay:
          type: boolean
          description: The dates are calendar dates, carried as 00:00 UTC, with an inclusive end.
        sortKey:
          type: integer
          format: int64
          description: The negated `createdAt` in Unix milliseconds, so newer items sort first.
        pinned: { type: boolean }
        assigneeIds: { type: array, items: { type: string, format: uuid } }
        tagIds: { type: array, items: { type: string, format: uuid } }
        readByIds: { type: array, items: { type: string, format: uuid } }
        checklist: { type: array, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        recurrence: { nullable: true, allOf: [{ $ref: '#/components/schemas/Recurrence' }] }
        nextOccurrenceId:
          type: string
          format: uuid
          nullable: true
          description: The task that completing this repeating task created.
        commentCount: { type: integer, description: Excludes activity entries. }
        attachmentCount: { type: integer }
        externalRefs: { type: array, items: { $ref: '#/components/schemas/ExternalRef' } }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        actionedAt: { type: string, format: date-time, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        skippedAssigneeIds:
          type: array
          items: { type: string, format: uuid }
          description: In a write response, requested assignees who are no longer members.
        skippedTagIds:
          type: array
          items: { type: string, format: uuid }
          description: In a write response, requested tags that no longer exist.
        accessLost:
          type: boolean
          description: In a write response, true when the write made the item invisible to its author.
    ItemPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Item' } }
        nextCursor: { type: string, nullable: true }
    ExternalRef:
      type: object
      description: A calendar, channel or folder that the item is synced with.
      required: [kind, integrationId, name]
      properties:
        kind: { type: string, description: 'The integration kind, such as `google_calendar`.' }
        integrationId: { type: string, format: uuid }
        name: { type: string, description: 'The name of the calendar, channel or folder.' }
    ChecklistEntry:
      type: object
      required: [id, text, done]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 500 }
        done: { type: boolean }
    ChecklistOperationKind: { type: string, enum: [add, update, move, remove] }
    ChecklistOperation:
      type: object
      description: >-
        An `update` with `text` adds a missing entry again. Any other operation on a missing entry
        is ignored, and so is an `add` of an existing one.
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/ChecklistOperationKind' }
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 500, description: Required for `add`. }
        baseText:
          type: string
          maxLength: 500
          description: For `update`, the text that the editor started from. It works like `baseTitle`.
        done: { type: boolean }
        beforeId:
          type: string
          format: uuid
          description: For `add` and `move`, the entry to precede. Absent or missing means the end.
    RecurrenceFrequency: { type: string, enum: [daily, weekly, monthly, yearly] }
    Recurrence:
      type: object
      description: Only a task with a `dueAt` can repeat.
      required: [frequency, interval]
      properties:
        frequency: { $ref: '#/components/schemas/RecurrenceFrequency' }
        interval: { type: integer, minimum: 1, maximum: 365 }
        weekdays:
          type: array
          description: For `weekly`, ISO weekdays (1 is Monday). Absent means the weekday of `dueAt`.
          maxItems: 7
          items: { type: integer, minimum: 1, maximum: 7 }
        lastDayOfMonth:
          type: boolean
          description: For `monthly`. Otherwise the day of `dueAt` repeats, clamped in shorter months.
        timeZone:
          type: string
          maxLength: 64
          description: The zone whose local time is kept. Absent means the user's saved zone.
    CreateItemRequest:
      type: object
      required: [type, title]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ItemType' }
        title: { type: string, minLength: 1, maxLength: 200 }
        body: { type: string, maxLength: 20000 }
        status: { $ref: '#/components/schemas/ItemStatus' }
        dueAt: { type: string, format: date-time, nullable: true }
        startAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'Events only, and required for them.',
          }
        endAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'Events only; defaults to `startAt`.',
          }
        allDay: { type: boolean }
        assigneeIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        tagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        checklist:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ChecklistEntry' } }
        recurrence: { nullable: true, allOf: [{ $ref: '#/components/schemas/Recurrence' }] }
    UpdateItemRequest:
      type: object
      description: Carries only the changed fields. A null clears a field.
      properties:
        type: { $ref: '#/components/schemas/ItemType' }
        title: { type: string, minLength: 1, maxLength: 200 }
        body: { type: string, maxLength: 20000 }
        baseTitle:
          type: string
          maxLength: 200
          description: The title that the editor started from. A different stored title is saved as a comment.
        baseBody: { type: string, maxLength: 20000, description: 'Like `baseTitle`, for the body.' }
        status: { $ref: '#/components/schemas/ItemStatus' }
        dueAt: { type: string, format: date-time, nullable: true }
        startAt: { type: string, format: date-time, nullable: true }
        endAt: { type: string, format: date-time, nullable: true }
        allDay: { type: boolean }
        addAssigneeIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        removeAssigneeIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        addTagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        removeTagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        checklistOperations:
          { type: array, maxItems: 600, items: { $ref: '#/components/schemas/ChecklistOperation' } }
        recurrence: { nullable: true, allOf: [{ $ref: '#/components/schemas/Recurrence' }] }
