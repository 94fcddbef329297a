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
  /me/photo:
    put:
      operationId: setProfilePhoto
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfilePhotoInput' } } }
      responses: { '204': { description: The photo is replaced. } }
    delete:
      operationId: removeProfilePhoto
      x-access: [user]
      responses: { '204': { description: The profile has no photo. } }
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
        photoUrl: { type: string }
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
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    ProfileInput:
      type: object
      additionalProperties: false
      properties:
        nickname: { $ref: '#/components/schemas/Nickname' }
    ProfilePhotoInput:
      type: object
      additionalProperties: false
      required: [url]
      properties:
        url: { type: string, description: The url of an uploaded photo., pattern: '^/media/[0-9a-f-]{36}\.jpg$' }
