package slacksync

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/slack-go/slack"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
	"tercet/server/internal/validation"
)

const (
	maxReplyLength = 4000
	// A reply carries its ID in its metadata, since chat.postMessage has no idempotency key.
	replyEventType = "tercet_item_edited"
	replyIDKey     = "reply_id"
)

type pendingReply struct {
	ID              uuid.UUID
	ThreadTimestamp string
	Text            string
	AttemptedAt     *time.Time
	// IsObsolete means that the message is deleted, or that the installer no longer sees the item.
	IsObsolete bool
}

// enqueueReply is an item.Listener. It records an edit of an item that came from a connected
// channel, unless that channel's own sync made it.
func enqueueReply(write *access.Write, change item.Change) error {
	if change.Before == nil || (change.Before.Title == change.After.Title && change.Before.Body == change.After.Body) {
		return nil
	}
	var editorNames []string
	err := write.Tx.Raw(`
		SELECT display_name FROM users WHERE id = ? AND EXISTS (
			SELECT FROM slack_messages JOIN integrations USING (project_id)
			WHERE item_id = ? AND kind = 'slack' AND target_id = channel_id AND integrations.id <> ?)`,
		write.Member.UserID, change.After.ID, change.Origin.IntegrationID).Scan(&editorNames).Error
	if err != nil || len(editorNames) == 0 {
		return err
	}
	err = write.Tx.Exec("INSERT INTO slack_replies (id, item_id, text) VALUES (gen_random_uuid(), ?, ?)",
		change.After.ID, describeEdit(editorNames[0], change)).Error
	if err != nil {
		return fmt.Errorf("enqueue Slack reply: %w", err)
	}
	return integration.RequestProjectSync(write, api.IntegrationProviderSlack)
}

func describeEdit(editorName string, change item.Change) string {
	lines := []string{editorName + " edited this in Tercet."}
	if change.Before.Title != change.After.Title {
		lines = append(lines, "Title: "+change.After.Title)
	}
	if change.Before.Body != change.After.Body {
		lines = append(lines, "Details: "+cmp.Or(change.After.Body, "(removed)"))
	}
	return validation.TruncateText(strings.Join(lines, "\n"), maxReplyLength)
}

// postReplies stops at the first failure, which keeps each thread in the order of its edits.
func (r *syncRun) postReplies(ctx context.Context) error {
	for {
		reply, err := r.loadNextReply(ctx)
		if err != nil || reply == nil {
			return err
		}
		if !reply.IsObsolete {
			err = r.postReply(ctx, reply)
		}
		if errors.Is(err, provider.ErrRejected) {
			r.platform.Logger.Warn("Slack rejected a reply", "integration", r.session.ID, "error", err)
		} else if err != nil {
			return err
		}
		if err := r.platform.DB.WithContext(ctx).Exec("DELETE FROM slack_replies WHERE id = ?", reply.ID).Error; err != nil {
			return fmt.Errorf("delete Slack reply %s: %w", reply.ID, err)
		}
	}
}

func (r *syncRun) loadNextReply(ctx context.Context) (*pendingReply, error) {
	var replies []pendingReply
	err := r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return tx.Raw(`
			SELECT slack_replies.id, ts AS thread_timestamp, slack_replies.text, attempted_at,
				is_deleted OR items.deleted_at IS NOT NULL OR NOT (?) AS is_obsolete
			FROM slack_replies JOIN slack_messages USING (item_id) JOIN items ON items.id = item_id
			WHERE slack_messages.project_id = ? AND channel_id = ?
			ORDER BY slack_replies.sequence_number LIMIT 1`,
			installer.VisibleItem(), r.session.ProjectID, r.session.TargetID).Scan(&replies).Error
	})
	if err != nil || len(replies) == 0 {
		return nil, err
	}
	return &replies[0], nil
}

func (r *syncRun) postReply(ctx context.Context, reply *pendingReply) error {
	if reply.AttemptedAt != nil {
		if isPosted, err := r.isReplyPosted(ctx, reply); err != nil || isPosted {
			return err
		}
	}
	if err := r.saveAttemptTime(ctx, reply, new(r.platform.Clock.Now())); err != nil {
		return err
	}
	_, _, err := r.client.PostMessageContext(ctx, r.session.TargetID,
		slack.MsgOptionTS(reply.ThreadTimestamp),
		slack.MsgOptionText(reply.Text, true),
		slack.MsgOptionDisableMarkdown(),
		slack.MsgOptionParse(false),
		slack.MsgOptionDisableLinkUnfurl(),
		slack.MsgOptionMetadata(slack.SlackMetadata{EventType: replyEventType, EventPayload: map[string]any{replyIDKey: reply.ID.String()}}),
	)
	if err = classifyError(err); provider.IsIntegrationWide(err) {
		// A refusal posted nothing, so the retry needs no rate-limited read of the thread.
		return errors.Join(err, r.saveAttemptTime(ctx, reply, nil))
	}
	return err
}

func (r *syncRun) saveAttemptTime(ctx context.Context, reply *pendingReply, attemptedAt *time.Time) error {
	return r.platform.DB.WithContext(ctx).Exec("UPDATE slack_replies SET attempted_at = ? WHERE id = ?", attemptedAt, reply.ID).Error
}

// isReplyPosted looks for the reply among the thread's messages from around its last attempt.
func (r *syncRun) isReplyPosted(ctx context.Context, reply *pendingReply) (bool, error) {
	messages, _, _, err := r.client.GetConversationRepliesContext(ctx, &slack.GetConversationRepliesParameters{
		ChannelID:          r.session.TargetID,
		Timestamp:          reply.ThreadTimestamp,
		Oldest:             FormatTimestamp(reply.AttemptedAt.Add(-maxClockSkew)),
		Limit:              pageSize,
		IncludeAllMetadata: true,
	})
	return slices.ContainsFunc(messages, func(message slack.Message) bool {
		return message.Metadata.EventPayload[replyIDKey] == reply.ID.String()
	}), classifyError(err)
}
