paths:
  /me/deletion:
    post:
      operationId: deleteAccount
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountDeletionInput' } } }
      responses: { '204': { description: The account is deleted. } }
components:
  schemas:
    AccountDeletionInput:
      type: object
      additionalProperties: false
      required: [password, deleteContent]
      properties:
        password: { type: string, minLength: 1, maxLength: 200 }
        deleteContent: { type: boolean, description: Deletes posts and comments instead of keeping them without an author. }
