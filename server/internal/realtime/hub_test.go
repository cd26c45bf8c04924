package realtime

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
)

func TestSocketThatFallsBehindIsClosedWithoutBlockingOthers(t *testing.T) {
	hub, actor := NewHub(nil, slog.New(slog.DiscardHandler)), access.Actor{ID: uuid.New()}
	stalled, reading := newSocket(nil, actor), newSocket(nil, actor)
	hub.register(stalled)
	hub.register(reading)

	for range sendBufferSize {
		<-reading.outgoing
		hub.deliver(event{UserID: actor.ID, Message: &api.LiveMessage{Type: api.LiveMessageTypePong}})
	}

	assert.Empty(t, reading.closeCodes)
	require.Len(t, stalled.closeCodes, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-stalled.closeCodes)
}
