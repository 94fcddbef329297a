# Code generated from api/src. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Madang API
  version: "1"
security:
  - bearer: []
paths:
  /access-log:
    get:
      operationId: listAccessLog
      parameters:
        - in: query
          name: doorId
          schema:
            format: uuid
            type: string
        - in: query
          name: result
          schema:
            $ref: '#/components/schemas/DoorOpenResult'
        - in: query
          name: method
          schema:
            $ref: '#/components/schemas/AccessMethod'
        - description: A day in the complex's time zone.
          in: query
          name: date
          schema:
            format: date
            type: string
        - description: An address such as 101-1203.
          in: query
          name: unit
          schema:
            maxLength: 100
            type: string
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessLogPage'
          description: Matching attempts, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - manager
  /audit-entries:
    get:
      description: The search matches the staff member's name and the subject.
      operationId: listAuditEntries
      parameters:
        - description: Comma-separated actions that also match the search.
          in: query
          name: actions
          schema:
            maxLength: 8000
            type: string
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryPage'
          description: Staff changes, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - audit
      x-access:
        - manager
  /auth/login:
    post:
      operationId: logIn
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: Tokens of a new login session.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - auth
      x-access:
        - public
  /auth/logout:
    post:
      operationId: logOut
      responses:
        "204":
          description: The login session is revoked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
      x-access:
        - user
  /auth/password:
    put:
      operationId: changePassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInput'
        required: true
      responses:
        "204":
          description: Changed. The other login sessions are revoked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - auth
      x-access:
        - user
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        "204":
          description: A code is mailed if the account exists.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - auth
      x-access:
        - public
    put:
      operationId: resetPassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
        required: true
      responses:
        "204":
          description: Changed. Every login session is revoked.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - auth
      x-access:
        - public
  /auth/refresh:
    post:
      description: Rotates the refresh token. Reuse revokes the login session, except for a retry within 60 seconds.
      operationId: refreshTokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: The next tokens.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - auth
      x-access:
        - public
  /auth/signup:
    post:
      operationId: signUp
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: Tokens of the new account.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - auth
      x-access:
        - public
  /blocked-users:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUserPage'
          description: Most recently blocked first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - resident
  /blocked-users/{id}:
    delete:
      operationId: unblockUser
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Not blocked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - resident
    put:
      operationId: blockUser
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Blocked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - resident
  /bookings:
    get:
      operationId: listFacilityBookings
      parameters:
        - in: query
          name: period
          required: true
          schema:
            enum:
              - upcoming
              - past
            type: string
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilityBookingPage'
          description: The caller's bookings and the office's bookings for the household, nearest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
  /bookings/{id}/attendance:
    put:
      operationId: setBookingAttendance
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingAttendanceInput'
        required: true
      responses:
        "204":
          description: Recorded.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /bookings/{id}/cancellation:
    post:
      operationId: cancelFacilityBooking
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Cancelled. The first waiting person gets the seat.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
        - manager
  /broadcast-previews:
    post:
      operationId: createBroadcastPreview
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BroadcastPreviewInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BroadcastPreview'
          description: Speech that only the caller can download, for a day.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - manager
  /broadcasts:
    get:
      operationId: listBroadcasts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BroadcastPage'
          description: Newest first. Only managers get those that have not reached the inboxes.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - resident
        - guard
        - manager
    post:
      operationId: createBroadcast
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BroadcastInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Broadcast'
          description: The broadcast, a draft until its task starts at sendAt.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - manager
  /broadcasts/{id}:
    delete:
      description: Cancels a draft, or withdraws a broadcast with its notifications. Refused while it is synthesising.
      operationId: deleteBroadcast
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - manager
    get:
      operationId: getBroadcast
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Broadcast'
          description: The broadcast.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - resident
        - guard
        - manager
  /broadcasts/{id}/retry:
    post:
      description: Resumes a failed broadcast at the step that failed. Nobody is notified twice.
      operationId: retryBroadcast
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Broadcast'
          description: The broadcast.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - broadcasts
      x-access:
        - manager
  /building-invitations:
    post:
      description: Replaces the unused code of each selected household.
      operationId: inviteBuilding
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BuildingInvitationInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdInvitationBatch'
          description: The codes, which cannot be read again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - manager
  /calendar:
    get:
      operationId: getCalendar
      parameters:
        - in: query
          name: month
          required: true
          schema:
            $ref: '#/components/schemas/Month'
        - description: Adds the kinds after feeDue, and any future ones. The caller must accept a kind that it does not know.
          in: query
          name: allKinds
          schema:
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarEntryList'
          description: The month's entries in date order.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - home
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
  /call-availability:
    get:
      operationId: getCallAvailability
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallAvailability'
          description: The office hours, and whose phones a call would ring now.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
  /calls:
    get:
      operationId: listCalls
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallPage'
          description: The calls that the user placed or received, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
    post:
      description: A resident calls the office. Staff and intercoms call the household of a unit.
      operationId: startCall
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallSetup'
          description: A call with the status ringing or busy.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
        - device
  /calls/{id}/accept:
    post:
      description: The first phone to accept becomes the callee. The others get 409.
      operationId: acceptCall
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallSetup'
          description: The active call.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
  /calls/{id}/decline:
    post:
      description: Stops the user's phones. The call is declined once nobody is left ringing.
      operationId: declineCall
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The user's phones are not ringing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
  /calls/{id}/end:
    post:
      operationId: endCall
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallEndInput'
        required: true
      responses:
        "204":
          description: The call is over.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
        - device
  /calls/{id}/heartbeat:
    post:
      description: Each party sends it every few seconds, and on each live event with the topic calls. A call fails after 60 s without one.
      operationId: sendCallHeartbeat
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: The current state of the call.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
        - device
  /calls/{id}/open-door:
    post:
      description: Opens the calling intercom's door for the resident who accepted, while the call is active.
      operationId: openCallDoor
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorOpening'
          description: The logged attempt.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
  /calls/{id}/signals:
    post:
      description: Relays the body to the other party of an active call, as a live event with the topic call-signal and the data {callId, signal}.
      operationId: sendCallSignal
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallSignal'
        required: true
      responses:
        "204":
          description: Relayed. It is lost if the other party's WebSocket is down.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
        - device
  /charger-districts:
    get:
      operationId: listChargerDistricts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargerDistrictList'
          description: The districts that are polled for the complex.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - chargers
      x-access:
        - manager
    put:
      operationId: replaceChargerDistricts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChargerDistrictsInput'
        required: true
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - chargers
      x-access:
        - manager
  /charger-stations:
    get:
      operationId: listChargerStations
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargerStationList'
          description: Up to 100 stations within about 5 km of the complex, nearest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - chargers
      x-access:
        - incoming
        - resident
        - guard
        - manager
  /chats:
    get:
      operationId: listChats
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatPage'
          description: Chats with at least one message, most recent first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /chats/{id}:
    get:
      operationId: getChat
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: The chat, for its two participants.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /chats/{id}/messages:
    get:
      operationId: listChatMessages
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessagePage'
          description: Newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
    post:
      operationId: sendChatMessage
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReply'
        required: true
      responses:
        "204":
          description: The message exists. A sold or withdrawn listing answers 409 "Listing closed".
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /chats/{id}/read:
    put:
      operationId: markChatRead
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Marked as read.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /comments/{id}:
    delete:
      operationId: deleteComment
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    put:
      operationId: updateComment
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInput'
        required: true
      responses:
        "204":
          description: Updated.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
  /complaint-assignees:
    get:
      operationId: listComplaintAssignees
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplaintAssigneeList'
          description: The managers of the complex.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complaint-counts:
    get:
      operationId: countComplaints
      parameters:
        - in: query
          name: category
          schema:
            $ref: '#/components/schemas/ComplaintCategory'
        - in: query
          name: assignment
          schema:
            $ref: '#/components/schemas/ComplaintAssignment'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplaintCounts'
          description: The size of the queue for each status.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complaint-queue:
    get:
      operationId: listComplaintQueue
      parameters:
        - in: query
          name: status
          required: true
          schema:
            $ref: '#/components/schemas/ComplaintStatus'
        - in: query
          name: category
          schema:
            $ref: '#/components/schemas/ComplaintCategory'
        - in: query
          name: assignment
          schema:
            $ref: '#/components/schemas/ComplaintAssignment'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplaintPage'
          description: Open complaints oldest first, closed ones newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complaints:
    get:
      operationId: listComplaints
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplaintPage'
          description: The household's complaints, or those that a guard filed from a plate. Newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
        - guard
    post:
      operationId: createComplaint
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewComplaint'
        required: true
      responses:
        "204":
          description: The complaint exists. A repeated id replaces the content while its status is received.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
        - guard
        - manager
  /complaints/{id}:
    get:
      operationId: getComplaint
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Complaint'
          description: The complaint with its timeline.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
        - guard
        - manager
  /complaints/{id}/assignee:
    put:
      operationId: assignComplaint
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplaintAssigneeInput'
        required: true
      responses:
        "204":
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complaints/{id}/rating:
    put:
      operationId: rateComplaint
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplaintRating'
        required: true
      responses:
        "204":
          description: Rated.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
  /complaints/{id}/reopening:
    post:
      operationId: reopenComplaint
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplaintReopening'
        required: true
      responses:
        "204":
          description: Reopened.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
        - guard
  /complaints/{id}/replies:
    post:
      operationId: replyToComplaint
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReply'
        required: true
      responses:
        "204":
          description: The reply exists.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - resident
        - guard
        - manager
  /complaints/{id}/status:
    put:
      operationId: setComplaintStatus
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplaintStatusInput'
        required: true
      responses:
        "204":
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complaints/{id}/visit:
    put:
      operationId: scheduleComplaintVisit
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplaintVisitInput'
        required: true
      responses:
        "204":
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complaints
      x-access:
        - manager
  /complex-settings:
    get:
      operationId: getComplexSettings
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexSettings'
          description: The settings. The bank account is empty for applicants.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complexes
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
    put:
      operationId: updateComplexSettings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplexSettings'
        required: true
      responses:
        "204":
          description: The settings are saved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complexes
      x-access:
        - manager
  /complexes:
    get:
      description: Matches the name or address, ignoring spaces and letter case. Returns at most 30 complexes.
      operationId: searchComplexes
      parameters:
        - $ref: '#/components/parameters/Search'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexList'
          description: Matching complexes.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complexes
      x-access:
        - user
  /complexes/{id}/buildings:
    get:
      operationId: listBuildings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BuildingList'
          description: Buildings with an active unit, in numeric order.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - complexes
      x-access:
        - user
  /contacts:
    get:
      operationId: getContactDirectory
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactDirectory'
          description: The office and the other numbers of the complex. Applicants get the office only.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
    post:
      operationId: createContact
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The contact.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
      x-access:
        - manager
  /contacts/{id}:
    delete:
      operationId: deleteContact
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
      x-access:
        - manager
    put:
      operationId: updateContact
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: The contact.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - contacts
      x-access:
        - manager
  /content-removals:
    post:
      operationId: removeContent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContentRemoval'
        required: true
      responses:
        "204":
          description: Removed, and its author is told the reason.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - manager
  /coupons/{id}:
    delete:
      operationId: deleteCoupon
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted with its claims.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - manager
    get:
      operationId: getCoupon
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coupon'
          description: The coupon.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - incoming
        - resident
        - manager
    put:
      operationId: updateCoupon
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CouponInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coupon'
          description: The coupon.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - manager
  /coupons/{id}/claim:
    put:
      operationId: claimCoupon
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coupon'
          description: The coupon with its code. A repeated request returns the first claim.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - incoming
        - resident
  /deals:
    get:
      operationId: listDeals
      parameters:
        - in: query
          name: kind
          schema:
            $ref: '#/components/schemas/DealKind'
        - in: query
          name: ended
          schema:
            type: boolean
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealPage'
          description: Current deals by end date. With ended, managers get the ended deals instead, latest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - deals
      x-access:
        - incoming
        - resident
        - manager
    post:
      operationId: createDeal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: The deal.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - deals
      x-access:
        - manager
  /deals/{id}:
    delete:
      operationId: deleteDeal
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - deals
      x-access:
        - manager
    get:
      operationId: getDeal
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: The deal. Only managers can read an ended one.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - deals
      x-access:
        - incoming
        - resident
        - manager
    put:
      operationId: updateDeal
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deal'
          description: The deal.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - deals
      x-access:
        - manager
  /documents:
    get:
      operationId: listComplexDocuments
      parameters:
        - in: query
          name: category
          schema:
            $ref: '#/components/schemas/ComplexDocumentCategory'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexDocumentPage'
          description: Newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
      x-access:
        - incoming
        - resident
        - guard
        - manager
    post:
      operationId: createComplexDocument
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplexDocumentInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexDocument'
          description: The document.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
      x-access:
        - manager
  /documents/{id}:
    delete:
      operationId: deleteComplexDocument
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
      x-access:
        - manager
    get:
      operationId: getComplexDocument
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexDocument'
          description: The document.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
      x-access:
        - incoming
        - resident
        - guard
        - manager
    put:
      operationId: updateComplexDocument
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComplexDocumentInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComplexDocument'
          description: The document.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - documents
      x-access:
        - manager
  /door-devices:
    get:
      operationId: listDoorDevices
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorDeviceList'
          description: Every entrance, elevator and intercom of the complex, common ones first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - manager
    post:
      operationId: createDoorDevice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorDeviceInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorDevice'
          description: The device.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - manager
  /door-devices/{id}:
    put:
      description: The kind cannot change.
      operationId: updateDoorDevice
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorDeviceInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorDevice'
          description: The device.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - manager
  /door-devices/{id}/test:
    post:
      description: Opens a door, or calls an elevator for floor 1. It also works on a disabled device.
      operationId: testDoorDevice
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorOpening'
          description: The logged result.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - manager
  /doors:
    get:
      operationId: listDoors
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorList'
          description: Entrances that the caller may open, own building first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - resident
        - guard
        - manager
  /doors/{id}/open:
    post:
      description: A second automatic opening of the same door by the same user within 30 s is refused with 429.
      operationId: openDoor
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoorOpenInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoorOpening'
          description: The logged result.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - resident
        - guard
        - manager
  /facilities:
    get:
      operationId: listFacilities
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilityList'
          description: Every programme of the complex, by name.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
        - manager
    post:
      operationId: createFacility
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacilityInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: The programme.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /facilities/{id}:
    delete:
      operationId: deleteFacility
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Removed. Booking history remains.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
    get:
      operationId: getFacility
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: The programme.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
        - manager
    put:
      operationId: updateFacility
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacilityInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: The programme.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /facilities/{id}/sessions:
    get:
      operationId: listFacilitySessions
      parameters:
        - $ref: '#/components/parameters/ID'
        - in: query
          name: firstDate
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FacilitySessionList'
          description: The sessions of the seven days from firstDate, in time order.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
        - manager
    post:
      operationId: createFacilitySessions
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionSeriesInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionSeriesResult'
          description: Past start times and overlaps with existing sessions are skipped.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /fee-certificate:
    get:
      operationId: getOwnRepairReserveCertificate
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepairReserveCertificate'
          description: The repair reserve billed to the caller's household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fees
      x-access:
        - resident
  /fee-certificates/{id}:
    get:
      operationId: getRepairReserveCertificate
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepairReserveCertificate'
          description: The repair reserve billed to the household with this id, also after its move-out.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fees
      x-access:
        - manager
  /fee-imports:
    post:
      operationId: createFeeImport
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                dueDate:
                  format: date
                  type: string
                file:
                  format: binary
                  type: string
                month:
                  $ref: '#/components/schemas/Month'
              required:
                - file
                - month
                - dueDate
              type: object
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeImport'
          description: The preview. Nothing is published yet.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fee-imports/{id}:
    get:
      operationId: getFeeImport
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeImport'
          description: The preview, which expires after 24 hours.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
    put:
      operationId: updateFeeImport
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeeImportSettings'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeImport'
          description: The new preview. The complex remembers each changed role.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fee-imports/{id}/publication:
    post:
      operationId: publishFeeImport
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeePublicationInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeRevision'
          description: The revision. A repeated request returns it again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fee-months:
    get:
      operationId: listFeeMonths
      parameters:
        - description: Lists only this month.
          in: query
          name: month
          schema:
            $ref: '#/components/schemas/Month'
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeMonthList'
          description: The published months, highest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fee-statements:
    get:
      operationId: getFeeHistory
      parameters:
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeeHistory'
          description: The statements of the caller's household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fees
      x-access:
        - resident
  /fee-template:
    get:
      operationId: getFeeTemplate
      responses:
        "200":
          content:
            application/octet-stream:
              schema:
                format: binary
                type: string
          description: An XLSX workbook with one row per unit.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fee-withdrawals:
    post:
      operationId: withdrawFeeMonth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeeWithdrawalInput'
        required: true
      responses:
        "204":
          description: The statements, revisions and notifications of the month are deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fee-imports
      x-access:
        - manager
  /fire-defects/{id}/repair-request:
    put:
      operationId: requestFireDefectRepair
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireRepairRequest'
          description: The repair request. A repeated request returns the first one.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - resident
        - manager
  /fire-inspections:
    get:
      operationId: listFireInspections
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireInspectionPage'
          description: Newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
    post:
      operationId: openFireInspection
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FireInspectionInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireInspection'
          description: The period, open from now until the end of dueDate.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}:
    delete:
      operationId: deleteFireInspection
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted. A period with reports is refused.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
    get:
      operationId: getFireInspectionProgress
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireInspectionProgress'
          description: The period with its counts.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
    put:
      operationId: updateFireInspection
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FireInspectionInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireInspection'
          description: The period.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}/defects:
    get:
      operationId: listFireDefects
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FireDefectPage'
          description: Newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}/export:
    get:
      operationId: exportUninspectedUnits
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                format: binary
                type: string
          description: The remaining units as a workbook.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}/remaining-units:
    get:
      operationId: listUninspectedUnits
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UninspectedUnitPage'
          description: Active units without a report, in address order.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}/reminders:
    post:
      operationId: remindUninspectedUnits
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Sent. A second reminder on the same day is dropped.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - manager
  /fire-inspections/{id}/report:
    put:
      operationId: submitFireReport
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FireReportInput'
        required: true
      responses:
        "204":
          description: Saved. It replaces the household's earlier answers.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - resident
  /gate-cameras:
    get:
      operationId: listGateCameras
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateCameraList'
          description: The complex's cameras.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - manager
    post:
      operationId: createGateCamera
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GateCameraInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateCameraSecret'
          description: The camera's secret, which is shown only once.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - manager
  /gate-cameras/{id}:
    delete:
      operationId: deleteGateCamera
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The secret is revoked. The events remain.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - manager
  /gate-cameras/{id}/secret:
    post:
      operationId: rotateGateCameraSecret
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateCameraSecret'
          description: A new secret. The previous one is revoked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - manager
  /gate-events:
    get:
      operationId: listGateEvents
      parameters:
        - in: query
          name: plate
          schema:
            $ref: '#/components/schemas/PlateText'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateEventPage'
          description: Newest first. A resident gets only events inside the household's registrations and passes.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - resident
        - guard
        - manager
    post:
      operationId: createGateEvent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CameraEventInput'
        required: true
      responses:
        "204":
          description: Stored now or earlier.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - device
  /healthz:
    get:
      operationId: getLiveness
      responses:
        "200":
          description: The process is running.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - health
      x-access:
        - public
  /home:
    get:
      operationId: getHome
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: Everything that Home or the console shows.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - home
      x-access:
        - incoming
        - resident
        - guard
        - manager
  /home-device-shutdowns:
    post:
      description: Sends an off command to every online device that is on or has a pending command.
      operationId: turnOffHomeDevices
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeDeviceList'
          description: Every device of the unit. Its commandState and online give its result.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - resident
  /home-devices:
    get:
      operationId: listHomeDevices
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeDeviceList'
          description: The devices of the caller's unit, by room.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - resident
  /home-devices/{id}/command:
    put:
      description: Replaces any pending command. It fails unless the device confirms it within 10 s.
      operationId: commandHomeDevice
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HomeDeviceCommand'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeDevice'
          description: The device after the command was sent.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - resident
  /household-parking:
    get:
      operationId: listHouseholdParking
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdParkingPage'
          description: In unit order. Without a search, only households with a vehicle or their own terms.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /household-parking/{id}:
    get:
      operationId: getHouseholdParking
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdParking'
          description: The household's vehicles and fee.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /household-parking/{id}/terms:
    delete:
      operationId: deleteHouseholdParkingTerms
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The complex's rules apply again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
    put:
      operationId: setHouseholdParkingTerms
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParkingTerms'
        required: true
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /household-parking/{id}/vehicles:
    post:
      operationId: createHouseholdVehicle
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: The vehicle.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /households/{id}/invitation:
    post:
      operationId: inviteHousehold
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdInvitationBatch'
          description: The code, which replaces the household's unused one.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - manager
  /households/{id}/move-in-date:
    put:
      description: Corrects the date of a current household, or reschedules an incoming one.
      operationId: changeMoveInDate
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveInDateInput'
        required: true
      responses:
        "204":
          description: The date is changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
  /households/{id}/move-out:
    delete:
      operationId: cancelHouseholdMoveOut
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The household has no move-out date.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
    post:
      operationId: moveOutHousehold
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveOutInput'
        required: true
      responses:
        "204":
          description: The household has ended or its end is scheduled.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
  /households/{id}/transfer:
    post:
      operationId: transferHousehold
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HouseholdTransferInput'
        required: true
      responses:
        "204":
          description: The members and their records are in the other unit.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
  /incoming-call:
    get:
      operationId: getIncomingCall
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncomingCall'
          description: The call that is ringing for the caller, if any.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - resident
        - guard
        - manager
  /intercoms:
    get:
      operationId: listIntercoms
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntercomList'
          description: The door devices of the kind intercom.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - manager
  /intercoms/{id}/secret:
    delete:
      operationId: revokeIntercomSecret
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The intercom has no secret.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - manager
    post:
      description: Replaces any earlier secret of the intercom.
      operationId: issueIntercomSecret
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntercomSecret'
          description: The secret, which cannot be read again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - calls
      x-access:
        - manager
  /legal/account-deletion:
    get:
      operationId: getAccountDeletionPage
      parameters:
        - in: query
          name: language
          schema:
            $ref: '#/components/schemas/LegalLanguage'
      responses:
        "200":
          content:
            text/html:
              schema:
                type: string
          description: The form that deletes an account without the app.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - accountdeletion
      x-access:
        - public
    post:
      operationId: submitAccountDeletionForm
      parameters:
        - in: query
          name: language
          schema:
            $ref: '#/components/schemas/LegalLanguage'
      requestBody:
        content:
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/AccountDeletionForm'
        required: true
      responses:
        "200":
          content:
            text/html:
              schema:
                type: string
          description: The account is deleted.
        "422":
          content:
            text/html:
              schema:
                type: string
          description: The form with the reason for the refusal.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - accountdeletion
      x-access:
        - public
  /legal/privacy:
    get:
      operationId: getPrivacyPage
      parameters:
        - in: query
          name: language
          schema:
            $ref: '#/components/schemas/LegalLanguage'
      responses:
        "200":
          content:
            text/html:
              schema:
                type: string
          description: The privacy policy.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - legal
      x-access:
        - public
  /legal/terms:
    get:
      operationId: getTermsPage
      parameters:
        - in: query
          name: language
          schema:
            $ref: '#/components/schemas/LegalLanguage'
      responses:
        "200":
          content:
            text/html:
              schema:
                type: string
          description: The terms of service.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - legal
      x-access:
        - public
  /listings:
    get:
      operationId: listListings
      parameters:
        - in: query
          name: state
          schema:
            $ref: '#/components/schemas/ListingState'
        - in: query
          name: mine
          schema:
            type: boolean
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
          description: Newest first, without those of blocked users.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
        - manager
    post:
      operationId: createListing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewListing'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: The listing. A repeated id replaces the content of the earlier attempt.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /listings/{id}:
    delete:
      operationId: deleteListing
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Withdrawn. Its chats stay readable.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
    get:
      operationId: getListing
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: The listing. Only its seller gets one that a manager removed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
        - manager
    put:
      operationId: updateListing
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: The listing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /listings/{id}/chat:
    put:
      operationId: openChat
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: The caller's one chat about the listing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /listings/{id}/state:
    put:
      operationId: setListingState
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingStateInput'
        required: true
      responses:
        "204":
          description: Changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - market
      x-access:
        - resident
  /manual-gate-events:
    post:
      operationId: createManualGateEvent
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ManualGateEventInput'
        required: true
      responses:
        "204":
          description: Stored with the current time.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - guard
        - manager
  /me:
    get:
      operationId: getProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: The caller's account and current membership.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - profile
      x-access:
        - user
    patch:
      operationId: updateProfile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: The updated profile.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - profile
      x-access:
        - user
  /me/access-log:
    get:
      operationId: listOwnAccessLog
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessLogPage'
          description: The caller's attempts in this complex, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - doors
      x-access:
        - resident
        - guard
        - manager
  /me/coupons:
    get:
      operationId: listClaimedCoupons
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CouponPage'
          description: Latest expiry first, so expired coupons come last.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - incoming
        - resident
  /me/deletion:
    post:
      operationId: deleteAccount
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionInput'
        required: true
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - accountdeletion
      x-access:
        - user
  /me/fire-inspection:
    get:
      operationId: getHouseholdFireInspection
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdFireInspection'
          description: The latest period and the household's answers.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fire-inspections
      x-access:
        - resident
  /me/household:
    get:
      operationId: getOwnHousehold
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnHousehold'
          description: The caller's household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - incoming
        - resident
  /me/household/move-in-month:
    put:
      description: Refused once the household has a move-in date.
      operationId: declareMoveInMonth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveInMonthInput'
        required: true
      responses:
        "204":
          description: The household has a move-in date.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - resident
  /me/invitation:
    post:
      operationId: redeemInvitation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRedemption'
        required: true
      responses:
        "204":
          description: The caller is a verified member.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - user
  /me/login-sessions:
    get:
      operationId: listLoginSessions
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginSessionList'
          description: The caller's device first, then the 99 most recently used.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - loginsessions
      x-access:
        - user
  /me/login-sessions/{id}:
    delete:
      operationId: revokeLoginSession
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The device is signed out.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - loginsessions
      x-access:
        - user
  /me/membership:
    delete:
      operationId: cancelMembershipRequest
      responses:
        "204":
          description: The request is deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - applicant
    post:
      operationId: requestMembership
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipRequest'
        required: true
      responses:
        "204":
          description: The request is pending. It replaces a rejected one.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - user
  /me/move-out:
    post:
      operationId: endOwnMembership
      responses:
        "204":
          description: The caller's membership has ended. The household continues.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - incoming
        - resident
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: The categories that alert the caller.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
      x-access:
        - user
    put:
      operationId: updateNotificationSettings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettings'
        required: true
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
      x-access:
        - user
  /me/photo:
    delete:
      operationId: removeProfilePhoto
      responses:
        "204":
          description: The profile has no photo.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - profile
      x-access:
        - user
    put:
      operationId: setProfilePhoto
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfilePhotoInput'
        required: true
      responses:
        "204":
          description: The photo is replaced.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - profile
      x-access:
        - user
  /me/push-token:
    put:
      description: Binds the device token to this login session, and takes it from any other.
      operationId: registerPushToken
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
        required: true
      responses:
        "204":
          description: Registered.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
      x-access:
        - user
  /media:
    post:
      description: Stores a JPEG, PNG or WebP photo, or a PDF, of at most 10 MB. It is deleted after a day unless an item attaches it.
      operationId: uploadMedia
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  format: binary
                  type: string
              required:
                - file
              type: object
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedMedia'
          description: The stored file.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - media
      x-access:
        - user
  /media/{id}:
    get:
      description: Needs the same access as the item that the file is attached to.
      operationId: downloadMedia
      parameters:
        - description: The file name with its extension.
          in: path
          name: id
          required: true
          schema:
            pattern: ^[0-9a-f-]{36}\.(jpg|pdf|mp3)$
            type: string
        - description: Selects the small version of a photo.
          in: query
          name: thumbnail
          schema:
            type: boolean
        - in: header
          name: Range
          schema:
            maxLength: 100
            type: string
      responses:
        "200":
          content:
            '*/*':
              schema:
                format: binary
                type: string
          description: The file.
        "206":
          content:
            '*/*':
              schema:
                format: binary
                type: string
          description: The requested range.
        "416":
          description: The range is outside the file.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - media
      x-access:
        - user
  /member-approvals:
    post:
      description: Approves the pending requests for unoccupied units and skips the others, which need a decision about the household.
      operationId: approveMembers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberSelection'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkApprovalResult'
          description: The outcome.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /member-counts:
    get:
      operationId: getMemberCounts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCounts'
          description: The number of resident memberships for each filter.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /member-relation-confirmations:
    post:
      operationId: confirmDeclaredRelations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberSelection'
        required: true
      responses:
        "204":
          description: The declared relations are confirmed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /members:
    get:
      operationId: listMembers
      parameters:
        - in: query
          name: status
          required: true
          schema:
            $ref: '#/components/schemas/MemberFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: Resident memberships, oldest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /members/{id}:
    get:
      operationId: getMember
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: The resident membership.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /members/{id}/approval:
    post:
      description: Without a body, the applicant joins the current household with the declared relation.
      operationId: approveMember
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberApprovalInput'
        required: false
      responses:
        "204":
          description: The member is verified.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /members/{id}/move-out:
    delete:
      operationId: cancelMemberMoveOut
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The membership lasts as long as its household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
    post:
      operationId: moveOutMember
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MoveOutInput'
        required: true
      responses:
        "204":
          description: The membership has ended or its end is scheduled.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
  /members/{id}/rejection:
    post:
      operationId: rejectMember
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonInput'
        required: true
      responses:
        "204":
          description: The request is rejected.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /members/{id}/relation:
    put:
      operationId: confirmMemberRelation
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRelationInput'
        required: true
      responses:
        "204":
          description: The relation is confirmed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - memberships
      x-access:
        - manager
  /move-car-requests:
    post:
      operationId: createMoveCarRequest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlateInput'
        required: true
      responses:
        "204":
          description: The household of the vehicle or pass was notified.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - resident
        - guard
        - manager
  /notices:
    get:
      operationId: listNotices
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticePage'
          description: Pinned notices first, then newest first. Applicants get public notices only, and only managers get scheduled ones.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
    post:
      operationId: createNotice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: The notice.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - manager
  /notices/{id}:
    delete:
      operationId: deleteNotice
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - manager
    get:
      operationId: getNotice
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: The notice.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
    put:
      operationId: updateNotice
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticeInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: The notice.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - manager
  /notices/{id}/read:
    put:
      operationId: markNoticeRead
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Marked as read.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
  /notices/{id}/read-counts:
    get:
      operationId: getNoticeReadCounts
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticeReadCounts'
          description: Counts of the addressed households. A household has read the notice when any current member has.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - manager
  /notices/{id}/unread-households:
    get:
      operationId: listNoticeUnreadHouseholds
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticeUnreadBuildingList'
          description: Every addressed household that has not read the notice, by building. The list is whole, for printing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notices
      x-access:
        - manager
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxPage'
          description: The caller's inbox, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InboxReadInput'
        required: true
      responses:
        "204":
          description: Marked as read.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - notifications
      x-access:
        - applicant
        - incoming
        - resident
        - guard
        - manager
  /parcels:
    get:
      operationId: listParcels
      parameters:
        - in: query
          name: status
          required: true
          schema:
            $ref: '#/components/schemas/ParcelStatus'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParcelPage'
          description: Newest first. Residents get the parcels of their household. Staff can search by unit.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - parcels
      x-access:
        - resident
        - guard
        - manager
    post:
      operationId: createParcel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParcelInput'
        required: true
      responses:
        "204":
          description: Recorded. A repeated id changes nothing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - parcels
      x-access:
        - guard
        - manager
  /parcels/{id}:
    delete:
      operationId: deleteParcel
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - parcels
      x-access:
        - guard
        - manager
  /parcels/{id}/pickup:
    put:
      operationId: recordParcelPickup
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Recorded. A repeated request keeps the first time.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - parcels
      x-access:
        - resident
        - guard
        - manager
  /parking-charges:
    get:
      operationId: getParkingCharges
      parameters:
        - in: query
          name: month
          required: true
          schema:
            $ref: '#/components/schemas/Month'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParkingChargeList'
          description: Each household that had a vehicle in the month, at the rates of the month's end.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /parking-charges/export:
    get:
      operationId: exportParkingCharges
      parameters:
        - in: query
          name: month
          required: true
          schema:
            $ref: '#/components/schemas/Month'
      responses:
        "200":
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                format: binary
                type: string
          description: The month's charges as a workbook.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /parking-settings:
    get:
      operationId: getParkingSettings
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParkingSettings'
          description: The complex's parking rules.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
    put:
      operationId: updateParkingSettings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParkingSettings'
        required: true
      responses:
        "204":
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /place-imports:
    post:
      operationId: previewPlaceImport
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                category:
                  $ref: '#/components/schemas/PlaceCategory'
                file:
                  format: binary
                  type: string
              required:
                - file
                - category
              type: object
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceImport'
          description: What the file would change. No place is changed yet.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - manager
  /place-imports/{id}/confirmation:
    post:
      operationId: confirmPlaceImport
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Imported.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - manager
  /places:
    get:
      operationId: listPlaces
      parameters:
        - in: query
          name: category
          required: true
          schema:
            $ref: '#/components/schemas/PlaceCategory'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: Every place of the category by name, so that the app can sort by a position that it does not send.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - incoming
        - resident
        - manager
    post:
      operationId: createPlace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: The place.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - manager
  /places/{id}:
    delete:
      operationId: deletePlace
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted with its coupons.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - manager
    get:
      operationId: getPlace
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceDetail'
          description: The place with its coupons.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - incoming
        - resident
        - manager
    put:
      operationId: updatePlace
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: The place.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - places
      x-access:
        - manager
  /places/{id}/coupons:
    post:
      operationId: createCoupon
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CouponInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Coupon'
          description: The coupon.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - coupons
      x-access:
        - manager
  /plate-candidates:
    get:
      operationId: listPlateCandidates
      parameters:
        - in: query
          name: digits
          required: true
          schema:
            pattern: ^[0-9]{3,4}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlateCandidateList'
          description: Known plates that contain the digits.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - guard
        - manager
  /plate-checks:
    post:
      operationId: checkPlate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlateInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlateCheck'
          description: The result. Only staff get details.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - gates
      x-access:
        - resident
        - guard
        - manager
  /posts:
    get:
      operationId: listPosts
      parameters:
        - in: query
          name: topic
          schema:
            $ref: '#/components/schemas/PostTopic'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: Visible posts, newest first, without those of blocked users.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    post:
      operationId: createPost
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPost'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: The post. A repeated id replaces the content of the earlier attempt.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
  /posts/{id}:
    delete:
      operationId: deletePost
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted with its comments.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    get:
      operationId: getPost
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: The post. Only its author gets a hidden or removed one.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    put:
      operationId: updatePost
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: The post.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
  /posts/{id}/comments:
    get:
      operationId: listComments
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: Oldest first, without those of blocked users.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    post:
      operationId: createComment
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReply'
        required: true
      responses:
        "204":
          description: The comment exists.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
  /posts/{id}/like:
    delete:
      operationId: unlikePost
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Not liked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
    put:
      operationId: likePost
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Liked.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - board
      x-access:
        - resident
        - manager
  /provisioned-device-export:
    get:
      operationId: exportProvisionedDevices
      responses:
        "200":
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                format: binary
                type: string
          description: Every device with its unit and MQTT topic, for the installer.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
  /provisioned-device-groups:
    get:
      operationId: listProvisionedDeviceGroups
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProvisionedDeviceGroupList'
          description: The devices of the complex, grouped by room, name and type.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
  /provisioned-device-groups/{id}:
    delete:
      description: Deletes the group's device from every unit.
      operationId: deleteProvisionedDeviceGroup
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
  /provisioned-devices:
    get:
      operationId: listProvisionedDevices
      parameters:
        - description: An address such as 101-1203.
          in: query
          name: unit
          required: true
          schema:
            maxLength: 100
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProvisionedDeviceList'
          description: The devices of one unit, without their state. Empty for an unknown address.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
    post:
      description: A unit keeps a device that has the same room and name, so a repeated request adds nothing.
      operationId: provisionHomeDevices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceProvisionInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceProvisionResult'
          description: What was added.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
  /provisioned-devices/{id}:
    delete:
      operationId: deleteProvisionedDevice
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - homedevices
      x-access:
        - manager
  /readyz:
    get:
      operationId: getReadiness
      responses:
        "200":
          description: PostgreSQL answers.
        default:
          $ref: '#/components/responses/Problem'
      security: []
      tags:
        - health
      x-access:
        - public
  /report-cases:
    get:
      operationId: listReportCases
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCasePage'
          description: Unresolved cases, oldest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - manager
  /report-cases/{id}/resolution:
    put:
      operationId: resolveReportCase
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportResolution'
        required: true
      responses:
        "204":
          description: Resolved, and the copies are deleted.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - manager
  /reports:
    post:
      operationId: createReport
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInput'
        required: true
      responses:
        "204":
          description: Reported. Repeating a report changes nothing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moderation
      x-access:
        - resident
  /sessions/{id}:
    get:
      operationId: getSessionRoster
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionRoster'
          description: The session with its attendees and waiting list.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /sessions/{id}/bookings:
    post:
      operationId: bookSession
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingReceipt'
          description: The booking, which is the same for a repeated request. A full session answers 409 "Full".
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
  /sessions/{id}/cancellation:
    post:
      operationId: cancelFacilitySession
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingReasonInput'
        required: true
      responses:
        "204":
          description: Cancelled with all its bookings.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /sessions/{id}/capacity:
    put:
      operationId: setSessionCapacity
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionCapacityInput'
        required: true
      responses:
        "204":
          description: Changed. Added seats go to the waiting list first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /sessions/{id}/office-bookings:
    post:
      operationId: bookSessionForHousehold
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfficeBookingInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingReceipt'
          description: The booking of the household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - manager
  /sessions/{id}/waitlist:
    post:
      operationId: joinSessionWaitlist
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingReceipt'
          description: The waiting entry, or a booking if a seat is free.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - facilities
      x-access:
        - resident
  /slot-availability:
    get:
      operationId: getSlotAvailability
      parameters:
        - in: query
          name: month
          required: true
          schema:
            $ref: '#/components/schemas/Month'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotAvailability'
          description: The bookable dates of the month, for the caller's building.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - incoming
        - resident
  /slot-bookings:
    get:
      operationId: listSlotBookings
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotBookingPage'
          description: The household's requests, latest date first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - incoming
        - resident
    post:
      operationId: requestSlotBooking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotBookingInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotBooking'
          description: The pending request.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - incoming
        - resident
  /slot-bookings/{id}/approval:
    post:
      operationId: approveSlotBooking
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Approved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - manager
  /slot-bookings/{id}/cancellation:
    post:
      operationId: cancelSlotBooking
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Cancelled.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - incoming
        - resident
  /slot-bookings/{id}/rejection:
    post:
      operationId: rejectSlotBooking
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingReasonInput'
        required: true
      responses:
        "204":
          description: Rejected. This also withdraws an approval.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - manager
  /slot-queue:
    get:
      operationId: listSlotQueue
      parameters:
        - in: query
          name: status
          required: true
          schema:
            enum:
              - pending
              - approved
              - rejected
            type: string
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotQueuePage'
          description: Requests from today on, earliest date first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - manager
  /slot-settings:
    get:
      operationId: getSlotSettings
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotSettings'
          description: The settings, without past dates.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - manager
    put:
      operationId: updateSlotSettings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SlotSettings'
        required: true
      responses:
        "204":
          description: Saved. Approved requests stay approved.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - slots
      x-access:
        - manager
  /staff:
    get:
      operationId: getStaff
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffOverview'
          description: The staff and the open staff invitations.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - manager
  /staff-invitations:
    post:
      operationId: inviteStaffMember
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffInvitationInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedStaffInvitation'
          description: The code, which cannot be read again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - manager
  /staff-invitations/{id}:
    delete:
      operationId: revokeStaffInvitation
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The code no longer works.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - invitations
      x-access:
        - manager
  /staff/{id}:
    delete:
      operationId: removeStaffMember
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The membership has ended.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - moveout
      x-access:
        - manager
  /support-tickets:
    get:
      operationId: listSupportTickets
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportTicketPage'
          description: The caller's tickets, newest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - support
      x-access:
        - user
    post:
      operationId: createSupportTicket
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportTicketInput'
        required: true
      responses:
        "204":
          description: The ticket is stored. Repeating its id changes nothing.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - support
      x-access:
        - user
  /unannounced-visitors:
    post:
      operationId: createUnannouncedVisitor
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnannouncedVisitorInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorPass'
          description: A pass from today, or the household's own that covers the stay, with the entry recorded.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - guard
        - manager
  /unit-counts:
    get:
      operationId: getUnitCounts
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitCounts'
          description: The number of units for each filter.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /unit-fees:
    get:
      operationId: getUnitFees
      parameters:
        - in: query
          name: building
          required: true
          schema:
            maxLength: 30
            type: string
        - in: query
          name: number
          required: true
          schema:
            maxLength: 30
            type: string
        - $ref: '#/components/parameters/FeeMonthLimit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitFees'
          description: The statements of a unit, and the households that occupied it.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - fees
      x-access:
        - manager
  /unit-grids:
    post:
      operationId: generateUnits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitGridInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitCreationResult'
          description: The number of units that did not exist before.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /unit-imports:
    post:
      description: Reads a CSV or XLSX file. The preview can be applied for a day.
      operationId: previewUnitImport
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  format: binary
                  type: string
              required:
                - file
              type: object
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitImport'
          description: The preview. No unit has changed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /unit-imports/{id}/application:
    post:
      description: Applies every row or none. Repeating it changes nothing.
      operationId: applyUnitImport
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitCreationResult'
          description: The number of units that did not exist before.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /units:
    get:
      operationId: listUnits
      parameters:
        - in: query
          name: filter
          schema:
            $ref: '#/components/schemas/UnitFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitPage'
          description: Units in address order.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /units/{id}:
    get:
      operationId: getUnit
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnitDetail'
          description: The unit with its current and incoming household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
    put:
      operationId: updateUnit
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnitInput'
        required: true
      responses:
        "204":
          description: The unit is updated.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - units
      x-access:
        - manager
  /vehicle-claims:
    get:
      operationId: listVehicleClaims
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleClaimPage'
          description: Undecided claims, oldest first.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
    post:
      operationId: createVehicleClaim
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInput'
        required: true
      responses:
        "204":
          description: A manager will decide which household the plate belongs to.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - resident
  /vehicle-claims/{id}/decision:
    post:
      operationId: decideVehicleClaim
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleClaimDecision'
        required: true
      responses:
        "204":
          description: An approval moves the plate to the claiming household.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - manager
  /vehicles:
    get:
      operationId: getOwnHouseholdParking
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdParking'
          description: The household's vehicles and fee.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - resident
    post:
      operationId: createVehicle
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: The vehicle, with the normalised plate.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - resident
  /vehicles/{id}:
    delete:
      operationId: deleteVehicle
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The registration has ended.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - vehicles
      x-access:
        - resident
        - manager
  /visitor-passes:
    get:
      operationId: listVisitorPasses
      parameters:
        - in: query
          name: filter
          schema:
            $ref: '#/components/schemas/VisitorFilter'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorPassPage'
          description: A resident gets the household's passes. Staff get those that are valid today or overstaying.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
        - guard
        - manager
    post:
      operationId: createVisitorPass
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitorPassInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorPass'
          description: The pass.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
  /visitor-passes/{id}:
    delete:
      operationId: cancelVisitorPass
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: An unused pass is deleted. A used repeating pass loses its remaining days.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
    get:
      operationId: getVisitorPass
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorPass'
          description: The pass.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
        - guard
        - manager
    put:
      operationId: updateVisitorPass
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitorPassInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorPass'
          description: The pass.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
  /visitor-summary:
    get:
      operationId: getVisitorSummary
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorSummary'
          description: The counts of the pass list, and a resident's monthly balance and recent visitors.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - visitors
      x-access:
        - resident
        - guard
        - manager
  /vote-voters/{id}/paper-ballot:
    delete:
      operationId: undoPaperBallot
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Paper participation is removed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
    put:
      operationId: recordPaperBallot
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Paper participation is recorded.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes:
    get:
      operationId: listVotes
      parameters:
        - in: query
          name: phase
          required: true
          schema:
            enum:
              - preparing
              - open
              - closed
            type: string
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VotePage'
          description: Latest closing time first. Only managers get drafts and scheduled votes.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - resident
        - manager
    post:
      operationId: createVote
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoteInput'
        required: true
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vote'
          description: The draft.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}:
    delete:
      operationId: deleteVote
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Deleted before it opened.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
    get:
      operationId: getVote
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vote'
          description: The vote. It has a result only when its status is closed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - resident
        - manager
    put:
      operationId: updateVote
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoteInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vote'
          description: The vote, which has not opened yet.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}/ballot:
    put:
      operationId: castBallot
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoteBallotInput'
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoteBallot'
          description: The caller's one ballot.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - resident
  /votes/{id}/closure:
    post:
      operationId: closeVote
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Closed, or counting if there are paper ballots.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}/paper-count:
    put:
      operationId: submitPaperCount
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VotePaperCountInput'
        required: true
      responses:
        "204":
          description: Stored. The vote closes now if the complex has no other manager.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}/paper-count/confirmation:
    post:
      operationId: confirmPaperCount
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VotePaperCountInput'
        required: true
      responses:
        "204":
          description: A second manager entered the same counts, and the result is released.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}/publication:
    delete:
      operationId: unpublishVote
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: The scheduled vote is a draft again.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
    post:
      operationId: publishVote
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "204":
          description: Scheduled, or open if opensAt has passed.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
  /votes/{id}/record:
    get:
      operationId: getVoteRecord
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoteRecord'
          description: What the printed record of a closed vote adds to the vote.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - resident
        - manager
  /votes/{id}/voters:
    get:
      operationId: listVoteVoters
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Search'
        - in: query
          name: participation
          schema:
            enum:
              - none
              - app
              - paper
            type: string
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoteVoterPage'
          description: The eligible voters in unit order, without their choices.
        default:
          $ref: '#/components/responses/Problem'
      tags:
        - votes
      x-access:
        - manager
