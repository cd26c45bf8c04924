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

// Sender delivers alerts.
type Sender interface {
	// Send returns the number of leading deliveries that it completed, which is all of them unless
	// it returns an error. The others are sent again, so a device must show each AlertID once.
	Send(ctx context.Context, deliveries []Delivery) (sentCount int, err error)
}

// DeviceSender reaches open apps over their WebSockets, and closed ones through Gateway.
type DeviceSender struct {
	Live *realtime.Broker
	// Gateway is nil when the operator has configured none.
	Gateway *Gateway
}

// Send implements Sender.
func (s DeviceSender) Send(ctx context.Context, deliveries []Delivery) (int, error) {
	for _, delivery := range deliveries {
		s.Live.PublishAlert(delivery.UserID, delivery.Alert)
	}
	if s.Gateway == nil {
		return len(deliveries), nil
	}
	return s.Gateway.Send(ctx, deliveries)
}
