paths:
  /auth/signup:
    post:
      operationId: signUp
      x-access: [public]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201':
          description: Tokens of the new account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/login:
    post:
      operationId: logIn
      x-access: [public]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginInput' } } }
      responses:
        '200':
          description: Tokens of a new login session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Rotates the refresh token. Reuse revokes the login session, except for a retry within 60 seconds.
      x-access: [public]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshInput' } } }
      responses:
        '200':
          description: The next tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/logout:
    post:
      operationId: logOut
      x-access: [user]
      responses: { '204': { description: The login session is revoked. } }
  /auth/password:
    put:
      operationId: changePassword
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses: { '204': { description: Changed. The other login sessions are revoked. } }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      x-access: [public]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses: { '204': { description: A code is mailed if the account exists. } }
    put:
      operationId: resetPassword
      x-access: [public]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses: { '204': { description: Changed. Every login session is revoked. } }
components:
  schemas:
    Email: { type: string, maxLength: 254, pattern: '^\s*[^@\s]+@[^@\s]+\.[^@\s]+\s*$' }
    NewPassword: { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes of UTF-8. }
    Nickname: { type: string, maxLength: 20, pattern: '\S' }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    SignUpInput:
      type: object
      additionalProperties: false
      required: [email, password, nickname, termsAccepted, ageConfirmed]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        nickname: { $ref: '#/components/schemas/Nickname' }
        termsAccepted: { type: boolean }
        ageConfirmed: { type: boolean, description: The user is 14 or older. }
        deviceName: { type: string, maxLength: 100 }
    LoginInput:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 200 }
        deviceName: { type: string, maxLength: 100 }
    RefreshInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    PasswordChangeInput:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetInput:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{8}$' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
