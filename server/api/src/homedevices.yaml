paths:
  /home-devices:
    get:
      operationId: listHomeDevices
      x-access: [resident]
      responses:
        '200':
          description: The devices of the caller's unit, by room.
          content: { application/json: { schema: { $ref: '#/components/schemas/HomeDeviceList' } } }
  /home-devices/{id}/command:
    put:
      operationId: commandHomeDevice
      description: Replaces any pending command. It fails unless the device confirms it within 10 s.
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HomeDeviceCommand' } } }
      responses:
        '200':
          description: The device after the command was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/HomeDevice' } } }
  /home-device-shutdowns:
    post:
      operationId: turnOffHomeDevices
      description: Sends an off command to every online device that is on or has a pending command.
      x-access: [resident]
      responses:
        '200':
          description: Every device of the unit. Its commandState and online give its result.
          content: { application/json: { schema: { $ref: '#/components/schemas/HomeDeviceList' } } }
  /provisioned-devices:
    get:
      operationId: listProvisionedDevices
      x-access: [manager]
      parameters:
        - { name: unit, in: query, required: true, description: An address such as 101-1203., schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The devices of one unit, without their state. Empty for an unknown address.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProvisionedDeviceList' } } }
    post:
      operationId: provisionHomeDevices
      description: A unit keeps a device that has the same room and name, so a repeated request adds nothing.
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceProvisionInput' } } }
      responses:
        '200':
          description: What was added.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceProvisionResult' } } }
  /provisioned-devices/{id}:
    delete:
      operationId: deleteProvisionedDevice
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
  /provisioned-device-groups:
    get:
      operationId: listProvisionedDeviceGroups
      x-access: [manager]
      responses:
        '200':
          description: The devices of the complex, grouped by room, name and type.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProvisionedDeviceGroupList' } } }
  /provisioned-device-groups/{id}:
    delete:
      operationId: deleteProvisionedDeviceGroup
      description: Deletes the group's device from every unit.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
  /provisioned-device-export:
    get:
      operationId: exportProvisionedDevices
      x-access: [manager]
      responses:
        '200':
          description: Every device with its unit and MQTT topic, for the installer.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
components:
  schemas:
    HomeDeviceType: { type: string, enum: [light, aircon, heating, plug] }
    HomeDeviceCommandState: { type: string, enum: [idle, pending, failed] }
    HomeDeviceCommand:
      type: object
      additionalProperties: false
      required: ['on']
      properties:
        'on': { type: boolean }
        setpoint: { type: integer, minimum: 0, maximum: 100, description: Degrees Celsius within the device's setpointRange. }
    HomeDevicePendingCommand:
      type: object
      required: ['on', remainingMs]
      properties:
        'on': { type: boolean }
        setpoint: { type: integer }
        remainingMs: { type: integer, description: The time until the command fails. }
    HomeDeviceSetpointRange:
      type: object
      required: [min, max]
      properties:
        min: { type: integer }
        max: { type: integer }
    HomeDevice:
      type: object
      required: [id, room, name, type, online, 'on', commandState]
      properties:
        id: { type: string, format: uuid }
        room: { type: string }
        name: { type: string }
        type: { $ref: '#/components/schemas/HomeDeviceType' }
        online: { type: boolean }
        'on': { type: boolean, description: As last reported by the device. }
        setpoint: { type: number, format: double, description: As last reported by the device. }
        setpointRange: { $ref: '#/components/schemas/HomeDeviceSetpointRange' }
        commandState: { $ref: '#/components/schemas/HomeDeviceCommandState' }
        pendingCommand: { $ref: '#/components/schemas/HomeDevicePendingCommand' }
    HomeDeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HomeDevice' } }
    HomeDeviceDefinition:
      type: object
      additionalProperties: false
      required: [room, name, type]
      properties:
        room: { type: string, maxLength: 20, pattern: '\S' }
        name: { type: string, maxLength: 30, pattern: '\S' }
        type: { $ref: '#/components/schemas/HomeDeviceType' }
    DeviceProvisionInput:
      type: object
      additionalProperties: false
      required: [buildings, devices]
      properties:
        buildings: { type: array, description: Empty means the whole complex., maxItems: 200, items: { type: string, maxLength: 30 } }
        number: { type: string, maxLength: 30, description: Selects one unit. It needs exactly one building. }
        devices: { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/HomeDeviceDefinition' } }
    DeviceProvisionResult:
      type: object
      required: [unitCount, createdCount]
      properties:
        unitCount: { type: integer }
        createdCount: { type: integer }
    ProvisionedDevice:
      type: object
      required: [id, room, name, type, topic]
      properties:
        id: { type: string, format: uuid }
        room: { type: string }
        name: { type: string }
        type: { $ref: '#/components/schemas/HomeDeviceType' }
        topic: { type: string, description: The MQTT topic prefix. }
    ProvisionedDeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProvisionedDevice' } }
    ProvisionedDeviceGroup:
      type: object
      required: [id, room, name, type, unitCount]
      properties:
        id: { type: string, format: uuid, description: The id of one device of the group. }
        room: { type: string }
        name: { type: string }
        type: { $ref: '#/components/schemas/HomeDeviceType' }
        unitCount: { type: integer }
    ProvisionedDeviceGroupList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProvisionedDeviceGroup' } }
