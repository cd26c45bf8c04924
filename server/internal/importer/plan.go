package importer

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/comment"
	"tercet/server/internal/importfile"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/quicknote"
)

// plan holds the rows that importing a file into one project creates.
type plan struct {
	file              *importfile.Result
	people            personIndex
	tags              *tagIndex
	items             []item.Draft
	remindersByItemID map[uuid.UUID][]api.ExportedReminder
	comments          []comment.Comment
	quickNotes        []quicknote.Draft
	adjustedRows      []api.ImportProblem
}

func buildPlan(db *gorm.DB, projectID uuid.UUID, file *importfile.Result) (*plan, error) {
	people, err := loadPersonIndex(db, projectID)
	if err != nil {
		return nil, err
	}
	tags, err := loadTagIndex(db, projectID, file.Tags)
	if err != nil {
		return nil, err
	}
	result := &plan{file: file, people: people, tags: tags, remindersByItemID: map[uuid.UUID][]api.ExportedReminder{}}
	for _, draft := range file.Drafts {
		result.addItem(draft)
	}
	for index, note := range file.QuickNotes {
		result.addQuickNote(index+1, note)
	}
	// This adds the declared tags that nothing uses.
	for _, declared := range file.Tags {
		tags.resolveID(declared.Name)
	}
	return result, nil
}

func (p *plan) addItem(source *importfile.Draft) {
	draft := item.Draft{
		ID:            uuid.New(),
		Type:          source.Type,
		Title:         source.Title,
		IsDone:        source.IsDone,
		ActionedAt:    filterValidTime(source.DoneAt),
		Schedule:      item.Schedule{DueAt: source.DueAt, StartAt: source.StartAt, EndAt: source.EndAt, AllDay: source.AllDay},
		Recurrence:    source.Recurrence,
		SeriesAnchor:  source.SeriesAnchor,
		PostponedFrom: source.PostponedFrom,
		Checklist: optional.MapList(source.Checklist, func(entry api.ExportedChecklistEntry) api.ChecklistEntry {
			return api.ChecklistEntry{ID: uuid.New(), Text: entry.Text, Done: entry.Done}
		}),
	}
	if draft.Validate() != nil {
		p.file.SkipRow(source.Row, source.Title, api.ImportProblemCodeInvalidItem)
		return
	}

	for _, person := range source.Assignees {
		if userID, isMember := p.people.findUserID(person); isMember {
			draft.AssigneeIDs = append(draft.AssigneeIDs, userID)
		} else {
			source.AppendToBody(api.ImportProblemCodeUnknownPerson, "Assignee", person.Name)
		}
	}
	for _, name := range source.Tags {
		if tagID, isRetained := p.tags.resolveID(name); isRetained {
			draft.TagIDs = append(draft.TagIDs, tagID)
		} else {
			source.AppendToBody(api.ImportProblemCodeTagNotKept, "Tag", name)
		}
	}
	if !source.HasValidBodyLength() {
		p.file.SkipRow(source.Row, source.Title, api.ImportProblemCodeBodyTooLong)
		return
	}

	draft.Body = source.Body
	p.items = append(p.items, draft)
	p.remindersByItemID[draft.ID] = source.Reminders
	p.adjustedRows = append(p.adjustedRows, source.Adjustments...)
	for _, imported := range source.Comments {
		p.comments = append(p.comments, comment.Comment{
			ItemID:    draft.ID,
			Kind:      api.CommentKindComment,
			Text:      imported.Text,
			CreatedAt: optional.Get(filterValidTime(imported.CreatedAt)),
		})
	}
}

// filterValidTime returns nil for a timestamp outside the years that the API can represent.
func filterValidTime(timestamp *time.Time) *time.Time {
	if timestamp == nil || item.ValidateYear("timestamp", *timestamp) != nil {
		return nil
	}
	return timestamp
}

func (p *plan) addQuickNote(position int, source api.ExportedQuickNote) {
	draft, err := quicknote.NewDraft(source.Title, source.ContentHTML)
	if err != nil {
		p.file.SkipRow(position, source.Title, api.ImportProblemCodeInvalidItem)
		return
	}
	for _, name := range source.Tags {
		if tagID, isRetained := p.tags.resolveID(name); isRetained {
			draft.TagIDs = append(draft.TagIDs, tagID)
		}
	}
	p.quickNotes = append(p.quickNotes, draft)
}

func (p *plan) buildPreview() api.ImportPreview {
	const maxSampleCount = 50
	countsByType := map[api.ItemType]int{}
	var checklistEntryCount, reminderCount int
	for _, draft := range p.items {
		countsByType[draft.Type]++
		checklistEntryCount += len(draft.Checklist)
		reminderCount += len(p.remindersByItemID[draft.ID])
	}
	preview := api.ImportPreview{
		Format:              p.file.Format,
		TaskCount:           countsByType[api.ItemTypeTask],
		EventCount:          countsByType[api.ItemTypeEvent],
		NoteCount:           countsByType[api.ItemTypeNote],
		QuickNoteCount:      len(p.quickNotes),
		CommentCount:        len(p.comments),
		ChecklistEntryCount: checklistEntryCount,
		ReminderCount:       reminderCount,
		NewTagNames:         optional.MapList(p.tags.created, func(created api.Tag) string { return created.Name }),
		SkippedRows:         optional.ToList(p.file.SkippedRows),
		AdjustedRows:        optional.ToList(p.adjustedRows),
		Samples: optional.MapList(p.items[:min(len(p.items), maxSampleCount)], func(draft item.Draft) api.ImportSample {
			return api.ImportSample{Type: draft.Type, Title: draft.Title, IsDone: draft.IsDone, Date: draft.Date(), AllDay: draft.AllDay}
		}),
	}
	if p.file.AmbiguousDate != "" {
		preview.AmbiguousDate = &p.file.AmbiguousDate
	}
	return preview
}
