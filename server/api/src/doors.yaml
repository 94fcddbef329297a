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
      description: A second automatic opening of the same door by the same user within 30 s is refused with 429.
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpenInput' } } }
      responses:
        '200':
          description: The logged result.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpening' } } }
  /door-devices:
    get:
      operationId: listDoorDevices
      x-access: [manager]
      responses:
        '200':
          description: Every entrance, elevator and intercom of the complex, common ones first.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorDeviceList' } } }
    post:
      operationId: createDoorDevice
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DoorDeviceInput' } } }
      responses:
        '201':
          description: The device.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorDevice' } } }
  /door-devices/{id}:
    put:
      operationId: updateDoorDevice
      description: The kind cannot change.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DoorDeviceInput' } } }
      responses:
        '200':
          description: The device.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorDevice' } } }
  /door-devices/{id}/test:
    post:
      operationId: testDoorDevice
      description: Opens a door, or calls an elevator for floor 1. It also works on a disabled device.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The logged result.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpening' } } }
  /me/access-log:
    get:
      operationId: listOwnAccessLog
      x-access: [resident, guard, manager]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's attempts in this complex, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccessLogPage' } } }
  /access-log:
    get:
      operationId: listAccessLog
      x-access: [manager]
      parameters:
        - { name: doorId, in: query, schema: { type: string, format: uuid } }
        - { name: result, in: query, schema: { $ref: '#/components/schemas/DoorOpenResult' } }
        - { name: method, in: query, schema: { $ref: '#/components/schemas/AccessMethod' } }
        - { name: date, in: query, description: A day in the complex's time zone., schema: { type: string, format: date } }
        - { name: unit, in: query, description: An address such as 101-1203., schema: { type: string, maxLength: 100 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Matching attempts, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AccessLogPage' } } }
components:
  schemas:
    DoorPosition:
      type: object
      additionalProperties: false
      required: [latitude, longitude]
      properties:
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Door:
      type: object
      required: [id, name, rssiThreshold]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        building: { type: string, description: Absent for a common door. }
        beaconId: { type: string, description: The Eddystone-UID in lower-case hexadecimal. }
        rssiThreshold: { type: integer, description: The signal in dBm above which the door is in range. }
        position: { $ref: '#/components/schemas/DoorPosition' }
        elevatorFloor: { type: integer, description: The floor for which an opening calls the elevator. }
    DoorList:
      type: object
      required: [items, complexPositions]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Door' } }
        complexPositions:
          type: array
          description: The position of the complex, then those of all its enabled doors.
          items: { $ref: '#/components/schemas/DoorPosition' }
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
    DoorKind: { type: string, enum: [entrance, elevator, intercom] }
    DoorDeviceInput:
      type: object
      additionalProperties: false
      required: [kind, name, enabled]
      properties:
        kind: { $ref: '#/components/schemas/DoorKind' }
        name: { type: string, maxLength: 40, pattern: '\S' }
        building: { type: string, maxLength: 30, description: Required for an elevator. }
        enabled: { type: boolean }
        beaconId: { type: string, maxLength: 80, description: 'Entrances only. 32 hexadecimal digits; spaces, colons, hyphens and 0x are ignored.' }
        rssiThreshold: { type: integer, minimum: -100, maximum: -30, description: -70 by default. }
        position: { $ref: '#/components/schemas/DoorPosition' }
        lineNumbers:
          type: array
          description: Elevators only. Empty or absent means the whole building.
          maxItems: 30
          items: { type: integer, minimum: 0, maximum: 99 }
    DoorDevice:
      type: object
      required: [id, kind, name, enabled, online, rssiThreshold, lineNumbers, topic]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DoorKind' }
        name: { type: string }
        building: { type: string }
        enabled: { type: boolean }
        online: { type: boolean }
        beaconId: { type: string }
        rssiThreshold: { type: integer }
        position: { $ref: '#/components/schemas/DoorPosition' }
        lineNumbers: { type: array, items: { type: integer } }
        topic: { type: string, description: The MQTT topic prefix. }
    DoorDeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DoorDevice' } }
    AccessMethod: { type: string, enum: [auto, manual, intercom, test] }
    AccessLogEntry:
      type: object
      required: [id, doorName, method, result, at]
      properties:
        id: { type: string, format: uuid }
        doorName: { type: string }
        method: { $ref: '#/components/schemas/AccessMethod' }
        result: { $ref: '#/components/schemas/DoorOpenResult' }
        at: { type: string, format: date-time }
        memberName: { type: string, description: 'For managers only, and absent after account deletion.' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
    AccessLogPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AccessLogEntry' } }
        nextCursor: { type: string, nullable: true }
