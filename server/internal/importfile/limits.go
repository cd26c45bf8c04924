package importfile

import (
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"tercet/server/internal/api"
	"tercet/server/internal/reminder"
	"tercet/server/internal/validation"
)

// applyLimits fits every draft to the rules of an item, and skips those that cannot fit.
func (r *Result) applyLimits() {
	r.Drafts = slices.DeleteFunc(r.Drafts, func(draft *Draft) bool {
		draft.enforceTitleLimit()
		draft.enforceScheduleLimits()
		draft.enforceTagLimits()
		draft.enforceChecklistLimits()
		draft.enforceCommentLimits()
		draft.enforceReminderLimits()
		switch {
		case draft.Title == "":
			r.SkipRow(draft.Row, draft.Body, api.ImportProblemCodeMissingTitle)
		case !draft.HasValidBodyLength():
			r.SkipRow(draft.Row, draft.Title, api.ImportProblemCodeBodyTooLong)
		default:
			return false
		}
		return true
	})
	slices.SortStableFunc(r.SkippedRows, func(a, b api.ImportProblem) int { return a.Row - b.Row })
}

func (d *Draft) enforceTitleLimit() {
	d.Title = collapseSpaces(d.Title)
	if utf8.RuneCountInString(d.Title) > maxTitleLength {
		d.AppendToBody(api.ImportProblemCodeTitleShortened, "Full title", d.Title)
		d.Title = validation.TruncateText(d.Title, maxTitleLength)
	}
}

// enforceScheduleLimits leaves an event with a start and an end, and any other item with a due date at most.
func (d *Draft) enforceScheduleLimits() {
	if d.Type == api.ItemTypeEvent && d.StartAt == nil {
		d.StartAt, d.DueAt = d.DueAt, nil
	}
	if d.Type == api.ItemTypeEvent && d.StartAt == nil {
		d.Type = api.ItemTypeTask
		d.AppendToBody(api.ImportProblemCodeInvalidSchedule, "Type", "event")
	}

	if d.Type == api.ItemTypeEvent {
		if d.EndAt != nil && d.EndAt.Before(*d.StartAt) {
			d.AppendToBody(api.ImportProblemCodeInvalidSchedule, "End", formatDate(*d.EndAt, d.AllDay))
			d.EndAt = nil
		}
		if d.EndAt == nil {
			d.EndAt = d.StartAt
		}
	} else {
		if d.DueAt == nil {
			d.DueAt, d.EndAt = d.EndAt, nil
		}
		d.moveDateToBody("Start", &d.StartAt)
		d.moveDateToBody("End", &d.EndAt)
		d.AllDay = d.AllDay && d.DueAt != nil
	}
	if d.Type != api.ItemTypeTask || d.DueAt == nil {
		d.Recurrence = nil
	}
}

func (d *Draft) moveDateToBody(label string, date **time.Time) {
	if *date != nil {
		d.appendToBody(label, formatDate(**date, d.AllDay))
		*date = nil
	}
}

func (d *Draft) enforceTagLimits() {
	var tags []string
	for _, tag := range d.Tags {
		tag = collapseSpaces(tag)
		switch {
		case tag == "" || slices.ContainsFunc(tags, func(other string) bool { return strings.EqualFold(tag, other) }):
		case utf8.RuneCountInString(tag) > MaxTagLength || len(tags) == maxTagCount:
			d.AppendToBody(api.ImportProblemCodeTagNotKept, "Tag", tag)
		default:
			tags = append(tags, tag)
		}
	}
	d.Tags = tags
}

func (d *Draft) enforceChecklistLimits() {
	var checklist []api.ExportedChecklistEntry
	for _, entry := range d.Checklist {
		entry.Text = collapseSpaces(entry.Text)
		switch {
		case entry.Text == "":
		case utf8.RuneCountInString(entry.Text) > maxChecklistTextLength || len(checklist) == maxChecklistLength:
			d.AppendToBody(api.ImportProblemCodeChecklistNotKept, "Checklist", entry.Text)
		default:
			checklist = append(checklist, entry)
		}
	}
	d.Checklist = checklist
}

// enforceCommentLimits splits long comments. The importing user becomes each comment's author, so the
// original author is named in the text.
func (d *Draft) enforceCommentLimits() {
	var comments []api.ExportedComment
	for _, comment := range d.Comments {
		text := strings.TrimSpace(comment.Text)
		if text != "" && comment.AuthorName != "" {
			text = comment.AuthorName + ": " + text
		}
		for _, part := range splitText(text, maxCommentLength) {
			comments = append(comments, api.ExportedComment{Text: part, CreatedAt: comment.CreatedAt})
		}
	}
	d.Comments = comments
}

func (d *Draft) enforceReminderLimits() {
	var reminders []api.ExportedReminder
	for _, exported := range d.Reminders {
		if reminder.CanImport(exported) && len(reminders) < reminder.MaxImportedCount {
			reminders = append(reminders, exported)
		} else {
			d.AppendToBody(api.ImportProblemCodeUnreadableValue, "Reminder", formatDate(exported.FireAt, false))
		}
	}
	d.Reminders = reminders
}
