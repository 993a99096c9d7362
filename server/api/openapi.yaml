openapi: 3.0.3
info:
  title: Siteslip API
  version: 1.0.0
  description: |
    Accounts, business images, subscriptions and live updates for the Siteslip app.
    Jobs and clients stay on the phone and never reach this API.

    Every failure is an `Error`. Clients branch on its `code`, not on the HTTP status.
    Request bodies are limited to 64 KiB, except for image uploads.
security:
  - bearerAuth: []

paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mail a sign-in code
      description: |
        The reply is the same for known and unknown addresses. A new code replaces the previous
        one. An address gets 5 codes an hour and 20 a day, and each IP address is limited too.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
      responses:
        '204':
          description: The mail server accepted the message.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          description: '`mail_unavailable`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '500':
          $ref: '#/components/responses/InternalError'

  /auth/session:
    post:
      operationId: createSession
      summary: Exchange a sign-in code for a token
      description: |
        Creates the account on first sign-in. A code lasts 10 minutes and allows 5 attempts and
        one use.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRequest'
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: '`wrong_code`, `expired_code` or `too_many_attempts`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
    delete:
      operationId: deleteSession
      summary: Revoke the caller's session
      responses:
        '204':
          description: The token is no longer valid.
        '401':
          $ref: '#/components/responses/Unauthorized'
        '500':
          $ref: '#/components/responses/InternalError'

  /account:
    delete:
      operationId: deleteAccount
      summary: Erase the account, its sessions, its assets and its purchases
      description: |
        Every token of the account answers `account_deleted` from then on, so a client that
        missed the reply learns the outcome by repeating the request.
      responses:
        '204':
          description: The account is erased.
        '401':
          $ref: '#/components/responses/Unauthorized'
        '500':
          $ref: '#/components/responses/InternalError'

  /assets/{kind}:
    parameters:
      - name: kind
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/AssetKind'
    put:
      operationId: putAsset
      summary: Store an image
      description: A failed upload leaves the previous image intact.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: PNG or JPEG, at most 5 MiB and 4,096 pixels a side.
      responses:
        '200':
          description: The image is stored.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredAsset'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: '`invalid_image`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'
        '500':
          $ref: '#/components/responses/InternalError'
    get:
      operationId: getAsset
      summary: Fetch an image
      parameters:
        - name: If-None-Match
          in: header
          description: The ETag of the copy that the client holds.
          schema:
            type: string
      responses:
        '200':
          description: The image, byte for byte as uploaded.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
          content:
            image/png:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
        '304':
          description: The client's copy is current.
          headers:
            ETag:
              $ref: '#/components/headers/ETag'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '404':
          description: '`asset_not_found`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'
        '500':
          $ref: '#/components/responses/InternalError'
    delete:
      operationId: deleteAsset
      summary: Remove an image
      responses:
        '204':
          description: The account has no image of this kind, whether or not it had one.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '500':
          $ref: '#/components/responses/InternalError'

  /entitlements/verify:
    post:
      operationId: verifyEntitlement
      summary: Verify a store receipt and record its purchase
      description: |
        A genuine receipt of an expired or revoked purchase is recorded too, and grants nothing.
        A failure never changes the stored entitlement.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
      responses:
        '200':
          description: The account's entitlement, over all of its purchases.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          description: '`purchase_owned_by_another_account`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: '`invalid_receipt`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          description: '`store_unavailable`'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '500':
          $ref: '#/components/responses/InternalError'

  /entitlements/current:
    get:
      operationId: getCurrentEntitlement
      summary: Read the stored entitlement
      responses:
        '200':
          description: The account's entitlement, over all of its purchases.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '500':
          $ref: '#/components/responses/InternalError'

  /events:
    get:
      operationId: streamEvents
      summary: Receive the account's events over a WebSocket
      description: |
        The token goes in the `Authorization` header of the handshake. Each text message is one
        `Event` as JSON, and the client sends nothing. Events are not replayed: once the socket
        is open, read the assets and the entitlement to catch up.
      responses:
        '101':
          description: The connection is a WebSocket.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'

  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204':
          description: The process is running.

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      security: []
      responses:
        '204':
          description: The replica can serve requests.
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

  headers:
    ETag:
      description: Identifies the image's content. The quotes are part of the value.
      required: true
      schema:
        type: string

  responses:
    InvalidRequest:
      description: '`invalid_request`'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unauthorized:
      description: '`unauthorized` or `account_deleted`'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PayloadTooLarge:
      description: '`payload_too_large`'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: '`rate_limited`'
      headers:
        Retry-After:
          description: The same number of seconds as the error's `retryAfterSeconds`.
          required: true
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    ServiceUnavailable:
      description: '`service_unavailable`'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    InternalError:
      description: '`internal_error`'
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English for developers, not for the app's users.
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Present when `code` is `rate_limited`.

    ErrorCode:
      type: string
      description: |
        - `invalid_request`: a parameter or the body is malformed, an email address included.
        - `wrong_code`: the sign-in code does not match.
        - `expired_code`: the address has no usable code; it expired, was used or was never sent.
        - `too_many_attempts`: the code's 5 attempts are used up; request a new code.
        - `rate_limited`: repeat the request after `retryAfterSeconds`.
        - `mail_unavailable`: the mail server did not accept the message.
        - `unauthorized`: the token is missing, malformed, expired or revoked.
        - `account_deleted`: the token belongs to an erased account.
        - `asset_not_found`: the account has no image of this kind.
        - `invalid_image`: the file is not a complete PNG or JPEG of at most 4,096 pixels a side.
        - `payload_too_large`: the body or file exceeds its limit.
        - `invalid_receipt`: the receipt is not a genuine purchase of a Siteslip product.
        - `purchase_owned_by_another_account`: the purchase belongs to a different account.
        - `store_unavailable`: the store cannot be asked now; keep the receipt and retry.
        - `service_unavailable`: the database or the image storage is unreachable; retry.
        - `route_not_found`: no operation has this method and path.
        - `internal_error`: an unexpected failure; retry.
      enum:
        - invalid_request
        - wrong_code
        - expired_code
        - too_many_attempts
        - rate_limited
        - mail_unavailable
        - unauthorized
        - account_deleted
        - asset_not_found
        - invalid_image
        - payload_too_large
        - invalid_receipt
        - purchase_owned_by_another_account
        - store_unavailable
        - service_unavailable
        - route_not_found
        - internal_error

    EmailAddress:
      type: string
      minLength: 3
      maxLength: 254
      description: Letter case and surrounding spaces are ignored.

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        language:
          type: string
          maxLength: 35
          description: |
            The language of the mail: en, ja, fr, es, de, it, pt-BR, nl, pl, tr, ko, zh-Hans,
            zh-Hant, id, vi or th. Any other value, or none, means English.

    SessionRequest:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          type: string
          pattern: '^[0-9]{6}$'

    Session:
      type: object
      required: [token, accountId, isExistingAccount]
      properties:
        token:
          type: string
          description: The bearer token. It lasts 180 days unless revoked.
        accountId:
          type: string
          format: uuid
        isExistingAccount:
          type: boolean
          description: False when this sign-in created the account.

    AssetKind:
      type: string
      enum: [logo, signature, seal]

    StoredAsset:
      type: object
      required: [etag]
      properties:
        etag:
          type: string
          description: The same value as the ETag header, quotes included.

    Store:
      type: string
      enum: [app_store, google_play]

    ProductId:
      type: string
      enum: [siteslip.pro.monthly, siteslip.pro.yearly]

    VerificationRequest:
      type: object
      required: [store, receipt]
      properties:
        store:
          $ref: '#/components/schemas/Store'
        receipt:
          type: string
          minLength: 1
          description: The App Store's signed transaction (JWS), or Google Play's purchase token.

    Entitlement:
      type: object
      required: [productId, active, expiresAt]
      properties:
        productId:
          type: string
          nullable: true
          description: A `ProductId`, or null when the account has no purchase.
        active:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: Null when the account has no purchase.

    EventType:
      type: string
      description: |
        - `asset_changed`: the image named by `kind` was stored or removed.
        - `entitlement_changed`: read `/entitlements/current`.
        - `session_revoked`: this socket's token is no longer valid, and the socket closes.
        - `account_deleted`: the account was erased, and the socket closes.
      enum: [asset_changed, entitlement_changed, session_revoked, account_deleted]

    Event:
      type: object
      description: One WebSocket message. Clients ignore types that they do not know.
      required: [type]
      properties:
        type:
          $ref: '#/components/schemas/EventType'
        kind:
          $ref: '#/components/schemas/AssetKind'
        etag:
          type: string
          description: For `asset_changed`, the new ETag; absent when the image was removed.
