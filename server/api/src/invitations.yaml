paths:
  /me/invitation:
    post:
      operationId: redeemInvitation
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationRedemption' } } }
      responses: { '204': { description: The caller is a verified member. } }
  /building-invitations:
    post:
      operationId: inviteBuilding
      description: Replaces the unused code of each selected household.
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BuildingInvitationInput' } } }
      responses:
        '201':
          description: The codes, which cannot be read again.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdInvitationBatch' } } }
  /households/{id}/invitation:
    post:
      operationId: inviteHousehold
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '201':
          description: The code, which replaces the household's unused one.
          content: { application/json: { schema: { $ref: '#/components/schemas/HouseholdInvitationBatch' } } }
  /staff:
    get:
      operationId: getStaff
      x-access: [manager]
      responses:
        '200':
          description: The staff and the open staff invitations.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffOverview' } } }
  /staff-invitations:
    post:
      operationId: inviteStaffMember
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffInvitationInput' } } }
      responses:
        '201':
          description: The code, which cannot be read again.
          content: { application/json: { schema: { $ref: '#/components/schemas/IssuedStaffInvitation' } } }
  /staff-invitations/{id}:
    delete:
      operationId: revokeStaffInvitation
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The code no longer works. } }
components:
  schemas:
    StaffRole: { type: string, enum: [manager, guard] }
    InvitationRedemption:
      type: object
      additionalProperties: false
      required: [code, name, phone]
      properties:
        code: { type: string, maxLength: 40 }
        name: { $ref: '#/components/schemas/PersonName' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        relation: { $ref: '#/components/schemas/MemberRelation' }
        moveInMonth: { $ref: '#/components/schemas/Month' }
    BuildingInvitationInput:
      type: object
      additionalProperties: false
      required: [building, includesRegistered]
      properties:
        building: { type: string, maxLength: 20 }
        includesRegistered: { type: boolean, description: Also invites households that have a member. }
    HouseholdInvitation:
      type: object
      required: [unit, code]
      properties:
        unit: { $ref: '#/components/schemas/UnitAddress' }
        code: { type: string }
    HouseholdInvitationBatch:
      type: object
      required: [items, expiresAt]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HouseholdInvitation' } }
        skippedUnits:
          type: array
          description: Units without a code, because their household has no members left but still holds their records.
          items: { $ref: '#/components/schemas/UnitAddress' }
        expiresAt: { type: string, format: date-time }
    StaffInvitationInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/StaffRole' }
    IssuedStaffInvitation:
      type: object
      required: [role, code, expiresAt]
      properties:
        role: { $ref: '#/components/schemas/StaffRole' }
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    StaffInvitation:
      type: object
      required: [id, role, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/StaffRole' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    StaffMember:
      type: object
      required: [id, role, name, phone]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/StaffRole' }
        name: { type: string }
        phone: { type: string }
    StaffOverview:
      type: object
      required: [members, invitations]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/StaffInvitation' } }
