package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	contract "tercet/server/api"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/invitation"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns a router with the API, the WebSocket and the health checks.
func NewRouter(server *Server) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(server.Platform.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(discardRefusedBody, server.logRequest, server.measureRequest, recoverPanic,
		server.Timeouts.limitBodyDuration, server.setResponseHeaders)
	router.NoRoute(func(c *gin.Context) { WriteError(c, apperror.NotFound("route")) })
	router.NoMethod(func(c *gin.Context) {
		WriteError(c, apperror.New(http.StatusMethodNotAllowed, "method_not_allowed", "the route does not accept this method"))
	})

	router.GET("/healthz", reportLiveness)
	router.GET("/readyz", server.reportReadiness)
	router.GET(invitation.PagePath, serveInvitationPage)
	router.GET(contract.BasePath+"/live", server.newLiveHandler())

	handlers := api.NewStrictHandlerWithOptions(server, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.RegisterHandlersWithOptions(router.Group(contract.BasePath, server.admitRequest(operations)), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingError(c, err) },
	})
	return router, nil
}

// copyContext gives each handler its own context. Gin reuses the original for another request while
// database/sql's goroutines may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
