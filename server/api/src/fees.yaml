paths:
  /fee-statements:
    get:
      operationId: getFeeHistory
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The statements of the caller's household.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeHistory' } } }
  /fee-certificate:
    get:
      operationId: getOwnRepairReserveCertificate
      x-access: [resident]
      responses:
        '200':
          description: The repair reserve billed to the caller's household.
          content: { application/json: { schema: { $ref: '#/components/schemas/RepairReserveCertificate' } } }
  /fee-certificates/{id}:
    get:
      operationId: getRepairReserveCertificate
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The repair reserve billed to the household with this id, also after its move-out.
          content: { application/json: { schema: { $ref: '#/components/schemas/RepairReserveCertificate' } } }
  /unit-fees:
    get:
      operationId: getUnitFees
      x-access: [manager]
      parameters:
        - { name: building, in: query, required: true, schema: { type: string, maxLength: 30 } }
        - { name: number, in: query, required: true, schema: { type: string, maxLength: 30 } }
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The statements of a unit, and the households that occupied it.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitFees' } } }
components:
  parameters:
    FeeMonthLimit:
      { name: limit, in: query, description: Every month by default., schema: { type: integer, minimum: 1, maximum: 100 } }
  schemas:
    FeeSummary:
      type: object
      required: [month, total, dueDate, corrected]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        total: { type: integer, format: int64 }
        dueDate: { type: string, format: date }
        corrected: { type: boolean }
        difference:
          { type: integer, format: int64, description: Absent without a statement for the previous calendar month. }
        percentTenths:
          type: integer
          format: int64
          description: 150 is +15.0%. Absent also when the previous total is zero or negative.
    FeeLine:
      type: object
      required: [label, amount]
      properties:
        label: { type: string }
        amount: { type: integer, format: int64 }
        difference: { type: integer, format: int64 }
    FeeStatement:
      type: object
      required: [summary, lines, moveInMonth]
      properties:
        summary: { $ref: '#/components/schemas/FeeSummary' }
        lines:
          type: array
          description: Largest first. A zero line appears only when it was not zero in the previous month.
          items: { $ref: '#/components/schemas/FeeLine' }
        moveInMonth: { type: boolean, description: The arrears and the amount due are hidden in this month. }
        correctionReason: { type: string }
        arrears: { type: integer, format: int64 }
        amountDue: { type: integer, format: int64 }
        areaAverage: { type: integer, format: int64 }
        lastYearTotal: { type: integer, format: int64 }
    FeeBankAccount:
      type: object
      required: [bankName, number, holder]
      properties:
        bankName: { type: string }
        number: { type: string }
        holder: { type: string }
    FeeHistory:
      type: object
      required: [statements, nextCursor]
      properties:
        statements: { type: array, description: Highest month first., items: { $ref: '#/components/schemas/FeeStatement' } }
        nextCursor: { type: string, nullable: true }
        bankAccount: { $ref: '#/components/schemas/FeeBankAccount' }
    FeeHousehold:
      type: object
      required: [id, current]
      properties:
        id: { type: string, format: uuid }
        current: { type: boolean }
        moveInDate: { type: string, format: date }
        moveOutDate: { type: string, format: date }
    UnitFees:
      type: object
      required: [unit, statements, nextCursor, households]
      properties:
        unit: { $ref: '#/components/schemas/UnitAddress' }
        statements: { type: array, description: Highest month first., items: { $ref: '#/components/schemas/FeeStatement' } }
        nextCursor: { type: string, nullable: true }
        households: { type: array, items: { $ref: '#/components/schemas/FeeHousehold' } }
    RepairReserveMonth:
      type: object
      required: [month, amount, partial]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        amount: { type: integer, format: int64, description: The amount billed for the whole month. }
        partial: { type: boolean, description: The household moved in or out during the month. }
    RepairReserveCertificate:
      type: object
      required: [complexName, complexAddress, officePhone, unit, memberNames, months, total, issueDate]
      properties:
        complexName: { type: string }
        complexAddress: { type: string }
        officePhone: { type: string }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        memberNames: { type: array, items: { type: string } }
        months: { type: array, items: { $ref: '#/components/schemas/RepairReserveMonth' } }
        total: { type: integer, format: int64 }
        issueDate: { type: string, format: date }