components:
  parameters:
    Cursor:
      in: query
      name: cursor
      schema:
        maxLength: 300
        type: string
    FeeMonthLimit:
      description: Every month by default.
      in: query
      name: limit
      schema:
        maximum: 100
        minimum: 1
        type: integer
    ID:
      in: path
      name: id
      required: true
      schema:
        format: uuid
        type: string
    Limit:
      description: 20 by default.
      in: query
      name: limit
      schema:
        maximum: 100
        minimum: 1
        type: integer
    Search:
      in: query
      name: search
      schema:
        maxLength: 100
        type: string
  responses:
    Problem:
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
      description: The request was refused or failed.
  schemas:
    Access:
      enum:
        - user
        - applicant
        - incoming
        - resident
        - guard
        - manager
      type: string
    AccessLogEntry:
      properties:
        at:
          format: date-time
          type: string
        doorName:
          type: string
        id:
          format: uuid
          type: string
        memberName:
          description: For managers only, and absent after account deletion.
          type: string
        method:
          $ref: '#/components/schemas/AccessMethod'
        result:
          $ref: '#/components/schemas/DoorOpenResult'
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - doorName
        - method
        - result
        - at
      type: object
    AccessLogPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AccessLogEntry'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    AccessMethod:
      enum:
        - auto
        - manual
        - intercom
        - test
      type: string
    AccountDeletionForm:
      additionalProperties: false
      properties:
        deleteContent:
          type: boolean
        email:
          maxLength: 254
          type: string
        password:
          maxLength: 200
          type: string
      required:
        - email
        - password
        - deleteContent
      type: object
    AccountDeletionInput:
      additionalProperties: false
      properties:
        deleteContent:
          description: Deletes posts and comments instead of keeping them without an author.
          type: boolean
        password:
          maxLength: 200
          minLength: 1
          type: string
      required:
        - password
        - deleteContent
      type: object
    AddressedBuildings:
      description: An empty list is the whole complex.
      items:
        maxLength: 20
        type: string
      maxItems: 300
      type: array
    AuditEntry:
      properties:
        action:
          type: string
        actorName:
          type: string
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        subject:
          type: string
      required:
        - id
        - actorName
        - action
        - subject
        - createdAt
      type: object
    AuditEntryPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/AuditEntry'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    BlockedUserPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/CommunityMember'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    BookingAttendanceInput:
      additionalProperties: false
      properties:
        status:
          enum:
            - booked
            - attended
            - noShow
          type: string
      required:
        - status
      type: object
    BookingReasonInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 300
          pattern: \S
          type: string
      required:
        - reason
      type: object
    BookingReceipt:
      properties:
        id:
          format: uuid
          type: string
        sessionId:
          format: uuid
          type: string
        status:
          $ref: '#/components/schemas/FacilityBookingStatus'
      required:
        - id
        - sessionId
        - status
      type: object
    Broadcast:
      properties:
        audioUrl:
          description: Set once the inboxes have the broadcast. With the status failed, it means that only the push failed.
          type: string
        buildings:
          $ref: '#/components/schemas/AddressedBuildings'
        id:
          format: uuid
          type: string
        sendAt:
          format: date-time
          type: string
        status:
          $ref: '#/components/schemas/BroadcastStatus'
        text:
          type: string
      required:
        - id
        - text
        - buildings
        - status
        - sendAt
      type: object
    BroadcastInput:
      additionalProperties: false
      properties:
        buildings:
          $ref: '#/components/schemas/AddressedBuildings'
        id:
          description: Generated by the client. A repeated request returns the first broadcast.
          format: uuid
          type: string
        sendAt:
          description: A time within the next year. Without it the broadcast is sent at once.
          format: date-time
          type: string
        text:
          $ref: '#/components/schemas/BroadcastText'
      required:
        - id
        - text
        - buildings
      type: object
    BroadcastPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Broadcast'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    BroadcastPreview:
      properties:
        audioUrl:
          type: string
      required:
        - audioUrl
      type: object
    BroadcastPreviewInput:
      additionalProperties: false
      properties:
        text:
          $ref: '#/components/schemas/BroadcastText'
      required:
        - text
      type: object
    BroadcastStatus:
      enum:
        - draft
        - synthesising
        - sent
        - failed
      type: string
    BroadcastText:
      maxLength: 500
      minLength: 1
      pattern: \S
      type: string
    BuildingInvitationInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 20
          type: string
        includesRegistered:
          description: Also invites households that have a member.
          type: boolean
      required:
        - building
        - includesRegistered
      type: object
    BuildingList:
      properties:
        items:
          items:
            type: string
          type: array
      required:
        - items
      type: object
    BulkApprovalResult:
      properties:
        approvedCount:
          type: integer
        skippedCount:
          type: integer
      required:
        - approvedCount
        - skippedCount
      type: object
    CalendarEntry:
      properties:
        block:
          enum:
            - am
            - pm
          type: string
        date:
          format: date
          type: string
        id:
          format: uuid
          type: string
        kind:
          enum:
            - notice
            - booking
            - move
            - inspection
            - elevator
            - ladderTruck
            - feeDue
            - voteDeadline
            - fireInspectionDue
            - repairVisit
            - visitor
          type: string
        link:
          description: App route of the subject.
          type: string
        startAt:
          format: date-time
          type: string
        title:
          description: Empty when the kind says everything.
          type: string
      required:
        - id
        - kind
        - date
        - title
      type: object
    CalendarEntryList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/CalendarEntry'
          type: array
      required:
        - items
      type: object
    Call:
      properties:
        createdAt:
          format: date-time
          type: string
        doorName:
          type: string
        durationSeconds:
          description: Present when an answered call is over.
          type: integer
        id:
          format: uuid
          type: string
        involvement:
          $ref: '#/components/schemas/CallInvolvement'
        kind:
          $ref: '#/components/schemas/CallKind'
        staffRole:
          $ref: '#/components/schemas/CallStaffRole'
        status:
          $ref: '#/components/schemas/CallStatus'
        unit:
          $ref: '#/components/schemas/UnitAddress'
        video:
          type: boolean
      required:
        - id
        - kind
        - video
        - status
        - involvement
        - unit
        - createdAt
      type: object
    CallAvailability:
      properties:
        closesAt:
          type: string
        hasRecipient:
          type: boolean
        isOfficeOpen:
          description: Managers ring while it is true and guards otherwise.
          type: boolean
        opensAt:
          type: string
        phone:
          type: string
        weekdays:
          description: 0 is Sunday.
          items:
            type: integer
          type: array
      required:
        - isOfficeOpen
        - hasRecipient
        - opensAt
        - closesAt
        - weekdays
        - phone
      type: object
    CallEndInput:
      additionalProperties: false
      properties:
        failed:
          description: The media connection could not be established or restored.
          type: boolean
      required:
        - failed
      type: object
    CallIceServer:
      properties:
        credential:
          type: string
        urls:
          items:
            type: string
          type: array
        username:
          type: string
      required:
        - urls
        - username
        - credential
      type: object
    CallInput:
      additionalProperties: false
      properties:
        building:
          description: Required with number from staff and intercoms.
          maxLength: 20
          type: string
        id:
          description: Generated by the client. A repeated request returns the first call.
          format: uuid
          type: string
        number:
          maxLength: 20
          type: string
        video:
          type: boolean
      required:
        - id
        - video
      type: object
    CallInvolvement:
      description: The reader's part in the call. It is invited while the call rings, and when another user answered.
      enum:
        - placed
        - answered
        - declined
        - missed
        - invited
      type: string
    CallKind:
      enum:
        - toOffice
        - fromOffice
        - fromIntercom
      type: string
    CallPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Call'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    CallSetup:
      properties:
        call:
          $ref: '#/components/schemas/Call'
        iceServers:
          items:
            $ref: '#/components/schemas/CallIceServer'
          type: array
      required:
        - call
        - iceServers
      type: object
    CallSignal:
      additionalProperties: false
      properties:
        candidate:
          description: For candidate, with sdpMLineIndex.
          maxLength: 1000
          type: string
        enabled:
          description: For camera. Whether the sender's camera is on.
          type: boolean
        negotiation:
          description: The number of the offer that the signal belongs to.
          maximum: 1000000
          minimum: 0
          type: integer
        sdp:
          description: For offer and answer.
          maxLength: 32000
          type: string
        sdpMLineIndex:
          maximum: 10
          minimum: 0
          type: integer
        type:
          $ref: '#/components/schemas/CallSignalType'
      required:
        - type
        - negotiation
      type: object
    CallSignalType:
      enum:
        - offer
        - answer
        - candidate
        - camera
      type: string
    CallStaffRole:
      enum:
        - guard
        - manager
      type: string
    CallStatus:
      enum:
        - ringing
        - active
        - ended
        - declined
        - busy
        - unanswered
        - cancelled
        - failed
      type: string
    CameraEventInput:
      additionalProperties: false
      properties:
        eventId:
          maxLength: 100
          minLength: 1
          type: string
        occurredAt:
          format: date-time
          type: string
        plate:
          $ref: '#/components/schemas/PlateText'
      required:
        - eventId
        - plate
        - occurredAt
      type: object
    Charger:
      properties:
        connectors:
          items:
            $ref: '#/components/schemas/ChargerConnector'
          type: array
        id:
          type: string
        outputKilowatts:
          type: integer
        restricted:
          type: boolean
        status:
          $ref: '#/components/schemas/ChargerStatus'
      required:
        - id
        - connectors
        - status
        - restricted
      type: object
    ChargerConnector:
      enum:
        - dcCombo
        - acSlow
        - chademo
        - ac3
        - nacs
        - dcComboSlow
        - busCombo
      type: string
    ChargerDistrict:
      properties:
        code:
          type: string
        stationCount:
          type: integer
        updatedAt:
          format: date-time
          type: string
      required:
        - code
        - stationCount
      type: object
    ChargerDistrictList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ChargerDistrict'
          type: array
      required:
        - items
      type: object
    ChargerDistrictsInput:
      additionalProperties: false
      properties:
        codes:
          items:
            pattern: ^[0-9]{5}$
            type: string
          maxItems: 3
          type: array
          uniqueItems: true
      required:
        - codes
      type: object
    ChargerStation:
      properties:
        address:
          type: string
        chargers:
          items:
            $ref: '#/components/schemas/Charger'
          type: array
        freeParking:
          type: boolean
        hours:
          type: string
        id:
          type: string
        latitude:
          format: double
          type: number
        longitude:
          format: double
          type: number
        name:
          type: string
        operator:
          type: string
        operatorPhone:
          type: string
        restriction:
          description: Who may use the restricted chargers.
          type: string
        updatedAt:
          description: The last successful synchronisation.
          format: date-time
          type: string
      required:
        - id
        - name
        - address
        - latitude
        - longitude
        - hours
        - operator
        - operatorPhone
        - restriction
        - freeParking
        - updatedAt
        - chargers
      type: object
    ChargerStationList:
      properties:
        feedState:
          enum:
            - unavailable
            - noDistrict
            - pending
            - ready
          type: string
        items:
          items:
            $ref: '#/components/schemas/ChargerStation'
          type: array
      required:
        - feedState
        - items
      type: object
    ChargerStatus:
      enum:
        - available
        - inUse
        - offline
        - unknown
      type: string
    Chat:
      properties:
        counterpart:
          $ref: '#/components/schemas/CommunityMember'
        id:
          format: uuid
          type: string
        lastMessage:
          description: Empty without messages.
          type: string
        listing:
          $ref: '#/components/schemas/ChatListing'
        state:
          $ref: '#/components/schemas/ChatState'
        unreadCount:
          type: integer
        updatedAt:
          format: date-time
          type: string
      required:
        - id
        - listing
        - state
        - lastMessage
        - unreadCount
        - updatedAt
      type: object
    ChatListing:
      properties:
        id:
          format: uuid
          type: string
        photoUrl:
          type: string
        price:
          type: integer
        state:
          $ref: '#/components/schemas/ListingState'
        title:
          type: string
        withdrawn:
          type: boolean
      required:
        - id
        - title
        - price
        - state
        - withdrawn
      type: object
    ChatMessage:
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        mine:
          type: boolean
        text:
          type: string
      required:
        - id
        - mine
        - text
        - createdAt
      type: object
    ChatMessagePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ChatMessage'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ChatPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Chat'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ChatState:
      enum:
        - open
        - listingClosed
        - recipientUnavailable
      type: string
    Comment:
      properties:
        author:
          $ref: '#/components/schemas/CommunityMember'
        createdAt:
          format: date-time
          type: string
        edited:
          type: boolean
        id:
          format: uuid
          type: string
        official:
          type: boolean
        text:
          type: string
      required:
        - id
        - official
        - text
        - edited
        - createdAt
      type: object
    CommentInput:
      additionalProperties: false
      properties:
        text:
          maxLength: 1000
          pattern: \S
          type: string
      required:
        - text
      type: object
    CommentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Comment'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    CommunityMember:
      description: Absent where the account was deleted.
      properties:
        id:
          format: uuid
          type: string
        nickname:
          type: string
        photoUrl:
          type: string
      required:
        - id
        - nickname
      type: object
    CommunityPhotoURLs:
      description: URLs that POST /media returned for photos.
      items:
        maxLength: 100
        pattern: ^/media/[0-9a-f-]{36}\.jpg$
        type: string
      maxItems: 5
      type: array
      uniqueItems: true
    Complaint:
      properties:
        events:
          items:
            $ref: '#/components/schemas/ComplaintEvent'
          type: array
        photoUrls:
          items:
            type: string
          type: array
        rating:
          type: integer
        reopenableUntil:
          description: Present while it can be reopened.
          format: date-time
          type: string
        summary:
          $ref: '#/components/schemas/ComplaintSummary'
      required:
        - summary
        - photoUrls
        - events
      type: object
    ComplaintAssignee:
      properties:
        name:
          type: string
        userId:
          format: uuid
          type: string
      required:
        - userId
        - name
      type: object
    ComplaintAssigneeInput:
      additionalProperties: false
      properties:
        userId:
          description: Omit it to unassign.
          format: uuid
          type: string
      type: object
    ComplaintAssigneeList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ComplaintAssignee'
          type: array
      required:
        - items
      type: object
    ComplaintAssignment:
      enum:
        - mine
        - unassigned
      type: string
    ComplaintCategory:
      enum:
        - complaint
        - defect
      type: string
    ComplaintCounts:
      properties:
        inProgress:
          type: integer
        received:
          type: integer
        rejected:
          type: integer
        resolved:
          type: integer
      required:
        - received
        - inProgress
        - resolved
        - rejected
      type: object
    ComplaintEvent:
      properties:
        byStaff:
          type: boolean
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/ComplaintEventKind'
        note:
          type: string
        visitDate:
          format: date
          type: string
      required:
        - id
        - kind
        - byStaff
        - note
        - createdAt
      type: object
    ComplaintEventKind:
      enum:
        - received
        - inProgress
        - resolved
        - rejected
        - reopened
        - reply
        - assigned
        - visitScheduled
        - visitCancelled
      type: string
    ComplaintPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ComplaintSummary'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ComplaintRating:
      additionalProperties: false
      properties:
        rating:
          maximum: 5
          minimum: 1
          type: integer
      required:
        - rating
      type: object
    ComplaintReopening:
      additionalProperties: false
      properties:
        note:
          maxLength: 1000
          pattern: \S
          type: string
      required:
        - note
      type: object
    ComplaintStatus:
      enum:
        - received
        - inProgress
        - resolved
        - rejected
      type: string
    ComplaintStatusInput:
      additionalProperties: false
      properties:
        note:
          description: Required for rejected.
          maxLength: 1000
          type: string
        status:
          enum:
            - inProgress
            - resolved
            - rejected
          type: string
      required:
        - status
      type: object
    ComplaintSummary:
      properties:
        assignee:
          $ref: '#/components/schemas/ComplaintAssignee'
        category:
          $ref: '#/components/schemas/ComplaintCategory'
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        location:
          type: string
        plate:
          type: string
        status:
          $ref: '#/components/schemas/ComplaintStatus'
        text:
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
        visitDate:
          format: date
          type: string
      required:
        - id
        - category
        - location
        - text
        - status
        - createdAt
      type: object
    ComplaintUnitInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 30
          pattern: \S
          type: string
        number:
          maxLength: 30
          pattern: \S
          type: string
      required:
        - building
        - number
      type: object
    ComplaintVisitInput:
      additionalProperties: false
      properties:
        date:
          description: Omit it to cancel the visit.
          format: date
          type: string
      type: object
    Complex:
      properties:
        address:
          type: string
        id:
          format: uuid
          type: string
        latitude:
          format: double
          type: number
        longitude:
          format: double
          type: number
        name:
          type: string
        timezone:
          type: string
      required:
        - id
        - name
        - address
        - latitude
        - longitude
        - timezone
      type: object
    ComplexDocument:
      properties:
        category:
          $ref: '#/components/schemas/ComplexDocumentCategory'
        fileUrl:
          type: string
        id:
          format: uuid
          type: string
        publishedAt:
          format: date-time
          type: string
        title:
          type: string
      required:
        - id
        - category
        - title
        - fileUrl
        - publishedAt
      type: object
    ComplexDocumentCategory:
      enum:
        - bylaws
        - minutes
        - accounts
        - other
      type: string
    ComplexDocumentInput:
      additionalProperties: false
      properties:
        category:
          $ref: '#/components/schemas/ComplexDocumentCategory'
        fileUrl:
          $ref: '#/components/schemas/MediaURL'
        title:
          maxLength: 100
          pattern: \S
          type: string
      required:
        - category
        - title
        - fileUrl
      type: object
    ComplexDocumentPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ComplexDocument'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ComplexList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Complex'
          type: array
      required:
        - items
      type: object
    ComplexSettings:
      additionalProperties: false
      properties:
        bankAccountHolder:
          maxLength: 60
          type: string
        bankAccountNumber:
          pattern: ^([0-9][0-9 -]{5,28}[0-9])?$
          type: string
        bankName:
          maxLength: 40
          type: string
        officeClosesAt:
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          type: string
        officeOpensAt:
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          type: string
        officePhone:
          pattern: ^(\+?[0-9][0-9 -]{6,18}[0-9])?$
          type: string
        officeWeekdays:
          description: 0 is Sunday.
          items:
            maximum: 6
            minimum: 0
            type: integer
          maxItems: 7
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - officePhone
        - officeOpensAt
        - officeClosesAt
        - officeWeekdays
        - bankName
        - bankAccountNumber
        - bankAccountHolder
      type: object
    ComplexSetup:
      description: Present for a manager until every step is done.
      properties:
        hasInvitedResidents:
          description: A household has an invitation code or a verified member.
          type: boolean
        hasOfficePhone:
          type: boolean
        hasUnits:
          type: boolean
      required:
        - hasUnits
        - hasOfficePhone
        - hasInvitedResidents
      type: object
    Contact:
      properties:
        category:
          $ref: '#/components/schemas/ContactCategory'
        id:
          format: uuid
          type: string
        name:
          type: string
        note:
          type: string
        phone:
          type: string
      required:
        - id
        - category
        - name
        - phone
        - note
      type: object
    ContactCategory:
      enum:
        - office
        - guard
        - emergency
        - service
      type: string
    ContactDirectory:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Contact'
          type: array
        officeClosesAt:
          type: string
        officeOpensAt:
          type: string
        officePhone:
          description: Empty until the office enters it.
          type: string
      required:
        - officePhone
        - officeOpensAt
        - officeClosesAt
        - items
      type: object
    ContactInput:
      additionalProperties: false
      properties:
        category:
          $ref: '#/components/schemas/ContactCategory'
        name:
          maxLength: 40
          pattern: \S
          type: string
        note:
          maxLength: 60
          type: string
        phone:
          pattern: ^\+?[0-9][0-9 -]{1,17}[0-9]$
          type: string
      required:
        - category
        - name
        - phone
        - note
      type: object
    ContentRemoval:
      additionalProperties: false
      properties:
        reason:
          maxLength: 200
          pattern: \S
          type: string
        targetId:
          format: uuid
          type: string
        targetKind:
          enum:
            - post
            - comment
            - listing
          type: string
      required:
        - targetKind
        - targetId
        - reason
      type: object
    Coupon:
      properties:
        claimCount:
          description: Sent to managers.
          type: integer
        claimedAt:
          format: date-time
          type: string
        code:
          description: Sent to managers and to a member who has claimed the coupon.
          type: string
        expiryDate:
          format: date
          type: string
        id:
          format: uuid
          type: string
        placeId:
          format: uuid
          type: string
        placeName:
          type: string
        terms:
          type: string
        title:
          type: string
      required:
        - id
        - placeId
        - placeName
        - title
        - terms
        - expiryDate
      type: object
    CouponInput:
      additionalProperties: false
      properties:
        code:
          pattern: ^[A-Za-z0-9-]{3,32}$
          type: string
        expiryDate:
          description: The last valid day.
          format: date
          type: string
        terms:
          maxLength: 500
          type: string
        title:
          maxLength: 80
          pattern: \S
          type: string
      required:
        - title
        - terms
        - code
        - expiryDate
      type: object
    CouponPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Coupon'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    Deal:
      properties:
        checkoutUrl:
          type: string
        description:
          type: string
        discountPercent:
          type: integer
        endDate:
          format: date
          type: string
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/DealKind'
        photoUrl:
          type: string
        price:
          type: integer
        title:
          type: string
      required:
        - id
        - kind
        - title
        - description
        - price
        - discountPercent
        - checkoutUrl
        - endDate
      type: object
    DealInput:
      additionalProperties: false
      properties:
        checkoutUrl:
          description: An HTTPS address without credentials.
          maxLength: 2000
          type: string
        description:
          maxLength: 2000
          type: string
        discountPercent:
          maximum: 99
          minimum: 0
          type: integer
        endDate:
          description: The last day of the deal.
          format: date
          type: string
        kind:
          $ref: '#/components/schemas/DealKind'
        photoUrl:
          $ref: '#/components/schemas/MediaURL'
        price:
          description: KRW after the discount.
          maximum: 100000000
          minimum: 0
          type: integer
        title:
          maxLength: 80
          pattern: \S
          type: string
      required:
        - kind
        - title
        - description
        - price
        - discountPercent
        - checkoutUrl
        - endDate
      type: object
    DealKind:
      enum:
        - shopping
        - travel
      type: string
    DealPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Deal'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    DeviceProvisionInput:
      additionalProperties: false
      properties:
        buildings:
          description: Empty means the whole complex.
          items:
            maxLength: 30
            type: string
          maxItems: 200
          type: array
        devices:
          items:
            $ref: '#/components/schemas/HomeDeviceDefinition'
          maxItems: 20
          minItems: 1
          type: array
        number:
          description: Selects one unit. It needs exactly one building.
          maxLength: 30
          type: string
      required:
        - buildings
        - devices
      type: object
    DeviceProvisionResult:
      properties:
        createdCount:
          type: integer
        unitCount:
          type: integer
      required:
        - unitCount
        - createdCount
      type: object
    Door:
      properties:
        beaconId:
          description: The Eddystone-UID in lower-case hexadecimal.
          type: string
        building:
          description: Absent for a common door.
          type: string
        elevatorFloor:
          description: The floor for which an opening calls the elevator.
          type: integer
        id:
          format: uuid
          type: string
        name:
          type: string
        position:
          $ref: '#/components/schemas/DoorPosition'
        rssiThreshold:
          description: The signal in dBm above which the door is in range.
          type: integer
      required:
        - id
        - name
        - rssiThreshold
      type: object
    DoorDevice:
      properties:
        beaconId:
          type: string
        building:
          type: string
        enabled:
          type: boolean
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/DoorKind'
        lineNumbers:
          items:
            type: integer
          type: array
        name:
          type: string
        online:
          type: boolean
        position:
          $ref: '#/components/schemas/DoorPosition'
        rssiThreshold:
          type: integer
        topic:
          description: The MQTT topic prefix.
          type: string
      required:
        - id
        - kind
        - name
        - enabled
        - online
        - rssiThreshold
        - lineNumbers
        - topic
      type: object
    DoorDeviceInput:
      additionalProperties: false
      properties:
        beaconId:
          description: Entrances only. 32 hexadecimal digits; spaces, colons, hyphens and 0x are ignored.
          maxLength: 80
          type: string
        building:
          description: Required for an elevator.
          maxLength: 30
          type: string
        enabled:
          type: boolean
        kind:
          $ref: '#/components/schemas/DoorKind'
        lineNumbers:
          description: Elevators only. Empty or absent means the whole building.
          items:
            maximum: 99
            minimum: 0
            type: integer
          maxItems: 30
          type: array
        name:
          maxLength: 40
          pattern: \S
          type: string
        position:
          $ref: '#/components/schemas/DoorPosition'
        rssiThreshold:
          description: -70 by default.
          maximum: -30
          minimum: -100
          type: integer
      required:
        - kind
        - name
        - enabled
      type: object
    DoorDeviceList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/DoorDevice'
          type: array
      required:
        - items
      type: object
    DoorKind:
      enum:
        - entrance
        - elevator
        - intercom
      type: string
    DoorList:
      properties:
        complexPositions:
          description: The position of the complex, then those of all its enabled doors.
          items:
            $ref: '#/components/schemas/DoorPosition'
          type: array
        items:
          items:
            $ref: '#/components/schemas/Door'
          type: array
      required:
        - items
        - complexPositions
      type: object
    DoorOpenInput:
      additionalProperties: false
      properties:
        method:
          $ref: '#/components/schemas/DoorOpenMethod'
      required:
        - method
      type: object
    DoorOpenMethod:
      enum:
        - auto
        - manual
      type: string
    DoorOpenResult:
      enum:
        - opened
        - failed
      type: string
    DoorOpening:
      properties:
        elevatorFloor:
          description: Present when the elevator confirmed the call.
          type: integer
        result:
          $ref: '#/components/schemas/DoorOpenResult'
      required:
        - result
      type: object
    DoorPosition:
      additionalProperties: false
      properties:
        latitude:
          format: double
          maximum: 90
          minimum: -90
          type: number
        longitude:
          format: double
          maximum: 180
          minimum: -180
          type: number
      required:
        - latitude
        - longitude
      type: object
    Email:
      maxLength: 254
      pattern: ^\s*[^@\s]+@[^@\s]+\.[^@\s]+\s*$
      type: string
    Facility:
      properties:
        description:
          type: string
        id:
          format: uuid
          type: string
        location:
          type: string
        name:
          type: string
        nextSessionAt:
          format: date-time
          type: string
        opensAtTime:
          type: string
        opensDaysBefore:
          type: integer
        photoUrl:
          type: string
        weeklyLimit:
          description: Bookings per household from Sunday to Saturday.
          type: integer
      required:
        - id
        - name
        - location
        - description
        - opensDaysBefore
        - opensAtTime
      type: object
    FacilityBooking:
      properties:
        byOffice:
          type: boolean
        cancellableUntil:
          format: date-time
          type: string
        cancellationReason:
          type: string
        endAt:
          format: date-time
          type: string
        facilityId:
          format: uuid
          type: string
        facilityName:
          type: string
        id:
          format: uuid
          type: string
        location:
          type: string
        startAt:
          format: date-time
          type: string
        status:
          $ref: '#/components/schemas/FacilityBookingStatus'
        waitlistPosition:
          type: integer
      required:
        - id
        - facilityId
        - facilityName
        - location
        - startAt
        - endAt
        - cancellableUntil
        - status
        - byOffice
      type: object
    FacilityBookingPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FacilityBooking'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    FacilityBookingStatus:
      description: A waiting entry is expired once its session has started.
      enum:
        - booked
        - waiting
        - cancelled
        - attended
        - noShow
        - expired
      type: string
    FacilityInput:
      additionalProperties: false
      properties:
        description:
          maxLength: 2000
          type: string
        location:
          maxLength: 60
          type: string
        name:
          maxLength: 40
          pattern: \S
          type: string
        opensAtTime:
          $ref: '#/components/schemas/SessionClockTime'
        opensDaysBefore:
          maximum: 90
          minimum: 0
          type: integer
        photoUrl:
          $ref: '#/components/schemas/MediaURL'
        weeklyLimit:
          maximum: 50
          minimum: 1
          type: integer
      required:
        - name
        - location
        - description
        - opensDaysBefore
        - opensAtTime
      type: object
    FacilityList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Facility'
          type: array
      required:
        - items
      type: object
    FacilitySession:
      properties:
        bookedCount:
          type: integer
        booking:
          $ref: '#/components/schemas/BookingReceipt'
        cancellableUntil:
          format: date-time
          type: string
        cancellationReason:
          description: Present when the office cancelled the session.
          type: string
        capacity:
          type: integer
        endAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        opensAt:
          format: date-time
          type: string
        startAt:
          format: date-time
          type: string
        waitingCount:
          type: integer
        waitlistPosition:
          type: integer
      required:
        - id
        - startAt
        - endAt
        - opensAt
        - cancellableUntil
        - capacity
        - bookedCount
        - waitingCount
      type: object
    FacilitySessionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FacilitySession'
          type: array
      required:
        - items
      type: object
    FeeBankAccount:
      properties:
        bankName:
          type: string
        holder:
          type: string
        number:
          type: string
      required:
        - bankName
        - number
        - holder
      type: object
    FeeColumn:
      properties:
        label:
          type: string
        role:
          $ref: '#/components/schemas/FeeColumnRole'
        sample:
          description: The first non-empty cell.
          type: string
      required:
        - label
        - role
        - sample
      type: object
    FeeColumnRole:
      enum:
        - building
        - unit
        - address
        - charge
        - subtotal
        - total
        - arrears
        - amountDue
        - ignored
      type: string
    FeeHistory:
      properties:
        bankAccount:
          $ref: '#/components/schemas/FeeBankAccount'
        nextCursor:
          nullable: true
          type: string
        statements:
          description: Highest month first.
          items:
            $ref: '#/components/schemas/FeeStatement'
          type: array
      required:
        - statements
        - nextCursor
      type: object
    FeeHousehold:
      properties:
        current:
          type: boolean
        id:
          format: uuid
          type: string
        moveInDate:
          format: date
          type: string
        moveOutDate:
          format: date
          type: string
      required:
        - id
        - current
      type: object
    FeeImport:
      properties:
        addedCount:
          type: integer
        columns:
          items:
            $ref: '#/components/schemas/FeeColumn'
          type: array
        correctedCount:
          type: integer
        dueDate:
          format: date
          type: string
        errorCount:
          type: integer
        errorRows:
          description: Every row with an error that can be excluded.
          items:
            type: integer
          type: array
        errors:
          description: The first 200.
          items:
            $ref: '#/components/schemas/SpreadsheetProblem'
          type: array
        excludedRows:
          items:
            type: integer
          type: array
        fileName:
          type: string
        highestMonth:
          description: Only the highest month announces new statements.
          type: boolean
        householdCount:
          description: The rows that have no error and are not excluded.
          type: integer
        id:
          format: uuid
          type: string
        month:
          $ref: '#/components/schemas/Month'
        notifies:
          description: Whether publication notifies any household. Corrections always do.
          type: boolean
        percentTenths:
          description: The change of the households that also have a statement for the previous month.
          format: int64
          type: integer
        revisionNumber:
          description: 1 for a month that is not published yet.
          type: integer
        totalAmount:
          format: int64
          type: integer
        warningCount:
          type: integer
        warnings:
          description: The first 200.
          items:
            $ref: '#/components/schemas/FeeWarning'
          type: array
      required:
        - id
        - month
        - dueDate
        - fileName
        - columns
        - householdCount
        - totalAmount
        - errors
        - errorCount
        - errorRows
        - excludedRows
        - warnings
        - warningCount
        - revisionNumber
        - addedCount
        - correctedCount
        - notifies
        - highestMonth
      type: object
    FeeImportSettings:
      additionalProperties: false
      properties:
        excludedRows:
          items:
            maximum: 20000000
            minimum: 1
            type: integer
          maxItems: 30000
          type: array
        roles:
          items:
            $ref: '#/components/schemas/FeeColumnRole'
          maxItems: 200
          type: array
      required:
        - roles
        - excludedRows
      type: object
    FeeLine:
      properties:
        amount:
          format: int64
          type: integer
        difference:
          format: int64
          type: integer
        label:
          type: string
      required:
        - label
        - amount
      type: object
    FeeMonth:
      properties:
        householdCount:
          type: integer
        month:
          $ref: '#/components/schemas/Month'
        revisions:
          description: Newest first.
          items:
            $ref: '#/components/schemas/FeeRevision'
          type: array
        totalAmount:
          format: int64
          type: integer
      required:
        - month
        - householdCount
        - totalAmount
        - revisions
      type: object
    FeeMonthList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FeeMonth'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    FeePublicationInput:
      additionalProperties: false
      description: The figures that the manager has seen. Publication is refused when they no longer hold.
      properties:
        householdCount:
          maximum: 30000
          minimum: 0
          type: integer
        reason:
          $ref: '#/components/schemas/FeeReason'
        totalAmount:
          format: int64
          maximum: 9000000000000000
          minimum: -9000000000000000
          type: integer
      required:
        - householdCount
        - totalAmount
      type: object
    FeeReason:
      maxLength: 200
      pattern: \S
      type: string
    FeeRevision:
      properties:
        addedCount:
          type: integer
        correctedCount:
          type: integer
        dueDate:
          format: date
          type: string
        fileName:
          type: string
        number:
          type: integer
        publishedAt:
          format: date-time
          type: string
        reason:
          type: string
      required:
        - number
        - dueDate
        - fileName
        - addedCount
        - correctedCount
        - publishedAt
      type: object
    FeeStatement:
      properties:
        amountDue:
          format: int64
          type: integer
        areaAverage:
          format: int64
          type: integer
        arrears:
          format: int64
          type: integer
        correctionReason:
          type: string
        lastYearTotal:
          format: int64
          type: integer
        lines:
          description: Largest first. A zero line appears only when it was not zero in the previous month.
          items:
            $ref: '#/components/schemas/FeeLine'
          type: array
        moveInMonth:
          description: The arrears and the amount due are hidden in this month.
          type: boolean
        summary:
          $ref: '#/components/schemas/FeeSummary'
      required:
        - summary
        - lines
        - moveInMonth
      type: object
    FeeSummary:
      properties:
        corrected:
          type: boolean
        difference:
          description: Absent without a statement for the previous calendar month.
          format: int64
          type: integer
        dueDate:
          format: date
          type: string
        month:
          $ref: '#/components/schemas/Month'
        percentTenths:
          description: 150 is +15.0%. Absent also when the previous total is zero or negative.
          format: int64
          type: integer
        total:
          format: int64
          type: integer
      required:
        - month
        - total
        - dueDate
        - corrected
      type: object
    FeeWarning:
      properties:
        code:
          enum:
            - unusualMonth
            - titleMonth
            - otherSheets
            - skippedColumn
            - possibleSubtotal
            - missingHouseholds
            - unusualTotal
          type: string
        count:
          description: The number of missing households.
          type: integer
        previousTotal:
          format: int64
          type: integer
        text:
          description: The column label, or the month in the title.
          type: string
        total:
          format: int64
          type: integer
        units:
          description: At most 20.
          items:
            $ref: '#/components/schemas/UnitAddress'
          type: array
      required:
        - code
      type: object
    FeeWithdrawalInput:
      additionalProperties: false
      properties:
        month:
          $ref: '#/components/schemas/Month'
        reason:
          $ref: '#/components/schemas/FeeReason'
      required:
        - month
        - reason
      type: object
    FieldError:
      properties:
        code:
          type: string
        field:
          type: string
      required:
        - field
        - code
      type: object
    FireAnswer:
      properties:
        complaintId:
          format: uuid
          type: string
        id:
          format: uuid
          type: string
        item:
          $ref: '#/components/schemas/FireChecklistItem'
        note:
          type: string
        photoUrls:
          items:
            type: string
          type: array
        result:
          $ref: '#/components/schemas/FireCheckResult'
        submittedAt:
          format: date-time
          type: string
      required:
        - id
        - item
        - result
        - note
        - photoUrls
        - submittedAt
      type: object
    FireAnswerInput:
      additionalProperties: false
      properties:
        item:
          $ref: '#/components/schemas/FireChecklistItem'
        note:
          description: Required for a defect.
          maxLength: 500
          type: string
        photoUrls:
          $ref: '#/components/schemas/MediaURLs'
        result:
          $ref: '#/components/schemas/FireCheckResult'
      required:
        - item
        - result
        - note
        - photoUrls
      type: object
    FireCheckResult:
      enum:
        - ok
        - defect
        - absent
      type: string
    FireChecklistItem:
      enum:
        - extinguisher
        - automaticExtinguisher
        - kitchenSuppressor
        - sprinkler
        - detector
        - gasAlarm
        - escapeDevice
        - refugeSpace
      type: string
    FireDefect:
      properties:
        answer:
          $ref: '#/components/schemas/FireAnswer'
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - unit
        - answer
      type: object
    FireDefectPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FireDefect'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    FireInspection:
      properties:
        dueDate:
          format: date
          type: string
        id:
          format: uuid
          type: string
        openedAt:
          format: date-time
          type: string
        title:
          type: string
      required:
        - id
        - title
        - dueDate
        - openedAt
      type: object
    FireInspectionInput:
      additionalProperties: false
      properties:
        dueDate:
          format: date
          type: string
        title:
          maxLength: 60
          pattern: \S
          type: string
      required:
        - title
        - dueDate
      type: object
    FireInspectionPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/FireInspection'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    FireInspectionProgress:
      properties:
        completedCount:
          type: integer
        defectCount:
          type: integer
        inspection:
          $ref: '#/components/schemas/FireInspection'
        unitCount:
          type: integer
      required:
        - inspection
        - unitCount
        - completedCount
        - defectCount
      type: object
    FireRepairRequest:
      properties:
        complaintId:
          format: uuid
          type: string
      required:
        - complaintId
      type: object
    FireReportInput:
      additionalProperties: false
      properties:
        answers:
          items:
            $ref: '#/components/schemas/FireAnswerInput'
          maxItems: 8
          minItems: 8
          type: array
      required:
        - answers
      type: object
    GateCamera:
      properties:
        direction:
          $ref: '#/components/schemas/GateDirection'
        id:
          format: uuid
          type: string
        lastEventAt:
          format: date-time
          type: string
        name:
          type: string
      required:
        - id
        - name
        - direction
      type: object
    GateCameraInput:
      additionalProperties: false
      properties:
        direction:
          $ref: '#/components/schemas/GateDirection'
        name:
          maxLength: 40
          pattern: \S
          type: string
      required:
        - name
        - direction
      type: object
    GateCameraList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/GateCamera'
          type: array
      required:
        - items
      type: object
    GateCameraSecret:
      properties:
        id:
          format: uuid
          type: string
        secret:
          type: string
      required:
        - id
        - secret
      type: object
    GateDirection:
      enum:
        - entry
        - exit
      type: string
    GateEvent:
      properties:
        cameraName:
          description: Absent for a manual record.
          type: string
        direction:
          $ref: '#/components/schemas/GateDirection'
        id:
          format: uuid
          type: string
        occurredAt:
          format: date-time
          type: string
        plate:
          description: Empty when the camera could not read it.
          type: string
      required:
        - id
        - plate
        - direction
        - occurredAt
      type: object
    GateEventPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/GateEvent'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    Home:
      properties:
        doors:
          items:
            $ref: '#/components/schemas/Door'
          type: array
        fee:
          $ref: '#/components/schemas/FeeSummary'
        notices:
          items:
            $ref: '#/components/schemas/NoticeSummary'
          type: array
        queues:
          description: Empty for residents.
          items:
            $ref: '#/components/schemas/WorkQueue'
          type: array
        setup:
          $ref: '#/components/schemas/ComplexSetup'
        unreadLinks:
          description: The link of each of the latest 100 unread notifications.
          items:
            type: string
          type: array
      required:
        - notices
        - doors
        - queues
        - unreadLinks
      type: object
    HomeDevice:
      properties:
        commandState:
          $ref: '#/components/schemas/HomeDeviceCommandState'
        id:
          format: uuid
          type: string
        name:
          type: string
        "on":
          description: As last reported by the device.
          type: boolean
        online:
          type: boolean
        pendingCommand:
          $ref: '#/components/schemas/HomeDevicePendingCommand'
        room:
          type: string
        setpoint:
          description: As last reported by the device.
          format: double
          type: number
        setpointRange:
          $ref: '#/components/schemas/HomeDeviceSetpointRange'
        type:
          $ref: '#/components/schemas/HomeDeviceType'
      required:
        - id
        - room
        - name
        - type
        - online
        - "on"
        - commandState
      type: object
    HomeDeviceCommand:
      additionalProperties: false
      properties:
        "on":
          type: boolean
        setpoint:
          description: Degrees Celsius within the device's setpointRange.
          maximum: 100
          minimum: 0
          type: integer
      required:
        - "on"
      type: object
    HomeDeviceCommandState:
      enum:
        - idle
        - pending
        - failed
      type: string
    HomeDeviceDefinition:
      additionalProperties: false
      properties:
        name:
          maxLength: 30
          pattern: \S
          type: string
        room:
          maxLength: 20
          pattern: \S
          type: string
        type:
          $ref: '#/components/schemas/HomeDeviceType'
      required:
        - room
        - name
        - type
      type: object
    HomeDeviceList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/HomeDevice'
          type: array
      required:
        - items
      type: object
    HomeDevicePendingCommand:
      properties:
        "on":
          type: boolean
        remainingMs:
          description: The time until the command fails.
          type: integer
        setpoint:
          type: integer
      required:
        - "on"
        - remainingMs
      type: object
    HomeDeviceSetpointRange:
      properties:
        max:
          type: integer
        min:
          type: integer
      required:
        - min
        - max
      type: object
    HomeDeviceType:
      enum:
        - light
        - aircon
        - heating
        - plug
      type: string
    HouseholdChoice:
      enum:
        - current
        - incoming
        - new
      type: string
    HouseholdFireInspection:
      properties:
        answers:
          description: Empty until the household submits.
          items:
            $ref: '#/components/schemas/FireAnswer'
          type: array
        inspection:
          $ref: '#/components/schemas/FireInspection'
      required:
        - answers
      type: object
    HouseholdInvitation:
      properties:
        code:
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - unit
        - code
      type: object
    HouseholdInvitationBatch:
      properties:
        expiresAt:
          format: date-time
          type: string
        items:
          items:
            $ref: '#/components/schemas/HouseholdInvitation'
          type: array
        skippedUnits:
          description: Units without a code, because their household has no members left but still holds their records.
          items:
            $ref: '#/components/schemas/UnitAddress'
          type: array
      required:
        - items
        - expiresAt
      type: object
    HouseholdMember:
      properties:
        endsAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          description: Only for managers.
          type: string
        photoUrl:
          type: string
        relation:
          $ref: '#/components/schemas/MemberRelation'
        relationConfirmed:
          type: boolean
      required:
        - id
        - name
        - relation
        - relationConfirmed
      type: object
    HouseholdParking:
      properties:
        allowance:
          type: integer
        claimedPlates:
          items:
            type: string
          type: array
        extraVehicleFee:
          type: integer
        hasOwnTerms:
          type: boolean
        id:
          description: The household.
          format: uuid
          type: string
        monthlyFee:
          type: integer
        nextMonthlyFee:
          description: The fee with one more vehicle. Absent at the maximum count.
          type: integer
        unit:
          $ref: '#/components/schemas/UnitAddress'
        vehicles:
          items:
            $ref: '#/components/schemas/Vehicle'
          type: array
      required:
        - id
        - unit
        - vehicles
        - claimedPlates
        - allowance
        - extraVehicleFee
        - hasOwnTerms
        - monthlyFee
      type: object
    HouseholdParkingPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/HouseholdParkingSummary'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    HouseholdParkingSummary:
      properties:
        hasOwnTerms:
          type: boolean
        id:
          format: uuid
          type: string
        monthlyFee:
          type: integer
        unit:
          $ref: '#/components/schemas/UnitAddress'
        vehicleCount:
          type: integer
      required:
        - id
        - unit
        - vehicleCount
        - hasOwnTerms
        - monthlyFee
      type: object
    HouseholdStatus:
      enum:
        - incoming
        - current
      type: string
    HouseholdTransferInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 20
          type: string
        number:
          maxLength: 20
          type: string
      required:
        - building
        - number
      type: object
    ImportedUnit:
      properties:
        area:
          format: double
          type: number
        building:
          type: string
        floor:
          type: integer
        moveInDate:
          format: date
          type: string
        number:
          type: string
      required:
        - building
        - number
      type: object
    InboxItem:
      properties:
        alerts:
          description: The caller's settings and the time of day allow an alert.
          type: boolean
        body:
          $ref: '#/components/schemas/LocalizedText'
        category:
          $ref: '#/components/schemas/NotificationCategory'
        deliveredAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        link:
          description: App route of the subject.
          type: string
        pushed:
          description: The relay has accepted it for this device.
          type: boolean
        read:
          type: boolean
        title:
          $ref: '#/components/schemas/LocalizedText'
      required:
        - id
        - category
        - title
        - body
        - link
        - read
        - alerts
        - pushed
        - deliveredAt
      type: object
    InboxPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/InboxItem'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    InboxReadInput:
      additionalProperties: false
      properties:
        link:
          description: Without it the whole inbox is marked.
          maxLength: 300
          type: string
      type: object
    IncomingCall:
      properties:
        call:
          $ref: '#/components/schemas/Call'
      type: object
    Intercom:
      properties:
        building:
          type: string
        enabled:
          type: boolean
        id:
          description: The id of the door device.
          format: uuid
          type: string
        name:
          type: string
        secretIssuedAt:
          format: date-time
          type: string
      required:
        - id
        - name
        - enabled
      type: object
    IntercomList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Intercom'
          type: array
      required:
        - items
      type: object
    IntercomSecret:
      properties:
        secret:
          type: string
      required:
        - secret
      type: object
    InvitationRedemption:
      additionalProperties: false
      properties:
        code:
          maxLength: 40
          type: string
        moveInMonth:
          $ref: '#/components/schemas/Month'
        name:
          $ref: '#/components/schemas/PersonName'
        phone:
          $ref: '#/components/schemas/PhoneNumber'
        relation:
          $ref: '#/components/schemas/MemberRelation'
      required:
        - code
        - name
        - phone
      type: object
    IssuedStaffInvitation:
      properties:
        code:
          type: string
        expiresAt:
          format: date-time
          type: string
        role:
          $ref: '#/components/schemas/StaffRole'
      required:
        - role
        - code
        - expiresAt
      type: object
    LegalLanguage:
      enum:
        - ko
        - en
      type: string
    Listing:
      properties:
        chatCount:
          type: integer
        createdAt:
          format: date-time
          type: string
        description:
          type: string
        id:
          format: uuid
          type: string
        photoUrls:
          items:
            type: string
          type: array
        price:
          type: integer
        removalReason:
          type: string
        seller:
          $ref: '#/components/schemas/CommunityMember'
        state:
          $ref: '#/components/schemas/ListingState'
        title:
          type: string
      required:
        - id
        - title
        - description
        - price
        - photoUrls
        - state
        - chatCount
        - createdAt
      type: object
    ListingInput:
      additionalProperties: false
      properties:
        description:
          maxLength: 3000
          type: string
        photoUrls:
          $ref: '#/components/schemas/CommunityPhotoURLs'
        price:
          description: 0 is free.
          maximum: 100000000
          minimum: 0
          type: integer
        state:
          $ref: '#/components/schemas/ListingState'
        title:
          maxLength: 60
          pattern: \S
          type: string
      required:
        - title
        - description
        - price
        - photoUrls
        - state
      type: object
    ListingPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Listing'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ListingState:
      enum:
        - onSale
        - reserved
        - sold
      type: string
    ListingStateInput:
      additionalProperties: false
      properties:
        state:
          $ref: '#/components/schemas/ListingState'
      required:
        - state
      type: object
    LocalizedText:
      properties:
        en:
          type: string
        ko:
          type: string
      required:
        - ko
        - en
      type: object
    LoginInput:
      additionalProperties: false
      properties:
        deviceName:
          maxLength: 100
          type: string
        email:
          $ref: '#/components/schemas/Email'
        password:
          maxLength: 200
          minLength: 1
          type: string
      required:
        - email
        - password
      type: object
    LoginSession:
      properties:
        createdAt:
          format: date-time
          type: string
        current:
          type: boolean
        deviceName:
          type: string
        id:
          format: uuid
          type: string
        lastUsedAt:
          format: date-time
          type: string
      required:
        - id
        - deviceName
        - current
        - createdAt
        - lastUsedAt
      type: object
    LoginSessionList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/LoginSession'
          type: array
      required:
        - items
      type: object
    ManualGateEventInput:
      additionalProperties: false
      properties:
        direction:
          $ref: '#/components/schemas/GateDirection'
        plate:
          $ref: '#/components/schemas/PlateText'
      required:
        - plate
        - direction
      type: object
    MediaURL:
      description: The url that POST /media returned. That of a PDF carries the original file name in the query parameter name.
      maxLength: 1000
      pattern: ^/media/[0-9a-f-]{36}\.(jpg|pdf\?name=\S+)$
      type: string
    MediaURLs:
      items:
        $ref: '#/components/schemas/MediaURL'
      maxItems: 5
      type: array
      uniqueItems: true
    Member:
      properties:
        createdAt:
          format: date-time
          type: string
        declaredMoveInDate:
          format: date
          type: string
        endsAt:
          format: date-time
          type: string
        households:
          description: The unit's current and incoming household. Lists omit it.
          items:
            $ref: '#/components/schemas/UnitHousehold'
          type: array
        id:
          format: uuid
          type: string
        name:
          type: string
        needsHouseholdChoice:
          description: The unit is occupied or the declared move-in is in the future, so bulk approval skips the request.
          type: boolean
        occupantNames:
          description: The verified members of the unit.
          items:
            type: string
          type: array
        phone:
          type: string
        rejectionReason:
          type: string
        relation:
          $ref: '#/components/schemas/MemberRelation'
        relationConfirmed:
          type: boolean
        startsAt:
          format: date-time
          type: string
        status:
          $ref: '#/components/schemas/MembershipStatus'
        unit:
          $ref: '#/components/schemas/UnitAddress'
        unitId:
          format: uuid
          type: string
        unitOccupied:
          description: Whether the unit has an incoming household, or a current one that has or had members.
          type: boolean
      required:
        - id
        - status
        - name
        - phone
        - unitId
        - unit
        - relation
        - relationConfirmed
        - unitOccupied
        - needsHouseholdChoice
        - occupantNames
        - createdAt
      type: object
    MemberApprovalInput:
      additionalProperties: false
      properties:
        household:
          $ref: '#/components/schemas/HouseholdChoice'
        moveInDate:
          description: Required for a new household. At most 366 days from today.
          format: date
          type: string
        relation:
          $ref: '#/components/schemas/MemberRelation'
      type: object
    MemberCounts:
      properties:
        left:
          type: integer
        pending:
          type: integer
        rejected:
          type: integer
        unconfirmed:
          type: integer
        verified:
          type: integer
      required:
        - pending
        - verified
        - unconfirmed
        - rejected
        - left
      type: object
    MemberFilter:
      description: A membership status, or unconfirmed for verified members whose relation no manager has confirmed.
      enum:
        - pending
        - verified
        - unconfirmed
        - rejected
        - left
      type: string
    MemberPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Member'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    MemberRelation:
      enum:
        - owner
        - tenant
        - family
      type: string
    MemberRelationInput:
      additionalProperties: false
      properties:
        relation:
          $ref: '#/components/schemas/MemberRelation'
      required:
        - relation
      type: object
    MemberSelection:
      additionalProperties: false
      properties:
        ids:
          items:
            format: uuid
            type: string
          maxItems: 100
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - ids
      type: object
    MembershipRequest:
      additionalProperties: false
      properties:
        building:
          maxLength: 20
          type: string
        complexId:
          format: uuid
          type: string
        moveInMonth:
          $ref: '#/components/schemas/Month'
        name:
          $ref: '#/components/schemas/PersonName'
        number:
          maxLength: 20
          type: string
        phone:
          $ref: '#/components/schemas/PhoneNumber'
        relation:
          $ref: '#/components/schemas/MemberRelation'
      required:
        - complexId
        - building
        - number
        - name
        - phone
      type: object
    MembershipStatus:
      enum:
        - pending
        - verified
        - rejected
        - left
      type: string
    Month:
      pattern: ^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$
      type: string
    MoveInDateInput:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
      required:
        - date
      type: object
    MoveInMonthInput:
      additionalProperties: false
      properties:
        month:
          $ref: '#/components/schemas/Month'
      required:
        - month
      type: object
    MoveOutInput:
      additionalProperties: false
      properties:
        date:
          description: Access ends when this date begins. From today to 366 days ahead; today by default.
          format: date
          type: string
      type: object
    NewComplaint:
      additionalProperties: false
      description: Staff give either unit or plate. Residents give neither.
      properties:
        category:
          $ref: '#/components/schemas/ComplaintCategory'
        id:
          description: Generated by the client. Repeating it creates nothing.
          format: uuid
          type: string
        location:
          maxLength: 100
          pattern: \S
          type: string
        photoUrls:
          $ref: '#/components/schemas/CommunityPhotoURLs'
        plate:
          maxLength: 30
          pattern: \S
          type: string
        text:
          maxLength: 3000
          pattern: \S
          type: string
        unit:
          $ref: '#/components/schemas/ComplaintUnitInput'
      required:
        - id
        - category
        - location
        - text
        - photoUrls
      type: object
    NewListing:
      additionalProperties: false
      properties:
        description:
          maxLength: 3000
          type: string
        id:
          description: Generated by the client. Repeating it creates nothing.
          format: uuid
          type: string
        photoUrls:
          $ref: '#/components/schemas/CommunityPhotoURLs'
        price:
          description: 0 is free.
          maximum: 100000000
          minimum: 0
          type: integer
        state:
          $ref: '#/components/schemas/ListingState'
        title:
          maxLength: 60
          pattern: \S
          type: string
      required:
        - id
        - title
        - description
        - price
        - photoUrls
        - state
      type: object
    NewPassword:
      description: At most 72 bytes of UTF-8.
      maxLength: 72
      minLength: 8
      type: string
    NewPost:
      additionalProperties: false
      properties:
        id:
          description: Generated by the client. Repeating it creates nothing.
          format: uuid
          type: string
        photoUrls:
          $ref: '#/components/schemas/CommunityPhotoURLs'
        text:
          maxLength: 5000
          pattern: \S
          type: string
        topic:
          $ref: '#/components/schemas/PostTopic'
      required:
        - id
        - topic
        - text
        - photoUrls
      type: object
    NewReply:
      additionalProperties: false
      description: A comment, a chat message or a reply to a complaint.
      properties:
        id:
          description: Generated by the client. Repeating it creates nothing; with other text it answers 409 id_in_use.
          format: uuid
          type: string
        text:
          maxLength: 1000
          pattern: \S
          type: string
      required:
        - id
        - text
      type: object
    Nickname:
      maxLength: 20
      pattern: \S
      type: string
    Notice:
      properties:
        attachmentUrls:
          $ref: '#/components/schemas/MediaURLs'
        body:
          type: string
        buildings:
          $ref: '#/components/schemas/AddressedBuildings'
        eventDate:
          format: date
          type: string
        id:
          format: uuid
          type: string
        notify:
          type: boolean
        pinned:
          type: boolean
        public:
          type: boolean
        publishedAt:
          format: date-time
          type: string
        scheduled:
          description: The notice waits for publishedAt.
          type: boolean
        title:
          type: string
      required:
        - id
        - title
        - body
        - pinned
        - public
        - buildings
        - attachmentUrls
        - notify
        - scheduled
        - publishedAt
      type: object
    NoticeInput:
      additionalProperties: false
      properties:
        attachmentUrls:
          $ref: '#/components/schemas/MediaURLs'
        body:
          maxLength: 10000
          pattern: \S
          type: string
        buildings:
          $ref: '#/components/schemas/AddressedBuildings'
        eventDate:
          format: date
          type: string
        id:
          description: Makes a repeated create return the first notice. An update ignores it.
          format: uuid
          type: string
        notify:
          description: Whether publication notifies the audience. True by default.
          type: boolean
        pinned:
          type: boolean
        public:
          description: Applicants can read it, unless it is addressed to chosen buildings.
          type: boolean
        publishAt:
          description: A time within the next year. Without it the notice is published at once.
          format: date-time
          type: string
        title:
          maxLength: 100
          pattern: \S
          type: string
      required:
        - title
        - body
        - pinned
        - public
      type: object
    NoticePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/NoticeSummary'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    NoticeReadCounts:
      properties:
        householdCount:
          type: integer
        joinedCount:
          description: Households with a verified member.
          type: integer
        readCount:
          type: integer
      required:
        - householdCount
        - joinedCount
        - readCount
      type: object
    NoticeSummary:
      properties:
        eventDate:
          format: date
          type: string
        id:
          format: uuid
          type: string
        pinned:
          type: boolean
        publishedAt:
          format: date-time
          type: string
        scheduled:
          type: boolean
        title:
          type: string
        unread:
          type: boolean
      required:
        - id
        - title
        - pinned
        - unread
        - scheduled
        - publishedAt
      type: object
    NoticeUnreadBuilding:
      properties:
        building:
          type: string
        joinedNumbers:
          description: Units with a verified member.
          items:
            type: string
          type: array
        unjoinedNumbers:
          description: Units where nobody uses the app.
          items:
            type: string
          type: array
      required:
        - building
        - joinedNumbers
        - unjoinedNumbers
      type: object
    NoticeUnreadBuildingList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/NoticeUnreadBuilding'
          type: array
      required:
        - items
      type: object
    NotificationCategory:
      enum:
        - notices
        - events
        - household
        - community
        - benefits
      type: string
    NotificationSettings:
      additionalProperties: false
      properties:
        enabledCategories:
          items:
            $ref: '#/components/schemas/NotificationCategory'
          maxItems: 5
          type: array
          uniqueItems: true
      required:
        - enabledCategories
      type: object
    OfficeBookingInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 20
          pattern: \S
          type: string
        number:
          maxLength: 20
          pattern: \S
          type: string
      required:
        - building
        - number
      type: object
    OwnHousehold:
      properties:
        area:
          format: double
          type: number
        household:
          $ref: '#/components/schemas/UnitHousehold'
      required:
        - household
      type: object
    Parcel:
      properties:
        hasMembers:
          description: Somebody in the household uses the app. Otherwise no notification reached it.
          type: boolean
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/ParcelKind'
        memo:
          type: string
        movedOut:
          description: The household has left the unit.
          type: boolean
        pickedUpAt:
          format: date-time
          type: string
        receivedAt:
          format: date-time
          type: string
        storageLocation:
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - unit
        - kind
        - storageLocation
        - memo
        - movedOut
        - hasMembers
        - receivedAt
      type: object
    ParcelInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 30
          pattern: \S
          type: string
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/ParcelKind'
        memo:
          maxLength: 100
          type: string
        number:
          maxLength: 30
          pattern: \S
          type: string
        storageLocation:
          maxLength: 40
          pattern: \S
          type: string
      required:
        - id
        - building
        - number
        - kind
        - storageLocation
        - memo
      type: object
    ParcelKind:
      enum:
        - box
        - chilled
        - registeredMail
      type: string
    ParcelPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Parcel'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ParcelStatus:
      enum:
        - held
        - pickedUp
      type: string
    ParkingChargeList:
      properties:
        items:
          description: vehicleCount is the month's highest simultaneous count.
          items:
            $ref: '#/components/schemas/HouseholdParkingSummary'
          type: array
      required:
        - items
      type: object
    ParkingSettings:
      additionalProperties: false
      properties:
        allowance:
          maximum: 5
          minimum: 0
          type: integer
        extraVehicleFee:
          maximum: 10000000
          minimum: 0
          type: integer
        feeTiers:
          description: The total monthly fee by vehicle count, from one vehicle. When empty, the allowance formula applies.
          items:
            maximum: 10000000
            minimum: 0
            type: integer
          maxItems: 10
          type: array
        maxVehicleCount:
          maximum: 20
          minimum: 1
          type: integer
        monthlyPassLimit:
          maximum: 300
          minimum: 1
          type: integer
      required:
        - allowance
        - extraVehicleFee
        - feeTiers
      type: object
    ParkingTerms:
      additionalProperties: false
      properties:
        allowance:
          maximum: 5
          minimum: 0
          type: integer
        extraVehicleFee:
          maximum: 10000000
          minimum: 0
          type: integer
      required:
        - allowance
        - extraVehicleFee
      type: object
    PasswordChangeInput:
      additionalProperties: false
      properties:
        currentPassword:
          maxLength: 200
          minLength: 1
          type: string
        newPassword:
          $ref: '#/components/schemas/NewPassword'
      required:
        - currentPassword
        - newPassword
      type: object
    PasswordResetInput:
      additionalProperties: false
      properties:
        code:
          pattern: ^[0-9]{8}$
          type: string
        email:
          $ref: '#/components/schemas/Email'
        newPassword:
          $ref: '#/components/schemas/NewPassword'
      required:
        - email
        - code
        - newPassword
      type: object
    PasswordResetRequest:
      additionalProperties: false
      properties:
        email:
          $ref: '#/components/schemas/Email'
      required:
        - email
      type: object
    PersonName:
      maxLength: 40
      pattern: \S
      type: string
    PhoneNumber:
      pattern: ^\+?[0-9][0-9 -]{6,18}[0-9]$
      type: string
    Place:
      properties:
        address:
          type: string
        category:
          $ref: '#/components/schemas/PlaceCategory'
        hours:
          type: string
        id:
          format: uuid
          type: string
        latitude:
          format: double
          type: number
        longitude:
          format: double
          type: number
        name:
          type: string
        phone:
          type: string
        specialty:
          type: string
      required:
        - id
        - category
        - name
        - specialty
        - address
        - phone
        - hours
      type: object
    PlaceCategory:
      enum:
        - hospital
        - academy
        - shop
      type: string
    PlaceDetail:
      properties:
        coupons:
          items:
            $ref: '#/components/schemas/Coupon'
          type: array
        place:
          $ref: '#/components/schemas/Place'
      required:
        - place
        - coupons
      type: object
    PlaceImport:
      properties:
        duplicateCount:
          type: integer
        duplicates:
          description: The first 100.
          items:
            $ref: '#/components/schemas/PlaceImportDuplicate'
          type: array
        errors:
          description: The first problem of each of the first 100 invalid rows.
          items:
            $ref: '#/components/schemas/SpreadsheetProblem'
          type: array
        hasOtherSheets:
          description: The workbook has further sheets that were not read.
          type: boolean
        id:
          format: uuid
          type: string
        invalidCount:
          type: integer
        newCount:
          type: integer
        rowCount:
          description: The sum of newCount, updatedCount, duplicateCount and invalidCount.
          type: integer
        samples:
          items:
            $ref: '#/components/schemas/PlaceInput'
          type: array
        unlocatedCount:
          description: Places without coordinates.
          type: integer
        updatedCount:
          type: integer
      required:
        - id
        - rowCount
        - newCount
        - updatedCount
        - duplicateCount
        - invalidCount
        - unlocatedCount
        - hasOtherSheets
        - samples
        - duplicates
        - errors
      type: object
    PlaceImportDuplicate:
      properties:
        firstRow:
          type: integer
        name:
          type: string
        row:
          type: integer
      required:
        - row
        - firstRow
        - name
      type: object
    PlaceInput:
      additionalProperties: false
      properties:
        address:
          maxLength: 200
          pattern: \S
          type: string
        category:
          $ref: '#/components/schemas/PlaceCategory'
        hours:
          maxLength: 300
          type: string
        latitude:
          format: double
          maximum: 90
          minimum: -90
          type: number
        longitude:
          format: double
          maximum: 180
          minimum: -180
          type: number
        name:
          maxLength: 100
          pattern: \S
          type: string
        phone:
          pattern: ^(\+?[0-9][0-9 -]{5,17}[0-9])?$
          type: string
        specialty:
          maxLength: 60
          type: string
      required:
        - category
        - name
        - specialty
        - address
        - phone
        - hours
      type: object
    PlaceList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/PlaceSummary'
          type: array
      required:
        - items
      type: object
    PlaceSummary:
      properties:
        address:
          type: string
        hasCoupon:
          type: boolean
        id:
          format: uuid
          type: string
        latitude:
          format: double
          type: number
        longitude:
          format: double
          type: number
        name:
          type: string
        specialty:
          type: string
      required:
        - id
        - name
        - specialty
        - address
        - hasCoupon
      type: object
    PlateCandidateList:
      properties:
        items:
          items:
            type: string
          type: array
      required:
        - items
      type: object
    PlateCheck:
      properties:
        details:
          $ref: '#/components/schemas/PlateCheckDetails'
        plate:
          description: The normalised input.
          type: string
        result:
          $ref: '#/components/schemas/PlateCheckResult'
      required:
        - result
        - plate
      type: object
    PlateCheckDetails:
      properties:
        earlierUnknownTimes:
          description: The first unknown result of each day, newest first.
          items:
            format: date-time
            type: string
          type: array
        owner:
          $ref: '#/components/schemas/VehicleOwner'
        passes:
          description: Passes that are valid now, also when the car has left, and overstaying ones.
          items:
            $ref: '#/components/schemas/VisitorPass'
          type: array
      required:
        - passes
        - earlierUnknownTimes
      type: object
    PlateCheckResult:
      enum:
        - registered
        - visitor
        - unknown
      type: string
    PlateInput:
      additionalProperties: false
      properties:
        plate:
          $ref: '#/components/schemas/PlateText'
      required:
        - plate
      type: object
    PlateText:
      description: A licence plate as typed. The server normalises it.
      maxLength: 60
      type: string
    Post:
      properties:
        author:
          $ref: '#/components/schemas/CommunityMember'
        commentCount:
          type: integer
        createdAt:
          format: date-time
          type: string
        edited:
          type: boolean
        id:
          format: uuid
          type: string
        likeCount:
          type: integer
        liked:
          type: boolean
        official:
          description: Written by a manager.
          type: boolean
        photoUrls:
          items:
            type: string
          type: array
        removalReason:
          type: string
        status:
          $ref: '#/components/schemas/PostStatus'
        text:
          type: string
        topic:
          $ref: '#/components/schemas/PostTopic'
      required:
        - id
        - official
        - topic
        - text
        - photoUrls
        - status
        - edited
        - liked
        - likeCount
        - commentCount
        - createdAt
      type: object
    PostInput:
      additionalProperties: false
      properties:
        photoUrls:
          $ref: '#/components/schemas/CommunityPhotoURLs'
        text:
          maxLength: 5000
          pattern: \S
          type: string
        topic:
          $ref: '#/components/schemas/PostTopic'
      required:
        - topic
        - text
        - photoUrls
      type: object
    PostPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/Post'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    PostStatus:
      enum:
        - visible
        - hidden
        - removed
      type: string
    PostTopic:
      enum:
        - general
        - question
        - news
        - lostAndFound
      type: string
    Problem:
      properties:
        code:
          description: Stable identifier that clients map to a message.
          type: string
        detail:
          type: string
        errors:
          items:
            $ref: '#/components/schemas/FieldError'
          type: array
        status:
          type: integer
        title:
          type: string
      required:
        - status
        - code
        - title
        - detail
      type: object
    Profile:
      properties:
        access:
          $ref: '#/components/schemas/Access'
        email:
          type: string
        id:
          format: uuid
          type: string
        membership:
          $ref: '#/components/schemas/ProfileMembership'
        nickname:
          type: string
        photoUrl:
          type: string
      required:
        - id
        - email
        - nickname
        - access
      type: object
    ProfileInput:
      additionalProperties: false
      properties:
        nickname:
          $ref: '#/components/schemas/Nickname'
      type: object
    ProfileMembership:
      properties:
        complex:
          $ref: '#/components/schemas/Complex'
        createdAt:
          format: date-time
          type: string
        endsAt:
          format: date-time
          type: string
        floor:
          type: integer
        id:
          format: uuid
          type: string
        name:
          type: string
        rejectionReason:
          type: string
        startsAt:
          format: date-time
          type: string
        status:
          $ref: '#/components/schemas/MembershipStatus'
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - status
        - name
        - complex
        - createdAt
      type: object
    ProfilePhotoInput:
      additionalProperties: false
      properties:
        url:
          description: The url of an uploaded photo.
          pattern: ^/media/[0-9a-f-]{36}\.jpg$
          type: string
      required:
        - url
      type: object
    ProvisionedDevice:
      properties:
        id:
          format: uuid
          type: string
        name:
          type: string
        room:
          type: string
        topic:
          description: The MQTT topic prefix.
          type: string
        type:
          $ref: '#/components/schemas/HomeDeviceType'
      required:
        - id
        - room
        - name
        - type
        - topic
      type: object
    ProvisionedDeviceGroup:
      properties:
        id:
          description: The id of one device of the group.
          format: uuid
          type: string
        name:
          type: string
        room:
          type: string
        type:
          $ref: '#/components/schemas/HomeDeviceType'
        unitCount:
          type: integer
      required:
        - id
        - room
        - name
        - type
        - unitCount
      type: object
    ProvisionedDeviceGroupList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ProvisionedDeviceGroup'
          type: array
      required:
        - items
      type: object
    ProvisionedDeviceList:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ProvisionedDevice'
          type: array
      required:
        - items
      type: object
    PushTokenInput:
      additionalProperties: false
      properties:
        language:
          enum:
            - ko
            - en
          type: string
        platform:
          enum:
            - ios
            - android
          type: string
        token:
          maxLength: 1000
          minLength: 1
          type: string
      required:
        - token
        - platform
        - language
      type: object
    ReasonInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 300
          pattern: \S
          type: string
      required:
        - reason
      type: object
    RecentVisitor:
      properties:
        memo:
          type: string
        nights:
          type: integer
        plate:
          type: string
      required:
        - plate
        - memo
        - nights
      type: object
    RefreshInput:
      additionalProperties: false
      properties:
        refreshToken:
          maxLength: 200
          type: string
      required:
        - refreshToken
      type: object
    RepairReserveCertificate:
      properties:
        complexAddress:
          type: string
        complexName:
          type: string
        issueDate:
          format: date
          type: string
        memberNames:
          items:
            type: string
          type: array
        months:
          items:
            $ref: '#/components/schemas/RepairReserveMonth'
          type: array
        officePhone:
          type: string
        total:
          format: int64
          type: integer
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - complexName
        - complexAddress
        - officePhone
        - unit
        - memberNames
        - months
        - total
        - issueDate
      type: object
    RepairReserveMonth:
      properties:
        amount:
          description: The amount billed for the whole month.
          format: int64
          type: integer
        month:
          $ref: '#/components/schemas/Month'
        partial:
          description: The household moved in or out during the month.
          type: boolean
      required:
        - month
        - amount
        - partial
      type: object
    ReportCase:
      properties:
        author:
          $ref: '#/components/schemas/CommunityMember'
        copies:
          description: One per distinct version.
          items:
            $ref: '#/components/schemas/ReportCopy'
          type: array
        createdAt:
          format: date-time
          type: string
        hidden:
          type: boolean
        id:
          format: uuid
          type: string
        reasons:
          description: One per report.
          items:
            $ref: '#/components/schemas/ReportReason'
          type: array
        targetKind:
          $ref: '#/components/schemas/ReportTargetKind'
      required:
        - id
        - targetKind
        - hidden
        - reasons
        - copies
        - createdAt
      type: object
    ReportCasePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/ReportCase'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    ReportCopy:
      description: The target as a reporter saw it.
      properties:
        photoUrls:
          items:
            type: string
          type: array
        text:
          type: string
      required:
        - text
        - photoUrls
      type: object
    ReportInput:
      additionalProperties: false
      properties:
        reason:
          $ref: '#/components/schemas/ReportReason'
        targetId:
          format: uuid
          type: string
        targetKind:
          $ref: '#/components/schemas/ReportTargetKind'
      required:
        - targetKind
        - targetId
        - reason
      type: object
    ReportReason:
      enum:
        - spam
        - abuse
        - privacy
        - fraud
        - other
      type: string
    ReportResolution:
      additionalProperties: false
      properties:
        decision:
          description: keep restores a hidden post. remove warns a reported user.
          enum:
            - keep
            - remove
          type: string
        reason:
          maxLength: 200
          pattern: \S
          type: string
      required:
        - decision
        - reason
      type: object
    ReportTargetKind:
      enum:
        - post
        - comment
        - listing
        - message
        - user
      type: string
    SessionAttendee:
      properties:
        byOffice:
          type: boolean
        id:
          format: uuid
          type: string
        name:
          description: Absent when the office booked or the resident has left the household.
          type: string
        status:
          $ref: '#/components/schemas/FacilityBookingStatus'
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - status
        - unit
        - byOffice
      type: object
    SessionCapacityInput:
      additionalProperties: false
      properties:
        capacity:
          maximum: 1000
          minimum: 1
          type: integer
      required:
        - capacity
      type: object
    SessionClockTime:
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      type: string
    SessionRoster:
      properties:
        attendanceOpensAt:
          format: date-time
          type: string
        attendees:
          items:
            $ref: '#/components/schemas/SessionAttendee'
          type: array
        facilityName:
          type: string
        session:
          $ref: '#/components/schemas/FacilitySession'
      required:
        - facilityName
        - session
        - attendanceOpensAt
        - attendees
      type: object
    SessionSeriesInput:
      additionalProperties: false
      properties:
        capacity:
          maximum: 1000
          minimum: 1
          type: integer
        durationMinutes:
          maximum: 720
          minimum: 10
          type: integer
        firstDate:
          format: date
          type: string
        lastDate:
          format: date
          type: string
        startTime:
          $ref: '#/components/schemas/SessionClockTime'
        weekdays:
          description: 0 is Sunday.
          items:
            maximum: 6
            minimum: 0
            type: integer
          maxItems: 7
          minItems: 1
          type: array
      required:
        - firstDate
        - lastDate
        - weekdays
        - startTime
        - durationMinutes
        - capacity
      type: object
    SessionSeriesResult:
      properties:
        createdCount:
          type: integer
        skippedCount:
          type: integer
      required:
        - createdCount
        - skippedCount
      type: object
    SignUpInput:
      additionalProperties: false
      properties:
        ageConfirmed:
          description: The user is 14 or older.
          type: boolean
        deviceName:
          maxLength: 100
          type: string
        email:
          $ref: '#/components/schemas/Email'
        nickname:
          $ref: '#/components/schemas/Nickname'
        password:
          $ref: '#/components/schemas/NewPassword'
        termsAccepted:
          type: boolean
      required:
        - email
        - password
        - nickname
        - termsAccepted
        - ageConfirmed
      type: object
    SlotAvailability:
      properties:
        days:
          items:
            $ref: '#/components/schemas/SlotDay'
          type: array
        earliestDate:
          format: date
          type: string
        latestDate:
          format: date
          type: string
      required:
        - earliestDate
        - latestDate
        - days
      type: object
    SlotBlock:
      enum:
        - am
        - pm
      type: string
    SlotBooking:
      properties:
        block:
          $ref: '#/components/schemas/SlotBlock'
        createdAt:
          format: date-time
          type: string
        date:
          format: date
          type: string
        elevator:
          type: boolean
        id:
          format: uuid
          type: string
        kind:
          $ref: '#/components/schemas/SlotKind'
        ladderTruck:
          type: boolean
        memo:
          type: string
        rejectionReason:
          type: string
        status:
          $ref: '#/components/schemas/SlotBookingStatus'
      required:
        - id
        - kind
        - date
        - block
        - ladderTruck
        - elevator
        - memo
        - status
        - createdAt
      type: object
    SlotBookingInput:
      additionalProperties: false
      properties:
        block:
          $ref: '#/components/schemas/SlotBlock'
        date:
          format: date
          type: string
        elevator:
          type: boolean
        kind:
          $ref: '#/components/schemas/SlotKind'
        ladderTruck:
          type: boolean
        memo:
          maxLength: 300
          type: string
      required:
        - kind
        - date
        - block
        - ladderTruck
        - elevator
      type: object
    SlotBookingPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SlotBooking'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    SlotBookingStatus:
      description: A pending request is expired once its date has passed.
      enum:
        - pending
        - approved
        - rejected
        - cancelled
        - expired
      type: string
    SlotDay:
      description: The free blocks of one date for each kind.
      properties:
        date:
          format: date
          type: string
        inspection:
          items:
            $ref: '#/components/schemas/SlotBlock'
          type: array
        move:
          items:
            $ref: '#/components/schemas/SlotBlock'
          type: array
      required:
        - date
        - move
        - inspection
      type: object
    SlotKind:
      enum:
        - move
        - inspection
      type: string
    SlotQueueItem:
      properties:
        booking:
          $ref: '#/components/schemas/SlotBooking'
        competingCount:
          description: Other pending requests for the same slot.
          type: integer
        conflict:
          description: What prevents an approval.
          enum:
            - blocked
            - taken
          type: string
        contactName:
          type: string
        contactPhone:
          type: string
        id:
          format: uuid
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - booking
        - unit
        - competingCount
      type: object
    SlotQueuePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SlotQueueItem'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    SlotSettings:
      additionalProperties: false
      properties:
        blockedDates:
          items:
            format: date
            type: string
          maxItems: 366
          type: array
        inspectionsPerBlock:
          maximum: 500
          minimum: 0
          type: integer
      required:
        - inspectionsPerBlock
        - blockedDates
      type: object
    SpreadsheetProblem:
      additionalProperties: false
      description: A row or cell of an uploaded spreadsheet that cannot be used.
      properties:
        code:
          type: string
        column:
          description: The header label, or the column letter when there is none.
          type: string
        expected:
          description: The value that the rest of the file implies.
          type: string
        row:
          description: The row number that a spreadsheet program shows.
          type: integer
        value:
          description: The text of the cell.
          type: string
      required:
        - row
        - code
      type: object
      x-go-type: spreadsheet.Problem
      x-go-type-import:
        path: madang/server/internal/platform/spreadsheet
    StaffInvitation:
      properties:
        createdAt:
          format: date-time
          type: string
        expiresAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        role:
          $ref: '#/components/schemas/StaffRole'
      required:
        - id
        - role
        - createdAt
        - expiresAt
      type: object
    StaffInvitationInput:
      additionalProperties: false
      properties:
        role:
          $ref: '#/components/schemas/StaffRole'
      required:
        - role
      type: object
    StaffMember:
      properties:
        id:
          format: uuid
          type: string
        name:
          type: string
        phone:
          type: string
        role:
          $ref: '#/components/schemas/StaffRole'
      required:
        - id
        - role
        - name
        - phone
      type: object
    StaffOverview:
      properties:
        invitations:
          items:
            $ref: '#/components/schemas/StaffInvitation'
          type: array
        members:
          items:
            $ref: '#/components/schemas/StaffMember'
          type: array
      required:
        - members
        - invitations
      type: object
    StaffRole:
      enum:
        - manager
        - guard
      type: string
    SupportTicket:
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        mailed:
          type: boolean
        text:
          type: string
      required:
        - id
        - text
        - mailed
        - createdAt
      type: object
    SupportTicketInput:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        text:
          maxLength: 2000
          pattern: \S
          type: string
      required:
        - id
        - text
      type: object
    SupportTicketPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SupportTicket'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    Tokens:
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
        - accessToken
        - refreshToken
      type: object
    UnannouncedVisitorInput:
      additionalProperties: false
      properties:
        building:
          maxLength: 30
          type: string
        memo:
          maxLength: 60
          type: string
        nights:
          maximum: 3
          minimum: 1
          type: integer
        number:
          maxLength: 30
          type: string
        plate:
          $ref: '#/components/schemas/PlateText'
      required:
        - plate
        - building
        - number
        - nights
      type: object
    UninspectedUnit:
      properties:
        hasMembers:
          type: boolean
        id:
          format: uuid
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - unit
        - hasMembers
      type: object
    UninspectedUnitPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/UninspectedUnit'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    UnitAddress:
      properties:
        building:
          description: Without the suffix 동.
          type: string
        number:
          description: Without the suffix 호.
          type: string
      required:
        - building
        - number
      type: object
    UnitCounts:
      properties:
        all:
          type: integer
        inactive:
          type: integer
        registered:
          type: integer
        unregistered:
          type: integer
      required:
        - all
        - registered
        - unregistered
        - inactive
      type: object
    UnitCreationResult:
      properties:
        createdCount:
          type: integer
      required:
        - createdCount
      type: object
    UnitDetail:
      properties:
        active:
          type: boolean
        area:
          format: double
          type: number
        building:
          type: string
        floor:
          type: integer
        households:
          items:
            $ref: '#/components/schemas/UnitHousehold'
          type: array
        id:
          format: uuid
          type: string
        lineNumber:
          type: integer
        number:
          type: string
      required:
        - id
        - building
        - number
        - active
        - households
      type: object
    UnitFees:
      properties:
        households:
          items:
            $ref: '#/components/schemas/FeeHousehold'
          type: array
        nextCursor:
          nullable: true
          type: string
        statements:
          description: Highest month first.
          items:
            $ref: '#/components/schemas/FeeStatement'
          type: array
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - unit
        - statements
        - nextCursor
        - households
      type: object
    UnitFilter:
      enum:
        - all
        - registered
        - unregistered
        - inactive
      type: string
    UnitGridInput:
      additionalProperties: false
      properties:
        buildings:
          items:
            maxLength: 20
            type: string
          maxItems: 200
          minItems: 1
          type: array
        floorCount:
          maximum: 99
          minimum: 1
          type: integer
        lineCount:
          maximum: 99
          minimum: 1
          type: integer
      required:
        - buildings
        - floorCount
        - lineCount
      type: object
    UnitHousehold:
      properties:
        hadMembers:
          description: A membership of the household has ended.
          type: boolean
        id:
          format: uuid
          type: string
        members:
          items:
            $ref: '#/components/schemas/HouseholdMember'
          type: array
        moveInDate:
          format: date
          type: string
        moveOutDate:
          format: date
          type: string
        status:
          $ref: '#/components/schemas/HouseholdStatus'
      required:
        - id
        - status
        - members
        - hadMembers
      type: object
    UnitImport:
      properties:
        buildingCount:
          type: integer
        errorCount:
          type: integer
        errors:
          description: The first 200 errors.
          items:
            $ref: '#/components/schemas/SpreadsheetProblem'
          type: array
        fileName:
          type: string
        hasOtherSheets:
          description: The workbook has further sheets that were not read.
          type: boolean
        id:
          format: uuid
          type: string
        newUnitCount:
          type: integer
        unitCount:
          type: integer
        units:
          description: The first 10 units.
          items:
            $ref: '#/components/schemas/ImportedUnit'
          type: array
      required:
        - id
        - fileName
        - unitCount
        - newUnitCount
        - buildingCount
        - hasOtherSheets
        - errorCount
        - errors
        - units
      type: object
    UnitInput:
      additionalProperties: false
      properties:
        active:
          type: boolean
        area:
          format: double
          maximum: 2000
          minimum: 1
          type: number
        building:
          maxLength: 20
          type: string
        floor:
          maximum: 200
          minimum: -10
          type: integer
        lineNumber:
          maximum: 99
          minimum: 0
          type: integer
        number:
          maxLength: 20
          type: string
      required:
        - building
        - number
        - active
      type: object
    UnitPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/UnitSummary'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    UnitSummary:
      properties:
        active:
          type: boolean
        area:
          format: double
          type: number
        building:
          type: string
        floor:
          type: integer
        id:
          format: uuid
          type: string
        memberNames:
          items:
            type: string
          type: array
        number:
          type: string
      required:
        - id
        - building
        - number
        - active
        - memberNames
      type: object
    UploadedMedia:
      properties:
        url:
          $ref: '#/components/schemas/MediaURL'
      required:
        - url
      type: object
    Vehicle:
      properties:
        addedAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        model:
          type: string
        monthlyFee:
          description: What this vehicle adds to the fee of the earlier ones.
          type: integer
        plate:
          type: string
      required:
        - id
        - plate
        - model
        - addedAt
        - monthlyFee
      type: object
    VehicleClaim:
      properties:
        claimant:
          $ref: '#/components/schemas/UnitAddress'
        createdAt:
          format: date-time
          type: string
        holder:
          $ref: '#/components/schemas/UnitAddress'
        id:
          format: uuid
          type: string
        model:
          type: string
        plate:
          type: string
      required:
        - id
        - plate
        - model
        - claimant
        - createdAt
      type: object
    VehicleClaimDecision:
      additionalProperties: false
      properties:
        approved:
          type: boolean
      required:
        - approved
      type: object
    VehicleClaimPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/VehicleClaim'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    VehicleInput:
      additionalProperties: false
      properties:
        model:
          maxLength: 40
          type: string
        plate:
          $ref: '#/components/schemas/PlateText'
      required:
        - plate
      type: object
    VehicleOwner:
      properties:
        householdId:
          format: uuid
          type: string
        model:
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - householdId
        - unit
        - model
      type: object
    VisitorFilter:
      enum:
        - all
        - inside
        - scheduled
        - finished
        - overstay
      type: string
    VisitorPass:
      properties:
        cancellable:
          type: boolean
        editable:
          type: boolean
        entryAt:
          format: date-time
          type: string
        exitAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        lastDate:
          description: The last day of the validity.
          format: date
          type: string
        memo:
          type: string
        nights:
          type: integer
        overstaySince:
          description: For staff only.
          format: date-time
          type: string
        plate:
          type: string
        repeat:
          $ref: '#/components/schemas/VisitorRepeat'
        status:
          $ref: '#/components/schemas/VisitorStatus'
        unannounced:
          type: boolean
        unit:
          $ref: '#/components/schemas/UnitAddress'
        visitDate:
          format: date
          type: string
      required:
        - id
        - plate
        - memo
        - unit
        - visitDate
        - lastDate
        - status
        - unannounced
        - editable
        - cancellable
      type: object
    VisitorPassBalance:
      properties:
        limit:
          type: integer
        remaining:
          type: integer
      required:
        - limit
        - remaining
      type: object
    VisitorPassInput:
      additionalProperties: false
      description: Has either nights or repeat.
      properties:
        memo:
          maxLength: 60
          type: string
        nights:
          maximum: 3
          minimum: 1
          type: integer
        plate:
          $ref: '#/components/schemas/PlateText'
        repeat:
          $ref: '#/components/schemas/VisitorRepeat'
        visitDate:
          format: date
          type: string
      required:
        - plate
        - visitDate
      type: object
    VisitorPassPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/VisitorPass'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    VisitorRepeat:
      additionalProperties: false
      properties:
        until:
          format: date
          type: string
        weekdays:
          description: 0 is Sunday.
          items:
            maximum: 6
            minimum: 0
            type: integer
          maxItems: 7
          minItems: 1
          type: array
          uniqueItems: true
      required:
        - weekdays
        - until
      type: object
    VisitorStatus:
      enum:
        - scheduled
        - inside
        - done
        - expired
      type: string
    VisitorSummary:
      properties:
        balance:
          $ref: '#/components/schemas/VisitorPassBalance'
        counts:
          additionalProperties:
            type: integer
          description: Keyed by VisitorFilter.
          type: object
        recentVisitors:
          items:
            $ref: '#/components/schemas/RecentVisitor'
          type: array
      required:
        - counts
        - recentVisitors
      type: object
    Vote:
      properties:
        appBallotCount:
          type: integer
        attachmentUrls:
          items:
            type: string
          type: array
        ballot:
          $ref: '#/components/schemas/VoteBallot'
        buildings:
          items:
            type: string
          type: array
        closedAt:
          format: date-time
          type: string
        closesAt:
          format: date-time
          type: string
        description:
          type: string
        eligibleCount:
          type: integer
        id:
          format: uuid
          type: string
        ineligibility:
          $ref: '#/components/schemas/VoteIneligibility'
        opensAt:
          format: date-time
          type: string
        options:
          items:
            type: string
          type: array
        paperBallotCount:
          type: integer
        pendingPaperCount:
          $ref: '#/components/schemas/VotePaperCountState'
        result:
          $ref: '#/components/schemas/VoteResult'
        scope:
          $ref: '#/components/schemas/VoteScope'
        status:
          $ref: '#/components/schemas/VoteStatus'
        threshold:
          $ref: '#/components/schemas/VoteThreshold'
        title:
          type: string
      required:
        - id
        - title
        - description
        - attachmentUrls
        - options
        - status
        - scope
        - buildings
        - opensAt
        - closesAt
        - eligibleCount
        - appBallotCount
        - paperBallotCount
      type: object
    VoteBallot:
      properties:
        channel:
          $ref: '#/components/schemas/VoteChannel'
        optionIndex:
          description: Absent for a paper ballot and after the close.
          type: integer
        recordedAt:
          format: date-time
          type: string
      required:
        - channel
        - recordedAt
      type: object
    VoteBallotInput:
      additionalProperties: false
      properties:
        optionIndex:
          maximum: 19
          minimum: 0
          type: integer
      required:
        - optionIndex
      type: object
    VoteBuildingTurnout:
      properties:
        appBallotCount:
          type: integer
        building:
          type: string
        eligibleCount:
          type: integer
        paperBallotCount:
          type: integer
      required:
        - building
        - eligibleCount
        - appBallotCount
        - paperBallotCount
      type: object
    VoteChannel:
      enum:
        - app
        - paper
      type: string
    VoteIneligibility:
      enum:
        - otherBuilding
        - notOwner
        - notOnVoterList
      type: string
    VoteInput:
      additionalProperties: false
      properties:
        attachmentUrls:
          $ref: '#/components/schemas/MediaURLs'
        buildings:
          description: Empty for the whole complex.
          items:
            maxLength: 20
            pattern: \S
            type: string
          maxItems: 200
          type: array
        closesAt:
          format: date-time
          type: string
        description:
          maxLength: 10000
          type: string
        opensAt:
          format: date-time
          type: string
        options:
          items:
            maxLength: 100
            pattern: \S
            type: string
          maxItems: 20
          minItems: 2
          type: array
        scope:
          $ref: '#/components/schemas/VoteScope'
        threshold:
          $ref: '#/components/schemas/VoteThreshold'
        title:
          maxLength: 100
          pattern: \S
          type: string
      required:
        - title
        - description
        - attachmentUrls
        - options
        - scope
        - buildings
        - opensAt
        - closesAt
      type: object
    VotePage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/VoteSummary'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    VotePaperCountInput:
      additionalProperties: false
      properties:
        counts:
          items:
            maximum: 100000
            minimum: 0
            type: integer
          maxItems: 20
          minItems: 2
          type: array
        invalidCount:
          maximum: 100000
          minimum: 0
          type: integer
      required:
        - counts
        - invalidCount
      type: object
    VotePaperCountState:
      description: A paper count that waits for a second manager. Only managers get it.
      properties:
        countedBy:
          type: string
        countedByCaller:
          type: boolean
      required:
        - countedBy
        - countedByCaller
      type: object
    VoteRecord:
      properties:
        buildings:
          items:
            $ref: '#/components/schemas/VoteBuildingTurnout'
          type: array
        closedBy:
          description: Absent when the vote closed on schedule.
          type: string
        confirmedBy:
          type: string
        countedBy:
          type: string
        releasedAt:
          format: date-time
          type: string
      required:
        - buildings
        - releasedAt
      type: object
    VoteResult:
      properties:
        counts:
          description: App and paper ballots together for each option.
          items:
            type: integer
          type: array
        invalidCount:
          type: integer
        leadingIndexes:
          description: Several for a tie and none without a valid ballot.
          items:
            type: integer
          type: array
        thresholdMet:
          type: boolean
      required:
        - counts
        - invalidCount
        - leadingIndexes
      type: object
    VoteScope:
      enum:
        - household
        - owner
        - member
      type: string
    VoteStatus:
      enum:
        - draft
        - scheduled
        - open
        - counting
        - closed
      type: string
    VoteSummary:
      properties:
        ballotCount:
          type: integer
        closedAt:
          format: date-time
          type: string
        closesAt:
          format: date-time
          type: string
        eligibleCount:
          type: integer
        hasVoted:
          type: boolean
        id:
          format: uuid
          type: string
        ineligibility:
          $ref: '#/components/schemas/VoteIneligibility'
        opensAt:
          format: date-time
          type: string
        scope:
          $ref: '#/components/schemas/VoteScope'
        status:
          $ref: '#/components/schemas/VoteStatus'
        title:
          type: string
      required:
        - id
        - title
        - status
        - scope
        - opensAt
        - closesAt
        - eligibleCount
        - ballotCount
        - hasVoted
      type: object
    VoteThreshold:
      description: Shares of the eligible voters. Approval is the count of the first option.
      enum:
        - turnoutOverHalf
        - turnoutTenth
        - approvalOverHalf
      type: string
    VoteVoter:
      properties:
        channel:
          $ref: '#/components/schemas/VoteChannel'
        id:
          format: uuid
          type: string
        name:
          description: Present in a vote per member.
          type: string
        recordedAt:
          format: date-time
          type: string
        unit:
          $ref: '#/components/schemas/UnitAddress'
      required:
        - id
        - unit
      type: object
    VoteVoterPage:
      properties:
        items:
          items:
            $ref: '#/components/schemas/VoteVoter'
          type: array
        nextCursor:
          nullable: true
          type: string
      required:
        - items
        - nextCursor
      type: object
    WorkQueue:
      description: Items that wait for staff.
      properties:
        count:
          type: integer
        name:
          type: string
        oldestAt:
          format: date-time
          type: string
      required:
        - name
        - count
      type: object
  securitySchemes:
    bearer:
      scheme: bearer
      type: http
