package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	contract "tercet/server/api"
	"tercet/server/internal/api"
)

// WaitTimeout ends a wait for an asynchronous event that is never going to happen.
const WaitTimeout = 30 * time.Second

// LiveConnection is a WebSocket to the live endpoint.
type LiveConnection struct {
	*websocket.Conn
}

// DialLive opens a WebSocket and sends the client's token, without waiting for the answer.
func (c *Client) DialLive(t testing.TB) LiveConnection {
	t.Helper()
	url := strings.Replace(c.Server.URL, "http", "ws", 1) + contract.BasePath + "/live"
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(api.LiveClientMessage{Type: api.LiveClientMessageTypeAuthenticate, Token: &c.Token}))
	return LiveConnection{connection}
}

// ConnectLive opens an authenticated WebSocket.
func (c *Client) ConnectLive(t testing.TB) LiveConnection {
	t.Helper()
	connection := c.DialLive(t)
	connection.WaitForMessage(t, api.LiveMessageTypeReady)
	return connection
}

// WaitForMessage returns the next message of a type, and skips the others.
func (c LiveConnection) WaitForMessage(t testing.TB, messageType api.LiveMessageType) api.LiveMessage {
	t.Helper()
	require.NoError(t, c.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for {
		var message api.LiveMessage
		require.NoError(t, c.ReadJSON(&message), "wait for a %s message", messageType)
		if message.Type == messageType {
			return message
		}
	}
}

// WaitForClose skips messages until the server closes the socket, and returns the close code.
func (c LiveConnection) WaitForClose(t testing.TB) int {
	t.Helper()
	require.NoError(t, c.SetReadDeadline(time.Now().Add(WaitTimeout)))
	for {
		if _, _, err := c.ReadMessage(); err != nil {
			var closeErr *websocket.CloseError
			require.ErrorAs(t, err, &closeErr)
			return closeErr.Code
		}
	}
}
