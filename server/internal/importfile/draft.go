package importfile

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"tercet/server/internal/api"
	"tercet/server/internal/comment"
	"tercet/server/internal/item"
	"tercet/server/internal/validation"
)

// MaxTagLength is the limit of a tag's name, in code points.
const MaxTagLength = 30

// The limits of an item, in code points or entries.
const (
	maxTitleLength         = item.MaxTitleLength
	maxBodyLength          = item.MaxBodyLength
	maxCommentLength       = comment.MaxTextLength
	maxTagCount            = 100
	maxChecklistLength     = item.MaxChecklistLength
	maxChecklistTextLength = item.MaxChecklistTextLength
)

// Draft is an item that a file describes.
type Draft struct {
	api.ExportedItem
	// Row is the spreadsheet row, or the position in a JSON file, counted from 1.
	Row int
	// Adjustments lists the values that were moved to Body because they fit no field.
	Adjustments []api.ImportProblem
}

func newTaskDraft(row int, title, body string) *Draft {
	return &Draft{Row: row, ExportedItem: api.ExportedItem{Type: api.ItemTypeTask, Title: title, Body: body}}
}

func newProblem(row int, title string, code api.ImportProblemCode, value string) api.ImportProblem {
	return api.ImportProblem{
		Row:   row,
		Title: validation.TruncateText(title, maxTitleLength),
		Code:  code,
		Value: validation.TruncateText(value, maxTitleLength),
	}
}

// AppendToBody appends a value that fits no field to the body, and records the adjustment.
func (d *Draft) AppendToBody(code api.ImportProblemCode, label, value string) {
	d.appendToBody(label, value)
	d.Adjustments = append(d.Adjustments, newProblem(d.Row, d.Title, code, value))
}

// HasValidBodyLength reports whether the body is within an item's limit.
func (d *Draft) HasValidBodyLength() bool {
	return utf8.RuneCountInString(d.Body) <= maxBodyLength
}

func (d *Draft) appendToBody(label, value string) {
	// A body past the limit is refused, so appending further only costs time.
	if value == "" || len(d.Body) > maxBodyLength*utf8.UTFMax {
		return
	}
	if d.Body != "" {
		d.Body += "\n"
	}
	if label != "" {
		d.Body += label + ": "
	}
	d.Body += value
}

// addSubtask adds subtask to the checklist, and keeps what a checklist entry cannot hold.
func (d *Draft) addSubtask(subtask *Draft) {
	d.Checklist = append(d.Checklist, api.ExportedChecklistEntry{Text: subtask.Title, Done: subtask.IsDone})
	var details []string
	if subtask.DueAt != nil {
		details = append(details, "due "+formatDate(*subtask.DueAt, subtask.AllDay))
	}
	for _, assignee := range subtask.Assignees {
		details = append(details, assignee.Name)
	}
	if subtask.Body != "" {
		details = append(details, subtask.Body)
	}
	d.appendToBody(subtask.Title, strings.Join(details, ", "))
	d.Tags = append(d.Tags, subtask.Tags...)
	d.Adjustments = append(d.Adjustments, subtask.Adjustments...)
}

func formatDate(date time.Time, isAllDay bool) string {
	if isAllDay {
		return date.UTC().Format(time.DateOnly)
	}
	return date.Format("2006-01-02 15:04 MST")
}

// splitText splits text into parts of at most maxLength code points.
func splitText(text string, maxLength int) []string {
	var parts []string
	for part := range slices.Chunk([]rune(text), maxLength) {
		parts = append(parts, string(part))
	}
	return parts
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
