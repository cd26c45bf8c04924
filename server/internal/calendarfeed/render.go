package calendarfeed

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/item"
	"tercet/server/internal/ratelimit"
)

const (
	historyDuration = 90 * 24 * time.Hour
	maxEntryCount   = 5_000
)

var (
	tokenPattern = regexp.MustCompile(`^[A-Z2-7]{26,64}$`)
	fetchLimit   = ratelimit.Limit{Name: "calendar_feed_fetches", MaxCount: 120, Window: time.Hour}
	// The serializer escapes a line feed but not a carriage return, which would start a new property.
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// Render returns the iCalendar text of the feed with this token: the events, and the open tasks and
// notes with a due date, that its owner sees now.
func (s *Service) Render(ctx context.Context, token string) (string, error) {
	if !tokenPattern.MatchString(token) {
		return "", apperror.NotFound("calendar feed")
	}
	db, now := s.platform.DB.WithContext(ctx), s.platform.Clock.Now()
	var feed struct {
		ProjectID, UserID uuid.UUID
		ProjectName       string
	}
	err := db.Raw(`
		SELECT project_id, user_id, projects.name AS project_name
		FROM calendar_feeds JOIN projects ON projects.id = project_id WHERE token = ?`, token).Take(&feed).Error
	if err != nil {
		return "", fmt.Errorf("load calendar feed: %w", err)
	}
	member, err := access.LoadMember(db, feed.ProjectID, feed.UserID)
	if err != nil {
		return "", err
	}
	if err := fetchLimit.Consume(db, now, feed.ProjectID.String()+feed.UserID.String()); err != nil {
		return "", err
	}

	var items []item.Item
	err = db.Select(item.Columns).Where("items.deleted_at IS NULL").Where(member.VisibleItems()).
		Where("coalesce(items.end_at, items.due_at) >= ?", now.Add(-historyDuration)).
		Where("items.type = 'event' OR NOT (items.is_done OR ? = ANY(items.read_by_ids))", feed.UserID).
		Order("items.sort_at, items.id").Limit(maxEntryCount).Find(&items).Error
	if err != nil {
		return "", fmt.Errorf("load items of calendar feed: %w", err)
	}

	calendar := ics.NewCalendarFor("Tercet")
	calendar.SetMethod(ics.MethodPublish)
	calendar.SetName(newlineReplacer.Replace(feed.ProjectName))
	calendar.SetXPublishedTTL("PT1H")
	for index := range items {
		addEvent(calendar, &items[index])
	}
	return calendar.Serialize(ics.WithNewLineWindows), nil
}

// addEvent adds a task or note as an event too, since most calendars ignore a feed's to-dos.
func addEvent(calendar *ics.Calendar, source *item.Item) {
	event := calendar.AddEvent(source.ID.String())
	event.SetDtStampTime(source.UpdatedAt)
	event.SetSummary(newlineReplacer.Replace(source.Title))
	if source.Body != "" {
		event.SetDescription(newlineReplacer.Replace(source.Body))
	}
	if source.StartAt == nil {
		event.SetTimeTransparency(ics.TransparencyTransparent)
	}

	start := *source.Date()
	end := *cmp.Or(source.EndAt, &start)
	if source.AllDay {
		event.SetAllDayStartAt(start)
		event.SetAllDayEndAt(end.AddDate(0, 0, 1)) // iCalendar's end is exclusive.
		return
	}
	event.SetStartAt(start)
	if end.After(start) {
		event.SetEndAt(end)
	}
}
