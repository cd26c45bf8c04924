package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListProjectInvitations returns a page of a project's pending invitations.
func (s *Server) ListProjectInvitations(ctx context.Context, request api.ListProjectInvitationsRequestObject) (api.ListProjectInvitationsResponseObject, error) {
	page, err := s.Invitations.ListForProject(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListProjectInvitations200JSONResponse(page), err
}

// ListInvitations returns a page of the invitations to the user's email.
func (s *Server) ListInvitations(ctx context.Context, request api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	page, err := s.Invitations.ListReceived(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListInvitations200JSONResponse(page), err
}

// CreateInvitation invites one person.
func (s *Server) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	created, err := s.Invitations.Invite(ctx, getActor(ctx), request.ID, request.Body.Email)
	return api.CreateInvitation201JSONResponse(created), err
}

// CreateInvitations invites several people.
func (s *Server) CreateInvitations(ctx context.Context, request api.CreateInvitationsRequestObject) (api.CreateInvitationsResponseObject, error) {
	batch, err := s.Invitations.InviteAll(ctx, getActor(ctx), request.ID, request.Body.Emails)
	return api.CreateInvitations201JSONResponse(batch), err
}

// ResendInvitation mails an invitation again.
func (s *Server) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	resent, err := s.Invitations.Resend(ctx, getActor(ctx), request.ID)
	return api.ResendInvitation200JSONResponse(resent), err
}

// RevokeInvitation withdraws an invitation.
func (s *Server) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	return api.RevokeInvitation204Response{}, s.Invitations.Revoke(ctx, getActor(ctx), request.ID)
}

// AcceptInvitation makes the user a contributor.
func (s *Server) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	joined, err := s.Invitations.Accept(ctx, getActor(ctx), request.ID)
	return api.AcceptInvitation200JSONResponse(joined), err
}

// DeclineInvitation refuses an invitation.
func (s *Server) DeclineInvitation(ctx context.Context, request api.DeclineInvitationRequestObject) (api.DeclineInvitationResponseObject, error) {
	return api.DeclineInvitation204Response{}, s.Invitations.Decline(ctx, getActor(ctx), request.ID)
}
