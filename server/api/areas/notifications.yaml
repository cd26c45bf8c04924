paths:
  /notifications:
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: 'The inbox, newest first.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        '200':
          description: The number of unread inbox entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkNotificationsReadRequest' }
      responses:
        '200':
          description: The number of entries that remain unread.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Problem' }
  /notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The user's push preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateNotificationSettings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateNotificationSettingsRequest' }
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /device:
    put:
      operationId: registerDevice
      description: >-
        Registers the device of the current session; the registration ends with the session. A token
        belongs to the last account that registered it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterDeviceRequest' }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterDevice
      responses:
        '204': { description: The session has no device registration. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NotificationKind:
      type: string
      enum: [assigned, reminder, actioned, commented, rescheduled, mentioned, invited]
    Notification:
      type: object
      required:
        [id, alertId, kind, read, projectId, projectName, itemId, actorId, actorName, createdAt]
      properties:
        id: { type: string, format: uuid }
        alertId: { type: string, description: See `PushAlert`. }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        read: { type: boolean }
        projectId: { type: string, format: uuid }
        projectName: { type: string }
        itemId: { type: string, format: uuid, nullable: true, description: Null for `invited`. }
        itemTitle: { type: string }
        itemType: { $ref: '#/components/schemas/ItemType' }
        actorId: { type: string, format: uuid, nullable: true }
        actorName: { type: string, nullable: true, description: Null for a reminder. }
        status: { $ref: '#/components/schemas/ItemStatus' }
        excerpt:
          {
            type: string,
            description: 'The start of the comment, for `commented` and `mentioned`.',
          }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [data, nextCursor, unreadCount]
      properties:
        unreadCount: { type: integer }
        data: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    MarkNotificationsReadRequest:
      type: object
      description: Marks the entries that match every given property; an empty object marks all.
      properties:
        ids: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
        itemId: { type: string, format: uuid }
        createdUntil:
          {
            type: string,
            format: date-time,
            description: Leaves entries created after this time unread.,
          }
    NotificationSettings:
      type: object
      required: [pushEnabled, mutedKinds, gatewayConfigured]
      properties:
        pushEnabled: { type: boolean }
        mutedKinds: { type: array, items: { $ref: '#/components/schemas/NotificationKind' } }
        gatewayConfigured:
          type: boolean
          description: False when the server can push only to an app that is open.
    UpdateNotificationSettingsRequest:
      type: object
      properties:
        pushEnabled: { type: boolean }
        mutedKinds:
          { type: array, maxItems: 7, items: { $ref: '#/components/schemas/NotificationKind' } }
    DevicePlatform: { type: string, enum: [ios, android] }
    RegisterDeviceRequest:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        scheduledAlertIds:
          type: array
          description: Reminders that the device has scheduled locally. The gateway skips them.
          maxItems: 100
          items: { type: string, maxLength: 80 }
    PushAlert:
      type: object
      description: A push, as sent over the WebSocket and in the data of a gateway notification.
      required: [alertId, notificationId, kind, projectId, title, body]
      properties:
        alertId:
          type: string
          description: Equal on every channel and in `Reminder`, so a device can show an alert once.
        notificationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        projectId: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
