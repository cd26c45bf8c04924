package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// ListNotifications lists the user's inbox.
func (s *Server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := s.Notifications.List(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListNotifications200JSONResponse(page), err
}

// GetUnreadNotificationCount counts the unread inbox entries.
func (s *Server) GetUnreadNotificationCount(ctx context.Context, _ api.GetUnreadNotificationCountRequestObject) (api.GetUnreadNotificationCountResponseObject, error) {
	unreadCount, err := s.Notifications.CountUnread(ctx, getActor(ctx))
	return api.GetUnreadNotificationCount200JSONResponse{UnreadCount: unreadCount}, err
}

// MarkNotificationsRead marks inbox entries as read.
func (s *Server) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	unreadCount, err := s.Notifications.MarkRead(ctx, getActor(ctx), *request.Body)
	return api.MarkNotificationsRead200JSONResponse{UnreadCount: unreadCount}, err
}

// GetNotificationSettings returns the push preferences.
func (s *Server) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := s.Notifications.GetSettings(ctx, getActor(ctx).ID)
	return api.GetNotificationSettings200JSONResponse(settings), err
}

// UpdateNotificationSettings changes the push preferences.
func (s *Server) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	settings, err := s.Notifications.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return api.UpdateNotificationSettings200JSONResponse(settings), err
}

// RegisterDevice stores the session's push token.
func (s *Server) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, s.Devices.Register(ctx, getActor(ctx), *request.Body)
}

// UnregisterDevice removes the session's push token.
func (s *Server) UnregisterDevice(ctx context.Context, _ api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	return api.UnregisterDevice204Response{}, s.Devices.Unregister(ctx, getActor(ctx))
}
