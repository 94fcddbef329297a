paths:
  /vehicles:
    get:
      operationId: getOwnHouseholdParking
      x-access: [resident]
      responses:
        '200':
          description: The household's vehicles and fee.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdParking' } } }
    post:
      operationId: createVehicle
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '201':
          description: The vehicle, with the normalised plate.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
  /vehicles/{id}:
    delete:
      operationId: deleteVehicle
      x-access: [resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The registration has ended. } }
  /vehicle-claims:
    get:
      operationId: listVehicleClaims
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Undecided claims, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleClaimPage' } } }
    post:
      operationId: createVehicleClaim
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses: { '204': { description: A manager will decide which household the plate belongs to. } }
  /vehicle-claims/{id}/decision:
    post:
      operationId: decideVehicleClaim
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleClaimDecision' } } }
      responses: { '204': { description: An approval moves the plate to the claiming household. } }
  /parking-settings:
    get:
      operationId: getParkingSettings
      x-access: [manager]
      responses:
        '200':
          description: The complex's parking rules.
          content: { application/json: { schema: { $ref: '#/components/schemas/ParkingSettings' } } }
    put:
      operationId: updateParkingSettings
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ParkingSettings' } } }
      responses: { '204': { description: Saved. } }
  /household-parking:
    get:
      operationId: listHouseholdParking
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: In unit order. Without a search, only households with a vehicle or their own terms.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdParkingPage' } } }
  /household-parking/{id}:
    get:
      operationId: getHouseholdParking
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The household's vehicles and fee.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdParking' } } }
  /household-parking/{id}/vehicles:
    post:
      operationId: createHouseholdVehicle
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '201':
          description: The vehicle.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
  /household-parking/{id}/terms:
    put:
      operationId: setHouseholdParkingTerms
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ParkingTerms' } } }
      responses: { '204': { description: Saved. } }
    delete:
      operationId: deleteHouseholdParkingTerms
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The complex's rules apply again. } }
  /parking-charges:
    get:
      operationId: getParkingCharges
      x-access: [manager]
      parameters: [{ name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }]
      responses:
        '200':
          description: Each household that had a vehicle in the month, at the rates of the month's end.
          content: { application/json: { schema: { $ref: '#/components/schemas/ParkingChargeList' } } }
  /parking-charges/export:
    get:
      operationId: exportParkingCharges
      x-access: [manager]
      parameters: [{ name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }]
      responses:
        '200':
          description: The month's charges as a workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
components:
  schemas:
    PlateText: { type: string, maxLength: 60, description: A licence plate as typed. The server normalises it. }
    VehicleInput:
      type: object
      additionalProperties: false
      required: [plate]
      properties:
        plate: { $ref: '#/components/schemas/PlateText' }
        model: { type: string, maxLength: 40 }
    Vehicle:
      type: object
      required: [id, plate, model, addedAt, monthlyFee]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        model: { type: string }
        addedAt: { type: string, format: date-time }
        monthlyFee: { type: integer, description: What this vehicle adds to the fee of the earlier ones. }
    HouseholdParking:
      type: object
      required: [id, unit, vehicles, claimedPlates, allowance, extraVehicleFee, hasOwnTerms, monthlyFee]
      properties:
        id: { type: string, format: uuid, description: The household. }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        claimedPlates: { type: array, items: { type: string } }
        allowance: { type: integer }
        extraVehicleFee: { type: integer }
        hasOwnTerms: { type: boolean }
        monthlyFee: { type: integer }
        nextMonthlyFee: { type: integer, description: The fee with one more vehicle. Absent at the maximum count. }
    HouseholdParkingSummary:
      type: object
      required: [id, unit, vehicleCount, hasOwnTerms, monthlyFee]
      properties:
        id: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        vehicleCount: { type: integer }
        hasOwnTerms: { type: boolean }
        monthlyFee: { type: integer }
    HouseholdParkingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HouseholdParkingSummary' } }
        nextCursor: { type: string, nullable: true }
    ParkingChargeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          description: vehicleCount is the month's highest simultaneous count.
          items: { $ref: '#/components/schemas/HouseholdParkingSummary' }
    ParkingTerms:
      type: object
      additionalProperties: false
      required: [allowance, extraVehicleFee]
      properties:
        allowance: { type: integer, minimum: 0, maximum: 5 }
        extraVehicleFee: { type: integer, minimum: 0, maximum: 10000000 }
    ParkingSettings:
      type: object
      additionalProperties: false
      required: [allowance, extraVehicleFee, feeTiers]
      properties:
        allowance: { type: integer, minimum: 0, maximum: 5 }
        extraVehicleFee: { type: integer, minimum: 0, maximum: 10000000 }
        feeTiers:
          type: array
          description: The total monthly fee by vehicle count, from one vehicle. When empty, the allowance formula applies.
          maxItems: 10
          items: { type: integer, minimum: 0, maximum: 10000000 }
        maxVehicleCount: { type: integer, minimum: 1, maximum: 20 }
        monthlyPassLimit: { type: integer, minimum: 1, maximum: 300 }
    VehicleClaim:
      type: object
      required: [id, plate, model, claimant, createdAt]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        model: { type: string }
        claimant: { $ref: '#/components/schemas/UnitAddress' }
        holder: { $ref: '#/components/schemas/UnitAddress' }
        createdAt: { type: string, format: date-time }
    VehicleClaimPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VehicleClaim' } }
        nextCursor: { type: string, nullable: true }
    VehicleClaimDecision:
      type: object
      additionalProperties: false
      required: [approved]
      properties:
        approved: { type: boolean }
