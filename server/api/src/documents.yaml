paths:
  /documents:
    get:
      operationId: listComplexDocuments
      x-access: [incoming, resident, guard, manager]
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ComplexDocumentCategory' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocumentPage' } } }
    post:
      operationId: createComplexDocument
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocumentInput' } } }
      responses:
        '201':
          description: The document.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocument' } } }
  /documents/{id}:
    get:
      operationId: getComplexDocument
      x-access: [incoming, resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The document.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocument' } } }
    put:
      operationId: updateComplexDocument
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocumentInput' } } }
      responses:
        '200':
          description: The document.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexDocument' } } }
    delete:
      operationId: deleteComplexDocument
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
components:
  schemas:
    ComplexDocumentCategory: { type: string, enum: [bylaws, minutes, accounts, other] }
    ComplexDocumentInput:
      type: object
      additionalProperties: false
      required: [category, title, fileUrl]
      properties:
        category: { $ref: '#/components/schemas/ComplexDocumentCategory' }
        title: { type: string, maxLength: 100, pattern: '\S' }
        fileUrl: { $ref: '#/components/schemas/MediaURL' }
    ComplexDocument:
      type: object
      required: [id, category, title, fileUrl, publishedAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ComplexDocumentCategory' }
        title: { type: string }
        fileUrl: { type: string }
        publishedAt: { type: string, format: date-time }
    ComplexDocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ComplexDocument' } }
        nextCursor: { type: string, nullable: true }
