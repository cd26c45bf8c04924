paths:
  /items/{id}/comments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listComments
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: 'Comments and activity entries, newest first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createComment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCommentRequest' }
      responses:
        '201':
          description: The created comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Problem' }
  /comments/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateComment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateCommentRequest' }
      responses:
        '200':
          description: The updated comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteComment
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    CommentKind:
      type: string
      description: >-
        `conflict` holds text that a concurrent edit overwrote. `system` is a message from an
        integration. `activity` has an empty text and describes a change in `activity`.
      enum: [comment, conflict, system, activity]
    ConflictField:
      type: string
      description: >-
        What a conflict comment preserves; `event` is a whole calendar version. The comment of a
        checklist entry has none.
      enum: [title, body, event]
    Comment:
      type: object
      required: [id, itemId, kind, authorId, authorName, text, mentions, createdAt, editedAt]
      properties:
        id: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CommentKind' }
        authorId:
          {
            type: string,
            format: uuid,
            description: 'For a conflict, the user who overwrote the text.',
          }
        authorName: { type: string }
        text: { type: string }
        mentions: { type: array, items: { $ref: '#/components/schemas/Mention' } }
        conflictField: { $ref: '#/components/schemas/ConflictField' }
        activity: { $ref: '#/components/schemas/Activity' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
        skippedMentionIds:
          type: array
          items: { type: string, format: uuid }
          description: In a write response, mentioned users who cannot see the item.
    CommentPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
    Mention:
      type: object
      description: A mentioned user, whose name appears in the text as `@displayName`.
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    Activity:
      type: object
      description: One update of an item. Only the parts that it changed are present.
      properties:
        status: { $ref: '#/components/schemas/ItemStatus' }
        schedule: { $ref: '#/components/schemas/ItemSchedule' }
        previousSchedule: { $ref: '#/components/schemas/ItemSchedule' }
        addedAssigneeIds: { type: array, items: { type: string, format: uuid } }
        removedAssigneeIds: { type: array, items: { type: string, format: uuid } }
    ItemSchedule:
      type: object
      required: [allDay]
      properties:
        dueAt: { type: string, format: date-time }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        allDay: { type: boolean }
    CreateCommentRequest:
      type: object
      required: [text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 4000 }
        mentionIds: { type: array, items: { type: string, format: uuid }, maxItems: 50 }
    UpdateCommentRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 4000 }
        mentionIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 50
          description: Replaces the mentions when present. Only newly mentioned users are alerted.
