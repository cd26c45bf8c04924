paths:
  /items/{id}/reminders:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listReminders
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: "The user's own reminders and those for the assignees, by `fireAt`."
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createReminder
      description: A snooze is a new reminder with `fireAt` and `isSnooze`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReminderRequest' }
      responses:
        '201':
          description: The created reminder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: '#/components/responses/Problem' }
  /reminders:
    get:
      operationId: listUpcomingReminders
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: 'Unsent reminders that will alert the user, soonest first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderPage' }
        default: { $ref: '#/components/responses/Problem' }
  /reminders/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteReminder
      responses:
        '204': { description: The reminder is deleted. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ReminderAudience:
      type: string
      description: '`assignees` alerts the assignees at firing time, or its author if there are none.'
      enum: [me, assignees]
    Reminder:
      type: object
      required:
        [
          id,
          itemId,
          projectId,
          itemTitle,
          itemType,
          userId,
          audience,
          recipientIds,
          fireAt,
          offsetMinutes,
          sent,
          alertId,
        ]
      properties:
        id: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        itemTitle: { type: string }
        itemType: { $ref: '#/components/schemas/ItemType' }
        userId: { type: string, format: uuid, description: The author. }
        audience: { $ref: '#/components/schemas/ReminderAudience' }
        recipientIds: { type: array, items: { type: string, format: uuid } }
        fireAt: { type: string, format: date-time }
        offsetMinutes: { type: integer, nullable: true }
        sent: { type: boolean }
        alertId: { type: string, description: '`reminder:<id>:<fireAt in Unix milliseconds>`.' }
    ReminderPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
        nextCursor: { type: string, nullable: true }
    CreateReminderRequest:
      type: object
      description: Needs `fireAt` or `offsetMinutes`. With both, `offsetMinutes` decides.
      properties:
        id: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/ReminderAudience' }
        fireAt: { type: string, format: date-time }
        offsetMinutes:
          type: integer
          minimum: 0
          maximum: 525600
          description: >-
            Minutes before the item's date; the reminder moves with that date. An all-day date
            counts as 09:00 in the author's time zone.
        isSnooze:
          type: boolean
          description: A snooze is not copied to the next occurrence of a repeating task.
