package subscription

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"strconv"
	"time"

	"tercet/server/internal/apperror"
)

const maxClockSkew = 5 * time.Minute

// ApplyWebhook applies the Change in body. timestamp is in Unix seconds, and signature is the hex
// HMAC-SHA256 of "<timestamp>.<body>" under CHECKOUT_WEBHOOK_SECRET.
func (s *Service) ApplyWebhook(ctx context.Context, timestamp, signature string, body []byte) error {
	secret := s.platform.Config.Integrations.CheckoutWebhookSecret
	if secret == "" {
		return apperror.NotFound("webhook")
	}
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	if !hmac.Equal([]byte(signature), []byte(hex.EncodeToString(mac.Sum(nil)))) {
		return apperror.New(http.StatusUnauthorized, "invalid_signature", "Tercet-Signature does not match the request")
	}
	seconds, err := strconv.ParseInt(timestamp, 10, 64)
	if err != nil || s.platform.Clock.Now().Sub(time.Unix(seconds, 0)).Abs() > maxClockSkew {
		return apperror.New(http.StatusUnauthorized, "invalid_signature", "Tercet-Timestamp must be within 5 minutes of the server's time")
	}

	var change Change
	decoder := json.NewDecoder(bytes.NewReader(body))
	// A misspelled expiresAt would otherwise grant pro without end.
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&change); err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_request", "body is not a subscription change: "+err.Error())
	}
	return s.ApplyChange(ctx, change)
}
