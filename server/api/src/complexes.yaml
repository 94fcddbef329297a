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
