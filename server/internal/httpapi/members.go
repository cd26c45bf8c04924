package httpapi

import (
	"context"

	"tercet/server/internal/api"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/optional"
)

// ListMembers returns a page of a project's members.
func (s *Server) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	page, err := s.Members.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListMembers200JSONResponse(page), err
}

// UpdateMember changes a member's permissions, or transfers the project to them.
func (s *Server) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	updated, err := s.Members.Update(ctx, getActor(ctx), request.ID, request.UserID, *request.Body)
	return api.UpdateMember200JSONResponse(updated), err
}

// GetRemovalPreview counts what removing a member affects.
func (s *Server) GetRemovalPreview(ctx context.Context, request api.GetRemovalPreviewRequestObject) (api.GetRemovalPreviewResponseObject, error) {
	preview, err := s.Members.PreviewRemoval(ctx, getActor(ctx), request.ID, request.UserID)
	return api.GetRemovalPreview200JSONResponse(preview), err
}

// RemoveMember removes a contributor from a project.
func (s *Server) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	removal := lifecycle.MemberRemoval{UserID: request.UserID, ResetNoteLinks: optional.Get(request.Params.ResetNoteLinks)}
	return api.RemoveMember204Response{}, s.Members.Remove(ctx, getActor(ctx), request.ID, removal)
}
