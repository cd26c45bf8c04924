paths:
  /filters:
    get:
      operationId: listFilters
      parameters:
        - name: projectId
          in: query
          description: Limits the list to one project. Absent means every filter that the user sees.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: 'Filters, oldest first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilterPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createFilter
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFilterRequest' }
      responses:
        '201':
          description: The created filter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Filter' }
        default: { $ref: '#/components/responses/Problem' }
  /filters/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateFilter
      description: Anyone who sees a filter can change `isDefault`, which is their own choice.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateFilterRequest' }
      responses:
        '200':
          description: The updated filter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Filter' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFilter
      responses:
        '204': { description: The filter is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /item-count:
    get:
      operationId: countItems
      description: The length of the item list with the same parameters.
      parameters:
        - name: projectId
          in: query
          description: Absent means all of the user's projects, where tags match by name.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/ItemStateQuery' }
        - { $ref: '#/components/parameters/ItemTypeQuery' }
        - { $ref: '#/components/parameters/ItemStatusQuery' }
        - { $ref: '#/components/parameters/TagIdQuery' }
        - { $ref: '#/components/parameters/AssigneeIdQuery' }
      responses:
        '200':
          description: The number of matching items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemCount' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    FilterScope: { type: string, enum: [personal, project] }
    Filter:
      type: object
      required:
        [
          id,
          projectId,
          ownerId,
          scope,
          name,
          types,
          statuses,
          tagIds,
          tagNames,
          assignedToMe,
          isDefault,
          canEdit,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        projectId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null for a personal filter across projects.,
          }
        ownerId: { type: string, format: uuid }
        scope: { $ref: '#/components/schemas/FilterScope' }
        name: { type: string }
        types: { type: array, items: { $ref: '#/components/schemas/ItemType' } }
        statuses: { type: array, items: { $ref: '#/components/schemas/ItemStatus' } }
        tagIds:
          type: array
          items: { type: string, format: uuid }
          description: Keeps the IDs of deleted tags, so that deleting a tag never widens the filter.
        tagNames:
          type: array
          items: { type: string }
          description: The names of the tags that still exist, for matching across projects.
        assignedToMe: { type: boolean }
        isDefault: { type: boolean }
        canEdit: { type: boolean }
        createdAt: { type: string, format: date-time }
    FilterPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Filter' } }
        nextCursor: { type: string, nullable: true }
    CreateFilterRequest:
      type: object
      required: [scope, name]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid, nullable: true }
        scope: { $ref: '#/components/schemas/FilterScope' }
        name: { type: string, minLength: 1, maxLength: 60 }
        types: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/ItemType' } }
        statuses: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/ItemStatus' } }
        tagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        assignedToMe: { type: boolean }
        isDefault: { type: boolean }
    UpdateFilterRequest:
      type: object
      properties:
        scope: { $ref: '#/components/schemas/FilterScope' }
        name: { type: string, minLength: 1, maxLength: 60 }
        types: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/ItemType' } }
        statuses: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/ItemStatus' } }
        tagIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        assignedToMe: { type: boolean }
        isDefault: { type: boolean }
    ItemCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
