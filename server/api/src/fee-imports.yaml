paths:
  /fee-imports:
    post:
      operationId: createFeeImport
      x-access: [manager]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, month, dueDate]
              properties:
                file: { type: string, format: binary }
                month: { $ref: '#/components/schemas/Month' }
                dueDate: { type: string, format: date }
      responses:
        '201':
          description: The preview. Nothing is published yet.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeImport' } } }
  /fee-imports/{id}:
    get:
      operationId: getFeeImport
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The preview, which expires after 24 hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeImport' } } }
    put:
      operationId: updateFeeImport
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeeImportSettings' } } }
      responses:
        '200':
          description: The new preview. The complex remembers each changed role.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeImport' } } }
  /fee-imports/{id}/publication:
    post:
      operationId: publishFeeImport
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeePublicationInput' } } }
      responses:
        '200':
          description: The revision. A repeated request returns it again.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeRevision' } } }
  /fee-months:
    get:
      operationId: listFeeMonths
      x-access: [manager]
      parameters:
        - { name: month, in: query, description: Lists only this month., schema: { $ref: '#/components/schemas/Month' } }
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The published months, highest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeeMonthList' } } }
  /fee-withdrawals:
    post:
      operationId: withdrawFeeMonth
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeeWithdrawalInput' } } }
      responses: { '204': { description: 'The statements, revisions and notifications of the month are deleted.' } }
  /fee-template:
    get:
      operationId: getFeeTemplate
      x-access: [manager]
      responses:
        '200':
          description: An XLSX workbook with one row per unit.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
components:
  schemas:
    FeeColumnRole:
      type: string
      enum: [building, unit, address, charge, subtotal, total, arrears, amountDue, ignored]
    FeeReason: { type: string, maxLength: 200, pattern: '\S' }
    FeeColumn:
      type: object
      required: [label, role, sample]
      properties:
        label: { type: string }
        role: { $ref: '#/components/schemas/FeeColumnRole' }
        sample: { type: string, description: The first non-empty cell. }
    FeeImportSettings:
      type: object
      additionalProperties: false
      required: [roles, excludedRows]
      properties:
        roles: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/FeeColumnRole' } }
        excludedRows: { type: array, maxItems: 30000, items: { type: integer, minimum: 1, maximum: 20000000 } }
    FeeWarning:
      type: object
      required: [code]
      properties:
        code:
          type: string
          enum: [unusualMonth, titleMonth, otherSheets, skippedColumn, possibleSubtotal, missingHouseholds, unusualTotal]
        text: { type: string, description: 'The column label, or the month in the title.' }
        count: { type: integer, description: The number of missing households. }
        units: { type: array, description: At most 20., items: { $ref: '#/components/schemas/UnitAddress' } }
        total: { type: integer, format: int64 }
        previousTotal: { type: integer, format: int64 }
    FeeImport:
      type: object
      required:
        - id
        - month
        - dueDate
        - fileName
        - columns
        - householdCount
        - totalAmount
        - errors
        - errorCount
        - errorRows
        - excludedRows
        - warnings
        - warningCount
        - revisionNumber
        - addedCount
        - correctedCount
        - notifies
        - highestMonth
      properties:
        id: { type: string, format: uuid }
        month: { $ref: '#/components/schemas/Month' }
        dueDate: { type: string, format: date }
        fileName: { type: string }
        columns: { type: array, items: { $ref: '#/components/schemas/FeeColumn' } }
        householdCount: { type: integer, description: The rows that have no error and are not excluded. }
        totalAmount: { type: integer, format: int64 }
        percentTenths:
          type: integer
          format: int64
          description: The change of the households that also have a statement for the previous month.
        errors: { type: array, description: The first 200., items: { $ref: '#/components/schemas/SpreadsheetProblem' } }
        errorCount: { type: integer }
        errorRows: { type: array, description: Every row with an error that can be excluded., items: { type: integer } }
        excludedRows: { type: array, items: { type: integer } }
        warnings: { type: array, description: The first 200., items: { $ref: '#/components/schemas/FeeWarning' } }
        warningCount: { type: integer }
        revisionNumber: { type: integer, description: 1 for a month that is not published yet. }
        addedCount: { type: integer }
        correctedCount: { type: integer }
        notifies: { type: boolean, description: Whether publication notifies any household. Corrections always do. }
        highestMonth: { type: boolean, description: Only the highest month announces new statements. }
    FeePublicationInput:
      description: The figures that the manager has seen. Publication is refused when they no longer hold.
      type: object
      additionalProperties: false
      required: [householdCount, totalAmount]
      properties:
        householdCount: { type: integer, minimum: 0, maximum: 30000 }
        totalAmount: { type: integer, format: int64, minimum: -9000000000000000, maximum: 9000000000000000 }
        reason: { $ref: '#/components/schemas/FeeReason' }
    FeeWithdrawalInput:
      type: object
      additionalProperties: false
      required: [month, reason]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        reason: { $ref: '#/components/schemas/FeeReason' }
    FeeRevision:
      type: object
      required: [number, dueDate, fileName, addedCount, correctedCount, publishedAt]
      properties:
        number: { type: integer }
        dueDate: { type: string, format: date }
        fileName: { type: string }
        reason: { type: string }
        addedCount: { type: integer }
        correctedCount: { type: integer }
        publishedAt: { type: string, format: date-time }
    FeeMonth:
      type: object
      required: [month, householdCount, totalAmount, revisions]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        householdCount: { type: integer }
        totalAmount: { type: integer, format: int64 }
        revisions: { type: array, description: Newest first., items: { $ref: '#/components/schemas/FeeRevision' } }
    FeeMonthList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeeMonth' } }
        nextCursor: { type: string, nullable: true }
