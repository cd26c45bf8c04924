package calendarsync

import (
	"context"
	"crypto/hmac"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/calendar"
	"tercet/server/internal/integration/provider"
)

// WebhookPathPrefix is followed by "/<kind>/<integration ID>".
const WebhookPathPrefix = "/webhooks/calendars"

const (
	// subscriptionLifetime is below 4,230 minutes, the shortest maximum that Microsoft has documented.
	subscriptionLifetime   = 60 * time.Hour
	subscriptionRenewAfter = 48 * time.Hour
	subscriptionRetryDelay = time.Hour
)

type storedSubscription struct {
	ProjectID     uuid.UUID               `gorm:"primaryKey"`
	Kind          api.IntegrationProvider `gorm:"primaryKey"`
	InstalledBy   uuid.UUID               `gorm:"primaryKey"`
	IntegrationID uuid.UUID
	CalendarKey   string
	// Subscription has no ID after a failed attempt.
	Subscription calendar.Subscription `gorm:"serializer:json"`
	RenewAt      time.Time
}

func (storedSubscription) TableName() string {
	return "calendar_subscriptions"
}

// HandleNotifications requests a sync if request carries the integration's token. A notification is
// only a trigger: its content is never applied.
func (e *Engine) HandleNotifications(request *http.Request, kind api.IntegrationProvider, integrationID uuid.UUID) error {
	remote, isRegistered := e.providers[kind]
	if !isRegistered {
		return apperror.NotFound("webhook")
	}
	notifications, err := remote.ParseNotifications(request)
	if err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_request", err.Error())
	}
	expectedToken := []byte(e.computeWebhookToken(integrationID))
	var isAuthentic, needsRenewal bool
	for _, notification := range notifications {
		if hmac.Equal([]byte(notification.Token), expectedToken) {
			isAuthentic, needsRenewal = true, needsRenewal || notification.NeedsRenewal
		}
	}
	if !isAuthentic {
		return apperror.PermissionDenied("no notification has the subscription's token")
	}

	db, now := e.platform.DB.WithContext(request.Context()), e.platform.Clock.Now()
	if needsRenewal {
		if err := db.Model(&storedSubscription{}).Where("integration_id = ?", integrationID).Update("renew_at", now).Error; err != nil {
			return fmt.Errorf("expire calendar subscription: %w", err)
		}
	}
	return integration.RequestSync(db, integrationID, now)
}

func (e *Engine) computeWebhookToken(integrationID uuid.UUID) string {
	return hex.EncodeToString(e.platform.Config.DeriveKey("calendar webhook " + integrationID.String()))
}

func (e *Engine) buildSubscriptionRequest(subscriber integration.Integration, now time.Time) calendar.SubscriptionRequest {
	return calendar.SubscriptionRequest{
		URL:       fmt.Sprintf("%s%s/%s/%s", e.platform.Config.PublicURL, WebhookPathPrefix, subscriber.Kind, subscriber.ID),
		Token:     e.computeWebhookToken(subscriber.ID),
		ExpiresAt: now.Add(subscriptionLifetime),
	}
}

// renewSubscription replaces the webhook subscription when it is due. Polling covers for a failure.
func (r *syncRun) renewSubscription(ctx context.Context, request calendar.SubscriptionRequest) error {
	stored := storedSubscription{ProjectID: r.session.ProjectID, Kind: r.session.Kind, InstalledBy: r.session.InstalledBy}
	err := r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error { return tx.Limit(1).Find(&stored).Error })
	if err != nil || (stored.IntegrationID == r.session.ID && stored.CalendarKey == r.calendarKey && r.now.Before(stored.RenewAt)) {
		return err
	}

	if stored.Subscription.ID != "" {
		err = r.calendar.Unsubscribe(ctx, stored.Subscription)
	}
	var subscribeErr error
	if !isRateLimit(err) {
		stored.Subscription, subscribeErr = r.calendar.Subscribe(ctx, request)
	}
	if err = errors.Join(err, subscribeErr); isRateLimit(err) || errors.Is(err, provider.ErrGrantRevoked) {
		return err
	}
	if err != nil {
		r.logger.Warn("renew calendar subscription", "error", err)
	}

	stored.IntegrationID, stored.CalendarKey, stored.RenewAt = r.session.ID, r.calendarKey, r.now.Add(subscriptionRenewAfter)
	if subscribeErr != nil {
		stored.RenewAt = r.now.Add(subscriptionRetryDelay)
	}
	return r.session.Transact(ctx, func(tx *database.Tx, _ access.Member) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error
	})
}

func isRateLimit(err error) bool {
	return errors.As(err, new(*provider.RateLimitError))
}
