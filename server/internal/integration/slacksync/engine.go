// Package slacksync turns a Slack channel's messages into items, and posts edits of those items to
// the messages' threads.
//
// The webhook and the history scan only store messages. A sync imports those whose text differs from
// what their item last received, so a message that arrives twice or out of order is harmless.
package slacksync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/slack-go/slack"

	"tercet/server/internal/api"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
	"tercet/server/internal/platform"
)

const pollInterval = 5 * time.Minute

// Engine syncs every Slack integration.
type Engine struct {
	platform *platform.Platform
	provider *Provider
	items    *item.Writer
}

// Register makes Slack available. Call it at startup.
func Register(p *platform.Platform, integrations *integration.Service, remote *Provider, items *item.Writer) *Engine {
	engine := &Engine{platform: p, provider: remote, items: items}
	items.AddListener(enqueueReply)
	integrations.Register(api.IntegrationProviderSlack, integration.Connector{
		Provider: remote, Sync: engine.sync, PollInterval: pollInterval, RequiresItemType: true,
	})
	return engine
}

// syncRun is one sync of one channel.
type syncRun struct {
	*Engine
	session *integration.Session
	client  *slack.Client
	names   *nameCache
}

func (e *Engine) sync(ctx context.Context, session *integration.Session) error {
	client := e.provider.newClient(session.Client)
	run := &syncRun{Engine: e, session: session, client: client, names: newNameCache(client)}

	historyErr := run.recoverHistory(ctx)
	messages, err := run.listPendingMessages(ctx)
	if err != nil {
		return errors.Join(historyErr, err)
	}
	// A new message shows that the channel works, and a check per message would exceed the rate limit.
	if len(messages) == 0 {
		err = run.verifyChannel(ctx)
	}
	err = errors.Join(historyErr, err, integration.ProcessEach(ctx, messages, run.importMessage))
	if provider.IsIntegrationWide(err) {
		return err
	}
	return errors.Join(err, run.postReplies(ctx))
}

func (r *syncRun) verifyChannel(ctx context.Context) error {
	channel, err := getChannel(ctx, r.client, r.session.TargetID)
	switch {
	case err != nil:
		return err
	case channel.IsArchived:
		return fmt.Errorf("%w: channel %s is archived", provider.ErrTargetMissing, channel.ID)
	case !channel.IsMember:
		return fmt.Errorf("%w: the bot is not a member of channel %s", provider.ErrTargetForbidden, channel.ID)
	default:
		return nil
	}
}
