package application

import (
	"time"

	"tercet/server/internal/attachment"
	"tercet/server/internal/comment"
	"tercet/server/internal/filter"
	"tercet/server/internal/focus"
	"tercet/server/internal/item"
	"tercet/server/internal/media"
	"tercet/server/internal/notification"
	"tercet/server/internal/reminder"
	"tercet/server/internal/workload"
)

func (a *Application) wireItems() {
	items := item.NewService(a.Platform)
	a.API.Items = items
	a.API.Comments = comment.NewService(a.Platform, items, a.API.Notifications)
	a.API.Reminders = reminder.NewService(a.Platform, items, a.API.Notifications)
	a.API.Attachments = attachment.NewService(a.Platform, items, media.NewStore(a.Platform))
	a.API.Filters = filter.NewService(a.Platform)
	a.API.Focus = focus.NewService(a.Platform, items.Writer)
	a.API.Workloads = workload.NewService(a.Platform)
	a.registerItemCallbacks()
}

func (a *Application) registerItemCallbacks() {
	a.API.Items.Writer.AddListener(comment.RecordItemChange)
	a.API.Items.Writer.AddListener(reminder.FollowItemChange)
	a.API.Items.Writer.AddListener(a.API.Notifications.RecordItemChange)

	hooks := a.Hooks
	hooks.UserInvited = append(hooks.UserInvited, a.API.Notifications.RecordInvitation)
	hooks.MemberRemoved = append(hooks.MemberRemoved,
		item.UnassignMember, reminder.DeleteForMember, filter.DeleteForMember, a.API.Notifications.DeleteForMember)
	hooks.RemovalPreview = append(hooks.RemovalPreview, item.PreviewRemoval, reminder.PreviewRemoval, filter.PreviewRemoval)
	hooks.TagDeleted = append(hooks.TagDeleted, item.RemoveTag)
	hooks.TimeZoneChanging = append(hooks.TimeZoneChanging, a.API.Reminders.FollowTimeZoneChange)
	hooks.AccountDeleted = append(hooks.AccountDeleted, filter.DeleteForAccount, notification.DeleteForAccount)
	hooks.ProjectPurging = append(hooks.ProjectPurging, a.API.Items.PurgeProject)

	a.Jobs.RegisterPeriodic("reminders.fire", time.Second, a.API.Reminders.FireDue)
	a.Jobs.RegisterPeriodic("items.purge", time.Hour, a.API.Items.PurgeExpired)
	a.Jobs.RegisterPeriodic("media.delete_orphans", time.Hour, a.API.Attachments.Store.DeleteOrphans)
}
