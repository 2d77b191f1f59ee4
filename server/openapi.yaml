openapi: 3.0.3
info:
  title: Rundum API
  version: 1.0.0
  description: |
    Accounts, backup and sync, and the barcode food catalog of the Rundum app.

    Errors are RFC 9457 problem details with a stable `code`. String lengths count Unicode code points.
security: []

paths:
  /auth/codes:
    post:
      operationId: requestCode
      summary: Mail a 6-digit code
      description: |
        The response is the same whether or not the account exists. If the purpose does not fit the address (sign-up
        with an account, password reset without one), the mail says so and holds no code.
        A code is valid for 15 minutes, works once, allows five tries and replaces the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '202': { description: The mail is queued. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '413': { $ref: '#/components/responses/RequestTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }

  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account with a `sign-up` code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPasswordRequest' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/InvalidRequestOrCode' }
        '413': { $ref: '#/components/responses/RequestTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }

  /auth/sign-in:
    post:
      operationId: signIn
      summary: Start a session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/InvalidCredentials' }
        '413': { $ref: '#/components/responses/RequestTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }

  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a new password with a `password-reset` code
      description: Revokes all earlier tokens of the account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPasswordRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/InvalidRequestOrCode' }
        '413': { $ref: '#/components/responses/RequestTooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Get a new token that is valid for 90 days
      description: The previous token stays valid until its own expiry, so a lost response signs nobody out.
      security: [{ bearerToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke every token of this session
      security: [{ bearerToken: [] }]
      responses:
        '204': { description: The session has ended. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with all of its rows and sessions
      security: [{ bearerToken: [] }]
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '500': { $ref: '#/components/responses/InternalError' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Store up to 500 changes in at most 2 MiB
      description: |
        The higher `updatedAt` wins and a tie keeps the server's row, so a repeated upsert is `superseded`.
        A delete always wins and is final. An invalid change is `rejected` and does not affect the others.
      security: [{ bearerToken: [] }]
      parameters:
        - $ref: '#/components/parameters/SchemaVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The changes are committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/UpgradeRequired' }
        '413': { $ref: '#/components/responses/RequestTooLarge' }
        '500': { $ref: '#/components/responses/InternalError' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Read the rows and tombstones that changed after a cursor
      security: [{ bearerToken: [] }]
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page.
          schema: { type: integer, format: int64, minimum: 0, default: 0 }
        - $ref: '#/components/parameters/SchemaVersion'
      responses:
        '200':
          description: One page, in the order in which the server stored the changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/UpgradeRequired' }
        '500': { $ref: '#/components/responses/InternalError' }

  /sync/events:
    get:
      operationId: streamSyncEvents
      summary: WebSocket that announces the account's cursor
      description: |
        The client sends one `SyncEventsAuthentication` text message within 10 seconds, and nothing after it.
        The server answers with a `SyncEvent` that holds the current cursor, and sends another whenever a push moves it.
        Close status 4401 means that the token is missing, invalid or revoked; 1001 means that the server is stopping.
      responses:
        '101': { description: The connection is now a WebSocket. }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { description: The `Origin` header names another host. }

  /foods/barcode/{code}:
    get:
      operationId: getFoodByBarcode
      summary: Look up a product
      description: Needs no account. Each client may make 600 requests a minute.
      parameters:
        - name: code
          in: path
          required: true
          description: An EAN-8, UPC-A or EAN-13 code. The check digit is not tested.
          schema: { type: string, pattern: '^([0-9]{8}|[0-9]{12,13})$' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogFood' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '404': { $ref: '#/components/responses/NotFound' }
        '429': { $ref: '#/components/responses/RateLimited' }
        '500': { $ref: '#/components/responses/InternalError' }

  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the database answers
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Unavailable' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    SchemaVersion:
      name: schemaVersion
      in: query
      description: The app's payload version. It must not be below the highest that was pushed to the account.
      schema: { type: integer, minimum: 1, maximum: 32767, default: 1 }

  responses:
    Session:
      description: The token and its account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    InvalidRequest:
      description: '`invalid_request`: the body or a parameter is malformed.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    InvalidRequestOrCode:
      description: '`invalid_request`, or `invalid_code`: the code is incorrect, expired, used or out of tries.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    InvalidCredentials:
      description: '`invalid_credentials`: the email address or the password is incorrect.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or revoked.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    NotFound:
      description: '`not_found`: the catalog has no such product.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    UpgradeRequired:
      description: '`upgrade_required`: a newer app has pushed to this account.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    RequestTooLarge:
      description: '`request_too_large`: the body has too many bytes or changes.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    RateLimited:
      description: '`rate_limited`: too many requests from this client or for this email address.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          required: true
          schema: { type: integer, minimum: 1 }
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    InternalError:
      description: '`internal_error`: the request failed and can be repeated.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unavailable:
      description: '`unavailable`: the database does not answer.'
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_code
        - invalid_credentials
        - unauthorized
        - not_found
        - method_not_allowed
        - upgrade_required
        - request_too_large
        - rate_limited
        - internal_error
        - unavailable
    Problem:
      type: object
      additionalProperties: false
      required: [type, title, status, code, detail]
      properties:
        type: { type: string, example: 'about:blank' }
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string, description: Technical English for developers. }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Email:
      type: string
      maxLength: 254
      description: Letter case and surrounding spaces are ignored.
    CodePurpose: { type: string, enum: [sign-up, password-reset] }
    CodeRequest:
      type: object
      required: [email, purpose, language]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        language: { $ref: '#/components/schemas/Language' }
    NewPasswordRequest:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
        password: { type: string, minLength: 8, maxLength: 128 }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 128 }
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

    CatalogFood:
      type: object
      description: Unknown values are null. The data is from Open Food Facts, under ODbL 1.0 and DbCL 1.0.
      additionalProperties: false
      required: [barcode, name, brand, kcalPer100, proteinPer100]
      properties:
        barcode: { type: string, pattern: '^([0-9]{8}|[0-9]{13})$' }
        name: { type: string, minLength: 1, maxLength: 120 }
        brand: { type: string, nullable: true, maxLength: 120 }
        kcalPer100: { type: number, nullable: true, minimum: 0, maximum: 900 }
        proteinPer100: { type: number, nullable: true, minimum: 0, maximum: 100 }

    SyncTable:
      type: string
      enum:
        - profiles
        - daily_targets
        - plan_items
        - foods
        - food_entries
        - water_entries
        - transactions
        - categories
        - budgets
        - recurring_entries
        - goals
        - goal_entries
        - habits
        - habit_checks
    Change:
      oneOf:
        - $ref: '#/components/schemas/UpsertChange'
        - $ref: '#/components/schemas/DeleteChange'
    UpsertChange:
      type: object
      additionalProperties: false
      required: [table, rowId, op, updatedAt, payload]
      properties:
        table: { $ref: '#/components/schemas/SyncTable' }
        rowId: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [upsert] }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        payload: { $ref: '#/components/schemas/Payload' }
    DeleteChange:
      type: object
      additionalProperties: false
      required: [table, rowId, op, updatedAt]
      properties:
        table: { $ref: '#/components/schemas/SyncTable' }
        rowId: { $ref: '#/components/schemas/Id' }
        op: { type: string, enum: [delete] }
        updatedAt: { $ref: '#/components/schemas/Instant' }
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Change' }
    PushResponse:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results:
          type: array
          description: One result per change, in the order of the request.
          items: { $ref: '#/components/schemas/PushResult' }
    PushResult:
      oneOf:
        - $ref: '#/components/schemas/AppliedResult'
        - $ref: '#/components/schemas/SupersededResult'
        - $ref: '#/components/schemas/RejectedResult'
    AppliedResult:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [applied] }
    SupersededResult:
      type: object
      additionalProperties: false
      required: [status, currentRow]
      properties:
        status: { type: string, enum: [superseded] }
        currentRow: { $ref: '#/components/schemas/Change' }
    RejectedResult:
      type: object
      additionalProperties: false
      required: [status, error]
      properties:
        status: { type: string, enum: [rejected] }
        error: { type: string, example: 'amountMl must be at most 3000, got 4200' }
    PullResponse:
      type: object
      additionalProperties: false
      required: [changes, cursor, hasMore]
      properties:
        changes:
          type: array
          description: A page of large rows ends early, so only `hasMore` tells whether another follows.
          maxItems: 2000
          items: { $ref: '#/components/schemas/Change' }
        cursor: { type: integer, format: int64, minimum: 0 }
        hasMore: { type: boolean }
    SyncEventsAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SyncEvent:
      type: object
      additionalProperties: false
      required: [cursor]
      properties:
        cursor: { type: integer, format: int64, minimum: 0 }

    Id:
      type: string
      description: A lower-case UUID of any version.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Instant:
      type: integer
      format: int64
      description: Epoch milliseconds.
      minimum: 0
      maximum: 8640000000000000
    CalendarDate: { type: string, format: date, example: '2027-01-22' }
    Title: { type: string, minLength: 1, maxLength: 120 }
    Cents: { type: integer, minimum: 1, maximum: 1000000000 }
    GoalValue: { type: number, minimum: -1000000000, maximum: 1000000000 }
    KcalPer100: { type: number, minimum: 0, maximum: 900 }
    ProteinPer100: { type: number, minimum: 0, maximum: 100 }
    Language: { type: string, enum: [de, en] }
    Origin: { type: string, enum: [phone, watch] }
    TransactionKind: { type: string, enum: [income, expense] }

    Payload:
      description: |
        A row without its id and `updatedAt`, in the schema that `PayloadByTable` gives for its table. An unknown field
        or a NUL character rejects the row. A nullable field may be omitted, and is then returned as null.
      anyOf:
        - $ref: '#/components/schemas/ProfilePayload'
        - $ref: '#/components/schemas/DailyTargetsPayload'
        - $ref: '#/components/schemas/PlanItemPayload'
        - $ref: '#/components/schemas/FoodPayload'
        - $ref: '#/components/schemas/FoodEntryPayload'
        - $ref: '#/components/schemas/WaterEntryPayload'
        - $ref: '#/components/schemas/TransactionPayload'
        - $ref: '#/components/schemas/CategoryPayload'
        - $ref: '#/components/schemas/BudgetPayload'
        - $ref: '#/components/schemas/RecurringEntryPayload'
        - $ref: '#/components/schemas/GoalPayload'
        - $ref: '#/components/schemas/GoalEntryPayload'
        - $ref: '#/components/schemas/HabitPayload'
        - $ref: '#/components/schemas/HabitCheckPayload'
    PayloadByTable:
      type: object
      description: Maps each table to its payload schema, for generated types. It is never sent.
      required:
        - profiles
        - daily_targets
        - plan_items
        - foods
        - food_entries
        - water_entries
        - transactions
        - categories
        - budgets
        - recurring_entries
        - goals
        - goal_entries
        - habits
        - habit_checks
      properties:
        profiles: { $ref: '#/components/schemas/ProfilePayload' }
        daily_targets: { $ref: '#/components/schemas/DailyTargetsPayload' }
        plan_items: { $ref: '#/components/schemas/PlanItemPayload' }
        foods: { $ref: '#/components/schemas/FoodPayload' }
        food_entries: { $ref: '#/components/schemas/FoodEntryPayload' }
        water_entries: { $ref: '#/components/schemas/WaterEntryPayload' }
        transactions: { $ref: '#/components/schemas/TransactionPayload' }
        categories: { $ref: '#/components/schemas/CategoryPayload' }
        budgets: { $ref: '#/components/schemas/BudgetPayload' }
        recurring_entries: { $ref: '#/components/schemas/RecurringEntryPayload' }
        goals: { $ref: '#/components/schemas/GoalPayload' }
        goal_entries: { $ref: '#/components/schemas/GoalEntryPayload' }
        habits: { $ref: '#/components/schemas/HabitPayload' }
        habit_checks: { $ref: '#/components/schemas/HabitCheckPayload' }
    ProfilePayload:
      type: object
      additionalProperties: false
      required: [language, theme, unitWeight, unitVolume, currency]
      properties:
        language: { $ref: '#/components/schemas/Language' }
        theme: { type: string, enum: [system, light, dark] }
        unitWeight: { type: string, enum: [kg, lb] }
        unitVolume: { type: string, enum: [ml, oz] }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
    DailyTargetsPayload:
      type: object
      additionalProperties: false
      required: [effectiveDate, kcalTarget, proteinTargetG, waterTargetMl, stepTarget]
      properties:
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
        kcalTarget: { type: integer, minimum: 1, maximum: 20000 }
        proteinTargetG: { type: integer, minimum: 1, maximum: 1000 }
        waterTargetMl: { type: integer, minimum: 1, maximum: 20000 }
        stepTarget: { type: integer, minimum: 1, maximum: 200000 }
    PlanItemPayload:
      type: object
      additionalProperties: false
      required: [date, title, done, sortIndex]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        title: { $ref: '#/components/schemas/Title' }
        startTime: { type: string, nullable: true, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        durationMin: { type: integer, nullable: true, minimum: 1, maximum: 1440 }
        done: { type: boolean }
        sortIndex: { type: integer, format: int64 }
    FoodPayload:
      type: object
      additionalProperties: false
      required: [name, kcalPer100, proteinPer100, source]
      properties:
        name: { $ref: '#/components/schemas/Title' }
        brand: { type: string, nullable: true, maxLength: 120 }
        barcode: { type: string, nullable: true, pattern: '^([0-9]{8}|[0-9]{13})$' }
        kcalPer100: { $ref: '#/components/schemas/KcalPer100' }
        proteinPer100: { $ref: '#/components/schemas/ProteinPer100' }
        source: { type: string, enum: [manual, lookup] }
    FoodEntryPayload:
      type: object
      additionalProperties: false
      required:
        - date
        - meal
        - foodId
        - foodName
        - kcalPer100
        - proteinPer100
        - amountG
        - kcal
        - proteinG
        - createdAt
        - origin
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        meal: { type: string, enum: [breakfast, lunch, dinner, snack] }
        foodId: { $ref: '#/components/schemas/Id' }
        foodName: { $ref: '#/components/schemas/Title' }
        kcalPer100: { $ref: '#/components/schemas/KcalPer100' }
        proteinPer100: { $ref: '#/components/schemas/ProteinPer100' }
        amountG: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 5000 }
        kcal: { type: number, minimum: 0, maximum: 45000 }
        proteinG: { type: number, minimum: 0, maximum: 5000 }
        createdAt: { $ref: '#/components/schemas/Instant' }
        origin: { $ref: '#/components/schemas/Origin' }
    WaterEntryPayload:
      type: object
      additionalProperties: false
      required: [date, amountMl, createdAt, origin]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        amountMl: { type: integer, minimum: 1, maximum: 3000 }
        createdAt: { $ref: '#/components/schemas/Instant' }
        origin: { $ref: '#/components/schemas/Origin' }
    TransactionPayload:
      type: object
      additionalProperties: false
      required: [date, amountCents, kind, categoryId, origin, createdAt]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        categoryId: { $ref: '#/components/schemas/Id' }
        note: { type: string, nullable: true, maxLength: 500 }
        recurringId:
          type: string
          nullable: true
          pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
        origin: { $ref: '#/components/schemas/Origin' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    CategoryPayload:
      type: object
      additionalProperties: false
      required: [kind, icon, archived]
      properties:
        name:
          type: string
          nullable: true
          minLength: 1
          maxLength: 60
          description: Null for a built-in category that has not been renamed.
        kind: { $ref: '#/components/schemas/TransactionKind' }
        icon: { type: string, minLength: 1, maxLength: 40 }
        archived: { type: boolean }
    BudgetPayload:
      type: object
      additionalProperties: false
      required: [categoryId, limitCents]
      properties:
        categoryId: { $ref: '#/components/schemas/Id' }
        month:
          type: string
          nullable: true
          pattern: '^[0-9]{4}-(0[1-9]|1[0-2])$'
          description: Null for every month.
        limitCents: { $ref: '#/components/schemas/Cents' }
    RecurringEntryPayload:
      type: object
      additionalProperties: false
      required: [amountCents, kind, categoryId, interval, startDate, nextDue, active]
      properties:
        amountCents: { $ref: '#/components/schemas/Cents' }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        categoryId: { $ref: '#/components/schemas/Id' }
        note: { type: string, nullable: true, maxLength: 500 }
        interval: { type: string, enum: [weekly, monthly, yearly] }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        endDate: { type: string, nullable: true, format: date }
        nextDue: { $ref: '#/components/schemas/CalendarDate' }
        active: { type: boolean }
    GoalPayload:
      type: object
      description: '`targetValue` must differ from `startValue`.'
      additionalProperties: false
      required: [title, unit, startValue, targetValue, startDate, status]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        unit: { type: string, maxLength: 20 }
        startValue: { $ref: '#/components/schemas/GoalValue' }
        targetValue: { $ref: '#/components/schemas/GoalValue' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        deadline: { type: string, nullable: true, format: date }
        status: { type: string, enum: [active, archived] }
    GoalEntryPayload:
      type: object
      additionalProperties: false
      required: [goalId, date, kind, value, createdAt]
      properties:
        goalId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        kind: { type: string, enum: [absolute, delta] }
        value: { $ref: '#/components/schemas/GoalValue' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    HabitPayload:
      type: object
      additionalProperties: false
      required: [title, schedules, archived]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        schedules:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: '#/components/schemas/HabitSchedule' }
        archived: { type: boolean }
    HabitSchedule:
      type: object
      additionalProperties: false
      required: [effectiveDate, weekdays]
      properties:
        effectiveDate: { $ref: '#/components/schemas/CalendarDate' }
        weekdays:
          type: array
          description: 1 is Monday.
          minItems: 1
          maxItems: 7
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
    HabitCheckPayload:
      type: object
      additionalProperties: false
      required: [habitId, date, done]
      properties:
        habitId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        done: { type: boolean }
