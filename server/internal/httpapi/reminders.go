package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListReminders lists an item's reminders.
func (s *Server) ListReminders(ctx context.Context, request api.ListRemindersRequestObject) (api.ListRemindersResponseObject, error) {
	page, err := s.Reminders.List(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return api.ListReminders200JSONResponse(page), err
}

// ListUpcomingReminders lists the user's unsent reminders.
func (s *Server) ListUpcomingReminders(ctx context.Context, request api.ListUpcomingRemindersRequestObject) (api.ListUpcomingRemindersResponseObject, error) {
	page, err := s.Reminders.ListUpcoming(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListUpcomingReminders200JSONResponse(page), err
}

// CreateReminder adds a reminder to an item.
func (s *Server) CreateReminder(ctx context.Context, request api.CreateReminderRequestObject) (api.CreateReminderResponseObject, error) {
	created, err := s.Reminders.Create(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateReminder201JSONResponse(created), err
}

// DeleteReminder deletes a reminder.
func (s *Server) DeleteReminder(ctx context.Context, request api.DeleteReminderRequestObject) (api.DeleteReminderResponseObject, error) {
	return api.DeleteReminder204Response{}, s.Reminders.Delete(ctx, getActor(ctx), request.ID)
}
