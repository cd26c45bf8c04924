package dropboxsync

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration"
)

// WebhookPath is the path of the app's webhook URI.
const WebhookPath = "/webhooks/dropbox"

// HandleWebhook requests a sync for each integration of the accounts that body names.
func (e *Engine) HandleWebhook(ctx context.Context, header http.Header, body []byte) error {
	mac := hmac.New(sha256.New, []byte(e.provider.credentials.ClientSecret))
	mac.Write(body)
	if !hmac.Equal([]byte(header.Get("X-Dropbox-Signature")), []byte(hex.EncodeToString(mac.Sum(nil)))) {
		return apperror.New(http.StatusUnauthorized, "invalid_signature", "X-Dropbox-Signature does not match the request")
	}
	var notification struct {
		ListFolder struct {
			Accounts []string `json:"accounts"`
		} `json:"list_folder"`
	}
	if err := json.Unmarshal(body, &notification); err != nil {
		return apperror.New(http.StatusBadRequest, "malformed_request", "the body is not a Dropbox notification")
	}

	db := e.platform.DB.WithContext(ctx)
	for _, accountID := range notification.ListFolder.Accounts {
		integrations, err := integration.ListAccountIntegrations(db, api.IntegrationProviderDropbox, accountID)
		if err != nil {
			return err
		}
		for _, recipient := range integrations {
			if err := integration.RequestSync(db, recipient.ID, e.platform.Clock.Now()); err != nil {
				return err
			}
		}
	}
	return nil
}
