paths:
  /projects/{id}/invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listProjectInvitations
      summary: List a project's pending invitations, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createInvitation
      summary: Invite one person (owner only)
      description: >-
        An email that is already invited answers with its pending invitation, and gets no second
        mail. Errors: 409 `already_member`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateInvitationRequest' }
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Problem' }
  /projects/{id}/invitations/batch:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createInvitations
      summary: Invite several people at once (owner only)
      description: >-
        An invalid address refuses the whole request, with a field error such as `emails.2`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateInvitationsRequest' }
      responses:
        '201':
          description: The invitations, and the emails that needed none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationBatch' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations to the user's email, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation (owner only)
      responses:
        '204':
          description: The invitation is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptInvitation
      summary: Accept an invitation (invitee only)
      responses:
        '200':
          description: The joined project.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Project' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/decline:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: declineInvitation
      summary: Decline an invitation (invitee only)
      responses:
        '204':
          description: The invitation is declined.
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}/resend:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resendInvitation
      summary: Mail an invitation again (owner only)
      description: >-
        Errors: 429 `rate_limited`.
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Invitation:
      type: object
      required: [id, projectId, projectName, email, inviter, createdAt, sentAt]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        projectName: { type: string }
        email: { type: string }
        inviter: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time, description: When its mail was last queued. }
    InvitationList:
      type: object
      required: [data, nextCursor]
      properties:
        data: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string, nullable: true }
    CreateInvitationRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    CreateInvitationsRequest:
      type: object
      required: [emails]
      properties:
        emails:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/EmailAddress' }
    InvitationBatch:
      type: object
      required: [invitations, memberEmails]
      properties:
        invitations:
          type: array
          description: The pending invitation of each email, whether new or not.
          items: { $ref: '#/components/schemas/Invitation' }
        memberEmails:
          type: array
          description: The emails that already belong to members.
          items: { type: string }
