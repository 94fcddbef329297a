paths:
  /me/login-sessions:
    get:
      operationId: listLoginSessions
      x-access: [user]
      responses:
        '200':
          description: The caller's device first, then the 99 most recently used.
          content: { application/json: { schema: { $ref: '#/components/schemas/LoginSessionList' } } }
  /me/login-sessions/{id}:
    delete:
      operationId: revokeLoginSession
      x-access: [user]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The device is signed out. } }
components:
  schemas:
    LoginSession:
      type: object
      required: [id, deviceName, current, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        current: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    LoginSessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LoginSession' } }
