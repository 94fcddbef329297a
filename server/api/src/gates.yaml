paths:
  /gate-events:
    get:
      operationId: listGateEvents
      x-access: [resident, guard, manager]
      parameters:
        - { name: plate, in: query, schema: { $ref: '#/components/schemas/PlateText' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first. A resident gets only events inside the household's registrations and passes.
          content: { application/json: { schema: { $ref: '#/components/schemas/GateEventPage' } } }
    post:
      operationId: createGateEvent
      x-access: [device]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CameraEventInput' } } }
      responses: { '204': { description: Stored now or earlier. } }
  /manual-gate-events:
    post:
      operationId: createManualGateEvent
      x-access: [guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ManualGateEventInput' } } }
      responses: { '204': { description: Stored with the current time. } }
  /gate-cameras:
    get:
      operationId: listGateCameras
      x-access: [manager]
      responses:
        '200':
          description: The complex's cameras.
          content: { application/json: { schema: { $ref: '#/components/schemas/GateCameraList' } } }
    post:
      operationId: createGateCamera
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GateCameraInput' } } }
      responses:
        '201':
          description: The camera's secret, which is shown only once.
          content: { application/json: { schema: { $ref: '#/components/schemas/GateCameraSecret' } } }
  /gate-cameras/{id}:
    delete:
      operationId: deleteGateCamera
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The secret is revoked. The events remain. } }
  /gate-cameras/{id}/secret:
    post:
      operationId: rotateGateCameraSecret
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: A new secret. The previous one is revoked.
          content: { application/json: { schema: { $ref: '#/components/schemas/GateCameraSecret' } } }
  /plate-checks:
    post:
      operationId: checkPlate
      x-access: [resident, guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlateInput' } } }
      responses:
        '200':
          description: The result. Only staff get details.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlateCheck' } } }
  /plate-candidates:
    get:
      operationId: listPlateCandidates
      x-access: [guard, manager]
      parameters: [{ name: digits, in: query, required: true, schema: { type: string, pattern: '^[0-9]{3,4}$' } }]
      responses:
        '200':
          description: Known plates that contain the digits.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlateCandidateList' } } }
  /move-car-requests:
    post:
      operationId: createMoveCarRequest
      x-access: [resident, guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlateInput' } } }
      responses: { '204': { description: The household of the vehicle or pass was notified. } }
components:
  schemas:
    GateDirection: { type: string, enum: [entry, exit] }
    CameraEventInput:
      type: object
      additionalProperties: false
      required: [eventId, plate, occurredAt]
      properties:
        eventId: { type: string, minLength: 1, maxLength: 100 }
        plate: { $ref: '#/components/schemas/PlateText' }
        occurredAt: { type: string, format: date-time }
    ManualGateEventInput:
      type: object
      additionalProperties: false
      required: [plate, direction]
      properties:
        plate: { $ref: '#/components/schemas/PlateText' }
        direction: { $ref: '#/components/schemas/GateDirection' }
    GateEvent:
      type: object
      required: [id, plate, direction, occurredAt]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string, description: Empty when the camera could not read it. }
        direction: { $ref: '#/components/schemas/GateDirection' }
        occurredAt: { type: string, format: date-time }
        cameraName: { type: string, description: Absent for a manual record. }
    GateEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GateEvent' } }
        nextCursor: { type: string, nullable: true }
    GateCameraInput:
      type: object
      additionalProperties: false
      required: [name, direction]
      properties:
        name: { type: string, maxLength: 40, pattern: '\S' }
        direction: { $ref: '#/components/schemas/GateDirection' }
    GateCamera:
      type: object
      required: [id, name, direction]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        direction: { $ref: '#/components/schemas/GateDirection' }
        lastEventAt: { type: string, format: date-time }
    GateCameraList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GateCamera' } }
    GateCameraSecret:
      type: object
      required: [id, secret]
      properties:
        id: { type: string, format: uuid }
        secret: { type: string }
    PlateInput:
      type: object
      additionalProperties: false
      required: [plate]
      properties:
        plate: { $ref: '#/components/schemas/PlateText' }
    PlateCheckResult: { type: string, enum: [registered, visitor, unknown] }
    PlateCheck:
      type: object
      required: [result, plate]
      properties:
        result: { $ref: '#/components/schemas/PlateCheckResult' }
        plate: { type: string, description: The normalised input. }
        details: { $ref: '#/components/schemas/PlateCheckDetails' }
    PlateCheckDetails:
      type: object
      required: [passes, earlierUnknownTimes]
      properties:
        owner: { $ref: '#/components/schemas/VehicleOwner' }
        passes:
          type: array
          description: Passes that are valid now, also when the car has left, and overstaying ones.
          items: { $ref: '#/components/schemas/VisitorPass' }
        earlierUnknownTimes:
          type: array
          description: The first unknown result of each day, newest first.
          items: { type: string, format: date-time }
    VehicleOwner:
      type: object
      required: [householdId, unit, model]
      properties:
        householdId: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        model: { type: string }
    PlateCandidateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
