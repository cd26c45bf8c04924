package httpapi

import (
	"context"

	"tercet/server/internal/api"
)

// GetSubscription returns the user's entitlement.
func (s *Server) GetSubscription(ctx context.Context, _ api.GetSubscriptionRequestObject) (api.GetSubscriptionResponseObject, error) {
	found, err := s.Subscriptions.GetSubscription(ctx, getActor(ctx))
	return api.GetSubscription200JSONResponse(found), err
}

// CreateCheckout returns the operator's checkout URL for the user.
func (s *Server) CreateCheckout(ctx context.Context, request api.CreateCheckoutRequestObject) (api.CreateCheckoutResponseObject, error) {
	checkout, err := s.Subscriptions.CreateCheckout(getActor(ctx), request.Body.Plan)
	return api.CreateCheckout200JSONResponse(checkout), err
}
