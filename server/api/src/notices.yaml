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
          description: Pinned notices first, then newest first. Applicants get public notices only, and only managers get scheduled ones.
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
  /notices/{id}/read-counts:
    get:
      operationId: getNoticeReadCounts
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: Counts of the addressed households. A household has read the notice when any current member has.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoticeReadCounts' } } }
  /notices/{id}/unread-households:
    get:
      operationId: listNoticeUnreadHouseholds
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: Every addressed household that has not read the notice, by building. The list is whole, for printing.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoticeUnreadBuildingList' } } }
components:
  schemas:
    AddressedBuildings:
      type: array
      description: An empty list is the whole complex.
      maxItems: 300
      items: { type: string, maxLength: 20 }
    NoticeInput:
      type: object
      additionalProperties: false
      required: [title, body, pinned, public]
      properties:
        id: { type: string, format: uuid, description: Makes a repeated create return the first notice. An update ignores it. }
        title: { type: string, maxLength: 100, pattern: '\S' }
        body: { type: string, maxLength: 10000, pattern: '\S' }
        pinned: { type: boolean }
        public: { type: boolean, description: 'Applicants can read it, unless it is addressed to chosen buildings.' }
        eventDate: { type: string, format: date }
        buildings: { $ref: '#/components/schemas/AddressedBuildings' }
        attachmentUrls: { $ref: '#/components/schemas/MediaURLs' }
        notify: { type: boolean, description: Whether publication notifies the audience. True by default. }
        publishAt: { type: string, format: date-time, description: A time within the next year. Without it the notice is published at once. }
    NoticeSummary:
      type: object
      required: [id, title, pinned, unread, scheduled, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        pinned: { type: boolean }
        unread: { type: boolean }
        scheduled: { type: boolean }
        eventDate: { type: string, format: date }
        publishedAt: { type: string, format: date-time }
    Notice:
      type: object
      required: [id, title, body, pinned, public, buildings, attachmentUrls, notify, scheduled, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        pinned: { type: boolean }
        public: { type: boolean }
        buildings: { $ref: '#/components/schemas/AddressedBuildings' }
        attachmentUrls: { $ref: '#/components/schemas/MediaURLs' }
        notify: { type: boolean }
        scheduled: { type: boolean, description: The notice waits for publishedAt. }
        eventDate: { type: string, format: date }
        publishedAt: { type: string, format: date-time }
    NoticePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoticeSummary' } }
        nextCursor: { type: string, nullable: true }
    NoticeReadCounts:
      type: object
      required: [householdCount, joinedCount, readCount]
      properties:
        householdCount: { type: integer }
        joinedCount: { type: integer, description: Households with a verified member. }
        readCount: { type: integer }
    NoticeUnreadBuilding:
      type: object
      required: [building, joinedNumbers, unjoinedNumbers]
      properties:
        building: { type: string }
        joinedNumbers: { type: array, items: { type: string }, description: Units with a verified member. }
        unjoinedNumbers: { type: array, items: { type: string }, description: Units where nobody uses the app. }
    NoticeUnreadBuildingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoticeUnreadBuilding' } }
