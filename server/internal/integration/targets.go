package integration

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/integration/provider"
)

type providerCall func(ctx context.Context, remote provider.Provider, client *http.Client) error

// ListTargets returns the targets under parentID, which is empty for the top level.
func (s *Service) ListTargets(ctx context.Context, actor access.Actor, integrationID uuid.UUID, parentID string) (api.IntegrationTargetList, error) {
	list := api.IntegrationTargetList{Data: []api.IntegrationTarget{}}
	_, err := s.callProvider(ctx, actor, integrationID, func(ctx context.Context, remote provider.Provider, client *http.Client) error {
		targets, err := remote.ListTargets(ctx, client, parentID)
		for _, target := range targets {
			list.Data = append(list.Data, api.IntegrationTarget(target))
		}
		return err
	})
	return list, err
}

// CreateTarget creates a target at the provider, without choosing it.
func (s *Service) CreateTarget(ctx context.Context, actor access.Actor, integrationID uuid.UUID, parentID, name string) (api.IntegrationTarget, error) {
	var target provider.Target
	_, err := s.callProvider(ctx, actor, integrationID, func(ctx context.Context, remote provider.Provider, client *http.Client) (err error) {
		target, err = remote.CreateTarget(ctx, client, parentID, strings.TrimSpace(name))
		return err
	})
	return api.IntegrationTarget(target), err
}

// Configure chooses the target and schedules a sync.
func (s *Service) Configure(ctx context.Context, actor access.Actor, integrationID uuid.UUID, request api.ConfigureIntegrationRequest) (api.Integration, error) {
	var target provider.Target
	integration, err := s.callProvider(ctx, actor, integrationID, func(ctx context.Context, remote provider.Provider, client *http.Client) (err error) {
		target, err = remote.PrepareTarget(ctx, client, request.TargetID)
		return err
	})
	if err != nil {
		return api.Integration{}, err
	}
	if !s.connectors[integration.Kind].RequiresItemType {
		request.ItemType = nil
	} else if request.ItemType == nil {
		return api.Integration{}, apperror.InvalidField("itemType", "required", "itemType is required for "+string(integration.Kind))
	}

	err = s.platform.Locker.Write(ctx, integration.ProjectID, actor.ID, func(write *access.Write) error {
		return storeTarget(write, integrationID, target, request.ItemType)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.Integration{}, apperror.Conflict("target_in_use", "another integration of this project syncs with targetId")
	}
	if err != nil {
		return api.Integration{}, err
	}
	return s.loadResponse(ctx, "integrations.id = ?", integrationID)
}

func storeTarget(write *access.Write, integrationID uuid.UUID, target provider.Target, itemType *api.ItemType) error {
	var integration Integration
	if err := write.Tx.Take(&integration, "id = ?", integrationID).Error; err != nil {
		return err
	}
	changes := map[string]any{
		"state": api.IntegrationStateConnected, "error_reason": nil, "failure_count": 0, "next_sync_at": write.Now,
		"target_id": target.ID, "target_name": target.Name, "item_type": itemType,
	}
	if integration.TargetID != target.ID {
		// Without its lease, a sync of the previous target stops at its next write.
		changes["lease_id"], changes["lease_expires_at"] = nil, nil
		changes["sync_cursor"], changes["last_sync_at"], changes["configured_at"] = "", nil, write.Now
		if err := removeAllExternalRefs(write, integrationID); err != nil {
			return err
		}
	}
	if err := write.Tx.Model(&integration).Updates(changes).Error; err != nil {
		return fmt.Errorf("store target: %w", err)
	}
	return write.MarkChanged(api.ProjectResourceIntegrations)
}

// callProvider runs call with the account of the actor's own integration, which it returns.
func (s *Service) callProvider(ctx context.Context, actor access.Actor, integrationID uuid.UUID, call providerCall) (Integration, error) {
	integration, err := s.loadVisible(ctx, actor, integrationID)
	if err != nil {
		return Integration{}, err
	}
	if err := actor.RequireIntegrationConfiguration(integration.InstalledBy); err != nil {
		return Integration{}, err
	}
	connector, err := s.getConnector(integration.Kind)
	if err != nil {
		return Integration{}, err
	}

	callCtx, cancel := context.WithTimeout(ctx, interactiveTimeout)
	defer cancel()
	err = call(callCtx, connector.Provider, s.newAccountClient(integration.AccountID, connector.Provider))
	if errors.Is(err, provider.ErrGrantRevoked) {
		// The request fails, so its retry must not count as a replay.
		if err := s.markRevoked(idempotency.WithoutKey(ctx), integration); err != nil {
			return Integration{}, err
		}
	}
	if err != nil {
		return Integration{}, s.convertProviderError(integration.Kind, err)
	}
	return integration, nil
}
