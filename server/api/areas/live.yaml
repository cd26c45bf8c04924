components:
  schemas:
    LiveClientMessage:
      type: object
      description: >-
        A JSON text frame to the WebSocket at `/api/v1/live`. The URL carries no token: the first
        frame must be `authenticate`, within 10 seconds, and is answered by `ready`. `ping` is
        optional and is answered by `pong`. Close code 4401 means that the token is invalid or its
        session was revoked; after any other, reconnect with backoff.
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, ping] }
        token: { type: string, description: 'The session token, for `authenticate`.' }
    LiveMessage:
      type: object
      description: >-
        A JSON text frame from the WebSocket. Delivery is best effort, so a client also reads the
        change feed after `ready`, on foreground and once a minute. `projectChanged` (with
        `projectId` and `version`) asks it to read that project's feed, `resourceChanged` to refetch
        `resource`, and `alert` to show `alert`.
      required: [type]
      properties:
        type: { type: string, enum: [ready, pong, projectChanged, resourceChanged, alert] }
        projectId: { type: string, format: uuid }
        version: { type: integer, format: int64 }
        resource: { $ref: '#/components/schemas/UserResource' }
        alert: { $ref: '#/components/schemas/PushAlert' }
    UserResource:
      type: string
      enum: [me, projects, invitations, notifications, filters, subscription]
