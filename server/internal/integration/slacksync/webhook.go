package slacksync

import (
	"context"
	"encoding/json"
	"net/http"

	"github.com/slack-go/slack"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration"
)

// WebhookPath is the path of the Events API's request URL.
const WebhookPath = "/webhooks/slack"

type eventEnvelope struct {
	Type      string        `json:"type"`
	Challenge string        `json:"challenge"`
	TeamID    string        `json:"team_id"`
	Event     slack.Message `json:"event"`
}

// HandleWebhook stores an event and requests the syncs that it affects, without calling Slack or
// taking a project lock. It returns the challenge of a URL verification, and otherwise nothing.
func (e *Engine) HandleWebhook(ctx context.Context, header http.Header, body []byte) (challenge string, err error) {
	if err := verifySignature(header, body, e.platform.Config.Connectors.SlackSigningSecret); err != nil {
		return "", apperror.New(http.StatusUnauthorized, "invalid_signature",
			"X-Slack-Signature must match the request, and its timestamp be within 5 minutes of the server's time")
	}
	var envelope eventEnvelope
	if err := json.Unmarshal(body, &envelope); err != nil {
		return "", apperror.New(http.StatusBadRequest, "malformed_request", "the body is not a Slack event")
	}
	if envelope.Type != "event_callback" {
		return envelope.Challenge, nil
	}

	db := e.platform.DB.WithContext(ctx)
	integrations, err := integration.ListAccountIntegrations(db, api.IntegrationProviderSlack, envelope.TeamID)
	if err != nil {
		return "", err
	}
	for _, recipient := range integrations {
		needsSync, err := storeEvent(db, recipient, &envelope.Event)
		if err == nil && needsSync {
			err = integration.RequestSync(db, recipient.ID, e.platform.Clock.Now())
		}
		if err != nil {
			return "", err
		}
	}
	return "", nil
}

func verifySignature(header http.Header, body []byte, signingSecret string) error {
	verifier, err := slack.NewSecretsVerifier(header, signingSecret)
	if err != nil {
		return err
	}
	if _, err := verifier.Write(body); err != nil {
		return err
	}
	return verifier.Ensure()
}

func storeEvent(db *gorm.DB, recipient integration.Integration, event *slack.Message) (needsSync bool, err error) {
	switch {
	case event.Type != "message":
		// The other subscriptions report a lost token or channel, which a sync confirms.
		return true, nil
	case event.Channel != recipient.TargetID:
		return false, nil
	case event.SubType == slack.MsgSubTypeMessageDeleted:
		return false, db.Exec("UPDATE slack_messages SET is_deleted = true WHERE project_id = ? AND channel_id = ? AND ts = ?",
			recipient.ProjectID, recipient.TargetID, event.DeletedTimestamp).Error
	case event.SubType == slack.MsgSubTypeMessageChanged && event.SubMessage != nil && isImportable(event.SubMessage):
		return true, storeMessage(db, recipient, event.SubMessage, event.Timestamp)
	case isImportable(&event.Msg):
		return true, storeMessage(db, recipient, &event.Msg, "")
	default:
		return false, nil
	}
}
