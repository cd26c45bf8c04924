// Package fakepush is the push sender of development and tests.
package fakepush

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/push"
)

// Sender logs and records each alert, and then delivers it locally.
type Sender struct {
	logger *slog.Logger
	local  push.Sender
	mutex  sync.Mutex
	alerts map[uuid.UUID][]api.PushAlert
}

// Wrap makes s deliver through local, and returns s. It must be called before Send.
func (s *Sender) Wrap(local push.Sender, logger *slog.Logger) push.Sender {
	s.local, s.logger, s.alerts = local, logger, map[uuid.UUID][]api.PushAlert{}
	return s
}

// Send implements push.Sender.
func (s *Sender) Send(ctx context.Context, deliveries []push.Delivery) (int, error) {
	s.mutex.Lock()
	for _, delivery := range deliveries {
		userID, alert := delivery.UserID, delivery.Alert
		s.logger.InfoContext(ctx, "push sent", "userId", userID, "kind", alert.Kind, "itemId", alert.ItemID)
		s.alerts[userID] = append(s.alerts[userID], alert)
	}
	s.mutex.Unlock()
	return s.local.Send(ctx, deliveries)
}

// ListAlerts returns the alerts sent to userID, oldest first.
func (s *Sender) ListAlerts(userID uuid.UUID) []api.PushAlert {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.alerts[userID])
}
