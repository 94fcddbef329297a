paths:
  /slot-availability:
    get:
      operationId: getSlotAvailability
      x-access: [incoming, resident]
      parameters:
        - { name: month, in: query, required: true, schema: { $ref: '#/components/schemas/Month' } }
      responses:
        '200':
          description: The bookable dates of the month, for the caller's building.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotAvailability' } } }
  /slot-bookings:
    get:
      operationId: listSlotBookings
      x-access: [incoming, resident]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The household's requests, latest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotBookingPage' } } }
    post:
      operationId: requestSlotBooking
      x-access: [incoming, resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SlotBookingInput' } } }
      responses:
        '201':
          description: The pending request.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotBooking' } } }
  /slot-bookings/{id}/cancellation:
    post:
      operationId: cancelSlotBooking
      x-access: [incoming, resident]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Cancelled.
  /slot-bookings/{id}/approval:
    post:
      operationId: approveSlotBooking
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Approved.
  /slot-bookings/{id}/rejection:
    post:
      operationId: rejectSlotBooking
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingReasonInput' } } }
      responses:
        '204':
          description: Rejected. This also withdraws an approval.
  /slot-queue:
    get:
      operationId: listSlotQueue
      x-access: [manager]
      parameters:
        - { name: status, in: query, required: true, schema: { type: string, enum: [pending, approved, rejected] } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Requests from today on, earliest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotQueuePage' } } }
  /slot-settings:
    get:
      operationId: getSlotSettings
      x-access: [manager]
      responses:
        '200':
          description: The settings, without past dates.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotSettings' } } }
    put:
      operationId: updateSlotSettings
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SlotSettings' } } }
      responses:
        '204':
          description: Saved. Approved requests stay approved.
components:
  schemas:
    SlotKind:
      type: string
      enum: [move, inspection]
    SlotBlock:
      type: string
      enum: [am, pm]
    SlotBookingStatus:
      type: string
      description: A pending request is expired once its date has passed.
      enum: [pending, approved, rejected, cancelled, expired]
    SlotBookingInput:
      type: object
      additionalProperties: false
      required: [kind, date, block, ladderTruck, elevator]
      properties:
        kind: { $ref: '#/components/schemas/SlotKind' }
        date: { type: string, format: date }
        block: { $ref: '#/components/schemas/SlotBlock' }
        ladderTruck: { type: boolean }
        elevator: { type: boolean }
        memo: { type: string, maxLength: 300 }
    SlotBooking:
      type: object
      required: [id, kind, date, block, ladderTruck, elevator, memo, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SlotKind' }
        date: { type: string, format: date }
        block: { $ref: '#/components/schemas/SlotBlock' }
        ladderTruck: { type: boolean }
        elevator: { type: boolean }
        memo: { type: string }
        status: { $ref: '#/components/schemas/SlotBookingStatus' }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    SlotBookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SlotBooking' } }
        nextCursor: { type: string, nullable: true }
    SlotQueueItem:
      type: object
      required: [id, booking, unit, competingCount]
      properties:
        id: { type: string, format: uuid }
        booking: { $ref: '#/components/schemas/SlotBooking' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        contactName: { type: string }
        contactPhone: { type: string }
        conflict: { type: string, description: What prevents an approval., enum: [blocked, taken] }
        competingCount: { type: integer, description: Other pending requests for the same slot. }
    SlotQueuePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SlotQueueItem' } }
        nextCursor: { type: string, nullable: true }
    SlotDay:
      type: object
      description: The free blocks of one date for each kind.
      required: [date, move, inspection]
      properties:
        date: { type: string, format: date }
        move: { type: array, items: { $ref: '#/components/schemas/SlotBlock' } }
        inspection: { type: array, items: { $ref: '#/components/schemas/SlotBlock' } }
    SlotAvailability:
      type: object
      required: [earliestDate, latestDate, days]
      properties:
        earliestDate: { type: string, format: date }
        latestDate: { type: string, format: date }
        days: { type: array, items: { $ref: '#/components/schemas/SlotDay' } }
    SlotSettings:
      type: object
      additionalProperties: false
      required: [inspectionsPerBlock, blockedDates]
      properties:
        inspectionsPerBlock: { type: integer, minimum: 0, maximum: 500 }
        blockedDates: { type: array, maxItems: 366, items: { type: string, format: date } }
