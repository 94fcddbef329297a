paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      description: The search matches the staff member's name and the subject.
      x-access: [manager]
      parameters:
        - { name: actions, in: query, description: Comma-separated actions that also match the search., schema: { type: string, maxLength: 8000 } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Staff changes, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
components:
  schemas:
    AuditEntry:
      type: object
      required: [id, actorName, action, subject, createdAt]
      properties:
        id: { type: string, format: uuid }
        actorName: { type: string }
        action: { type: string }
        subject: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
