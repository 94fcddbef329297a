paths:
  /support-tickets:
    get:
      operationId: listSupportTickets
      x-access: [user]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's tickets, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicketPage' } } }
    post:
      operationId: createSupportTicket
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SupportTicketInput' } } }
      responses: { '204': { description: The ticket is stored. Repeating its id changes nothing. } }
components:
  schemas:
    SupportTicketInput:
      type: object
      additionalProperties: false
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, maxLength: 2000, pattern: '\S' }
    SupportTicket:
      type: object
      required: [id, text, mailed, createdAt]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        mailed: { type: boolean }
        createdAt: { type: string, format: date-time }
    SupportTicketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupportTicket' } }
        nextCursor: { type: string, nullable: true }
