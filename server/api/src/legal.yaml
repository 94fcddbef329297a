paths:
  /legal/terms:
    get:
      operationId: getTermsPage
      x-access: [public]
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/LegalLanguage' } }
      responses:
        '200':
          description: The terms of service.
          content: { text/html: { schema: { type: string } } }
  /legal/privacy:
    get:
      operationId: getPrivacyPage
      x-access: [public]
      parameters:
        - { name: language, in: query, schema: { $ref: '#/components/schemas/LegalLanguage' } }
      responses:
        '200':
          description: The privacy policy.
          content: { text/html: { schema: { type: string } } }
components:
  schemas:
    LegalLanguage: { type: string, enum: [ko, en] }
