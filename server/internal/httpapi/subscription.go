package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"tercet/server/internal/api"
)

const maxSubscriptionWebhookBytes = 4 << 10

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

// ReceiveSubscriptionWebhook applies a signed change from the operator's checkout.
func (s *Server) ReceiveSubscriptionWebhook(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxSubscriptionWebhookBytes)
	body, err := c.GetRawData()
	if err != nil {
		writeDecodingError(c, err)
		return
	}
	err = s.Subscriptions.ApplyWebhook(c.Request.Context(), c.GetHeader("Tercet-Timestamp"), c.GetHeader("Tercet-Signature"), body)
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
