paths:
  /notices:
    get:
      operationId: listNotices
      x-access: [applicant, incoming, resident, guard, manager]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Pinned notices first, then newest first. Applicants get public notices only.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoticePage' } } }
    post:
      operationId: createNotice
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoticeInput' } } }
      responses:
        '201':
          description: The notice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
  /notices/{id}:
    get:
      operationId: getNotice
      x-access: [applicant, incoming, resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The notice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
    put:
      operationId: updateNotice
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoticeInput' } } }
      responses:
        '200':
          description: The notice.
          content: { application/json: { schema: { $ref: '#/components/schemas/Notice' } } }
    delete:
      operationId: deleteNotice
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted. } }
  /notices/{id}/read:
    put:
      operationId: markNoticeRead
      x-access: [applicant, incoming, resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Marked as read. } }
components:
  schemas:
    NoticeInput:
      type: object
      additionalProperties: false
      required: [title, body, pinned, public]
      properties:
        title: { type: string, maxLength: 100, pattern: '\S' }
        body: { type: string, maxLength: 10000, pattern: '\S' }
        pinned: { type: boolean }
        public: { type: boolean, description: Applicants can read it. }
        eventDate: { type: string, format: date }
    NoticeSummary:
      type: object
      required: [id, title, pinned, unread, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        pinned: { type: boolean }
        unread: { type: boolean }
        eventDate: { type: string, format: date }
        publishedAt: { type: string, format: date-time }
    Notice:
      type: object
      required: [id, title, body, pinned, public, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        pinned: { type: boolean }
        public: { type: boolean }
        eventDate: { type: string, format: date }
        publishedAt: { type: string, format: date-time }
    NoticePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoticeSummary' } }
        nextCursor: { type: string, nullable: true }
