paths:
  /me/membership:
    post:
      operationId: requestMembership
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MembershipRequest' } } }
      responses: { '204': { description: The request is pending. It replaces a rejected one. } }
    delete:
      operationId: cancelMembershipRequest
      x-access: [applicant]
      responses: { '204': { description: The request is deleted. } }
  /members:
    get:
      operationId: listMembers
      x-access: [manager]
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/MemberFilter' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Resident memberships, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
  /member-counts:
    get:
      operationId: getMemberCounts
      x-access: [manager]
      responses:
        '200':
          description: The number of resident memberships for each filter.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberCounts' } } }
  /members/{id}:
    get:
      operationId: getMember
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The resident membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
  /members/{id}/relation:
    put:
      operationId: confirmMemberRelation
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberRelationInput' } } }
      responses: { '204': { description: The relation is confirmed. } }
  /members/{id}/approval:
    post:
      operationId: approveMember
      description: Without a body, the applicant joins the current household with the declared relation.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberApprovalInput' } } }
      responses: { '204': { description: The member is verified. } }
  /members/{id}/rejection:
    post:
      operationId: rejectMember
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses: { '204': { description: The request is rejected. } }
  /member-approvals:
    post:
      operationId: approveMembers
      description: Approves the pending requests for unoccupied units and skips the others, which need a decision about the household.
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberSelection' } } }
      responses:
        '200':
          description: The outcome.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkApprovalResult' } } }
  /member-relation-confirmations:
    post:
      operationId: confirmDeclaredRelations
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberSelection' } } }
      responses: { '204': { description: The declared relations are confirmed. } }
components:
  schemas:
    MembershipStatus: { type: string, enum: [pending, verified, rejected, left] }
    MemberFilter:
      type: string
      description: A membership status, or unconfirmed for verified members whose relation no manager has confirmed.
      enum: [pending, verified, unconfirmed, rejected, left]
    MemberRelation: { type: string, enum: [owner, tenant, family] }
    HouseholdChoice: { type: string, enum: [current, incoming, new] }
    MembershipRequest:
      type: object
      additionalProperties: false
      required: [complexId, building, number, name, phone]
      properties:
        complexId: { type: string, format: uuid }
        building: { type: string, maxLength: 20 }
        number: { type: string, maxLength: 20 }
        name: { $ref: '#/components/schemas/PersonName' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        relation: { $ref: '#/components/schemas/MemberRelation' }
        moveInMonth: { $ref: '#/components/schemas/Month' }
    ReasonInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 300, pattern: '\S' }
    MemberRelationInput:
      type: object
      additionalProperties: false
      required: [relation]
      properties:
        relation: { $ref: '#/components/schemas/MemberRelation' }
    MemberApprovalInput:
      type: object
      additionalProperties: false
      properties:
        relation: { $ref: '#/components/schemas/MemberRelation' }
        household: { $ref: '#/components/schemas/HouseholdChoice' }
        moveInDate: { type: string, format: date, description: Required for a new household. At most 366 days from today. }
    MemberSelection:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, minItems: 1, maxItems: 100, uniqueItems: true, items: { type: string, format: uuid } }
    BulkApprovalResult:
      type: object
      required: [approvedCount, skippedCount]
      properties:
        approvedCount: { type: integer }
        skippedCount: { type: integer }
    MemberCounts:
      type: object
      required: [pending, verified, unconfirmed, rejected, left]
      properties:
        pending: { type: integer }
        verified: { type: integer }
        unconfirmed: { type: integer }
        rejected: { type: integer }
        left: { type: integer }
    Member:
      type: object
      required: [id, status, name, phone, unitId, unit, relation, relationConfirmed, unitOccupied, needsHouseholdChoice, occupantNames, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        name: { type: string }
        phone: { type: string }
        unitId: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        relation: { $ref: '#/components/schemas/MemberRelation' }
        relationConfirmed: { type: boolean }
        declaredMoveInDate: { type: string, format: date }
        unitOccupied: { type: boolean, description: 'Whether the unit has an incoming household, or a current one that has or had members.' }
        needsHouseholdChoice: { type: boolean, description: 'The unit is occupied or the declared move-in is in the future, so bulk approval skips the request.' }
        households:
          type: array
          description: The unit's current and incoming household. Lists omit it.
          items: { $ref: '#/components/schemas/UnitHousehold' }
        occupantNames: { type: array, description: The verified members of the unit., items: { type: string } }
        rejectionReason: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
