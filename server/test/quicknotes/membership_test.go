package quicknotes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/server/internal/api"
	"tercet/server/test/testserver"
)

func TestFormerMembersProjectAndLinkNotesPassToProjectOwner(t *testing.T) {
	f := newFixture(t)
	notes := []api.QuickNote{f.createNote(t, "project", "owner"), f.createNote(t, "link", "owner")}

	f.author.RemoveMember(t, f.project, f.author)

	for _, note := range notes {
		assert.Equal(t, f.projectOwner.ID, f.member.GetQuickNote(t, note).OwnerID)
	}
}

func TestFormerMembersContributorsNotePassesToListedContributor(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "contributors", "owner")

	f.projectOwner.RemoveMember(t, f.project, f.author)

	transferred := f.listed.GetQuickNote(t, note)
	assert.Equal(t, f.listed.ID, transferred.OwnerID)
	assert.Empty(t, transferred.EditorIds)
	assert.NotEqual(t, note.ShareToken, transferred.ShareToken)
}

func TestFormerMembersUnlistedNoteIsHiddenUntilTheyRejoin(t *testing.T) {
	f := newFixture(t)
	note := f.author.CreateQuickNote(t, f.project, JSON{"viewScope": "contributors"})

	f.projectOwner.RemoveMember(t, f.project, f.author)
	assert.Empty(t, f.projectOwner.ListQuickNotes(t, f.project))
	f.author.Send(t, http.MethodGet, testserver.GetQuickNotePath(note), nil).RequireProblem(t, http.StatusNotFound, "not_found")

	f.projectOwner.AddMember(t, f.project, f.author)
	assert.Equal(t, f.author.ID, f.author.GetQuickNote(t, note).OwnerID)
}

func TestAccountDeletionDeletesOnlyNotesThatNobodyElseCouldSee(t *testing.T) {
	f := newFixture(t)
	f.author.CreateQuickNote(t, f.project, JSON{"viewScope": "contributors"})
	shared := f.createNote(t, "project", "owner")

	f.author.Send(t, http.MethodDelete, "/me", nil).RequireSuccess(t)

	assert.EqualValues(t, 1, f.server.CountRows(t, "quick_notes"))
	assert.Equal(t, "Former member", f.member.GetQuickNote(t, shared).UpdatedBy.DisplayName)
}

func TestRemovedContributorIsNotListedAfterRejoining(t *testing.T) {
	f := newFixture(t)
	f.createNote(t, "contributors", "listed")

	f.projectOwner.RemoveMember(t, f.project, f.listed)
	f.projectOwner.AddMember(t, f.project, f.listed)

	assert.Empty(t, f.listed.ListQuickNotes(t, f.project))
}

func TestRemovalKeepsLinksByDefault(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "owner")

	f.projectOwner.RemoveMember(t, f.project, f.listed)

	assert.Equal(t, http.StatusOK, f.getLinkStatus(t, note))
}

func TestRemovalResetsLinksWhenAsked(t *testing.T) {
	f := newFixture(t)
	note := f.createNote(t, "link", "owner")

	f.projectOwner.Send(t, http.MethodDelete, testserver.GetMemberPath(f.project, f.member)+"?resetNoteLinks=true", nil).RequireSuccess(t)

	assert.Equal(t, http.StatusNotFound, f.getLinkStatus(t, note))
}

func (f fixture) previewAuthorRemoval(t *testing.T, viewer *testserver.Client) api.RemovalPreview {
	t.Helper()
	path := testserver.GetMemberPath(f.project, f.author) + "/removal-preview"
	return testserver.SendRequest[api.RemovalPreview](t, viewer, http.MethodGet, path, nil)
}

func TestRemovalPreviewCountsTransferredNotesAndLinks(t *testing.T) {
	f := newFixture(t)
	f.createNote(t, "link", "owner")
	f.createNote(t, "contributors", "owner")
	f.author.CreateQuickNote(t, f.project, JSON{"viewScope": "contributors"})

	preview := f.previewAuthorRemoval(t, f.author)

	assert.Equal(t, api.RemovalPreview{OwnedNoteCount: 2, NoteLinkCount: 1}, preview)
}

func TestRemovalPreviewOmitsNotesThatProjectOwnerCannotView(t *testing.T) {
	f := newFixture(t)
	f.createNote(t, "project", "owner")
	f.createNote(t, "contributors", "owner")

	preview := f.previewAuthorRemoval(t, f.projectOwner)

	assert.Equal(t, api.RemovalPreview{OwnedNoteCount: 1}, preview)
}
