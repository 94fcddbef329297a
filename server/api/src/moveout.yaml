paths:
  /me/move-out:
    post:
      operationId: endOwnMembership
      x-access: [incoming, resident]
      responses: { '204': { description: The caller's membership has ended. The household continues. } }
  /members/{id}/move-out:
    post:
      operationId: moveOutMember
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MoveOutInput' } } }
      responses: { '204': { description: The membership has ended or its end is scheduled. } }
    delete:
      operationId: cancelMemberMoveOut
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The membership lasts as long as its household. } }
  /households/{id}/move-out:
    post:
      operationId: moveOutHousehold
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MoveOutInput' } } }
      responses: { '204': { description: The household has ended or its end is scheduled. } }
    delete:
      operationId: cancelHouseholdMoveOut
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The household has no move-out date. } }
  /households/{id}/transfer:
    post:
      operationId: transferHousehold
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdTransferInput' } } }
      responses: { '204': { description: The members and their records are in the other unit. } }
  /staff/{id}:
    delete:
      operationId: removeStaffMember
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The membership has ended. } }
  /households/{id}/move-in-date:
    put:
      operationId: changeMoveInDate
      description: Corrects the date of a current household, or reschedules an incoming one.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MoveInDateInput' } } }
      responses: { '204': { description: The date is changed. } }
components:
  schemas:
    MoveOutInput:
      type: object
      additionalProperties: false
      properties:
        date:
          type: string
          format: date
          description: Access ends when this date begins. From today to 366 days ahead; today by default.
    HouseholdTransferInput:
      type: object
      additionalProperties: false
      required: [building, number]
      properties:
        building: { type: string, maxLength: 20 }
        number: { type: string, maxLength: 20 }
    MoveInDateInput:
      type: object
      additionalProperties: false
      required: [date]
      properties:
        date: { type: string, format: date }
