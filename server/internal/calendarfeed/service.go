// Package calendarfeed gives each member a private iCalendar URL of a project's dated items.
package calendarfeed

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/lifecycle"
	"tercet/server/internal/platform"
)

// Service implements the feed operations.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service.
func NewService(p *platform.Platform) *Service {
	return &Service{platform: p}
}

// Get returns the actor's feed of a project, whose URL is null while it is off.
func (s *Service) Get(ctx context.Context, actor access.Actor, projectID uuid.UUID) (api.CalendarFeed, error) {
	db := s.platform.DB.WithContext(ctx)
	if _, err := access.LoadMember(db, projectID, actor.ID); err != nil {
		return api.CalendarFeed{}, err
	}
	var token string
	err := db.Raw("SELECT token FROM calendar_feeds WHERE project_id = ? AND user_id = ?", projectID, actor.ID).Scan(&token).Error
	if err != nil {
		return api.CalendarFeed{}, fmt.Errorf("load calendar feed of project %s: %w", projectID, err)
	}
	if token == "" {
		return api.CalendarFeed{URL: nullable.NewNullNullable[string]()}, nil
	}
	return api.CalendarFeed{URL: nullable.NewNullableWithValue(s.platform.Config.PublicURL + "/feeds/" + token + "/calendar.ics")}, nil
}

// Reset turns the feed on with a new token.
func (s *Service) Reset(ctx context.Context, actor access.Actor, projectID uuid.UUID) (api.CalendarFeed, error) {
	err := s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		return write.Tx.Exec(`
			INSERT INTO calendar_feeds (project_id, user_id, token) VALUES (?, ?, ?)
			ON CONFLICT (project_id, user_id) DO UPDATE SET token = excluded.token`,
			projectID, actor.ID, rand.Text()).Error
	})
	if err != nil {
		return api.CalendarFeed{}, err
	}
	return s.Get(ctx, actor, projectID)
}

// Delete turns the feed off.
func (s *Service) Delete(ctx context.Context, actor access.Actor, projectID uuid.UUID) error {
	return s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		return deleteFeed(write, actor.ID)
	})
}

// DeleteForMember voids a removed member's URL, so that it stays void if they rejoin.
func DeleteForMember(write *access.Write, removal lifecycle.MemberRemoval) error {
	return deleteFeed(write, removal.UserID)
}

func deleteFeed(write *access.Write, userID uuid.UUID) error {
	return write.Tx.Exec("DELETE FROM calendar_feeds WHERE project_id = ? AND user_id = ?", write.ProjectID, userID).Error
}
