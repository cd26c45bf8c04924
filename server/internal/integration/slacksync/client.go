package slacksync

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/slack-go/slack"

	"tercet/server/internal/integration/provider"
)

// errorsByCode classifies the error codes that are not outages.
var errorsByCode = map[string]error{
	"invalid_auth":     provider.ErrGrantRevoked,
	"token_revoked":    provider.ErrGrantRevoked,
	"account_inactive": provider.ErrGrantRevoked,

	"channel_not_found": provider.ErrTargetMissing,
	"is_archived":       provider.ErrTargetMissing,

	"not_in_channel":                        provider.ErrTargetForbidden,
	"missing_scope":                         provider.ErrTargetForbidden,
	"method_not_supported_for_channel_type": provider.ErrTargetForbidden,

	"cannot_reply_to_message":                  provider.ErrRejected,
	"msg_too_long":                             provider.ErrRejected,
	"restricted_action":                        provider.ErrRejected,
	"restricted_action_non_threadable_channel": provider.ErrRejected,
	"restricted_action_read_only_channel":      provider.ErrRejected,
	"restricted_action_thread_locked":          provider.ErrRejected,
	"thread_not_found":                         provider.ErrRejected,
	"user_not_found":                           provider.ErrRejected,
	"user_not_visible":                         provider.ErrRejected,

	"ratelimited": &provider.RateLimitError{},
}

func (p *Provider) newClient(client *http.Client) *slack.Client {
	return slack.New("", slack.OptionAPIURL(p.endpoints.APIURL), slack.OptionHTTPClient(accountClient{client}))
}

// accountClient adapts the SDK, which expects to hold the token, to a client that adds it.
type accountClient struct {
	client *http.Client
}

// Do sends a form request without the SDK's empty "token" parameter.
func (c accountClient) Do(request *http.Request) (*http.Response, error) {
	if err := request.ParseForm(); err != nil {
		return nil, err
	}
	request.Form.Del("token")
	rewritten, err := http.NewRequestWithContext(request.Context(), http.MethodPost, request.URL.String(), strings.NewReader(request.Form.Encode()))
	if err != nil {
		return nil, err
	}
	rewritten.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := c.client.Do(rewritten)
	if err != nil || response.StatusCode != http.StatusTooManyRequests {
		return response, err
	}
	_ = response.Body.Close()
	return nil, provider.NewRateLimitError(response.Header)
}

// isTokenExpired reads the body, because Slack sends its errors with status 200. A body that is cut
// short fails when the SDK decodes it.
func isTokenExpired(response *http.Response) bool {
	body, _ := io.ReadAll(response.Body)
	_ = response.Body.Close()
	response.Body = io.NopCloser(bytes.NewReader(body))
	var result slack.SlackResponse
	return json.Unmarshal(body, &result) == nil && result.Error == "token_expired"
}

func classifyError(err error) error {
	if response, isResponse := errors.AsType[slack.SlackErrorResponse](err); isResponse && errorsByCode[response.Err] != nil {
		return fmt.Errorf("%w: %s", errorsByCode[response.Err], response.Err)
	}
	return err
}

func getChannel(ctx context.Context, client *slack.Client, channelID string) (*slack.Channel, error) {
	channel, err := client.GetConversationInfoContext(ctx, &slack.GetConversationInfoInput{ChannelID: channelID})
	return channel, classifyError(err)
}
