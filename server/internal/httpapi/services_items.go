package httpapi

import (
	"tercet/server/internal/attachment"
	"tercet/server/internal/comment"
	"tercet/server/internal/filter"
	"tercet/server/internal/focus"
	"tercet/server/internal/item"
	"tercet/server/internal/notification"
	"tercet/server/internal/push"
	"tercet/server/internal/reminder"
	"tercet/server/internal/search"
	"tercet/server/internal/workload"
)

// ItemServices holds the services of items, attachments and notifications.
type ItemServices struct {
	Items         *item.Service
	Comments      *comment.Service
	Reminders     *reminder.Service
	Attachments   *attachment.Service
	Notifications *notification.Service
	Devices       *push.DeviceService
	Filters       *filter.Service
	Focus         *focus.Service
	Workloads     *workload.Service
	Search        *search.Service
}
