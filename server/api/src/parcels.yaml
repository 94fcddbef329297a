paths:
  /parcels:
    get:
      operationId: listParcels
      x-access: [resident, guard, manager]
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/ParcelStatus' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first. Residents get the parcels of their household. Staff can search by unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/ParcelPage' } } }
    post:
      operationId: createParcel
      x-access: [guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ParcelInput' } } }
      responses: { '204': { description: Recorded. A repeated id changes nothing. } }
  /parcels/{id}:
    delete:
      operationId: deleteParcel
      x-access: [guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
  /parcels/{id}/pickup:
    put:
      operationId: recordParcelPickup
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Recorded. A repeated request keeps the first time. } }
components:
  schemas:
    ParcelStatus: { type: string, enum: [held, pickedUp] }
    ParcelKind: { type: string, enum: [box, chilled, registeredMail] }
    ParcelInput:
      type: object
      additionalProperties: false
      required: [id, building, number, kind, storageLocation, memo]
      properties:
        id: { type: string, format: uuid }
        building: { type: string, maxLength: 30, pattern: '\S' }
        number: { type: string, maxLength: 30, pattern: '\S' }
        kind: { $ref: '#/components/schemas/ParcelKind' }
        storageLocation: { type: string, maxLength: 40, pattern: '\S' }
        memo: { type: string, maxLength: 100 }
    Parcel:
      type: object
      required: [id, unit, kind, storageLocation, memo, movedOut, hasMembers, receivedAt]
      properties:
        id: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        kind: { $ref: '#/components/schemas/ParcelKind' }
        storageLocation: { type: string }
        memo: { type: string }
        movedOut: { type: boolean, description: The household has left the unit. }
        hasMembers: { type: boolean, description: Somebody in the household uses the app. Otherwise no notification reached it. }
        receivedAt: { type: string, format: date-time }
        pickedUpAt: { type: string, format: date-time }
    ParcelPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Parcel' } }
        nextCursor: { type: string, nullable: true }
