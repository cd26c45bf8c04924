# Bundled by `npm run generate` from base.yaml and areas/*.yaml. Edit those.
openapi: 3.0.3
info:
  title: Tercet API
  version: 1.0.0
  description: Shared projects of tasks, events and notes. Times are RFC 3339. A
    list holds up to 50 rows in `data`, and `nextCursor` fetches the next page.
    Clients generate entity IDs. Any write may carry an `Idempotency-Key` header
    (a UUID); a replay changes nothing and returns the entity's current state.
    Errors are RFC 9457 problems with a stable `code`.
servers:
  - url: /api/v1
security:
  - sessionToken: []
paths:
  /auth/codes:
    post:
      operationId: requestCode
      summary: Mail a one-time code
      description: "Answers alike for known and unknown emails. The code has six
        digits, expires in ten minutes and replaces any earlier one. Errors: 429
        `rate_limited`, 503 `mail_unavailable`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RequestCodeRequest"
      responses:
        "204":
          description: The code was mailed.
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account with a mailed code
      description: "Errors: 401 `invalid_code`; 409 `email_taken`, only for a correct
        code, which stays valid for `verifyCode`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignUpRequest"
      responses:
        "201":
          description: The new account and its first session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Sign in with a password
      description: "Errors: 401 `invalid_credentials`, 429 `rate_limited`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInRequest"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/verify-code:
    post:
      operationId: verifyCode
      summary: Sign in with a mailed code
      description: "Errors: 401 `invalid_code`; 409 `sign_up_required`, only for a
        correct code, which stays valid for `signUp`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerifyCodeRequest"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Problem"
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the current session
      description: Any later request with its token, like one with an expired token,
        answers 401 `unauthenticated`.
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/Problem"
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in user
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateMe
      summary: Change the name, time zone or password
      description: A password change revokes the other sessions. It needs
        `currentPassword` (422 on that field, `required` or `incorrect`) unless
        the account has no password or this session began in the last 15
        minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateMeRequest"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteMe
      summary: Delete the account
      description: Answers 409 `owns_projects` while the user owns a project that is
        not deleted; `listProjects` with `role=owner` lists them. Their deleted
        projects are purged.
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/invitations:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listProjectInvitations
      summary: List a project's pending invitations, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of invitations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createInvitation
      summary: Invite one person (owner only)
      description: "An email that is already invited answers with its pending
        invitation, and gets no second mail. Errors: 409 `already_member`, 429
        `rate_limited`."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateInvitationRequest"
      responses:
        "201":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/invitations/batch:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: createInvitations
      summary: Invite several people at once (owner only)
      description: An invalid address refuses the whole request, with a field error
        such as `emails.2`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateInvitationsRequest"
      responses:
        "201":
          description: The invitations, and the emails that needed none.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationBatch"
        default:
          $ref: "#/components/responses/Problem"
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations to the user's email, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of invitations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationList"
        default:
          $ref: "#/components/responses/Problem"
  /invitations/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation (owner only)
      responses:
        "204":
          description: The invitation is revoked.
        default:
          $ref: "#/components/responses/Problem"
  /invitations/{id}/accept:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: acceptInvitation
      summary: Accept an invitation (invitee only)
      responses:
        "200":
          description: The joined project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Problem"
  /invitations/{id}/decline:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: declineInvitation
      summary: Decline an invitation (invitee only)
      responses:
        "204":
          description: The invitation is declined.
        default:
          $ref: "#/components/responses/Problem"
  /invitations/{id}/resend:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: resendInvitation
      summary: Mail an invitation again (owner only)
      description: "Errors: 429 `rate_limited`."
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/members:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listMembers
      summary: List the active members in the order that they joined
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/members/{userId}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/MemberUserId"
    patch:
      operationId: updateMember
      summary: Change a member's permissions, or transfer the project (owner only)
      description: Setting `role` to `owner` transfers the project, and the previous
        owner becomes a contributor with both permissions. Revoking an
        integration permission disconnects the member's affected integrations.
        The owner's own membership answers 409 `owner_must_transfer`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateMemberRequest"
      responses:
        "200":
          description: The updated member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: removeMember
      summary: Remove a contributor (owner only), or leave with one's own ID
      description: "The owner cannot leave: 409 `owner_must_transfer`."
      parameters:
        - name: resetNoteLinks
          in: query
          description: Also replace the quick-note links that the member knows (owner only).
          schema:
            type: boolean
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/members/{userId}/removal-preview:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/MemberUserId"
    get:
      operationId: getRemovalPreview
      summary: Count what removing a member affects (the owner, or that member)
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RemovalPreview"
        default:
          $ref: "#/components/responses/Problem"
  /projects:
    get:
      operationId: listProjects
      summary: List the user's projects, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/ProjectRole"
      responses:
        "200":
          description: A page of projects.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createProject
      summary: Create a project
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateProjectRequest"
      responses:
        "201":
          description: The new project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getProject
      summary: Get a project
      responses:
        "200":
          description: The project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateProject
      summary: Edit a project (owner only)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProjectRequest"
      responses:
        "200":
          description: The updated project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteProject
      summary: Delete a project, restorable for 30 days (owner only)
      responses:
        "204":
          description: The project is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/restore:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: restoreProject
      summary: Restore a deleted project (owner only)
      responses:
        "200":
          description: The restored project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/transparency-preview:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getTransparencyPreview
      summary: Count the items that a switch to transparent reveals (owner only)
      responses:
        "200":
          description: The count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransparencyPreview"
        default:
          $ref: "#/components/responses/Problem"
  /deleted-projects:
    get:
      operationId: listDeletedProjects
      summary: List the restorable projects that the user owns, last deleted first
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of deleted projects.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletedProjectList"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/quick-notes:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listQuickNotes
      summary: Lists the quick notes that the user can view, most recently edited first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - name: tagId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNotePage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createQuickNote
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateQuickNoteRequest"
      responses:
        "201":
          description: The new note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNote"
        default:
          $ref: "#/components/responses/Problem"
  /quick-notes/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getQuickNote
      responses:
        "200":
          description: The note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNote"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateQuickNote
      description: Title, content and tags need the edit permission. Only the note's
        owner changes scopes and listed contributors; the project owner can also
        reset a link, or turn it off by setting `viewScope` to `project`. A
        stale `version` answers 409 `version_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateQuickNoteRequest"
      responses:
        "200":
          description: The updated note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNote"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteQuickNote
      responses:
        "204":
          description: The note and its versions are deleted.
        default:
          $ref: "#/components/responses/Problem"
  /quick-notes/{id}/versions:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listQuickNoteVersions
      summary: Lists earlier versions, newest first. Needs the edit permission.
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNoteVersionPage"
        default:
          $ref: "#/components/responses/Problem"
  /quick-notes/{id}/versions/{version}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/QuickNoteVersionNumber"
    get:
      operationId: getQuickNoteVersion
      responses:
        "200":
          description: The version's title and content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNoteContent"
        default:
          $ref: "#/components/responses/Problem"
  /quick-notes/{id}/versions/{version}/restore:
    parameters:
      - $ref: "#/components/parameters/Id"
      - $ref: "#/components/parameters/QuickNoteVersionNumber"
    post:
      operationId: restoreQuickNoteVersion
      summary: Saves an earlier version as the newest one. The replaced text stays in
        the history.
      responses:
        "200":
          description: The updated note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuickNote"
        default:
          $ref: "#/components/responses/Problem"
  /shared-notes/{shareToken}:
    parameters:
      - $ref: "#/components/parameters/ShareToken"
    get:
      operationId: getSharedNote
      security: []
      responses:
        "200":
          description: The note as a link visitor sees it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedNote"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateSharedNote
      description: Rate limited. A stale `version` answers 409 `version_conflict`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateSharedNoteRequest"
      responses:
        "200":
          description: The updated note.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedNote"
        default:
          $ref: "#/components/responses/Problem"
  /shared-notes/{shareToken}/status:
    parameters:
      - $ref: "#/components/parameters/ShareToken"
    get:
      operationId: getSharedNoteStatus
      summary: Lets an open share page poll for changes without downloading the content.
      security: []
      responses:
        "200":
          description: The current version and permission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SharedNoteStatus"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/tags:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listTags
      summary: List a project's tags by name
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of tags.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TagList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createTag
      summary: Create a tag
      description: A name that the project has, in any letter case, is a 422 with the
        field error `duplicate`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTagRequest"
      responses:
        "201":
          description: The new tag.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tag"
        default:
          $ref: "#/components/responses/Problem"
  /tags/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    patch:
      operationId: updateTag
      summary: Rename or recolor a tag
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateTagRequest"
      responses:
        "200":
          description: The updated tag.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tag"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteTag
      summary: Delete a tag, and take it off every item and quick note
      responses:
        "204":
          description: The tag is deleted.
        default:
          $ref: "#/components/responses/Problem"
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 512
    MemberUserId:
      name: userId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ShareToken:
      name: shareToken
      in: path
      required: true
      schema:
        type: string
        maxLength: 512
    QuickNoteVersionNumber:
      name: version
      in: path
      required: true
      schema:
        type: integer
        minimum: 1
        maximum: 2147483647
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      required:
        - status
        - title
        - code
        - detail
      properties:
        status:
          type: integer
        title:
          type: string
        code:
          type: string
          description: A stable snake_case identifier, such as `not_found` or
            `validation_failed`.
        detail:
          type: string
          description: Technical English, not for display to users.
        fieldErrors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
    FieldError:
      type: object
      required:
        - field
        - code
        - detail
      properties:
        field:
          type: string
          description: The parameter or property path, such as `endAt`.
        code:
          type: string
          description: A stable snake_case identifier, such as `too_long`.
        detail:
          type: string
    UserSummary:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          description: '"Former member" once the account is deleted.'
    User:
      type: object
      required:
        - id
        - email
        - displayName
        - timeZone
        - hasPassword
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        timeZone:
          type: string
          description: An IANA time zone name.
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
    Session:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
          description: The bearer token. It expires after 90 days without use.
        user:
          $ref: "#/components/schemas/User"
    EmailAddress:
      type: string
      description: Trimmed, and compared without letter case.
      minLength: 1
      maxLength: 254
    OneTimeCode:
      type: string
      pattern: ^[0-9]{6}$
      maxLength: 6
    DisplayName:
      type: string
      minLength: 1
      maxLength: 80
    TimeZoneName:
      type: string
      description: An IANA time zone name.
      minLength: 1
      maxLength: 64
    NewPassword:
      type: string
      description: At least 8 characters, and at most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    RequestCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    SignUpRequest:
      type: object
      required:
        - email
        - code
        - displayName
        - timeZone
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          $ref: "#/components/schemas/OneTimeCode"
        displayName:
          $ref: "#/components/schemas/DisplayName"
        timeZone:
          $ref: "#/components/schemas/TimeZoneName"
        password:
          $ref: "#/components/schemas/NewPassword"
    SignInRequest:
      type: object
      required:
        - email
        - password
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        password:
          type: string
          minLength: 1
          maxLength: 1024
    VerifyCodeRequest:
      type: object
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          $ref: "#/components/schemas/OneTimeCode"
    UpdateMeRequest:
      type: object
      properties:
        displayName:
          $ref: "#/components/schemas/DisplayName"
        timeZone:
          $ref: "#/components/schemas/TimeZoneName"
        password:
          $ref: "#/components/schemas/NewPassword"
        currentPassword:
          type: string
          maxLength: 1024
    Invitation:
      type: object
      required:
        - id
        - projectId
        - projectName
        - email
        - inviter
        - createdAt
        - sentAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        email:
          type: string
        inviter:
          $ref: "#/components/schemas/UserSummary"
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: When its mail was last queued.
    InvitationList:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
        nextCursor:
          type: string
          nullable: true
    CreateInvitationRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    CreateInvitationsRequest:
      type: object
      required:
        - emails
      properties:
        emails:
          type: array
          minItems: 1
          maxItems: 50
          items:
            $ref: "#/components/schemas/EmailAddress"
    InvitationBatch:
      type: object
      required:
        - invitations
        - memberEmails
      properties:
        invitations:
          type: array
          description: The pending invitation of each email, whether new or not.
          items:
            $ref: "#/components/schemas/Invitation"
        memberEmails:
          type: array
          description: The emails that already belong to members.
          items:
            type: string
    LiveClientMessage:
      type: object
      description: "A JSON text frame to the WebSocket at `/api/v1/live`. The URL
        carries no token: the first frame must be `authenticate`, within 10
        seconds, and is answered by `ready`. `ping` is optional and is answered
        by `pong`. Close code 4401 means that the token is invalid or its
        session was revoked; after any other, reconnect with backoff."
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - authenticate
            - ping
        token:
          type: string
          description: The session token, for `authenticate`.
    LiveMessage:
      type: object
      description: A JSON text frame from the WebSocket. Delivery is best effort, so a
        client also reads the change feed after `ready`, on foreground and once
        a minute. `projectChanged` (with `projectId` and `version`) asks it to
        read that project's feed, `resourceChanged` to refetch `resource`, and
        `alert` to show `alert`.
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - ready
            - pong
            - projectChanged
            - resourceChanged
            - alert
        projectId:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
        resource:
          $ref: "#/components/schemas/UserResource"
        alert:
          $ref: "#/components/schemas/LiveAlert"
    UserResource:
      type: string
      enum:
        - me
        - projects
        - invitations
        - notifications
        - filters
        - subscription
    LiveAlert:
      type: object
      description: A push notification for an open app. Show each `notificationId` once.
      required:
        - notificationId
        - kind
        - title
        - body
      properties:
        notificationId:
          type: string
          format: uuid
        kind:
          type: string
          description: The notification's kind.
        title:
          type: string
        body:
          type: string
        projectId:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
    IntegrationProvider:
      type: string
      enum:
        - google_calendar
        - outlook_calendar
        - slack
        - dropbox
    AllowedProviders:
      type: array
      description: The providers that `canInstallIntegrations` covers; all four until
        narrowed.
      maxItems: 4
      uniqueItems: true
      items:
        $ref: "#/components/schemas/IntegrationProvider"
    Member:
      type: object
      required:
        - userId
        - displayName
        - email
        - role
        - canManageProjectFilters
        - canInstallIntegrations
        - allowedProviders
        - joinedAt
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/ProjectRole"
        canManageProjectFilters:
          type: boolean
        canInstallIntegrations:
          type: boolean
        allowedProviders:
          $ref: "#/components/schemas/AllowedProviders"
        joinedAt:
          type: string
          format: date-time
    MemberList:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        nextCursor:
          type: string
          nullable: true
    UpdateMemberRequest:
      type: object
      properties:
        role:
          $ref: "#/components/schemas/ProjectRole"
        canManageProjectFilters:
          type: boolean
        canInstallIntegrations:
          type: boolean
        allowedProviders:
          $ref: "#/components/schemas/AllowedProviders"
    RemovalPreview:
      type: object
      required:
        - assignedItemCount
        - reminderCount
        - personalFilterCount
        - integrationCount
        - ownedNoteCount
        - noteLinkCount
      properties:
        assignedItemCount:
          type: integer
          description: Items that they are unassigned from.
        reminderCount:
          type: integer
          description: Their reminders that are deleted.
        personalFilterCount:
          type: integer
          description: Their filters that are deleted.
        integrationCount:
          type: integer
          description: Their integrations that are disconnected.
        ownedNoteCount:
          type: integer
          description: Their quick notes that pass to someone else.
        noteLinkCount:
          type: integer
          description: Links that `resetNoteLinks` replaces.
    ProjectRole:
      type: string
      enum:
        - owner
        - contributor
    ProjectVisibility:
      type: string
      enum:
        - private
        - transparent
    CoverColor:
      type: string
      enum:
        - teal
        - blue
        - violet
        - rose
        - orange
        - amber
        - green
        - slate
    CoverPattern:
      type: string
      enum:
        - circles
        - waves
        - stripes
        - dots
        - grid
        - peaks
    ProjectCover:
      type: object
      required:
        - color
        - pattern
      properties:
        color:
          $ref: "#/components/schemas/CoverColor"
        pattern:
          $ref: "#/components/schemas/CoverPattern"
    ProjectName:
      type: string
      minLength: 1
      maxLength: 80
    ProjectDescription:
      type: string
      maxLength: 2000
    ProjectPermissions:
      type: object
      description: What the requesting user may do. The owner has every permission.
      required:
        - canManageProjectFilters
        - canInstallIntegrations
        - allowedProviders
      properties:
        canManageProjectFilters:
          type: boolean
        canInstallIntegrations:
          type: boolean
        allowedProviders:
          $ref: "#/components/schemas/AllowedProviders"
    Project:
      type: object
      description: Item counts cover what the requesting user can see.
      required:
        - id
        - ownerId
        - owner
        - name
        - description
        - visibility
        - cover
        - role
        - permissions
        - openItemCount
        - overdueItemCount
        - doneItemCount
        - totalItemCount
        - memberCount
        - members
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        name:
          type: string
        description:
          type: string
        visibility:
          $ref: "#/components/schemas/ProjectVisibility"
        cover:
          $ref: "#/components/schemas/ProjectCover"
        role:
          $ref: "#/components/schemas/ProjectRole"
        permissions:
          $ref: "#/components/schemas/ProjectPermissions"
        openItemCount:
          type: integer
          description: The length of the Open list.
        overdueItemCount:
          type: integer
          description: Open tasks and notes past their due date.
        doneItemCount:
          type: integer
          description: The length of the Done list.
        totalItemCount:
          type: integer
          description: The length of the All list, ended events included.
        memberCount:
          type: integer
        members:
          type: array
          description: The first five members to join, for avatars.
          items:
            $ref: "#/components/schemas/UserSummary"
        createdAt:
          type: string
          format: date-time
    ProjectList:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Project"
        nextCursor:
          type: string
          nullable: true
    CreateProjectRequest:
      type: object
      description: A project is private unless `visibility` says otherwise.
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/ProjectName"
        description:
          $ref: "#/components/schemas/ProjectDescription"
        visibility:
          $ref: "#/components/schemas/ProjectVisibility"
        cover:
          $ref: "#/components/schemas/ProjectCover"
    UpdateProjectRequest:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/ProjectName"
        description:
          $ref: "#/components/schemas/ProjectDescription"
        visibility:
          $ref: "#/components/schemas/ProjectVisibility"
        cover:
          $ref: "#/components/schemas/ProjectCover"
    TransparencyPreview:
      type: object
      required:
        - revealedItemCount
      properties:
        revealedItemCount:
          type: integer
          description: Items that at least one contributor cannot see now.
    DeletedProject:
      type: object
      required:
        - id
        - name
        - cover
        - deletedAt
        - purgeAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        cover:
          $ref: "#/components/schemas/ProjectCover"
        deletedAt:
          type: string
          format: date-time
        purgeAt:
          type: string
          format: date-time
    DeletedProjectList:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/DeletedProject"
        nextCursor:
          type: string
          nullable: true
    QuickNoteViewScope:
      type: string
      description: "`contributors`: the owner and the listed contributors. `project`:
        all active members. `link`: all active members, and anyone with the
        link."
      enum:
        - contributors
        - project
        - link
    QuickNoteEditScope:
      type: string
      description: "`link` requires the view scope `link`, and includes all active members."
      enum:
        - owner
        - listed
        - link
    QuickNoteTitle:
      type: string
      maxLength: 200
    QuickNoteHtml:
      type: string
      maxLength: 1048576
      description: At most 1 MiB of UTF-8. Markup that the editor cannot produce is removed.
    QuickNoteShareToken:
      type: string
      pattern: ^[A-Za-z0-9_-]+$
      minLength: 43
      maxLength: 128
      description: At least 256 random bits, as hexadecimal or base64url.
    QuickNoteIds:
      type: array
      maxItems: 1000
      items:
        type: string
        format: uuid
    QuickNoteSummary:
      type: object
      required:
        - id
        - projectId
        - ownerId
        - title
        - excerpt
        - viewScope
        - editScope
        - editorIds
        - tagIds
        - canEdit
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        title:
          type: string
        excerpt:
          type: string
        viewScope:
          $ref: "#/components/schemas/QuickNoteViewScope"
        editScope:
          $ref: "#/components/schemas/QuickNoteEditScope"
        editorIds:
          type: array
          description: The listed contributors. They can always view, and edit unless
            `editScope` is `owner`.
          items:
            type: string
            format: uuid
        tagIds:
          type: array
          items:
            type: string
            format: uuid
        shareToken:
          type: string
          description: Present for the note's owner, and for other members while
            `viewScope` is `link`.
        canEdit:
          type: boolean
        version:
          type: integer
          description: Increases with each change of title or content.
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          description: Absent when a link visitor made the last edit.
          allOf:
            - $ref: "#/components/schemas/UserSummary"
    QuickNote:
      allOf:
        - $ref: "#/components/schemas/QuickNoteSummary"
        - type: object
          required:
            - contentHtml
          properties:
            contentHtml:
              type: string
            shareUrl:
              type: string
              description: Present with `shareToken`.
            skippedIds:
              type: array
              description: Deleted tags and removed members that this write named and left
                out.
              items:
                type: string
                format: uuid
    QuickNotePage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/QuickNoteSummary"
        nextCursor:
          type: string
          nullable: true
    CreateQuickNoteRequest:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/QuickNoteTitle"
        contentHtml:
          $ref: "#/components/schemas/QuickNoteHtml"
        viewScope:
          $ref: "#/components/schemas/QuickNoteViewScope"
        editScope:
          $ref: "#/components/schemas/QuickNoteEditScope"
        editorIds:
          $ref: "#/components/schemas/QuickNoteIds"
        tagIds:
          $ref: "#/components/schemas/QuickNoteIds"
        shareToken:
          $ref: "#/components/schemas/QuickNoteShareToken"
    UpdateQuickNoteRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the edit started from. Required with `title` or
            `contentHtml`.
        title:
          $ref: "#/components/schemas/QuickNoteTitle"
        contentHtml:
          $ref: "#/components/schemas/QuickNoteHtml"
        viewScope:
          $ref: "#/components/schemas/QuickNoteViewScope"
        editScope:
          $ref: "#/components/schemas/QuickNoteEditScope"
        editorIds:
          $ref: "#/components/schemas/QuickNoteIds"
        addTagIds:
          $ref: "#/components/schemas/QuickNoteIds"
        removeTagIds:
          $ref: "#/components/schemas/QuickNoteIds"
        shareToken:
          $ref: "#/components/schemas/QuickNoteShareToken"
    QuickNoteContent:
      type: object
      required:
        - title
        - contentHtml
      properties:
        title:
          type: string
        contentHtml:
          type: string
    QuickNoteVersion:
      type: object
      required:
        - version
        - title
        - excerpt
        - savedAt
      properties:
        version:
          type: integer
        title:
          type: string
        excerpt:
          type: string
        savedAt:
          type: string
          format: date-time
        author:
          description: Absent when a link visitor saved this version.
          allOf:
            - $ref: "#/components/schemas/UserSummary"
    QuickNoteVersionPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/QuickNoteVersion"
        nextCursor:
          type: string
          nullable: true
    SharedNoteStatus:
      type: object
      required:
        - version
        - canEdit
      properties:
        version:
          type: integer
        canEdit:
          type: boolean
    SharedNote:
      allOf:
        - $ref: "#/components/schemas/QuickNoteContent"
        - $ref: "#/components/schemas/SharedNoteStatus"
    UpdateSharedNoteRequest:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
        title:
          $ref: "#/components/schemas/QuickNoteTitle"
        contentHtml:
          $ref: "#/components/schemas/QuickNoteHtml"
    TagName:
      type: string
      minLength: 1
      maxLength: 30
    TagColor:
      type: string
      pattern: ^#[0-9A-Fa-f]{6}$
      maxLength: 7
    Tag:
      type: object
      required:
        - id
        - projectId
        - name
        - color
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
        color:
          $ref: "#/components/schemas/TagColor"
    TagList:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Tag"
        nextCursor:
          type: string
          nullable: true
    CreateTagRequest:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/TagName"
        color:
          $ref: "#/components/schemas/TagColor"
    UpdateTagRequest:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/TagName"
        color:
          $ref: "#/components/schemas/TagColor"
