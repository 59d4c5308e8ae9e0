openapi: '3.1.0'
info:
  title: Faxroom API
  version: '1.0.0'
  description: 'A resource of another workspace is 404. Without a trial or subscription, the fax, sender, activity and bulletin routes are 402.'
security: [{ bearer: [] }]
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report readiness
      security: []
      responses:
        '200': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /auth/email:
    post:
      operationId: requestSignIn
      summary: E-mail a sign-in link and code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '202': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /auth/link:
    get:
      operationId: getSignInPage
      summary: Serve the page that opens the app; consumes nothing
      security: []
      parameters: [{ name: token, in: query, schema: { type: string }, required: true }]
      responses:
        '200': { description: HTML., content: { text/html: { schema: { type: string } } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Exchange a link or code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SignInVerification' } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke this session
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      summary: 'Get the account with its workspace, subscription and invitations'
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Change the display name
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account; an owner first transfers or closes the workspace
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /device:
    put:
      operationId: registerDevice
      summary: "Register this session's push token"
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DeviceRegistration' } }
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /workspaces:
    post:
      operationId: createWorkspace
      summary: Test the credentials and create a workspace
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WorkspaceCreation' } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspace:
    patch:
      operationId: updateWorkspace
      summary: Change the name or time zone (owner)
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WorkspaceUpdate' } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: closeWorkspace
      summary: Close the workspace and erase its faxes (owner)
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /workspace/credentials:
    put:
      operationId: updateCredentials
      summary: Test and replace the credentials (owner)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workspace' } } }
        default: { $ref: '#/components/responses/Error' }
  /workspace/owner:
    put:
      operationId: transferOwnership
      summary: Make another member the owner (owner)
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OwnerUpdate' } } }
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /members:
    get:
      operationId: listMembers
      summary: List members and pending invitations
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteMember
      summary: Invite an address (owner)
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MemberInvitation' } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    delete:
      operationId: removeMember
      summary: 'Remove a member or revoke an invitation (owner), or leave'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Send an invitation again (owner)
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/accept:
    post:
      operationId: acceptInvitation
      summary: Join the inviting workspace
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{id}/decline:
    post:
      operationId: declineInvitation
      summary: Decline an invitation
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
  /settings:
    get:
      operationId: getSettings
      summary: "Get the workspace's and this member's settings"
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSettings
      summary: Change settings; downloads and templates need the owner
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SettingsUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Error' }
  /subscription:
    get:
      operationId: getSubscription
      summary: Get the subscription
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SubscriptionState' } }
        default: { $ref: '#/components/responses/Error' }
  /subscription/trial:
    post:
      operationId: startTrial
      summary: "Start the account's one 30-day trial (owner)"
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SubscriptionState' } }
        default: { $ref: '#/components/responses/Error' }
  /subscription/cancel:
    post:
      operationId: cancelSubscription
      summary: Cancel at the end of the period (owner)
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SubscriptionState' } }
        default: { $ref: '#/components/responses/Error' }
  /billing/events:
    post:
      operationId: receiveBillingEvent
      summary: Apply a signed event from store billing
      description: 'The `X-Signature` header is the hex HMAC-SHA256 of the body under `BILLING_WEBHOOK_SECRET`.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillingEvent' } } }
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /faxes:
    get:
      operationId: listFaxes
      summary: 'List, search or sync faxes'
      parameters:
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/FaxFilter' }
          description: 'Defaults to `all`. With `query`, `all` is every inbound fax, and the default is every fax.'
        - name: query
          in: query
          schema: { type: string, maxLength: 200 }
          description: Words or a number. Each word matches as a prefix.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        - name: numbers
          in: query
          schema: { type: array, maxItems: 100, items: { type: string } }
          description: 'E.164 numbers that also match `query`: the device contacts with that name.'
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' }
        - name: remoteNumber
          in: query
          schema: { type: string }
          description: "Only this sender's inbound faxes, archived and hidden ones included."
        - { $ref: '#/components/parameters/Cursor' }
        - name: since
          in: query
          schema: { type: string }
          description: 'A `syncCursor`. Returns the faxes that changed after it, in both directions.'
        - name: timeoutSeconds
          in: query
          schema: { type: integer, minimum: 0, maximum: 10 }
          description: How long a sync may wait for a change. Defaults to 0.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=10' }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/FaxList' } } }
        default: { $ref: '#/components/responses/Error' }
  /fax-counts:
    get:
      operationId: getFaxCounts
      summary: Count the faxes of each filter
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/FaxCounts' } } }
        default: { $ref: '#/components/responses/Error' }
  /provider-polls:
    post:
      operationId: requestProviderPoll
      summary: Poll the provider now
      responses:
        '202': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /provider-webhooks/{secret}:
    post:
      operationId: receiveProviderWebhook
      summary: Poll the provider now; the body is ignored
      security: []
      parameters: [{ name: secret, in: path, required: true, schema: { type: string } }]
      responses:
        '200': { description: OK., content: { application/json: { schema: { type: object } } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}:
    get:
      operationId: getFax
      summary: Get a fax
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateFax
      summary: 'Change the status, category or flags'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FaxUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFax
      summary: 'Log the fax, then delete it here and at the provider; 409 while it is being sent'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/pages/{pageNumber}:
    get:
      operationId: getFaxPage
      summary: Get a page image with square pixels
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/PageNumber' }
      responses:
        '200':
          description: PNG.
          content: { image/png: { schema: { type: string, format: binary } } }
          headers:
            X-Page-Incomplete:
              required: true
              description: Only part of the page arrived.
              schema: { type: boolean }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/pages/{pageNumber}/rotation:
    put:
      operationId: rotateFaxPage
      summary: Rotate a page for the whole team
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/PageNumber' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RotationUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/thumbnail:
    get:
      operationId: getFaxThumbnail
      summary: Get a small image of the first page
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: PNG.
          content: { image/png: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/download:
    get:
      operationId: downloadFax
      summary: "Download in the workspace's format; 403 while downloads are off"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: PDF or TIFF.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/timeline:
    get:
      operationId: getFaxTimeline
      summary: "List a fax's events and notes, newest first"
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEventList' } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/replies:
    get:
      operationId: listReplies
      summary: "List a fax's replies, newest first"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReplyEventList' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: logReply
      summary: Log a reply by phone or text
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyLog' } } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyEvent' } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/notes:
    post:
      operationId: createNote
      summary: Add a note for the team
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoteCreation' } } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/assignee:
    put:
      operationId: assignFax
      summary: Assign or unassign a fax
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssigneeUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
  /faxes/{id}/reply-presence:
    put:
      operationId: startReplyPresence
      summary: Show this member as replying for the next 45 seconds
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: endReplyPresence
      summary: Stop showing this member as replying
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /outbound-faxes:
    post:
      operationId: sendFax
      summary: Queue a fax
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/OutboundFaxForm' } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-faxes/{id}/cancel:
    post:
      operationId: cancelOutboundFax
      summary: Cancel a fax in progress
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-faxes/{id}/retry:
    post:
      operationId: retryOutboundFax
      summary: Send a failed fax again
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OutboundRetry' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Fax' } } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-faxes/{id}/confirmation:
    get:
      operationId: getDeliveryConfirmation
      summary: "Get a completed fax's delivery confirmation"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeliveryConfirmation' } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-faxes/{id}/confirmation/download:
    get:
      operationId: downloadDeliveryConfirmation
      summary: Download the confirmation; 403 while downloads are off
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: PDF.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-previews:
    post:
      operationId: createOutboundPreview
      summary: "Render the pages that this form would send; kept for an hour, or until this member's next preview"
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/OutboundFaxForm' } }
      responses:
        '201':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/OutboundPreview' } }
        default: { $ref: '#/components/responses/Error' }
  /outbound-previews/{id}/pages/{pageNumber}:
    get:
      operationId: getOutboundPreviewPage
      summary: Get a page image of a preview
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/PageNumber' }
      responses:
        '200':
          description: PNG.
          content: { image/png: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /bulk-replies:
    post:
      operationId: createBulkReply
      summary: Queue one fax for each unique sender
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BulkReplyCreation' } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkBatch' } } }
        default: { $ref: '#/components/responses/Error' }
  /bulk-replies/{id}:
    get:
      operationId: getBulkReply
      summary: "Get a bulk reply's progress"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkBatch' } } }
        default: { $ref: '#/components/responses/Error' }
  /recipients:
    get:
      operationId: listRecentRecipients
      summary: List the numbers that the team faxed most recently
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/RecipientList' } }
        default: { $ref: '#/components/responses/Error' }
  /recipients/{number}:
    get:
      operationId: getRecipient
      summary: Tell whether the team has used a number
      parameters: [{ $ref: '#/components/parameters/Number' }]
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Recipient' } } }
        default: { $ref: '#/components/responses/Error' }
  /senders:
    get:
      operationId: listSenders
      summary: List the senders that the team has named
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SenderList' } } }
        default: { $ref: '#/components/responses/Error' }
  /senders/{number}:
    put:
      operationId: saveSender
      summary: Name a sender for the team
      parameters: [{ $ref: '#/components/parameters/Number' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SenderUpdate' } } }
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/Sender' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSender
      summary: "Remove a sender's name"
      parameters: [{ $ref: '#/components/parameters/Number' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /spam-numbers:
    get:
      operationId: listSpamNumbers
      summary: List spam numbers
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SpamNumberList' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addSpamNumber
      summary: Add a spam number (owner, or a member if it has sent a fax); a repeat returns the same entry
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SpamNumberCreation' } }
      responses:
        '201':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/SpamNumber' } } }
        default: { $ref: '#/components/responses/Error' }
  /spam-numbers/{id}:
    delete:
      operationId: removeSpamNumber
      summary: 'Remove a spam number (owner, or the member who added it)'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /exclusions:
    get:
      operationId: listExclusions
      summary: List protected numbers and organisations
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ExclusionList' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addExclusion
      summary: Protect a number or organisation (owner)
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ExclusionCreation' } }
      responses:
        '201':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ExclusionEntry' } }
        default: { $ref: '#/components/responses/Error' }
  /exclusions/{id}:
    delete:
      operationId: removeExclusion
      summary: Stop protecting a number or organisation (owner)
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /spam-restorations:
    post:
      operationId: restoreSpamFaxes
      summary: "Move these numbers' faxes out of Spam"
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SpamRestoration' } }
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /activity:
    get:
      operationId: listActivity
      summary: 'List audit events, newest first'
      parameters:
        - { $ref: '#/components/parameters/EventGroup' }
        - { $ref: '#/components/parameters/ActorId' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEventList' } }
        default: { $ref: '#/components/responses/Error' }
  /activity/export:
    get:
      operationId: exportActivity
      summary: Download audit events; 403 while downloads are off
      parameters:
        - { $ref: '#/components/parameters/EventGroup' }
        - { $ref: '#/components/parameters/ActorId' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: CSV.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /deleted-faxes:
    get:
      operationId: listDeletedFaxes
      summary: 'List the Deleted Log, newest first'
      parameters:
        - { $ref: '#/components/parameters/ActorId' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletedFaxList' } }
        default: { $ref: '#/components/responses/Error' }
  /deleted-faxes/export:
    get:
      operationId: exportDeletedFaxes
      summary: Download the Deleted Log; 403 while downloads are off
      parameters:
        - { $ref: '#/components/parameters/ActorId' }
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
      responses:
        '200':
          description: CSV.
          headers: { Content-Disposition: { required: true, schema: { type: string } } }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /bulletins:
    get:
      operationId: listBulletins
      summary: 'List the newest 100 bulletins'
      responses:
        '200':
          description: OK.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulletinList' } } }
        default: { $ref: '#/components/responses/Error' }
  /bulletins/{id}/read:
    post:
      operationId: markBulletinRead
      summary: Mark a bulletin as read
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: OK. }
        default: { $ref: '#/components/responses/Error' }
  /support:
    get:
      operationId: listSupportMessages
      summary: "List this account's newest 50 messages"
      responses:
        '200':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SupportMessageList' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendSupportMessage
      summary: Forward a message to support or sales
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SupportMessageCreation' } }
      responses:
        '201':
          description: OK.
          content:
            application/json: { schema: { $ref: '#/components/schemas/SupportMessage' } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    PageNumber:
      name: pageNumber
      in: path
      required: true
      description: From 1.
      schema: { type: integer }
    Number:
      name: number
      in: path
      required: true
      description: E.164.
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeat with the same key returns the first result.
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      schema: { type: string }
      description: "The previous page's `nextCursor`."
    EventGroup:
      name: group
      in: query
      schema: { $ref: '#/components/schemas/AuditEventGroup' }
    ActorId:
      name: actorId
      in: query
      schema: { type: string, format: uuid }
    From:
      name: from
      in: query
      schema: { type: string, format: date-time }
      description: Inclusive.
    To:
      name: to
      in: query
      schema: { type: string, format: date-time }
      description: Exclusive.
  responses:
    Error:
      description: A refusal or failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed
        - unauthenticated
        - subscription_required
        - forbidden
        - no_workspace
        - not_found
        - conflict
        - already_replied
        - already_assigned
        - unconfirmed_send
        - credentials
        - protected_number
        - too_large
        - invalid
        - unreadable_document
        - rate_limited
        - unavailable
        - internal
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Written for the user. }
        field: { type: string, description: The request field at fault. }
    SignInRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=254' }
    SignInVerification:
      type: object
      description: "Either the link's token, or the address and its 8-digit code."
      properties:
        token:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=254' }
        code:
          type: string
          maxLength: 32
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=32' }
    Session:
      type: object
      required: [token]
      properties:
        token: { type: string, description: Bearer token. }
    Account:
      type: object
      required: [id, email, displayName]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=60' }
    Invitation:
      type: object
      required: [id, workspaceName, ownerName]
      properties:
        id: { type: string, format: uuid }
        workspaceName: { type: string }
        ownerName: { type: string }
    Profile:
      type: object
      description: '`member` and `workspace` are absent until the account creates or joins a workspace.'
      required: [account, subscription, invitations, isPushAvailable]
      properties:
        account: { $ref: '#/components/schemas/Account' }
        member: { $ref: '#/components/schemas/Member' }
        workspace: { $ref: '#/components/schemas/Workspace' }
        subscription: { $ref: '#/components/schemas/SubscriptionState' }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        isPushAvailable: { type: boolean, description: Whether the server has a push gateway. }
    Role:
      type: string
      enum: [owner, member]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Member:
      type: object
      required: [id, workspaceId, accountId, role, invitedEmail, displayName, joinedAt]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        accountId: { type: [string, 'null'], format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        invitedEmail: { type: string }
        displayName: { type: string, description: Empty while the invitation is pending. }
        joinedAt:
          type: [string, 'null']
          format: date-time
          description: Null while the invitation is pending.
    MemberInvitation:
      type: object
      required: [email]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=254' }
    OwnerUpdate:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
    Workspace:
      type: object
      required:
        - id
        - name
        - timeZone
        - faxNumber
        - appId
        - userId
        - ownerId
        - createdAt
        - isCredentialRefused
        - lastCheckedAt
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string, description: IANA name. }
        faxNumber: { type: string }
        appId: { type: string }
        userId: { type: string }
        ownerId: { type: string, format: uuid, description: Account ID. }
        createdAt: { type: string, format: date-time }
        isCredentialRefused: { type: boolean }
        lastCheckedAt:
          type: [string, 'null']
          format: date-time
          description: The last successful poll of the provider.
        webhookUrl: { type: string, description: Present for the owner. }
    Credentials:
      type: object
      required: [appId, apiKey, userId, faxNumber]
      properties:
        appId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' }
        apiKey:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=500' }
        userId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' }
        faxNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: With its country code.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=64' }
    WorkspaceCreation:
      type: object
      required: [appId, apiKey, userId, faxNumber]
      properties:
        appId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' }
        apiKey:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=500' }
        userId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' }
        faxNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: With its country code.
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=64' }
        name:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=80' }
        timeZone:
          type: string
          description: IANA name. Defaults to UTC.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,timezone' }
    WorkspaceUpdate:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=80' }
        timeZone: { type: string, x-oapi-codegen-extra-tags: { validate: 'omitnil,timezone' } }
    DownloadFormat:
      type: string
      enum: [pdf, tiff]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    SwipeAction:
      type: string
      enum: [fax, call, text, archive, hide, spam, assign, mark_new]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Settings:
      type: object
      description: '`swipeActions`, `favouriteCountries`, `contactsMatching` and `notificationsEnabled` are stored per member.'
      required:
        - workspaceId
        - downloadsEnabled
        - downloadFormat
        - swipeActions
        - coverSheetText
        - smsTemplate
        - favouriteCountries
        - contactsMatching
        - notificationsEnabled
      properties:
        workspaceId: { type: string, format: uuid }
        downloadsEnabled: { type: boolean }
        downloadFormat: { $ref: '#/components/schemas/DownloadFormat' }
        swipeActions: { type: array, items: { $ref: '#/components/schemas/SwipeAction' } }
        coverSheetText: { type: string }
        smsTemplate: { type: string }
        favouriteCountries: { type: array, items: { type: string } }
        contactsMatching: { type: boolean }
        notificationsEnabled: { type: boolean }
    SettingsUpdate:
      type: object
      properties:
        downloadsEnabled: { type: boolean }
        downloadFormat: { $ref: '#/components/schemas/DownloadFormat' }
        swipeActions:
          type: array
          items: { $ref: '#/components/schemas/SwipeAction' }
          maxItems: 4
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4,unique,dive,enum' }
        coverSheetText:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=1000' }
        smsTemplate:
          type: string
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }
        favouriteCountries:
          type: array
          items: { type: string, description: ISO 3166-1 alpha-2. }
          maxItems: 7
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=7,unique' }
        contactsMatching: { type: boolean }
        notificationsEnabled: { type: boolean }
    SubscriptionPhase:
      type: string
      enum: [none, trial, active, expired]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    SubscriptionState:
      type: object
      description: "The workspace owner's subscription, or the account's own without a workspace."
      required: [accountId, state, trialEndsAt, periodEndsAt, isCancelled, productId]
      properties:
        accountId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/SubscriptionPhase' }
        trialEndsAt: { type: [string, 'null'], format: date-time }
        periodEndsAt:
          type: [string, 'null']
          format: date-time
          description: The end of the paid period.
        isCancelled: { type: boolean, description: Access continues until the period ends. }
        productId: { type: string }
    DevicePlatform:
      type: string
      enum: [ios, android]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    DeviceRegistration:
      type: object
      required: [token, platform]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 4096
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=4096' }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    FaxDirection:
      type: string
      enum: [in, out]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FaxStatus:
      type: string
      enum: [New, Viewed, Replied, NewlySent, Transmitting, Completed, Failed]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FaxCategory:
      type: string
      enum:
        - NoAction
        - RepliedFax
        - RepliedPhone
        - RepliedText
        - NewlySent
        - Transmitting
        - Completed
        - Spam
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    FaxFilter:
      type: string
      description: 'Only the `sent` filters list outbound faxes. `all`, `new`, `awaiting_reply` and `mine` leave out archived and hidden faxes, and `sent_failed` archived ones.'
      enum:
        - all
        - new
        - awaiting_reply
        - mine
        - spam
        - archived
        - hidden
        - sent
        - sent_in_progress
        - sent_completed
        - sent_failed
      x-oapi-codegen-extra-tags: { validate: 'omitzero,enum' }
    ReplyMethod:
      type: string
      enum: [fax, phone, text]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Rotation:
      type: integer
      description: 'Clockwise degrees: 0, 90, 180 or 270.'
      x-oapi-codegen-extra-tags: { validate: 'oneof=0 90 180 270' }
    PageRotation:
      type: object
      required: [pageNumber, degrees]
      properties:
        pageNumber: { type: integer }
        degrees: { type: integer }
    RotationUpdate:
      type: object
      required: [degrees]
      properties:
        degrees: { $ref: '#/components/schemas/Rotation' }
    ReplyPresence:
      type: object
      required: [memberId, expiresAt]
      properties:
        memberId: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
    SearchMatch:
      type: object
      required: [pageNumber, excerpt, matchedWords]
      properties:
        pageNumber: { type: [integer, 'null'], description: Null when a note matched. }
        excerpt: { type: string }
        matchedWords:
          type: array
          items: { type: string }
          description: 'Spelled as in `excerpt`.'
    Fax:
      type: object
      required:
        - id
        - workspaceId
        - providerFaxId
        - direction
        - remoteNumber
        - stationId
        - pages
        - receivedAt
        - status
        - category
        - categoryManual
        - archived
        - hidden
        - viewedBy
        - updatedAt
        - version
        - assigneeId
        - pageRotations
        - replyPresences
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        providerFaxId:
          type: string
          description: Empty until the provider accepts an outbound fax.
        direction: { $ref: '#/components/schemas/FaxDirection' }
        remoteNumber: { type: string, description: 'E.164, or empty for an unknown sender.' }
        stationId:
          type: string
          description: "The other machine's own label. Untrusted text."
        pages: { type: integer }
        receivedAt:
          type: string
          format: date-time
          description: 'For an outbound fax, when it was queued.'
        status: { $ref: '#/components/schemas/FaxStatus' }
        category: { $ref: '#/components/schemas/FaxCategory' }
        categoryManual: { type: boolean }
        archived: { type: boolean }
        hidden: { type: boolean }
        viewedBy: { type: [string, 'null'], format: uuid, description: Member ID. }
        updatedAt: { type: string, format: date-time }
        version:
          type: integer
          description: The workspace version of the last change. The copy with the higher one is newer.
        assigneeId: { type: [string, 'null'], format: uuid, description: Member ID. }
        pageRotations:
          type: array
          items: { $ref: '#/components/schemas/PageRotation' }
          description: Page images are unrotated; the client applies these.
        replyPresences:
          type: array
          items: { $ref: '#/components/schemas/ReplyPresence' }
          description: Members who have a reply open.
        lastReply: { $ref: '#/components/schemas/ReplyEvent' }
        outbound: { $ref: '#/components/schemas/OutboundFax' }
        match: { $ref: '#/components/schemas/SearchMatch' }
    OutboundFax:
      type: object
      description: 'Present on a fax whose direction is `out`.'
      required:
        - toNumber
        - coverText
        - attachmentNames
        - providerJobId
        - error
        - createdAt
        - recipientName
        - recipientOrganisation
        - sentBy
        - sentByName
        - replyToFaxIds
        - bulkBatchId
        - isUnconfirmed
        - isCancelRequested
        - idempotencyKey
      properties:
        toNumber: { type: string }
        coverText: { type: [string, 'null'], description: With its placeholders filled. }
        attachmentNames: { type: array, items: { type: string } }
        providerJobId: { type: [string, 'null'] }
        error:
          type: [string, 'null']
          description: 'Why the fax failed, written for the user.'
        createdAt: { type: string, format: date-time }
        recipientName: { type: string }
        recipientOrganisation: { type: string }
        sentBy: { type: string, format: uuid, description: Member ID. }
        sentByName: { type: string }
        replyToFaxIds: { type: array, items: { type: string, format: uuid } }
        bulkBatchId: { type: [string, 'null'], format: uuid }
        isUnconfirmed:
          type: boolean
          description: The fax failed without proof that the provider did not send it.
        isCancelRequested: { type: boolean }
        idempotencyKey:
          type: [string, 'null']
          format: uuid
          description: The key of the request that created the fax. Null in a bulk reply.
    FaxList:
      type: object
      description: 'A list fills `nextCursor`; a sync fills `deletedFaxIds`, `isReset` and `isWorkspaceChanged`.'
      required:
        - faxes
        - nextCursor
        - syncCursor
        - deletedFaxIds
        - isReset
        - isWorkspaceChanged
        - providerStaleSince
      properties:
        faxes: { type: array, items: { $ref: '#/components/schemas/Fax' } }
        nextCursor: { type: [string, 'null'], description: Null on the last page. }
        syncCursor: { type: string, description: 'The next value of `since`.' }
        deletedFaxIds: { type: array, items: { type: string, format: uuid } }
        isReset:
          type: boolean
          description: 'More than 500 faxes changed, or `since` is unknown: reload every list.'
        isWorkspaceChanged:
          type: boolean
          description: 'The profile, members, settings, subscription, spam lists or named senders changed.'
        providerStaleSince:
          type: [string, 'null']
          format: date-time
          description: "The last successful poll of the provider, or else the workspace's creation, only when it is over 5 minutes old."
    FaxCounts:
      type: object
      description: Each count stops at 100.
      required: [new, awaitingReply, mine, spam, archived, hidden, sentInProgress, sentFailed]
      properties:
        new: { type: integer }
        awaitingReply: { type: integer }
        mine: { type: integer }
        spam: { type: integer }
        archived: { type: integer }
        hidden: { type: integer }
        sentInProgress: { type: integer }
        sentFailed: { type: integer }
    FaxUpdate:
      type: object
      description: "`status` is `Viewed`, which applies only to a New fax, or `New`, which applies only to a Viewed one. `category` sets a manual category; `Spam` also hides the fax, and leaving `Spam` shows it. `categoryManual: false` returns to the category of the last reply, or `NoAction`. An outbound fax's category cannot be changed."
      properties:
        status: { $ref: '#/components/schemas/FaxStatus' }
        category: { $ref: '#/components/schemas/FaxCategory' }
        categoryManual: { type: boolean }
        archived: { type: boolean }
        hidden: { type: boolean }
        organisation:
          type: string
          maxLength: 200
          description: "The matched contact's organisation, checked against the exclusion list."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    AssigneeUpdate:
      type: object
      required: [assigneeId, expectedAssigneeId]
      properties:
        assigneeId: { type: [string, 'null'], format: uuid }
        expectedAssigneeId:
          type: [string, 'null']
          format: uuid
          description: 'The assignee that the client last saw. If a different member holds the fax, the result is 409 `already_assigned`, unless that member is `assigneeId`. A fax that nobody holds can always be assigned.'
    ReplyEvent:
      type: object
      required:
        - id
        - faxId
        - method
        - byMember
        - byMemberName
        - at
        - outboundFaxId
        - bulkBatchId
        - isFailed
      properties:
        id: { type: string, format: uuid }
        faxId: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/ReplyMethod' }
        byMember: { type: string, format: uuid }
        byMemberName: { type: string }
        at: { type: string, format: date-time }
        outboundFaxId: { type: [string, 'null'], format: uuid }
        bulkBatchId: { type: [string, 'null'], format: uuid }
        isFailed:
          type: boolean
          description: 'The outbound fax failed, so this reply does not stand.'
    ReplyLog:
      type: object
      description: '`method` is `phone` or `text`.'
      required: [method]
      properties:
        method: { $ref: '#/components/schemas/ReplyMethod' }
        at:
          type: string
          format: date-time
          description: "Defaults to now, which also replaces a time in the future or before the fax's arrival."
    NoteCreation:
      type: object
      required: [text]
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=2000' }
    Note:
      type: object
      required: [id, faxId, text, byMember, at]
      properties:
        id: { type: string, format: uuid }
        faxId: { type: string, format: uuid }
        text: { type: string }
        byMember: { type: string, format: uuid }
        at: { type: string, format: date-time }
    AuditEventKind:
      type: string
      enum:
        - received
        - viewed
        - marked_new
        - archived
        - unarchived
        - hidden
        - shown
        - category_changed
        - page_rotated
        - deleted
        - replied
        - reply_failed
        - marked_spam
        - unmarked_spam
        - spam_number_added
        - spam_number_removed
        - exclusion_added
        - exclusion_removed
        - assigned
        - unassigned
        - noted
        - sender_named
        - sender_removed
        - send_queued
        - send_completed
        - send_failed
        - send_cancelled
        - send_retried
        - forwarded
        - downloaded
        - exported
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    AuditEventGroup:
      type: string
      enum: [replies, status, spam, team, sending, downloads]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    AuditEvent:
      type: object
      required:
        - id
        - kind
        - at
        - actorId
        - actorName
        - faxId
        - remoteNumber
        - pages
        - detail
        - outboundFaxId
        - bulkBatchId
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AuditEventKind' }
        at: { type: string, format: date-time }
        actorId:
          type: [string, 'null']
          format: uuid
          description: Member ID. Null when the server acted.
        actorName: { type: string }
        faxId: { type: [string, 'null'], format: uuid }
        remoteNumber: { type: string }
        pages: { type: integer }
        method: { $ref: '#/components/schemas/ReplyMethod' }
        category: { $ref: '#/components/schemas/FaxCategory' }
        detail:
          type: string
          description: "By kind: the failure reason, assignee's name, destination number, file format, organisation, sender's name or page number."
        outboundFaxId: { type: [string, 'null'], format: uuid }
        bulkBatchId: { type: [string, 'null'], format: uuid }
        noteText: { type: string, description: "Only in a fax's timeline." }
    AuditEventList:
      type: object
      required: [events, nextCursor]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextCursor: { type: [string, 'null'], description: Null on the last page. }
    DeletedFaxLog:
      type: object
      required:
        - id
        - workspaceId
        - providerFaxId
        - direction
        - remoteNumber
        - receivedAt
        - pages
        - category
        - deletedBy
        - deletedByName
        - deletedAt
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        providerFaxId: { type: string }
        direction: { $ref: '#/components/schemas/FaxDirection' }
        remoteNumber: { type: string }
        receivedAt: { type: string, format: date-time }
        pages: { type: integer }
        category: { $ref: '#/components/schemas/FaxCategory' }
        deletedBy: { type: string, format: uuid, description: Member ID. }
        deletedByName: { type: string }
        deletedAt: { type: string, format: date-time }
    SpamNumber:
      type: object
      required: [id, workspaceId, number, addedBy, at, spamFaxCount]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        number: { type: string }
        addedBy: { type: string, format: uuid, description: Member ID. }
        at: { type: string, format: date-time }
        spamFaxCount:
          type: integer
          description: Faxes from this number in Spam. Stops at 100.
    SpamNumberCreation:
      type: object
      required: [number]
      properties:
        number:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=64' }
        organisation:
          type: string
          maxLength: 200
          description: "The matched contact's organisation, checked against the exclusion list."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    ExclusionEntry:
      type: object
      required: [id, workspaceId, number, organisation, organisationNumbers, spamFaxCount]
      properties:
        id: { type: string, format: uuid }
        workspaceId: { type: string, format: uuid }
        number: { type: [string, 'null'] }
        organisation: { type: [string, 'null'] }
        organisationNumbers: { type: array, items: { type: string } }
        spamFaxCount:
          type: integer
          description: Faxes from these numbers in Spam. Stops at 100.
    ExclusionCreation:
      type: object
      description: 'Either `number` or `organisation`.'
      properties:
        number:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=64' }
        organisation:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=200' }
        organisationNumbers:
          type: array
          items: { type: string }
          description: "The organisation's numbers in the owner's contacts."
          maxItems: 1000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=1000' }
    SpamRestoration:
      type: object
      required: [numbers]
      properties:
        numbers:
          type: array
          items: { type: string, description: E.164. }
          minItems: 1
          maxItems: 1001
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1001' }
    Sender:
      type: object
      required: [number, name, organisation, voiceNumber, replyFaxNumber]
      properties:
        number: { type: string }
        name: { type: string }
        organisation: { type: string }
        voiceNumber: { type: [string, 'null'] }
        replyFaxNumber: { type: [string, 'null'] }
    SenderUpdate:
      type: object
      description: '`name` or `organisation` must not be empty.'
      required: [name, organisation]
      properties:
        name: { type: string, maxLength: 100, x-oapi-codegen-extra-tags: { validate: 'max=100' } }
        organisation:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'max=200' }
        voiceNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=64' }
        replyFaxNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=64' }
    MarkKind:
      type: string
      enum: [signature, text, tick]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Mark:
      type: object
      description: "The box is in fractions of the rotated page, from its top left. Text is one left-aligned line of Roboto at 0.8 of the box's height."
      required: [kind, x, y, width, height]
      properties:
        kind: { $ref: '#/components/schemas/MarkKind' }
        x: { type: number, format: double }
        y: { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
        text:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=200' }
        strokes:
          type: array
          items: { type: array, items: { type: number, format: double } }
          description: 'Each stroke is x0, y0, x1, y1… in fractions of the box.'
          minItems: 1
          maxItems: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=200,dive,min=2,max=4000' }
    SourcePage:
      type: object
      required: [pageNumber, rotation, marks]
      properties:
        pageNumber: { type: integer }
        rotation: { $ref: '#/components/schemas/Rotation' }
        marks:
          type: array
          items: { $ref: '#/components/schemas/Mark' }
          maxItems: 100
          x-oapi-codegen-extra-tags: { validate: 'max=100,dive' }
    OutboundFaxForm:
      type: object
      description: 'The pages are the cover sheet, then `sourcePages`, then `attachments`. At least one is required.'
      required: [toNumber]
      properties:
        toNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=64' }
        coverText:
          type: string
          maxLength: 1000
          description: Absent or empty for no cover sheet. Placeholders are filled by the server.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=1000' }
        attachments:
          type: array
          maxItems: 10
          items: { type: string, format: binary }
          description: 'PDF, TIFF, JPEG, PNG, GIF or WebP files, 20 MB in total.'
        replyToFaxId: { type: string, format: uuid }
        seenVersion:
          type: integer
          description: "The highest `version` of the answered faxes when the user confirmed the reply. A teammate's later reply is 409 `already_replied`."
        recipientName:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        recipientOrganisation:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        sourceFaxId:
          type: string
          format: uuid
          description: 'The fax that `sourcePages` refers to. Without `replyToFaxId`, the request forwards it.'
        sourcePages:
          type: array
          items: { $ref: '#/components/schemas/SourcePage' }
          description: One part that holds the JSON array.
          minItems: 1
          maxItems: 500
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=500,dive' }
    OutboundPreview:
      type: object
      required: [id, pages]
      properties:
        id: { type: string, format: uuid }
        pages: { type: integer }
    OutboundRetry:
      type: object
      properties:
        toNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: "E.164, or as typed in the workspace's country."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=64' }
        isDuplicateAccepted:
          type: boolean
          description: 'Required to retry an unconfirmed fax; otherwise that is 409 `unconfirmed_send`.'
    DeliveryConfirmation:
      type: object
      description: A fact that the provider did not report is null.
      required:
        - faxId
        - fromName
        - fromNumber
        - toNumber
        - stationId
        - completedAt
        - timeZone
        - durationSeconds
        - pages
        - providerFaxId
        - sentByName
        - documentSha256
      properties:
        faxId: { type: string, format: uuid }
        fromName: { type: string }
        fromNumber: { type: string }
        toNumber: { type: string }
        stationId: { type: [string, 'null'] }
        completedAt: { type: [string, 'null'], format: date-time }
        timeZone: { type: string }
        durationSeconds: { type: [integer, 'null'] }
        pages: { type: integer }
        providerFaxId: { type: string }
        sentByName: { type: string }
        documentSha256: { type: string }
    Recipient:
      type: object
      required: [number, name, organisation, isKnown]
      properties:
        number: { type: string }
        name: { type: string }
        organisation: { type: string }
        isKnown:
          type: boolean
          description: 'The team has exchanged a fax with this number, or saved it for a sender.'
    BulkRecipient:
      type: object
      required: [faxId]
      properties:
        faxId: { type: string, format: uuid }
        toNumber:
          type: string
          minLength: 1
          maxLength: 64
          description: "Replaces the fax's sender number. Required for an unknown sender. Faxes from one sender cannot have different values."
          x-oapi-codegen-extra-tags: { validate: 'omitnil,notblank,max=64' }
        name:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
        organisation:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    BulkReplyCreation:
      type: object
      required: [faxIds, coverText]
      properties:
        faxIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 2
          maxItems: 50
          x-oapi-codegen-extra-tags: { validate: 'min=2,max=50,unique' }
        coverText:
          type: string
          minLength: 1
          maxLength: 1000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=1000' }
        recipients:
          type: array
          items: { $ref: '#/components/schemas/BulkRecipient' }
          maxItems: 50
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=50,dive' }
        seenVersion:
          type: integer
          description: "The highest `version` of the answered faxes when the user confirmed the reply. A teammate's later reply is 409 `already_replied`."
    BulkBatchState:
      type: string
      enum: [queued, sending, done, partial]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    BulkBatch:
      type: object
      required: [id, createdBy, coverText, faxIds, state, createdAt, outboundFaxes]
      properties:
        id: { type: string, format: uuid }
        createdBy: { type: string, format: uuid }
        coverText: { type: string }
        faxIds: { type: array, items: { type: string, format: uuid } }
        state: { $ref: '#/components/schemas/BulkBatchState' }
        createdAt: { type: string, format: date-time }
        outboundFaxes:
          type: array
          items: { $ref: '#/components/schemas/Fax' }
          description: One for each unique sender, without those that were deleted since.
    BulletinKind:
      type: string
      enum: [update, promo, support, guide]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    Bulletin:
      type: object
      required: [id, title, body, kind, publishedAt, isRead]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string, description: Plain text. A blank line separates paragraphs. }
        kind: { $ref: '#/components/schemas/BulletinKind' }
        publishedAt: { type: string, format: date-time }
        isRead: { type: boolean }
    SupportTopic:
      type: string
      enum: [support, sales]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    SupportRegion:
      type: string
      enum: [americas, europe, middle_east_africa, asia_pacific]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
    SupportMessageCreation:
      type: object
      required: [topic, region, body]
      properties:
        topic: { $ref: '#/components/schemas/SupportTopic' }
        region: { $ref: '#/components/schemas/SupportRegion' }
        body:
          type: string
          minLength: 1
          maxLength: 4000
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=4000' }
    SupportMessage:
      type: object
      required: [id, accountId, topic, region, body, sentAt, delivered, isFailed]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        topic: { $ref: '#/components/schemas/SupportTopic' }
        region: { $ref: '#/components/schemas/SupportRegion' }
        body: { type: string }
        sentAt: { type: string, format: date-time }
        delivered: { type: boolean }
        isFailed: { type: boolean, description: The server gave up forwarding the message. }
    BillingEvent:
      type: object
      required: [accountId, productId, periodEndsAt, isCancelled, occurredAt]
      properties:
        accountId: { type: string, format: uuid }
        productId:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: { validate: 'notblank,max=200' }
        periodEndsAt: { type: string, format: date-time }
        isCancelled: { type: boolean }
        occurredAt:
          type: string
          format: date-time
          description: An event that is no newer than the last applied one is ignored.
    MemberList:
      type: object
      required: [members]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
    ReplyEventList:
      type: object
      required: [replyEvents]
      properties:
        replyEvents: { type: array, items: { $ref: '#/components/schemas/ReplyEvent' } }
    SpamNumberList:
      type: object
      required: [spamNumbers]
      properties:
        spamNumbers: { type: array, items: { $ref: '#/components/schemas/SpamNumber' } }
    ExclusionList:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/ExclusionEntry' } }
    SenderList:
      type: object
      required: [senders]
      properties:
        senders: { type: array, items: { $ref: '#/components/schemas/Sender' } }
    RecipientList:
      type: object
      required: [recipients]
      properties:
        recipients: { type: array, items: { $ref: '#/components/schemas/Recipient' } }
    BulletinList:
      type: object
      required: [bulletins]
      properties:
        bulletins: { type: array, items: { $ref: '#/components/schemas/Bulletin' } }
    SupportMessageList:
      type: object
      required: [messages]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/SupportMessage' } }
    DeletedFaxList:
      type: object
      required: [entries, nextCursor]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/DeletedFaxLog' } }
        nextCursor: { type: [string, 'null'], description: Null on the last page. }
