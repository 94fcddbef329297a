paths:
  /facilities:
    get:
      operationId: listFacilities
      x-access: [resident, manager]
      responses:
        '200':
          description: Every programme of the complex, by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilityList' } } }
    post:
      operationId: createFacility
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityInput' } } }
      responses:
        '201':
          description: The programme.
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
  /facilities/{id}:
    get:
      operationId: getFacility
      x-access: [resident, manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The programme.
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
    put:
      operationId: updateFacility
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FacilityInput' } } }
      responses:
        '200':
          description: The programme.
          content: { application/json: { schema: { $ref: '#/components/schemas/Facility' } } }
    delete:
      operationId: deleteFacility
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Removed. Booking history remains.
  /facilities/{id}/sessions:
    get:
      operationId: listFacilitySessions
      x-access: [resident, manager]
      parameters:
        - $ref: '#/components/parameters/ID'
        - { name: firstDate, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The sessions of the seven days from firstDate, in time order.
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilitySessionList' } } }
    post:
      operationId: createFacilitySessions
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionSeriesInput' } } }
      responses:
        '201':
          description: Past start times and overlaps with existing sessions are skipped.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionSeriesResult' } } }
  /sessions/{id}:
    get:
      operationId: getSessionRoster
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The session with its attendees and waiting list.
          content: { application/json: { schema: { $ref: '#/components/schemas/SessionRoster' } } }
  /sessions/{id}/capacity:
    put:
      operationId: setSessionCapacity
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionCapacityInput' } } }
      responses:
        '204':
          description: Changed. Added seats go to the waiting list first.
  /sessions/{id}/cancellation:
    post:
      operationId: cancelFacilitySession
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingReasonInput' } } }
      responses:
        '204':
          description: Cancelled with all its bookings.
  /sessions/{id}/bookings:
    post:
      operationId: bookSession
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '201':
          description: The booking, which is the same for a repeated request. A full session answers 409 "Full".
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingReceipt' } } }
  /sessions/{id}/waitlist:
    post:
      operationId: joinSessionWaitlist
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '201':
          description: The waiting entry, or a booking if a seat is free.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingReceipt' } } }
  /sessions/{id}/office-bookings:
    post:
      operationId: bookSessionForHousehold
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OfficeBookingInput' } } }
      responses:
        '201':
          description: The booking of the household.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingReceipt' } } }
  /bookings:
    get:
      operationId: listFacilityBookings
      x-access: [resident]
      parameters:
        - { name: period, in: query, required: true, schema: { type: string, enum: [upcoming, past] } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's bookings and the office's bookings for the household, nearest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FacilityBookingPage' } } }
  /bookings/{id}/cancellation:
    post:
      operationId: cancelFacilityBooking
      x-access: [resident, manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Cancelled. The first waiting person gets the seat.
  /bookings/{id}/attendance:
    put:
      operationId: setBookingAttendance
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingAttendanceInput' } } }
      responses:
        '204':
          description: Recorded.
components:
  schemas:
    FacilityInput:
      type: object
      additionalProperties: false
      required: [name, location, description, opensDaysBefore, opensAtTime]
      properties:
        name: { type: string, maxLength: 40, pattern: '\S' }
        location: { type: string, maxLength: 60 }
        description: { type: string, maxLength: 2000 }
        photoUrl: { $ref: '#/components/schemas/MediaURL' }
        opensDaysBefore: { type: integer, minimum: 0, maximum: 90 }
        opensAtTime: { $ref: '#/components/schemas/SessionClockTime' }
        weeklyLimit: { type: integer, minimum: 1, maximum: 50 }
    SessionClockTime: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Facility:
      type: object
      required: [id, name, location, description, opensDaysBefore, opensAtTime]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        location: { type: string }
        description: { type: string }
        photoUrl: { type: string }
        opensDaysBefore: { type: integer }
        opensAtTime: { type: string }
        weeklyLimit: { type: integer, description: Bookings per household from Sunday to Saturday. }
        nextSessionAt: { type: string, format: date-time }
    FacilityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Facility' } }
    SessionSeriesInput:
      type: object
      additionalProperties: false
      required: [firstDate, lastDate, weekdays, startTime, durationMinutes, capacity]
      properties:
        firstDate: { type: string, format: date }
        lastDate: { type: string, format: date }
        weekdays: { type: array, description: 0 is Sunday., minItems: 1, maxItems: 7, items: { type: integer, minimum: 0, maximum: 6 } }
        startTime: { $ref: '#/components/schemas/SessionClockTime' }
        durationMinutes: { type: integer, minimum: 10, maximum: 720 }
        capacity: { type: integer, minimum: 1, maximum: 1000 }
    SessionSeriesResult:
      type: object
      required: [createdCount, skippedCount]
      properties:
        createdCount: { type: integer }
        skippedCount: { type: integer }
    SessionCapacityInput:
      type: object
      additionalProperties: false
      required: [capacity]
      properties:
        capacity: { type: integer, minimum: 1, maximum: 1000 }
    BookingReasonInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 300, pattern: '\S' }
    OfficeBookingInput:
      type: object
      additionalProperties: false
      required: [building, number]
      properties:
        building: { type: string, maxLength: 20, pattern: '\S' }
        number: { type: string, maxLength: 20, pattern: '\S' }
    BookingAttendanceInput:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [booked, attended, noShow] }
    FacilityBookingStatus:
      type: string
      description: A waiting entry is expired once its session has started.
      enum: [booked, waiting, cancelled, attended, noShow, expired]
    BookingReceipt:
      type: object
      required: [id, sessionId, status]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/FacilityBookingStatus' }
    FacilitySession:
      type: object
      required: [id, startAt, endAt, opensAt, cancellableUntil, capacity, bookedCount, waitingCount]
      properties:
        id: { type: string, format: uuid }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        opensAt: { type: string, format: date-time }
        cancellableUntil: { type: string, format: date-time }
        capacity: { type: integer }
        bookedCount: { type: integer }
        waitingCount: { type: integer }
        cancellationReason: { type: string, description: Present when the office cancelled the session. }
        booking: { $ref: '#/components/schemas/BookingReceipt' }
        waitlistPosition: { type: integer }
    FacilitySessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FacilitySession' } }
    SessionAttendee:
      type: object
      required: [id, status, unit, byOffice]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/FacilityBookingStatus' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        name: { type: string, description: Absent when the office booked or the resident has left the household. }
        byOffice: { type: boolean }
    SessionRoster:
      type: object
      required: [facilityName, session, attendanceOpensAt, attendees]
      properties:
        facilityName: { type: string }
        session: { $ref: '#/components/schemas/FacilitySession' }
        attendanceOpensAt: { type: string, format: date-time }
        attendees: { type: array, items: { $ref: '#/components/schemas/SessionAttendee' } }
    FacilityBooking:
      type: object
      required: [id, facilityId, facilityName, location, startAt, endAt, cancellableUntil, status, byOffice]
      properties:
        id: { type: string, format: uuid }
        facilityId: { type: string, format: uuid }
        facilityName: { type: string }
        location: { type: string }
        startAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        cancellableUntil: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/FacilityBookingStatus' }
        byOffice: { type: boolean }
        waitlistPosition: { type: integer }
        cancellationReason: { type: string }
    FacilityBookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FacilityBooking' } }
        nextCursor: { type: string, nullable: true }
