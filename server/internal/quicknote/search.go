package quicknote

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
	"tercet/server/internal/search"
	"tercet/server/internal/searchtext"
)

// Search returns a page of the matching notes that the actor can view, in one project or in all.
func (s *Service) Search(ctx context.Context, actor access.Actor, query searchtext.Query, projectID *uuid.UUID, cursor *string) (api.SearchHitPage, error) {
	condition, patterns := query.BuildCondition("search_text")
	matches := s.platform.DB.WithContext(ctx).Select("id, project_id, title, content_html, updated_at").Where(condition, patterns...)
	if projectID != nil {
		matches = matches.Where("project_id = ?", projectID)
	}
	notes, err := listVisibleNotes(matches, actor.ID, cursor, search.PageSize+1)
	if err != nil {
		return api.SearchHitPage{}, err
	}

	notes, nextCursor := database.CutPageAt(notes, search.PageSize, quickNote.getPageKey)
	hits := optional.MapList(notes, func(note quickNote) api.SearchHit {
		excerpt := query.BuildExcerpt(findMatchingLine(extractText(note.ContentHTML), query))
		return api.SearchHit{ID: note.ID, ProjectID: note.ProjectID, Title: note.Title, Excerpt: excerpt}
	})
	return api.SearchHitPage{Data: hits, NextCursor: nextCursor}, nil
}

// findMatchingLine returns the first line of text with a word of query, or all of text. Building an
// excerpt normalizes its input repeatedly, which is too slow for a whole note.
func findMatchingLine(text string, query searchtext.Query) string {
	for line := range strings.Lines(text) {
		normalized := searchtext.Normalize(line)
		if slices.ContainsFunc(query, func(word string) bool { return strings.Contains(normalized, word) }) {
			return line
		}
	}
	return text
}
