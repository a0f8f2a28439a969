openapi: 3.1.0
info:
  title: Raumpult school server API
  version: 1.0.0
  description: >-
    The five calls that the app makes. This is the project's own contract, implemented only by the
    fake server in dev/fakeServer. Ids are opaque strings, URL-encoded in paths. Clients ignore
    extra fields. There is no paging.
servers:
  - url: https://{host}/api/v1
    variables:
      host: { default: 'localhost:8443' }
security:
  - bearerToken: []

paths:
  /session:
    post:
      operationId: createSession
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The bearer token for all other calls. The server decides when it expires.
          content:
            application/json:
              schema:
                type: object
                required: [token]
                properties:
                  token: { type: string, minLength: 1 }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/InvalidCredentials' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/ServerError' }

  /rooms:
    get:
      operationId: listRooms
      summary: List the rooms
      responses:
        '200':
          description: All rooms, in any order.
          content:
            application/json:
              schema:
                type: object
                required: [rooms]
                properties:
                  rooms:
                    type: array
                    items: { $ref: '#/components/schemas/Room' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/SessionExpired' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/ServerError' }

  /rooms/{roomId}/computers:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    get:
      operationId: listComputers
      summary: List a room's computers
      responses:
        '200':
          description: The room's computers, in any order.
          content:
            application/json:
              schema:
                type: object
                required: [computers]
                properties:
                  computers:
                    type: array
                    items: { $ref: '#/components/schemas/Computer' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/SessionExpired' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/RoomNotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/ServerError' }

  /rooms/{roomId}/locks:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: setLock
      summary: Turn one lock on or off
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LockCommand' }
      responses: &commandResponses
        '200': { $ref: '#/components/responses/CommandResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/SessionExpired' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/RoomNotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/ServerError' }

  /rooms/{roomId}/power:
    parameters:
      - $ref: '#/components/parameters/RoomId'
    post:
      operationId: sendPowerAction
      summary: Wake, log off, restart or shut down
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PowerCommand' }
      responses: *commandResponses

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    RoomId:
      name: roomId
      in: path
      required: true
      description: May contain any character, including commas, spaces, "=" and "/".
      schema: { type: string, minLength: 1 }

  schemas:
    Credentials:
      type: object
      required: [username, password]
      properties:
        username: { type: string }
        password: { type: string }
    OptionalText:
      description: Absent, null and "" all mean that there is no value.
      type: [string, 'null']
    Room:
      type: object
      required: [id, name, computerCount]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string }
        building: { $ref: '#/components/schemas/OptionalText' }
        computerCount: { type: integer, minimum: 0 }
    Computer:
      type: object
      required: [id, name, isTeacher, online, locks]
      properties:
        id: { type: string, minLength: 1 }
        name: { type: string }
        mac: { $ref: '#/components/schemas/OptionalText' }
        isTeacher: { type: boolean }
        online: { type: boolean }
        loggedInUser: { $ref: '#/components/schemas/OptionalText' }
        locks:
          description: Clients read a missing or unrecognised value as "unknown".
          type: object
          propertyNames: { $ref: '#/components/schemas/LockKind' }
          additionalProperties: { enum: ['on', 'off', unknown] }
    LockKind:
      enum: [internet, webFilter, intranet, printer, screen, input, usb]
    PowerAction:
      enum: [wake, logoff, restart, shutdown]
    ComputerIds:
      type: array
      minItems: 1
      items: { type: string }
    LockCommand:
      type: object
      required: [lock, enabled, computerIds]
      properties:
        lock: { $ref: '#/components/schemas/LockKind' }
        enabled: { type: boolean, description: True turns the lock on. }
        computerIds: { $ref: '#/components/schemas/ComputerIds' }
    PowerCommand:
      type: object
      required: [action, computerIds]
      properties:
        action: { $ref: '#/components/schemas/PowerAction' }
        computerIds: { $ref: '#/components/schemas/ComputerIds' }
    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: { type: string }
            message: { type: string, description: 'The reason, shown to the user as plain text.' }

  responses:
    CommandResult:
      description: The command was accepted. The computers' state may change later.
      content:
        application/json:
          schema:
            type: object
            required: [failedComputerIds]
            properties:
              failedComputerIds:
                type: array
                items: { type: string }
    BadRequest:
      description: The server does not support this interface version, or the body is invalid.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [unsupported_interface, invalid_request] } } }
    InvalidCredentials:
      description: The user name or password is wrong.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [invalid_credentials] } } }
    SessionExpired:
      description: The token is missing, unknown or expired.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [session_expired] } } }
    Forbidden:
      description: The account lacks the permission, or the maintenance contract has expired.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [forbidden, maintenance_expired] } } }
    RoomNotFound:
      description: No room has this id.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [room_not_found] } } }
    RateLimited:
      description: The client has sent too many requests.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error: { properties: { code: { enum: [rate_limited] } } }
    ServerError:
      description: The server failed. A proxy may also send another 5xx status, with any body.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
