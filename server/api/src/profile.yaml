paths:
  /me:
    get:
      operationId: getProfile
      x-access: [user]
      responses:
        '200':
          description: The caller's account and current membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
    patch:
      operationId: updateProfile
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } } }
      responses:
        '200':
          description: The updated profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
components:
  schemas:
    Access: { type: string, enum: [user, applicant, incoming, resident, guard, manager] }
    Profile:
      type: object
      required: [id, email, nickname, access]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        nickname: { type: string }
        access: { $ref: '#/components/schemas/Access' }
        membership: { $ref: '#/components/schemas/ProfileMembership' }
    ProfileMembership:
      type: object
      required: [id, status, name, complex, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        name: { type: string }
        complex: { $ref: '#/components/schemas/Complex' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        floor: { type: integer }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      additionalProperties: false
      properties:
        nickname: { $ref: '#/components/schemas/Nickname' }
