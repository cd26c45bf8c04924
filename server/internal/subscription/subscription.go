// Package subscription stores who has the "pro" entitlement. Only the operator changes it, by a
// command or a signed webhook; no call from the app does.
package subscription

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/platform"
	"tercet/server/internal/validation"
)

// Change sets a user's entitlement.
type Change struct {
	UserID      uuid.UUID       `json:"userId"`
	Entitlement api.Entitlement `json:"entitlement"`
	// ExpiresAt is nil for "pro" without end, and is ignored for "free".
	ExpiresAt *time.Time `json:"expiresAt"`
	// EffectiveAt orders changes: one that is older than the stored change is ignored.
	EffectiveAt time.Time `json:"effectiveAt"`
}

// Service reads and changes subscriptions.
type Service struct {
	platform *platform.Platform
}

// NewService returns a Service, and registers its cleanup for deleted accounts.
func NewService(p *platform.Platform) *Service {
	p.Hooks.AccountDeleted = append(p.Hooks.AccountDeleted, func(tx *database.Tx, userID uuid.UUID) error {
		return tx.Exec("DELETE FROM subscriptions WHERE user_id = ?", userID).Error
	})
	return &Service{platform: p}
}

// GetSubscription returns the actor's entitlement.
func (s *Service) GetSubscription(ctx context.Context, actor access.Actor) (api.Subscription, error) {
	var rows []struct{ ExpiresAt *time.Time }
	err := s.platform.DB.WithContext(ctx).Raw("SELECT expires_at FROM subscriptions WHERE user_id = ?", actor.ID).Scan(&rows).Error
	if err != nil {
		return api.Subscription{}, fmt.Errorf("load subscription: %w", err)
	}

	subscription := api.Subscription{
		Entitlement: api.EntitlementFree,
		ExpiresAt:   nullable.NewNullNullable[time.Time](),
		CanPurchase: s.platform.Config.Integrations.CheckoutURL != nil,
	}
	if len(rows) == 0 {
		return subscription, nil
	}
	expiresAt := rows[0].ExpiresAt
	if expiresAt != nil {
		subscription.ExpiresAt.Set(*expiresAt)
	}
	if expiresAt == nil || expiresAt.After(s.platform.Clock.Now()) {
		subscription.Entitlement = api.EntitlementPro
	}
	return subscription, nil
}

// CreateCheckout returns the operator's checkout URL, with the actor and the plan in its query.
func (s *Service) CreateCheckout(actor access.Actor, plan api.SubscriptionPlan) (api.Checkout, error) {
	configured := s.platform.Config.Integrations.CheckoutURL
	if configured == nil {
		return api.Checkout{}, apperror.Conflict("purchases_unavailable", "CHECKOUT_URL is not configured")
	}
	checkoutURL := url.URL(*configured)
	query := checkoutURL.Query()
	query.Set("userId", actor.ID.String())
	query.Set("plan", string(plan))
	checkoutURL.RawQuery = query.Encode()
	return api.Checkout{URL: checkoutURL.String()}, nil
}

// ApplyChange stores change, and tells the user's open apps to refetch. Repeating it is harmless.
func (s *Service) ApplyChange(ctx context.Context, change Change) error {
	if !change.Entitlement.Valid() {
		return apperror.InvalidField("entitlement", "invalid", "entitlement must be free or pro")
	}
	// A change dated in the future would block every change until then.
	if change.EffectiveAt.IsZero() || change.EffectiveAt.After(s.platform.Clock.Now().Add(maxClockSkew)) {
		return apperror.InvalidField("effectiveAt", "invalid", "effectiveAt is required, and must not be in the future")
	}
	if change.Entitlement == api.EntitlementFree {
		change.ExpiresAt = &change.EffectiveAt
	}

	db := s.platform.DB.WithContext(ctx)
	var userCount int64
	if err := db.Table("users").Where("id = ? AND deleted_at IS NULL", change.UserID).Count(&userCount).Error; err != nil {
		return fmt.Errorf("load user %s: %w", change.UserID, err)
	}
	if userCount == 0 {
		return apperror.NotFound("user")
	}
	err := db.Exec(`
		INSERT INTO subscriptions (user_id, expires_at, effective_at) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at, effective_at = excluded.effective_at
		WHERE subscriptions.effective_at <= excluded.effective_at`,
		change.UserID, change.ExpiresAt, change.EffectiveAt).Error
	if err != nil {
		return fmt.Errorf("store subscription of user %s: %w", change.UserID, err)
	}
	s.platform.Live.PublishResourceChange(change.UserID, api.UserResourceSubscription)
	return nil
}

// HasPro reports whether any of userIDs has the entitlement at now.
func HasPro(db *gorm.DB, now time.Time, userIDs ...uuid.UUID) (bool, error) {
	var count int64
	err := db.Table("subscriptions").Where("user_id IN ? AND (expires_at IS NULL OR expires_at > ?)", userIDs, now).Count(&count).Error
	return count > 0, err
}

// ApplyByEmail sets the entitlement of the account with that email, effective now.
func (s *Service) ApplyByEmail(ctx context.Context, email string, entitlement api.Entitlement, expiresAt *time.Time) error {
	email, err := validation.NormalizeEmail("email", email)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	err = s.platform.DB.WithContext(ctx).Table("users").Where("email = ?", email).Pluck("id", &userIDs).Error
	if err != nil {
		return fmt.Errorf("load user by email: %w", err)
	}
	if len(userIDs) == 0 {
		return apperror.NotFound("user")
	}
	return s.ApplyChange(ctx, Change{UserID: userIDs[0], Entitlement: entitlement, ExpiresAt: expiresAt, EffectiveAt: s.platform.Clock.Now()})
}
