// Package item implements tasks, events and notes: their rules, writes and lists.
package item

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/optional"
	"tercet/server/internal/recurrence"
)

// Limits of an item's text, in code points.
const (
	MaxTitleLength = 200
	MaxBodyLength  = 20000
)

// Columns selects the readable fields of Item. "items.*" would also transfer search_text.
const Columns = `items.id, items.project_id, items.version, items.type, items.title, items.body,
	items.is_done, items.due_at, items.start_at, items.end_at, items.all_day, items.pinned,
	items.sort_key, items.assignee_ids, items.tag_ids, items.read_by_ids, items.checklist,
	items.recurrence, items.next_occurrence_id, items.next_occurrence_version, items.comment_count,
	items.attachment_count, nullif(items.external_refs, '[]') AS external_refs, items.created_by, items.created_at,
	items.updated_at, items.content_updated_at, items.actioned_at, items.deleted_at,
	items.is_retracted`

// ListFields returns the scan destinations of Columns, in the same order.
func (i *Item) ListFields() []any {
	return []any{
		&i.ID, &i.ProjectID, &i.Version, &i.Type, &i.Title, &i.Body,
		&i.IsDone, &i.DueAt, &i.StartAt, &i.EndAt, &i.AllDay, &i.Pinned,
		&i.SortKey, &i.AssigneeIDs, &i.TagIDs, &i.ReadByIDs, database.NewJSONScanner(&i.Checklist),
		database.NewJSONScanner(&i.Recurrence), &i.NextOccurrenceID, &i.NextOccurrenceVersion, &i.CommentCount,
		&i.AttachmentCount, database.NewJSONScanner(&i.ExternalRefs), &i.CreatedBy, &i.CreatedAt,
		&i.UpdatedAt, &i.ContentUpdatedAt, &i.ActionedAt, &i.DeletedAt,
		&i.IsRetracted,
	}
}

// Item is a row of the items table.
type Item struct {
	ID        uuid.UUID
	ProjectID uuid.UUID
	// Version is the project version of the item's last change.
	Version    int64
	Type       api.ItemType
	Title      string
	Body       string
	SearchText string `gorm:"->:false;<-"`
	// IsDone means completed or, for a note, read by all of its assignees.
	IsDone bool
	Schedule
	Pinned                bool
	SortKey               int64
	AssigneeIDs           database.UUIDArray   `gorm:"column:assignee_ids"`
	TagIDs                database.UUIDArray   `gorm:"column:tag_ids"`
	ReadByIDs             database.UUIDArray   `gorm:"column:read_by_ids"`
	Checklist             []api.ChecklistEntry `gorm:"serializer:json"`
	Recurrence            *recurrence.Rule     `gorm:"serializer:json"`
	NextOccurrenceID      *uuid.UUID
	NextOccurrenceVersion *int64
	CommentCount          int
	AttachmentCount       int
	// ExternalRefs is written by the integrations.
	ExternalRefs []api.ExternalRef `gorm:"->;serializer:json"`
	CreatedBy    uuid.UUID
	CreatedAt    time.Time `gorm:"autoCreateTime:false"`
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
	// ContentUpdatedAt is the last change to the title, body, start, end or all-day flag.
	ContentUpdatedAt time.Time
	ActionedAt       *time.Time
	DeletedAt        *time.Time
	IsRetracted      bool
}

// ListParticipantIDs returns the creator and the assignees, each once.
func (i *Item) ListParticipantIDs() []uuid.UUID {
	return addIDs(i.AssigneeIDs, i.CreatedBy)
}

var (
	toNullableID         = optional.NewNullableConverter[uuid.UUID]()
	toNullableRecurrence = optional.NewNullableConverter[api.Recurrence]()
)

// ToAPI returns the item with the status that viewerID sees.
func (i *Item) ToAPI(viewerID uuid.UUID) api.Item {
	return api.Item{
		ID:               i.ID,
		ProjectID:        i.ProjectID,
		Version:          i.Version,
		Type:             i.Type,
		Title:            i.Title,
		Body:             i.Body,
		Status:           getStatus(i.Type, i.IsDoneFor(viewerID)),
		DueAt:            optional.ToNullableTime(i.DueAt),
		StartAt:          optional.ToNullableTime(i.StartAt),
		EndAt:            optional.ToNullableTime(i.EndAt),
		AllDay:           i.AllDay,
		SortKey:          i.SortKey,
		Pinned:           i.Pinned,
		AssigneeIds:      optional.ToList(i.AssigneeIDs),
		TagIds:           optional.ToList(i.TagIDs),
		ReadByIds:        optional.ToList(i.ReadByIDs),
		Checklist:        optional.ToList(i.Checklist),
		Recurrence:       toNullableRecurrence(toAPIRecurrence(i.Recurrence)),
		NextOccurrenceID: toNullableID(i.NextOccurrenceID),
		CommentCount:     i.CommentCount,
		AttachmentCount:  i.AttachmentCount,
		ExternalRefs:     optional.ToList(i.ExternalRefs),
		CreatedBy:        i.CreatedBy,
		CreatedAt:        i.CreatedAt,
		UpdatedAt:        i.UpdatedAt,
		ActionedAt:       optional.ToNullableTime(i.ActionedAt),
		DeletedAt:        optional.ToNullableTime(i.DeletedAt),
	}
}

// ToAPIList converts items with the statuses that viewerID sees.
func ToAPIList(items []Item, viewerID uuid.UUID) []api.Item {
	converted := make([]api.Item, len(items))
	for index := range items {
		converted[index] = items[index].ToAPI(viewerID)
	}
	return converted
}

// addIDs returns a copy of ids followed by the additions that it lacks.
func addIDs(ids []uuid.UUID, additions ...uuid.UUID) []uuid.UUID {
	result := slices.Clone(ids)
	for _, id := range additions {
		if !slices.Contains(result, id) {
			result = append(result, id)
		}
	}
	return result
}

// SubtractIDs returns a copy of ids without the removals.
func SubtractIDs(ids []uuid.UUID, removals ...uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool {
		return slices.Contains(removals, id)
	})
}
