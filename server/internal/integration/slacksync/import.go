package slacksync

import (
	"context"
	"fmt"
	"time"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
)

const eventDuration = time.Hour

// listPendingMessages returns the new and the edited messages, oldest first. An edit waits while its
// item is deleted or hidden from the installer.
func (r *syncRun) listPendingMessages(ctx context.Context) (messages []storedMessage, err error) {
	err = r.session.Transact(ctx, func(tx *database.Tx, installer access.Member) error {
		return tx.Where("project_id = ? AND channel_id = ? AND text <> imported_text", r.session.ProjectID, r.session.TargetID).
			Where("imported_title = '' OR EXISTS (SELECT FROM items WHERE items.id = item_id AND deleted_at IS NULL AND ?)", installer.VisibleItem()).
			Order("ts").Find(&messages).Error
	})
	if err != nil {
		return nil, fmt.Errorf("list pending Slack messages: %w", err)
	}
	return messages, nil
}

func (r *syncRun) importMessage(ctx context.Context, message storedMessage) error {
	text, err := renderMarkup(ctx, message.Text, r.names.resolve)
	if err != nil {
		return err
	}
	authorName, err := r.names.resolve(ctx, userPrefix+message.AuthorID)
	if err != nil {
		return err
	}
	title, body := buildItemText(text, authorName)

	return r.session.Write(ctx, func(write *access.Write) error {
		saveItem := r.updateItem
		if message.ItemID == nil {
			saveItem = r.createItem
		}
		saved, err := saveItem(write, message, title, body)
		if err != nil {
			return err
		}
		err = write.Tx.Model(&message).Updates(map[string]any{
			"item_id": saved.ID, "imported_text": message.Text, "imported_title": title, "imported_body": body,
		}).Error
		if err != nil {
			return fmt.Errorf("link Slack message %s: %w", message.Timestamp, err)
		}
		return r.session.AddExternalRefs(write, saved.ID)
	})
}

func (r *syncRun) createItem(write *access.Write, message storedMessage, title, body string) (*item.Item, error) {
	draft := item.Draft{Type: *r.session.ItemType, Title: title, Body: body}
	if draft.Type == api.ItemTypeEvent {
		postedAt, err := parseTimestamp(message.Timestamp)
		if err != nil {
			return nil, err
		}
		draft.Schedule = item.Schedule{StartAt: &postedAt, EndAt: new(postedAt.Add(eventDuration))}
	}
	created, _, err := r.items.Create(write, draft, item.Origin{IntegrationID: r.session.ID})
	return created, err
}

// updateItem writes only the fields that changed in Slack. With the base values, a text that was
// also edited in the app is saved as a comment.
func (r *syncRun) updateItem(write *access.Write, message storedMessage, title, body string) (*item.Item, error) {
	target, err := item.LoadForWrite(write, *message.ItemID)
	if err != nil {
		return nil, err
	}
	var request api.UpdateItemRequest
	if title != message.ImportedTitle {
		request.Title, request.BaseTitle = &title, &message.ImportedTitle
	}
	if body != message.ImportedBody {
		request.Body, request.BaseBody = &body, &message.ImportedBody
	}
	_, err = r.items.Update(write, target, request, item.Origin{IntegrationID: r.session.ID})
	return target, err
}
