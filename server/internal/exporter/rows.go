package exporter

import (
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/comment"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/reminder"
)

const (
	itemBatchSize      = 500
	quickNoteBatchSize = 20
)

// visitItems calls visit for each visible item, newest first.
func (e *Export) visitItems(visit func(api.ExportedItem) error) error {
	var last *item.Item
	for {
		query := e.db.Select(item.Columns).Where("items.deleted_at IS NULL").Where(e.member.VisibleItems())
		if last != nil {
			query = query.Where("(items.sort_key, items.id) > (?, ?)", last.SortKey, last.ID)
		}
		var items []item.Item
		if err := query.Order("items.sort_key, items.id").Limit(itemBatchSize).Find(&items).Error; err != nil {
			return fmt.Errorf("load items for export: %w", err)
		}
		if len(items) == 0 {
			return nil
		}
		itemIDs := optional.MapList(items, func(row item.Item) uuid.UUID { return row.ID })
		remindersByItemID, err := reminder.Export(e.db, e.member.UserID, itemIDs)
		if err != nil {
			return err
		}
		commentsByItemID, err := e.loadComments(itemIDs)
		if err != nil {
			return err
		}
		for index := range items {
			last = &items[index]
			if err := visit(e.convertItem(last, commentsByItemID[last.ID], remindersByItemID[last.ID])); err != nil {
				return err
			}
		}
	}
}

func (e *Export) loadComments(itemIDs database.UUIDArray) (map[uuid.UUID][]api.ExportedComment, error) {
	var comments []comment.Comment
	err := comment.Query(e.db).
		Where("comments.item_id = ANY(?) AND comments.kind <> ?", itemIDs, api.CommentKindActivity).
		Order("comments.sequence_number").Find(&comments).Error
	if err != nil {
		return nil, fmt.Errorf("load comments for export: %w", err)
	}
	commentsByItemID := map[uuid.UUID][]api.ExportedComment{}
	for _, row := range comments {
		exported := api.ExportedComment{AuthorName: row.AuthorName, Text: row.Text, CreatedAt: &row.CreatedAt}
		commentsByItemID[row.ItemID] = append(commentsByItemID[row.ItemID], exported)
	}
	return commentsByItemID, nil
}

func (e *Export) convertItem(row *item.Item, comments []api.ExportedComment, reminders []api.ExportedReminder) api.ExportedItem {
	exported := api.ExportedItem{
		Type:      row.Type,
		Title:     row.Title,
		Body:      row.Body,
		IsDone:    row.IsDoneFor(e.member.UserID),
		DueAt:     row.DueAt,
		StartAt:   row.StartAt,
		EndAt:     row.EndAt,
		AllDay:    row.AllDay,
		Assignees: lookUpAll(e.peopleByID, row.AssigneeIDs),
		Tags:      lookUpAll(e.tagNamesByID, row.TagIDs),
		Comments:  optional.ToList(comments),
		Reminders: reminders,
		Checklist: optional.MapList(row.Checklist, func(entry api.ChecklistEntry) api.ExportedChecklistEntry {
			return api.ExportedChecklistEntry{Text: entry.Text, Done: entry.Done}
		}),
	}
	if exported.IsDone {
		exported.DoneAt = row.ActionedAt
	}
	// A file does not link occurrences, so an earlier one with a rule would start a second series.
	if row.Recurrence != nil && row.NextOccurrenceID == nil {
		exported.Recurrence = optional.FromNullable(row.ToAPI(e.member.UserID).Recurrence)
		exported.SeriesAnchor, exported.PostponedFrom = &row.Recurrence.Anchor, row.Recurrence.PostponedFrom
	}
	return exported
}

// visitQuickNotes calls visit for each quick note that the member can view.
func (e *Export) visitQuickNotes(visit func(api.ExportedQuickNote) error) error {
	var afterID uuid.UUID
	for {
		var notes []struct {
			ID                 uuid.UUID
			Title, ContentHTML string
			TagIDs             database.UUIDArray `gorm:"column:tag_ids"`
		}
		err := e.db.Table("quick_notes").
			Select("id, title, content_html, ARRAY(SELECT tag_id FROM quick_note_tags WHERE note_id = quick_notes.id) AS tag_ids").
			Where("project_id = ? AND id > ?", e.member.ProjectID, afterID).Where(access.BuildVisibleNotesCondition(e.member.UserID)).
			Order("id").Limit(quickNoteBatchSize).Find(&notes).Error
		if err != nil {
			return fmt.Errorf("load quick notes for export: %w", err)
		}
		if len(notes) == 0 {
			return nil
		}
		for _, note := range notes {
			afterID = note.ID
			exported := api.ExportedQuickNote{Title: note.Title, ContentHTML: note.ContentHTML, Tags: lookUpAll(e.tagNamesByID, note.TagIDs)}
			if err := visit(exported); err != nil {
				return err
			}
		}
	}
}
