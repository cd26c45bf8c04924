package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"tercet/server/internal/api"
	"tercet/server/internal/optional"
)

// ListIntegrations returns the providers, and the integrations that the user sees.
func (s *Server) ListIntegrations(ctx context.Context, request api.ListIntegrationsRequestObject) (api.ListIntegrationsResponseObject, error) {
	overview, err := s.Integrations.GetOverview(ctx, getActor(ctx), request.ID)
	return api.ListIntegrations200JSONResponse(overview), err
}

// BeginAuthorization returns a provider's consent URL.
func (s *Server) BeginAuthorization(ctx context.Context, request api.BeginAuthorizationRequestObject) (api.BeginAuthorizationResponseObject, error) {
	authorization, err := s.Integrations.BeginAuthorization(ctx, getActor(ctx), request.ID, *request.Body)
	return api.BeginAuthorization200JSONResponse(authorization), err
}

// CompleteAuthorization installs or reconnects an integration.
func (s *Server) CompleteAuthorization(ctx context.Context, request api.CompleteAuthorizationRequestObject) (api.CompleteAuthorizationResponseObject, error) {
	installed, err := s.Integrations.CompleteAuthorization(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CompleteAuthorization200JSONResponse(installed), err
}

// DisconnectIntegration removes an integration.
func (s *Server) DisconnectIntegration(ctx context.Context, request api.DisconnectIntegrationRequestObject) (api.DisconnectIntegrationResponseObject, error) {
	return api.DisconnectIntegration204Response{}, s.Integrations.Disconnect(ctx, getActor(ctx), request.ID)
}

// ListIntegrationTargets returns the account's calendars, channels or folders.
func (s *Server) ListIntegrationTargets(ctx context.Context, request api.ListIntegrationTargetsRequestObject) (api.ListIntegrationTargetsResponseObject, error) {
	targets, err := s.Integrations.ListTargets(ctx, getActor(ctx), request.ID, optional.Get(request.Params.ParentID))
	return api.ListIntegrationTargets200JSONResponse(targets), err
}

// CreateIntegrationTarget creates a calendar or a folder.
func (s *Server) CreateIntegrationTarget(ctx context.Context, request api.CreateIntegrationTargetRequestObject) (api.CreateIntegrationTargetResponseObject, error) {
	target, err := s.Integrations.CreateTarget(ctx, getActor(ctx), request.ID, optional.Get(request.Body.ParentID), request.Body.Name)
	return api.CreateIntegrationTarget201JSONResponse(target), err
}

// ConfigureIntegration chooses an integration's target.
func (s *Server) ConfigureIntegration(ctx context.Context, request api.ConfigureIntegrationRequestObject) (api.ConfigureIntegrationResponseObject, error) {
	configured, err := s.Integrations.Configure(ctx, getActor(ctx), request.ID, *request.Body)
	return api.ConfigureIntegration200JSONResponse(configured), err
}

// SyncIntegration schedules a sync.
func (s *Server) SyncIntegration(ctx context.Context, request api.SyncIntegrationRequestObject) (api.SyncIntegrationResponseObject, error) {
	scheduled, err := s.Integrations.SyncNow(ctx, getActor(ctx), request.ID)
	return api.SyncIntegration200JSONResponse(scheduled), err
}

// ReceiveOAuthCallback sends the browser from a provider's consent page back to the app.
func (s *Server) ReceiveOAuthCallback(c *gin.Context) {
	returnURL, err := s.Integrations.BuildReturnURL(c.Request.Context(), c.Request.URL.Query())
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, returnURL)
}
