package slacksync

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/slack-go/slack"

	"tercet/server/internal/access"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
)

const (
	// HistoryScanInterval is the time between two scans for messages whose events never arrived.
	HistoryScanInterval = 15 * time.Minute
	// historyPageInterval is Slack's limit for apps outside its Marketplace.
	historyPageInterval = time.Minute
	// maxClockSkew is the assumed difference between our clock and Slack's.
	maxClockSkew = time.Minute
)

// historyCursor pages by timestamps, because Slack's page cursors expire. Pages are newest first.
type historyCursor struct {
	// Oldest is the timestamp up to which every message is stored.
	Oldest string `json:"oldest"`
	// During a scan, Newest and Latest are the timestamps of the first and last message that it read.
	Newest        string    `json:"newest,omitempty"`
	Latest        string    `json:"latest,omitempty"`
	NextRequestAt time.Time `json:"nextRequestAt"`
}

func (c historyCursor) advance(page *slack.GetConversationHistoryResponse, now time.Time) historyCursor {
	if len(page.Messages) > 0 {
		c.Newest, c.Latest = cmp.Or(c.Newest, page.Messages[0].Timestamp), page.Messages[len(page.Messages)-1].Timestamp
	}
	if !page.HasMore {
		return historyCursor{Oldest: cmp.Or(c.Newest, c.Oldest), NextRequestAt: now.Add(HistoryScanInterval)}
	}
	c.NextRequestAt = now.Add(historyPageInterval)
	return c
}

// recoverHistory stores one page of history, if one is due. A rate limit only postpones the page.
func (r *syncRun) recoverHistory(ctx context.Context) error {
	cursor := historyCursor{Oldest: FormatTimestamp(r.session.ConfiguredAt.Add(-time.Microsecond))}
	if err := json.Unmarshal([]byte(cmp.Or(r.session.SyncCursor, "{}")), &cursor); err != nil {
		return fmt.Errorf("decode history cursor: %w", err)
	}
	now := r.platform.Clock.Now()
	if now.Before(cursor.NextRequestAt) {
		return integration.RequestSync(r.platform.DB.WithContext(ctx), r.session.ID, cursor.NextRequestAt)
	}

	page, err := r.client.GetConversationHistoryContext(ctx, &slack.GetConversationHistoryParameters{
		ChannelID: r.session.TargetID,
		Oldest:    cursor.Oldest,
		Latest:    cmp.Or(cursor.Latest, FormatTimestamp(now.Add(maxClockSkew))),
		Limit:     pageSize,
	})
	err = classifyError(err)
	if rateLimit, isRateLimit := errors.AsType[*provider.RateLimitError](err); isRateLimit {
		cursor.NextRequestAt = now.Add(max(rateLimit.RetryAfter, historyPageInterval))
		return r.storeHistoryPage(ctx, nil, cursor)
	}
	if err != nil {
		return err
	}
	return r.storeHistoryPage(ctx, page.Messages, cursor.advance(page, now))
}

func (r *syncRun) storeHistoryPage(ctx context.Context, messages []slack.Message, cursor historyCursor) error {
	encodedCursor, err := json.Marshal(cursor)
	if err != nil {
		return err
	}
	return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		for index := range messages {
			if message := &messages[index].Msg; isImportable(message) {
				if err := storeMessage(tx.DB, r.session.Integration, message, ""); err != nil {
					return err
				}
			}
		}
		if err := r.session.SaveCursor(tx, string(encodedCursor)); err != nil {
			return err
		}
		return integration.RequestSync(tx.DB, r.session.ID, cursor.NextRequestAt)
	})
}
