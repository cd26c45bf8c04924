package httpapi

import (
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tercet/server/internal/apperror"
)

const socketBufferBytes = 1024

func (s *Server) newLiveHandler() gin.HandlerFunc {
	writeBuffers := &sync.Pool{}
	return func(c *gin.Context) {
		upgrader := websocket.Upgrader{
			ReadBufferSize:  socketBufferBytes,
			WriteBufferPool: writeBuffers,
			// An origin check protects ambient credentials. This socket has none: it is
			// authenticated by its first message, and phones send arbitrary origins.
			CheckOrigin: func(*http.Request) bool { return true },
			Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
				WriteError(c, apperror.New(status, "websocket_required", reason.Error()))
			},
		}
		connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
		if err != nil {
			return
		}
		s.Hub.Serve(c.Request.Context(), connection, s.Accounts.Authenticate)
	}
}
