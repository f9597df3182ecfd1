openapi: 3.0.3
info:
  title: Fandeck sync API
  version: 1.0.0
  description: Email sign-in, and sync of palettes, likes and photos between a user's devices.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL answers
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Failure' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code
      description: The code expires in 10 minutes, works once and replaces the previous code.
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
        '204':
          description: The code was sent. Known and unknown emails get the same response.
        '429': { $ref: '#/components/responses/RateLimited' }
        '503':
          description: '`mail_unavailable` or `database_unavailable`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session
      description: The first sign-in of an email creates its account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code: { type: string, pattern: '^[0-9]{6}$' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400':
          description: >-
            `code_invalid` (wrong, used or replaced), `code_expired`, `too_many_attempts` (the code
            had 5 wrong attempts; request a new one) or `invalid_request`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the bearer token
      responses:
        '204':
          description: The token is revoked.
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its sessions, records and photos
      responses:
        '204':
          description: The account is deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Store changed records
      description: >-
        A record replaces the stored one only if its `updatedAt` is later. A push is one transaction
        and is safe to repeat. The body is at most 4 MiB.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '204':
          description: The push is committed.
        '400':
          description: >-
            `invalid_records`, with every invalid record in `error.details`, or `invalid_request`.
            An id that repeats within a collection is invalid from its second occurrence. Nothing is
            written.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/QuotaExceeded' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: List up to 500 records stored after a cursor
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous response. Omit it on the first call.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Cursor' }
      responses:
        '200':
          description: One page of records, soft-deleted ones included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/Failure' }

  /photos/{id}:
    put:
      operationId: uploadPhoto
      summary: Store a photo's JPEG file, at most 5 MiB
      description: The file is erased as soon as no non-deleted palette refers to the photo.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The file is stored. The next pull returns the photo with this `remoteKey`.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [remoteKey]
                properties:
                  remoteKey: { type: string }
        '400':
          description: '`invalid_photo` (empty or not a JPEG file) or `invalid_request`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/QuotaExceeded' }
        '409':
          description: '`photo_not_referenced`: no non-deleted palette of the account refers to it.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: downloadPhoto
      summary: Download a photo's JPEG file
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The file.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404':
          description: '`not_found`: the account has no file for this photo.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: The `token` of a session. It expires after 180 days without use.

  responses:
    Unauthorized:
      description: '`unauthorized`: the token is missing, unknown, revoked or expired.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    QuotaExceeded:
      description: '`quota_exceeded`: the message names the account limit. Nothing is written.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    RateLimited:
      description: '`rate_limited`: too many requests for this email or from this IP address.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          schema: { type: integer, minimum: 1 }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Failure:
      description: >-
        400 `invalid_request`, 404 `not_found`, 413 `payload_too_large`,
        415 `unsupported_media_type`, 500 `internal_error` or 503 `database_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }

  schemas:
    Id:
      type: string
      description: A lower-case UUID.
      pattern: &idPattern '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: A UTC time with at most millisecond precision.
      format: date-time
      pattern: '^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$'
      example: '2027-01-09T10:00:00.000Z'
    Cursor:
      type: string
      description: A UTC time with microsecond precision. Store it and send it back unparsed.
      format: date-time
      pattern: '^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,6})?Z$'
      example: '2027-01-09T10:00:00.123456Z'
    Email:
      type: string
      description: One address. The server trims it and converts it to lower case.
      maxLength: 254
      pattern: '^\s*[^\s\p{C}@,;:<>()\[\]"\\]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+\s*$'

    User:
      type: object
      additionalProperties: false
      required: [id, email]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Color:
      type: object
      additionalProperties: false
      required: [hex, name]
      properties:
        hex:
          type: string
          pattern: &hexPattern '^#[0-9A-F]{6}$'
        name:
          type: string
          nullable: true
          description: 1 to 60 code points, without NUL or lone surrogates.
          minLength: 1
          maxLength: 60
          pattern: &namePattern '^[^\u0000\p{Cs}]*$'
    SamplePoint:
      type: object
      description: A position in the source photo, as fractions of its width and height.
      additionalProperties: false
      required: [x, 'y']
      properties:
        x: { type: number, minimum: 0, maximum: 1 }
        'y': { type: number, minimum: 0, maximum: 1 }
    Palette:
      type: object
      additionalProperties: false
      required:
        - id
        - name
        - colors
        - kind
        - packId
        - mood
        - harmony
        - baseColor
        - photoId
        - samplePoints
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name:
          type: string
          description: 1 to 60 code points, without NUL or lone surrogates.
          minLength: 1
          maxLength: 60
          pattern: *namePattern
        colors:
          type: array
          minItems: 2
          maxItems: 10
          items: { $ref: '#/components/schemas/Color' }
        kind: { type: string, enum: [curated, generated, manual, photo] }
        packId:
          type: string
          nullable: true
          maxLength: 60
          pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'
        mood:
          type: string
          nullable: true
          enum: [warm, cool, vibrant, neutral, dark, null]
        harmony:
          type: string
          nullable: true
          enum: [complementary, analogous, triadic, split, tetradic, mono, null]
        baseColor:
          type: string
          nullable: true
          pattern: *hexPattern
        photoId:
          type: string
          nullable: true
          pattern: *idPattern
        samplePoints:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/SamplePoint' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    Like:
      type: object
      description: Identified by `paletteId`, which may be the id of a palette bundled with the app.
      additionalProperties: false
      required: [paletteId, likedAt, updatedAt, deleted]
      properties:
        paletteId: { $ref: '#/components/schemas/Id' }
        likedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
    Photo:
      type: object
      additionalProperties: false
      required: [id, width, height, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        remoteKey:
          type: string
          nullable: true
          description: >-
            Null while the server has no file for the photo. A pull always includes it and a push
            ignores it. It changes without a change of `updatedAt`.
        width: { type: integer, minimum: 1, maximum: 65535 }
        height: { type: integer, minimum: 1, maximum: 65535 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    PushRequest:
      type: object
      additionalProperties: false
      required: [palettes, likes, photos]
      properties:
        palettes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Palette' } }
        likes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Like' } }
        photos: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Photo' } }
    PullResponse:
      type: object
      additionalProperties: false
      required: [palettes, likes, photos, cursor, hasMore]
      properties:
        palettes: { type: array, items: { $ref: '#/components/schemas/Palette' } }
        likes: { type: array, items: { $ref: '#/components/schemas/Like' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        cursor: { $ref: '#/components/schemas/Cursor' }
        hasMore: { type: boolean }

    InvalidRecord:
      type: object
      additionalProperties: false
      required: [collection, index]
      properties:
        collection: { type: string, enum: [palettes, likes, photos] }
        index: { type: integer, minimum: 0 }
    ErrorResponse:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code:
              type: string
              enum:
                - code_expired
                - code_invalid
                - database_unavailable
                - internal_error
                - invalid_photo
                - invalid_records
                - invalid_request
                - mail_unavailable
                - not_found
                - payload_too_large
                - photo_not_referenced
                - quota_exceeded
                - rate_limited
                - too_many_attempts
                - unauthorized
                - unsupported_media_type
            message: { type: string }
            details:
              type: array
              description: Present with `invalid_records`.
              items: { $ref: '#/components/schemas/InvalidRecord' }
