// Package dropboxsync uploads a project's new attachments to a Dropbox folder, and attaches that
// folder's files to an inbox note. A deletion on either side never reaches the other.
package dropboxsync

import (
	"context"
	"errors"
	"time"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/files"

	"tercet/server/internal/api"
	"tercet/server/internal/attachment"
	"tercet/server/internal/integration"
	"tercet/server/internal/integration/provider"
	"tercet/server/internal/item"
	"tercet/server/internal/platform"
)

const (
	pollInterval = 5 * time.Minute
	// transferTimeout ends a stalled upload or download.
	transferTimeout = 10 * time.Minute
)

// Engine syncs every Dropbox integration.
type Engine struct {
	platform    *platform.Platform
	provider    *Provider
	items       *item.Writer
	attachments *attachment.Service
}

// Register makes Dropbox available. Call it at startup.
func Register(p *platform.Platform, integrations *integration.Service, remote *Provider, items *item.Writer, attachments *attachment.Service) *Engine {
	engine := &Engine{platform: p, provider: remote, items: items, attachments: attachments}
	attachments.AddListener(enqueueUpload)
	integrations.Register(api.IntegrationProviderDropbox, integration.Connector{Provider: remote, Sync: engine.sync, PollInterval: pollInterval})
	return engine
}

// syncRun is one sync of one folder.
type syncRun struct {
	*Engine
	session *integration.Session
	client  files.ContextClient
	origin  item.Origin
}

func (e *Engine) sync(ctx context.Context, session *integration.Session) error {
	run := &syncRun{Engine: e, session: session, client: e.provider.newFilesClient(session.Client), origin: item.Origin{IntegrationID: session.ID}}
	err := run.importChanges(ctx)
	if provider.IsIntegrationWide(err) {
		return err
	}
	if err == nil {
		// The listing has shown any file that an orphaned upload created.
		err = run.deleteOrphanedUploads(ctx)
	}
	return errors.Join(err, run.uploadAttachments(ctx))
}
