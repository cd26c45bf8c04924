package item

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/optional"
	"tercet/server/internal/validation"
)

// Limits of a checklist; the text length is in code points.
const (
	MaxChecklistLength     = 200
	MaxChecklistTextLength = 500
)

type checklist []api.ChecklistEntry

// applyOperations returns an updated copy. Operations address entries by ID, so that concurrent
// edits of one checklist combine.
func (c checklist) applyOperations(operations []api.ChecklistOperation) (checklist, error) {
	updated := slices.Clone(c)
	for _, operation := range operations {
		updated = updated.applyOperation(operation)
	}
	return updated.normalize()
}

func (c checklist) applyOperation(operation api.ChecklistOperation) checklist {
	index := c.findIndex(operation.ID)
	exists := index < len(c)
	// An edit restores an entry that another user deleted meanwhile, so that its text is not lost.
	isTextEdit := operation.Kind == api.ChecklistOperationKindUpdate && operation.Text != nil
	switch {
	case (operation.Kind == api.ChecklistOperationKindAdd || isTextEdit) && !exists:
		entry := api.ChecklistEntry{
			ID:   operation.ID,
			Text: optional.Get(operation.Text),
			Done: optional.Get(operation.Done),
		}
		return c.insertBefore(operation.BeforeID, entry)
	case operation.Kind == api.ChecklistOperationKindUpdate && exists:
		optional.Assign(&c[index].Text, operation.Text)
		optional.Assign(&c[index].Done, operation.Done)
	case operation.Kind == api.ChecklistOperationKindMove && exists:
		entry := c[index]
		return slices.Delete(c, index, index+1).insertBefore(operation.BeforeID, entry)
	case operation.Kind == api.ChecklistOperationKindRemove && exists:
		return slices.Delete(c, index, index+1)
	}
	return c
}

// listOverwrittenTexts returns the texts of c that operations replace unseen to give updated.
func (c checklist) listOverwrittenTexts(updated checklist, operations []api.ChecklistOperation) (texts []string) {
	for _, stored := range c {
		// A later edit of the same entry starts from the actor's own text.
		firstEditIndex := slices.IndexFunc(operations, func(operation api.ChecklistOperation) bool {
			return operation.ID == stored.ID && operation.Text != nil
		})
		updatedIndex := updated.findIndex(stored.ID)
		if firstEditIndex < 0 || updatedIndex == len(updated) {
			continue
		}
		if text := findOverwrittenText(stored.Text, updated[updatedIndex].Text, operations[firstEditIndex].BaseText); text != "" {
			texts = append(texts, text)
		}
	}
	return texts
}

// findIndex returns the index of entryID, or the checklist's length if it is missing.
func (c checklist) findIndex(entryID uuid.UUID) int {
	if index := slices.IndexFunc(c, func(entry api.ChecklistEntry) bool { return entry.ID == entryID }); index >= 0 {
		return index
	}
	return len(c)
}

func (c checklist) insertBefore(beforeID *uuid.UUID, entry api.ChecklistEntry) checklist {
	if beforeID == nil {
		return append(c, entry)
	}
	return slices.Insert(c, c.findIndex(*beforeID), entry)
}

// normalize validates the checklist, and returns a copy with trimmed texts.
func (c checklist) normalize() (checklist, error) {
	if len(c) > MaxChecklistLength {
		return nil, apperror.InvalidField("checklist", "too_many",
			fmt.Sprintf("checklist must not exceed %d entries", MaxChecklistLength))
	}
	var normalized checklist
	for index, entry := range c {
		if c.findIndex(entry.ID) != index {
			return nil, apperror.InvalidField("checklist", "duplicate", "checklist repeats the ID "+entry.ID.String())
		}
		text, err := validation.RequireText("checklist", entry.Text)
		if err != nil {
			return nil, err
		}
		if err := validateText("checklist", text, MaxChecklistTextLength); err != nil {
			return nil, err
		}
		normalized = append(normalized, api.ChecklistEntry{ID: entry.ID, Text: text, Done: entry.Done})
	}
	return normalized, nil
}
