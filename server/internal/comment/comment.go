// Package comment implements an item's thread: comments, mentions, conflicts and activity.
package comment

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/database"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/searchtext"
)

// MaxTextLength is the limit, in code points, of the kind api.CommentKindComment.
const MaxTextLength = 4000

const insertBatchSize = 1000

// Comment is a row of the comments table.
type Comment struct {
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	ItemID         uuid.UUID
	ProjectID      uuid.UUID
	AuthorID       uuid.UUID
	AuthorName     string `gorm:"->"`
	Kind           api.CommentKind
	Text           string
	SearchText     string        `gorm:"->:false;<-"`
	Mentions       []api.Mention `gorm:"serializer:json"`
	ConflictField  *api.ConflictField
	Activity       *api.Activity `gorm:"serializer:json"`
	CreatedAt      time.Time     `gorm:"autoCreateTime:false"`
	EditedAt       *time.Time
}

func (c Comment) toAPI() api.Comment {
	return api.Comment{
		ID:            c.ID,
		ItemID:        c.ItemID,
		Kind:          c.Kind,
		AuthorID:      c.AuthorID,
		AuthorName:    c.AuthorName,
		Text:          c.Text,
		Mentions:      optional.ToList(c.Mentions),
		ConflictField: c.ConflictField,
		Activity:      c.Activity,
		CreatedAt:     c.CreatedAt,
		EditedAt:      optional.ToNullableTime(c.EditedAt),
	}
}

// NewConflict returns a comment that preserves overwritten text, of any length.
func NewConflict(field api.ConflictField, text string) Comment {
	return Comment{Kind: api.CommentKindConflict, ConflictField: &field, Text: text}
}

// Add appends comments to the thread of target, which may be deleted, as the member of write. It
// alerts nobody. A comment needs only its Kind and its content.
func Add(write *access.Write, target *item.Item, comments ...Comment) error {
	var delta item.CountDelta
	for index := range comments {
		comments[index].ItemID = target.ID
		if comments[index].Kind != api.CommentKindActivity {
			delta.Comments++
		}
	}
	if err := insertComments(write, comments); err != nil {
		return err
	}
	if delta.Comments == 0 && target.Version == write.Version {
		return nil
	}
	return target.MarkChanged(write, delta)
}

// AddMany is Add for an import: each comment names its ItemID, and may have a CreatedAt.
func AddMany(write *access.Write, comments []Comment) error {
	if err := insertComments(write, comments); err != nil {
		return err
	}
	itemIDs := optional.MapList(comments, func(added Comment) uuid.UUID { return added.ItemID })
	return write.Tx.Exec(`
		UPDATE items SET version = ?, comment_count = (
			SELECT count(*) FROM comments WHERE item_id = items.id AND kind <> 'activity')
		WHERE id = ANY(?)`, write.Version, database.UUIDArray(itemIDs)).Error
}

func insertComments(write *access.Write, comments []Comment) error {
	for index := range comments {
		added := &comments[index]
		added.ID = cmp.Or(added.ID, uuid.New())
		added.ProjectID, added.AuthorID = write.ProjectID, write.Member.UserID
		added.CreatedAt = cmp.Or(added.CreatedAt, write.Now)
		added.SearchText = searchtext.Normalize(added.Text)
	}
	if err := write.Tx.CreateInBatches(comments, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d comments: %w", len(comments), err)
	}
	return nil
}

// Query selects comments with their authors' names. The caller must check visibility.
func Query(db *gorm.DB) *gorm.DB {
	return db.Table("comments").Joins("JOIN users authors ON authors.id = comments.author_id").
		Select(`comments.id, comments.sequence_number, comments.item_id, comments.project_id,
			comments.author_id, authors.display_name AS author_name, comments.kind, comments.text,
			comments.mentions, comments.conflict_field, comments.activity, comments.created_at,
			comments.edited_at`)
}

// listFields returns the scan destinations of the columns of Query, in the same order.
func (c *Comment) listFields() []any {
	return []any{
		&c.ID, &c.SequenceNumber, &c.ItemID, &c.ProjectID,
		&c.AuthorID, &c.AuthorName, &c.Kind, &c.Text,
		database.NewJSONScanner(&c.Mentions), &c.ConflictField, database.NewJSONScanner(&c.Activity), &c.CreatedAt,
		&c.EditedAt,
	}
}

func loadComment(db *gorm.DB, commentID uuid.UUID) (Comment, error) {
	var loaded Comment
	if err := Query(db).Where("comments.id = ?", commentID).Take(&loaded).Error; err != nil {
		return Comment{}, fmt.Errorf("load comment %s: %w", commentID, err)
	}
	return loaded, nil
}
