paths:
  /complaints:
    get:
      operationId: listComplaints
      x-access: [resident, guard]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The household's complaints, or those that a guard filed from a plate. Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintPage' } } }
    post:
      operationId: createComplaint
      x-access: [resident, guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewComplaint' } } }
      responses:
        '204':
          description: The complaint exists. A repeated id replaces the content while its status is received.
  /complaints/{id}:
    get:
      operationId: getComplaint
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The complaint with its timeline.
          content: { application/json: { schema: { $ref: '#/components/schemas/Complaint' } } }
  /complaints/{id}/replies:
    post:
      operationId: replyToComplaint
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewReply' } } }
      responses:
        '204':
          description: The reply exists.
  /complaints/{id}/status:
    put:
      operationId: setComplaintStatus
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintStatusInput' } } }
      responses:
        '204':
          description: Changed.
  /complaints/{id}/assignee:
    put:
      operationId: assignComplaint
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintAssigneeInput' } } }
      responses:
        '204':
          description: Changed.
  /complaints/{id}/visit:
    put:
      operationId: scheduleComplaintVisit
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintVisitInput' } } }
      responses:
        '204':
          description: Changed.
  /complaints/{id}/reopening:
    post:
      operationId: reopenComplaint
      x-access: [resident, guard]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintReopening' } } }
      responses:
        '204':
          description: Reopened.
  /complaints/{id}/rating:
    put:
      operationId: rateComplaint
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintRating' } } }
      responses:
        '204':
          description: Rated.
  /complaint-queue:
    get:
      operationId: listComplaintQueue
      x-access: [manager]
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/ComplaintStatus' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ComplaintCategory' } }
        - { name: assignment, in: query, schema: { $ref: '#/components/schemas/ComplaintAssignment' } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Open complaints oldest first, closed ones newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintPage' } } }
  /complaint-counts:
    get:
      operationId: countComplaints
      x-access: [manager]
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ComplaintCategory' } }
        - { name: assignment, in: query, schema: { $ref: '#/components/schemas/ComplaintAssignment' } }
      responses:
        '200':
          description: The size of the queue for each status.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintCounts' } } }
  /complaint-assignees:
    get:
      operationId: listComplaintAssignees
      x-access: [manager]
      responses:
        '200':
          description: The managers of the complex.
          content: { application/json: { schema: { $ref: '#/components/schemas/ComplaintAssigneeList' } } }
components:
  schemas:
    ComplaintCategory: { type: string, enum: [complaint, defect] }
    ComplaintStatus: { type: string, enum: [received, inProgress, resolved, rejected] }
    ComplaintAssignment: { type: string, enum: [mine, unassigned] }
    ComplaintEventKind: { type: string, enum: [received, inProgress, resolved, rejected, reopened, reply, assigned, visitScheduled, visitCancelled] }
    ComplaintUnitInput:
      type: object
      additionalProperties: false
      required: [building, number]
      properties:
        building: { type: string, maxLength: 30, pattern: '\S' }
        number: { type: string, maxLength: 30, pattern: '\S' }
    NewComplaint:
      type: object
      description: Staff give either unit or plate. Residents give neither.
      additionalProperties: false
      required: [id, category, location, text, photoUrls]
      properties:
        id: { type: string, format: uuid, description: Generated by the client. Repeating it creates nothing. }
        category: { $ref: '#/components/schemas/ComplaintCategory' }
        location: { type: string, maxLength: 100, pattern: '\S' }
        text: { type: string, maxLength: 3000, pattern: '\S' }
        photoUrls: { $ref: '#/components/schemas/CommunityPhotoURLs' }
        unit: { $ref: '#/components/schemas/ComplaintUnitInput' }
        plate: { type: string, maxLength: 30, pattern: '\S' }
    ComplaintStatusInput:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [inProgress, resolved, rejected] }
        note: { type: string, maxLength: 1000, description: Required for rejected. }
    ComplaintAssigneeInput:
      type: object
      additionalProperties: false
      properties:
        userId: { type: string, format: uuid, description: Omit it to unassign. }
    ComplaintVisitInput:
      type: object
      additionalProperties: false
      properties:
        date: { type: string, format: date, description: Omit it to cancel the visit. }
    ComplaintReopening:
      type: object
      additionalProperties: false
      required: [note]
      properties:
        note: { type: string, maxLength: 1000, pattern: '\S' }
    ComplaintRating:
      type: object
      additionalProperties: false
      required: [rating]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
    ComplaintAssignee:
      type: object
      required: [userId, name]
      properties:
        userId: { type: string, format: uuid }
        name: { type: string }
    ComplaintAssigneeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ComplaintAssignee' } }
    ComplaintSummary:
      type: object
      required: [id, category, location, text, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ComplaintCategory' }
        location: { type: string }
        text: { type: string }
        status: { $ref: '#/components/schemas/ComplaintStatus' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        plate: { type: string }
        assignee: { $ref: '#/components/schemas/ComplaintAssignee' }
        visitDate: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    ComplaintPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ComplaintSummary' } }
        nextCursor: { type: string, nullable: true }
    ComplaintEvent:
      type: object
      required: [id, kind, byStaff, note, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ComplaintEventKind' }
        byStaff: { type: boolean }
        note: { type: string }
        visitDate: { type: string, format: date }
        createdAt: { type: string, format: date-time }
    Complaint:
      type: object
      required: [summary, photoUrls, events]
      properties:
        summary: { $ref: '#/components/schemas/ComplaintSummary' }
        photoUrls: { type: array, items: { type: string } }
        rating: { type: integer }
        reopenableUntil: { type: string, format: date-time, description: Present while it can be reopened. }
        events: { type: array, items: { $ref: '#/components/schemas/ComplaintEvent' } }
    ComplaintCounts:
      type: object
      required: [received, inProgress, resolved, rejected]
      properties:
        received: { type: integer }
        inProgress: { type: integer }
        resolved: { type: integer }
        rejected: { type: integer }
