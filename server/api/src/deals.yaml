paths:
  /deals:
    get:
      operationId: listDeals
      x-access: [incoming, resident, manager]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/DealKind' } }
        - { name: ended, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Current deals by end date. With ended, managers get the ended deals instead, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/DealPage' } } }
    post:
      operationId: createDeal
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DealInput' } } }
      responses:
        '201':
          description: The deal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
  /deals/{id}:
    get:
      operationId: getDeal
      x-access: [incoming, resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The deal. Only managers can read an ended one.
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
    put:
      operationId: updateDeal
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DealInput' } } }
      responses:
        '200':
          description: The deal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
    delete:
      operationId: deleteDeal
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
components:
  schemas:
    DealKind: { type: string, enum: [shopping, travel] }
    DealInput:
      type: object
      additionalProperties: false
      required: [kind, title, description, price, discountPercent, checkoutUrl, endDate]
      properties:
        kind: { $ref: '#/components/schemas/DealKind' }
        title: { type: string, maxLength: 80, pattern: '\S' }
        description: { type: string, maxLength: 2000 }
        photoUrl: { $ref: '#/components/schemas/MediaURL' }
        price: { type: integer, minimum: 0, maximum: 100000000, description: KRW after the discount. }
        discountPercent: { type: integer, minimum: 0, maximum: 99 }
        checkoutUrl: { type: string, maxLength: 2000, description: An HTTPS address without credentials. }
        endDate: { type: string, format: date, description: The last day of the deal. }
    Deal:
      type: object
      required: [id, kind, title, description, price, discountPercent, checkoutUrl, endDate]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DealKind' }
        title: { type: string }
        description: { type: string }
        photoUrl: { type: string }
        price: { type: integer }
        discountPercent: { type: integer }
        checkoutUrl: { type: string }
        endDate: { type: string, format: date }
    DealPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Deal' } }
        nextCursor: { type: string, nullable: true }
