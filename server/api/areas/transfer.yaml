paths:
  /projects/{id}/import-previews:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: previewImport
      x-max-body-bytes: 21037056
      summary: Describe what importing a file would create
      description: >-
        Reads a Todoist CSV, Asana CSV, Trello JSON, spreadsheet CSV or Tercet export of up to 20 MB
        and 20,000 rows, and changes nothing. Errors: 413 `import_too_large`; 422 `import_empty`,
        `import_not_utf8`, `import_malformed`, `import_no_title_column`, `import_unknown_format`,
        `import_newer_version` and `import_too_many_rows`.
      parameters: [{ $ref: '#/components/parameters/DateOrderQuery' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/imports:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createImport
      x-max-body-bytes: 21037056
      summary: Import a file
      description: >-
        Creates everything that the preview lists, or nothing, and sends no alerts. Besides the
        preview's errors: 422 `import_ambiguous_dates` when `dateOrder` is needed and absent.
      parameters: [{ $ref: '#/components/parameters/DateOrderQuery' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '201':
          description: The import is complete.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/export.json:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: exportProjectJson
      summary: Export the visible items, comments, reminders and quick notes
      description: The file has no attachments. It imports back if it is within the import limits.
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectExport' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/export.csv:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: exportProjectCsv
      summary: Export the visible items for a spreadsheet
      responses:
        '200':
          description: UTF-8 with a byte order mark. Times are in the user's time zone.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/calendar-feed:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getCalendarFeed
      summary: Get the user's iCalendar feed of the project
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: resetCalendarFeed
      summary: Turn the feed on with a new URL, which voids any earlier one
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCalendarFeed
      summary: Turn the feed off
      responses:
        '204': { description: The feed is off. }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    DateOrderQuery:
      name: dateOrder
      in: query
      description: How to read a date such as 03/04/2027. Needed only when the file does not show it.
      schema: { $ref: '#/components/schemas/DateOrder' }
  schemas:
    DateOrder: { type: string, enum: [day_first, month_first] }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportFormat: { type: string, enum: [todoist, asana, trello, spreadsheet, tercet] }
    ImportProblemCode:
      type: string
      description: >-
        The first six skip their row. With the others the row is imported, and the value that did
        not fit is kept in the item's body.
      enum:
        [
          missing_title,
          body_too_long,
          extra_cells,
          archived,
          no_parent,
          invalid_item,
          title_shortened,
          unreadable_date,
          invalid_schedule,
          unreadable_value,
          unknown_person,
          tag_not_kept,
          checklist_not_kept,
        ]
    ImportProblem:
      type: object
      required: [row, title, code, value]
      properties:
        row:
          {
            type: integer,
            description: 'The spreadsheet row, or the position in a JSON file, from 1.',
          }
        title: { type: string }
        code: { $ref: '#/components/schemas/ImportProblemCode' }
        value: { type: string, description: 'The value concerned, if any.' }
    ImportSample:
      type: object
      required: [type, title, isDone, allDay]
      properties:
        type: { $ref: '#/components/schemas/ItemType' }
        title: { type: string }
        isDone: { type: boolean }
        date:
          {
            type: string,
            format: date-time,
            description: 'The start of an event, else the due date.',
          }
        allDay: { type: boolean }
    ImportPreview:
      type: object
      required:
        [
          format,
          taskCount,
          eventCount,
          noteCount,
          quickNoteCount,
          commentCount,
          checklistEntryCount,
          reminderCount,
          newTagNames,
          samples,
          skippedRows,
          adjustedRows,
        ]
      properties:
        format: { $ref: '#/components/schemas/ImportFormat' }
        ambiguousDate:
          type: string
          description: Present when `dateOrder` is needed; a date from the file that reads both ways.
        taskCount: { type: integer }
        eventCount: { type: integer }
        noteCount: { type: integer }
        quickNoteCount: { type: integer }
        commentCount: { type: integer }
        checklistEntryCount: { type: integer }
        reminderCount: { type: integer }
        newTagNames: { type: array, items: { type: string } }
        samples:
          type: array
          description: The first 50 items.
          items: { $ref: '#/components/schemas/ImportSample' }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }
        adjustedRows: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }
    ImportResult:
      type: object
      required: [itemCount]
      properties:
        itemCount: { type: integer }
    ProjectExport:
      type: object
      required: [tercetExportVersion, name, description, exportedAt, tags, items, quickNotes]
      properties:
        tercetExportVersion: { type: integer }
        name: { type: string }
        description: { type: string }
        exportedAt: { type: string, format: date-time }
        tags: { type: array, items: { $ref: '#/components/schemas/ExportedTag' } }
        items: { type: array, items: { $ref: '#/components/schemas/ExportedItem' } }
        quickNotes: { type: array, items: { $ref: '#/components/schemas/ExportedQuickNote' } }
    ExportedQuickNote:
      type: object
      required: [title, contentHtml, tags]
      properties:
        title: { type: string }
        contentHtml: { type: string }
        tags: { type: array, items: { type: string } }
    ExportedTag:
      type: object
      required: [name, color]
      properties:
        name: { type: string }
        color: { type: string }
    ExportedPerson:
      type: object
      required: [name]
      properties:
        name: { type: string }
        email: { type: string, x-go-type-skip-optional-pointer: true }
    ExportedChecklistEntry:
      type: object
      required: [text, done]
      properties:
        text: { type: string }
        done: { type: boolean }
    ExportedComment:
      type: object
      required: [authorName, text]
      properties:
        authorName: { type: string }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ExportedReminder:
      type: object
      required: [audience, fireAt, sent]
      properties:
        audience: { $ref: '#/components/schemas/ReminderAudience' }
        fireAt: { type: string, format: date-time }
        offsetMinutes: { type: integer }
        sent: { type: boolean }
    ExportedItem:
      type: object
      required: [type, title, body, isDone, allDay, assignees, tags, checklist, comments]
      properties:
        type: { $ref: '#/components/schemas/ItemType' }
        title: { type: string }
        body: { type: string }
        isDone: { type: boolean }
        doneAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        allDay: { type: boolean }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        seriesAnchor:
          type: string
          format: date-time
          description: Gives later occurrences their day of the month and time. Absent means `dueAt`.
        postponedFrom:
          type: string
          format: date-time
          description: The due date that the series gave this occurrence, if it was postponed.
        assignees: { type: array, items: { $ref: '#/components/schemas/ExportedPerson' } }
        tags: { type: array, items: { type: string } }
        checklist: { type: array, items: { $ref: '#/components/schemas/ExportedChecklistEntry' } }
        comments: { type: array, items: { $ref: '#/components/schemas/ExportedComment' } }
        reminders:
          type: array
          x-go-type-skip-optional-pointer: true
          items: { $ref: '#/components/schemas/ExportedReminder' }
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url:
          type: string
          nullable: true
          description: Null while the feed is off. Whoever has the URL sees the user's dated items.
