package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"tercet/server/internal/access"
)

type actorKey struct{}

// getActor returns the signed-in user. It panics in an operation that is declared public.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorKey{}).(access.Actor)
}

func getRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextRequestKey).(*http.Request)
}

// getClientIP returns the peer's address, or the forwarded one if the peer is a trusted proxy.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
