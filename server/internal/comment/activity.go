package comment

import (
	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
)

// RecordItemChange is an item.Listener. It preserves overwritten text, and adds one activity entry
// for an update of the status, the dates or the assignees.
func RecordItemChange(write *access.Write, change item.Change) error {
	if change.Before == nil {
		return nil
	}
	var comments []Comment
	if change.OverwrittenTitle != "" {
		comments = append(comments, NewConflict(api.ConflictFieldTitle, change.OverwrittenTitle))
	}
	if change.OverwrittenBody != "" {
		comments = append(comments, NewConflict(api.ConflictFieldBody, change.OverwrittenBody))
	}
	for _, text := range change.OverwrittenEntries {
		comments = append(comments, Comment{Kind: api.CommentKindConflict, Text: text})
	}
	if activity := buildActivity(change); activity != (api.Activity{}) {
		comments = append(comments, Comment{Kind: api.CommentKindActivity, Activity: &activity})
	}
	if len(comments) == 0 {
		return nil
	}
	return Add(write, change.After, comments...)
}

func buildActivity(change item.Change) api.Activity {
	activity := api.Activity{
		Status:             change.Status,
		AddedAssigneeIds:   optional.OmitEmpty(change.ListAddedAssigneeIDs()),
		RemovedAssigneeIds: optional.OmitEmpty(item.SubtractIDs(change.Before.AssigneeIDs, change.After.AssigneeIDs...)),
	}
	if change.IsRescheduled() {
		activity.PreviousSchedule = toAPISchedule(change.Before.Schedule)
		activity.Schedule = toAPISchedule(change.After.Schedule)
	}
	return activity
}

func toAPISchedule(schedule item.Schedule) *api.ItemSchedule {
	return &api.ItemSchedule{
		DueAt:   schedule.DueAt,
		StartAt: schedule.StartAt,
		EndAt:   schedule.EndAt,
		AllDay:  schedule.AllDay,
	}
}
