openapi: 3.1.0
info:
  title: Conferwell API
  version: 2.0.0
  description: |
    The server mounts, authorises and validates every route from this file. x-access is public,
    signed_in (any status), verified or moderator.

    x-cost selects an operation's rate and concurrency limits: read, bulk_read, search, export, write, auth,
    sign_in or none. By default a GET is a read, or a search when it has q, and any other method is a write,
    or auth when it is public. A request over a limit gets 429 with Retry-After.

    A body's string fields, other than passwords, are trimmed before validation. Lengths count Unicode code points.
    A request body has at most 64 KiB. A page has 20 rows.

    A create that repeats an earlier one's author, id and content returns the existing row with 200.
    Any other use of an existing id is id_conflict, as is a repeat once the row is hidden, removed or erased.

    Verified users can open a WebSocket at /ws?token=. Frames are { type, data }:
    notification.created (a Notification), unread.count ({ count }) and reply.created
    ({ queryId, replyId }). A socket receives reply.created for every query until it sends
    queries.watch ({ queryIds }, at most 20), and after that only for those queries.
    post.changed ({ postId }) goes to the same sockets as reply.created. It goes to every socket when a
    post or reply is deleted, hidden, removed or restored, when a hub item is edited, and when an
    entry's notices, category or hidden flag change.
    categories.changed ({}) goes to every socket.
    unread.count is sent on connect, after each notification.created and after marking read. The frame
    { type: 'ping' } is answered with { type: 'pong' }, for clients that cannot see protocol pings. An
    invalid frame is answered with error ({ code, message }).

    The upgrade is rejected with 401 or 403, as a route is. Close codes: 4401, the session ended; 4403, the
    user is no longer verified; 1001, the instance is stopping; 1012, events may have been lost, so reconnect
    and refetch; 1009, a frame over 4 KiB; 1008, over 100 frames in 10 seconds, or the oldest of a user's
    sockets when an instance holds more than 10.
servers:
  - { url: / }
security:
  - { bearerToken: [] }

paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Check that the database accepts writes
      x-access: public
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/register:
    post:
      operationId: registerUser
      tags: [auth]
      summary: Create a pending account and sign in
      description: With mail configured, also emails a confirmation code.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - email
                - password
                - name
                - profession
                - regulator
                - registrationNumber
                - careSetting
                - specialty
                - disclaimerAccepted
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
                name: { $ref: '#/components/schemas/PersonName' }
                profession: { $ref: '#/components/schemas/Profession' }
                regulator: { $ref: '#/components/schemas/Regulator' }
                regulatorName: { $ref: '#/components/schemas/RegulatorName' }
                registrationNumber: { $ref: '#/components/schemas/RegistrationNumber' }
                careSetting: { $ref: '#/components/schemas/CareSetting' }
                specialty: { $ref: '#/components/schemas/Specialty' }
                disclaimerAccepted: { type: boolean, enum: [true] }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in
      x-access: public
      x-cost: sign_in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/CurrentPassword' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: End this session
      x-access: signed_in
      x-cost: none
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout-others:
    post:
      operationId: signOutOtherSessions
      tags: [auth]
      summary: End my other sessions, with their sockets and pushes
      x-access: signed_in
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Email a one-time code to a confirmed address
      description: The response is the same whether or not the address has an account.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password and end every session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, oneTimeCode, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                oneTimeCode: { $ref: '#/components/schemas/OneTimeCode' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Read my account
      x-access: signed_in
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [account]
      summary: Edit my profile
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: { $ref: '#/components/schemas/PersonName' }
                specialty: { $ref: '#/components/schemas/Specialty' }
                careSetting: { $ref: '#/components/schemas/CareSetting' }
                pushEnabled:
                  type: object
                  additionalProperties: false
                  minProperties: 1
                  properties:
                    replies: { type: boolean }
                    accepted: { type: boolean }
                    helpRequests: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete my account and keep my posts without an author
      description: For 30 days, its tokens get invalid_token with the field rule accountDeleted.
      x-access: signed_in
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me/application:
    put:
      operationId: resubmitApplication
      tags: [account]
      summary: Replace a pending or rejected application
      x-access: signed_in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, profession, regulator, registrationNumber, careSetting, specialty]
              properties:
                name: { $ref: '#/components/schemas/PersonName' }
                profession: { $ref: '#/components/schemas/Profession' }
                regulator: { $ref: '#/components/schemas/Regulator' }
                regulatorName: { $ref: '#/components/schemas/RegulatorName' }
                registrationNumber: { $ref: '#/components/schemas/RegistrationNumber' }
                careSetting: { $ref: '#/components/schemas/CareSetting' }
                specialty: { $ref: '#/components/schemas/Specialty' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/email-confirmation:
    get:
      operationId: getEmailConfirmation
      tags: [account]
      summary: Read whether a confirmation code can be requested or entered
      x-access: signed_in
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [isMailConfigured, hasActiveCode]
                properties:
                  isMailConfigured: { type: boolean }
                  hasActiveCode:
                    type: boolean
                    description: Whether a code is queued or sent, is unexpired and has attempts left.
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestEmailConfirmation
      tags: [account]
      summary: Email a one-time code to my pendingEmail, or else to my email
      x-access: signed_in
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Error' }

  /me/email-confirmation/confirm:
    post:
      operationId: confirmEmail
      tags: [account]
      summary: Confirm my address
      description: A pendingEmail replaces email, and a confirmed previous address is notified.
      x-access: signed_in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [oneTimeCode]
              properties:
                oneTimeCode: { $ref: '#/components/schemas/OneTimeCode' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/email:
    put:
      operationId: changeEmail
      tags: [account]
      summary: Change my address
      description: >-
        With mail configured, sets pendingEmail and emails it a confirmation code. Otherwise replaces
        email with an unconfirmed one. The current email only clears pendingEmail.
      x-access: signed_in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, currentPassword]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/pending-email:
    delete:
      operationId: cancelEmailChange
      tags: [account]
      summary: Cancel an unconfirmed change of address
      x-access: signed_in
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change my password and end my other sessions
      description: A password equal to currentPassword fails with the field rule unchangedPassword.
      x-access: signed_in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [currentPassword, password]
              properties:
                currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Export my data
      x-access: signed_in
      x-cost: export
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties:
                  type: array
                  items: { type: object }
                required: [exportedAt, user]
                properties:
                  exportedAt: { $ref: '#/components/schemas/Timestamp' }
                  user: { $ref: '#/components/schemas/User' }
                description: The account, and one array for each kind of stored row.
        default: { $ref: '#/components/responses/Error' }

  /devices:
    post:
      operationId: registerDevice
      tags: [devices]
      summary: Attach a push token to this session
      x-access: signed_in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, platform]
              properties:
                token: { type: string, minLength: 1, maxLength: 2000, pattern: '^[ -~]+$' }
                platform: { $ref: '#/components/schemas/DevicePlatform' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unregisterDevice
      tags: [devices]
      summary: Remove this session's push token
      x-access: signed_in
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /categories:
    get:
      operationId: listCategories
      tags: [categories]
      summary: List categories in order
      x-access: verified
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCategory
      tags: [categories]
      summary: Add a category, last by default
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/CategoryName' }
                sortOrder: { $ref: '#/components/schemas/SortOrder' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }

  /categories/{id}:
    patch:
      operationId: updateCategory
      tags: [categories]
      summary: Rename or move a category
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: { $ref: '#/components/schemas/CategoryName' }
                sortOrder: { $ref: '#/components/schemas/SortOrder' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCategory
      tags: [categories]
      summary: Delete an unused category
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/category-order:
    put:
      operationId: reorderCategories
      tags: [categories]
      summary: Set the order of all categories
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [categoryIds]
              properties:
                categoryIds:
                  type: array
                  # Without type, uniqueItems compares recursively and overflows the stack on nested arrays.
                  items: { $ref: '#/components/schemas/Id', type: string }
                  maxItems: 500
                  uniqueItems: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Error' }

  /conditions:
    get:
      operationId: searchConditions
      tags: [conditions]
      summary: Search the bundled condition list by prefix
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/SearchText' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Condition' }
        default: { $ref: '#/components/responses/Error' }

  /queries:
    get:
      operationId: listQueries
      tags: [queries]
      summary: List queries, open first, then newest first
      description: q keeps the queries whose text, tags and visible replies hold every word, or another name for it. When no query does, common words are ignored and a medicine's class also matches.
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/SearchText' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/QueryState' }
        - name: authorId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: unanswered
          in: query
          schema: { type: boolean }
        - name: subscribedCategories
          in: query
          description: Lists only the categories in which I offer help.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Query' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuery
      tags: [queries]
      summary: Post a query
      description: categoryId is required once any category exists.
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [title, body, careSetting]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                title: { $ref: '#/components/schemas/QueryTitle' }
                body: { $ref: '#/components/schemas/QueryBody' }
                categoryId: { $ref: '#/components/schemas/NullableId' }
                careSetting: { $ref: '#/components/schemas/CareSetting' }
                conditionCodes: { $ref: '#/components/schemas/ConditionCodes' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }

  /queries/related:
    post:
      operationId: findRelatedQueries
      tags: [queries]
      summary: Rank up to three open queries by their relation to a draft
      description: A read. POST keeps draft text out of URLs.
      x-access: verified
      x-cost: search
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [searchText]
              properties:
                searchText: { $ref: '#/components/schemas/RelatedSearchText' }
                bodyText: { $ref: '#/components/schemas/RelatedBodyText' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }

  /queries/{id}:
    get:
      operationId: getQuery
      tags: [queries]
      summary: Read a query
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateQuery
      tags: [queries]
      summary: Edit my open query
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                title: { $ref: '#/components/schemas/QueryTitle' }
                body: { $ref: '#/components/schemas/QueryBody' }
                categoryId: { $ref: '#/components/schemas/NullableId' }
                careSetting: { $ref: '#/components/schemas/CareSetting' }
                conditionCodes: { $ref: '#/components/schemas/ConditionCodes' }
                expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteQuery
      tags: [queries]
      summary: Delete my query while it has no reply and no open report
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /queries/{id}/accept:
    post:
      operationId: acceptReply
      tags: [queries]
      summary: Accept a reply, resolve the query and create its Data Bank entry
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [replyId, replyVersion]
              properties:
                replyId: { $ref: '#/components/schemas/Id' }
                replyVersion: { $ref: '#/components/schemas/Version' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }

  /queries/{id}/read:
    post:
      operationId: markQueryRead
      tags: [queries]
      summary: Mark a thread read
      description: Marks my reply, help_request and accept_reminder notifications of the query read.
      x-access: verified
      x-cost: read
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [lastReplyId]
              properties:
                lastReplyId:
                  $ref: '#/components/schemas/NullableId'
                  description: The last reply that was shown. Later replies stay unread.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueryDetail' }
        default: { $ref: '#/components/responses/Error' }

  /queries/{id}/subscription:
    put:
      operationId: createSubscription
      tags: [queries]
      summary: Follow a query
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSubscription
      tags: [queries]
      summary: Stop following a query
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /queries/{id}/replies:
    get:
      operationId: listReplies
      tags: [replies]
      summary: List replies, oldest first
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Reply' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReply
      tags: [replies]
      summary: Reply to an open query and follow it
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [body]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                body: { $ref: '#/components/schemas/ReplyBody' }
                queryVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Error' }

  /replies/{id}:
    patch:
      operationId: updateReply
      tags: [replies]
      summary: Edit my reply while its query is open
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [body]
              properties:
                body: { $ref: '#/components/schemas/ReplyBody' }
                expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReply
      tags: [replies]
      summary: Delete my reply while its query is open
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /replies/{id}/endorsement:
    put:
      operationId: createEndorsement
      tags: [replies]
      summary: Agree with another member's reply
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                replyVersion: { $ref: '#/components/schemas/ExpectedVersion' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEndorsement
      tags: [replies]
      summary: Withdraw my agreement
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /me/category-subscriptions:
    get:
      operationId: getCategorySubscriptions
      tags: [help-requests]
      summary: Get the categories in which I offer help
      x-access: verified
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategorySubscriptions' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceCategorySubscriptions
      tags: [help-requests]
      summary: Replace the categories in which I offer help
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategorySubscriptions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategorySubscriptions' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}:
    get:
      operationId: getMemberProfile
      tags: [members]
      summary: Get a verified member's profile
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberProfile' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/advice:
    get:
      operationId: listMemberAdvice
      tags: [members]
      summary: List a verified member's advice in the Data Bank, last accepted first
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/DataBankResult' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /me/replies:
    get:
      operationId: listOwnReplies
      tags: [replies]
      summary: List my replies, newest first
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/OwnReply' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /databank:
    get:
      operationId: searchEntries
      tags: [databank]
      summary: Search available entries by keyword prefix
      x-access: verified
      x-cost: search
      parameters:
        - { $ref: '#/components/parameters/SearchText' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: page
          in: query
          schema: { type: integer, minimum: 1, maximum: 10000, default: 1 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextPage, suggestions]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/DataBankResult' }
                  nextPage: { type: [integer, 'null'] }
                  suggestions:
                    type: array
                    items: { type: string }
                    maxItems: 3
                    description: Respelled searches that have results, when this one has none.
        default: { $ref: '#/components/responses/Error' }

  /databank/related:
    post:
      operationId: findRelatedEntries
      tags: [databank]
      summary: Rank up to five entries by their relation to a search or a draft
      description: A read. POST keeps draft text out of URLs.
      x-access: verified
      x-cost: search
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [searchText]
              properties:
                searchText: { $ref: '#/components/schemas/RelatedSearchText' }
                categoryId: { $ref: '#/components/schemas/NullableId' }
                bodyText: { $ref: '#/components/schemas/RelatedBodyText' }
                excludeKeywordMatches:
                  type: boolean
                  description: Omits what GET /databank lists for searchText with isPrefixOnly false.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelatedEntries' }
        default: { $ref: '#/components/responses/Error' }

  /databank/newest:
    get:
      operationId: listNewestEntries
      tags: [databank]
      summary: List the ids and revisions of the newest 200 available entries
      description: POST /posts/changes returns those that the phone lacks, for offline search.
      x-access: verified
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      additionalProperties: false
                      required: [id, revision]
                      properties:
                        id: { $ref: '#/components/schemas/Id' }
                        revision: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /databank/{id}/related:
    get:
      operationId: listEntriesRelatedToEntry
      tags: [databank]
      summary: Rank up to five other entries by their relation to an available entry
      x-access: verified
      x-cost: search
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RelatedEntries' }
        default: { $ref: '#/components/responses/Error' }

  /databank/{id}:
    get:
      operationId: getEntry
      tags: [databank]
      summary: Read an available entry
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataBankEntry' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEntry
      tags: [databank]
      summary: Change an entry's category or hidden flag
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                categoryId: { $ref: '#/components/schemas/Id' }
                hidden: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataBankEntry' }
        default: { $ref: '#/components/responses/Error' }

  /databank/{id}/notices:
    post:
      operationId: createNotice
      tags: [databank]
      summary: Add a notice to an entry, as its adviser or a moderator
      description: Notifies the asker, the adviser, subscribers, endorsers and bookmarkers.
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [kind, body]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                kind: { $ref: '#/components/schemas/NoticeKind' }
                body: { $ref: '#/components/schemas/NoticeBody' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notice' }
        default: { $ref: '#/components/responses/Error' }

  /notices/{id}:
    delete:
      operationId: eraseNotice
      tags: [databank]
      summary: Erase a notice
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/hidden-entries:
    get:
      operationId: listHiddenEntries
      tags: [databank]
      summary: List the entries that moderators hid, newest first
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/DataBankEntry' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /hub:
    get:
      operationId: listHubItems
      tags: [hub]
      summary: List Learning Hub items, newest first
      description: q searches the title and summary, by the rules of GET /queries.
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/SearchText' }
        - name: therapeuticArea
          in: query
          schema: { $ref: '#/components/schemas/TherapeuticArea' }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/HubItemType' }
        - name: authorId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/HubItem' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createHubItem
      tags: [hub]
      summary: Post an item
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [title, type, therapeuticArea, summary]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                title: { $ref: '#/components/schemas/HubItemTitle' }
                type: { $ref: '#/components/schemas/HubItemType' }
                therapeuticArea: { $ref: '#/components/schemas/TherapeuticArea' }
                summary: { $ref: '#/components/schemas/HubItemSummary' }
                url: { $ref: '#/components/schemas/HubItemUrl' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HubItemDetail' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HubItemDetail' }
        default: { $ref: '#/components/responses/Error' }

  /hub/{id}:
    get:
      operationId: getHubItem
      tags: [hub]
      summary: Read an item
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HubItemDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateHubItem
      tags: [hub]
      summary: Edit my item
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                title: { $ref: '#/components/schemas/HubItemTitle' }
                type: { $ref: '#/components/schemas/HubItemType' }
                therapeuticArea: { $ref: '#/components/schemas/TherapeuticArea' }
                summary: { $ref: '#/components/schemas/HubItemSummary' }
                url: { $ref: '#/components/schemas/HubItemUrl' }
                expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HubItemDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteHubItem
      tags: [hub]
      summary: Delete my item
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /posts/changes:
    post:
      operationId: listPostChanges
      tags: [posts]
      summary: List the targets that are unavailable or have another revision
      description: A read. POST carries more targets than a URL can.
      x-access: verified
      x-cost: bulk_read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [targets]
              properties:
                targets:
                  type: array
                  maxItems: 200
                  items:
                    type: object
                    additionalProperties: false
                    required: [targetType, targetId, revision]
                    properties:
                      targetType: { $ref: '#/components/schemas/BookmarkTargetType' }
                      targetId: { $ref: '#/components/schemas/Id' }
                      revision:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                        description: No post has revision 0, so 0 always returns the post.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/PostChange' }
        default: { $ref: '#/components/responses/Error' }

  /bookmarks:
    get:
      operationId: listBookmarks
      tags: [bookmarks]
      summary: List my bookmarks, newest first
      x-access: verified
      parameters:
        - name: targetType
          in: query
          schema: { $ref: '#/components/schemas/BookmarkTargetType' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Bookmark' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBookmark
      tags: [bookmarks]
      summary: Bookmark a target
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [targetType, targetId]
              properties:
                targetType: { $ref: '#/components/schemas/BookmarkTargetType' }
                targetId: { $ref: '#/components/schemas/Id' }
                createdAt:
                  $ref: '#/components/schemas/Timestamp'
                  description: Restores a removed bookmark's position. A future time becomes the current time.
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bookmark' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bookmark' }
        default: { $ref: '#/components/responses/Error' }

  /bookmarks/{targetType}/{targetId}:
    delete:
      operationId: deleteBookmark
      tags: [bookmarks]
      summary: Remove a bookmark if it exists
      x-access: verified
      parameters:
        - name: targetType
          in: path
          required: true
          schema: { $ref: '#/components/schemas/BookmarkTargetType' }
        - name: targetId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /cpd-records:
    get:
      operationId: listCpdRecords
      tags: [cpd]
      summary: List my CPD records, latest activityDate first
      description: The totals cover the whole range.
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
        - { $ref: '#/components/parameters/Cursor' }
        - name: pageSize
          in: query
          description: The most records to return. The default is 20.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, recordCount, totalMinutes, participatoryMinutes]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/CpdRecord' }
                  nextCursor: { type: [string, 'null'] }
                  recordCount: { type: integer }
                  totalMinutes: { type: integer }
                  participatoryMinutes: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCpdRecord
      tags: [cpd]
      summary: Add a record to my CPD log
      description: |
        activityDate must have begun in some time zone. codeTheme needs the regulator nmc.
        targetType and targetId come together, and name an available post.
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [title, activityDate, durationMinutes, isParticipatory, learning]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                targetType: { $ref: '#/components/schemas/NullablePostType' }
                targetId: { $ref: '#/components/schemas/NullableId' }
                title: { $ref: '#/components/schemas/CpdTitle' }
                activityDate: { $ref: '#/components/schemas/CalendarDate' }
                durationMinutes: { $ref: '#/components/schemas/CpdDurationMinutes' }
                isParticipatory: { type: boolean }
                learning: { $ref: '#/components/schemas/CpdLearning' }
                benefit: { $ref: '#/components/schemas/CpdBenefit' }
                codeTheme: { $ref: '#/components/schemas/NullableCodeTheme' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CpdRecord' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CpdRecord' }
        default: { $ref: '#/components/responses/Error' }

  /cpd-records/suggestions:
    get:
      operationId: listCpdSuggestions
      tags: [cpd]
      summary: List my newest accepted advice and resolved queries that have no record
      description: At most 3, from the last 90 days. Omits withdrawn advice and blocked members' queries.
      x-access: verified
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/CpdSuggestion' }
        default: { $ref: '#/components/responses/Error' }

  /cpd-records/evidence/{targetType}/{targetId}:
    get:
      operationId: getCpdEvidence
      tags: [cpd]
      summary: List what I did in a post
      x-access: verified
      parameters:
        - name: targetType
          in: path
          required: true
          schema: { $ref: '#/components/schemas/BookmarkTargetType' }
        - name: targetId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [evidence]
                properties:
                  evidence: { $ref: '#/components/schemas/CpdEvidence' }
        default: { $ref: '#/components/responses/Error' }

  /cpd-records/export:
    get:
      operationId: exportCpdLog
      tags: [cpd]
      summary: Export my CPD log as an A4 PDF
      description: A range with more than 1,000 records is range_too_large.
      x-access: signed_in
      x-cost: export
      parameters:
        - { $ref: '#/components/parameters/FromDate' }
        - { $ref: '#/components/parameters/ToDate' }
      responses:
        '200':
          description: OK
          content:
            application/pdf: {}
        default: { $ref: '#/components/responses/Error' }

  /cpd-records/{id}:
    get:
      operationId: getCpdRecord
      tags: [cpd]
      summary: Read my record
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CpdRecord' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCpdRecord
      tags: [cpd]
      summary: Edit my record
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                title: { $ref: '#/components/schemas/CpdTitle' }
                activityDate: { $ref: '#/components/schemas/CalendarDate' }
                durationMinutes: { $ref: '#/components/schemas/CpdDurationMinutes' }
                isParticipatory: { type: boolean }
                learning: { $ref: '#/components/schemas/CpdLearning' }
                benefit: { $ref: '#/components/schemas/CpdBenefit' }
                codeTheme: { $ref: '#/components/schemas/NullableCodeTheme' }
                expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CpdRecord' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCpdRecord
      tags: [cpd]
      summary: Delete my record
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List my notifications, newest first
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, unreadCount]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
                  nextCursor: { type: [string, 'null'] }
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Mark all my notifications read
      x-access: verified
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Mark one notification read
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /blocked-users:
    get:
      operationId: listBlockedUsers
      tags: [blocks]
      summary: List the members whom I blocked, newest first
      x-access: verified
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/BlockedUser' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /blocked-users/{userId}:
    put:
      operationId: blockUser
      tags: [blocks]
      summary: Block a member
      x-access: verified
      parameters:
        - name: userId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      tags: [blocks]
      summary: Unblock a member
      x-access: verified
      parameters:
        - name: userId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Report another member's content
      description: >-
        The third open report hides the target pending review. A member's second report on a target
        updates their open report.
      x-access: verified
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [targetType, targetId, reason]
              properties:
                targetType: { $ref: '#/components/schemas/ReportTargetType' }
                targetId: { $ref: '#/components/schemas/Id' }
                reason: { $ref: '#/components/schemas/ReportReason' }
                note: { $ref: '#/components/schemas/ReportNote' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: Repeats an earlier request
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/reports:
    get:
      operationId: listReportedTargets
      tags: [reports]
      summary: List targets with open reports, urgent first and then oldest first
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ReportedTarget' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/reports/{targetType}/{targetId}/dismiss:
    post:
      operationId: dismissReports
      tags: [reports]
      summary: Close a target's reports and show it again
      x-access: moderator
      parameters:
        - name: targetType
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ReportTargetType' }
        - name: targetId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              description: Other properties are ignored, as they were before this route had a body.
              properties:
                reportIds: { $ref: '#/components/schemas/ReportIds' }
                caseDigest: { $ref: '#/components/schemas/CaseDigest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/reports/{targetType}/{targetId}/remove:
    post:
      operationId: removeReportedTarget
      tags: [reports]
      summary: Remove a post, and close its reports if it has any
      x-access: moderator
      parameters:
        - name: targetType
          in: path
          required: true
          schema: { $ref: '#/components/schemas/ReportTargetType' }
        - name: targetId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                reportIds: { $ref: '#/components/schemas/ReportIds' }
                caseDigest: { $ref: '#/components/schemas/CaseDigest' }
                expectedVersion: { $ref: '#/components/schemas/ExpectedVersion' }
                reason:
                  $ref: '#/components/schemas/ReportReason'
                  description: Told to the author. Defaults to the first open report's reason.
                eraseText:
                  type: boolean
                  description: Also erases the text, its Data Bank copy, keywords and notices, its reports' notes, and copies of its title in CPD records.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

  /moderation/summary:
    get:
      operationId: getModerationSummary
      tags: [moderation]
      summary: Count each queue's cases, and date the oldest
      x-access: moderator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required:
                  - applicantCount
                  - oldestAppliedAt
                  - reportedTargetCount
                  - urgentTargetCount
                  - oldestReportedAt
                  - registrationCheckCount
                  - nameChangeCount
                properties:
                  applicantCount: { type: integer }
                  oldestAppliedAt: { $ref: '#/components/schemas/NullableTimestamp' }
                  reportedTargetCount: { type: integer }
                  urgentTargetCount: { type: integer }
                  oldestReportedAt: { $ref: '#/components/schemas/NullableTimestamp' }
                  registrationCheckCount: { type: integer }
                  nameChangeCount: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /moderation/statistics:
    get:
      operationId: getForumStatistics
      tags: [moderation]
      summary: Count the queries of the last 30 days, and time their first reply from another member
      x-access: moderator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [queryCount, answeredQueryCount, medianWaitSeconds]
                properties:
                  queryCount: { type: integer }
                  answeredQueryCount: { type: integer }
                  medianWaitSeconds: { type: [integer, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/applicants:
    get:
      operationId: listApplicants
      tags: [moderation]
      summary: List pending applicants, oldest first
      x-access: moderator
      parameters:
        - name: regulator
          in: query
          schema: { $ref: '#/components/schemas/Regulator' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Applicant' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/applicants/{id}/approve:
    post:
      operationId: approveApplicant
      tags: [moderation]
      summary: Verify an applicant
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [applicationVersion]
              properties:
                applicationVersion: { $ref: '#/components/schemas/Version' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/applicants/{id}/reject:
    post:
      operationId: rejectApplicant
      tags: [moderation]
      summary: Reject an applicant
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [applicationVersion, reason]
              properties:
                applicationVersion: { $ref: '#/components/schemas/Version' }
                reason: { $ref: '#/components/schemas/ModerationReason' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users:
    get:
      operationId: searchUsers
      tags: [moderation]
      summary: Find users by name, email or registration number, newest first
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/SearchText' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/User' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users/{id}:
    get:
      operationId: getUser
      tags: [moderation]
      summary: Read a user
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users/{id}/posts:
    get:
      operationId: listUserPosts
      tags: [moderation]
      summary: List a user's queries, replies and hub items in every state, newest first
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ModeratedPost' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/registration-checks:
    get:
      operationId: listRegistrationChecks
      tags: [moderation]
      summary: List name changes, then registrations checked over a year ago
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/RegistrationCheck' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users/{id}/confirm-registration:
    post:
      operationId: confirmRegistration
      tags: [moderation]
      summary: Record that the register lists a member under their current name
      description: A name that is not the member's current name gets version_conflict.
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: { $ref: '#/components/schemas/PersonName' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users/{id}/suspend:
    post:
      operationId: suspendUser
      tags: [moderation]
      summary: Suspend a member who is not a moderator
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/ModerationReason' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/users/{id}/reinstate:
    post:
      operationId: reinstateUser
      tags: [moderation]
      summary: Reinstate a suspended member
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/ModerationReason' }
                identifiersReviewed: { $ref: '#/components/schemas/IdentifiersReviewed' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /moderation/audit-log:
    get:
      operationId: listAuditEvents
      tags: [moderation]
      summary: List moderation actions, newest first
      x-access: moderator
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AuditEvent' }
                  nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    FromDate:
      name: from
      in: query
      description: The first date of the range, inclusive.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    ToDate:
      name: to
      in: query
      description: The last date of the range, inclusive.
      schema: { $ref: '#/components/schemas/CalendarDate' }
    Cursor:
      name: cursor
      in: query
      description: nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
    SearchText:
      name: q
      in: query
      allowEmptyValue: true
      allowReserved: true
      schema: { $ref: '#/components/schemas/SearchText' }
  responses:
    Error:
      description: The request was rejected or failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Id:
      type: string
      pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
    NullableId:
      type: [string, 'null']
      pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: [string, 'null'], format: date-time }
    Version: { type: integer, minimum: 1, maximum: 2147483647 }
    ExpectedVersion:
      type: integer
      minimum: 1
      maximum: 2147483647
      description: The version that the user read. A mismatch is version_conflict, except in a retry.
    IdentifiersReviewed:
      type: boolean
      description: True overrides possible_patient_identifier. Nothing overrides patient_identifier.
    Profession:
      type: string
      enum: [doctor, nurse, pharmacist, allied_health, other]
    Regulator: { type: string, enum: [gmc, nmc, gphc, hcpc, other] }
    CareSetting: { type: string, enum: [primary, secondary, both] }
    UserStatus:
      type: string
      enum: [pending, verified, rejected, suspended]
    UserRole: { type: string, enum: [member, moderator] }
    DevicePlatform: { type: string, enum: [ios, android] }
    QueryState: { type: string, enum: [open, resolved] }
    HubItemType:
      type: string
      enum: [research, guideline, clinical_study, other]
    TherapeuticArea:
      type: string
      enum:
        - cardiology
        - dermatology
        - diabetes_endocrinology
        - emergency_care
        - ent
        - gastroenterology
        - haematology
        - infectious_diseases
        - mental_health
        - musculoskeletal
        - neurology
        - older_people
        - oncology
        - ophthalmology
        - paediatrics
        - palliative_care
        - renal_urology
        - respiratory
        - womens_health
        - other
    BookmarkTargetType: { type: string, enum: [query, databank, hub] }
    ReportTargetType: { type: string, enum: [query, reply, hub] }
    ReportReason:
      type: string
      enum: [patient_details, unsafe_advice, outdated, abusive, advertising, other]
    NotificationKind:
      type: string
      enum:
        [
          reply,
          accepted,
          verification,
          report_outcome,
          advice_notice,
          moderation_alert,
          help_request,
          accept_reminder,
        ]
    NoticeKind:
      type: string
      enum: [correction, superseded, withdrawn]
      description: In order of severity.
    AdviceStatus:
      type: string
      enum: [current, correction, superseded, withdrawn, hidden, removed]
      description: The last of these values that applies to accepted advice.
    ApplicantWarning:
      type: string
      enum:
        - unusual_number_format
        - profession_regulator_mismatch
        - duplicate_registration_number
        - previously_suspended
    IdentifierKind:
      type: string
      enum:
        - nhs_number
        - date_of_birth
        - hospital_number
        - national_insurance_number
        - person_name
        - postcode
        - street_address
        - phone_number
        - email_address
    AuditAction:
      type: string
      enum:
        - applicant_approved
        - applicant_rejected
        - registration_confirmed
        - user_suspended
        - user_reinstated
        - moderator_promoted
        - moderator_demoted
        - reset_code_issued
        - reports_dismissed
        - content_removed
        - content_erased
        - entry_hidden
        - entry_unhidden
        - entry_category_changed
        - notice_added
        - notice_erased
        - category_created
        - category_updated
        - category_deleted
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - invalid_one_time_code
        - range_too_large
        - invalid_credentials
        - invalid_token
        - not_verified
        - forbidden
        - self_acceptance_forbidden
        - not_found
        - duplicate_email
        - duplicate_registration_number
        - duplicate_category_name
        - category_in_use
        - query_not_open
        - query_not_deletable
        - user_status_conflict
        - version_conflict
        - id_conflict
        - payload_too_large
        - patient_identifier
        - possible_patient_identifier
        - rate_limited
        - internal_error
        - database_unavailable
        - mail_not_configured
    PersonName: { type: string, minLength: 1, maxLength: 100 }
    Email:
      type: string
      maxLength: 254
      pattern: ^[^\s@,;:<>()"]+@[^\s@,;:<>()".]+(\.[^\s@,;:<>()".]+)+$
      description: Case-insensitive. A curly apostrophe is equivalent to a straight one.
    Password:
      type: string
      minLength: 8
      maxLength: 128
      description: Never trimmed. A common password is rejected with the field rule commonPassword.
    CurrentPassword: { type: string, minLength: 1, maxLength: 128 }
    OneTimeCode:
      type: string
      pattern: ^[0-9]{6}$
      description: >-
        Spaces and hyphens are removed before validation. From the fifth wrong code,
        invalid_one_time_code has the field rule attemptLimit.
    RegulatorName:
      type: [string, 'null']
      maxLength: 100
      description: Required when regulator is other, and ignored otherwise.
    RegistrationNumber:
      type: string
      pattern: ^[A-Z0-9]{4,12}$
      description: Upper-cased, with spaces and hyphens removed, before validation.
    Specialty: { type: string, minLength: 1, maxLength: 100 }
    CategoryName: { type: string, minLength: 1, maxLength: 50 }
    SortOrder: { type: integer, minimum: -1000000, maximum: 1000000 }
    QueryTitle: { type: string, minLength: 10, maxLength: 150 }
    QueryBody: { type: string, minLength: 30, maxLength: 5000 }
    ConditionCodes:
      type: array
      items: { type: string, pattern: '^[A-Za-z][0-9]{2}(\.[0-9])?$' }
      maxItems: 5
    ReplyBody: { type: string, minLength: 10, maxLength: 3000 }
    NoticeBody: { type: string, minLength: 10, maxLength: 1000 }
    HubItemTitle: { type: string, minLength: 5, maxLength: 150 }
    HubItemSummary: { type: string, minLength: 1, maxLength: 2000 }
    HubItemUrl:
      type: [string, 'null']
      maxLength: 2000
      pattern: ^[Hh][Tt][Tt][Pp][Ss]://[^\s/?#@\\]+([/?#]\S*)?$
    ReportNote: { type: string, maxLength: 500 }
    ReportIds:
      type: array
      maxItems: 100
      items: { $ref: '#/components/schemas/Id' }
      description: >-
        The open reports that the moderator read. A mismatch gets version_conflict, whose field's
        rule is dismissed or actioned when they are already decided, and otherwise changed.
    CaseDigest:
      type: string
      pattern: '^[0-9a-f]{64}$'
      description: Changes with a target's text or open reports. A stale one gets version_conflict.
    ModerationReason: { type: string, minLength: 1, maxLength: 500 }
    SearchText: { type: string, maxLength: 200 }
    RelatedSearchText: { type: string, maxLength: 500 }
    RelatedBodyText:
      type: string
      maxLength: 5000
      description: A draft's body. Its words weigh less than those of searchText.
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. Never quotes members' text or secrets.
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    FieldError:
      type: object
      additionalProperties: false
      required: [name, message]
      properties:
        name: { type: string }
        message: { type: string }
        rule:
          type: string
          description: The failed JSON Schema keyword, or a server rule such as commonPassword.
        matchedText:
          type: string
          description: The identifier, or for lostSymbol and reversedDigits the words to retype.
        identifierKind: { $ref: '#/components/schemas/IdentifierKind' }
        hint: { type: string, enum: [separate_with_commas] }
    User:
      type: object
      required:
        - id
        - name
        - email
        - emailConfirmed
        - pendingEmail
        - profession
        - regulator
        - regulatorName
        - registrationNumber
        - careSetting
        - specialty
        - status
        - role
        - rejectReason
        - suspensionReason
        - verifiedName
        - isNameBeingChecked
        - registrationCheckedAt
        - applicationVersion
        - pushEnabled
        - disclaimerAcceptedAt
        - appliedAt
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string }
        emailConfirmed: { type: boolean }
        pendingEmail:
          type: [string, 'null']
          description: The address that replaces email when it is confirmed.
        profession: { $ref: '#/components/schemas/Profession' }
        regulator: { $ref: '#/components/schemas/Regulator' }
        regulatorName: { type: [string, 'null'] }
        registrationNumber: { type: string }
        careSetting: { $ref: '#/components/schemas/CareSetting' }
        specialty: { type: string }
        status: { $ref: '#/components/schemas/UserStatus' }
        role: { $ref: '#/components/schemas/UserRole' }
        rejectReason: { type: [string, 'null'] }
        suspensionReason: { type: [string, 'null'] }
        verifiedName:
          type: [string, 'null']
          description: The name under which a moderator verified the user.
        isNameBeingChecked:
          type: boolean
          description: >-
            Whether status is verified, and name differs from verifiedName by more than case,
            accents, spacing or punctuation.
        registrationCheckedAt:
          $ref: '#/components/schemas/NullableTimestamp'
          description: When a moderator last approved or confirmed the registration.
        applicationVersion: { $ref: '#/components/schemas/Version' }
        pushEnabled:
          type: object
          additionalProperties: false
          required: [replies, accepted, helpRequests]
          properties:
            replies: { type: boolean }
            accepted: { type: boolean }
            helpRequests: { type: boolean }
        disclaimerAcceptedAt: { $ref: '#/components/schemas/Timestamp' }
        appliedAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Author:
      type: [object, 'null']
      additionalProperties: false
      required: [id, name, profession, specialty, isVerified, isNameBeingChecked]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        profession: { $ref: '#/components/schemas/Profession' }
        specialty: { type: string }
        isVerified: { type: boolean, description: False while isNameBeingChecked is true. }
        isNameBeingChecked: { type: boolean }
      description: Null for a former member.
    Category:
      type: object
      additionalProperties: false
      required: [id, name, sortOrder]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        sortOrder: { type: integer }
    Condition:
      type: object
      additionalProperties: false
      required: [code, title]
      properties:
        code: { type: string }
        title: { type: string }
    Query:
      type: object
      required:
        - id
        - revision
        - authorId
        - author
        - version
        - title
        - body
        - categoryId
        - categoryName
        - conditionTags
        - careSetting
        - state
        - replyCount
        - newReplies
        - adviceStatus
        - acceptedReplyId
        - editedAt
        - createdAt
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
        authorId: { $ref: '#/components/schemas/NullableId' }
        author: { $ref: '#/components/schemas/Author' }
        version: { $ref: '#/components/schemas/Version' }
        title: { type: string }
        body: { type: string }
        searchMatch: { $ref: '#/components/schemas/SearchMatch' }
        categoryId: { $ref: '#/components/schemas/NullableId' }
        categoryName: { type: [string, 'null'] }
        conditionTags:
          type: array
          items: { $ref: '#/components/schemas/Condition' }
        careSetting: { $ref: '#/components/schemas/CareSetting' }
        state: { $ref: '#/components/schemas/QueryState' }
        replyCount: { type: integer }
        newReplies:
          type: [object, 'null']
          additionalProperties: false
          required: [count, since]
          properties:
            count: { type: integer }
            since:
              $ref: '#/components/schemas/Timestamp'
              description: The createdAt of the first of them.
          description: The replies whose notifications I have not read, or null for none.
        adviceStatus:
          description: Null while the query is open.
          anyOf:
            - { $ref: '#/components/schemas/AdviceStatus' }
            - { type: 'null' }
        acceptedReplyId: { $ref: '#/components/schemas/NullableId' }
        editedAt:
          $ref: '#/components/schemas/NullableTimestamp'
          description: The last change to title or body.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    CategorySubscriptions:
      type: object
      additionalProperties: false
      required: [categoryIds]
      properties:
        categoryIds:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Id' }

    MemberProfile:
      type: object
      additionalProperties: false
      required:
        - id
        - name
        - profession
        - specialty
        - careSetting
        - regulator
        - regulatorName
        - registrationCheckedAt
        - isNameBeingChecked
        - replyCount
        - acceptedCount
        - isBlocked
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        profession: { $ref: '#/components/schemas/Profession' }
        specialty: { type: string, description: The member's own description. }
        careSetting: { $ref: '#/components/schemas/CareSetting' }
        regulator: { $ref: '#/components/schemas/Regulator' }
        regulatorName: { type: [string, 'null'] }
        registrationCheckedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        isNameBeingChecked: { type: boolean }
        replyCount: { type: integer, description: Counts visible replies. }
        acceptedCount: { type: integer, description: Counts available Data Bank entries. }
        isBlocked: { type: boolean, description: Whether I blocked this member. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    QueryDetail:
      allOf:
        - { $ref: '#/components/schemas/Query' }
        - type: object
          required: [askedCount, isAuthorBlocked, isBookmarked, isSubscribed, isEntryAvailable]
          properties:
            askedCount:
              type: [integer, 'null']
              description: How many members got a help request. Null unless I am the author.
            isBookmarked: { type: boolean }
            isAuthorBlocked: { type: boolean }
            isSubscribed: { type: boolean }
            isEntryAvailable:
              type: boolean
              description: False while the query is open, and when adviceStatus is hidden or removed.
    EndorsementTally:
      type: array
      items:
        type: object
        additionalProperties: false
        required: [profession, count]
        properties:
          profession: { $ref: '#/components/schemas/Profession' }
          count: { type: integer }
      description: Largest count first. Empty for advice that has a notice.
    Notice:
      type: object
      additionalProperties: false
      required: [id, entryId, kind, body, authorId, author, authorRole, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entryId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        body: { type: string }
        authorId: { $ref: '#/components/schemas/NullableId' }
        author: { $ref: '#/components/schemas/Author' }
        authorRole: { type: string, enum: [adviser, moderator] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Notices:
      type: array
      items: { $ref: '#/components/schemas/Notice' }
      description: Newest first.
    Reply:
      type: object
      required:
        - id
        - queryId
        - authorId
        - author
        - authorProfession
        - body
        - accepted
        - state
        - version
        - notices
        - isEntryHidden
        - endorsementCount
        - endorsements
        - isEndorsed
        - isAuthorBlocked
        - editedAt
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        queryId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/NullableId' }
        author: { $ref: '#/components/schemas/Author' }
        authorProfession: { $ref: '#/components/schemas/Profession' }
        body: { type: string }
        accepted: { type: boolean }
        state: { type: string, enum: [visible] }
        version: { $ref: '#/components/schemas/Version' }
        notices: { $ref: '#/components/schemas/Notices' }
        isEntryHidden:
          type: boolean
          description: True for an accepted reply whose entry a moderator hid.
        endorsementCount: { type: integer }
        endorsements: { $ref: '#/components/schemas/EndorsementTally' }
        isEndorsed: { type: boolean }
        isAuthorBlocked: { type: boolean }
        editedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    OwnReply:
      allOf:
        - { $ref: '#/components/schemas/Reply' }
        - type: object
          required: [queryTitle, queryRevision]
          properties:
            queryTitle: { type: string }
            queryRevision: { $ref: '#/components/schemas/Revision' }
    DataBankEntry:
      type: object
      additionalProperties: false
      required:
        - id
        - revision
        - queryId
        - replyId
        - title
        - queryBody
        - adviceBody
        - queryAuthor
        - adviceAuthorId
        - adviceAuthor
        - adviceAuthorProfession
        - categoryId
        - categoryName
        - conditionTags
        - keywords
        - hidden
        - notices
        - replyVersion
        - otherReplyCount
        - predatesQueryEdit
        - endorsementCount
        - endorsements
        - isEndorsed
        - isBookmarked
        - acceptedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
        queryId: { $ref: '#/components/schemas/Id' }
        replyId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        queryBody: { type: string }
        adviceBody: { type: string }
        queryAuthor: { $ref: '#/components/schemas/Author' }
        adviceAuthorId: { $ref: '#/components/schemas/NullableId' }
        adviceAuthor: { $ref: '#/components/schemas/Author' }
        adviceAuthorProfession: { $ref: '#/components/schemas/Profession' }
        categoryId: { $ref: '#/components/schemas/NullableId' }
        categoryName: { type: [string, 'null'] }
        conditionTags:
          type: array
          items: { $ref: '#/components/schemas/Condition' }
        keywords:
          type: array
          items: { type: string }
        hidden: { type: boolean }
        notices: { $ref: '#/components/schemas/Notices' }
        replyVersion: { $ref: '#/components/schemas/Version' }
        otherReplyCount: { type: integer }
        predatesQueryEdit:
          type: boolean
          description: True when the advice was last written before the query's last edit.
        endorsementCount: { type: integer }
        endorsements: { $ref: '#/components/schemas/EndorsementTally' }
        isEndorsed: { type: boolean }
        isBookmarked: { type: boolean }
        acceptedAt: { $ref: '#/components/schemas/Timestamp' }
    TextRanges:
      type: array
      items:
        type: object
        additionalProperties: false
        required: [start, end]
        properties:
          start: { type: integer }
          end: { type: integer }
      description: Sorted, disjoint UTF-16 offsets. end is exclusive.
    HighlightRanges:
      type: object
      additionalProperties: false
      required: [title, excerpt]
      properties:
        title: { $ref: '#/components/schemas/TextRanges' }
        excerpt: { $ref: '#/components/schemas/TextRanges' }
    SearchMatch:
      type: object
      additionalProperties: false
      required: [excerpt, highlightRanges]
      properties:
        excerpt:
          type: [string, 'null']
          description: A passage of the body or summary, when that matches and the title does not.
        highlightRanges: { $ref: '#/components/schemas/HighlightRanges' }
      description: Only in search results. It has no ranges when only a tag or a reply matches.
    RelatedEntries:
      type: object
      additionalProperties: false
      required: [items, otherNames]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DataBankResult' }
        otherNames:
          type: array
          items: { type: string }
          description: Up to five names and spellings, other than those typed, that items matched by.
    DataBankResult:
      type: object
      additionalProperties: false
      required:
        - id
        - revision
        - queryId
        - title
        - excerpt
        - highlightRanges
        - notices
        - endorsementCount
        - adviceAuthorProfession
        - categoryId
        - categoryName
        - acceptedAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
        queryId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        excerpt:
          type: string
          description: >-
            The start of the newest notice of the most severe kind.
            Without a notice, a short passage of the advice, or of the query
            when only that holds a match.
        highlightRanges: { $ref: '#/components/schemas/HighlightRanges' }
        isPrefixOnly:
          type: boolean
          description: >-
            Only in GET /databank. True when the entry matches only because a search word of up to
            three characters starts a longer word.
        notices: { $ref: '#/components/schemas/Notices' }
        endorsementCount: { type: integer }
        adviceAuthorProfession: { $ref: '#/components/schemas/Profession' }
        categoryId: { $ref: '#/components/schemas/NullableId' }
        categoryName: { type: [string, 'null'] }
        acceptedAt: { $ref: '#/components/schemas/Timestamp' }
    HubItem:
      type: object
      required:
        - id
        - revision
        - authorId
        - author
        - version
        - title
        - type
        - therapeuticArea
        - summary
        - url
        - state
        - editedAt
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
        authorId: { $ref: '#/components/schemas/NullableId' }
        author: { $ref: '#/components/schemas/Author' }
        version: { $ref: '#/components/schemas/Version' }
        title: { type: string }
        type: { $ref: '#/components/schemas/HubItemType' }
        therapeuticArea: { $ref: '#/components/schemas/TherapeuticArea' }
        summary: { type: string }
        searchMatch: { $ref: '#/components/schemas/SearchMatch' }
        url: { type: [string, 'null'] }
        state: { type: string, enum: [visible] }
        editedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    HubItemDetail:
      allOf:
        - { $ref: '#/components/schemas/HubItem' }
        - type: object
          required: [isAuthorBlocked, isBookmarked]
          properties:
            isAuthorBlocked: { type: boolean }
            isBookmarked: { type: boolean }
    Revision:
      type: integer
      minimum: 1
      description: Grows whenever the post's text, state, category, notices, replies or authorship change.
    NullablePost:
      description: The same object as the detail route returns, or null when no longer available.
      anyOf:
        - { $ref: '#/components/schemas/QueryDetail' }
        - { $ref: '#/components/schemas/DataBankEntry' }
        - { $ref: '#/components/schemas/HubItemDetail' }
        - { type: 'null' }
    PostChange:
      type: object
      additionalProperties: false
      required: [targetType, targetId, target]
      properties:
        targetType: { $ref: '#/components/schemas/BookmarkTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        target: { $ref: '#/components/schemas/NullablePost' }
    CalendarDate: { type: string, pattern: '^[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}$' }
    CodeTheme:
      type: string
      enum:
        [
          prioritise_people,
          practise_effectively,
          preserve_safety,
          promote_professionalism_and_trust,
        ]
    NullableCodeTheme:
      type: [string, 'null']
      enum:
        [
          prioritise_people,
          practise_effectively,
          preserve_safety,
          promote_professionalism_and_trust,
          null,
        ]
    NullablePostType: { type: [string, 'null'], enum: [query, databank, hub, null] }
    CpdTitle: { type: string, minLength: 1, maxLength: 150 }
    CpdDurationMinutes: { type: integer, minimum: 1, maximum: 1440 }
    CpdLearning: { type: string, minLength: 1, maxLength: 2000 }
    CpdBenefit: { type: [string, 'null'], maxLength: 2000 }
    CpdEvidence:
      type: array
      description: What the user did in a post, oldest first.
      items:
        type: object
        additionalProperties: false
        required: [action, occurredAt]
        properties:
          action: { type: string, enum: [asked, replied, advice_accepted, resolved, shared] }
          occurredAt: { $ref: '#/components/schemas/Timestamp' }
    CpdRecord:
      type: object
      additionalProperties: false
      required:
        - id
        - title
        - activityDate
        - durationMinutes
        - isParticipatory
        - learning
        - benefit
        - codeTheme
        - targetType
        - targetId
        - isTitleCopied
        - evidence
        - version
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title:
          type: string
          description: Empty after the erasure of the post that it was copied from.
        activityDate: { $ref: '#/components/schemas/CalendarDate' }
        durationMinutes: { $ref: '#/components/schemas/CpdDurationMinutes' }
        isParticipatory: { type: boolean }
        learning: { $ref: '#/components/schemas/CpdLearning' }
        benefit: { $ref: '#/components/schemas/CpdBenefit' }
        codeTheme: { $ref: '#/components/schemas/NullableCodeTheme' }
        targetType: { $ref: '#/components/schemas/NullablePostType' }
        targetId: { $ref: '#/components/schemas/NullableId' }
        isTitleCopied: { type: boolean }
        evidence: { $ref: '#/components/schemas/CpdEvidence' }
        version: { $ref: '#/components/schemas/Version' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    CpdSuggestion:
      type: object
      additionalProperties: false
      required: [targetType, targetId, title, action, occurredAt]
      properties:
        targetType: { $ref: '#/components/schemas/BookmarkTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        action: { type: string, enum: [advice_accepted, resolved] }
        occurredAt: { $ref: '#/components/schemas/Timestamp' }
    Bookmark:
      type: object
      additionalProperties: false
      required: [id, userId, targetType, targetId, target, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/BookmarkTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        target: { $ref: '#/components/schemas/NullablePost' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Notification:
      type: object
      additionalProperties: false
      required:
        - id
        - userId
        - kind
        - outcome
        - reason
        - targetType
        - targetId
        - replyId
        - text
        - target
        - subject
        - read
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        outcome:
          type: [string, 'null']
          enum:
            - approved
            - rejected
            - reinstated
            - dismissed
            - deleted
            - removed
            - own_content_removed
            - correction
            - superseded
            - withdrawn
            - hidden
            - restored
            - edited
            - urgent_report
            - daily_summary
            - null
        reason:
          description: Why a post was removed or urgently reported.
          anyOf:
            - { $ref: '#/components/schemas/ReportReason' }
            - { type: 'null' }
        targetType:
          type: string
          enum: [query, reply, databank, hub, user]
        targetId: { $ref: '#/components/schemas/Id' }
        replyId: { $ref: '#/components/schemas/NullableId' }
        text:
          type: string
          description: The headline, composed at read time.
        target:
          type: [object, 'null']
          additionalProperties: false
          required: [type, id, title]
          properties:
            type: { type: string, enum: [query, databank, hub, user, reports, moderation] }
            id: { $ref: '#/components/schemas/Id' }
            title: { type: [string, 'null'] }
          description: What a tap opens (for a reply, its query), or null when no longer available.
        subject:
          type: [object, 'null']
          additionalProperties: false
          required: [title, categoryName, postedAt]
          properties:
            title:
              type: [string, 'null']
              description: Null once erased. Only its author gets a hidden or removed post's title.
            categoryName: { type: [string, 'null'] }
            postedAt: { $ref: '#/components/schemas/Timestamp' }
          description: The query or hub item of an advice_notice, a report_outcome or a help_request, in any state.
        read: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Report:
      type: object
      additionalProperties: false
      required: [id, reporterId, targetType, targetId, reason, note, state, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        reporterId: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: [string, 'null'] }
        state: { type: string, enum: [open, dismissed, actioned] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ReportedTarget:
      type: object
      additionalProperties: false
      required:
        - targetType
        - targetId
        - queryId
        - visibility
        - title
        - body
        - url
        - author
        - authorVerifiedName
        - canSuspendAuthor
        - canDismiss
        - isUrgent
        - entry
        - notices
        - caseDigest
        - postedAt
        - firstReportedAt
        - reportCount
        - reports
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        queryId:
          $ref: '#/components/schemas/NullableId'
          description: The query, or the query of a reply.
        visibility:
          type: string
          enum: [visible, hidden, deleted]
          description: hidden is pending review, or a reply to a hidden or removed query; deleted is by its author.
        title:
          type: [string, 'null']
          description: For a reply, its query's title. Null when deleted.
        body:
          type: [string, 'null']
          description: The current text. Null when deleted.
        url: { type: [string, 'null'] }
        author: { $ref: '#/components/schemas/Author' }
        authorVerifiedName: { type: [string, 'null'] }
        canSuspendAuthor: { type: boolean }
        canDismiss:
          type: boolean
          description: False for the caller's own post while there is another moderator.
        isUrgent:
          type: boolean
          description: Whether an open report has the reason unsafe_advice or patient_details.
        entry:
          type: [object, 'null']
          additionalProperties: false
          required: [id, hidden, status]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            hidden: { type: boolean }
            status: { $ref: '#/components/schemas/AdviceStatus' }
          description: The Data Bank entry that holds this query or accepted reply.
        notices: { $ref: '#/components/schemas/Notices' }
        caseDigest: { $ref: '#/components/schemas/CaseDigest' }
        postedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        firstReportedAt: { $ref: '#/components/schemas/Timestamp' }
        reportCount: { type: integer }
        reports:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, reason, note, reportedText, isTextChanged, createdAt]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              reason: { $ref: '#/components/schemas/ReportReason' }
              note: { type: [string, 'null'] }
              reportedText: { type: string, description: The text as reported. }
              isTextChanged: { type: boolean }
              createdAt: { $ref: '#/components/schemas/Timestamp' }
      description: One target with all its open reports.
    RegistrationCheck:
      allOf:
        - { $ref: '#/components/schemas/User' }
        - type: object
          required: [registerUrl, canConfirm]
          properties:
            registerUrl: { type: [string, 'null'] }
            canConfirm:
              type: boolean
              description: False for the caller's own registration while there is another moderator.
    ModeratedPost:
      type: object
      additionalProperties: false
      required:
        - id
        - type
        - queryId
        - title
        - body
        - url
        - version
        - isAcceptedAdvice
        - notices
        - visibility
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ReportTargetType' }
        queryId: { $ref: '#/components/schemas/NullableId' }
        title: { type: string, description: "For a reply, its query's title." }
        body: { type: string }
        url: { type: [string, 'null'] }
        version: { $ref: '#/components/schemas/Version' }
        isAcceptedAdvice: { type: boolean }
        notices: { $ref: '#/components/schemas/Notices' }
        visibility: { type: string, enum: [visible, hidden, removed, erased] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Applicant:
      allOf:
        - { $ref: '#/components/schemas/User' }
        - type: object
          required: [registerUrl, warnings, previousRejectReason, previouslyRejectedAt]
          properties:
            previousRejectReason: { type: [string, 'null'] }
            previouslyRejectedAt: { $ref: '#/components/schemas/NullableTimestamp' }
            registerUrl: { type: [string, 'null'] }
            warnings:
              type: array
              items: { $ref: '#/components/schemas/ApplicantWarning' }
    BlockedUser:
      type: object
      additionalProperties: false
      required: [id, name, profession, specialty, isVerified, isNameBeingChecked, blockedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        profession: { $ref: '#/components/schemas/Profession' }
        specialty: { type: string }
        isVerified: { type: boolean, description: False while isNameBeingChecked is true. }
        isNameBeingChecked: { type: boolean }
        blockedAt: { $ref: '#/components/schemas/Timestamp' }
    AuditEvent:
      type: object
      additionalProperties: false
      required:
        - id
        - action
        - moderatorId
        - moderatorName
        - targetType
        - targetId
        - targetName
        - authorId
        - authorName
        - queryId
        - queryTitle
        - categoryName
        - previousCategoryName
        - isErasable
        - reason
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/AuditAction' }
        moderatorId:
          $ref: '#/components/schemas/NullableId'
          description: Null for an operator command.
        moderatorName:
          type: [string, 'null']
          description: Null for an operator command or a former member.
        targetType:
          type: string
          enum: [user, query, reply, hub, databank, category]
        targetId: { $ref: '#/components/schemas/Id' }
        targetName:
          type: [string, 'null']
          description: The name of a user or category, or the title of visible content.
        authorId: { $ref: '#/components/schemas/NullableId' }
        authorName:
          type: [string, 'null']
          description: The post's author, or an entry's adviser. Null for a former member.
        queryId: { $ref: '#/components/schemas/NullableId' }
        queryTitle:
          type: [string, 'null']
          description: The post's thread, while its query is visible.
        categoryName: { type: [string, 'null'], description: At the time of the action. }
        previousCategoryName: { type: [string, 'null'], description: Before the action. }
        isErasable:
          type: boolean
          description: Whether the action removed a post whose text is still stored.
        reason:
          type: [string, 'null']
          description: Free text for a user, and a ReportReason for a post.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
      description: Users' names and posts' titles are not stored, but joined at read time.
