paths:
  /places:
    get:
      operationId: listPlaces
      x-access: [incoming, resident, manager]
      parameters:
        - { name: category, in: query, required: true, schema: { $ref: '#/components/schemas/PlaceCategory' } }
      responses:
        '200':
          description: Every place of the category by name, so that the app can sort by a position that it does not send.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceList' } } }
    post:
      operationId: createPlace
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlaceInput' } } }
      responses:
        '201':
          description: The place.
          content: { application/json: { schema: { $ref: '#/components/schemas/Place' } } }
  /places/{id}:
    get:
      operationId: getPlace
      x-access: [incoming, resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The place with its coupons.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceDetail' } } }
    put:
      operationId: updatePlace
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlaceInput' } } }
      responses:
        '200':
          description: The place.
          content: { application/json: { schema: { $ref: '#/components/schemas/Place' } } }
    delete:
      operationId: deletePlace
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted with its coupons. } }
  /place-imports:
    post:
      operationId: previewPlaceImport
      x-access: [manager]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, category]
              properties:
                file: { type: string, format: binary }
                category: { $ref: '#/components/schemas/PlaceCategory' }
      responses:
        '201':
          description: What the file would change. No place is changed yet.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlaceImport' } } }
  /place-imports/{id}/confirmation:
    post:
      operationId: confirmPlaceImport
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Imported. } }
components:
  schemas:
    PlaceCategory: { type: string, enum: [hospital, academy, shop] }
    PlaceInput:
      type: object
      additionalProperties: false
      required: [category, name, specialty, address, phone, hours]
      properties:
        category: { $ref: '#/components/schemas/PlaceCategory' }
        name: { type: string, maxLength: 100, pattern: '\S' }
        specialty: { type: string, maxLength: 60 }
        address: { type: string, maxLength: 200, pattern: '\S' }
        phone: { type: string, pattern: '^(\+?[0-9][0-9 -]{5,17}[0-9])?$' }
        hours: { type: string, maxLength: 300 }
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Place:
      type: object
      required: [id, category, name, specialty, address, phone, hours]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/PlaceCategory' }
        name: { type: string }
        specialty: { type: string }
        address: { type: string }
        phone: { type: string }
        hours: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
    PlaceSummary:
      type: object
      required: [id, name, specialty, address, hasCoupon]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        specialty: { type: string }
        address: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        hasCoupon: { type: boolean }
    PlaceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PlaceSummary' } }
    PlaceDetail:
      type: object
      required: [place, coupons]
      properties:
        place: { $ref: '#/components/schemas/Place' }
        coupons: { type: array, items: { $ref: '#/components/schemas/Coupon' } }
    PlaceImportDuplicate:
      type: object
      required: [row, firstRow, name]
      properties:
        row: { type: integer }
        firstRow: { type: integer }
        name: { type: string }
    PlaceImport:
      type: object
      required: [id, rowCount, newCount, updatedCount, duplicateCount, invalidCount, unlocatedCount, hasOtherSheets, samples, duplicates, errors]
      properties:
        id: { type: string, format: uuid }
        rowCount: { type: integer, description: 'The sum of newCount, updatedCount, duplicateCount and invalidCount.' }
        newCount: { type: integer }
        updatedCount: { type: integer }
        duplicateCount: { type: integer }
        invalidCount: { type: integer }
        unlocatedCount: { type: integer, description: Places without coordinates. }
        hasOtherSheets: { type: boolean, description: The workbook has further sheets that were not read. }
        samples: { type: array, items: { $ref: '#/components/schemas/PlaceInput' } }
        duplicates: { type: array, description: The first 100., items: { $ref: '#/components/schemas/PlaceImportDuplicate' } }
        errors: { type: array, description: The first problem of each of the first 100 invalid rows., items: { $ref: '#/components/schemas/SpreadsheetProblem' } }
