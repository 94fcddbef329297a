paths:
  /votes:
    get:
      operationId: listVotes
      x-access: [resident, manager]
      parameters:
        - { name: phase, in: query, required: true, schema: { type: string, enum: [preparing, open, closed] } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Latest closing time first. Only managers get drafts and scheduled votes.
          content: { application/json: { schema: { $ref: '#/components/schemas/VotePage' } } }
    post:
      operationId: createVote
      x-access: [manager]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteInput' } } }
      responses:
        '201':
          description: The draft.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vote' } } }
  /votes/{id}:
    get:
      operationId: getVote
      x-access: [resident, manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The vote. It has a result only when its status is closed.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vote' } } }
    put:
      operationId: updateVote
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteInput' } } }
      responses:
        '200':
          description: The vote, which has not opened yet.
          content: { application/json: { schema: { $ref: '#/components/schemas/Vote' } } }
    delete:
      operationId: deleteVote
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Deleted before it opened.
  /votes/{id}/publication:
    post:
      operationId: publishVote
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Scheduled, or open if opensAt has passed.
    delete:
      operationId: unpublishVote
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The scheduled vote is a draft again.
  /votes/{id}/closure:
    post:
      operationId: closeVote
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Closed, or counting if there are paper ballots.
  /votes/{id}/ballot:
    put:
      operationId: castBallot
      x-access: [resident]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VoteBallotInput' } } }
      responses:
        '200':
          description: The caller's one ballot.
          content: { application/json: { schema: { $ref: '#/components/schemas/VoteBallot' } } }
  /votes/{id}/voters:
    get:
      operationId: listVoteVoters
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Search'
        - { name: participation, in: query, schema: { type: string, enum: [none, app, paper] } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The eligible voters in unit order, without their choices.
          content: { application/json: { schema: { $ref: '#/components/schemas/VoteVoterPage' } } }
  /vote-voters/{id}/paper-ballot:
    put:
      operationId: recordPaperBallot
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Paper participation is recorded.
    delete:
      operationId: undoPaperBallot
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: Paper participation is removed.
  /votes/{id}/paper-count:
    put:
      operationId: submitPaperCount
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VotePaperCountInput' } } }
      responses:
        '204':
          description: Stored. The vote closes now if the complex has no other manager.
  /votes/{id}/paper-count/confirmation:
    post:
      operationId: confirmPaperCount
      x-access: [manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VotePaperCountInput' } } }
      responses:
        '204':
          description: A second manager entered the same counts, and the result is released.
  /votes/{id}/record:
    get:
      operationId: getVoteRecord
      x-access: [resident, manager]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: What the printed record of a closed vote adds to the vote.
          content: { application/json: { schema: { $ref: '#/components/schemas/VoteRecord' } } }
components:
  schemas:
    VoteScope:
      type: string
      enum: [household, owner, member]
    VoteStatus:
      type: string
      enum: [draft, scheduled, open, counting, closed]
    VoteThreshold:
      type: string
      description: Shares of the eligible voters. Approval is the count of the first option.
      enum: [turnoutOverHalf, turnoutTenth, approvalOverHalf]
    VoteChannel:
      type: string
      enum: [app, paper]
    VoteInput:
      type: object
      additionalProperties: false
      required: [title, description, attachmentUrls, options, scope, buildings, opensAt, closesAt]
      properties:
        title: { type: string, maxLength: 100, pattern: '\S' }
        description: { type: string, maxLength: 10000 }
        attachmentUrls: { $ref: '#/components/schemas/MediaURLs' }
        options: { type: array, minItems: 2, maxItems: 20, items: { type: string, maxLength: 100, pattern: '\S' } }
        scope: { $ref: '#/components/schemas/VoteScope' }
        buildings: { type: array, description: Empty for the whole complex., maxItems: 200, items: { type: string, maxLength: 20, pattern: '\S' } }
        threshold: { $ref: '#/components/schemas/VoteThreshold' }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
    VoteBallotInput:
      type: object
      additionalProperties: false
      required: [optionIndex]
      properties:
        optionIndex: { type: integer, minimum: 0, maximum: 19 }
    VoteBallot:
      type: object
      required: [channel, recordedAt]
      properties:
        channel: { $ref: '#/components/schemas/VoteChannel' }
        recordedAt: { type: string, format: date-time }
        optionIndex: { type: integer, description: Absent for a paper ballot and after the close. }
    VoteIneligibility:
      type: string
      enum: [otherBuilding, notOwner, notOnVoterList]
    VoteSummary:
      type: object
      required: [id, title, status, scope, opensAt, closesAt, eligibleCount, ballotCount, hasVoted]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/VoteStatus' }
        scope: { $ref: '#/components/schemas/VoteScope' }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        eligibleCount: { type: integer }
        ballotCount: { type: integer }
        hasVoted: { type: boolean }
        ineligibility: { $ref: '#/components/schemas/VoteIneligibility' }
    VotePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VoteSummary' } }
        nextCursor: { type: string, nullable: true }
    VoteResult:
      type: object
      required: [counts, invalidCount, leadingIndexes]
      properties:
        counts: { type: array, description: App and paper ballots together for each option., items: { type: integer } }
        invalidCount: { type: integer }
        leadingIndexes: { type: array, description: Several for a tie and none without a valid ballot., items: { type: integer } }
        thresholdMet: { type: boolean }
    VotePaperCountState:
      type: object
      description: A paper count that waits for a second manager. Only managers get it.
      required: [countedBy, countedByCaller]
      properties:
        countedBy: { type: string }
        countedByCaller: { type: boolean }
    Vote:
      type: object
      required: [id, title, description, attachmentUrls, options, status, scope, buildings, opensAt, closesAt, eligibleCount, appBallotCount, paperBallotCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        attachmentUrls: { type: array, items: { type: string } }
        options: { type: array, items: { type: string } }
        status: { $ref: '#/components/schemas/VoteStatus' }
        scope: { $ref: '#/components/schemas/VoteScope' }
        buildings: { type: array, items: { type: string } }
        threshold: { $ref: '#/components/schemas/VoteThreshold' }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        eligibleCount: { type: integer }
        appBallotCount: { type: integer }
        paperBallotCount: { type: integer }
        ballot: { $ref: '#/components/schemas/VoteBallot' }
        ineligibility: { $ref: '#/components/schemas/VoteIneligibility' }
        pendingPaperCount: { $ref: '#/components/schemas/VotePaperCountState' }
        result: { $ref: '#/components/schemas/VoteResult' }
    VoteVoter:
      type: object
      required: [id, unit]
      properties:
        id: { type: string, format: uuid }
        unit: { $ref: '#/components/schemas/UnitAddress' }
        name: { type: string, description: Present in a vote per member. }
        channel: { $ref: '#/components/schemas/VoteChannel' }
        recordedAt: { type: string, format: date-time }
    VoteVoterPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VoteVoter' } }
        nextCursor: { type: string, nullable: true }
    VotePaperCountInput:
      type: object
      additionalProperties: false
      required: [counts, invalidCount]
      properties:
        counts: { type: array, minItems: 2, maxItems: 20, items: { type: integer, minimum: 0, maximum: 100000 } }
        invalidCount: { type: integer, minimum: 0, maximum: 100000 }
    VoteBuildingTurnout:
      type: object
      required: [building, eligibleCount, appBallotCount, paperBallotCount]
      properties:
        building: { type: string }
        eligibleCount: { type: integer }
        appBallotCount: { type: integer }
        paperBallotCount: { type: integer }
    VoteRecord:
      type: object
      required: [buildings, releasedAt]
      properties:
        buildings: { type: array, items: { $ref: '#/components/schemas/VoteBuildingTurnout' } }
        releasedAt: { type: string, format: date-time }
        closedBy: { type: string, description: Absent when the vote closed on schedule. }
        countedBy: { type: string }
        confirmedBy: { type: string }
