paths:
  /units:
    get:
      operationId: listUnits
      x-access: [manager]
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/UnitFilter' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Units in address order.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitPage' } } }
  /unit-counts:
    get:
      operationId: getUnitCounts
      x-access: [manager]
      responses:
        '200':
          description: The number of units for each filter.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitCounts' } } }
  /units/{id}:
    get:
      operationId: getUnit
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The unit with its current and incoming household.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitDetail' } } }
    put:
      operationId: updateUnit
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitInput' } } }
      responses: { '204': { description: The unit is updated. } }
  /unit-grids:
    post:
      operationId: generateUnits
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitGridInput' } } }
      responses:
        '200':
          description: The number of units that did not exist before.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitCreationResult' } } }
  /unit-imports:
    post:
      operationId: previewUnitImport
      description: Reads a CSV or XLSX file. The preview can be applied for a day.
      x-access: [manager]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The preview. No unit has changed.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitImport' } } }
  /unit-imports/{id}/application:
    post:
      operationId: applyUnitImport
      description: Applies every row or none. Repeating it changes nothing.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The number of units that did not exist before.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitCreationResult' } } }
  /me/household:
    get:
      operationId: getOwnHousehold
      x-access: [incoming, resident]
      responses:
        '200':
          description: The caller's household.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnHousehold' } } }
  /me/household/move-in-month:
    put:
      operationId: declareMoveInMonth
      description: Refused once the household has a move-in date.
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MoveInMonthInput' } } }
      responses: { '204': { description: The household has a move-in date. } }
components:
  schemas:
    UnitFilter: { type: string, enum: [all, registered, unregistered, inactive] }
    HouseholdStatus: { type: string, enum: [incoming, current] }
    UnitCounts:
      type: object
      required: [all, registered, unregistered, inactive]
      properties:
        all: { type: integer }
        registered: { type: integer }
        unregistered: { type: integer }
        inactive: { type: integer }
    UnitSummary:
      type: object
      required: [id, building, number, active, memberNames]
      properties:
        id: { type: string, format: uuid }
        building: { type: string }
        number: { type: string }
        floor: { type: integer }
        area: { type: number, format: double }
        active: { type: boolean }
        memberNames: { type: array, items: { type: string } }
    UnitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnitSummary' } }
        nextCursor: { type: string, nullable: true }
    UnitDetail:
      type: object
      required: [id, building, number, active, households]
      properties:
        id: { type: string, format: uuid }
        building: { type: string }
        number: { type: string }
        floor: { type: integer }
        lineNumber: { type: integer }
        area: { type: number, format: double }
        active: { type: boolean }
        households: { type: array, items: { $ref: '#/components/schemas/UnitHousehold' } }
    UnitHousehold:
      type: object
      required: [id, status, members, hadMembers]
      properties:
        hadMembers: { type: boolean, description: A membership of the household has ended. }
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/HouseholdStatus' }
        moveInDate: { type: string, format: date }
        moveOutDate: { type: string, format: date }
        members: { type: array, items: { $ref: '#/components/schemas/HouseholdMember' } }
    HouseholdMember:
      type: object
      required: [id, name, relation, relationConfirmed]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string, description: Only for managers. }
        photoUrl: { type: string }
        relation: { $ref: '#/components/schemas/MemberRelation' }
        relationConfirmed: { type: boolean }
        endsAt: { type: string, format: date-time }
    OwnHousehold:
      type: object
      required: [household]
      properties:
        area: { type: number, format: double }
        household: { $ref: '#/components/schemas/UnitHousehold' }
    MoveInMonthInput:
      type: object
      additionalProperties: false
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/Month' }
    UnitInput:
      type: object
      additionalProperties: false
      required: [building, number, active]
      properties:
        building: { type: string, maxLength: 20 }
        number: { type: string, maxLength: 20 }
        floor: { type: integer, minimum: -10, maximum: 200 }
        lineNumber: { type: integer, minimum: 0, maximum: 99 }
        area: { type: number, format: double, minimum: 1, maximum: 2000 }
        active: { type: boolean }
    UnitGridInput:
      type: object
      additionalProperties: false
      required: [buildings, floorCount, lineCount]
      properties:
        buildings: { type: array, minItems: 1, maxItems: 200, items: { type: string, maxLength: 20 } }
        floorCount: { type: integer, minimum: 1, maximum: 99 }
        lineCount: { type: integer, minimum: 1, maximum: 99 }
    UnitCreationResult:
      type: object
      required: [createdCount]
      properties:
        createdCount: { type: integer }
    ImportedUnit:
      type: object
      required: [building, number]
      properties:
        building: { type: string }
        number: { type: string }
        floor: { type: integer }
        area: { type: number, format: double }
        moveInDate: { type: string, format: date }
    UnitImport:
      type: object
      required: [id, fileName, unitCount, newUnitCount, buildingCount, hasOtherSheets, errorCount, errors, units]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        unitCount: { type: integer }
        newUnitCount: { type: integer }
        buildingCount: { type: integer }
        hasOtherSheets: { type: boolean, description: The workbook has further sheets that were not read. }
        errorCount: { type: integer }
        errors: { type: array, description: The first 200 errors., items: { $ref: '#/components/schemas/SpreadsheetProblem' } }
        units: { type: array, description: The first 10 units., items: { $ref: '#/components/schemas/ImportedUnit' } }
