package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"tercet/server/internal/api"
	"tercet/server/internal/database"
)

const (
	maxSocketsPerUser = 32
	// sessionCheckInterval bounds how long a socket outlives its session if the event is lost.
	sessionCheckInterval = time.Minute
	// flushDelay coalesces the changes of a busy project into one query and one message.
	flushDelay = 10 * time.Millisecond
)

// Hub holds this process's sockets. It looks up a project's members when it delivers, so it keeps
// no membership state that could go stale.
type Hub struct {
	db     *gorm.DB
	logger *slog.Logger
	// hasPending signals that pendingVersions or pendingSessionChecks is not empty.
	hasPending chan struct{}

	mutex                sync.Mutex
	isClosed             bool
	socketsByUser        map[uuid.UUID][]*socket
	pendingVersions      map[uuid.UUID]int64
	pendingSessionChecks []*socket
}

// NewHub returns a Hub without sockets.
func NewHub(db *gorm.DB, logger *slog.Logger) *Hub {
	return &Hub{
		db:              db,
		logger:          logger,
		hasPending:      make(chan struct{}, 1),
		socketsByUser:   map[uuid.UUID][]*socket{},
		pendingVersions: map[uuid.UUID]int64{},
	}
}

// Run delivers events until ctx is canceled, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			h.closeSockets()
			return
		case <-ticker.C:
			h.closeRevokedSockets(ctx, h.listSockets())
		case <-h.hasPending:
			versions, sockets := h.takePending()
			h.closeRevokedSockets(ctx, sockets)
			h.notifyMembers(ctx, versions)
			time.Sleep(flushDelay)
		}
	}
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return len(h.listSockets())
}

func (h *Hub) register(added *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		added.close(websocket.CloseGoingAway)
	}
	sockets := h.socketsByUser[added.userID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].close(websocket.ClosePolicyViolation)
		sockets = slices.Delete(sockets, 0, 1)
	}
	h.socketsByUser[added.userID] = append(sockets, added)
	added.send(&api.LiveMessage{Type: api.LiveMessageTypeReady})
}

func (h *Hub) unregister(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByUser[removed.userID], func(other *socket) bool { return other == removed })
	h.socketsByUser[removed.userID] = remaining
	if len(remaining) == 0 {
		delete(h.socketsByUser, removed.userID)
	}
}

// deliver never blocks: it leaves the events that need a query to Run.
func (h *Hub) deliver(delivered event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	switch {
	case len(h.socketsByUser) == 0:
		return
	case delivered.Message != nil:
		for _, recipient := range h.socketsByUser[delivered.UserID] {
			recipient.send(delivered.Message)
		}
		return
	case delivered.SessionsRevoked:
		h.pendingSessionChecks = append(h.pendingSessionChecks, h.socketsByUser[delivered.UserID]...)
	default:
		h.pendingVersions[delivered.ProjectID] = max(h.pendingVersions[delivered.ProjectID], delivered.Version)
	}
	select {
	case h.hasPending <- struct{}{}:
	default:
	}
}

func (h *Hub) takePending() (map[uuid.UUID]int64, []*socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	versions, sockets := h.pendingVersions, h.pendingSessionChecks
	h.pendingVersions, h.pendingSessionChecks = map[uuid.UUID]int64{}, nil
	return versions, sockets
}

func (h *Hub) notifyMembers(ctx context.Context, versions map[uuid.UUID]int64) {
	if len(versions) == 0 {
		return
	}
	var memberships []struct{ ProjectID, UserID uuid.UUID }
	err := h.db.WithContext(ctx).Raw("SELECT project_id, user_id FROM memberships WHERE project_id = ANY(?) AND status = 'active'",
		database.UUIDArray(slices.Collect(maps.Keys(versions)))).Scan(&memberships).Error
	if err != nil {
		h.logger.Warn("load the recipients of live updates", "error", err)
		return
	}
	for _, membership := range memberships {
		message := newProjectChangedMessage(membership.ProjectID, versions[membership.ProjectID])
		h.deliver(event{UserID: membership.UserID, Message: message})
	}
}

func (h *Hub) closeRevokedSockets(ctx context.Context, sockets []*socket) {
	if len(sockets) == 0 {
		return
	}
	socketsBySession := map[uuid.UUID][]*socket{}
	for _, checked := range sockets {
		socketsBySession[checked.sessionID] = append(socketsBySession[checked.sessionID], checked)
	}
	var revokedIDs []uuid.UUID
	err := h.db.WithContext(ctx).Raw(`
		SELECT checked.id FROM unnest(?::uuid[]) AS checked (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = checked.id)`,
		database.UUIDArray(slices.Collect(maps.Keys(socketsBySession)))).Scan(&revokedIDs).Error
	if err != nil {
		h.logger.Warn("check the sessions of sockets", "error", err)
		return
	}
	for _, sessionID := range revokedIDs {
		for _, revoked := range socketsBySession[sessionID] {
			revoked.close(CloseUnauthenticated)
		}
	}
}

func (h *Hub) listSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Concat(slices.Collect(maps.Values(h.socketsByUser))...)
}

func (h *Hub) closeSockets() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	for _, open := range h.listSockets() {
		open.close(websocket.CloseGoingAway)
	}
}
