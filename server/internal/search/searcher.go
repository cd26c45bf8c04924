package search

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/searchtext"
	"tercet/server/internal/sqlexpr"
)

// searcher runs one query. Items and comments are read newest first within each project, so that a
// common word stops after one page per project.
type searcher struct {
	db     *gorm.DB
	userID uuid.UUID
	// projectIDs is a uuid[] value or expression.
	projectIDs any
	query      searchtext.Query
	cursor     *string
}

func (s searcher) buildMatchCondition(column string) clause.Expr {
	condition, patterns := s.query.BuildCondition(column)
	return gorm.Expr(condition, patterns...)
}

// findProjects matches in Go, since a user has few enough projects and they have no search_text.
func (s searcher) findProjects() (api.SearchHitPage, error) {
	after, err := database.DecodeCursor[database.TimeKey](s.cursor)
	if err != nil {
		return api.SearchHitPage{}, err
	}
	type project struct {
		ID                uuid.UUID
		Name, Description string
		CreatedAt         time.Time
	}
	query := s.db.Select("id, name, description, created_at").Where("id = ANY(?)", s.projectIDs)
	if after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.Time, after.ID)
	}
	var projects []project
	if err := query.Order("created_at DESC, id DESC").Find(&projects).Error; err != nil {
		return api.SearchHitPage{}, fmt.Errorf("search projects: %w", err)
	}

	projects = slices.DeleteFunc(projects, func(candidate project) bool {
		return !s.query.Matches(candidate.Name, candidate.Description)
	})
	projects, nextCursor := database.CutPageAt(projects, PageSize, func(last project) database.TimeKey {
		return database.TimeKey{Time: last.CreatedAt, ID: last.ID}
	})
	hits := optional.MapList(projects, func(found project) api.SearchHit {
		return api.SearchHit{ID: found.ID, ProjectID: found.ID, Title: found.Name, Excerpt: s.query.BuildExcerpt(found.Description)}
	})
	return api.SearchHitPage{Data: hits, NextCursor: nextCursor}, nil
}

type itemKey struct {
	SortKey int64     `json:"k"`
	ID      uuid.UUID `json:"i"`
}

func (s searcher) findItems() (api.ItemPage, error) {
	after, err := database.DecodeCursor[itemKey](s.cursor)
	if err != nil {
		return api.ItemPage{}, err
	}
	condition := sqlexpr.And(item.BuildVisibleCondition(s.userID), s.buildMatchCondition("items.search_text"))
	if after != nil {
		condition = sqlexpr.And(condition, gorm.Expr("(items.sort_key, items.id) > (?, ?)", after.SortKey, after.ID))
	}
	var items []item.Item
	err = s.db.Raw(`
		SELECT matches.* FROM unnest(?::uuid[]) AS searched (project_id), LATERAL (
			SELECT `+item.Columns+` FROM items WHERE items.project_id = searched.project_id AND ?
			ORDER BY items.sort_key, items.id LIMIT ?) AS matches
		ORDER BY matches.sort_key, matches.id LIMIT ?`,
		s.projectIDs, condition, PageSize+1, PageSize+1).Find(&items).Error
	if err != nil {
		return api.ItemPage{}, fmt.Errorf("search items: %w", err)
	}
	items, nextCursor := database.CutPageAt(items, PageSize, func(last item.Item) itemKey {
		return itemKey{SortKey: last.SortKey, ID: last.ID}
	})
	return api.ItemPage{Data: item.ToAPIList(items, s.userID), NextCursor: nextCursor}, nil
}

func (s searcher) findComments() (api.SearchHitPage, error) {
	after, err := database.DecodeCursor[int64](s.cursor)
	if err != nil {
		return api.SearchHitPage{}, err
	}
	condition := sqlexpr.And(item.BuildVisibleCondition(s.userID), s.buildMatchCondition("comments.search_text"))
	if after != nil {
		condition = sqlexpr.And(condition, gorm.Expr("comments.sequence_number < ?", *after))
	}
	type match struct {
		ID, ProjectID, ItemID uuid.UUID
		SequenceNumber        int64
		Title, Text           string
	}
	var matches []match
	err = s.db.Raw(`
		SELECT matches.* FROM unnest(?::uuid[]) AS searched (project_id), LATERAL (
			SELECT comments.id, comments.project_id, comments.item_id, comments.sequence_number, items.title, comments.text
			FROM comments JOIN items ON items.id = comments.item_id
			WHERE comments.project_id = searched.project_id AND comments.kind <> 'activity' AND ?
			ORDER BY comments.sequence_number DESC LIMIT ?) AS matches
		ORDER BY matches.sequence_number DESC LIMIT ?`,
		s.projectIDs, condition, PageSize+1, PageSize+1).Scan(&matches).Error
	if err != nil {
		return api.SearchHitPage{}, fmt.Errorf("search comments: %w", err)
	}
	matches, nextCursor := database.CutPageAt(matches, PageSize, func(last match) int64 { return last.SequenceNumber })
	hits := optional.MapList(matches, func(found match) api.SearchHit {
		return api.SearchHit{
			ID:        found.ID,
			ProjectID: found.ProjectID,
			ItemID:    &found.ItemID,
			Title:     found.Title,
			Excerpt:   s.query.BuildExcerpt(found.Text),
		}
	})
	return api.SearchHitPage{Data: hits, NextCursor: nextCursor}, nil
}
