paths:
  /places/{id}/coupons:
    post:
      operationId: createCoupon
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CouponInput' } } }
      responses:
        '201':
          description: The coupon.
          content: { application/json: { schema: { $ref: '#/components/schemas/Coupon' } } }
  /coupons/{id}:
    get:
      operationId: getCoupon
      x-access: [incoming, resident, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The coupon.
          content: { application/json: { schema: { $ref: '#/components/schemas/Coupon' } } }
    put:
      operationId: updateCoupon
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CouponInput' } } }
      responses:
        '200':
          description: The coupon.
          content: { application/json: { schema: { $ref: '#/components/schemas/Coupon' } } }
    delete:
      operationId: deleteCoupon
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: Deleted with its claims. } }
  /coupons/{id}/claim:
    put:
      operationId: claimCoupon
      x-access: [incoming, resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The coupon with its code. A repeated request returns the first claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/Coupon' } } }
  /me/coupons:
    get:
      operationId: listClaimedCoupons
      x-access: [incoming, resident]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Latest expiry first, so expired coupons come last.
          content: { application/json: { schema: { $ref: '#/components/schemas/CouponPage' } } }
components:
  schemas:
    CouponInput:
      type: object
      additionalProperties: false
      required: [title, terms, code, expiryDate]
      properties:
        title: { type: string, maxLength: 80, pattern: '\S' }
        terms: { type: string, maxLength: 500 }
        code: { type: string, pattern: '^[A-Za-z0-9-]{3,32}$' }
        expiryDate: { type: string, format: date, description: The last valid day. }
    Coupon:
      type: object
      required: [id, placeId, placeName, title, terms, expiryDate]
      properties:
        id: { type: string, format: uuid }
        placeId: { type: string, format: uuid }
        placeName: { type: string }
        title: { type: string }
        terms: { type: string }
        expiryDate: { type: string, format: date }
        claimedAt: { type: string, format: date-time }
        code: { type: string, description: Sent to managers and to a member who has claimed the coupon. }
        claimCount: { type: integer, description: Sent to managers. }
    CouponPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Coupon' } }
        nextCursor: { type: string, nullable: true }
