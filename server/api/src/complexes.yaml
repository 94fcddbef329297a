paths:
  /complexes:
    get:
      operationId: searchComplexes
      description: Matches the name or address, ignoring spaces and letter case. Returns at most 30 complexes.
      x-access: [user]
      parameters: [$ref: '#/components/parameters/Search']
      responses:
        '200':
          description: Matching complexes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexList' } } }
  /complexes/{id}/buildings:
    get:
      operationId: listBuildings
      x-access: [user]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: Buildings with an active unit, in numeric order.
          content: { application/json: { schema: { $ref: '#/components/schemas/BuildingList' } } }
  /complex-settings:
    get:
      operationId: getComplexSettings
      x-access: [applicant, incoming, resident, guard, manager]
      responses:
        '200':
          description: The settings. The bank account is empty for applicants.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplexSettings' } } }
    put:
      operationId: updateComplexSettings
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplexSettings' } } }
      responses: { '204': { description: The settings are saved. } }
components:
  schemas:
    Complex:
      type: object
      required: [id, name, address, latitude, longitude, timezone]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        timezone: { type: string }
    ComplexList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Complex' } }
    BuildingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    ComplexSettings:
      type: object
      additionalProperties: false
      required: [officePhone, officeOpensAt, officeClosesAt, officeWeekdays, bankName, bankAccountNumber, bankAccountHolder]
      properties:
        officePhone: { type: string, pattern: '^(\+?[0-9][0-9 -]{6,18}[0-9])?$' }
        officeOpensAt: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        officeClosesAt: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        officeWeekdays: { type: array, description: 0 is Sunday., minItems: 1, maxItems: 7, uniqueItems: true, items: { type: integer, minimum: 0, maximum: 6 } }
        bankName: { type: string, maxLength: 40 }
        bankAccountNumber: { type: string, pattern: '^([0-9][0-9 -]{5,28}[0-9])?$' }
        bankAccountHolder: { type: string, maxLength: 60 }
