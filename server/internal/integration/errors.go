package integration

import (
	"context"
	"errors"
	"net/http"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/integration/provider"
)

func classifyFailure(err error) api.IntegrationErrorReason {
	switch {
	case errors.Is(err, provider.ErrGrantRevoked):
		return api.IntegrationErrorReasonGrantRevoked
	case errors.Is(err, provider.ErrTargetMissing):
		return api.IntegrationErrorReasonTargetMissing
	case errors.Is(err, provider.ErrTargetForbidden):
		return api.IntegrationErrorReasonTargetForbidden
	case errors.Is(err, provider.ErrStorageFull):
		return api.IntegrationErrorReasonStorageFull
	default:
		return api.IntegrationErrorReasonProviderUnavailable
	}
}

// convertProviderError returns the API error for a failed provider request, whose details it only logs.
func (s *Service) convertProviderError(kind api.IntegrationProvider, err error) error {
	s.platform.Logger.Warn("provider request failed", "kind", kind, "error", err)
	reason := classifyFailure(err)
	switch {
	case errors.Is(err, provider.ErrScopeMissing):
		return apperror.Conflict("scope_missing", "the user did not grant every requested scope")
	case errors.Is(err, provider.ErrRejected):
		return apperror.Conflict("target_rejected", string(kind)+" rejected the target")
	case reason == api.IntegrationErrorReasonProviderUnavailable:
		return apperror.New(http.StatusBadGateway, string(reason), string(kind)+" is unavailable")
	default:
		return apperror.Conflict(string(reason), string(kind)+" refused the request")
	}
}

// markRevoked stops an integration until its installer reconnects.
func (s *Service) markRevoked(ctx context.Context, integration Integration) error {
	return s.platform.Locker.WriteAsSystem(ctx, integration.ProjectID, func(write *access.Write) error {
		err := write.Tx.Model(&integration).Updates(map[string]any{
			"state": api.IntegrationStateError, "error_reason": api.IntegrationErrorReasonGrantRevoked,
			"lease_id": nil, "lease_expires_at": nil,
		}).Error
		if err != nil {
			return err
		}
		return write.MarkChanged(api.ProjectResourceIntegrations)
	})
}
