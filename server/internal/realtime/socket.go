package realtime

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
)

// CloseUnauthenticated is the close code for an invalid token or a revoked session.
const CloseUnauthenticated = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	readTimeout           = 75 * time.Second
	maxClientMessageBytes = 2048
	sendBufferSize        = 256
)

// Authenticator returns the user that a session token names.
type Authenticator func(ctx context.Context, token string) (access.Actor, error)

// socket is an authenticated connection, with one reading and one writing goroutine.
type socket struct {
	connection *websocket.Conn
	userID     uuid.UUID
	sessionID  uuid.UUID
	outgoing   chan *api.LiveMessage
	closeCodes chan int
}

func newSocket(connection *websocket.Conn, actor access.Actor) *socket {
	return &socket{
		connection: connection,
		userID:     actor.ID,
		sessionID:  actor.SessionID,
		outgoing:   make(chan *api.LiveMessage, sendBufferSize),
		closeCodes: make(chan int, 1),
	}
}

// Serve authenticates connection by its first message, and serves it until either side closes it.
func (h *Hub) Serve(ctx context.Context, connection *websocket.Conn, authenticate Authenticator) {
	connection.SetReadLimit(maxClientMessageBytes)
	first, err := readMessage(connection, authenticationTimeout)
	if err != nil || first.Type != api.LiveClientMessageTypeAuthenticate || first.Token == nil {
		closeConnection(connection, websocket.ClosePolicyViolation)
		return
	}
	actor, err := authenticate(ctx, *first.Token)
	if apperror.HasStatus(err, http.StatusUnauthorized) {
		closeConnection(connection, CloseUnauthenticated)
		return
	}
	if err != nil {
		closeConnection(connection, websocket.CloseTryAgainLater)
		return
	}

	served := newSocket(connection, actor)
	h.register(served)
	defer h.unregister(served)
	var writer sync.WaitGroup
	writer.Go(func() { closeConnection(connection, served.writeMessages()) })
	served.readMessages()
	served.close(websocket.CloseNormalClosure)
	writer.Wait()
}

// send queues message, and closes a socket that has fallen behind instead of waiting for it.
func (s *socket) send(message *api.LiveMessage) {
	select {
	case s.outgoing <- message:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

// close asks the writing goroutine to close the connection. The first code wins.
func (s *socket) close(code int) {
	select {
	case s.closeCodes <- code:
	default:
	}
}

func (s *socket) readMessages() {
	s.connection.SetPongHandler(func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(readTimeout))
	})
	for {
		message, err := readMessage(s.connection, readTimeout)
		if err != nil {
			return
		}
		if message.Type == api.LiveClientMessageTypePing {
			s.send(&api.LiveMessage{Type: api.LiveMessageTypePong})
		}
	}
}

// writeMessages returns the code to close the connection with.
func (s *socket) writeMessages() int {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case code := <-s.closeCodes:
			return code
		case <-ticker.C:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case message := <-s.outgoing:
			if err = s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err == nil {
				err = s.connection.WriteJSON(message)
			}
		}
		if err != nil {
			return websocket.CloseGoingAway
		}
	}
}

func readMessage(connection *websocket.Conn, timeout time.Duration) (api.LiveClientMessage, error) {
	var message api.LiveClientMessage
	if err := connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return message, err
	}
	err := connection.ReadJSON(&message)
	return message, err
}

// closeConnection ignores errors, since the peer may already be gone.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = connection.Close()
}
