// Package realtime tells connected apps that something changed. Delivery is best effort: apps also
// poll the change feed, so a lost message only delays an update.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"tercet/server/internal/api"
)

const (
	publishBufferSize = 16384
	publishBatchSize  = 500
	publishTimeout    = time.Second
	// publishDelay lets the events of many requests share one message.
	publishDelay = 10 * time.Millisecond
)

// event is addressed to the members of ProjectID, or else to UserID.
type event struct {
	ProjectID uuid.UUID `json:"projectId,omitzero"`
	Version   int64     `json:"version,omitzero"`

	UserID          uuid.UUID        `json:"userId,omitzero"`
	Message         *api.LiveMessage `json:"message,omitzero"`
	SessionsRevoked bool             `json:"sessionsRevoked,omitzero"`
}

type eventBatch struct {
	SenderID uuid.UUID `json:"senderId"`
	Events   []event   `json:"events"`
}

// Broker carries events to this process's Hub directly, and to other processes through Redis. Its
// Publish methods never block, and must be called only after the change has committed.
type Broker struct {
	id      uuid.UUID
	redis   redis.UniversalClient
	channel string
	hub     *Hub
	logger  *slog.Logger
	pending chan event
}

// NewBroker returns a Broker. namespace separates deployments that share one Redis.
func NewBroker(redisClient redis.UniversalClient, namespace string, hub *Hub, logger *slog.Logger) *Broker {
	return &Broker{
		id:      uuid.New(),
		redis:   redisClient,
		channel: GetChannelName(namespace),
		hub:     hub,
		logger:  logger,
		pending: make(chan event, publishBufferSize),
	}
}

// GetChannelName returns the Redis channel of a namespace.
func GetChannelName(namespace string) string {
	return namespace + ":live"
}

// PublishProjectChange tells a project's active members to read its change feed.
func (b *Broker) PublishProjectChange(projectID uuid.UUID, version int64) {
	b.publish(event{ProjectID: projectID, Version: version})
}

// PublishProjectLoss tells a user who was just removed to read the project's feed, which is now a 404.
func (b *Broker) PublishProjectLoss(userID, projectID uuid.UUID, version int64) {
	b.publish(event{UserID: userID, Message: newProjectChangedMessage(projectID, version)})
}

// PublishResourceChange tells a user's apps to refetch resource.
func (b *Broker) PublishResourceChange(userID uuid.UUID, resource api.UserResource) {
	b.publish(event{UserID: userID, Message: &api.LiveMessage{Type: api.LiveMessageTypeResourceChanged, Resource: &resource}})
}

// PublishAlert tells a user's open apps to show alert.
func (b *Broker) PublishAlert(userID uuid.UUID, alert api.PushAlert) {
	b.publish(event{UserID: userID, Message: &api.LiveMessage{Type: api.LiveMessageTypeAlert, Alert: &alert}})
}

// PublishSessionRevocation closes the user's sockets whose session no longer exists.
func (b *Broker) PublishSessionRevocation(userID uuid.UUID) {
	b.publish(event{UserID: userID, SessionsRevoked: true})
}

// Run exchanges events with other processes until ctx is canceled.
func (b *Broker) Run(ctx context.Context) {
	var receiver sync.WaitGroup
	receiver.Go(func() { b.receiveBatches(ctx) })
	b.sendBatches(ctx)
	receiver.Wait()
}

// Flush sends the pending events of a process that does not call Run.
func (b *Broker) Flush(ctx context.Context) error {
	for len(b.pending) > 0 {
		if err := b.sendBatch(ctx, b.takeBatch(<-b.pending)); err != nil {
			return err
		}
	}
	return nil
}

func (b *Broker) publish(published event) {
	b.hub.deliver(published)
	select {
	case b.pending <- published:
	default:
	}
}

func (b *Broker) sendBatches(ctx context.Context) {
	wasFailing := false
	for ctx.Err() == nil || (len(b.pending) > 0 && !wasFailing) {
		select {
		case <-ctx.Done():
		case first := <-b.pending:
			events := b.takeBatch(first)
			err := b.sendBatch(ctx, events)
			if err != nil && !wasFailing {
				b.logger.Warn("live updates cannot reach other processes", "error", err)
			}
			wasFailing = err != nil
			if len(events) < publishBatchSize {
				time.Sleep(publishDelay)
			}
		}
	}
}

// takeBatch returns first, followed by as many pending events as one message holds.
func (b *Broker) takeBatch(first event) []event {
	events := []event{first}
	for len(events) < publishBatchSize && len(b.pending) > 0 {
		events = append(events, <-b.pending)
	}
	return events
}

func (b *Broker) sendBatch(ctx context.Context, events []event) error {
	payload, err := json.Marshal(eventBatch{SenderID: b.id, Events: events})
	if err != nil {
		return err
	}
	// Events that are pending at shutdown are still sent.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channel, payload).Err()
}

func (b *Broker) receiveBatches(ctx context.Context) {
	// The subscription reconnects by itself, and its channel is closed by Close alone.
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var batch eventBatch
		if err := json.Unmarshal([]byte(message.Payload), &batch); err != nil {
			b.logger.Warn("decode live events", "error", err)
			continue
		}
		if batch.SenderID == b.id {
			continue
		}
		for _, received := range batch.Events {
			b.hub.deliver(received)
		}
	}
}

func newProjectChangedMessage(projectID uuid.UUID, version int64) *api.LiveMessage {
	return &api.LiveMessage{Type: api.LiveMessageTypeProjectChanged, ProjectID: &projectID, Version: &version}
}
