paths:
  /contacts:
    get:
      operationId: getContactDirectory
      x-access: [applicant, incoming, resident, guard, manager]
      responses:
        '200':
          description: The office and the other numbers of the complex. Applicants get the office only.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactDirectory' } } }
    post:
      operationId: createContact
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactInput' } } }
      responses:
        '201':
          description: The contact.
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
  /contacts/{id}:
    put:
      operationId: updateContact
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactInput' } } }
      responses:
        '200':
          description: The contact.
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
    delete:
      operationId: deleteContact
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
components:
  schemas:
    ContactCategory: { type: string, enum: [office, guard, emergency, service] }
    ContactInput:
      type: object
      additionalProperties: false
      required: [category, name, phone, note]
      properties:
        category: { $ref: '#/components/schemas/ContactCategory' }
        name: { type: string, maxLength: 40, pattern: '\S' }
        phone: { type: string, pattern: '^\+?[0-9][0-9 -]{1,17}[0-9]$' }
        note: { type: string, maxLength: 60 }
    Contact:
      type: object
      required: [id, category, name, phone, note]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ContactCategory' }
        name: { type: string }
        phone: { type: string }
        note: { type: string }
    ContactDirectory:
      type: object
      required: [officePhone, officeOpensAt, officeClosesAt, items]
      properties:
        officePhone: { type: string, description: Empty until the office enters it. }
        officeOpensAt: { type: string }
        officeClosesAt: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
