// Package push delivers alerts to a user's devices.
package push

import (
	"context"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/realtime"
)

// Delivery addresses an alert, which names its kind and item, to a user.
type Delivery struct {
	UserID uuid.UUID
	Alert  api.PushAlert
}

// Sender delivers alerts. After an error all of them are sent again, so a device must show each
// AlertID once.
type Sender interface {
	Send(ctx context.Context, deliveries []Delivery) error
}

// DeviceSender reaches open apps over their WebSockets, and closed ones through Gateway.
type DeviceSender struct {
	Live *realtime.Broker
	// Gateway is nil when the operator has configured none.
	Gateway *Gateway
}

// Send implements Sender.
func (s DeviceSender) Send(ctx context.Context, deliveries []Delivery) error {
	for _, delivery := range deliveries {
		s.Live.PublishAlert(delivery.UserID, delivery.Alert)
	}
	if s.Gateway == nil {
		return nil
	}
	return s.Gateway.Send(ctx, deliveries)
}
