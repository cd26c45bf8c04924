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
  /items/{id}/attachments:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listAttachments
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Attachments, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttachmentPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: uploadAttachment
      x-max-body-bytes: 53477376
      description: A file over 52,428,800 bytes is refused with `file_too_large`, and
        an executable, installer or script with `unsupported_file`.
      parameters:
        - name: attachmentId
          in: query
          description: The client-generated ID of the attachment.
          schema:
            type: string
            format: uuid
        - name: fileName
          in: query
          description: Overrides the file name of the multipart part.
          schema:
            type: string
            minLength: 1
            maxLength: 255
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The created attachment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attachment"
        default:
          $ref: "#/components/responses/Problem"
  /attachments/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: deleteAttachment
      description: Allowed for the uploader, the item's creator and the project owner.
      responses:
        "204":
          description: The attachment is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /attachments/{id}/content:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: downloadAttachment
      description: Supports `Range` and conditional requests.
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
        "304":
          description: The cached copy is current.
        "416":
          description: The range lies outside the file.
        default:
          $ref: "#/components/responses/Problem"
  /attachments/{id}/thumbnail:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: downloadThumbnail
      responses:
        "200":
          description: A JPEG of at most 480 pixels a side, when `hasThumbnail` is true.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        "304":
          description: The cached copy is current.
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/changes:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listChanges
      summary: Read what changed in a project since a cursor
      description: Without a cursor it returns only the current one, which a client
        takes before its first list. 404 means that the user has lost the
        project, and that its cached data must go.
      parameters:
        - name: cursor
          in: query
          description: The `cursor` of the previous response.
          schema:
            type: string
            maxLength: 512
      responses:
        "200":
          description: The changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Changes"
        default:
          $ref: "#/components/responses/Problem"
  /items/{id}/comments:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listComments
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Comments and activity entries, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommentPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createComment
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCommentRequest"
      responses:
        "201":
          description: The created comment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Comment"
        default:
          $ref: "#/components/responses/Problem"
  /comments/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    patch:
      operationId: updateComment
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateCommentRequest"
      responses:
        "200":
          description: The updated comment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Comment"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteComment
      responses:
        "204":
          description: The comment is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /filters:
    get:
      operationId: listFilters
      parameters:
        - name: projectId
          in: query
          description: Limits the list to one project. Absent means every filter that the
            user sees.
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Filters, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FilterPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createFilter
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateFilterRequest"
      responses:
        "201":
          description: The created filter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Filter"
        default:
          $ref: "#/components/responses/Problem"
  /filters/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    patch:
      operationId: updateFilter
      description: Anyone who sees a filter can change `isDefault`, which is their own
        choice.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateFilterRequest"
      responses:
        "200":
          description: The updated filter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Filter"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteFilter
      responses:
        "204":
          description: The filter is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /item-count:
    get:
      operationId: countItems
      description: The length of the item list with the same parameters.
      parameters:
        - name: projectId
          in: query
          description: Absent means all of the user's projects, where tags match by name.
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/ItemStateQuery"
        - $ref: "#/components/parameters/ItemTypeQuery"
        - $ref: "#/components/parameters/ItemStatusQuery"
        - $ref: "#/components/parameters/TagIdQuery"
        - $ref: "#/components/parameters/AssigneeIdQuery"
      responses:
        "200":
          description: The number of matching items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemCount"
        default:
          $ref: "#/components/responses/Problem"
  /focus:
    get:
      operationId: getFocus
      responses:
        "200":
          description: The first page and the size of each section.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Focus"
        default:
          $ref: "#/components/responses/Problem"
  /focus/items:
    get:
      operationId: listFocusItems
      parameters:
        - name: section
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/FocusSection"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of one section.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemPage"
        default:
          $ref: "#/components/responses/Problem"
  /focus/move-overdue:
    post:
      operationId: moveOverdueItems
      description: Moves the overdue Focus items that are assigned to the user, or
        unassigned and created by the user, to today. Each keeps its local time.
      responses:
        "200":
          description: The number of moved items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemCount"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/integrations:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listIntegrations
      summary: The providers, and the caller's integrations. The owner gets every
        member's.
      responses:
        "200":
          description: The project's integrations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegrationOverview"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/integration-authorizations:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: beginAuthorization
      summary: Begins OAuth, to connect a provider or to reconnect the caller's
        integration.
      description: Answers 403 without the permission, 403 `pro_required` for a new
        installation without the entitlement, and 409 `provider_not_configured`
        when the server has no credentials for it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BeginAuthorizationRequest"
      responses:
        "200":
          description: The URL to open in the system browser.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegrationAuthorization"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/integration-authorizations/complete:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: completeAuthorization
      summary: Completes OAuth, as the user who began it.
      description: Answers 409 `authorization_invalid` for an unknown, used or expired
        `state`, 409 `scope_missing` when consent was partial, and 502
        `provider_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompleteAuthorizationRequest"
      responses:
        "200":
          description: The integration.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          $ref: "#/components/responses/Problem"
  /integrations/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: disconnectIntegration
      summary: Disconnects, as the installer or the owner. Nothing is deleted on
        either side.
      responses:
        "204":
          description: Disconnected.
        default:
          $ref: "#/components/responses/Problem"
  /integrations/{id}/targets:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listIntegrationTargets
      summary: The installer's calendars, channels, or the folders inside `parentId`.
      description: Answers 409 `grant_revoked` or 502 `provider_unavailable` for
        provider failures.
      parameters:
        - name: parentId
          in: query
          description: A folder's `id`. Omit it for the top level.
          schema:
            type: string
            maxLength: 1024
      responses:
        "200":
          description: The targets.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegrationTargetList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createIntegrationTarget
      summary: Creates a calendar or a folder at the provider.
      description: Answers 409 `target_rejected` when the provider refuses the name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateIntegrationTargetRequest"
      responses:
        "201":
          description: The new target.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IntegrationTarget"
        default:
          $ref: "#/components/responses/Problem"
  /integrations/{id}/target:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: configureIntegration
      summary: Chooses the calendar, channel or folder, and starts syncing.
      description: Answers 409 `target_in_use` when another integration of the project
        has the target, and 409 `target_missing` or `target_forbidden` when the
        provider does not allow it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConfigureIntegrationRequest"
      responses:
        "200":
          description: The integration.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          $ref: "#/components/responses/Problem"
  /integrations/{id}/sync:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: syncIntegration
      summary: Schedules a sync now, or as soon as the provider's rate limit allows.
      responses:
        "200":
          description: The integration.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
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
  /projects/{id}/items:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listItems
      description: Values of one parameter combine by OR, and parameters by AND. Items
        that are not done for the viewer come first, by date (`startAt` for
        events, else `dueAt`; undated pinned items first, other undated items
        last), then `sortKey`, then `id`. Done items follow, by `actionedAt` and
        `id`, both descending.
      parameters:
        - $ref: "#/components/parameters/ItemStateQuery"
        - $ref: "#/components/parameters/ItemTypeQuery"
        - $ref: "#/components/parameters/ItemStatusQuery"
        - $ref: "#/components/parameters/TagIdQuery"
        - $ref: "#/components/parameters/AssigneeIdQuery"
        - name: from
          in: query
          description: With `to`, selects items that touch these days in the viewer's time
            zone.
          schema:
            type: string
            format: date
        - name: to
          in: query
          description: The last day of the range, inclusive.
          schema:
            type: string
            format: date
        - name: limit
          in: query
          description: The page size; 50 when absent.
          schema:
            type: integer
            minimum: 1
            maximum: 500
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: A page of visible items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createItem
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateItemRequest"
      responses:
        "201":
          description: The created item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Item"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/deleted-items:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listDeletedItems
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Items that the user can restore, most recently deleted first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemPage"
        default:
          $ref: "#/components/responses/Problem"
  /items/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getItem
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Item"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateItem
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateItemRequest"
      responses:
        "200":
          description: The updated item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Item"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteItem
      responses:
        "204":
          description: The item is deleted and can be restored for 30 days.
        default:
          $ref: "#/components/responses/Problem"
  /items/{id}/restore:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: restoreItem
      responses:
        "200":
          description: The restored item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Item"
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
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The inbox, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        "200":
          description: The number of unread inbox entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadCount"
        default:
          $ref: "#/components/responses/Problem"
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MarkNotificationsReadRequest"
      responses:
        "200":
          description: The number of entries that remain unread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadCount"
        default:
          $ref: "#/components/responses/Problem"
  /notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        "200":
          description: The user's push preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationSettings"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateNotificationSettings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateNotificationSettingsRequest"
      responses:
        "200":
          description: The updated preferences.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationSettings"
        default:
          $ref: "#/components/responses/Problem"
  /device:
    put:
      operationId: registerDevice
      description: Registers the device of the current session; the registration ends
        with the session. A token belongs to the last account that registered
        it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RegisterDeviceRequest"
      responses:
        "204":
          description: The device is registered.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unregisterDevice
      responses:
        "204":
          description: The session has no device registration.
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/workloads:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listWorkloads
      description: Counts the assigned items that the viewer can see, per active member.
      parameters:
        - name: weekStart
          in: query
          description: The first day of the week grid. Absent means this week's Monday.
          schema:
            type: string
            format: date
        - name: userId
          in: query
          description: Limits the list to these members, such as one page of the member
            list.
          schema:
            type: array
            items:
              type: string
              format: uuid
            maxItems: 50
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Workloads, by `userId`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WorkloadPage"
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
      x-max-body-bytes: 7000000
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
      x-max-body-bytes: 7000000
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
      x-max-body-bytes: 7000000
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
  /items/{id}/reminders:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listReminders
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The user's own reminders and those for the assignees, by `fireAt`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderPage"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createReminder
      description: A snooze is a new reminder with `fireAt` and `isSnooze`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateReminderRequest"
      responses:
        "201":
          description: The created reminder.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reminder"
        default:
          $ref: "#/components/responses/Problem"
  /reminders:
    get:
      operationId: listUpcomingReminders
      parameters:
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Unsent reminders that will alert the user, soonest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderPage"
        default:
          $ref: "#/components/responses/Problem"
  /reminders/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: deleteReminder
      responses:
        "204":
          description: The reminder is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /search:
    get:
      operationId: searchContent
      description: Every word of `query` must occur as a substring, ignoring case and
        accents. Each section holds up to 20 results, newest first.
      parameters:
        - name: query
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
        - name: projectId
          in: query
          schema:
            type: string
            format: uuid
        - name: section
          in: query
          description: Searches one section and leaves the others empty. Required with
            `cursor`.
          schema:
            $ref: "#/components/schemas/SearchSection"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The matches that the user can see.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SearchResults"
        default:
          $ref: "#/components/responses/Problem"
  /subscription:
    get:
      operationId: getSubscription
      summary: The signed-in user's entitlement.
      responses:
        "200":
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subscription"
        default:
          $ref: "#/components/responses/Problem"
  /subscription/checkouts:
    post:
      operationId: createCheckout
      summary: The operator's checkout URL for this user and plan. It grants nothing.
      description: Answers 409 `purchases_unavailable` when no checkout URL is configured.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCheckoutRequest"
      responses:
        "200":
          description: The checkout.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Checkout"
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
  /projects/{id}/import-previews:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: previewImport
      x-max-body-bytes: 21037056
      summary: Describe what importing a file would create
      description: "Reads a Todoist CSV, Asana CSV, Trello JSON, spreadsheet CSV or
        Tercet export of up to 20 MB and 20,000 rows, and changes nothing.
        Errors: 413 `import_too_large`; 422 `import_empty`, `import_not_utf8`,
        `import_malformed`, `import_no_title_column`, `import_unknown_format`,
        `import_newer_version` and `import_too_many_rows`."
      parameters:
        - $ref: "#/components/parameters/DateOrderQuery"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportPreview"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/imports:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: createImport
      x-max-body-bytes: 21037056
      summary: Import a file
      description: "Creates everything that the preview lists, or nothing, and sends
        no alerts. Besides the preview's errors: 422 `import_ambiguous_dates`
        when `dateOrder` is needed and absent."
      parameters:
        - $ref: "#/components/parameters/DateOrderQuery"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ImportUpload"
      responses:
        "201":
          description: The import is complete.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/export.json:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: exportProjectJson
      summary: Export the visible items, comments, reminders and quick notes
      description: The file has no attachments. It imports back if it is within the
        import limits.
      responses:
        "200":
          description: The export.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectExport"
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/export.csv:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: exportProjectCsv
      summary: Export the visible items for a spreadsheet
      responses:
        "200":
          description: UTF-8 with a byte order mark. Times are in the user's time zone.
          content:
            text/csv:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /projects/{id}/calendar-feed:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getCalendarFeed
      summary: Get the user's iCalendar feed of the project
      responses:
        "200":
          description: The feed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarFeed"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: resetCalendarFeed
      summary: Turn the feed on with a new URL, which voids any earlier one
      responses:
        "200":
          description: The feed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarFeed"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteCalendarFeed
      summary: Turn the feed off
      responses:
        "204":
          description: The feed is off.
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
    ItemStateQuery:
      name: state
      in: query
      schema:
        $ref: "#/components/schemas/ItemState"
    ItemTypeQuery:
      name: type
      in: query
      schema:
        type: array
        maxItems: 3
        items:
          $ref: "#/components/schemas/ItemType"
    ItemStatusQuery:
      name: status
      in: query
      schema:
        type: array
        maxItems: 4
        items:
          $ref: "#/components/schemas/ItemStatus"
    TagIdQuery:
      name: tagId
      in: query
      schema:
        type: array
        items:
          type: string
          format: uuid
        maxItems: 100
    AssigneeIdQuery:
      name: assigneeId
      in: query
      schema:
        type: string
        format: uuid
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
    DateOrderQuery:
      name: dateOrder
      in: query
      description: How to read a date such as 03/04/2027. Needed only when the file
        does not show it.
      schema:
        $ref: "#/components/schemas/DateOrder"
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
    Attachment:
      type: object
      required:
        - id
        - itemId
        - storageKey
        - fileName
        - mimeType
        - sizeBytes
        - hasThumbnail
        - dropboxPath
        - uploadedBy
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        storageKey:
          type: string
        fileName:
          type: string
        mimeType:
          type: string
          description: Detected from the content.
        sizeBytes:
          type: integer
          format: int64
        hasThumbnail:
          type: boolean
        dropboxPath:
          type: string
          nullable: true
        uploadedBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
    AttachmentPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Attachment"
        nextCursor:
          type: string
          nullable: true
    ProjectResource:
      type: string
      enum:
        - project
        - members
        - invitations
        - tags
        - filters
        - quickNotes
        - integrations
    Changes:
      type: object
      required:
        - cursor
        - version
        - hasMore
        - reset
        - items
        - removedItemIds
        - changedResources
      properties:
        cursor:
          type: string
          description: The cursor of the next request.
        version:
          type: integer
          format: int64
          description: The project version of this response.
        hasMore:
          type: boolean
          description: Whether another page is waiting.
        reset:
          type: boolean
          description: The changes cannot be listed (a visibility switch, an unknown
            cursor, or more than 1,000). Discard the project's cached server
            data, and refetch it.
        items:
          type: array
          description: Changed items, including those whose comments or attachments changed.
          items:
            $ref: "#/components/schemas/Item"
        removedItemIds:
          type: array
          description: Items that were deleted, or that the user can no longer see.
          items:
            type: string
            format: uuid
        changedResources:
          type: array
          description: The other resources to refetch.
          items:
            $ref: "#/components/schemas/ProjectResource"
    CommentKind:
      type: string
      description: "`conflict` holds text that a concurrent edit overwrote. `system`
        is a message from an integration. `activity` has an empty text and
        describes a change in `activity`."
      enum:
        - comment
        - conflict
        - system
        - activity
    ConflictField:
      type: string
      description: What a conflict comment preserves; `event` is a whole calendar
        version. The comment of a checklist entry has none.
      enum:
        - title
        - body
        - event
    Comment:
      type: object
      required:
        - id
        - itemId
        - kind
        - authorId
        - authorName
        - text
        - mentions
        - createdAt
        - editedAt
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/CommentKind"
        authorId:
          type: string
          format: uuid
          description: For a conflict, the user who overwrote the text.
        authorName:
          type: string
        text:
          type: string
        mentions:
          type: array
          items:
            $ref: "#/components/schemas/Mention"
        conflictField:
          $ref: "#/components/schemas/ConflictField"
        activity:
          $ref: "#/components/schemas/Activity"
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        skippedMentionIds:
          type: array
          items:
            type: string
            format: uuid
          description: In a write response, mentioned users who cannot see the item.
    CommentPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Comment"
        nextCursor:
          type: string
          nullable: true
    Mention:
      type: object
      description: A mentioned user, whose name appears in the text as `@displayName`.
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
    Activity:
      type: object
      description: One update of an item. Only the parts that it changed are present.
      properties:
        status:
          $ref: "#/components/schemas/ItemStatus"
        schedule:
          $ref: "#/components/schemas/ItemSchedule"
        previousSchedule:
          $ref: "#/components/schemas/ItemSchedule"
        addedAssigneeIds:
          type: array
          items:
            type: string
            format: uuid
        removedAssigneeIds:
          type: array
          items:
            type: string
            format: uuid
    ItemSchedule:
      type: object
      required:
        - allDay
      properties:
        dueAt:
          type: string
          format: date-time
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
    CreateCommentRequest:
      type: object
      required:
        - text
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 4000
        mentionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
    UpdateCommentRequest:
      type: object
      required:
        - text
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 4000
        mentionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
          description: Replaces the mentions when present. Only newly mentioned users are
            alerted.
    FilterScope:
      type: string
      enum:
        - personal
        - project
    Filter:
      type: object
      required:
        - id
        - projectId
        - ownerId
        - scope
        - name
        - types
        - statuses
        - tagIds
        - tagNames
        - assignedToMe
        - isDefault
        - canEdit
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          nullable: true
          description: Null for a personal filter across projects.
        ownerId:
          type: string
          format: uuid
        scope:
          $ref: "#/components/schemas/FilterScope"
        name:
          type: string
        types:
          type: array
          items:
            $ref: "#/components/schemas/ItemType"
        statuses:
          type: array
          items:
            $ref: "#/components/schemas/ItemStatus"
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          description: Keeps the IDs of deleted tags, so that deleting a tag never widens
            the filter.
        tagNames:
          type: array
          items:
            type: string
          description: The names of the tags that still exist, for matching across projects.
        assignedToMe:
          type: boolean
        isDefault:
          type: boolean
        canEdit:
          type: boolean
        createdAt:
          type: string
          format: date-time
    FilterPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Filter"
        nextCursor:
          type: string
          nullable: true
    CreateFilterRequest:
      type: object
      required:
        - scope
        - name
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          nullable: true
        scope:
          $ref: "#/components/schemas/FilterScope"
        name:
          type: string
          minLength: 1
          maxLength: 60
        types:
          type: array
          maxItems: 3
          items:
            $ref: "#/components/schemas/ItemType"
        statuses:
          type: array
          maxItems: 4
          items:
            $ref: "#/components/schemas/ItemStatus"
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        assignedToMe:
          type: boolean
        isDefault:
          type: boolean
    UpdateFilterRequest:
      type: object
      properties:
        scope:
          $ref: "#/components/schemas/FilterScope"
        name:
          type: string
          minLength: 1
          maxLength: 60
        types:
          type: array
          maxItems: 3
          items:
            $ref: "#/components/schemas/ItemType"
        statuses:
          type: array
          maxItems: 4
          items:
            $ref: "#/components/schemas/ItemStatus"
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        assignedToMe:
          type: boolean
        isDefault:
          type: boolean
    ItemCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
    FocusSection:
      type: string
      enum:
        - overdue
        - today
        - doneToday
    Focus:
      type: object
      required:
        - date
        - filter
        - overdue
        - today
        - doneToday
        - overdueCount
        - todayCount
        - doneTodayCount
        - ownOverdueCount
        - hiddenCount
      properties:
        date:
          type: string
          format: date
          description: Today in the user's time zone.
        filter:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Filter"
        overdue:
          $ref: "#/components/schemas/ItemPage"
        today:
          $ref: "#/components/schemas/ItemPage"
        doneToday:
          $ref: "#/components/schemas/ItemPage"
        overdueCount:
          type: integer
        todayCount:
          type: integer
        doneTodayCount:
          type: integer
        ownOverdueCount:
          type: integer
          description: The items that `moveOverdueItems` would move.
        hiddenCount:
          type: integer
          description: Overdue and today's items that the default filter excludes; 0
            without one.
    IntegrationState:
      type: string
      description: "`error` means that the provider's grant is revoked or expired, and
        only reconnecting resumes sync. An integration that is disconnected, or
        whose permission is revoked, is no longer listed."
      enum:
        - needs_target
        - connected
        - error
    IntegrationErrorReason:
      type: string
      description: Why the last sync failed. Every reason but `grant_revoked` is retried.
      enum:
        - grant_revoked
        - target_missing
        - target_forbidden
        - storage_full
        - provider_unavailable
    Integration:
      type: object
      required:
        - id
        - projectId
        - kind
        - installedBy
        - accountName
        - state
        - isSyncing
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/IntegrationProvider"
        installedBy:
          $ref: "#/components/schemas/UserSummary"
        accountName:
          type: string
          description: "The provider account: an email or a workspace."
        state:
          $ref: "#/components/schemas/IntegrationState"
        errorReason:
          $ref: "#/components/schemas/IntegrationErrorReason"
        target:
          $ref: "#/components/schemas/IntegrationTarget"
        itemType:
          $ref: "#/components/schemas/ItemType"
        lastSyncAt:
          type: string
          format: date-time
        isSyncing:
          type: boolean
          description: A sync is due or running.
    IntegrationProviderStatus:
      type: object
      required:
        - kind
        - isAvailable
        - isPermitted
      properties:
        kind:
          $ref: "#/components/schemas/IntegrationProvider"
        isAvailable:
          type: boolean
          description: The server has credentials for the provider.
        isPermitted:
          type: boolean
          description: The caller may install it in this project.
    IntegrationOverview:
      type: object
      required:
        - providers
        - hasEntitlement
        - integrations
      properties:
        providers:
          type: array
          items:
            $ref: "#/components/schemas/IntegrationProviderStatus"
        hasEntitlement:
          type: boolean
          description: The caller or the project owner has `pro`.
        integrations:
          type: array
          items:
            $ref: "#/components/schemas/Integration"
    BeginAuthorizationRequest:
      type: object
      additionalProperties: false
      required:
        - kind
        - returnUrl
      properties:
        kind:
          $ref: "#/components/schemas/IntegrationProvider"
        returnUrl:
          type: string
          maxLength: 512
          description: Must be `tercet://oauth-complete`. The browser ends there, with
            `state` and either `grant` or `error` in the query.
    IntegrationAuthorization:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    CompleteAuthorizationRequest:
      type: object
      additionalProperties: false
      required:
        - state
        - grant
      properties:
        state:
          type: string
          minLength: 1
          maxLength: 128
        grant:
          type: string
          minLength: 1
          maxLength: 8192
    IntegrationTarget:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
        name:
          type: string
          description: A calendar's name, a channel's name without `#`, or a folder's
            whole path.
    IntegrationTargetList:
      type: object
      required:
        - data
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/IntegrationTarget"
    CreateIntegrationTargetRequest:
      type: object
      additionalProperties: false
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: \S
        parentId:
          type: string
          maxLength: 1024
    ConfigureIntegrationRequest:
      type: object
      additionalProperties: false
      required:
        - targetId
      properties:
        targetId:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: "[^./]"
        itemType:
          $ref: "#/components/schemas/ItemType"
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
    ItemType:
      type: string
      enum:
        - task
        - event
        - note
    ItemStatus:
      type: string
      description: Tasks and events are `open` or `completed`. Notes are `unread` or
        `read`, per viewer.
      enum:
        - open
        - completed
        - read
        - unread
    ItemState:
      type: string
      description: "`done` is completed or read. `open` is an open task, an unread
        note, or an open event that has not ended."
      enum:
        - open
        - done
    Item:
      type: object
      required:
        - id
        - projectId
        - version
        - type
        - title
        - body
        - status
        - dueAt
        - startAt
        - endAt
        - allDay
        - sortKey
        - pinned
        - assigneeIds
        - tagIds
        - readByIds
        - checklist
        - recurrence
        - nextOccurrenceId
        - commentCount
        - attachmentCount
        - externalRefs
        - createdBy
        - createdAt
        - updatedAt
        - actionedAt
        - deletedAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
          description: Increases with every change to the item, its comments, attachments
            or reminders.
        type:
          $ref: "#/components/schemas/ItemType"
        title:
          type: string
        body:
          type: string
        status:
          $ref: "#/components/schemas/ItemStatus"
        dueAt:
          type: string
          format: date-time
          nullable: true
        startAt:
          type: string
          format: date-time
          nullable: true
        endAt:
          type: string
          format: date-time
          nullable: true
        allDay:
          type: boolean
          description: The dates are calendar dates, carried as 00:00 UTC, with an
            inclusive end.
        sortKey:
          type: integer
          format: int64
          description: The negated `createdAt` in Unix milliseconds, so newer items sort
            first.
        pinned:
          type: boolean
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
        tagIds:
          type: array
          items:
            type: string
            format: uuid
        readByIds:
          type: array
          items:
            type: string
            format: uuid
        checklist:
          type: array
          items:
            $ref: "#/components/schemas/ChecklistEntry"
        recurrence:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Recurrence"
        nextOccurrenceId:
          type: string
          format: uuid
          nullable: true
          description: The task that completing this repeating task created.
        commentCount:
          type: integer
          description: Excludes activity entries.
        attachmentCount:
          type: integer
        externalRefs:
          type: array
          items:
            $ref: "#/components/schemas/ExternalRef"
        createdBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        actionedAt:
          type: string
          format: date-time
          nullable: true
        deletedAt:
          type: string
          format: date-time
          nullable: true
        skippedAssigneeIds:
          type: array
          items:
            type: string
            format: uuid
          description: In a write response, requested assignees who are no longer members.
        skippedTagIds:
          type: array
          items:
            type: string
            format: uuid
          description: In a write response, requested tags that no longer exist.
        accessLost:
          type: boolean
          description: In a write response, true when the write made the item invisible to
            its author.
    ItemPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Item"
        nextCursor:
          type: string
          nullable: true
    ExternalRef:
      type: object
      description: A calendar, channel or folder that the item is synced with.
      required:
        - kind
        - integrationId
        - name
      properties:
        kind:
          type: string
          description: The integration kind, such as `google_calendar`.
        integrationId:
          type: string
          format: uuid
        name:
          type: string
          description: The name of the calendar, channel or folder.
    ChecklistEntry:
      type: object
      required:
        - id
        - text
        - done
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        done:
          type: boolean
    ChecklistOperationKind:
      type: string
      enum:
        - add
        - update
        - move
        - remove
    ChecklistOperation:
      type: object
      description: An `update` with `text` adds a missing entry again. Any other
        operation on a missing entry is ignored, and so is an `add` of an
        existing one.
      required:
        - kind
        - id
      properties:
        kind:
          $ref: "#/components/schemas/ChecklistOperationKind"
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
          description: Required for `add`.
        baseText:
          type: string
          maxLength: 500
          description: For `update`, the text that the editor started from. It works like
            `baseTitle`.
        done:
          type: boolean
        beforeId:
          type: string
          format: uuid
          description: For `add` and `move`, the entry to precede. Absent or missing means
            the end.
    RecurrenceFrequency:
      type: string
      enum:
        - daily
        - weekly
        - monthly
        - yearly
    Recurrence:
      type: object
      description: Only a task with a `dueAt` can repeat.
      required:
        - frequency
        - interval
      properties:
        frequency:
          $ref: "#/components/schemas/RecurrenceFrequency"
        interval:
          type: integer
          minimum: 1
          maximum: 365
        weekdays:
          type: array
          description: For `weekly`, ISO weekdays (1 is Monday). Absent means the weekday
            of `dueAt`.
          maxItems: 7
          items:
            type: integer
            minimum: 1
            maximum: 7
        lastDayOfMonth:
          type: boolean
          description: For `monthly`. Otherwise the day of `dueAt` repeats, clamped in
            shorter months.
        timeZone:
          type: string
          maxLength: 64
          description: The zone whose local time is kept. Absent means the user's saved
            zone.
    CreateItemRequest:
      type: object
      required:
        - type
        - title
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ItemType"
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          maxLength: 20000
        status:
          $ref: "#/components/schemas/ItemStatus"
        dueAt:
          type: string
          format: date-time
          nullable: true
        startAt:
          type: string
          format: date-time
          nullable: true
          description: Events only, and required for them.
        endAt:
          type: string
          format: date-time
          nullable: true
          description: Events only; defaults to `startAt`.
        allDay:
          type: boolean
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        tagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        checklist:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/ChecklistEntry"
        recurrence:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Recurrence"
    UpdateItemRequest:
      type: object
      description: Carries only the changed fields. A null clears a field.
      properties:
        type:
          $ref: "#/components/schemas/ItemType"
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          maxLength: 20000
        baseTitle:
          type: string
          maxLength: 200
          description: The title that the editor started from. A different stored title is
            saved as a comment.
        baseBody:
          type: string
          maxLength: 20000
          description: Like `baseTitle`, for the body.
        status:
          $ref: "#/components/schemas/ItemStatus"
        dueAt:
          type: string
          format: date-time
          nullable: true
        startAt:
          type: string
          format: date-time
          nullable: true
        endAt:
          type: string
          format: date-time
          nullable: true
        allDay:
          type: boolean
        addAssigneeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        removeAssigneeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        addTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        removeTagIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        checklistOperations:
          type: array
          maxItems: 600
          items:
            $ref: "#/components/schemas/ChecklistOperation"
        recurrence:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Recurrence"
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
          $ref: "#/components/schemas/PushAlert"
    UserResource:
      type: string
      enum:
        - me
        - projects
        - invitations
        - notifications
        - filters
        - subscription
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
    NotificationKind:
      type: string
      enum:
        - assigned
        - reminder
        - actioned
        - commented
        - rescheduled
        - mentioned
        - invited
    Notification:
      type: object
      required:
        - id
        - alertId
        - kind
        - read
        - projectId
        - projectName
        - itemId
        - actorId
        - actorName
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        alertId:
          type: string
          description: See `PushAlert`.
        kind:
          $ref: "#/components/schemas/NotificationKind"
        read:
          type: boolean
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        itemId:
          type: string
          format: uuid
          nullable: true
          description: Null for `invited`.
        itemTitle:
          type: string
        itemType:
          $ref: "#/components/schemas/ItemType"
        actorId:
          type: string
          format: uuid
          nullable: true
        actorName:
          type: string
          nullable: true
          description: Null for a reminder.
        status:
          $ref: "#/components/schemas/ItemStatus"
        excerpt:
          type: string
          description: The start of the comment, for `commented` and `mentioned`.
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - data
        - nextCursor
        - unreadCount
      properties:
        unreadCount:
          type: integer
        data:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type: string
          nullable: true
    UnreadCount:
      type: object
      required:
        - unreadCount
      properties:
        unreadCount:
          type: integer
    MarkNotificationsReadRequest:
      type: object
      description: Marks the entries that match every given property; an empty object
        marks all.
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        itemId:
          type: string
          format: uuid
        createdUntil:
          type: string
          format: date-time
          description: Leaves entries created after this time unread.
    NotificationSettings:
      type: object
      required:
        - pushEnabled
        - mutedKinds
        - gatewayConfigured
      properties:
        pushEnabled:
          type: boolean
        mutedKinds:
          type: array
          items:
            $ref: "#/components/schemas/NotificationKind"
        gatewayConfigured:
          type: boolean
          description: False when the server can push only to an app that is open.
    UpdateNotificationSettingsRequest:
      type: object
      properties:
        pushEnabled:
          type: boolean
        mutedKinds:
          type: array
          maxItems: 7
          items:
            $ref: "#/components/schemas/NotificationKind"
    DevicePlatform:
      type: string
      enum:
        - ios
        - android
    RegisterDeviceRequest:
      type: object
      required:
        - token
        - platform
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
        platform:
          $ref: "#/components/schemas/DevicePlatform"
        scheduledAlertIds:
          type: array
          description: Reminders that the device has scheduled locally. The gateway skips
            them.
          maxItems: 100
          items:
            type: string
            maxLength: 80
    PushAlert:
      type: object
      description: A push, as sent over the WebSocket and in the data of a gateway
        notification.
      required:
        - alertId
        - notificationId
        - kind
        - projectId
        - title
        - body
      properties:
        alertId:
          type: string
          description: Equal on every channel and in `Reminder`, so a device can show an
            alert once.
        notificationId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NotificationKind"
        projectId:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
    Workload:
      type: object
      required:
        - userId
        - taskCount
        - eventCount
        - noteCount
        - days
      properties:
        userId:
          type: string
          format: uuid
        taskCount:
          type: integer
        eventCount:
          type: integer
        noteCount:
          type: integer
        days:
          type: array
          description: Seven days from `weekStart`.
          items:
            $ref: "#/components/schemas/WorkloadDay"
    WorkloadDay:
      type: object
      description: The three counts add up to the assigned items that touch the day.
      required:
        - date
        - doneCount
        - openCount
        - scheduledCount
      properties:
        date:
          type: string
          format: date
        doneCount:
          type: integer
        openCount:
          type: integer
          description: Open tasks and unread notes.
        scheduledCount:
          type: integer
          description: Events that are not completed.
    WorkloadPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Workload"
        nextCursor:
          type: string
          nullable: true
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
        - version
        - changeCursor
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
          description: Open tasks and notes due before today.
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
        version:
          type: integer
          format: int64
          description: Rises with every write to the project.
        changeCursor:
          type: string
          description: The change feed's current cursor, read before the counts.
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
            skippedEditorIds:
              type: array
              description: In a write response, requested contributors who are no longer
                members.
              items:
                type: string
                format: uuid
            skippedTagIds:
              type: array
              description: In a write response, requested tags that no longer exist.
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
        - textLength
        - savedAt
      properties:
        version:
          type: integer
        title:
          type: string
        excerpt:
          type: string
        textLength:
          type: integer
          description: Code points of text, without markup.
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
    ReminderAudience:
      type: string
      description: "`assignees` alerts the assignees at firing time, or its author if
        there are none."
      enum:
        - me
        - assignees
    Reminder:
      type: object
      required:
        - id
        - itemId
        - projectId
        - itemTitle
        - itemType
        - userId
        - audience
        - recipientIds
        - fireAt
        - offsetMinutes
        - sent
        - alertId
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        itemTitle:
          type: string
        itemType:
          $ref: "#/components/schemas/ItemType"
        userId:
          type: string
          format: uuid
          description: The author.
        audience:
          $ref: "#/components/schemas/ReminderAudience"
        recipientIds:
          type: array
          items:
            type: string
            format: uuid
        fireAt:
          type: string
          format: date-time
        offsetMinutes:
          type: integer
          nullable: true
        sent:
          type: boolean
        alertId:
          type: string
          description: "`reminder:<id>:<fireAt in Unix milliseconds>`."
    ReminderPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/Reminder"
        nextCursor:
          type: string
          nullable: true
    CreateReminderRequest:
      type: object
      description: Needs `fireAt` or `offsetMinutes`. With both, `offsetMinutes` decides.
      properties:
        id:
          type: string
          format: uuid
        audience:
          $ref: "#/components/schemas/ReminderAudience"
        fireAt:
          type: string
          format: date-time
        offsetMinutes:
          type: integer
          minimum: 0
          maximum: 525600
          description: Minutes before the item's date; the reminder moves with that date.
            An all-day date counts as 09:00 in the author's time zone.
        isSnooze:
          type: boolean
          description: A snooze is not copied to the next occurrence of a repeating task.
    SearchSection:
      type: string
      enum:
        - projects
        - items
        - comments
        - quickNotes
    SearchResults:
      type: object
      required:
        - projects
        - items
        - comments
        - quickNotes
      properties:
        projects:
          $ref: "#/components/schemas/SearchHitPage"
        items:
          $ref: "#/components/schemas/ItemPage"
        comments:
          $ref: "#/components/schemas/SearchHitPage"
        quickNotes:
          $ref: "#/components/schemas/SearchHitPage"
    SearchHit:
      type: object
      required:
        - id
        - projectId
        - title
        - excerpt
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the project, comment or quick note.
        projectId:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
          description: The item of a comment.
        title:
          type: string
          description: The project's name, the item's title or the note's title.
        excerpt:
          type: string
          description: The text around the first match.
    SearchHitPage:
      type: object
      required:
        - data
        - nextCursor
      properties:
        data:
          type: array
          items:
            $ref: "#/components/schemas/SearchHit"
        nextCursor:
          type: string
          nullable: true
    Entitlement:
      type: string
      enum:
        - free
        - pro
    SubscriptionPlan:
      type: string
      enum:
        - monthly
        - yearly
    Subscription:
      type: object
      required:
        - entitlement
        - expiresAt
        - canPurchase
      properties:
        entitlement:
          $ref: "#/components/schemas/Entitlement"
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: With `pro`, when it ends (null for never). With `free`, when it
            ended.
        canPurchase:
          type: boolean
          description: Whether the server has a checkout URL.
    CreateCheckoutRequest:
      type: object
      additionalProperties: false
      required:
        - plan
      properties:
        plan:
          $ref: "#/components/schemas/SubscriptionPlan"
    Checkout:
      type: object
      required:
        - url
      properties:
        url:
          type: string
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
    DateOrder:
      type: string
      enum:
        - day_first
        - month_first
    ImportUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
    ImportFormat:
      type: string
      enum:
        - todoist
        - asana
        - trello
        - spreadsheet
        - tercet
    ImportProblemCode:
      type: string
      description: The first six skip their row. With the others the row is imported,
        and the value that did not fit is kept in the item's body.
      enum:
        - missing_title
        - body_too_long
        - extra_cells
        - archived
        - no_parent
        - invalid_item
        - title_shortened
        - unreadable_date
        - invalid_schedule
        - unreadable_value
        - unknown_person
        - tag_not_kept
        - checklist_not_kept
    ImportProblem:
      type: object
      required:
        - row
        - title
        - code
        - value
      properties:
        row:
          type: integer
          description: The spreadsheet row, or the position in a JSON file, from 1.
        title:
          type: string
        code:
          $ref: "#/components/schemas/ImportProblemCode"
        value:
          type: string
          description: The value concerned, if any.
    ImportSample:
      type: object
      required:
        - type
        - title
        - isDone
        - allDay
      properties:
        type:
          $ref: "#/components/schemas/ItemType"
        title:
          type: string
        isDone:
          type: boolean
        date:
          type: string
          format: date-time
          description: The start of an event, else the due date.
        allDay:
          type: boolean
    ImportPreview:
      type: object
      required:
        - format
        - taskCount
        - eventCount
        - noteCount
        - quickNoteCount
        - commentCount
        - checklistEntryCount
        - reminderCount
        - newTagNames
        - samples
        - skippedRows
        - adjustedRows
      properties:
        format:
          $ref: "#/components/schemas/ImportFormat"
        ambiguousDate:
          type: string
          description: Present when `dateOrder` is needed; a date from the file that reads
            both ways.
        taskCount:
          type: integer
        eventCount:
          type: integer
        noteCount:
          type: integer
        quickNoteCount:
          type: integer
        commentCount:
          type: integer
        checklistEntryCount:
          type: integer
        reminderCount:
          type: integer
        newTagNames:
          type: array
          items:
            type: string
        samples:
          type: array
          description: The first 50 items.
          items:
            $ref: "#/components/schemas/ImportSample"
        skippedRows:
          type: array
          items:
            $ref: "#/components/schemas/ImportProblem"
        adjustedRows:
          type: array
          items:
            $ref: "#/components/schemas/ImportProblem"
    ImportResult:
      type: object
      required:
        - itemCount
      properties:
        itemCount:
          type: integer
    ProjectExport:
      type: object
      required:
        - tercetExportVersion
        - name
        - description
        - exportedAt
        - tags
        - items
        - quickNotes
      properties:
        tercetExportVersion:
          type: integer
        name:
          type: string
        description:
          type: string
        exportedAt:
          type: string
          format: date-time
        tags:
          type: array
          items:
            $ref: "#/components/schemas/ExportedTag"
        items:
          type: array
          items:
            $ref: "#/components/schemas/ExportedItem"
        quickNotes:
          type: array
          items:
            $ref: "#/components/schemas/ExportedQuickNote"
    ExportedQuickNote:
      type: object
      required:
        - title
        - contentHtml
        - tags
      properties:
        title:
          type: string
        contentHtml:
          type: string
        tags:
          type: array
          items:
            type: string
    ExportedTag:
      type: object
      required:
        - name
        - color
      properties:
        name:
          type: string
        color:
          type: string
    ExportedPerson:
      type: object
      required:
        - name
      properties:
        name:
          type: string
        email:
          type: string
          x-go-type-skip-optional-pointer: true
    ExportedChecklistEntry:
      type: object
      required:
        - text
        - done
      properties:
        text:
          type: string
        done:
          type: boolean
    ExportedComment:
      type: object
      required:
        - authorName
        - text
      properties:
        authorName:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    ExportedReminder:
      type: object
      required:
        - audience
        - fireAt
        - sent
      properties:
        audience:
          $ref: "#/components/schemas/ReminderAudience"
        fireAt:
          type: string
          format: date-time
        offsetMinutes:
          type: integer
        sent:
          type: boolean
    ExportedItem:
      type: object
      required:
        - type
        - title
        - body
        - isDone
        - allDay
        - assignees
        - tags
        - checklist
        - comments
      properties:
        type:
          $ref: "#/components/schemas/ItemType"
        title:
          type: string
        body:
          type: string
        isDone:
          type: boolean
        doneAt:
          type: string
          format: date-time
        dueAt:
          type: string
          format: date-time
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        recurrence:
          $ref: "#/components/schemas/Recurrence"
        seriesAnchor:
          type: string
          format: date-time
          description: Gives later occurrences their day of the month and time. Absent
            means `dueAt`.
        postponedFrom:
          type: string
          format: date-time
          description: The due date that the series gave this occurrence, if it was
            postponed.
        assignees:
          type: array
          items:
            $ref: "#/components/schemas/ExportedPerson"
        tags:
          type: array
          items:
            type: string
        checklist:
          type: array
          items:
            $ref: "#/components/schemas/ExportedChecklistEntry"
        comments:
          type: array
          items:
            $ref: "#/components/schemas/ExportedComment"
        reminders:
          type: array
          x-go-type-skip-optional-pointer: true
          items:
            $ref: "#/components/schemas/ExportedReminder"
    CalendarFeed:
      type: object
      required:
        - url
      properties:
        url:
          type: string
          nullable: true
          description: Null while the feed is off. Whoever has the URL sees the user's
            dated items.
