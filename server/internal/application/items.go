package application

import (
	"log/slog"
	"time"

	"tercet/server/internal/attachment"
	"tercet/server/internal/comment"
	"tercet/server/internal/filter"
	"tercet/server/internal/focus"
	"tercet/server/internal/httpapi"
	"tercet/server/internal/item"
	"tercet/server/internal/media"
	"tercet/server/internal/notification"
	"tercet/server/internal/push"
	"tercet/server/internal/reminder"
	"tercet/server/internal/search"
	"tercet/server/internal/workload"
)

// ItemDependencies holds the replaceable external systems of items, attachments and notifications.
// Its zero value selects the production ones.
type ItemDependencies struct {
	// WrapPushSender returns the sender to use in place of the production one.
	WrapPushSender func(production push.Sender, logger *slog.Logger) push.Sender
}

func (a *Application) wireItems(dependencies ItemDependencies) error {
	devices := push.NewDeviceService(a.Platform)
	gatewayURL := a.Config.Items.PushGatewayURL
	deviceSender := push.DeviceSender{Live: a.Live}
	if gatewayURL != "" {
		gateway, err := push.NewGateway(gatewayURL, a.Config.Items.PushAPNSTopic, devices)
		if err != nil {
			return err
		}
		deviceSender.Gateway = gateway
	}
	var sender push.Sender = deviceSender
	if dependencies.WrapPushSender != nil {
		sender = dependencies.WrapPushSender(sender, a.Logger)
	}

	items := item.NewService(a.Platform)
	notifications := notification.NewService(a.Platform, sender, gatewayURL != "")
	a.API.ItemServices = httpapi.ItemServices{
		Items:         items,
		Comments:      comment.NewService(a.Platform, items, notifications),
		Reminders:     reminder.NewService(a.Platform, items, notifications),
		Attachments:   attachment.NewService(a.Platform, items, media.NewStore(a.Platform)),
		Notifications: notifications,
		Devices:       devices,
		Filters:       filter.NewService(a.Platform),
		Focus:         focus.NewService(a.Platform, items.Writer),
		Workloads:     workload.NewService(a.Platform),
		Search:        search.NewService(a.Platform),
	}
	a.registerItemCallbacks(a.API.ItemServices)
	return nil
}

func (a *Application) registerItemCallbacks(services httpapi.ItemServices) {
	services.Items.Writer.AddListener(comment.RecordItemChange)
	services.Items.Writer.AddListener(reminder.FollowItemChange)
	services.Items.Writer.AddListener(services.Notifications.RecordItemChange)

	hooks := a.Hooks
	hooks.UserInvited = append(hooks.UserInvited, services.Notifications.RecordInvitation)
	hooks.MemberRemoved = append(hooks.MemberRemoved,
		item.UnassignMember, reminder.DeleteForMember, filter.DeleteForMember, services.Notifications.DeleteForMember)
	hooks.RemovalPreview = append(hooks.RemovalPreview, item.PreviewRemoval, reminder.PreviewRemoval, filter.PreviewRemoval)
	hooks.TagDeleted = append(hooks.TagDeleted, item.RemoveTag)
	hooks.AccountDeleted = append(hooks.AccountDeleted, filter.DeleteForAccount, notification.DeleteForAccount)
	hooks.ProjectPurging = append(hooks.ProjectPurging, services.Items.PurgeProject)

	a.Jobs.RegisterPeriodic("reminders.fire", time.Second, services.Reminders.FireDue)
	a.Jobs.RegisterPeriodic("items.purge", time.Hour, services.Items.PurgeExpired)
	a.Jobs.RegisterPeriodic("media.delete_orphans", time.Hour, services.Attachments.Store.DeleteOrphans)
}
