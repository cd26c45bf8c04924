openapi: 3.0.3
info:
  title: Tercet API
  version: 1.0.0
  description: >-
    Shared projects of tasks, events and notes. Times are RFC 3339. A list holds up to 50 rows in
    `data`, and `nextCursor` fetches the next page. Clients generate entity IDs. Any write may carry
    an `Idempotency-Key` header (a UUID); a replay changes nothing and returns the entity's current
    state. Errors are RFC 9457 problems with a stable `code`.
servers:
  - url: /api/v1
security:
  - sessionToken: []
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 512 }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code:
          type: string
          description: A stable snake_case identifier, such as `not_found` or `validation_failed`.
        detail: { type: string, description: 'Technical English, not for display to users.' }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string, description: 'The parameter or property path, such as `endAt`.' }
        code: { type: string, description: 'A stable snake_case identifier, such as `too_long`.' }
        detail: { type: string }
