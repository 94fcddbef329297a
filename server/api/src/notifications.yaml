paths:
  /notifications:
    get:
      operationId: listNotifications
      x-access: [applicant, incoming, resident, guard, manager]
      parameters: [$ref: '#/components/parameters/Limit', $ref: '#/components/parameters/Cursor']
      responses:
        '200':
          description: The caller's inbox, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/InboxPage' } } }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      x-access: [applicant, incoming, resident, guard, manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InboxReadInput' } } }
      responses: { '204': { description: Marked as read. } }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      x-access: [user]
      responses:
        '200':
          description: The categories that alert the caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
    put:
      operationId: updateNotificationSettings
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses: { '204': { description: Saved. } }
  /me/push-token:
    put:
      operationId: registerPushToken
      description: Binds the device token to this login session, and takes it from any other.
      x-access: [user]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
      responses: { '204': { description: Registered. } }
components:
  schemas:
    NotificationCategory: { type: string, enum: [notices, events, household, community, benefits] }
    LocalizedText:
      type: object
      required: [ko, en]
      properties:
        ko: { type: string }
        en: { type: string }
    InboxItem:
      type: object
      required: [id, category, title, body, link, read, alerts, pushed, deliveredAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        body: { $ref: '#/components/schemas/LocalizedText' }
        link: { type: string, description: App route of the subject. }
        read: { type: boolean }
        alerts: { type: boolean, description: The caller's settings and the time of day allow an alert. }
        pushed: { type: boolean, description: The relay has accepted it for this device. }
        deliveredAt: { type: string, format: date-time }
    InboxPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }
        nextCursor: { type: string, nullable: true }
    InboxReadInput:
      type: object
      additionalProperties: false
      properties:
        link: { type: string, maxLength: 300, description: Without it the whole inbox is marked. }
    NotificationSettings:
      type: object
      additionalProperties: false
      required: [enabledCategories]
      properties:
        enabledCategories:
          { type: array, maxItems: 5, uniqueItems: true, items: { $ref: '#/components/schemas/NotificationCategory' } }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token, platform, language]
      properties:
        token: { type: string, minLength: 1, maxLength: 1000 }
        platform: { type: string, enum: [ios, android] }
        language: { type: string, enum: [ko, en] }
