paths:
  /projects:
    get:
      operationId: listProjects
      summary: List the user's projects, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - { name: role, in: query, schema: { $ref: '#/components/schemas/ProjectRole' } }
      responses:
        '200':
          description: A page of projects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createProject
      summary: Create a project
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateProjectRequest' }
      responses:
        '201':
          description: The new project.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Project' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProject
      summary: Get a project
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Project' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateProject
      summary: Edit a project (owner only)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateProjectRequest' }
      responses:
        '200':
          description: The updated project.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Project' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProject
      summary: Delete a project, restorable for 30 days (owner only)
      responses:
        '204':
          description: The project is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/restore:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: restoreProject
      summary: Restore a deleted project (owner only)
      responses:
        '200':
          description: The restored project.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Project' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/transparency-preview:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTransparencyPreview
      summary: Count the items that a switch to transparent reveals (owner only)
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransparencyPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /deleted-projects:
    get:
      operationId: listDeletedProjects
      summary: List the restorable projects that the user owns, last deleted first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of deleted projects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletedProjectList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ProjectRole: { type: string, enum: [owner, contributor] }
    ProjectVisibility: { type: string, enum: [private, transparent] }
    CoverColor: { type: string, enum: [teal, blue, violet, rose, orange, amber, green, slate] }
    CoverPattern: { type: string, enum: [circles, waves, stripes, dots, grid, peaks] }
    ProjectCover:
      type: object
      required: [color, pattern]
      properties:
        color: { $ref: '#/components/schemas/CoverColor' }
        pattern: { $ref: '#/components/schemas/CoverPattern' }
    ProjectName: { type: string, minLength: 1, maxLength: 80 }
    ProjectDescription: { type: string, maxLength: 2000 }
    ProjectPermissions:
      type: object
      description: What the requesting user may do. The owner has every permission.
      required: [canManageProjectFilters, canInstallIntegrations, allowedProviders]
      properties:
        canManageProjectFilters: { type: boolean }
        canInstallIntegrations: { type: boolean }
        allowedProviders: { $ref: '#/components/schemas/AllowedProviders' }
    Project:
      type: object
      description: Item counts cover what the requesting user can see.
      required:
        [
          id,
          ownerId,
          owner,
          name,
          description,
          visibility,
          cover,
          role,
          permissions,
          openItemCount,
          overdueItemCount,
          doneItemCount,
          totalItemCount,
          memberCount,
          members,
          version,
          changeCursor,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/UserSummary' }
        name: { type: string }
        description: { type: string }
        visibility: { $ref: '#/components/schemas/ProjectVisibility' }
        cover: { $ref: '#/components/schemas/ProjectCover' }
        role: { $ref: '#/components/schemas/ProjectRole' }
        permissions: { $ref: '#/components/schemas/ProjectPermissions' }
        openItemCount: { type: integer, description: The length of the Open list. }
        overdueItemCount: { type: integer, description: Open tasks and notes due before today. }
        doneItemCount: { type: integer, description: The length of the Done list. }
        totalItemCount:
          { type: integer, description: 'The length of the All list, ended events included.' }
        memberCount: { type: integer }
        members:
          type: array
          description: The first five members to join, for avatars.
          items: { $ref: '#/components/schemas/UserSummary' }
        version:
          { type: integer, format: int64, description: Rises with every write to the project. }
        changeCursor:
          type: string
          description: The change feed's current cursor, read before the counts.
        createdAt: { type: string, format: date-time }
    ProjectList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Project' } }
        nextCursor: { type: string, nullable: true }
    CreateProjectRequest:
      type: object
      description: A project is private unless `visibility` says otherwise.
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/ProjectName' }
        description: { $ref: '#/components/schemas/ProjectDescription' }
        visibility: { $ref: '#/components/schemas/ProjectVisibility' }
        cover: { $ref: '#/components/schemas/ProjectCover' }
    UpdateProjectRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ProjectName' }
        description: { $ref: '#/components/schemas/ProjectDescription' }
        visibility: { $ref: '#/components/schemas/ProjectVisibility' }
        cover: { $ref: '#/components/schemas/ProjectCover' }
    TransparencyPreview:
      type: object
      required: [revealedItemCount]
      properties:
        revealedItemCount:
          type: integer
          description: Items that at least one contributor cannot see now.
    DeletedProject:
      type: object
      required: [id, name, cover, deletedAt, purgeAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        cover: { $ref: '#/components/schemas/ProjectCover' }
        deletedAt: { type: string, format: date-time }
        purgeAt: { type: string, format: date-time }
    DeletedProjectList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/DeletedProject' } }
        nextCursor: { type: string, nullable: true }
