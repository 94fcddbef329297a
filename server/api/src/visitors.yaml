paths:
  /visitor-passes:
    get:
      operationId: listVisitorPasses
      x-access: [resident, guard, manager]
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/VisitorFilter' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A resident gets the household's passes. Staff get those that are valid today or overstaying.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPassPage' } } }
    post:
      operationId: createVisitorPass
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPassInput' } } }
      responses:
        '201':
          description: The pass.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPass' } } }
  /visitor-passes/{id}:
    get:
      operationId: getVisitorPass
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The pass.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPass' } } }
    put:
      operationId: updateVisitorPass
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPassInput' } } }
      responses:
        '200':
          description: The pass.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPass' } } }
    delete:
      operationId: cancelVisitorPass
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: An unused pass is deleted. A used repeating pass loses its remaining days. } }
  /visitor-summary:
    get:
      operationId: getVisitorSummary
      x-access: [resident, guard, manager]
      responses:
        '200':
          description: The counts of the pass list, and a resident's monthly balance and recent visitors.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorSummary' } } }
  /unannounced-visitors:
    post:
      operationId: createUnannouncedVisitor
      x-access: [guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnannouncedVisitorInput' } } }
      responses:
        '201':
          description: A pass from today, or the household's own that covers the stay, with the entry recorded.
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorPass' } } }
components:
  schemas:
    VisitorFilter: { type: string, enum: [all, inside, scheduled, finished, overstay] }
    VisitorStatus: { type: string, enum: [scheduled, inside, done, expired] }
    VisitorRepeat:
      type: object
      additionalProperties: false
      required: [weekdays, until]
      properties:
        weekdays:
          type: array
          description: 0 is Sunday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { type: integer, minimum: 0, maximum: 6 }
        until: { type: string, format: date }
    VisitorPassInput:
      type: object
      description: Has either nights or repeat.
      additionalProperties: false
      required: [plate, visitDate]
      properties:
        plate: { $ref: '#/components/schemas/PlateText' }
        visitDate: { type: string, format: date }
        nights: { type: integer, minimum: 1, maximum: 3 }
        repeat: { $ref: '#/components/schemas/VisitorRepeat' }
        memo: { type: string, maxLength: 60 }
    UnannouncedVisitorInput:
      type: object
      additionalProperties: false
      required: [plate, building, number, nights]
      properties:
        plate: { $ref: '#/components/schemas/PlateText' }
        building: { type: string, maxLength: 30 }
        number: { type: string, maxLength: 30 }
        nights: { type: integer, minimum: 1, maximum: 3 }
        memo: { type: string, maxLength: 60 }
    VisitorPass:
      type: object
      required: [id, plate, memo, unit, visitDate, lastDate, status, unannounced, editable, cancellable]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        memo: { type: string }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        visitDate: { type: string, format: date }
        lastDate: { type: string, format: date, description: The last day of the validity. }
        nights: { type: integer }
        repeat: { $ref: '#/components/schemas/VisitorRepeat' }
        status: { $ref: '#/components/schemas/VisitorStatus' }
        entryAt: { type: string, format: date-time }
        exitAt: { type: string, format: date-time }
        overstaySince: { type: string, format: date-time, description: For staff only. }
        unannounced: { type: boolean }
        editable: { type: boolean }
        cancellable: { type: boolean }
    VisitorPassPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VisitorPass' } }
        nextCursor: { type: string, nullable: true }
    RecentVisitor:
      type: object
      required: [plate, memo, nights]
      properties:
        plate: { type: string }
        memo: { type: string }
        nights: { type: integer }
    VisitorPassBalance:
      type: object
      required: [limit, remaining]
      properties:
        limit: { type: integer }
        remaining: { type: integer }
    VisitorSummary:
      type: object
      required: [counts, recentVisitors]
      properties:
        counts: { type: object, description: Keyed by VisitorFilter., additionalProperties: { type: integer } }
        balance: { $ref: '#/components/schemas/VisitorPassBalance' }
        recentVisitors: { type: array, items: { $ref: '#/components/schemas/RecentVisitor' } }
