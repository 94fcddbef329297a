paths:
  /fire-inspections:
    get:
      operationId: listFireInspections
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireInspectionPage' } } }
    post:
      operationId: openFireInspection
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FireInspectionInput' } } }
      responses:
        '201':
          description: The period, open from now until the end of dueDate.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireInspection' } } }
  /fire-inspections/{id}:
    get:
      operationId: getFireInspectionProgress
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The period with its counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireInspectionProgress' } } }
    put:
      operationId: updateFireInspection
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FireInspectionInput' } } }
      responses:
        '200':
          description: The period.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireInspection' } } }
    delete:
      operationId: deleteFireInspection
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. A period with reports is refused. } }
  /fire-inspections/{id}/remaining-units:
    get:
      operationId: listUninspectedUnits
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Active units without a report, in address order.
          content: { application/json: { schema: { $ref: '#/components/schemas/UninspectedUnitPage' } } }
  /fire-inspections/{id}/export:
    get:
      operationId: exportUninspectedUnits
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The remaining units as a workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
  /fire-inspections/{id}/reminders:
    post:
      operationId: remindUninspectedUnits
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Sent. A second reminder on the same day is dropped. } }
  /fire-inspections/{id}/defects:
    get:
      operationId: listFireDefects
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireDefectPage' } } }
  /fire-inspections/{id}/report:
    put:
      operationId: submitFireReport
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FireReportInput' } } }
      responses: { '204': { description: Saved. It replaces the household's earlier answers. } }
  /fire-defects/{id}/repair-request:
    put:
      operationId: requestFireDefectRepair
      x-access: [resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The repair request. A repeated request returns the first one.
          content: { application/json: { schema: { $ref: '#/components/schemas/FireRepairRequest' } } }
  /me/fire-inspection:
    get:
      operationId: getHouseholdFireInspection
      x-access: [resident]
      responses:
        '200':
          description: The latest period and the household's answers.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdFireInspection' } } }
components:
  schemas:
    FireChecklistItem: { type: string, enum: [extinguisher, automaticExtinguisher, kitchenSuppressor, sprinkler, detector, gasAlarm, escapeDevice, refugeSpace] }
    FireCheckResult: { type: string, enum: [ok, defect, absent] }
    FireInspectionInput:
      type: object
      additionalProperties: false
      required: [title, dueDate]
      properties:
        title: { type: string, maxLength: 60, pattern: '\S' }
        dueDate: { type: string, format: date }
    FireInspection:
      type: object
      required: [id, title, dueDate, openedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        dueDate: { type: string, format: date }
        openedAt: { type: string, format: date-time }
    FireInspectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FireInspection' } }
        nextCursor: { type: string, nullable: true }
    FireInspectionProgress:
      type: object
      required: [inspection, unitCount, completedCount, defectCount]
      properties:
        inspection: { $ref: '#/components/schemas/FireInspection' }
        unitCount: { type: integer }
        completedCount: { type: integer }
        defectCount: { type: integer }
    UninspectedUnit:
      type: object
      required: [id, unit, hasMembers]
      properties:
        id: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        hasMembers: { type: boolean }
    UninspectedUnitPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UninspectedUnit' } }
        nextCursor: { type: string, nullable: true }
    FireAnswerInput:
      type: object
      additionalProperties: false
      required: [item, result, note, photoUrls]
      properties:
        item: { $ref: '#/components/schemas/FireChecklistItem' }
        result: { $ref: '#/components/schemas/FireCheckResult' }
        note: { type: string, maxLength: 500, description: Required for a defect. }
        photoUrls: { $ref: '#/components/schemas/MediaURLs' }
    FireReportInput:
      type: object
      additionalProperties: false
      required: [answers]
      properties:
        answers: { type: array, minItems: 8, maxItems: 8, items: { $ref: '#/components/schemas/FireAnswerInput' } }
    FireAnswer:
      type: object
      required: [id, item, result, note, photoUrls, submittedAt]
      properties:
        id: { type: string, format: uuid }
        item: { $ref: '#/components/schemas/FireChecklistItem' }
        result: { $ref: '#/components/schemas/FireCheckResult' }
        note: { type: string }
        photoUrls: { type: array, items: { type: string } }
        complaintId: { type: string, format: uuid }
        submittedAt: { type: string, format: date-time }
    FireDefect:
      type: object
      required: [unit, answer]
      properties:
        unit: { $ref: '#/components/schemas/UnitAddress' }
        answer: { $ref: '#/components/schemas/FireAnswer' }
    FireDefectPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FireDefect' } }
        nextCursor: { type: string, nullable: true }
    FireRepairRequest:
      type: object
      required: [complaintId]
      properties:
        complaintId: { type: string, format: uuid }
    HouseholdFireInspection:
      type: object
      required: [answers]
      properties:
        inspection: { $ref: '#/components/schemas/FireInspection' }
        answers: { type: array, description: Empty until the household submits., items: { $ref: '#/components/schemas/FireAnswer' } }
