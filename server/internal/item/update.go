package item

import (
	"reflect"
	"slices"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

// Update applies the fields that request carries. A request that changes nothing stores nothing.
func (w *Writer) Update(
	write *access.Write, target *Item, request api.UpdateItemRequest, origin Origin,
) (Skipped, error) {
	request = target.adaptStaleUpdate(request)
	before, updated := *target, *target
	actorID := write.Member.UserID
	if request.Type != nil {
		updated.setType(actorID, *request.Type)
	}
	if err := updated.applyContent(request); err != nil {
		return Skipped{}, err
	}
	if err := updated.applyRecurrence(write, request, before.Schedule); err != nil {
		return Skipped{}, err
	}
	skipped, err := updated.applyReferences(write, request)
	if err != nil {
		return Skipped{}, err
	}

	change := Change{
		Before:             &before,
		After:              target,
		Origin:             origin,
		OverwrittenTitle:   findOverwrittenText(before.Title, updated.Title, request.BaseTitle),
		OverwrittenBody:    findOverwrittenText(before.Body, updated.Body, request.BaseBody),
		OverwrittenEntries: checklist(before.Checklist).listOverwrittenTexts(updated.Checklist, optional.Get(request.ChecklistOperations)),
	}
	if request.Status != nil && updated.setDone(actorID, IsDoneStatus(*request.Status), write.Now) {
		change.Status = new(getStatus(updated.Type, IsDoneStatus(*request.Status)))
	}
	updated.updateNoteDone()
	if updated.hasSameFields(&before) {
		return skipped, nil
	}

	*target = updated
	if change.Status == nil {
		return skipped, w.saveChange(write, change)
	}
	return skipped, w.saveStatusChange(write, change)
}

func (i *Item) applyContent(request api.UpdateItemRequest) error {
	title, body := i.Title, i.Body
	optional.Assign(&title, request.Title)
	optional.Assign(&body, request.Body)
	err := i.setText(title, body)
	if err != nil {
		return err
	}
	if i.Schedule, err = i.applyUpdate(i.Type, request); err != nil {
		return err
	}
	if request.ChecklistOperations != nil {
		i.Checklist, err = checklist(i.Checklist).applyOperations(*request.ChecklistOperations)
	}
	return err
}

func (i *Item) applyReferences(write *access.Write, request api.UpdateItemRequest) (Skipped, error) {
	addedAssigneeIDs, addedTagIDs := optional.Get(request.AddAssigneeIds), optional.Get(request.AddTagIds)
	skipped, err := findSkipped(write, addedAssigneeIDs, addedTagIDs)
	if err != nil {
		return skipped, err
	}
	i.AssigneeIDs = addIDs(
		SubtractIDs(i.AssigneeIDs, optional.Get(request.RemoveAssigneeIds)...),
		SubtractIDs(addedAssigneeIDs, skipped.AssigneeIDs...)...)
	i.TagIDs = addIDs(
		SubtractIDs(i.TagIDs, optional.Get(request.RemoveTagIds)...),
		SubtractIDs(addedTagIDs, skipped.TagIDs...)...)
	return skipped, nil
}

// hasSameFields compares the fields that an update can change.
func (i *Item) hasSameFields(other *Item) bool {
	return i.Type == other.Type && i.Title == other.Title && i.Body == other.Body &&
		i.IsDone == other.IsDone && i.Equal(other.Schedule) &&
		slices.Equal(i.AssigneeIDs, other.AssigneeIDs) && slices.Equal(i.TagIDs, other.TagIDs) &&
		slices.Equal(i.ReadByIDs, other.ReadByIDs) && slices.Equal(i.Checklist, other.Checklist) &&
		reflect.DeepEqual(i.Recurrence, other.Recurrence)
}
