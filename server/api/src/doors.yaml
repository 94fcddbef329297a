paths:
  /doors:
    get:
      operationId: listDoors
      x-access: [resident, guard, manager]
      responses:
        '200':
          description: Entrances that the caller may open, own building first.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorList' } } }
  /doors/{id}/open:
    post:
      operationId: openDoor
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpenInput' } } }
      responses:
        '200':
          description: The logged result.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpening' } } }
components:
  schemas:
    Door:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        building: { type: string, description: Absent for a common door. }
    DoorList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Door' } }
    DoorOpenMethod: { type: string, enum: [auto, manual] }
    DoorOpenResult: { type: string, enum: [opened, failed] }
    DoorOpenInput:
      type: object
      additionalProperties: false
      required: [method]
      properties:
        method: { $ref: '#/components/schemas/DoorOpenMethod' }
    DoorOpening:
      type: object
      required: [result]
      properties:
        result: { $ref: '#/components/schemas/DoorOpenResult' }
        elevatorFloor: { type: integer, description: Present when the elevator confirmed the call. }
