package application

import (
	"tercet/server/internal/notification"
	"tercet/server/internal/push"
)

func (a *Application) wireNotifications(dependencies Dependencies) {
	a.API.Devices = push.NewDeviceService(a.Platform)
	hasGateway := a.Config.Push.GatewayURL != ""
	deviceSender := push.DeviceSender{Live: a.Live}
	if hasGateway {
		deviceSender.Gateway = push.NewGateway(a.Config.Push.GatewayURL, a.Config.Push.APNSTopic, a.API.Devices)
	}
	var sender push.Sender = deviceSender
	if dependencies.WrapPushSender != nil {
		sender = dependencies.WrapPushSender(sender, a.Logger)
	}
	a.API.Notifications = notification.NewService(a.Platform, sender, hasGateway)
}
