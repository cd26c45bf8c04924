paths:
  /focus:
    get:
      operationId: getFocus
      responses:
        '200':
          description: The first page and the size of each section.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Focus' }
        default: { $ref: '#/components/responses/Problem' }
  /focus/items:
    get:
      operationId: listFocusItems
      parameters:
        - name: section
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FocusSection' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of one section.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemPage' }
        default: { $ref: '#/components/responses/Problem' }
  /focus/move-overdue:
    post:
      operationId: moveOverdueItems
      description: >-
        Moves the overdue Focus items that are assigned to the user, or unassigned and created by
        the user, to today. Each keeps its local time.
      responses:
        '200':
          description: The number of moved items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemCount' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    FocusSection: { type: string, enum: [overdue, today, doneToday] }
    Focus:
      type: object
      required:
        [
          date,
          filter,
          overdue,
          today,
          doneToday,
          overdueCount,
          todayCount,
          doneTodayCount,
          ownOverdueCount,
          hiddenCount,
        ]
      properties:
        date: { type: string, format: date, description: Today in the user's time zone. }
        filter: { nullable: true, allOf: [{ $ref: '#/components/schemas/Filter' }] }
        overdue: { $ref: '#/components/schemas/ItemPage' }
        today: { $ref: '#/components/schemas/ItemPage' }
        doneToday: { $ref: '#/components/schemas/ItemPage' }
        overdueCount: { type: integer }
        todayCount: { type: integer }
        doneTodayCount: { type: integer }
        ownOverdueCount:
          { type: integer, description: The items that `moveOverdueItems` would move. }
        hiddenCount:
          type: integer
          description: Overdue and today's items that the default filter excludes; 0 without one.
