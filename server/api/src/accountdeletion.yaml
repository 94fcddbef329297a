paths:
  /me/deletion:
    post:
      operationId: deleteAccount
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletionInput' } } }
      responses: { '204': { description: The account is deleted. } }
  /legal/account-deletion:
    get:
      operationId: getAccountDeletionPage
      x-access: [public]
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/LegalLanguage' } }
      responses:
        '200':
          description: The form that deletes an account without the app.
          content: { text/html: { schema: { type: string } } }
    post:
      operationId: submitAccountDeletionForm
      x-access: [public]
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/LegalLanguage' } }
      requestBody:
        required: true
        content: { application/x-www-form-urlencoded: { schema: { $ref: '#/components/schemas/AccountDeletionForm' } } }
      responses:
        '200':
          description: The account is deleted.
          content: { text/html: { schema: { type: string } } }
        '422':
          description: The form with the reason for the refusal.
          content: { text/html: { schema: { type: string } } }
components:
  schemas:
    AccountDeletionInput:
      type: object
      additionalProperties: false
      required: [password, deleteContent]
      properties:
        password: { type: string, minLength: 1, maxLength: 200 }
        deleteContent: { type: boolean, description: Deletes posts and comments instead of keeping them without an author. }
    AccountDeletionForm:
      type: object
      additionalProperties: false
      required: [email, password, deleteContent]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, maxLength: 200 }
        deleteContent: { type: boolean }
