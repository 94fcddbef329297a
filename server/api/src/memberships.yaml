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
  /me/invitation:
    post:
      operationId: redeemInvitation
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationRedemption' } } }
      responses: { '204': { description: The caller is a verified member. } }
  /members:
    get:
      operationId: listMembers
      x-access: [manager]
      parameters:
        - { name: status, in: query, required: true, schema: { $ref: '#/components/schemas/MembershipStatus' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Resident memberships, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberPage' } } }
  /members/{id}/approval:
    post:
      operationId: approveMember
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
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
components:
  schemas:
    MembershipStatus: { type: string, enum: [pending, verified, rejected, left] }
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
    InvitationRedemption:
      type: object
      additionalProperties: false
      required: [code, name, phone]
      properties:
        code: { type: string, maxLength: 40 }
        name: { $ref: '#/components/schemas/PersonName' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
    ReasonInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, maxLength: 300, pattern: '\S' }
    Member:
      type: object
      required: [id, status, name, phone, unit, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        name: { type: string }
        phone: { type: string }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    MemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
