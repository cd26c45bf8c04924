package calendarsync

import (
	"fmt"
	"strings"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/comment"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/item"
)

const (
	dayLayout  = "Mon 2 Jan 2006"
	timeLayout = dayLayout + ", 15:04"
)

// addVersionComment preserves a version of an event. headingFormat takes the provider's name.
// Both functions take target by value: adding a comment advances the item's version, and the
// caller's copy must keep the version that its fields were read at.
func (r *syncRun) addVersionComment(write *access.Write, target item.Item, headingFormat string, version calendar.Fields) error {
	var installer access.Actor
	if err := write.Tx.Raw("SELECT time_zone FROM users WHERE id = ?", write.Member.UserID).Scan(&installer.TimeZone).Error; err != nil {
		return fmt.Errorf("load time zone of user %s: %w", write.Member.UserID, err)
	}
	heading := fmt.Sprintf(headingFormat, providerNames[r.session.Kind])
	text := strings.Join([]string{heading, version.Title, formatSchedule(version.Schedule, installer.Location()), "", version.Body}, "\n")
	return comment.Add(write, &target, comment.NewConflict(api.ConflictFieldEvent, strings.TrimSpace(text)))
}

// addSystemComment adds a message, whose format takes the provider's name.
func (r *syncRun) addSystemComment(write *access.Write, target item.Item, messageFormat string) error {
	return comment.Add(write, &target, comment.Comment{Kind: api.CommentKindSystem, Text: fmt.Sprintf(messageFormat, providerNames[r.session.Kind])})
}

func formatSchedule(schedule calendar.Schedule, location *time.Location) string {
	switch {
	case !schedule.AllDay:
		return fmt.Sprintf("%s – %s (%s)", schedule.Start.In(location).Format(timeLayout), schedule.End.In(location).Format(timeLayout), location)
	case schedule.Start.Equal(schedule.End):
		return schedule.Start.Format(dayLayout)
	default:
		return schedule.Start.Format(dayLayout) + " – " + schedule.End.Format(dayLayout)
	}
}
