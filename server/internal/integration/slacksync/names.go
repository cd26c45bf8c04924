package slacksync

import (
	"cmp"
	"context"
	"errors"
	"strings"

	"github.com/slack-go/slack"

	"tercet/server/internal/integration/provider"
)

// nameCache looks up each user and channel once per sync.
type nameCache struct {
	client *slack.Client
	names  map[string]string
}

func newNameCache(client *slack.Client) *nameCache {
	return &nameCache{client: client, names: map[string]string{}}
}

// resolve is a nameResolver. What the bot may not see gets a generic name.
func (c *nameCache) resolve(ctx context.Context, reference string) (string, error) {
	if name, isCached := c.names[reference]; isCached {
		return name, nil
	}
	fetchName := c.fetchUserName
	if strings.HasPrefix(reference, channelPrefix) {
		fetchName = c.fetchChannelName
	}
	name, err := fetchName(ctx, reference[1:])
	if err == nil {
		c.names[reference] = name
	}
	return name, err
}

func (c *nameCache) fetchUserName(ctx context.Context, userID string) (string, error) {
	user, err := c.client.GetUserInfoContext(ctx, userID)
	err = classifyError(err)
	switch {
	case errors.Is(err, provider.ErrRejected):
		return "someone", nil
	case err != nil:
		return "", err
	default:
		return cmp.Or(user.Profile.DisplayName, user.RealName, user.Name), nil
	}
}

func (c *nameCache) fetchChannelName(ctx context.Context, channelID string) (string, error) {
	channel, err := getChannel(ctx, c.client, channelID)
	switch {
	case errors.Is(err, provider.ErrTargetMissing), errors.Is(err, provider.ErrTargetForbidden):
		return "private-channel", nil
	case err != nil:
		return "", err
	default:
		return channel.Name, nil
	}
}
