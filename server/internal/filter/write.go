package filter

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/database"
	"tercet/server/internal/idempotency"
	"tercet/server/internal/item"
	"tercet/server/internal/optional"
	"tercet/server/internal/validation"
)

// filterWrite is a transaction of one user on one filter.
type filterWrite struct {
	tx     *database.Tx
	userID uuid.UUID
	// project is nil for a filter across projects.
	project *access.Write
}

func (s *Service) runWrite(ctx context.Context, userID uuid.UUID, projectID *uuid.UUID, apply func(filterWrite) error) error {
	var err error
	if projectID == nil {
		err = idempotency.Transact(ctx, s.platform.DB, s.platform.Clock.Now(), func(tx *database.Tx) error {
			return apply(filterWrite{tx: tx, userID: userID})
		})
	} else {
		err = s.platform.Locker.Write(ctx, *projectID, userID, func(write *access.Write) error {
			return apply(filterWrite{tx: write.Tx, userID: userID, project: write})
		})
	}
	if err == nil {
		s.platform.Live.PublishResourceChange(userID, api.UserResourceFilters)
	}
	return err
}

// writeExisting calls apply with a filter that userID sees, as it is inside the transaction.
func (s *Service) writeExisting(ctx context.Context, userID, filterID uuid.UUID, apply func(filterWrite, Filter) error) error {
	found, err := loadVisible(s.platform.DB.WithContext(ctx), userID, filterID)
	if err != nil {
		return err
	}
	return s.runWrite(ctx, userID, found.ProjectID, func(write filterWrite) error {
		current, err := loadVisible(write.tx.DB, userID, filterID)
		if err != nil {
			return err
		}
		return apply(write, current)
	})
}

// Create saves a filter.
func (s *Service) Create(ctx context.Context, actor access.Actor, request api.CreateFilterRequest) (api.Filter, error) {
	created := Filter{
		ID:        idempotency.ResolveID(ctx, request.ID),
		ProjectID: optional.FromNullable(request.ProjectID),
		OwnerID:   actor.ID,
		CreatedAt: s.platform.Clock.Now(),
	}
	err := s.runWrite(ctx, actor.ID, created.ProjectID, func(write filterWrite) error {
		err := write.applyFields(&created, api.UpdateFilterRequest{
			Scope:        &request.Scope,
			Name:         &request.Name,
			Types:        request.Types,
			Statuses:     request.Statuses,
			TagIds:       request.TagIds,
			AssignedToMe: request.AssignedToMe,
		})
		if err != nil {
			return err
		}
		if err := write.tx.Create(&created).Error; err != nil {
			return fmt.Errorf("insert filter %s: %w", created.ID, err)
		}
		return write.setDefault(created.ID, request.IsDefault)
	})
	if err != nil {
		return api.Filter{}, err
	}
	return s.getFilter(ctx, actor, created.ID)
}

// Update applies the fields that request carries. IsDefault alone needs no permission.
func (s *Service) Update(
	ctx context.Context, actor access.Actor, filterID uuid.UUID, request api.UpdateFilterRequest,
) (api.Filter, error) {
	err := s.writeExisting(ctx, actor.ID, filterID, func(write filterWrite, current Filter) error {
		if request != (api.UpdateFilterRequest{IsDefault: request.IsDefault}) {
			if err := write.updateFields(current, request); err != nil {
				return err
			}
		}
		return write.setDefault(filterID, request.IsDefault)
	})
	if err != nil {
		return api.Filter{}, err
	}
	return s.getFilter(ctx, actor, filterID)
}

// Delete deletes a filter, and with it anyone's choice of it as their default.
func (s *Service) Delete(ctx context.Context, actor access.Actor, filterID uuid.UUID) error {
	return s.writeExisting(ctx, actor.ID, filterID, func(write filterWrite, current Filter) error {
		if err := write.beginChange(current.Scope); err != nil {
			return err
		}
		return write.tx.Exec("DELETE FROM filters WHERE id = ?", filterID).Error
	})
}

// beginChange checks the permission to change a filter of scope, and tells the members who see it.
func (w filterWrite) beginChange(scope api.FilterScope) error {
	if scope == api.FilterScopePersonal {
		return nil
	}
	if w.project == nil {
		return apperror.InvalidField("projectId", "required", "a filter of scope project requires projectId")
	}
	if err := w.project.Member.RequireProjectFilterManagement(); err != nil {
		return err
	}
	return w.project.MarkChanged(api.ProjectResourceFilters)
}

func (w filterWrite) updateFields(current Filter, request api.UpdateFilterRequest) error {
	if err := w.beginChange(current.Scope); err != nil {
		return err
	}
	if err := w.applyFields(&current, request); err != nil {
		return err
	}
	if current.Scope == api.FilterScopePersonal {
		current.OwnerID = w.userID
		err := w.tx.Exec("DELETE FROM default_filters WHERE filter_id = ? AND user_id <> ?", current.ID, w.userID).Error
		if err != nil {
			return fmt.Errorf("clear defaults of filter %s: %w", current.ID, err)
		}
	}
	return w.tx.Model(&Filter{}).Where("id = ?", current.ID).
		Select("owner_id", "scope", "name", "types", "statuses", "tag_ids", "assigned_to_me").Updates(&current).Error
}

func (w filterWrite) applyFields(target *Filter, request api.UpdateFilterRequest) (err error) {
	if request.Scope != nil && *request.Scope != target.Scope {
		if err := w.beginChange(*request.Scope); err != nil {
			return err
		}
		target.Scope = *request.Scope
	}
	if request.TagIds != nil {
		if err := w.validateTags(item.SubtractIDs(*request.TagIds, target.TagIDs...)); err != nil {
			return err
		}
		target.TagIDs = *request.TagIds
	}
	optional.Assign(&target.Name, request.Name)
	optional.Assign(&target.Types, request.Types)
	optional.Assign(&target.Statuses, request.Statuses)
	optional.Assign(&target.AssignedToMe, request.AssignedToMe)
	target.Types, target.Statuses = optional.ToList(target.Types), optional.ToList(target.Statuses)
	target.Name, err = validation.RequireText("name", target.Name)
	return err
}

// validateTags refuses a tag from outside the filter's projects. A deleted tag passes, and is kept.
func (w filterWrite) validateTags(tagIDs []uuid.UUID) error {
	if w.project != nil {
		_, err := item.FindDeletedTagIDs(w.project, tagIDs)
		return err
	}
	var foreignIDs []uuid.UUID
	err := w.tx.Raw("SELECT id FROM tags WHERE id = ANY(?) AND project_id <> ALL(?)",
		database.UUIDArray(tagIDs), access.SelectProjectIDs(w.userID)).Scan(&foreignIDs).Error
	if err != nil || len(foreignIDs) == 0 {
		return err
	}
	return apperror.InvalidField("tagIds", "foreign_id", fmt.Sprintf("tag %s is in none of the user's projects", foreignIDs[0]))
}

func (w filterWrite) setDefault(filterID uuid.UUID, isDefault *bool) error {
	switch {
	case isDefault == nil:
		return nil
	case *isDefault:
		return w.tx.Exec(`
			INSERT INTO default_filters (user_id, filter_id) VALUES (?, ?)
			ON CONFLICT (user_id) DO UPDATE SET filter_id = excluded.filter_id`, w.userID, filterID).Error
	default:
		return w.tx.Exec("DELETE FROM default_filters WHERE user_id = ? AND filter_id = ?", w.userID, filterID).Error
	}
}
