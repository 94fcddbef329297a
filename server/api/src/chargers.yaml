paths:
  /charger-stations:
    get:
      operationId: listChargerStations
      x-access: [incoming, resident, guard, manager]
      responses:
        '200':
          description: Up to 100 stations within about 5 km of the complex, nearest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChargerStationList' } } }
  /charger-districts:
    get:
      operationId: listChargerDistricts
      x-access: [manager]
      responses:
        '200':
          description: The districts that are polled for the complex.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChargerDistrictList' } } }
    put:
      operationId: replaceChargerDistricts
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChargerDistrictsInput' } } }
      responses: { '204': { description: Saved. } }
components:
  schemas:
    ChargerConnector: { type: string, enum: [dcCombo, acSlow, chademo, ac3, nacs, dcComboSlow, busCombo] }
    ChargerStatus: { type: string, enum: [available, inUse, offline, unknown] }
    Charger:
      type: object
      required: [id, connectors, status, restricted]
      properties:
        id: { type: string }
        connectors: { type: array, items: { $ref: '#/components/schemas/ChargerConnector' } }
        status: { $ref: '#/components/schemas/ChargerStatus' }
        outputKilowatts: { type: integer }
        restricted: { type: boolean }
    ChargerStation:
      type: object
      required: [id, name, address, latitude, longitude, hours, operator, operatorPhone, restriction, freeParking, updatedAt, chargers]
      properties:
        id: { type: string }
        name: { type: string }
        address: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        hours: { type: string }
        operator: { type: string }
        operatorPhone: { type: string }
        restriction: { type: string, description: Who may use the restricted chargers. }
        freeParking: { type: boolean }
        updatedAt: { type: string, format: date-time, description: The last successful synchronisation. }
        chargers: { type: array, items: { $ref: '#/components/schemas/Charger' } }
    ChargerStationList:
      type: object
      required: [feedState, items]
      properties:
        feedState: { type: string, enum: [unavailable, noDistrict, pending, ready] }
        items: { type: array, items: { $ref: '#/components/schemas/ChargerStation' } }
    ChargerDistrict:
      type: object
      required: [code, stationCount]
      properties:
        code: { type: string }
        stationCount: { type: integer }
        updatedAt: { type: string, format: date-time }
    ChargerDistrictList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChargerDistrict' } }
    ChargerDistrictsInput:
      type: object
      additionalProperties: false
      required: [codes]
      properties:
        codes: { type: array, maxItems: 3, uniqueItems: true, items: { type: string, pattern: '^[0-9]{5}$' } }
