// Package httpapi implements the OpenAPI contract. A handler decodes its request, calls one service
// method, and encodes the result.
package httpapi

import (
	"tercet/server/internal/account"
	"tercet/server/internal/attachment"
	"tercet/server/internal/calendarfeed"
	"tercet/server/internal/changefeed"
	"tercet/server/internal/comment"
	"tercet/server/internal/exporter"
	"tercet/server/internal/filter"
	"tercet/server/internal/focus"
	"tercet/server/internal/importer"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendarsync"
	"tercet/server/internal/integration/dropboxsync"
	"tercet/server/internal/integration/slacksync"
	"tercet/server/internal/invitation"
	"tercet/server/internal/item"
	"tercet/server/internal/member"
	"tercet/server/internal/notification"
	"tercet/server/internal/platform"
	"tercet/server/internal/project"
	"tercet/server/internal/push"
	"tercet/server/internal/quicknote"
	"tercet/server/internal/realtime"
	"tercet/server/internal/reminder"
	"tercet/server/internal/search"
	"tercet/server/internal/subscription"
	"tercet/server/internal/tag"
	"tercet/server/internal/workload"
)

// Server holds the services that the handlers call.
type Server struct {
	Platform *platform.Platform
	Hub      *realtime.Hub
	Timeouts Timeouts

	Accounts    *account.Service
	Projects    *project.Service
	Members     *member.Service
	Tags        *tag.Service
	Changes     *changefeed.Service
	Invitations *invitation.Service

	Items         *item.Service
	Comments      *comment.Service
	Reminders     *reminder.Service
	Attachments   *attachment.Service
	Notifications *notification.Service
	Devices       *push.DeviceService
	Filters       *filter.Service
	Focus         *focus.Service
	Workloads     *workload.Service
	QuickNotes    *quicknote.Service
	Search        *search.Service

	Subscriptions *subscription.Service
	Integrations  *integration.Service
	Calendars     *calendarsync.Engine
	// Slack and Dropbox are nil without credentials.
	Slack   *slacksync.Engine
	Dropbox *dropboxsync.Engine

	Imports       *importer.Service
	Exports       *exporter.Service
	CalendarFeeds *calendarfeed.Service
}
