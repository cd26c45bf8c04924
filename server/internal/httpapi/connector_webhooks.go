package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

const maxConnectorWebhookBytes = 1 << 20

// ReceiveSlackWebhook serves Slack's Events API.
func (s *Server) ReceiveSlackWebhook(c *gin.Context) {
	body, err := readWebhookBody(c)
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

// AnswerDropboxChallenge serves the request by which Dropbox verifies a webhook URL.
func (s *Server) AnswerDropboxChallenge(c *gin.Context) {
	writeChallenge(c, c.Query("challenge"))
}

// ReceiveDropboxWebhook serves Dropbox's change notifications. Dropbox retries any status but 200.
func (s *Server) ReceiveDropboxWebhook(c *gin.Context) {
	body, err := readWebhookBody(c)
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

func readWebhookBody(c *gin.Context) ([]byte, error) {
	return io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxConnectorWebhookBytes))
}

func writeChallenge(c *gin.Context, challenge string) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Data(http.StatusOK, "text/plain", []byte(challenge))
}
