paths:
  /reports:
    post:
      operationId: createReport
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204':
          description: Reported. Repeating a report changes nothing.
  /report-cases:
    get:
      operationId: listReportCases
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Unresolved cases, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportCasePage' } } }
  /report-cases/{id}/resolution:
    put:
      operationId: resolveReportCase
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportResolution' } } }
      responses:
        '204':
          description: Resolved, and the copies are deleted.
  /content-removals:
    post:
      operationId: removeContent
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContentRemoval' } } }
      responses:
        '204':
          description: Removed, and its author is told the reason.
  /blocked-users:
    get:
      operationId: listBlockedUsers
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Most recently blocked first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserPage' } } }
  /blocked-users/{id}:
    put:
      operationId: blockUser
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204':
          description: Blocked.
    delete:
      operationId: unblockUser
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204':
          description: Not blocked.
components:
  schemas:
    ReportTargetKind: { type: string, enum: [post, comment, listing, message, user] }
    ReportReason: { type: string, enum: [spam, abuse, privacy, fraud, other] }
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetKind, targetId, reason]
      properties:
        targetKind: { $ref: '#/components/schemas/ReportTargetKind' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
    ReportCopy:
      type: object
      description: The target as a reporter saw it.
      required: [text, photoUrls]
      properties:
        text: { type: string }
        photoUrls: { type: array, items: { type: string } }
    ReportCase:
      type: object
      required: [id, targetKind, hidden, reasons, copies, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetKind: { $ref: '#/components/schemas/ReportTargetKind' }
        author: { $ref: '#/components/schemas/CommunityMember' }
        hidden: { type: boolean }
        reasons: { type: array, description: One per report., items: { $ref: '#/components/schemas/ReportReason' } }
        copies: { type: array, description: One per distinct version., items: { $ref: '#/components/schemas/ReportCopy' } }
        createdAt: { type: string, format: date-time }
    ReportCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
        nextCursor: { type: string, nullable: true }
    ReportResolution:
      type: object
      additionalProperties: false
      required: [decision, reason]
      properties:
        decision: { type: string, enum: [keep, remove], description: 'keep restores a hidden post. remove warns a reported user.' }
        reason: { type: string, maxLength: 200, pattern: '\S' }
    ContentRemoval:
      type: object
      additionalProperties: false
      required: [targetKind, targetId, reason]
      properties:
        targetKind: { type: string, enum: [post, comment, listing] }
        targetId: { type: string, format: uuid }
        reason: { type: string, maxLength: 200, pattern: '\S' }
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CommunityMember' } }
        nextCursor: { type: string, nullable: true }
