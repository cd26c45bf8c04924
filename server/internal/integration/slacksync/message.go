package slacksync

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/slack-go/slack"
	"github.com/slack-go/slack/slackutilsx"
	"gorm.io/gorm"

	"tercet/server/internal/integration"
)

var importedSubtypes = []string{"", slack.MsgSubTypeFileShare, slack.MsgSubTypeMeMessage}

// storedMessage is a row of slack_messages.
type storedMessage struct {
	ProjectID uuid.UUID `gorm:"primaryKey"`
	ChannelID string    `gorm:"primaryKey"`
	Timestamp string    `gorm:"primaryKey;column:ts"`
	AuthorID  string
	Text      string
	// ItemID is nil before the import, and after the item is purged.
	ItemID        *uuid.UUID
	ImportedTitle string
	ImportedBody  string
}

func (storedMessage) TableName() string {
	return "slack_messages"
}

// isImportable reports whether a person posted message at the top level of its channel. A bot's
// message can lack a subtype.
func isImportable(message *slack.Msg) bool {
	isReply := message.ThreadTimestamp != "" && message.ThreadTimestamp != message.Timestamp
	return slices.Contains(importedSubtypes, message.SubType) && message.BotID == "" && !isReply
}

// storeMessage keeps the latest revision of an importable message. changedAt is the timestamp of
// the event that reported an edit, or empty. A message from before the channel was chosen is only
// updated, for the case that an earlier connection imported it.
func storeMessage(db *gorm.DB, owner integration.Integration, message *slack.Msg, changedAt string) error {
	postedAt, err := parseTimestamp(message.Timestamp)
	if err != nil {
		return err
	}
	if changedAt == "" && message.Edited != nil {
		changedAt = message.Edited.Timestamp
	}
	statement := `
		INSERT INTO slack_messages (project_id, channel_id, ts, author_id, text, revision)
		VALUES (@project, @channel, @ts, @author, @text, @revision ::numeric)
		ON CONFLICT (project_id, channel_id, ts) DO UPDATE SET text = excluded.text, revision = excluded.revision
		WHERE slack_messages.revision < excluded.revision`
	if postedAt.Before(owner.ConfiguredAt) {
		statement = `
			UPDATE slack_messages SET text = @text, revision = @revision ::numeric
			WHERE project_id = @project AND channel_id = @channel AND ts = @ts AND revision < @revision ::numeric`
	}
	err = db.Exec(statement, map[string]any{
		"project": owner.ProjectID, "channel": owner.TargetID, "ts": message.Timestamp,
		"author": message.User, "text": buildSourceText(message), "revision": cmp.Or(changedAt, message.Timestamp),
	}).Error
	if err != nil {
		return fmt.Errorf("store Slack message %s: %w", message.Timestamp, err)
	}
	return nil
}

// buildSourceText returns the message's markup, followed by a line for each of its files.
func buildSourceText(message *slack.Msg) string {
	lines := []string{message.Text}
	for index := range message.Files {
		lines = append(lines, slackutilsx.EscapeMessage(message.Files[index].Name))
	}
	return strings.TrimSpace(strings.ReplaceAll(strings.Join(lines, "\n"), "\x00", ""))
}

// parseTimestamp reads "<seconds>.<six digits>", which a float cannot hold exactly.
func parseTimestamp(timestamp string) (time.Time, error) {
	microseconds, err := strconv.ParseInt(strings.Replace(timestamp, ".", "", 1), 10, 64)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse Slack timestamp %q: %w", timestamp, err)
	}
	return time.UnixMicro(microseconds).UTC(), nil
}

// FormatTimestamp returns instant in the form of a message's ts.
func FormatTimestamp(instant time.Time) string {
	return fmt.Sprintf("%d.%06d", instant.Unix(), instant.Nanosecond()/int(time.Microsecond))
}
