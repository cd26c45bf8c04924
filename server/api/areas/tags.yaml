paths:
  /projects/{id}/tags:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listTags
      summary: List a project's tags by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tags.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TagList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTag
      summary: Create a tag
      description: >-
        A name that the project has, in any letter case, is a 422 with the field error `duplicate`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTagRequest' }
      responses:
        '201':
          description: The new tag.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tag' }
        default: { $ref: '#/components/responses/Problem' }
  /tags/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateTag
      summary: Rename or recolor a tag
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateTagRequest' }
      responses:
        '200':
          description: The updated tag.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tag' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTag
      summary: Delete a tag, and take it off every item and quick note
      responses:
        '204':
          description: The tag is deleted.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    TagName: { type: string, minLength: 1, maxLength: 30 }
    TagColor: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', maxLength: 7 }
    Tag:
      type: object
      required: [id, projectId, name, color]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: '#/components/schemas/TagColor' }
    TagList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Tag' } }
        nextCursor: { type: string, nullable: true }
    CreateTagRequest:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/TagName' }
        color: { $ref: '#/components/schemas/TagColor' }
    UpdateTagRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/TagName' }
        color: { $ref: '#/components/schemas/TagColor' }
