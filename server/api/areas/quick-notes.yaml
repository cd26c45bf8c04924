# x-max-body-bytes fits 1 MiB of content in which JSON escapes every byte as six.
paths:
  /projects/{id}/quick-notes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listQuickNotes
      summary: Lists the quick notes that the user can view, most recently edited first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: tagId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNotePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createQuickNote
      x-max-body-bytes: 7000000
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateQuickNoteRequest' }
      responses:
        '201':
          description: The new note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNote' }
        default: { $ref: '#/components/responses/Problem' }
  /quick-notes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getQuickNote
      responses:
        '200':
          description: The note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNote' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateQuickNote
      x-max-body-bytes: 7000000
      description: >-
        Title, content and tags need the edit permission. Only the note's owner changes scopes and
        listed contributors; the project owner can also reset a link, or turn it off by setting
        `viewScope` to `project`. A stale `version` answers 409 `version_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateQuickNoteRequest' }
      responses:
        '200':
          description: The updated note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNote' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteQuickNote
      responses:
        '204': { description: The note and its versions are deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /quick-notes/{id}/versions:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listQuickNoteVersions
      summary: Lists earlier versions, newest first. Needs the edit permission.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNoteVersionPage' }
        default: { $ref: '#/components/responses/Problem' }
  /quick-notes/{id}/versions/{version}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/QuickNoteVersionNumber'
    get:
      operationId: getQuickNoteVersion
      responses:
        '200':
          description: The version's title and content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNoteContent' }
        default: { $ref: '#/components/responses/Problem' }
  /quick-notes/{id}/versions/{version}/restore:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/QuickNoteVersionNumber'
    post:
      operationId: restoreQuickNoteVersion
      summary: Saves an earlier version as the newest one. The replaced text stays in the history.
      responses:
        '200':
          description: The updated note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuickNote' }
        default: { $ref: '#/components/responses/Problem' }
  /shared-notes/{shareToken}:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: getSharedNote
      security: []
      responses:
        '200':
          description: The note as a link visitor sees it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedNote' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateSharedNote
      x-max-body-bytes: 7000000
      description: Rate limited. A stale `version` answers 409 `version_conflict`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateSharedNoteRequest' }
      responses:
        '200':
          description: The updated note.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedNote' }
        default: { $ref: '#/components/responses/Problem' }
  /shared-notes/{shareToken}/status:
    parameters:
      - $ref: '#/components/parameters/ShareToken'
    get:
      operationId: getSharedNoteStatus
      summary: Lets an open share page poll for changes without downloading the content.
      security: []
      responses:
        '200':
          description: The current version and permission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedNoteStatus' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ShareToken:
      name: shareToken
      in: path
      required: true
      schema: { type: string, maxLength: 512 }
    QuickNoteVersionNumber:
      name: version
      in: path
      required: true
      schema: { type: integer, minimum: 1, maximum: 2147483647 }
  schemas:
    QuickNoteViewScope:
      type: string
      description: >-
        `contributors`: the owner and the listed contributors. `project`: all active members.
        `link`: all active members, and anyone with the link.
      enum: [contributors, project, link]
    QuickNoteEditScope:
      type: string
      description: '`link` requires the view scope `link`, and includes all active members.'
      enum: [owner, listed, link]
    QuickNoteTitle: { type: string, maxLength: 200 }
    QuickNoteHtml:
      type: string
      maxLength: 1048576
      description: At most 1 MiB of UTF-8. Markup that the editor cannot produce is removed.
    QuickNoteShareToken:
      type: string
      pattern: '^[A-Za-z0-9_-]+$'
      minLength: 43
      maxLength: 128
      description: At least 256 random bits, as hexadecimal or base64url.
    QuickNoteIds:
      type: array
      maxItems: 1000
      items: { type: string, format: uuid }
    QuickNoteSummary:
      type: object
      required:
        - id
        - projectId
        - ownerId
        - title
        - excerpt
        - viewScope
        - editScope
        - editorIds
        - tagIds
        - canEdit
        - version
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        title: { type: string }
        excerpt: { type: string }
        viewScope: { $ref: '#/components/schemas/QuickNoteViewScope' }
        editScope: { $ref: '#/components/schemas/QuickNoteEditScope' }
        editorIds:
          type: array
          description: The listed contributors. They can always view, and edit unless `editScope` is `owner`.
          items: { type: string, format: uuid }
        tagIds: { type: array, items: { type: string, format: uuid } }
        shareToken:
          type: string
          description: Present for the note's owner, and for other members while `viewScope` is `link`.
        canEdit: { type: boolean }
        version: { type: integer, description: Increases with each change of title or content. }
        updatedAt: { type: string, format: date-time }
        updatedBy:
          description: Absent when a link visitor made the last edit.
          allOf: [{ $ref: '#/components/schemas/UserSummary' }]
    QuickNote:
      allOf:
        - $ref: '#/components/schemas/QuickNoteSummary'
        - type: object
          required: [contentHtml]
          properties:
            contentHtml: { type: string }
            skippedEditorIds:
              type: array
              description: In a write response, requested contributors who are no longer members.
              items: { type: string, format: uuid }
            skippedTagIds:
              type: array
              description: In a write response, requested tags that no longer exist.
              items: { type: string, format: uuid }
    QuickNotePage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/QuickNoteSummary' } }
        nextCursor: { type: string, nullable: true }
    CreateQuickNoteRequest:
      type: object
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/QuickNoteTitle' }
        contentHtml: { $ref: '#/components/schemas/QuickNoteHtml' }
        viewScope: { $ref: '#/components/schemas/QuickNoteViewScope' }
        editScope: { $ref: '#/components/schemas/QuickNoteEditScope' }
        editorIds: { $ref: '#/components/schemas/QuickNoteIds' }
        tagIds: { $ref: '#/components/schemas/QuickNoteIds' }
        shareToken: { $ref: '#/components/schemas/QuickNoteShareToken' }
    UpdateQuickNoteRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the edit started from. Required with `title` or `contentHtml`.
        title: { $ref: '#/components/schemas/QuickNoteTitle' }
        contentHtml: { $ref: '#/components/schemas/QuickNoteHtml' }
        viewScope: { $ref: '#/components/schemas/QuickNoteViewScope' }
        editScope: { $ref: '#/components/schemas/QuickNoteEditScope' }
        editorIds: { $ref: '#/components/schemas/QuickNoteIds' }
        addTagIds: { $ref: '#/components/schemas/QuickNoteIds' }
        removeTagIds: { $ref: '#/components/schemas/QuickNoteIds' }
        shareToken: { $ref: '#/components/schemas/QuickNoteShareToken' }
    QuickNoteContent:
      type: object
      required: [title, contentHtml]
      properties:
        title: { type: string }
        contentHtml: { type: string }
    QuickNoteVersion:
      type: object
      required: [version, title, excerpt, textLength, savedAt]
      properties:
        version: { type: integer }
        title: { type: string }
        excerpt: { type: string }
        textLength: { type: integer, description: 'Code points of text, without markup.' }
        savedAt: { type: string, format: date-time }
        author:
          description: Absent when a link visitor saved this version.
          allOf: [{ $ref: '#/components/schemas/UserSummary' }]
    QuickNoteVersionPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/QuickNoteVersion' } }
        nextCursor: { type: string, nullable: true }
    SharedNoteStatus:
      type: object
      required: [version, canEdit]
      properties:
        version: { type: integer }
        canEdit: { type: boolean }
    SharedNote:
      allOf:
        - $ref: '#/components/schemas/QuickNoteContent'
        - $ref: '#/components/schemas/SharedNoteStatus'
    UpdateSharedNoteRequest:
      type: object
      required: [version]
      properties:
        version: { type: integer }
        title: { $ref: '#/components/schemas/QuickNoteTitle' }
        contentHtml: { $ref: '#/components/schemas/QuickNoteHtml' }
