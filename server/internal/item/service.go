package item

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/localday"
	"tercet/server/internal/optional"
	"tercet/server/internal/platform"
	"tercet/server/internal/sqlexpr"
)

// Service serves the item operations of the API.
type Service struct {
	// Writer is for callers that hold the project lock themselves.
	Writer   *Writer
	platform *platform.Platform
}

// NewService returns a Service whose Writer has no listeners.
func NewService(p *platform.Platform) *Service {
	return &Service{Writer: &Writer{}, platform: p}
}

// Write locks the project of an item that userID sees, and calls apply with the item. As with
// access.Locker.Write, apply is not called on an idempotent replay.
func (s *Service) Write(
	ctx context.Context, userID, itemID uuid.UUID, apply func(*access.Write, *Item) error,
) error {
	return s.platform.Locker.WriteForItem(ctx, itemID, userID, func(write *access.Write) error {
		target, err := LoadForWrite(write, itemID)
		if err != nil {
			return err
		}
		return apply(write, target)
	})
}

// WriteChild is Write for the item that a row of table belongs to. table must be a constant. The
// row may be deleted before the lock is taken, so apply must load it again.
func (s *Service) WriteChild(
	ctx context.Context, userID uuid.UUID, table string, childID uuid.UUID, apply func(*access.Write, *Item) error,
) error {
	var row struct{ ItemID uuid.UUID }
	err := s.platform.DB.WithContext(ctx).Raw("SELECT item_id FROM "+table+" WHERE id = ?", childID).Take(&row).Error
	if err != nil {
		return fmt.Errorf("load item ID of %s row %s: %w", table, childID, err)
	}
	return s.Write(ctx, userID, row.ItemID, apply)
}

// Get returns an item that actor sees.
func (s *Service) Get(ctx context.Context, actor access.Actor, itemID uuid.UUID) (api.Item, error) {
	loaded, err := LoadVisible(s.platform.DB.WithContext(ctx), actor.ID, itemID)
	if err != nil {
		return api.Item{}, err
	}
	return loaded.ToAPI(actor.ID), nil
}

// List returns a page of the project's items that actor sees.
func (s *Service) List(
	ctx context.Context, actor access.Actor, projectID uuid.UUID, params api.ListItemsParams,
) (api.ItemPage, error) {
	db := s.platform.DB.WithContext(ctx)
	member, err := access.LoadMember(db, projectID, actor.ID)
	if err != nil {
		return api.ItemPage{}, err
	}

	query := ListQuery{
		Viewer: NewViewer(actor, s.platform.Clock.Now()),
		Scope:  member.VisibleItems(),
		Criteria: Criteria{
			State:      optional.Get(params.State),
			Types:      optional.Get(params.Type),
			Statuses:   optional.Get(params.Status),
			TagIDs:     optional.Get(params.TagID),
			AssigneeID: params.AssigneeID,
		},
		Cursor:   params.Cursor,
		PageSize: database.PageSize,
	}
	optional.Assign(&query.PageSize, params.Limit)
	if params.From != nil || params.To != nil {
		if params.From == nil || params.To == nil || params.To.Before(params.From.Time) {
			return api.ItemPage{}, apperror.InvalidField("to", "invalid_range",
				"from and to are required together, and to must not precede from")
		}
		days := localday.NewRange(params.From.Time, params.To.Time, actor.Location())
		query.Scope = sqlexpr.And(query.Scope, BuildIndexedDaysCondition(gorm.Expr("items.project_id = ?", projectID), days))
	}
	if member.CanSeeAllItems() && params.TagID == nil && params.AssigneeID == nil && params.From == nil {
		// Such a page is one index range, whatever the size of the project.
		db = database.CachePlans(db)
	}
	return ListPage(db, query)
}

// Create adds an item to a project.
func (s *Service) Create(
	ctx context.Context, actor access.Actor, projectID uuid.UUID, request api.CreateItemRequest,
) (api.Item, error) {
	draft := Draft{
		ID:     idempotency.ResolveID(ctx, request.ID),
		Type:   request.Type,
		Title:  request.Title,
		Body:   optional.Get(request.Body),
		IsDone: IsDoneStatus(optional.Get(request.Status)),
		Schedule: Schedule{
			DueAt:   optional.FromNullable(request.DueAt),
			StartAt: optional.FromNullable(request.StartAt),
			EndAt:   optional.FromNullable(request.EndAt),
			AllDay:  optional.Get(request.AllDay),
		},
		AssigneeIDs: optional.Get(request.AssigneeIds),
		TagIDs:      optional.Get(request.TagIds),
		Checklist:   optional.Get(request.Checklist),
		Recurrence:  optional.FromNullable(request.Recurrence),
	}
	var response *api.Item
	err := s.platform.Locker.Write(ctx, projectID, actor.ID, func(write *access.Write) error {
		created, skipped, err := s.Writer.Create(write, draft, UserOrigin)
		if err != nil {
			return err
		}
		response = buildWriteResponse(write.Member, created, skipped)
		return nil
	})
	if err != nil {
		return api.Item{}, err
	}
	if response == nil {
		return s.Get(ctx, actor, draft.ID)
	}
	return *response, nil
}

// Update applies the fields that request carries.
func (s *Service) Update(
	ctx context.Context, actor access.Actor, itemID uuid.UUID, request api.UpdateItemRequest,
) (api.Item, error) {
	var response *api.Item
	err := s.Write(ctx, actor.ID, itemID, func(write *access.Write, target *Item) error {
		skipped, err := s.Writer.Update(write, target, request, UserOrigin)
		response = buildWriteResponse(write.Member, target, skipped)
		return err
	})
	if err != nil {
		return api.Item{}, err
	}
	if response == nil {
		return s.Get(ctx, actor, itemID)
	}
	return *response, nil
}

func buildWriteResponse(member access.Member, written *Item, skipped Skipped) *api.Item {
	response := written.ToAPI(member.UserID)
	response.SkippedAssigneeIds = optional.OmitEmpty(skipped.AssigneeIDs)
	response.SkippedTagIds = optional.OmitEmpty(skipped.TagIDs)
	if !member.CanSeeAllItems() && !slices.Contains(written.ListParticipantIDs(), member.UserID) {
		response.AccessLost = new(true)
	}
	return &response
}
