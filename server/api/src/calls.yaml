paths:
  /call-availability:
    get:
      operationId: getCallAvailability
      x-access: [resident]
      responses:
        '200':
          description: The office hours, and whose phones a call would ring now.
          content: { application/json: { schema: { $ref: '#/components/schemas/CallAvailability' } } }
  /incoming-call:
    get:
      operationId: getIncomingCall
      x-access: [resident, guard, manager]
      responses:
        '200':
          description: The call that is ringing for the caller, if any.
          content: { application/json: { schema: { $ref: '#/components/schemas/IncomingCall' } } }
  /calls:
    get:
      operationId: listCalls
      x-access: [resident, guard, manager]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The calls that the user placed or received, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CallPage' } } }
    post:
      operationId: startCall
      description: A resident calls the office. Staff and intercoms call the household of a unit.
      x-access: [resident, guard, manager, device]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CallInput' } } }
      responses:
        '201':
          description: A call with the status ringing or busy.
          content: { application/json: { schema: { $ref: '#/components/schemas/CallSetup' } } }
  /calls/{id}/accept:
    post:
      operationId: acceptCall
      description: The first phone to accept becomes the callee. The others get 409.
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The active call.
          content: { application/json: { schema: { $ref: '#/components/schemas/CallSetup' } } }
  /calls/{id}/decline:
    post:
      operationId: declineCall
      description: Stops the user's phones. The call is declined once nobody is left ringing.
      x-access: [resident, guard, manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The user's phones are not ringing. } }
  /calls/{id}/heartbeat:
    post:
      operationId: sendCallHeartbeat
      description: Each party sends it every few seconds, and on each live event with the topic calls. A call fails after 60 s without one.
      x-access: [resident, guard, manager, device]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The current state of the call.
          content: { application/json: { schema: { $ref: '#/components/schemas/Call' } } }
  /calls/{id}/signals:
    post:
      operationId: sendCallSignal
      description: Relays the body to the other party of an active call, as a live event with the topic call-signal and the data {callId, signal}.
      x-access: [resident, guard, manager, device]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CallSignal' } } }
      responses: { '204': { description: Relayed. It is lost if the other party's WebSocket is down. } }
  /calls/{id}/end:
    post:
      operationId: endCall
      x-access: [resident, guard, manager, device]
      parameters: [$ref: '#/components/parameters/ID']
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CallEndInput' } } }
      responses: { '204': { description: The call is over. } }
  /calls/{id}/open-door:
    post:
      operationId: openCallDoor
      description: Opens the calling intercom's door for the resident who accepted, while the call is active.
      x-access: [resident]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '200':
          description: The logged attempt.
          content: { application/json: { schema: { $ref: '#/components/schemas/DoorOpening' } } }
  /intercoms:
    get:
      operationId: listIntercoms
      x-access: [manager]
      responses:
        '200':
          description: The door devices of the kind intercom.
          content: { application/json: { schema: { $ref: '#/components/schemas/IntercomList' } } }
  /intercoms/{id}/secret:
    post:
      operationId: issueIntercomSecret
      description: Replaces any earlier secret of the intercom.
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses:
        '201':
          description: The secret, which cannot be read again.
          content: { application/json: { schema: { $ref: '#/components/schemas/IntercomSecret' } } }
    delete:
      operationId: revokeIntercomSecret
      x-access: [manager]
      parameters: [$ref: '#/components/parameters/ID']
      responses: { '204': { description: The intercom has no secret. } }
components:
  schemas:
    CallKind: { type: string, enum: [toOffice, fromOffice, fromIntercom] }
    CallStatus: { type: string, enum: [ringing, active, ended, declined, busy, unanswered, cancelled, failed] }
    CallStaffRole: { type: string, enum: [guard, manager] }
    CallInvolvement:
      type: string
      description: The reader's part in the call. It is invited while the call rings, and when another user answered.
      enum: [placed, answered, declined, missed, invited]
    CallSignalType: { type: string, enum: [offer, answer, candidate, camera] }
    CallAvailability:
      type: object
      required: [isOfficeOpen, hasRecipient, opensAt, closesAt, weekdays, phone]
      properties:
        isOfficeOpen: { type: boolean, description: Managers ring while it is true and guards otherwise. }
        hasRecipient: { type: boolean }
        opensAt: { type: string }
        closesAt: { type: string }
        weekdays: { type: array, items: { type: integer }, description: 0 is Sunday. }
        phone: { type: string }
    CallInput:
      type: object
      additionalProperties: false
      required: [id, video]
      properties:
        id: { type: string, format: uuid, description: Generated by the client. A repeated request returns the first call. }
        video: { type: boolean }
        building: { type: string, maxLength: 20, description: Required with number from staff and intercoms. }
        number: { type: string, maxLength: 20 }
    CallEndInput:
      type: object
      additionalProperties: false
      required: [failed]
      properties:
        failed: { type: boolean, description: The media connection could not be established or restored. }
    Call:
      type: object
      required: [id, kind, video, status, involvement, unit, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CallKind' }
        video: { type: boolean }
        status: { $ref: '#/components/schemas/CallStatus' }
        involvement: { $ref: '#/components/schemas/CallInvolvement' }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        staffRole: { $ref: '#/components/schemas/CallStaffRole' }
        doorName: { type: string }
        createdAt: { type: string, format: date-time }
        durationSeconds: { type: integer, description: Present when an answered call is over. }
    IncomingCall:
      type: object
      properties:
        call: { $ref: '#/components/schemas/Call' }
    CallPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Call' } }
        nextCursor: { type: string, nullable: true }
    CallIceServer:
      type: object
      required: [urls, username, credential]
      properties:
        urls: { type: array, items: { type: string } }
        username: { type: string }
        credential: { type: string }
    CallSetup:
      type: object
      required: [call, iceServers]
      properties:
        call: { $ref: '#/components/schemas/Call' }
        iceServers: { type: array, items: { $ref: '#/components/schemas/CallIceServer' } }
    CallSignal:
      type: object
      additionalProperties: false
      required: [type, negotiation]
      properties:
        type: { $ref: '#/components/schemas/CallSignalType' }
        negotiation: { type: integer, minimum: 0, maximum: 1000000, description: The number of the offer that the signal belongs to. }
        sdp: { type: string, maxLength: 32000, description: For offer and answer. }
        candidate: { type: string, maxLength: 1000, description: 'For candidate, with sdpMLineIndex.' }
        sdpMLineIndex: { type: integer, minimum: 0, maximum: 10 }
        enabled: { type: boolean, description: For camera. Whether the sender's camera is on. }
    Intercom:
      type: object
      required: [id, name, enabled]
      properties:
        id: { type: string, format: uuid, description: The id of the door device. }
        name: { type: string }
        building: { type: string }
        enabled: { type: boolean }
        secretIssuedAt: { type: string, format: date-time }
    IntercomList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Intercom' } }
    IntercomSecret:
      type: object
      required: [secret]
      properties:
        secret: { type: string }
