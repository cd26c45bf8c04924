package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest assigns the request an ID, and logs its outcome. It logs the route's pattern and never
// the path, query or body, which hold share tokens, search terms and passwords.
func (s *Server) logRequest(c *gin.Context) {
	start, requestID := time.Now(), uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(start).Milliseconds()),
	}
	if failure := c.Errors.Last(); failure != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", failure.Error()))
	}
	s.Platform.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if recovered == http.ErrAbortHandler { //nolint:errorlint // net/http compares it by identity.
			panic(recovered)
		}
		if recovered != nil {
			WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

// setResponseHeaders sets defaults that a handler may override, and answers CORS preflights.
func (s *Server) setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")

	origin := c.GetHeader("Origin")
	if !s.isAllowedOrigin(origin) {
		return
	}
	c.Header("Vary", "Origin")
	c.Header("Access-Control-Allow-Origin", origin)
	c.Header("Access-Control-Expose-Headers", "Content-Disposition, Date, Retry-After, X-Request-Id")
	if c.Request.Method == http.MethodOptions {
		c.Header("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		c.Header("Access-Control-Allow-Headers", "Authorization, Content-Type, Idempotency-Key, Range")
		c.Header("Access-Control-Max-Age", "7200")
		c.AbortWithStatus(http.StatusNoContent)
	}
}

func (s *Server) isAllowedOrigin(origin string) bool {
	allowed := s.Platform.Config.AllowedOrigins
	return origin != "" && (slices.Contains(allowed, origin) || slices.Contains(allowed, "*"))
}
