paths:
  /auth/codes:
    post:
      operationId: requestCode
      summary: Mail a one-time code
      description: >-
        Answers alike for known and unknown emails. The code has six digits, expires in ten minutes
        and replaces any earlier one. Errors: 429 `rate_limited`, 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestCodeRequest' }
      responses:
        '204':
          description: The code was mailed.
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account with a mailed code
      description: >-
        Errors: 401 `invalid_code`; 409 `email_taken`, only for a correct code, which stays valid
        for `verifyCode`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new account and its first session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Sign in with a password
      description: >-
        Errors: 401 `invalid_credentials`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify-code:
    post:
      operationId: verifyCode
      summary: Sign in with a mailed code
      description: >-
        Errors: 401 `invalid_code`; 409 `sign_up_required`, only for a correct code, which stays
        valid for `signUp`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      description: >-
        Any later request with its token, like one with an expired token, answers 401
        `unauthenticated`.
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Change the name, time zone or password
      description: >-
        A password change revokes the other sessions. It needs `currentPassword` (422 on that field,
        `required` or `incorrect`) unless the account has no password or this session began in the
        last 15 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMeRequest' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMe
      summary: Delete the account
      description: >-
        Answers 409 `owns_projects` while the user owns a project that is not deleted;
        `listProjects` with `role=owner` lists them. Their deleted projects are purged.
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    UserSummary:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: '"Former member" once the account is deleted.' }
    User:
      type: object
      required: [id, email, displayName, timeZone, hasPassword, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        timeZone: { type: string, description: An IANA time zone name. }
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          { type: string, description: The bearer token. It expires after 90 days without use. }
        user: { $ref: '#/components/schemas/User' }
    EmailAddress:
      type: string
      description: Trimmed, and compared without letter case.
      minLength: 1
      maxLength: 254
    OneTimeCode: { type: string, pattern: '^[0-9]{6}$', maxLength: 6 }
    DisplayName: { type: string, minLength: 1, maxLength: 80 }
    TimeZoneName:
      { type: string, description: An IANA time zone name., minLength: 1, maxLength: 64 }
    NewPassword:
      type: string
      description: At least 8 characters, and at most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    RequestCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    SignUpRequest:
      type: object
      required: [email, code, displayName, timeZone]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        timeZone: { $ref: '#/components/schemas/TimeZoneName' }
        password: { $ref: '#/components/schemas/NewPassword' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string, minLength: 1, maxLength: 1024 }
    VerifyCodeRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
    UpdateMeRequest:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        timeZone: { $ref: '#/components/schemas/TimeZoneName' }
        password: { $ref: '#/components/schemas/NewPassword' }
        currentPassword: { type: string, maxLength: 1024 }
