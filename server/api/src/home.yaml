paths:
  /home:
    get:
      operationId: getHome
      x-access: [incoming, resident, guard, manager]
      responses:
        '200':
          description: Everything that Home or the console shows.
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
  /calendar:
    get:
      operationId: getCalendar
      x-access: [applicant, incoming, resident, guard, manager]
      parameters:
        - { name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }
        - name: allKinds
          in: query
          description: Adds the kinds after feeDue, and any future ones. The caller must accept a kind that it does not know.
          schema: { type: boolean }
      responses:
        '200':
          description: The month's entries in date order.
          content: { application/json: { schema: { $ref: '#/components/schemas/CalendarEntryList' } } }
components:
  schemas:
    Home:
      type: object
      required: [notices, doors, queues, unreadLinks]
      properties:
        unreadLinks: { type: array, description: The link of each of the latest 100 unread notifications., items: { type: string } }
        notices: { type: array, items: { $ref: '#/components/schemas/NoticeSummary' } }
        fee: { $ref: '#/components/schemas/FeeSummary' }
        doors: { type: array, items: { $ref: '#/components/schemas/Door' } }
        queues: { type: array, description: Empty for residents., items: { $ref: '#/components/schemas/WorkQueue' } }
        setup: { $ref: '#/components/schemas/ComplexSetup' }
    ComplexSetup:
      type: object
      description: Present for a manager until every step is done.
      required: [hasUnits, hasOfficePhone, hasInvitedResidents]
      properties:
        hasUnits: { type: boolean }
        hasOfficePhone: { type: boolean }
        hasInvitedResidents: { type: boolean, description: A household has an invitation code or a verified member. }
    WorkQueue:
      type: object
      description: Items that wait for staff.
      required: [name, count]
      properties:
        name: { type: string }
        count: { type: integer }
        oldestAt: { type: string, format: date-time }
    CalendarEntry:
      type: object
      required: [id, kind, date, title]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [notice, booking, move, inspection, elevator, ladderTruck, feeDue, voteDeadline, fireInspectionDue, repairVisit, visitor] }
        date: { type: string, format: date }
        title: { type: string, description: Empty when the kind says everything. }
        startAt: { type: string, format: date-time }
        block: { type: string, enum: [am, pm] }
        link: { type: string, description: App route of the subject. }
    CalendarEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CalendarEntry' } }
