package search

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/searchtext"
)

// searcher runs one query.
type searcher struct {
	db     *gorm.DB
	scope  access.Scope
	query  searchtext.Query
	cursor *string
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
	query := s.db.Select("id, name, description, created_at").Where("id = ANY(?)", s.scope.ProjectIDs)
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
	var conditions []clause.Expr
	if after != nil {
		conditions = append(conditions, gorm.Expr("(items.sort_key, items.id) > (?, ?)", after.SortKey, after.ID))
	}
	query := s.selectMatches(itemSource, conditions)
	items, err := database.ScanRows(query, PageSize+1, (*item.Item).ListFields)
	if err != nil {
		return api.ItemPage{}, fmt.Errorf("search items: %w", err)
	}
	items, nextCursor := database.CutPageAt(items, PageSize, func(last item.Item) itemKey {
		return itemKey{SortKey: last.SortKey, ID: last.ID}
	})
	return api.ItemPage{Data: item.ToAPIList(items, s.scope.UserID), NextCursor: nextCursor}, nil
}

func (s searcher) findComments() (api.SearchHitPage, error) {
	after, err := database.DecodeCursor[int64](s.cursor)
	if err != nil {
		return api.SearchHitPage{}, err
	}
	conditions := []clause.Expr{gorm.Expr("comments.kind <> 'activity'")}
	if after != nil {
		conditions = append(conditions, gorm.Expr("comments.sequence_number < ?", *after))
	}
	type match struct {
		ID, ProjectID, ItemID uuid.UUID
		SequenceNumber        int64
		Title, Text           string
	}
	var matches []match
	err = s.selectMatches(commentSource, conditions).Scan(&matches).Error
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
