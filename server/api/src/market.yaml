paths:
  /listings:
    get:
      operationId: listListings
      x-access: [resident, manager]
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/ListingState' } }
        - { name: mine, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first, without those of blocked users.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
    post:
      operationId: createListing
      x-access: [resident]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewListing' } } }
      responses:
        '201':
          description: The listing. A repeated id replaces the content of the earlier attempt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
  /listings/{id}:
    get:
      operationId: getListing
      x-access: [resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The listing. Only its seller gets one that a manager removed.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
    put:
      operationId: updateListing
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingInput' } } }
      responses:
        '200':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Listing' } } }
    delete:
      operationId: deleteListing
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204':
          description: Withdrawn. Its chats stay readable.
  /listings/{id}/state:
    put:
      operationId: setListingState
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ListingStateInput' } } }
      responses:
        '204':
          description: Changed.
  /listings/{id}/chat:
    put:
      operationId: openChat
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The caller's one chat about the listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Chat' } } }
  /chats:
    get:
      operationId: listChats
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Chats with at least one message, most recent first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatPage' } } }
  /chats/{id}:
    get:
      operationId: getChat
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The chat, for its two participants.
          content: { application/json: { schema: { $ref: '#/components/schemas/Chat' } } }
  /chats/{id}/messages:
    get:
      operationId: listChatMessages
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatMessagePage' } } }
    post:
      operationId: sendChatMessage
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewReply' } } }
      responses:
        '204':
          description: The message exists. A sold or withdrawn listing answers 409 "Listing closed".
  /chats/{id}/read:
    put:
      operationId: markChatRead
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '204':
          description: Marked as read.
components:
  schemas:
    ListingState: { type: string, enum: [onSale, reserved, sold] }
    ListingInput:
      type: object
      additionalProperties: false
      required: [title, description, price, photoUrls, state]
      properties:
        title: { type: string, maxLength: 60, pattern: '\S' }
        description: { type: string, maxLength: 3000 }
        price: { type: integer, minimum: 0, maximum: 100000000, description: 0 is free. }
        photoUrls: { $ref: '#/components/schemas/CommunityPhotoURLs' }
        state: { $ref: '#/components/schemas/ListingState' }
    NewListing:
      type: object
      additionalProperties: false
      required: [id, title, description, price, photoUrls, state]
      properties:
        id: { type: string, format: uuid, description: Generated by the client. Repeating it creates nothing. }
        title: { type: string, maxLength: 60, pattern: '\S' }
        description: { type: string, maxLength: 3000 }
        price: { type: integer, minimum: 0, maximum: 100000000, description: 0 is free. }
        photoUrls: { $ref: '#/components/schemas/CommunityPhotoURLs' }
        state: { $ref: '#/components/schemas/ListingState' }
    ListingStateInput:
      type: object
      additionalProperties: false
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/ListingState' }
    Listing:
      type: object
      required: [id, title, description, price, photoUrls, state, chatCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        seller: { $ref: '#/components/schemas/CommunityMember' }
        title: { type: string }
        description: { type: string }
        price: { type: integer }
        photoUrls: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/ListingState' }
        removalReason: { type: string }
        chatCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
    ChatState: { type: string, enum: [open, listingClosed, recipientUnavailable] }
    ChatListing:
      type: object
      required: [id, title, price, state, withdrawn]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        price: { type: integer }
        state: { $ref: '#/components/schemas/ListingState' }
        withdrawn: { type: boolean }
        photoUrl: { type: string }
    Chat:
      type: object
      required: [id, listing, state, lastMessage, unreadCount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        listing: { $ref: '#/components/schemas/ChatListing' }
        counterpart: { $ref: '#/components/schemas/CommunityMember' }
        state: { $ref: '#/components/schemas/ChatState' }
        lastMessage: { type: string, description: Empty without messages. }
        unreadCount: { type: integer }
        updatedAt: { type: string, format: date-time }
    ChatPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        nextCursor: { type: string, nullable: true }
    ChatMessage:
      type: object
      required: [id, mine, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        mine: { type: boolean }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ChatMessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor: { type: string, nullable: true }
