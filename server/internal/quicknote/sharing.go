package quicknote

import (
	"crypto/rand"
	"encoding/hex"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/optional"
)

const shareTokenBytes = 32

func generateShareToken() string {
	token := make([]byte, shareTokenBytes)
	rand.Read(token)
	return hex.EncodeToString(token)
}

func getDefaultViewScope(visibility api.ProjectVisibility) api.QuickNoteViewScope {
	if visibility == api.ProjectVisibilityTransparent {
		return api.QuickNoteViewScopeProject
	}
	return api.QuickNoteViewScopeContributors
}

func validateScopes(viewScope api.QuickNoteViewScope, editScope api.QuickNoteEditScope) error {
	if editScope == api.QuickNoteEditScopeLink && viewScope != api.QuickNoteViewScopeLink {
		return apperror.InvalidField("editScope", "requires_link_view", "editScope link requires viewScope link")
	}
	return nil
}

// updateSharing applies the request's scopes, token and listed contributors, and returns the
// contributors that it skipped.
func updateSharing(write *access.Write, note quickNote, request api.UpdateQuickNoteRequest) ([]uuid.UUID, error) {
	if request.ViewScope == nil && request.EditScope == nil && request.ShareToken == nil && request.EditorIds == nil {
		return nil, nil
	}
	if err := authorizeSharing(write.Member, note, request); err != nil {
		return nil, err
	}

	viewScope := optional.GetOrDefault(request.ViewScope, note.ViewScope)
	editScope, shareToken := note.EditScope, note.ShareToken
	if note.getSharing().HasLink() && viewScope != api.QuickNoteViewScopeLink {
		// A link that was turned off must stay invalid when the note is shared again.
		shareToken = generateShareToken()
		if note.getSharing().CanVisitorEdit() {
			editScope = api.QuickNoteEditScopeListed
		}
	} else {
		shareToken = optional.GetOrDefault(request.ShareToken, shareToken)
	}
	editScope = optional.GetOrDefault(request.EditScope, editScope)
	if err := validateScopes(viewScope, editScope); err != nil {
		return nil, err
	}

	err := updateColumns(write, note.ID, map[string]any{"view_scope": viewScope, "edit_scope": editScope, "share_token": shareToken})
	if err != nil || request.EditorIds == nil {
		return nil, err
	}
	return replaceEditors(write, note, *request.EditorIds)
}

func authorizeSharing(member access.Member, note quickNote, request api.UpdateQuickNoteRequest) error {
	changesOnlyLink := request.EditScope == nil && request.EditorIds == nil &&
		optional.GetOrDefault(request.ViewScope, note.ViewScope) != api.QuickNoteViewScopeContributors
	if changesOnlyLink {
		return note.getSharing().RequireLinkControl(member)
	}
	return note.getSharing().RequireNoteOwner(member.UserID)
}
