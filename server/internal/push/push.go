// Package push delivers alerts to a user's devices.
package push

import (
	"context"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/realtime"
)

// Sender delivers an alert, which names its kind and item. After an error the alert is sent again,
// so a device must show each AlertID once.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, alert api.PushAlert) error
}

// DeviceSender reaches open apps over their WebSockets, and closed ones through Gateway.
type DeviceSender struct {
	Live *realtime.Broker
	// Gateway is nil when the operator has configured none.
	Gateway *Gateway
}

// Send implements Sender.
func (s DeviceSender) Send(ctx context.Context, userID uuid.UUID, alert api.PushAlert) error {
	s.Live.PublishAlert(userID, alert)
	if s.Gateway == nil {
		return nil
	}
	return s.Gateway.Send(ctx, userID, alert)
}
