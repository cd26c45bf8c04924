paths:
  /search:
    get:
      operationId: searchContent
      description: >-
        Every word of `query` must occur as a substring, ignoring case and accents. Each section
        holds up to 20 results, newest first.
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: projectId
          in: query
          schema: { type: string, format: uuid }
        - name: section
          in: query
          description: Searches one section and leaves the others empty. Required with `cursor`.
          schema: { $ref: '#/components/schemas/SearchSection' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: The matches that the user can see.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResults' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SearchSection: { type: string, enum: [projects, items, comments, quickNotes] }
    SearchResults:
      type: object
      required: [projects, items, comments, quickNotes]
      properties:
        projects: { $ref: '#/components/schemas/SearchHitPage' }
        items: { $ref: '#/components/schemas/ItemPage' }
        comments: { $ref: '#/components/schemas/SearchHitPage' }
        quickNotes: { $ref: '#/components/schemas/SearchHitPage' }
    SearchHit:
      type: object
      required: [id, projectId, title, excerpt]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: 'The ID of the project, comment or quick note.',
          }
        projectId: { type: string, format: uuid }
        itemId: { type: string, format: uuid, description: The item of a comment. }
        title:
          { type: string, description: "The project's name, the item's title or the note's title." }
        excerpt: { type: string, description: The text around the first match. }
    SearchHitPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/SearchHit' } }
        nextCursor: { type: string, nullable: true }
