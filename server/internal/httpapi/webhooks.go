package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

const (
	maxProviderWebhookBytes     = 1 << 20
	maxSubscriptionWebhookBytes = 4 << 10
)

// ReceiveSubscriptionWebhook applies a signed change from the operator's checkout.
func (s *Server) ReceiveSubscriptionWebhook(c *gin.Context) {
	body, err := readWebhookBody(c, maxSubscriptionWebhookBytes)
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

// ReceiveCalendarWebhook serves a route with the parameters "kind" and "id".
func (s *Server) ReceiveCalendarWebhook(c *gin.Context) {
	// Microsoft Graph validates an endpoint by having it echo a token.
	if token := c.Query("validationToken"); token != "" {
		writeChallenge(c, token)
		return
	}
	integrationID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		WriteError(c, apperror.NotFound("webhook"))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxProviderWebhookBytes)
	if err := s.Calendars.HandleNotifications(c.Request, api.IntegrationProvider(c.Param("kind")), integrationID); err != nil {
		WriteError(c, err)
		return
	}
	c.Status(http.StatusAccepted)
}

// ReceiveSlackWebhook serves Slack's Events API.
func (s *Server) ReceiveSlackWebhook(c *gin.Context) {
	body, err := readWebhookBody(c, maxProviderWebhookBytes)
	if err != nil {
		writeDecodingError(c, err)
		return
	}
	challenge, err := s.Slack.HandleWebhook(c.Request.Context(), c.Request.Header, body)
	if err != nil {
		WriteError(c, err)
		return
	}
	writeChallenge(c, challenge)
}

// ServeDropboxChallenge serves the request by which Dropbox verifies a webhook URL.
func (s *Server) ServeDropboxChallenge(c *gin.Context) {
	writeChallenge(c, c.Query("challenge"))
}

// ReceiveDropboxWebhook serves Dropbox's change notifications. Dropbox retries any status but 200.
func (s *Server) ReceiveDropboxWebhook(c *gin.Context) {
	body, err := readWebhookBody(c, maxProviderWebhookBytes)
	if err != nil {
		writeDecodingError(c, err)
		return
	}
	if err := s.Dropbox.HandleWebhook(c.Request.Context(), c.Request.Header, body); err != nil {
		WriteError(c, err)
		return
	}
	c.Status(http.StatusOK)
}

func readWebhookBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	return io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
}

func writeChallenge(c *gin.Context, challenge string) {
	c.Data(http.StatusOK, "text/plain", []byte(challenge))
}
