paths:
  /projects/{id}/workloads:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listWorkloads
      description: Counts the assigned items that the viewer can see, per active member.
      parameters:
        - name: weekStart
          in: query
          description: The first day of the week grid. Absent means this week's Monday.
          schema: { type: string, format: date }
        - name: userId
          in: query
          description: Limits the list to these members, such as one page of the member list.
          schema: { type: array, items: { type: string, format: uuid }, maxItems: 50 }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: 'Workloads, by `userId`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkloadPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Workload:
      type: object
      required: [userId, taskCount, eventCount, noteCount, days]
      properties:
        userId: { type: string, format: uuid }
        taskCount: { type: integer }
        eventCount: { type: integer }
        noteCount: { type: integer }
        days:
          {
            type: array,
            description: Seven days from `weekStart`.,
            items: { $ref: '#/components/schemas/WorkloadDay' },
          }
    WorkloadDay:
      type: object
      description: The three counts add up to the assigned items that touch the day.
      required: [date, doneCount, openCount, scheduledCount]
      properties:
        date: { type: string, format: date }
        doneCount: { type: integer }
        openCount: { type: integer, description: Open tasks and unread notes. }
        scheduledCount: { type: integer, description: Events that are not completed. }
    WorkloadPage:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Workload' } }
        nextCursor: { type: string, nullable: true }
