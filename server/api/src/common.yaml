components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, description: 20 by default., schema: { type: integer, minimum: 1, maximum: 100 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 300 } }
    Search: { name: search, in: query, schema: { type: string, maxLength: 100 } }
  responses:
    Problem:
      description: The request was refused or failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code: { type: string, description: Stable identifier that clients map to a message. }
        title: { type: string }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string }
        code: { type: string }
    Month: { type: string, pattern: '^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$' }
    PersonName: { type: string, maxLength: 40, pattern: '\S' }
    PhoneNumber: { type: string, pattern: '^\+?[0-9][0-9 -]{6,18}[0-9]$' }
    UnitAddress:
      type: object
      required: [building, number]
      properties:
        building: { type: string, description: Without the suffix 동. }
        number: { type: string, description: Without the suffix 호. }
